use futures_util::future::join_all;
use serde_json::json;

use super::fixture::*;

#[tokio::test]
async fn only_a_whole_amount_from_1_to_the_remainder_is_accepted() {
    let shared = SharedList::create().await;
    shared.pledge_amount(12000).await;

    let excess = shared.post_pledge(json!({ "amount": 8001 })).await;
    excess.expect_error(409, "pledge_exceeds_remaining");
    for amount in [json!(0), json!(-1), json!(0.5)] {
        let response = shared.post_pledge(json!({ "amount": amount })).await;
        assert_eq!(
            response.expect_error(422, "invalid_value")["field"],
            "amount"
        );
    }
    shared.pledge_amount(8000).await;

    assert_eq!(shared.get_status().await, json!(["taken", 0]));
}

#[tokio::test]
async fn fifty_simultaneous_pledges_never_exceed_the_price() {
    let shared = SharedList::create().await;

    let responses = join_all((0..50).map(|_| shared.post_pledge(json!({ "amount": 1500 })))).await;

    let (accepted, refused): (Vec<_>, Vec<_>) = responses
        .into_iter()
        .partition(|response| response.status == 200);
    assert_eq!(accepted.len(), 13);
    for response in refused {
        response.expect_error(409, "pledge_exceeds_remaining");
    }
    assert_eq!(shared.get_status().await, json!(["split_open", 500]));
}

#[tokio::test]
async fn an_item_that_is_not_splittable_or_has_no_price_takes_no_pledge() {
    let shared = SharedList::create().await;

    for fields in [
        json!({ "splittable": false }),
        json!({ "price": null }),
        json!({ "price": 0 }),
    ] {
        shared.update_item(fields).await;
        let response = shared.post_pledge(json!({ "amount": 1 })).await;
        response.expect_error(409, "not_splittable");
    }
}

#[tokio::test]
async fn an_open_split_cannot_be_reserved_whole() {
    let shared = SharedList::create().await;
    shared.pledge_amount(1).await;

    let response = shared.post_reservation(json!({})).await;

    response.expect_error(409, "already_reserved");
}

#[tokio::test]
async fn cancelling_a_pledge_reopens_a_complete_split() {
    let shared = SharedList::create().await;
    let first_token = shared.pledge_amount(12000).await;
    let second_token = shared.pledge_amount(8000).await;

    shared.cancel_reservation(&second_token).await;

    assert_eq!(shared.get_status().await, json!(["split_open", 8000]));
    assert_eq!(shared.get_reservation(&first_token).await["status"], "open");
}

#[tokio::test]
async fn cancelling_every_pledge_at_once_makes_the_item_available() {
    let shared = SharedList::create().await;
    let tokens = join_all((0..10).map(|_| shared.pledge_amount(2000))).await;

    join_all(tokens.iter().map(|token| shared.cancel_reservation(token))).await;

    assert_eq!(shared.get_status().await, json!(["available", 20000]));
}

#[tokio::test]
async fn pledgers_see_each_others_names_amounts_and_notes_only() {
    let shared = SharedList::create().await;
    let fields = json!({
        "guestName": "Ravi", "guestEmail": "ravi@example.com", "amount": 5000, "note": "I buy it",
    });
    let other_token = get_cancel_token(shared.post_pledge(fields).await);
    let cancel_token = shared.pledge_amount(3000).await;

    let reservation = shared.get_reservation(&cancel_token).await;
    let html = shared.get_reservation_html(&cancel_token).await;

    let expected = json!([
        { "guestName": "Ravi", "amount": 5000, "note": "I buy it", "isYou": false },
        { "guestName": "Nina", "amount": 3000, "note": "", "isYou": true },
    ]);
    assert_eq!(reservation["pledgers"], expected);
    assert_contains(&html, "I buy it");
    for text in [reservation.to_string(), html] {
        assert_omits(&text, "ravi@example.com");
        assert_omits(&text, &other_token);
    }
}

#[tokio::test]
async fn a_guest_who_cancelled_no_longer_sees_the_pledgers() {
    let shared = SharedList::create().await;
    shared.pledge_amount(5000).await;
    let cancel_token = shared.pledge_amount(1).await;

    shared.cancel_reservation(&cancel_token).await;

    assert_eq!(
        shared.get_reservation(&cancel_token).await["pledgers"],
        json!([])
    );
}

#[tokio::test]
async fn the_list_names_no_guest() {
    let shared = SharedList::create().await;

    shared.pledge_amount(5000).await;

    assert_omits(&shared.get_items().await.to_string(), "Nina");
    assert_omits(&shared.get_list_html().await, "Nina");
}
