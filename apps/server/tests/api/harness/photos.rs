//! Test images, and shortcuts for photo content and the photo store.

use std::io::Cursor;

use futures_util::TryStreamExt;
use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use reqwest::Method;
use serde_json::{Value, json};

use super::{ApiResponse, Client, TestRow, TestServer, send_request};

/// The left half is red and the right half is blue.
pub fn create_image(width: u32, height: u32) -> DynamicImage {
    let get_color = |x, _| {
        Rgb(if x < width / 2 {
            [255, 0, 0]
        } else {
            [0, 0, 255]
        })
    };
    RgbImage::from_fn(width, height, get_color).into()
}

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.write_to(&mut content, format).unwrap();
    content.into_inner()
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_image(&create_image(width, height), ImageFormat::Jpeg)
}

pub fn get_content_path(photo: &TestRow) -> String {
    format!("{}/content", photo.get_path())
}

impl Client {
    /// Returns an album with `album_fields`, and a photo row in it that has no content yet.
    pub async fn create_album_with_photo(&self, album_fields: Value) -> (TestRow, TestRow) {
        let album = self.create_row("albums", album_fields).await;
        let photo = (self.create_row("photos", json!({ "albumId": album.id }))).await;
        (album, photo)
    }

    /// Returns an album with `album_fields`, and a 40×20 photo in it.
    pub async fn create_album_with_upload(&self, album_fields: Value) -> (TestRow, TestRow) {
        let (album, photo) = self.create_album_with_photo(album_fields).await;
        (self.upload_photo(&photo, create_jpeg(40, 20)).await).expect_status(204);
        (album, photo)
    }

    pub async fn upload_photo(&self, photo: &TestRow, content: Vec<u8>) -> ApiResponse {
        let request = self.build_request(Method::PUT, &get_content_path(photo));
        send_request(request.header("Content-Type", "image/jpeg").body(content)).await
    }

    /// Asserts status 200 and returns the body.
    pub async fn get_bytes(&self, path: &str) -> Vec<u8> {
        let response = self.build_request(Method::GET, path).send().await.unwrap();
        assert_eq!(response.status(), 200);
        response.bytes().await.unwrap().into()
    }

    pub async fn get_image(&self, path: &str) -> RgbImage {
        let content = self.get_bytes(path).await;
        let image = image::load_from_memory_with_format(&content, ImageFormat::Jpeg);
        image.unwrap().into_rgb8()
    }
}

impl TestServer {
    /// Each photo has two files: the full size and the thumbnail.
    pub async fn count_stored_files(&self) -> usize {
        let url = self.variables["STORAGE_URL"].parse().unwrap();
        let (store, prefix) = object_store::parse_url_opts(&url, &self.variables).unwrap();
        let files: Vec<_> = store.list(Some(&prefix)).try_collect().await.unwrap();
        files.len()
    }

    /// Waits until the cleanup task has deleted every unreferenced file.
    pub async fn wait_for_file_cleanup(&self) {
        let query = "SELECT count(*) = 0 FROM photo_files WHERE photo_id IS NULL";
        super::wait_until(async || {
            (sqlx::query_scalar(query).fetch_one(&self.pool).await).unwrap()
        })
        .await;
    }
}
