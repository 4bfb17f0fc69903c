use reqwest::Method;
use serde_json::json;

use super::fixture::*;
use crate::harness::*;

async fn get_html_with_header(shared: &SharedList, name: &str, value: &str) -> String {
    let request = shared
        .server
        .anonymous
        .build_request(Method::GET, &shared.page_path);
    let response = request.header(name, value).send().await.unwrap();
    response.text().await.unwrap()
}

/// Returns the path under which guests read the new photo.
async fn upload_photo(shared: &SharedList, item: &TestRow) -> String {
    let photo = shared
        .owner
        .create_row("photos", json!({ "wishItemId": item.id }))
        .await;
    let response = shared.owner.upload_photo(&photo, create_jpeg(40, 20)).await;
    response.expect_status(204);
    format!("{}/photos/{}", shared.page_path, photo.id)
}

#[tokio::test]
async fn the_cached_page_reflects_each_kind_of_change_at_once() {
    let shared = SharedList::create().await;
    assert_contains(&shared.get_list_html().await, "Available");

    let first_token = shared.pledge_amount(12000).await;
    assert_contains(&shared.get_list_html().await, "Split open · €80 remaining");
    shared.pledge_amount(8000).await;
    assert_contains(&shared.get_list_html().await, "Taken · Split complete");
    shared.cancel_reservation(&first_token).await;
    assert_contains(&shared.get_list_html().await, "€120 remaining");
    shared.update_item(json!({ "title": "Floor lamp" })).await;
    assert_contains(&shared.get_list_html().await, "Floor lamp");
    shared
        .owner
        .patch("/v1/account", json!({ "displayName": "Samira" }))
        .await;
    assert_contains(&shared.get_list_html().await, "Samira");
    let photo_path = upload_photo(&shared, &shared.item).await;
    assert_contains(&shared.get_list_html().await, &photo_path);
    shared.owner.delete_row(&shared.item).await;
    assert_contains(&shared.get_list_html().await, "No wishes yet");
    shared.set_sharing(false).await;
    assert_contains(
        &get_html(&shared.server, &shared.page_path, 404).await,
        "List unavailable",
    );
}

#[tokio::test]
async fn a_client_without_gzip_gets_the_same_page() {
    let shared = SharedList::create().await;

    let uncompressed = get_html_with_header(&shared, "accept-encoding", "identity").await;

    assert_eq!(uncompressed, shared.get_list_html().await);
}

#[tokio::test]
async fn amounts_follow_each_visitors_language() {
    let shared = SharedList::create().await;
    shared.update_item(json!({ "price": 4590 })).await;

    for (language, expected) in [("de-DE", "45,90\u{a0}€"), ("en-GB", "€45.90")] {
        let html = get_html_with_header(&shared, "accept-language", language).await;
        assert_contains(&html, expected);
    }
}

#[tokio::test]
async fn only_http_and_https_links_become_anchors() {
    let shared = SharedList::create().await;
    for url in [
        "https://shop.example/a",
        "javascript:alert(1)",
        " data:text/html,a",
        "//b.example",
    ] {
        shared.add_item(json!({ "url": url })).await;
    }

    let html = shared.get_list_html().await;

    assert_contains(&html, r#"href="https://shop.example/a""#);
    assert_eq!(html.matches(r#"target="_blank""#).count(), 1);
}

#[tokio::test]
async fn the_page_is_not_indexed_or_stored_and_sends_no_referrer() {
    let shared = SharedList::create().await;

    let request = shared
        .server
        .anonymous
        .build_request(Method::GET, &shared.page_path);
    let response = request.send().await.unwrap();

    for (name, expected) in [
        ("x-robots-tag", "noindex"),
        ("cache-control", "no-store"),
        ("referrer-policy", "no-referrer"),
        (
            "content-security-policy",
            "default-src 'none'; script-src 'self';",
        ),
    ] {
        assert_contains(response.headers()[name].to_str().unwrap(), expected);
    }
}

#[tokio::test]
async fn the_link_preview_image_is_served_as_immutable() {
    let shared = SharedList::create().await;
    let html = shared.get_list_html().await;
    let prefix = format!(r#"og:image" content="{}"#, shared.server.url);
    let (path, _) = html.split_once(&prefix).unwrap().1.split_once('"').unwrap();

    let request = shared.server.anonymous.build_request(Method::GET, path);
    let response = request.send().await.unwrap();

    assert_eq!(response.headers()["content-type"], "image/jpeg");
    assert_contains(
        response.headers()["cache-control"].to_str().unwrap(),
        "immutable",
    );
}

#[tokio::test]
async fn a_photo_is_readable_only_while_guests_see_its_item() {
    let shared = SharedList::create().await;
    let path = upload_photo(&shared, &shared.item).await;
    let get_status = async || shared.server.anonymous.get(&path).await.status;

    assert_eq!(shared.get_items().await[0]["photoPath"], path);
    assert_eq!(get_status().await, 200);
    shared.set_sharing(false).await;
    assert_eq!(get_status().await, 404);
    shared.set_sharing(true).await;
    shared.update_item(json!({ "archived": true })).await;
    assert_eq!(get_status().await, 404);
}

#[tokio::test]
async fn a_token_gives_no_access_to_a_photo_of_another_list() {
    let shared = SharedList::create().await;
    let private_list = shared.owner.create_row("wishlists", json!({})).await;
    let private_item = shared
        .add_item(json!({ "wishlistId": private_list.id }))
        .await;

    let path = upload_photo(&shared, &private_item).await;

    shared
        .server
        .anonymous
        .get(&path)
        .await
        .expect_error(404, "not_found");
}
