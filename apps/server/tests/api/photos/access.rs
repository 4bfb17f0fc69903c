//! Who may read and write a photo's content, and who learns of an upload.

use reqwest::Method;
use serde_json::json;

use crate::harness::*;

#[tokio::test]
async fn an_upload_reaches_another_device_without_changing_updated_at() {
    let (server, phone) = TestServer::start_signed_in().await;
    let tablet = server.sign_in("ada@example.com").await;
    let (_, photo) = phone.create_album_with_photo(json!({})).await;
    let mut replica = tablet.pull_snapshot().await;

    (phone.upload_photo(&photo, create_jpeg(30, 60)).await).expect_status(204);
    replica.pull_changes(&tablet).await;

    let changes = json!({ "uploaded": true, "width": 30, "height": 60 });
    assert_eq!(replica.rows[&photo.id], merge_fields(photo.body, changes));
}

#[tokio::test]
async fn resending_the_row_keeps_it_uploaded() {
    let (_server, user) = TestServer::start_signed_in().await;
    let (_, photo) = user.create_album_with_upload(json!({})).await;

    let response = user.update_row(&photo, json!({ "uploaded": false })).await;

    assert_eq!(response.expect_status(200)["uploaded"], true);
}

#[tokio::test]
async fn another_user_can_neither_read_nor_replace_a_photo() {
    let (server, owner) = TestServer::start_signed_in().await;
    let other_user = server.sign_in("eve@example.com").await;
    let (_, photo) = owner.create_album_with_upload(json!({})).await;
    let path = get_content_path(&photo);

    other_user.get(&path).await.expect_error(404, "not_found");
    (other_user.upload_photo(&photo, create_jpeg(8, 8)).await).expect_error(404, "not_found");
    (server.anonymous.get(&path).await).expect_error(401, "unauthorized");
}

#[tokio::test]
async fn the_partner_reads_a_photo_only_while_its_album_is_shared() {
    let server = TestServer::start().await;
    let (owner, partner) = server.create_paid_couple().await;
    let (album, photo) = (owner.create_album_with_upload(json!({ "visibility": "shared" }))).await;
    let path = get_content_path(&photo);
    assert_eq!(partner.get_image(&path).await.dimensions(), (40, 20));

    let response = owner.update_row(&album, json!({ "visibility": "private" }));
    response.await.expect_status(200);

    partner.get(&path).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn the_partner_adds_a_photo_to_a_shared_album() {
    let server = TestServer::start().await;
    let (owner, partner) = server.create_paid_couple().await;
    let (_, photo) = (owner.create_album_with_photo(json!({ "visibility": "shared" }))).await;
    let mut replica = owner.pull_snapshot().await;

    (partner.upload_photo(&photo, create_jpeg(40, 20)).await).expect_status(204);

    replica.pull_changes(&owner).await;
    assert_eq!(replica.rows[&photo.id]["uploaded"], true);
}

#[tokio::test]
async fn a_row_without_an_upload_has_no_content() {
    let (_server, user) = TestServer::start_signed_in().await;
    let (_, photo) = user.create_album_with_photo(json!({})).await;

    (user.get(&get_content_path(&photo)).await).expect_error(404, "not_found");
}

#[tokio::test]
async fn an_upload_to_a_deleted_row_is_refused() {
    let (_server, user) = TestServer::start_signed_in().await;
    let (album, photo) = user.create_album_with_photo(json!({})).await;
    user.delete_row(&album).await.expect_status(204);

    (user.upload_photo(&photo, create_jpeg(40, 20)).await).expect_error(410, "row_deleted");
}

#[tokio::test]
async fn a_cached_copy_is_valid_until_the_content_is_replaced() {
    let (_server, user) = TestServer::start_signed_in().await;
    let (_, photo) = user.create_album_with_upload(json!({})).await;
    let build_request = || user.build_request(Method::GET, &get_content_path(&photo));
    let entity_tag = build_request().send().await.unwrap().headers()["ETag"].clone();
    let revalidate = || send_request(build_request().header("If-None-Match", &entity_tag));
    revalidate().await.expect_status(304);

    (user.upload_photo(&photo, create_jpeg(8, 8)).await).expect_status(204);

    revalidate().await.expect_status(200);
}

#[tokio::test]
async fn an_upload_to_a_wish_item_refreshes_open_guest_pages() {
    let (server, owner) = TestServer::start_signed_in().await;
    let wishlist = (owner.create_row("wishlists", json!({ "sharingEnabled": true }))).await;
    let item = (owner.create_row("wish-items", json!({ "wishlistId": wishlist.id }))).await;
    let photo = (owner.create_row("photos", json!({ "wishItemId": item.id }))).await;
    let mut socket = server.open_guest_socket(&wishlist["shareToken"]).await;

    (owner.upload_photo(&photo, create_jpeg(8, 8)).await).expect_status(204);

    socket.expect_frame("wishlist:changed").await;
}
