//! A stand-in for Apple: it signs identity tokens and publishes its keys on a loopback port.

use std::sync::{
    Mutex,
    atomic::{AtomicUsize, Ordering},
};

use actix_web::{App, HttpResponse, HttpServer, web};
use aws_lc_rs::{
    rand::SystemRandom,
    rsa::{KeyPair, KeySize, PublicKeyComponents},
    signature::{KeyPair as _, RSA_PKCS1_SHA256},
};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD as BASE64};
use serde_json::{Value, json};

pub struct SigningKey {
    id: &'static str,
    key_pair: KeyPair,
}

impl SigningKey {
    pub fn generate(id: &'static str) -> Self {
        let key_pair = KeyPair::generate(KeySize::Rsa2048).unwrap();
        Self { id, key_pair }
    }

    pub fn sign_token(&self, claims: &Value) -> String {
        let message = encode_message(&json!({ "alg": "RS256", "kid": self.id }), claims);
        let mut signature = vec![0; self.key_pair.public_modulus_len()];
        let random = SystemRandom::new();
        (self.key_pair)
            .sign(
                &RSA_PKCS1_SHA256,
                &random,
                message.as_bytes(),
                &mut signature,
            )
            .unwrap();
        format!("{message}.{}", BASE64.encode(signature))
    }

    pub fn get_public_key(&self) -> &[u8] {
        self.key_pair.public_key().as_ref()
    }

    fn to_jwk(&self) -> Value {
        let PublicKeyComponents::<Vec<u8>> { n, e } = self.key_pair.public_key().into();
        json!({
            "kty": "RSA", "kid": self.id, "use": "sig", "alg": "RS256",
            "n": BASE64.encode(n), "e": BASE64.encode(e),
        })
    }
}

/// Returns the part of a token that its signature covers.
pub fn encode_message(header: &Value, claims: &Value) -> String {
    [header, claims]
        .map(|part| BASE64.encode(part.to_string()))
        .join(".")
}

#[derive(Default)]
pub struct KeyServer {
    /// The server answers 503 while this is `None`.
    key_set: Mutex<Option<Value>>,
    request_count: AtomicUsize,
}

impl KeyServer {
    /// Returns the server and the URL of its key set. It stops with the test's runtime.
    pub fn start() -> (web::Data<Self>, String) {
        let state = web::Data::new(Self::default());
        let worker_state = state.clone();
        let create_app = move || {
            (App::new().app_data(worker_state.clone())).route("/keys", web::get().to(get_key_set))
        };
        let server = HttpServer::new(create_app).workers(1).disable_signals();
        let server = server.bind("127.0.0.1:0").unwrap();
        let url = format!("http://{}/keys", server.addrs()[0]);
        tokio::spawn(server.run());
        (state, url)
    }

    pub fn publish_key(&self, key: Option<&SigningKey>) {
        *self.key_set.lock().unwrap() = key.map(|key| json!({ "keys": [key.to_jwk()] }));
    }

    pub fn get_request_count(&self) -> usize {
        self.request_count.load(Ordering::SeqCst)
    }
}

async fn get_key_set(server: web::Data<KeyServer>) -> HttpResponse {
    server.request_count.fetch_add(1, Ordering::SeqCst);
    match &*server.key_set.lock().unwrap() {
        Some(key_set) => HttpResponse::Ok().json(key_set),
        None => HttpResponse::ServiceUnavailable().finish(),
    }
}
