//! Tests of the `keepdear-server` binary. `cargo test --release` runs them on the release build.

mod deployment;
mod smtp_listener;

use std::process::Command;

use regex::Regex;
use serde_json::json;
use tempfile::TempDir;

use self::deployment::{BINARY_PATH, Deployment, get_storage_path};
use crate::harness::*;

/// Returns the path of a guest page that lists "Desk lamp".
async fn share_wishlist(user: &TestUser) -> String {
    let wishlist = (user.create_row("wishlists", json!({ "sharingEnabled": true }))).await;
    let item_fields = json!({ "wishlistId": wishlist.id, "title": "Desk lamp" });
    user.create_row("wish-items", item_fields).await;
    format!("/w/{}", get_string(&wishlist.body, "shareToken"))
}

async fn get_page(client: &Client, path: &str) -> String {
    String::from_utf8(client.get_bytes(path).await).unwrap()
}

#[tokio::test]
async fn two_devices_sign_in_by_smtp_and_sync() {
    let mut deployment = Deployment::start().await;
    let phone = deployment.sign_in("ada@example.com").await;
    let tablet = deployment.sign_in("ada@example.com").await;

    let person = phone.create_row("people", json!({})).await;

    assert_eq!(tablet.pull_snapshot().await.rows[&person.id], person.body);
}

#[tokio::test]
async fn a_guest_page_and_its_assets_are_served() {
    let mut deployment = Deployment::start().await;
    let page_path = share_wishlist(&deployment.sign_in("ada@example.com").await).await;

    let page = get_page(&deployment.anonymous, &page_path).await;

    assert!(page.contains("Desk lamp"));
    let asset_pattern = Regex::new(r#"/assets/[^"]+"#).unwrap();
    assert!(asset_pattern.is_match(&page));
    for asset_path in asset_pattern.find_iter(&page) {
        assert!(
            !deployment
                .anonymous
                .get_bytes(asset_path.as_str())
                .await
                .is_empty()
        );
    }
}

#[tokio::test]
async fn the_dev_mailbox_is_not_served() {
    let mut deployment = Deployment::start().await;
    deployment.sign_in("ada@example.com").await;

    let response = deployment.anonymous.get("/dev/mail?to=ada@example.com");

    response.await.expect_status(404);
}

#[test]
fn only_the_dev_binary_contains_the_dev_route_and_receipt_format() {
    let production_binary = std::fs::read(BINARY_PATH).unwrap();
    let dev_binary = std::fs::read(env!("CARGO_BIN_EXE_keepdear-dev-server")).unwrap();
    for text in ["/dev/mail", "dev-receipt:"] {
        let pattern = regex::bytes::Regex::new(text).unwrap();

        assert!(pattern.is_match(&dev_binary), "the dev binary lacks {text}");
        assert!(
            !pattern.is_match(&production_binary),
            "the production binary contains {text}"
        );
    }
}

#[track_caller]
fn run_command(command: &mut Command) {
    let status = command.status().unwrap();
    assert!(status.success(), "{:?} failed", command.get_program());
}

/// Follows the backup and restore steps of docs/deployment.md. The original is gone afterwards.
async fn back_up_and_restore(original: Deployment) -> Deployment {
    let directory = TempDir::new().unwrap();
    let dump_path = directory.path().join("keepdear.dump");
    run_command(
        Command::new("pg_dump")
            .args([
                "--format=custom",
                "--dbname",
                &original.database.url,
                "--file",
            ])
            .arg(&dump_path),
    );
    let storage_paths = [&original.directory, &directory].map(get_storage_path);
    run_command(Command::new("cp").arg("-R").args(storage_paths));
    drop(original);

    let database = TestDatabase::create();
    run_command(
        Command::new("pg_restore")
            .args([
                "--no-owner",
                "--single-transaction",
                "--dbname",
                &database.url,
            ])
            .arg(&dump_path),
    );
    let reset_cursors = "UPDATE sync_counters SET access_id = gen_random_uuid()";
    run_command(Command::new("psql").args(["--quiet", "--command", reset_cursors, &database.url]));
    Deployment::start_with(database, directory).await
}

#[tokio::test]
#[ignore = "needs pg_dump, pg_restore and psql on PATH"]
async fn a_database_dump_restores_to_a_working_service() {
    let mut original = Deployment::start().await;
    let user = original.sign_in("ada@example.com").await;
    user.create_row_of_each_resource("private").await;
    let (_, photo) = user.create_album_with_upload(json!({})).await;
    let page_path = share_wishlist(&user).await;
    let mut replica = user.pull_snapshot().await;
    let expected_rows = replica.rows.clone();

    let mut restored = back_up_and_restore(original).await;

    let existing_session = (restored.anonymous).with_token(user.access_token.as_ref().unwrap());
    assert_eq!(replica.pull_page(&existing_session).await["reset"], true);
    assert_eq!(replica.rows, expected_rows);
    assert!(
        get_page(&restored.anonymous, &page_path)
            .await
            .contains("Desk lamp")
    );
    let new_session = restored.sign_in("ada@example.com").await;
    assert_eq!(
        new_session
            .get_image(&get_content_path(&photo))
            .await
            .width(),
        40
    );
    let person = new_session.create_row("people", json!({})).await;
    replica.pull_changes(&existing_session).await;
    assert_eq!(replica.rows[&person.id], person.body);
}
