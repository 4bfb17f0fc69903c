//! Nothing that the owner receives depends on reservations.

use std::io::{Cursor, Read};

use regex::Regex;
use serde_json::{Value, json};
use zip::ZipArchive;

use super::fixture::*;
use crate::harness::*;

/// Returns the text of every file in the export, without the time of the export.
async fn download_export(owner: &TestUser) -> String {
    let bytes = owner.get_bytes("/v1/account/export").await;
    let mut archive = ZipArchive::new(Cursor::new(bytes)).unwrap();
    let mut text = String::new();
    for index in 0..archive.len() {
        archive
            .by_index(index)
            .unwrap()
            .read_to_string(&mut text)
            .unwrap();
    }
    let export_time = Regex::new(r#""exportedAt": ?"[^"]*""#).unwrap();
    export_time.replace(&text, "").into_owned()
}

/// Returns the response of every route that the owner can read.
async fn read_as_owner(shared: &SharedList, cursor: &str) -> (Vec<ApiResponse>, String) {
    let mut responses = Vec::new();
    for path in [
        "/v1/changes",
        &format!("/v1/changes?cursor={cursor}"),
        "/v1/account",
        "/v1/couple",
        &shared.api_path,
        &shared.page_path,
    ] {
        responses.push(shared.owner.get(path).await);
    }
    (responses, download_export(&shared.owner).await)
}

fn remove_identity(mut row: Value) -> Value {
    for field in ["id", "createdAt", "updatedAt"] {
        row[field].take();
    }
    row
}

#[tokio::test]
async fn everything_the_owner_receives_is_identical_after_guests_reserve_pledge_and_cancel() {
    let shared = SharedList::create().await;
    let cursor = shared.owner.pull_snapshot().await.cursor.unwrap();
    let expected = read_as_owner(&shared, &cursor).await;
    assert_contains(&expected.1, "Desk lamp");

    let solo_token = shared.reserve_item().await;
    assert_eq!(read_as_owner(&shared, &cursor).await, expected);
    shared.cancel_reservation(&solo_token).await;
    assert_eq!(read_as_owner(&shared, &cursor).await, expected);
    let pledge_token = shared.pledge_amount(12000).await;
    assert_eq!(read_as_owner(&shared, &cursor).await, expected);
    shared.pledge_amount(8000).await;
    assert_eq!(read_as_owner(&shared, &cursor).await, expected);
    shared.cancel_reservation(&pledge_token).await;
    assert_eq!(read_as_owner(&shared, &cursor).await, expected);
}

#[tokio::test]
async fn only_guest_sockets_receive_a_frame_when_a_guest_reserves_and_cancels() {
    let shared = SharedList::create().await;
    let mut owner_socket = shared.server.open_socket(&shared.owner).await;
    let mut guest_socket = shared
        .server
        .open_guest_socket(&shared.list["shareToken"])
        .await;

    let cancel_token = shared.reserve_item().await;
    guest_socket.expect_frame("wishlist:changed").await;
    shared.cancel_reservation(&cancel_token).await;
    guest_socket.expect_frame("wishlist:changed").await;

    shared.server.wait_for_events().await;
    owner_socket.expect_no_frame().await;
}

#[tokio::test]
async fn editing_and_archiving_give_the_same_responses_with_and_without_pledges() {
    let shared = SharedList::create().await;
    let unreserved_item = shared.add_item(shared.item.body.clone()).await;
    let pledge = json!({ "amount": 15000, "guestEmail": "nina@example.com" });
    shared.post_pledge(pledge).await.expect_status(200);

    for fields in [
        json!({ "price": 10000 }),
        json!({ "currency": "GBP" }),
        json!({ "price": 30000 }),
        json!({ "archived": true }),
    ] {
        let unreserved = shared
            .owner
            .update_row(&unreserved_item, fields.clone())
            .await;
        let expected = remove_identity(unreserved.expect_status(200));
        assert_eq!(remove_identity(shared.update_item(fields).await), expected);
    }
}

#[tokio::test]
async fn deleting_a_reserved_and_an_unreserved_item_gives_the_same_response() {
    let shared = SharedList::create().await;
    let unreserved_item = shared.add_item(json!({})).await;
    shared.reserve_item().await;

    let reserved = shared.owner.delete_row(&shared.item).await;
    let unreserved = shared.owner.delete_row(&unreserved_item).await;

    assert_eq!(reserved, unreserved);
    reserved.expect_status(204);
}

#[tokio::test]
async fn every_guest_route_refuses_the_owners_token_and_an_invalid_token() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;
    let body = json!({ "guestName": "Sam", "amount": 1, "cancelToken": cancel_token });
    let invalid_client = shared.server.anonymous.with_token("invalid");

    for (client, status, code) in [
        (&shared.owner.client, 403, "own_wishlist"),
        (&invalid_client, 401, "unauthorized"),
    ] {
        for response in [
            client.get(&shared.api_path).await,
            client
                .get(&format!("/v1/guest/reservations/{cancel_token}"))
                .await,
            client
                .post(&shared.get_action_path("reservations"), body.clone())
                .await,
            client
                .post(&shared.get_action_path("pledges"), body.clone())
                .await,
            client.post("/v1/guest/cancellations", body.clone()).await,
        ] {
            response.expect_error(status, code);
        }
        client.get(&shared.page_path).await.expect_status(status);
    }
}

#[tokio::test]
async fn another_signed_in_user_is_a_guest() {
    let shared = SharedList::create().await;
    let friend = shared.server.sign_in("jo@example.com").await;

    let path = shared.get_action_path("reservations");
    friend
        .post(&path, json!({ "guestName": "Jo" }))
        .await
        .expect_status(200);

    assert_eq!(shared.get_status().await, json!(["taken", null]));
}

#[tokio::test]
async fn the_title_and_link_preview_carry_no_reservation_state() {
    let shared = SharedList::create().await;
    let html_before = shared.get_list_html().await;
    let (head, _) = html_before.split_once("</head>").unwrap();

    shared.reserve_item().await;

    assert_contains(head, r#"property="og:title" content="Birthday""#);
    assert!(shared.get_list_html().await.starts_with(head));
}
