use reqwest::{Method, Response};
use serde_json::json;

use super::fixture::*;

#[track_caller]
fn get_header(response: &Response, name: &str) -> String {
    response.headers()[name].to_str().unwrap().to_owned()
}

#[tokio::test]
async fn a_form_submitted_twice_makes_one_pledge() {
    let shared = SharedList::create().await;
    let fields = [
        ("guestName", "Jo"),
        ("amount", "50"),
        ("idempotencyKey", "key"),
    ];

    let (first, second) = tokio::join!(
        shared.submit_form("pledge", &fields),
        shared.submit_form("pledge", &fields),
    );

    assert_eq!(
        get_header(&first, "location"),
        get_header(&second, "location")
    );
    assert_eq!(shared.get_status().await, json!(["split_open", 15000]));
}

#[tokio::test]
async fn a_pledge_in_yen_has_no_fraction() {
    let shared = SharedList::create().await;
    shared
        .update_item(json!({ "price": 4800, "currency": "JPY" }))
        .await;

    shared
        .submit_form("pledge", &[("guestName", "Jo"), ("amount", "1800")])
        .await;

    let html = shared.get_list_html().await;
    assert_contains(&html, "¥4,800");
    assert_contains(&html, "Split open · ¥3,000 remaining");
}

#[tokio::test]
async fn a_refused_form_keeps_the_typed_text_and_explains_each_field() {
    let shared = SharedList::create().await;
    let fields = [
        ("guestName", " "),
        ("guestEmail", "jo"),
        ("amount", "0"),
        ("note", "Hello"),
    ];

    let response = shared.submit_form("pledge", &fields).await;

    assert_eq!(response.status(), 422);
    let html = response.text().await.unwrap();
    for expected in [
        "Enter your name",
        "Check this address",
        "above zero",
        ">Hello<",
        r#"value="jo""#,
    ] {
        assert_contains(&html, expected);
    }
}

#[tokio::test]
async fn a_share_typed_before_a_currency_change_is_refused() {
    let shared = SharedList::create().await;
    shared.update_item(json!({ "currency": "GBP" })).await;

    let fields = [("guestName", "Jo"), ("amount", "50"), ("currency", "EUR")];
    let response = shared.submit_form("pledge", &fields).await;

    assert_eq!(response.status(), 422);
    assert_contains(&response.text().await.unwrap(), "another currency");
}

#[tokio::test]
async fn the_second_guest_to_reserve_sees_just_taken() {
    let shared = SharedList::create().await;
    shared.reserve_item().await;

    let response = shared.submit_form("reserve", &[("guestName", "Jo")]).await;

    assert_eq!(response.status(), 409);
    assert_contains(&response.text().await.unwrap(), "Just taken");
}

#[tokio::test]
async fn only_the_reserving_browser_sees_reserved_by_you() {
    let shared = SharedList::create().await;
    let response = shared.submit_form("reserve", &[("guestName", "Jo")]).await;
    let set_cookie = get_header(&response, "set-cookie");
    let (cookie, attributes) = set_cookie.split_once(';').unwrap();

    let request = shared
        .server
        .anonymous
        .build_request(Method::GET, &shared.page_path);
    let own_page = request.header("cookie", cookie).send().await.unwrap();

    assert_contains(attributes, &format!("Path={}", shared.page_path));
    assert_contains(&own_page.text().await.unwrap(), "Reserved by you");
    assert_omits(&shared.get_list_html().await, "Reserved by you");
}

#[tokio::test]
async fn opening_the_reservation_page_cancels_nothing() {
    let shared = SharedList::create().await;
    let cancel_token = shared.reserve_item().await;

    shared.get_reservation_html(&cancel_token).await;
    get_html(&shared.server, &format!("/r/{cancel_token}/cancel"), 404).await;

    assert_eq!(shared.get_status().await, json!(["taken", null]));
}

#[tokio::test]
async fn markup_in_user_text_stays_text_on_every_page() {
    let markup = r#""><script>alert(1)</script>"#;
    let shared = SharedList::create().await;
    shared
        .owner
        .patch("/v1/account", json!({ "displayName": markup }))
        .await;
    shared
        .owner
        .update_row(&shared.list, json!({ "title": markup }))
        .await;
    let url = format!("https://shop.example/#{markup}");
    shared
        .update_item(json!({ "title": markup, "note": markup, "url": url }))
        .await;
    let pledge = json!({ "guestName": markup, "note": markup, "amount": 1 });
    let cancel_token = get_cancel_token(shared.post_pledge(pledge).await);
    let fields = [
        "guestName",
        "guestEmail",
        "amount",
        "note",
        "idempotencyKey",
    ];
    let form = shared
        .submit_form("pledge", &fields.map(|name| (name, markup)))
        .await;

    for html in [
        shared.get_list_html().await,
        shared.get_reservation_html(&cancel_token).await,
        form.text().await.unwrap(),
    ] {
        assert_contains(&html, "&#34;&#62;&#60;script&#62;alert(1)");
        assert_omits(&html, "<script>");
    }
}
