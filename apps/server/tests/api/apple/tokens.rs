//! Verification of identity tokens, and the key cache.

use chrono::Utc;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::{Value, json};

use super::{
    Fixture, SESSIONS_PATH, create_request,
    key_server::{SigningKey, encode_message},
};
use crate::harness::*;

async fn sign_in_with_key(fixture: &Fixture, key: &SigningKey) -> ApiResponse {
    let body = create_request(json!({}), |claims| key.sign_token(claims));
    fixture.send_request(body).await
}

#[tokio::test]
async fn a_wrong_or_missing_claim_is_refused() {
    let fixture = Fixture::start().await;
    for claims in [
        json!({ "iss": "https://accounts.example.com" }),
        json!({ "aud": "com.example.other" }),
        json!({ "exp": Utc::now().timestamp() - 5 }),
        json!({ "nonce": "0".repeat(64) }),
        json!({ "iss": null }),
        json!({ "aud": null }),
        json!({ "exp": null }),
        json!({ "nonce": null }),
        json!({ "sub": null }),
    ] {
        fixture
            .sign_in(claims)
            .await
            .expect_error(401, "invalid_apple_token");
    }
}

#[tokio::test]
async fn a_token_without_an_rs256_signature_by_the_published_key_is_refused() {
    let fixture = Fixture::start().await;
    let other_key = SigningKey::generate("first");
    let hmac_key = EncodingKey::from_secret(fixture.key.get_public_key()).unwrap();
    let mut hmac_header = Header::new(Algorithm::HS256);
    hmac_header.kid = Some("first".to_owned());
    let signers: [&dyn Fn(&Value) -> String; 4] = [
        &|claims| other_key.sign_token(claims),
        &|claims| jsonwebtoken::encode(&hmac_header, claims, &hmac_key).unwrap(),
        &|claims| encode_message(&json!({ "alg": "none", "kid": "first" }), claims) + ".",
        &|_| "not a token".to_owned(),
    ];

    for sign_token in signers {
        let response = fixture.send_request(create_request(json!({}), sign_token));

        response.await.expect_error(401, "invalid_apple_token");
    }
}

#[tokio::test]
async fn a_token_signs_in_once() {
    let fixture = Fixture::start().await;
    let body = fixture.create_request(json!({}));
    fixture.send_request(body.clone()).await.expect_status(200);

    fixture
        .send_request(body)
        .await
        .expect_error(401, "invalid_apple_token");
}

#[tokio::test]
async fn the_keys_are_fetched_once_for_several_sign_ins() {
    let fixture = Fixture::start().await;

    for _ in 0..3 {
        fixture.sign_in(json!({})).await.expect_status(200);
    }

    assert_eq!(fixture.key_server.get_request_count(), 1);
}

#[tokio::test]
async fn a_rotated_key_replaces_the_cached_one() {
    let fixture = Fixture::start().await;
    fixture.sign_in(json!({})).await.expect_status(200);
    let new_key = SigningKey::generate("second");

    fixture.key_server.publish_key(Some(&new_key));

    sign_in_with_key(&fixture, &new_key)
        .await
        .expect_status(200);
    fixture
        .sign_in(json!({}))
        .await
        .expect_error(401, "invalid_apple_token");
}

#[tokio::test]
async fn repeated_unknown_key_ids_cause_one_refresh() {
    let fixture = Fixture::start().await;
    let unknown_key = SigningKey::generate("unknown");

    for _ in 0..3 {
        (sign_in_with_key(&fixture, &unknown_key).await).expect_error(401, "invalid_apple_token");
    }

    assert_eq!(fixture.key_server.get_request_count(), 2);
}

#[tokio::test]
async fn an_outage_of_the_key_server_is_reported_and_not_cached() {
    let fixture = Fixture::start().await;
    fixture.key_server.publish_key(None);
    fixture
        .sign_in(json!({}))
        .await
        .expect_error(503, "apple_sign_in_unavailable");

    fixture.key_server.publish_key(Some(&fixture.key));

    fixture.sign_in(json!({})).await.expect_status(200);
}

#[tokio::test]
async fn apple_sign_in_is_unavailable_without_a_client_id() {
    let server = TestServer::start().await;

    let body = json!({ "identityToken": "token", "nonce": "nonce" });
    let response = server.anonymous.post(SESSIONS_PATH, body).await;

    response.expect_error(503, "apple_sign_in_unavailable");
}
