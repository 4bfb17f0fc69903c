//! Unusual input is stored unchanged or refused with an error body.

use reqwest::Method;
use serde_json::json;

use crate::harness::*;

#[tokio::test]
async fn an_invalid_value_gets_422_naming_its_field() {
    let (_server, user) = TestServer::start_signed_in().await;
    let cases = [
        ("people", "name", json!("Nul\0")),
        ("people", "name", json!(" ")),
        ("people", "name", json!("a".repeat(201))),
        ("people", "name", json!(null)),
        ("people", "relation", json!("enemy")),
        ("people", "closeness", json!(0)),
        ("people", "closeness", json!(6)),
        ("people", "isProfile", json!(true)),
        ("people", "visibility", json!("public")),
        ("people", "birthday", json!("2027-02-29")),
        ("people", "birthday", json!("0000-01-01")),
        ("people", "birthday", json!("-5000-01-01")),
        ("people", "birthday", json!("+10000-01-01")),
        ("people", "birthday", json!("1990-7-2")),
        ("people", "birthday", json!("1990-07-12T00:00:00Z")),
        ("people", "updatedAt", json!("0001-01-01T00:00:00+14:00")),
        ("people", "updatedAt", json!("yesterday")),
        ("date-events", "reminderDays", json!(91)),
        ("gift-ideas", "note", json!("a".repeat(5001))),
        ("gift-ideas", "url", json!("a".repeat(4097))),
        ("gift-ideas", "url", json!("https://shop.example/\0")),
        ("gift-ideas", "price", json!(-1)),
        ("gift-ideas", "price", json!(0.5)),
        ("gift-ideas", "price", json!(1_000_000_000_001_i64)),
        ("gift-ideas", "price", json!(u64::MAX)),
        ("gift-ideas", "currency", json!("ABC")),
        ("gift-ideas", "personId", json!("not-a-uuid")),
        ("wishlists", "shareToken", json!("short")),
        ("tasks", "assigneeId", json!(generate_id())),
    ];
    for (resource, field, value) in cases {
        let response = user.put_new_row(resource, json!({ field: value })).await;
        assert_eq!(
            (response.status, &response.body["field"]),
            (422, &json!(field)),
            "{value}"
        );
    }
    assert_eq!(user.pull_snapshot().await.rows.len(), 0);
}

#[tokio::test]
async fn extreme_but_valid_values_are_stored_unchanged() {
    let (_server, user) = TestServer::start_signed_in().await;
    let cases = [
        ("people", "name", json!("🎁".repeat(200))),
        (
            "people",
            "name",
            json!("<script>alert('x')</script> \u{202e}שלום مرحبا'; --"),
        ),
        ("people", "birthday", json!("0001-01-01")),
        ("people", "birthday", json!("9999-12-31")),
        ("people", "birthday", json!("1582-10-10")),
        ("people", "updatedAt", json!("0001-01-01T00:00:00.001Z")),
        ("gift-ideas", "note", json!("🎁".repeat(5000))),
        ("gift-ideas", "price", json!(1_000_000_000_000_i64)),
    ];
    for (resource, field, value) in cases {
        assert_eq!(
            user.create_row(resource, json!({ field: value })).await[field],
            value
        );
    }
}

#[tokio::test]
async fn a_timestamp_is_returned_in_utc_with_milliseconds() {
    let (_server, user) = TestServer::start_signed_in().await;

    let goal = user
        .create_row(
            "goals",
            json!({ "updatedAt": "2020-01-01T02:00:00.123456+02:00" }),
        )
        .await;

    assert_eq!(goal["updatedAt"], "2020-01-01T00:00:00.123Z");
}

#[tokio::test]
async fn a_missing_field_is_named() {
    let (_server, user) = TestServer::start_signed_in().await;

    let response = user
        .put(
            &format!("/v1/goals/{}", generate_id()),
            json!({ "title": "Roof" }),
        )
        .await;

    assert_eq!(
        response.expect_error(422, "invalid_value")["field"],
        "updatedAt"
    );
}

#[tokio::test]
async fn a_preference_needs_a_label_or_a_value() {
    let (_server, user) = TestServer::start_signed_in().await;
    let person = user.create_row("people", json!({})).await;

    for (value, expected_status) in [("", 422), ("39", 200)] {
        let fields = json!({ "personId": person.id, "label": "", "value": value });
        user.put_new_row("preferences", fields)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn an_unusable_request_gets_a_json_error() {
    let (_server, user) = TestServer::start_signed_in().await;
    let path = format!("/v1/goals/{}", generate_id());
    let put_text = |content_type: &str, body: String| {
        send_request(
            user.build_request(Method::PUT, &path)
                .header("Content-Type", content_type)
                .body(body),
        )
    };

    put_text("application/json", "{".into())
        .await
        .expect_error(400, "malformed_request");
    put_text("application/json", "[]".into())
        .await
        .expect_error(422, "invalid_value");
    put_text("application/json", " ".repeat(65_537))
        .await
        .expect_error(413, "payload_too_large");
    put_text("text/plain", "{}".into())
        .await
        .expect_error(415, "unsupported_media_type");
    user.put("/v1/goals/1", json!({}))
        .await
        .expect_error(422, "invalid_value");
    user.delete(&path).await.expect_error(422, "invalid_value");
    user.get(&path)
        .await
        .expect_error(405, "method_not_allowed");
    user.get("/v1/unknown").await.expect_error(404, "not_found");
    user.get("/v1/socket")
        .await
        .expect_error(400, "malformed_request");
}
