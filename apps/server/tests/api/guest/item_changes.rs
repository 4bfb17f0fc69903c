//! What the owner's edits do to reservations.

use serde_json::json;

use super::fixture::*;

#[tokio::test]
async fn a_price_below_the_pledges_completes_the_split() {
    let shared = SharedList::create().await;
    let cancel_token = shared.pledge_amount(15000).await;

    shared.update_item(json!({ "price": 10000 })).await;

    assert_eq!(shared.get_status().await, json!(["taken", 0]));
    assert_eq!(
        shared.get_reservation(&cancel_token).await["status"],
        "complete"
    );
}

#[tokio::test]
async fn a_higher_price_reopens_a_complete_split() {
    let shared = SharedList::create().await;
    let cancel_token = shared.pledge_amount(20000).await;

    shared.update_item(json!({ "price": 25000 })).await;

    assert_eq!(shared.get_status().await, json!(["split_open", 5000]));
    assert_eq!(
        shared.get_reservation(&cancel_token).await["status"],
        "open"
    );
}

#[tokio::test]
async fn withdrawn_split_terms_keep_the_pledges_and_show_taken() {
    let shared = SharedList::create().await;
    let cancel_token = shared.pledge_amount(5000).await;

    for fields in [
        json!({ "currency": "JPY", "price": 100 }),
        json!({ "price": null }),
        json!({ "splittable": false }),
    ] {
        shared.update_item(fields).await;

        assert_eq!(shared.get_status().await, json!(["taken", null]));
        let pledge = shared.post_pledge(json!({ "amount": 1 })).await;
        pledge.expect_error(409, "already_reserved");
        let reservation = shared.get_reservation(&cancel_token).await;
        assert_eq!(reservation["status"], "open");
        assert_eq!(reservation["currency"], "EUR");
    }
}

#[tokio::test]
async fn restored_split_terms_reopen_the_split() {
    let shared = SharedList::create().await;
    shared.pledge_amount(5000).await;
    shared.update_item(json!({ "splittable": false })).await;

    shared.update_item(json!({ "splittable": true })).await;

    assert_eq!(shared.get_status().await, json!(["split_open", 15000]));
}

#[tokio::test]
async fn an_archived_item_is_hidden_and_cannot_be_reserved() {
    let shared = SharedList::create().await;

    shared.update_item(json!({ "archived": true })).await;

    assert_eq!(shared.get_items().await, json!([]));
    let response = shared.post_reservation(json!({})).await;
    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn archiving_cancels_an_incomplete_split() {
    let shared = SharedList::create().await;
    let cancel_token = shared.pledge_amount(5000).await;

    shared.update_item(json!({ "archived": true })).await;
    shared.update_item(json!({ "archived": false })).await;

    assert_eq!(shared.get_status().await, json!(["available", 20000]));
    let reservation = shared.get_reservation(&cancel_token).await;
    assert_eq!(reservation["status"], "cancelled");
    assert_eq!(reservation["item"]["state"], "archived");
}

#[tokio::test]
async fn archiving_keeps_a_solo_reservation() {
    let shared = SharedList::create().await;
    shared.reserve_item().await;

    shared.update_item(json!({ "archived": true })).await;
    shared.update_item(json!({ "archived": false })).await;

    assert_eq!(shared.get_status().await, json!(["taken", null]));
}

#[tokio::test]
async fn archiving_keeps_a_complete_split() {
    let shared = SharedList::create().await;
    shared.pledge_amount(20000).await;

    shared.update_item(json!({ "archived": true })).await;
    shared.update_item(json!({ "archived": false })).await;

    assert_eq!(shared.get_status().await, json!(["taken", 0]));
}

#[tokio::test]
async fn the_reservation_page_says_when_its_item_is_changed_archived_or_deleted() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;
    let get_page = || shared.get_reservation_html(&cancel_token);

    shared.update_item(json!({ "priority": 3 })).await;
    assert_omits(&get_page().await, "This wish");
    shared.update_item(json!({ "note": "In green" })).await;
    assert_contains(&get_page().await, "This wish has changed");
    shared.update_item(json!({ "archived": true })).await;
    assert_contains(&get_page().await, "This wish was archived");
    shared
        .owner
        .delete_row(&shared.item)
        .await
        .expect_status(204);
    assert_contains(&get_page().await, "This wish was deleted");
}

#[tokio::test]
async fn a_reservation_outlives_its_list_and_can_be_cancelled() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;
    shared
        .owner
        .delete_row(&shared.list)
        .await
        .expect_status(204);

    shared.cancel_reservation(&cancel_token).await;

    let reservation = shared.get_reservation(&cancel_token).await;
    assert_eq!(reservation["status"], "cancelled");
    assert_eq!(reservation["item"]["title"], "Desk lamp");
}

#[tokio::test]
async fn a_reservation_does_not_show_edits_while_sharing_is_off() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;

    shared.set_sharing(false).await;
    shared.update_item(json!({ "title": "Private" })).await;

    let reservation = shared.get_reservation(&cancel_token).await;
    assert_eq!(reservation["item"]["title"], "Desk lamp");
    assert_eq!(reservation["shareToken"], json!(null));
}

#[tokio::test]
async fn a_reservation_does_not_reveal_the_list_that_its_item_moved_to() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;
    let fields = json!({ "sharingEnabled": true });
    let other_list = shared.owner.create_row("wishlists", fields).await;

    shared
        .update_item(json!({ "wishlistId": other_list.id }))
        .await;

    let reservation = shared.get_reservation(&cancel_token).await;
    assert_eq!(reservation["shareToken"], shared.list["shareToken"]);
}

#[tokio::test]
async fn deleting_the_account_deletes_its_guests_reservations() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;

    shared.owner.delete("/v1/account").await.expect_status(204);

    let html = get_html(&shared.server, &format!("/r/{cancel_token}"), 404).await;
    assert_contains(&html, "Reservation not found");
}
