use futures_util::future::join_all;
use serde_json::json;

use super::fixture::*;
use crate::harness::*;

#[tokio::test]
async fn a_guest_reads_the_list_with_its_open_actions() {
    let shared = SharedList::create().await;

    let response = shared.server.anonymous.get(&shared.api_path).await;

    let item = json!({
        "id": shared.item.id, "title": "Desk lamp", "note": "", "url": null, "price": 20000,
        "currency": "EUR", "priority": 2, "photoPath": null, "status": "available",
        "remainingAmount": 20000, "canReserve": true, "canPledge": true,
    });
    let expected = json!({ "title": "Birthday", "ownerName": "Sam", "items": [item] });
    assert_eq!(response.expect_status(200), expected);
}

#[tokio::test]
async fn the_most_wished_item_comes_first() {
    let shared = SharedList::create().await;
    let favourite = shared.add_item(json!({ "priority": 3 })).await;

    assert_eq!(shared.get_items().await[0]["id"], favourite.id);
}

#[tokio::test]
async fn a_reserved_item_is_taken_and_refuses_reservations_and_pledges() {
    let shared = SharedList::create().await;

    let cancel_token = shared.reserve_item().await;

    assert_eq!(shared.get_status().await, json!(["taken", null]));
    assert_eq!(
        shared.get_reservation(&cancel_token).await["status"],
        "complete"
    );
    let reservation = shared.post_reservation(json!({})).await;
    reservation.expect_error(409, "already_reserved");
    let pledge = shared.post_pledge(json!({ "amount": 1 })).await;
    pledge.expect_error(409, "already_reserved");
}

#[tokio::test]
async fn one_of_50_simultaneous_reservations_succeeds() {
    let shared = SharedList::create().await;

    let responses = join_all((0..50).map(|_| shared.post_reservation(json!({})))).await;

    let (accepted, refused): (Vec<_>, Vec<_>) = responses
        .into_iter()
        .partition(|response| response.status == 200);
    assert_eq!(accepted.len(), 1);
    for response in refused {
        response.expect_error(409, "already_reserved");
    }
}

#[tokio::test]
async fn one_of_a_simultaneous_reservation_and_first_pledge_succeeds() {
    let mut shared = SharedList::create().await;
    for _ in 0..10 {
        shared.item = shared
            .add_item(json!({ "price": 500, "splittable": true }))
            .await;

        let (reservation, pledge) = tokio::join!(
            shared.post_reservation(json!({})),
            shared.post_pledge(json!({ "amount": 100 })),
        );

        let mut statuses = [reservation.status, pledge.status];
        statuses.sort_unstable();
        assert_eq!(statuses, [200, 409]);
    }
    let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM active_reservations");
    assert_eq!(query.fetch_one(&shared.server.pool).await.unwrap(), 10);
}

#[tokio::test]
async fn simultaneous_requests_with_one_idempotency_key_get_one_cancel_token() {
    let shared = SharedList::create().await;

    let requests = (0..5).map(|_| shared.post_reservation(json!({ "idempotencyKey": "key" })));
    let mut tokens: Vec<_> = join_all(requests)
        .await
        .into_iter()
        .map(get_cancel_token)
        .collect();

    tokens.dedup();
    assert_eq!(tokens.len(), 1);
}

#[tokio::test]
async fn cancelling_makes_the_item_available() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;

    shared.cancel_reservation(&cancel_token).await;

    assert_eq!(shared.get_status().await, json!(["available", 20000]));
    assert_eq!(
        shared.get_reservation(&cancel_token).await["status"],
        "cancelled"
    );
}

#[tokio::test]
async fn cancelling_again_leaves_a_later_reservation_alone() {
    let shared = SharedList::create().await;
    let first_token = shared.reserve_item().await;
    shared.cancel_reservation(&first_token).await;
    shared.reserve_item().await;

    shared.cancel_reservation(&first_token).await;

    assert_eq!(shared.get_status().await, json!(["taken", null]));
}

#[tokio::test]
async fn an_unknown_or_malformed_cancel_token_is_not_found() {
    let server = TestServer::start().await;

    for cancel_token in ["a".repeat(22), "\0".to_owned()] {
        let body = json!({ "cancelToken": cancel_token });
        let response = server.anonymous.post("/v1/guest/cancellations", body).await;
        response.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_disabled_link_refuses_guests_until_it_is_enabled_again() {
    let shared = SharedList::create().await;

    shared.set_sharing(false).await;
    let read = shared.server.anonymous.get(&shared.api_path).await;
    read.expect_error(404, "not_found");
    let write = shared.post_reservation(json!({})).await;
    write.expect_error(404, "not_found");

    shared.set_sharing(true).await;
    assert_eq!(shared.get_status().await, json!(["available", 20000]));
}

#[tokio::test]
async fn a_token_gives_no_access_to_an_item_of_another_list() {
    let mut shared = SharedList::create().await;
    let private_list = shared.owner.create_row("wishlists", json!({})).await;
    shared.item = shared
        .add_item(json!({ "wishlistId": private_list.id }))
        .await;

    let response = shared.post_reservation(json!({})).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_blank_name_or_an_invalid_email_is_refused_by_field() {
    let shared = SharedList::create().await;

    for (field, value) in [("guestName", " "), ("guestEmail", "gran")] {
        let response = shared.post_reservation(json!({ field: value })).await;
        assert_eq!(response.expect_error(422, "invalid_value")["field"], field);
    }
}

#[tokio::test]
async fn the_61st_write_of_a_window_is_rate_limited_and_reads_are_not() {
    let shared = SharedList::create().await;
    shared.pledge_amount(1).await;
    let extend_window = "UPDATE rate_limits SET expires_at = now() + interval '1 hour'";
    shared.server.execute_sql(extend_window).await;
    join_all((1..60).map(|_| shared.pledge_amount(1))).await;

    let response = shared.post_pledge(json!({ "amount": 1 })).await;

    response.expect_error(429, "rate_limited");
    assert_eq!(shared.get_status().await, json!(["split_open", 19940]));
}
