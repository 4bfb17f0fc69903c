//! The life cycle of photo files, in a directory and on an S3-compatible server.

use serde_json::json;
use sqlx::Executor;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};

use super::s3_server::S3Server;
use crate::harness::*;

/// Runs each scenario as its own test on a directory, and all of them on one S3 server.
macro_rules! test_each_store {
    ($($scenario:ident),+ $(,)?) => {
        mod directory {
            $(#[tokio::test]
            async fn $scenario() {
                let server = super::TestServer::start().await;
                super::$scenario(&server, &server.sign_in("ada@example.com").await).await;
            })+
        }

        #[tokio::test]
        #[ignore = "needs SeaweedFS's weed on PATH"]
        async fn every_scenario_passes_on_an_s3_server() {
            let s3_server = S3Server::start().await;
            $(let server = s3_server.start_application(stringify!($scenario)).await;
            $scenario(&server, &server.sign_in("ada@example.com").await).await;
            drop(server);)+
        }
    };
}

test_each_store!(
    an_upload_is_served_in_both_sizes,
    a_second_upload_replaces_the_files,
    deleting_a_parent_deletes_only_its_files,
    an_interrupted_upload_changes_nothing_and_can_be_repeated,
    a_row_deleted_during_its_upload_leaves_no_file,
    the_record_of_a_file_that_was_never_written_is_removed,
);

async fn an_upload_is_served_in_both_sizes(_: &TestServer, user: &TestUser) {
    let (_, photo) = user.create_album_with_photo(json!({})).await;

    (user.upload_photo(&photo, create_jpeg(1280, 40)).await).expect_status(204);

    let path = get_content_path(&photo);
    assert_eq!(user.get_image(&path).await.dimensions(), (1280, 40));
    let thumbnail = user.get_image(&format!("{path}?size=thumbnail")).await;
    assert_eq!(thumbnail.dimensions(), (640, 20));
}

async fn a_second_upload_replaces_the_files(server: &TestServer, user: &TestUser) {
    let (_, photo) = user.create_album_with_upload(json!({})).await;

    (user.upload_photo(&photo, create_jpeg(8, 8)).await).expect_status(204);

    server.wait_for_file_cleanup().await;
    assert_eq!(server.count_stored_files().await, 2);
    assert_eq!(user.get_image(&get_content_path(&photo)).await.width(), 8);
}

async fn deleting_a_parent_deletes_only_its_files(server: &TestServer, user: &TestUser) {
    let (_, kept_photo) = user.create_album_with_upload(json!({})).await;
    let person = user.create_row("people", json!({})).await;
    let idea = (user.create_row("gift-ideas", json!({ "personId": person.id }))).await;
    for parent in [
        json!({ "personId": person.id }),
        json!({ "giftIdeaId": idea.id }),
    ] {
        let photo = user.create_row("photos", parent).await;
        (user.upload_photo(&photo, create_jpeg(8, 8)).await).expect_status(204);
    }
    assert_eq!(server.count_stored_files().await, 6);

    user.delete_row(&person).await.expect_status(204);

    server.wait_for_file_cleanup().await;
    assert_eq!(server.count_stored_files().await, 2);
    let kept_image = user.get_image(&get_content_path(&kept_photo)).await;
    assert_eq!(kept_image.width(), 40);
}

async fn an_interrupted_upload_changes_nothing_and_can_be_repeated(
    server: &TestServer,
    user: &TestUser,
) {
    let (_, photo) = user.create_album_with_photo(json!({})).await;

    let response = send_partial_upload(user, &photo).await;

    assert!(!response.starts_with("HTTP/1.1 2"), "{response}");
    assert_eq!(user.pull_snapshot().await.rows[&photo.id], photo.body);
    assert_eq!(server.count_stored_files().await, 0);
    (user.upload_photo(&photo, create_jpeg(40, 20)).await).expect_status(204);
}

async fn a_row_deleted_during_its_upload_leaves_no_file(server: &TestServer, user: &TestUser) {
    let (_, photo) = user.create_album_with_photo(json!({})).await;
    // Holding the account's write lock queues the deletion ahead of the upload's last step.
    let mut lock = server.pool.begin().await.unwrap();
    (lock.execute("SELECT FROM sync_counters FOR UPDATE").await).unwrap();
    let upload = async {
        wait_for_blocked_queries(server, 1).await;
        user.upload_photo(&photo, create_jpeg(40, 20)).await
    };
    let unlock = async {
        wait_for_blocked_queries(server, 2).await;
        lock.rollback().await.unwrap();
    };

    let (_, response, ()) = tokio::join!(user.delete_row(&photo), upload, unlock);

    response.expect_error(410, "row_deleted");
    server.wait_for_file_cleanup().await;
    assert_eq!(server.count_stored_files().await, 0);
}

/// A crash between registering a file and writing it leaves such a record.
async fn the_record_of_a_file_that_was_never_written_is_removed(server: &TestServer, _: &TestUser) {
    (server.execute_sql("INSERT INTO photo_files (byte_count, delete_after) VALUES (1, now())"))
        .await;

    server.wait_for_file_cleanup().await;

    assert_eq!(server.count_stored_files().await, 0);
}

async fn wait_for_blocked_queries(server: &TestServer, expected_count: i64) {
    let query = "SELECT count(*) = $1 FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let build_query = || sqlx::query_scalar(query).bind(expected_count);
    wait_until(async || build_query().fetch_one(&server.pool).await.unwrap()).await;
}

/// Sends a valid image that is one byte short of its `Content-Length`, and returns the response.
async fn send_partial_upload(user: &TestUser, photo: &TestRow) -> String {
    let address = user.base_url.strip_prefix("http://").unwrap();
    let content = create_jpeg(40, 20);
    let head = format!(
        "PUT {} HTTP/1.1\r\nHost: {address}\r\nConnection: close\r\n\
         Authorization: Bearer {}\r\nContent-Length: {}\r\n\r\n",
        get_content_path(photo),
        user.access_token.as_ref().unwrap(),
        content.len() + 1,
    );
    let mut connection = TcpStream::connect(address).await.unwrap();
    (connection
        .write_all(&[head.as_bytes(), &content].concat())
        .await)
        .unwrap();
    connection.shutdown().await.unwrap();
    let mut response = String::new();
    connection.read_to_string(&mut response).await.unwrap();
    response
}

#[tokio::test]
async fn a_failing_store_leaves_the_row_without_an_upload() {
    let (server, user) = TestServer::start_signed_in().await;
    let (_, photo) = user.create_album_with_photo(json!({})).await;
    // A file in the directory's position makes the second of the two writes fail.
    std::fs::write(server.storage_directory.path().join("thumbnails"), "").unwrap();

    let response = user.upload_photo(&photo, create_jpeg(40, 20)).await;

    response.expect_error(503, "service_unavailable");
    assert_eq!(user.pull_snapshot().await.rows[&photo.id], photo.body);
}
