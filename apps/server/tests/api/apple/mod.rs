mod accounts;
mod key_server;
mod tokens;

use std::sync::Arc;

use actix_web::web;
use aws_lc_rs::digest::{SHA256, digest};
use chrono::Utc;
use keepdear_server::apple::AppleVerifier;
use serde_json::{Value, json};

use self::key_server::{KeyServer, SigningKey};
use crate::harness::*;

const CLIENT_ID: &str = "app.keepdear";
const SESSIONS_PATH: &str = "/v1/auth/apple-sessions";

struct Fixture {
    server: TestServer,
    key_server: web::Data<KeyServer>,
    key: SigningKey,
}

impl Fixture {
    async fn start() -> Self {
        let (key_server, keys_url) = KeyServer::start();
        let key = SigningKey::generate("first");
        key_server.publish_key(Some(&key));
        let server = TestServer::start_with(&[], move |state| {
            let verifier = AppleVerifier::new(CLIENT_ID, &keys_url).unwrap();
            state.apple_verifier = Some(Arc::new(verifier));
        });
        Self {
            server: server.await,
            key_server,
            key,
        }
    }

    fn create_request(&self, claim_overrides: Value) -> Value {
        create_request(claim_overrides, |claims| self.key.sign_token(claims))
    }

    async fn send_request(&self, body: Value) -> ApiResponse {
        self.server.anonymous.post(SESSIONS_PATH, body).await
    }

    async fn sign_in(&self, claim_overrides: Value) -> ApiResponse {
        self.send_request(self.create_request(claim_overrides))
            .await
    }
}

/// Returns a request body with a new nonce. A null in `claim_overrides` removes that claim.
fn create_request(claim_overrides: Value, sign_token: impl Fn(&Value) -> String) -> Value {
    let nonce = generate_id();
    let nonce_hash = digest(&SHA256, nonce.as_bytes());
    let nonce_claim: String = (nonce_hash.as_ref().iter())
        .map(|byte| format!("{byte:02x}"))
        .collect();
    let now = Utc::now().timestamp();
    let default_claims = json!({
        "iss": "https://appleid.apple.com", "aud": CLIENT_ID, "sub": "001234.5e201aec.1321",
        "iat": now, "exp": now + 600, "nonce": nonce_claim, "nonce_supported": true,
        "email": "ada@example.com", "email_verified": true,
    });
    let mut claims = merge_fields(default_claims, claim_overrides);
    (claims.as_object_mut().unwrap()).retain(|_, value| !value.is_null());
    json!({ "identityToken": sign_token(&claims), "nonce": nonce })
}
