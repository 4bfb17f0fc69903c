//! What the server accepts as a photo, and what it makes of it.

use std::io::Cursor;

use futures_util::stream;
use image::{
    DynamicImage, ImageDecoder, ImageEncoder, ImageFormat, RgbaImage,
    codecs::jpeg::{JpegDecoder, JpegEncoder},
};
use reqwest::{Body, Method};
use serde_json::json;

use crate::harness::*;

const MAX_PHOTO_BYTES: usize = 15 * 1024 * 1024;

struct Fixture {
    server: TestServer,
    user: TestUser,
    photo: TestRow,
}

impl Fixture {
    async fn start() -> Self {
        let (server, user) = TestServer::start_signed_in().await;
        let (_, photo) = user.create_album_with_photo(json!({})).await;
        Self {
            server,
            user,
            photo,
        }
    }

    async fn upload(&self, content: Vec<u8>) -> ApiResponse {
        self.user.upload_photo(&self.photo, content).await
    }

    fn get_path(&self, size: &str) -> String {
        format!("{}?size={size}", get_content_path(&self.photo))
    }
}

/// Returns big-endian EXIF data with orientation 6 and a GPS latitude.
fn create_exif() -> Vec<u8> {
    let fields: [&[u8]; 10] = [
        b"MM\0\x2A\0\0\0\x08",
        &[0, 2],
        &[0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0], // Orientation
        &[0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38], // Offset of the GPS directory
        &[0, 0, 0, 0],
        &[0, 2],
        &[0, 1, 0, 2, 0, 0, 0, 2, b'N', 0, 0, 0], // GPSLatitudeRef
        &[0, 2, 0, 5, 0, 0, 0, 3, 0, 0, 0, 68],   // Offset of GPSLatitude
        &[0, 0, 0, 0],
        &[52_u32, 1, 31, 1, 12, 1].map(u32::to_be_bytes).concat(),
    ];
    fields.concat()
}

fn create_jpeg_with(configure: impl FnOnce(&mut JpegEncoder<&mut Vec<u8>>)) -> Vec<u8> {
    let mut content = Vec::new();
    let mut encoder = JpegEncoder::new(&mut content);
    configure(&mut encoder);
    create_image(40, 20).write_with_encoder(encoder).unwrap();
    content
}

#[tokio::test]
async fn a_rotated_jpeg_with_a_gps_position_is_stored_upright_without_it() {
    let fixture = Fixture::start().await;
    let content = create_jpeg_with(|encoder| encoder.set_exif_metadata(create_exif()).unwrap());

    fixture.upload(content).await.expect_status(204);

    for size in ["full", "thumbnail"] {
        let stored = fixture.user.get_bytes(&fixture.get_path(size)).await;
        let mut decoder = JpegDecoder::new(Cursor::new(stored)).unwrap();
        assert_eq!(decoder.exif_metadata().unwrap(), None);
        let image = DynamicImage::from_decoder(decoder).unwrap().into_rgb8();
        assert_eq!(image.dimensions(), (20, 40));
        assert!(image[(10, 5)][0] > 200, "the red half is not at the top");
    }
}

#[tokio::test]
async fn the_color_profile_is_kept() {
    let fixture = Fixture::start().await;
    let profile = [&[0; 16][..], b"RGB ", &[0; 108]].concat();
    let content = create_jpeg_with(|encoder| encoder.set_icc_profile(profile.clone()).unwrap());

    fixture.upload(content).await.expect_status(204);

    let stored = fixture.user.get_bytes(&fixture.get_path("full")).await;
    let mut decoder = JpegDecoder::new(Cursor::new(stored)).unwrap();
    assert_eq!(decoder.icc_profile().unwrap(), Some(profile));
}

#[tokio::test]
async fn an_oversized_image_and_its_thumbnail_keep_the_aspect_ratio() {
    let fixture = Fixture::start().await;

    fixture
        .upload(create_jpeg(5120, 80))
        .await
        .expect_status(204);

    for (size, dimensions) in [("full", (4096, 64)), ("thumbnail", (640, 10))] {
        let image = fixture.user.get_image(&fixture.get_path(size)).await;
        assert_eq!(image.dimensions(), dimensions);
    }
}

#[tokio::test]
async fn transparent_png_and_webp_images_become_white_whatever_type_is_declared() {
    let fixture = Fixture::start().await;
    for format in [ImageFormat::Png, ImageFormat::WebP] {
        let content = encode_image(&RgbaImage::new(8, 8).into(), format);

        fixture.upload(content).await.expect_status(204);

        let image = fixture.user.get_image(&fixture.get_path("full")).await;
        assert_eq!(image[(4, 4)].0, [255, 255, 255]);
    }
}

#[tokio::test]
async fn content_that_is_not_a_complete_image_is_refused() {
    let fixture = Fixture::start().await;
    let truncate = |content: Vec<u8>| content[..content.len() - 30].to_vec();
    let with_embedded_thumbnail =
        create_jpeg_with(|encoder| encoder.set_exif_metadata(create_jpeg(2, 2)).unwrap());
    let contents = [
        Vec::new(),
        b"<svg xmlns='http://www.w3.org/2000/svg'/>".to_vec(),
        b"GIF89a\x01\0\x01\0\0\0\0;".to_vec(),
        truncate(create_jpeg(200, 200)),
        truncate(with_embedded_thumbnail),
        truncate(encode_image(&create_image(200, 200), ImageFormat::Png)),
    ];

    for content in contents {
        fixture
            .upload(content)
            .await
            .expect_error(422, "invalid_image");
    }

    assert_eq!(fixture.server.count_stored_files().await, 0);
}

#[tokio::test]
async fn a_jpeg_with_trailing_data_is_accepted() {
    let fixture = Fixture::start().await;
    let motion_photo = [&create_jpeg(40, 20), &b"ftypmp42\xFF\xDA"[..]].concat();

    fixture.upload(motion_photo).await.expect_status(204);
}

#[tokio::test]
async fn a_small_file_that_declares_too_many_pixels_is_refused() {
    let fixture = Fixture::start().await;
    let mut content = create_jpeg(40, 20);
    let frame_offset = content.windows(2).position(|marker| marker == [0xFF, 0xC0]);
    let dimensions = [8000_u16, 8000].map(u16::to_be_bytes).concat();
    content[frame_offset.unwrap() + 5..][..4].copy_from_slice(&dimensions);

    let error = fixture
        .upload(content)
        .await
        .expect_error(422, "invalid_image");

    assert!(get_string(&error, "message").contains("50000000 pixels"));
}

#[tokio::test]
async fn a_body_of_exactly_the_size_limit_is_accepted() {
    let fixture = Fixture::start().await;
    let mut content = create_jpeg(40, 20);
    content.resize(MAX_PHOTO_BYTES, 0);

    fixture.upload(content).await.expect_status(204);
}

#[tokio::test]
async fn a_body_above_the_size_limit_is_refused() {
    let fixture = Fixture::start().await;

    let response = fixture.upload(vec![0; MAX_PHOTO_BYTES + 1]).await;

    response.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn a_chunked_body_above_the_size_limit_is_refused() {
    let fixture = Fixture::start().await;
    let chunks = stream::iter([std::io::Result::Ok(vec![0; MAX_PHOTO_BYTES + 1])]);
    let request = (fixture.user).build_request(Method::PUT, &get_content_path(&fixture.photo));

    let response = send_request(request.body(Body::wrap_stream(chunks))).await;

    response.expect_error(413, "payload_too_large");
}
