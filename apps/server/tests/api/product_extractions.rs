//! `POST /v1/product-extractions`. The extraction rules have unit tests in `src/extraction`.

use std::io::Write;

use flate2::{Compression, write::GzEncoder};
use reqwest::{Method, RequestBuilder};
use serde_json::json;

use crate::harness::*;

const PAGE_URL: &str = "https://shop.example/items/mug/";
const MAX_PAGE_BYTES: usize = 5 * 1024 * 1024;

fn build_extraction(client: &Client, url: &str, page: impl Into<reqwest::Body>) -> RequestBuilder {
    client
        .build_request(Method::POST, "/v1/product-extractions")
        .query(&[("url", url)])
        .body(page)
}

async fn send_gzip_page(client: &Client, page: &[u8]) -> ApiResponse {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(page).unwrap();
    let request = build_extraction(client, PAGE_URL, encoder.finish().unwrap());
    send_request(request.header("Content-Encoding", "gzip")).await
}

#[tokio::test]
async fn a_page_in_a_legacy_charset_returns_its_product() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;
    let page = b"<meta property=og:image content=main.jpg><h1>Th\xe9i\xe8re</h1><p class=price>34,50 \xa4</p>";

    let request = build_extraction(&user, PAGE_URL, page.as_slice())
        .header("Content-Type", "text/html; charset=iso-8859-15");

    let expected = json!({
        "title": "Théière",
        "price": 3450,
        "currency": "EUR",
        "imageUrl": "https://shop.example/items/mug/main.jpg",
    });
    assert_eq!(send_request(request).await.expect_status(200), expected);
}

#[tokio::test]
async fn a_bot_check_returns_only_nulls() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;

    let response = send_request(build_extraction(
        &user,
        PAGE_URL,
        "<title>Just a moment...</title>",
    ))
    .await;

    let expected = json!({ "title": null, "price": null, "currency": null, "imageUrl": null });
    assert_eq!(response.expect_status(200), expected);
}

#[tokio::test]
async fn an_anonymous_request_is_refused() {
    let server = TestServer::start().await;

    send_request(build_extraction(&server.anonymous, PAGE_URL, ""))
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_url_that_is_not_http_is_refused() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;

    for url in ["", "/items/mug", "ftp://shop.example/mug"] {
        let body = send_request(build_extraction(&user, url, ""))
            .await
            .expect_error(422, "invalid_value");
        assert_eq!(body["field"], "url");
    }
}

#[tokio::test]
async fn a_gzip_page_is_decompressed() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;

    let body = send_gzip_page(&user, b"<title>Mug</title>")
        .await
        .expect_status(200);

    assert_eq!(body["title"], "Mug");
}

#[tokio::test]
async fn a_page_above_the_size_limit_is_refused_with_or_without_compression() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;
    let page = vec![b' '; MAX_PAGE_BYTES + 1];

    send_gzip_page(&user, &page)
        .await
        .expect_error(413, "payload_too_large");
    send_request(build_extraction(&user, PAGE_URL, page))
        .await
        .expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn a_page_at_the_nesting_limit_is_read_and_a_deeper_one_is_refused() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;
    let send_nested = |depth| {
        send_request(build_extraction(
            &user,
            PAGE_URL,
            "<div itemscope itemprop=a>".repeat(depth),
        ))
    };

    // `<html>` and `<body>` are the first two of 512 levels.
    send_nested(510).await.expect_status(200);
    send_nested(511).await.expect_error(422, "invalid_value");
}

#[tokio::test]
async fn the_rate_limit_applies_to_each_user_separately() {
    let server = TestServer::start().await;
    let ada = server.sign_in("ada@example.com").await;
    let grace = server.sign_in("grace@example.com").await;
    send_request(build_extraction(&ada, PAGE_URL, ""))
        .await
        .expect_status(200);
    server
        .execute_sql("UPDATE rate_limits SET request_count = 200")
        .await;

    send_request(build_extraction(&ada, PAGE_URL, ""))
        .await
        .expect_error(429, "rate_limited");
    send_request(build_extraction(&grace, PAGE_URL, ""))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_request_is_refused_when_no_permit_becomes_available() {
    let server = TestServer::start_with(&[], |state| {
        state.extraction_permits.forget_permits(usize::MAX);
    })
    .await;
    let user = server.sign_in("ada@example.com").await;

    send_request(build_extraction(&user, PAGE_URL, ""))
        .await
        .expect_error(503, "service_unavailable");
}
