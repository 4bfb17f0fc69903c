//! Sign-in codes, sessions and the account record.

use std::sync::atomic::Ordering;

use futures_util::future::join_all;
use jsonwebtoken::{EncodingKey, Header, dangerous::insecure_decode_claims};
use reqwest::Method;
use serde_json::{Value, json};

use crate::harness::*;

const EMAIL: &str = "ada@example.com";

async fn request_code(server: &TestServer, email: &str) -> ApiResponse {
    server
        .anonymous
        .post("/v1/auth/codes", json!({ "email": email }))
        .await
}

async fn receive_code(server: &TestServer) -> String {
    request_code(server, EMAIL).await.expect_status(204);
    server.mailer.get_code(EMAIL)
}

async fn submit_code(server: &TestServer, code: &str) -> ApiResponse {
    server
        .anonymous
        .post("/v1/auth/sessions", json!({ "email": EMAIL, "code": code }))
        .await
}

async fn refresh_tokens(server: &TestServer, refresh_token: &str) -> ApiResponse {
    server
        .anonymous
        .post(
            "/v1/auth/access-tokens",
            json!({ "refreshToken": refresh_token }),
        )
        .await
}

fn get_claims(user: &TestUser) -> Value {
    insecure_decode_claims(user.access_token.as_ref().unwrap()).unwrap()
}

/// Returns a client whose token has the claims of `user`, but expires `seconds` from now.
pub fn sign_token(user: &TestUser, secret: &str, seconds: i64) -> Client {
    let claims = merge_fields(
        get_claims(user),
        json!({ "exp": chrono::Utc::now().timestamp() + seconds }),
    );
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    user.with_token(&jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap())
}

#[tokio::test]
async fn a_new_account_has_no_display_name_and_no_rows() {
    let (_server, user) = TestServer::start_signed_in().await;

    assert_eq!(
        user.get("/v1/account").await.expect_status(200)["displayName"],
        ""
    );
    assert_eq!(user.pull_snapshot().await.rows.len(), 0);
}

#[tokio::test]
async fn the_display_name_is_stored_trimmed() {
    let (_server, user) = TestServer::start_signed_in().await;

    user.patch("/v1/account", json!({ "displayName": " Ada " }))
        .await
        .expect_status(200);

    assert_eq!(
        user.get("/v1/account").await.expect_status(200)["displayName"],
        "Ada"
    );
}

#[tokio::test]
async fn an_email_is_trimmed_and_case_insensitive() {
    let (server, user) = TestServer::start_signed_in().await;

    request_code(&server, " Ada@Example.COM ")
        .await
        .expect_status(204);
    let session = submit_code(&server, &server.mailer.get_code(EMAIL))
        .await
        .expect_status(200);

    assert_eq!(session["user"]["id"], user.id);
}

#[tokio::test]
async fn an_invalid_email_is_refused() {
    let server = TestServer::start().await;
    for email in [
        "",
        "ada",
        "ada@example.com\r\nBcc: eve@example.com",
        "a\0@example.com",
    ] {
        let error = request_code(&server, email)
            .await
            .expect_error(422, "invalid_value");
        assert_eq!(error["field"], "email");
    }
}

#[tokio::test]
async fn a_code_works_once_also_when_submitted_concurrently() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;

    let responses = join_all((0..5).map(|_| submit_code(&server, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn a_code_allows_five_attempts() {
    let server = TestServer::start().await;
    for (failure_count, expected_status) in [(4, 200), (5, 401)] {
        let code = receive_code(&server).await;
        for _ in 0..failure_count {
            submit_code(&server, "wrong")
                .await
                .expect_error(401, "invalid_code");
        }
        submit_code(&server, &code)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn a_code_expires_after_ten_minutes() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;

    server
        .execute_sql(
            "UPDATE verification_codes SET expires_at = expires_at - interval '10 minutes'",
        )
        .await;

    submit_code(&server, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn a_code_is_not_stored_in_plain_text() {
    let server = TestServer::start().await;
    let code = receive_code(&server).await;

    let query = sqlx::query_scalar("SELECT code_hash FROM verification_codes");
    let stored: Vec<u8> = query.fetch_one(&server.pool).await.unwrap();

    assert!(!String::from_utf8_lossy(&stored).contains(&code));
}

#[tokio::test]
async fn a_mail_outage_is_reported() {
    let server = TestServer::start().await;
    server.mailer.is_failing.store(true, Ordering::SeqCst);

    request_code(&server, EMAIL)
        .await
        .expect_error(503, "mail_unavailable");
}

#[tokio::test]
async fn code_requests_are_limited_per_email_until_the_window_ends() {
    let server = TestServer::start().await;
    for _ in 0..5 {
        receive_code(&server).await;
    }

    request_code(&server, EMAIL)
        .await
        .expect_error(429, "rate_limited");
    request_code(&server, "ben@example.com")
        .await
        .expect_status(204);
    server
        .execute_sql("UPDATE rate_limits SET expires_at = now()")
        .await;
    request_code(&server, EMAIL).await.expect_status(204);
}

#[tokio::test]
async fn code_attempts_are_limited_per_email() {
    let server = TestServer::start().await;
    for _ in 0..20 {
        submit_code(&server, "000000").await.expect_status(401);
    }

    submit_code(&server, &receive_code(&server).await)
        .await
        .expect_error(429, "rate_limited");
}

/// Exhausts the limit for one `X-Forwarded-For` value, and returns the status for another.
async fn get_status_after_limit(server: &TestServer, exhausted: &str, other: &str) -> u16 {
    let request_code_via = |forwarded_for: &str| {
        let request = server
            .anonymous
            .build_request(Method::POST, "/v1/auth/codes");
        let body = json!({ "email": format!("{}@example.com", generate_id()) });
        send_request(request.header("X-Forwarded-For", forwarded_for).json(&body))
    };
    request_code_via(exhausted).await.expect_status(204);
    server
        .execute_sql("UPDATE rate_limits SET request_count = 1000")
        .await;
    request_code_via(other).await.status
}

#[tokio::test]
async fn an_untrusted_peer_cannot_evade_the_address_limit_with_a_header() {
    let server = TestServer::start().await;

    assert_eq!(
        get_status_after_limit(&server, "192.0.2.1", "192.0.2.2").await,
        429
    );
}

#[tokio::test]
async fn behind_a_trusted_proxy_the_last_untrusted_address_is_limited() {
    let server =
        TestServer::start_with(&[("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")], |_| {}).await;
    let cases = [
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.3", "198.51.100.9, 192.0.2.3, 10.1.2.3", 429),
        ("2001:db8::1", "2001:db8::2", 429),
    ];
    for (exhausted, other, expected) in cases {
        assert_eq!(
            get_status_after_limit(&server, exhausted, other).await,
            expected,
            "{other}"
        );
    }
}

#[tokio::test]
async fn the_rate_limiter_fails_closed() {
    let server = TestServer::start().await;
    server.execute_sql("DROP TABLE rate_limits").await;

    request_code(&server, EMAIL)
        .await
        .expect_error(500, "internal_error");
    assert_eq!(server.mailer.get_mails(EMAIL).len(), 0);
}

#[tokio::test]
async fn an_access_token_lasts_fifteen_minutes() {
    let server = TestServer::start().await;
    let earliest = chrono::Utc::now().timestamp();
    let user = server.sign_in(EMAIL).await;

    let issued_at = get_claims(&user)["exp"].as_i64().unwrap() - 15 * 60;

    assert!((earliest..=chrono::Utc::now().timestamp()).contains(&issued_at));
}

#[tokio::test]
async fn a_missing_expired_or_forged_access_token_is_refused() {
    let (server, user) = TestServer::start_signed_in().await;
    let expired = sign_token(&user, &server.variables["JWT_SECRET"], -2);
    let forged = sign_token(&user, "another-secret", 600);

    for client in [
        &server.anonymous,
        &user.with_token("garbage"),
        &expired,
        &forged,
    ] {
        client
            .get("/v1/changes")
            .await
            .expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn a_refresh_can_be_repeated_after_a_lost_response() {
    let (server, user) = TestServer::start_signed_in().await;

    let lost = refresh_tokens(&server, &user.refresh_token)
        .await
        .expect_status(200);
    let received = refresh_tokens(&server, &user.refresh_token)
        .await
        .expect_status(200);

    assert_eq!(received["refreshToken"], lost["refreshToken"]);
    user.with_token(&get_string(&received, "accessToken"))
        .get("/v1/account")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_refresh_token_stops_working_once_its_successor_is_used() {
    let (server, user) = TestServer::start_signed_in().await;
    let tokens = refresh_tokens(&server, &user.refresh_token)
        .await
        .expect_status(200);

    refresh_tokens(&server, &get_string(&tokens, "refreshToken"))
        .await
        .expect_status(200);

    refresh_tokens(&server, &user.refresh_token)
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn signing_out_revokes_both_tokens_of_that_session_only() {
    let server = TestServer::start().await;
    let (phone, tablet) = (server.sign_in(EMAIL).await, server.sign_in(EMAIL).await);

    phone
        .delete("/v1/auth/sessions/current")
        .await
        .expect_status(204);

    phone.get("/v1/account").await.expect_status(401);
    refresh_tokens(&server, &phone.refresh_token)
        .await
        .expect_status(401);
    tablet.get("/v1/account").await.expect_status(200);
}
