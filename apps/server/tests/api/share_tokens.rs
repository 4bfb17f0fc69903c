//! The tokens and switches of wishlist and preference links.

use serde_json::json;

use crate::{harness::*, sync::format_time};

const TOKEN: &str = "AAAAAAAAAAAAAAAAAAAAAA";

async fn start_with_wishlist() -> (TestServer, TestUser, TestRow) {
    let (server, user) = TestServer::start_signed_in().await;
    let wishlist = user
        .create_row(
            "wishlists",
            json!({ "shareToken": TOKEN, "sharingEnabled": true }),
        )
        .await;
    (server, user, wishlist)
}

async fn start_with_preference_share() -> (TestServer, TestUser, TestRow) {
    let (server, user) = TestServer::start_signed_in().await;
    let person = user.create_row("people", json!({})).await;
    let share = user
        .create_row("preference-shares", json!({ "personId": person.id }))
        .await;
    (server, user, share)
}

#[tokio::test]
async fn an_omitted_token_is_generated() {
    let (_server, _, share) = start_with_preference_share().await;

    assert_eq!(get_string(&share.body, "token").len(), 22);
}

#[tokio::test]
async fn a_token_never_changes_even_if_its_row_is_deleted_and_restored() {
    let (_server, user, wishlist) = start_with_wishlist().await;
    let change = json!({ "shareToken": "BBBBBBBBBBBBBBBBBBBBBB" });

    let updated = user
        .update_row(&wishlist, change.clone())
        .await
        .expect_status(200);
    user.delete_row(&wishlist).await.expect_status(204);
    let restored = user.update_row(&wishlist, change).await.expect_status(200);

    assert_eq!(
        [&updated["shareToken"], &restored["shareToken"]],
        [TOKEN, TOKEN]
    );
}

#[tokio::test]
async fn nobody_can_take_the_token_of_a_deleted_wishlist() {
    let (server, user, wishlist) = start_with_wishlist().await;
    user.delete_row(&wishlist).await.expect_status(204);
    let stranger = server.sign_in("eve@example.com").await;

    let response = stranger
        .put_new_row("wishlists", json!({ "shareToken": TOKEN }))
        .await;

    response.expect_error(409, "duplicate_share_token");
}

#[tokio::test]
async fn an_omitted_sharing_switch_keeps_its_value() {
    let (_server, user, wishlist) = start_with_wishlist().await;

    let stored = user
        .update_row(&wishlist, json!({ "title": "Renamed" }))
        .await
        .expect_status(200);

    assert_eq!(stored["sharingEnabled"], true);
}

#[tokio::test]
async fn a_stale_write_disables_sharing_but_does_not_enable_it() {
    let (_server, user, wishlist) = start_with_wishlist().await;
    let expected = merge_fields(wishlist.body.clone(), json!({ "sharingEnabled": false }));

    for is_enabled in [false, true] {
        let fields =
            json!({ "title": "Stale", "sharingEnabled": is_enabled, "updatedAt": format_time(0) });
        assert_eq!(
            user.update_row(&wishlist, fields).await.expect_status(200),
            expected
        );
    }
}

#[tokio::test]
async fn a_stale_write_revokes_a_preference_link_permanently() {
    let (_server, user, share) = start_with_preference_share().await;

    user.update_row(
        &share,
        json!({ "revoked": true, "updatedAt": format_time(0) }),
    )
    .await
    .expect_status(200);
    let stored = user
        .update_row(&share, json!({ "revoked": false }))
        .await
        .expect_status(200);

    assert_eq!(stored["revoked"], true);
}

#[tokio::test]
async fn restoring_a_deleted_preference_link_does_not_revive_it() {
    let (_server, user, share) = start_with_preference_share().await;
    user.delete_row(&share).await.expect_status(204);

    let stored = user
        .update_row(&share, json!({ "revoked": false }))
        .await
        .expect_status(200);

    assert_eq!(stored["revoked"], true);
}
