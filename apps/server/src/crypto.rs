//! Random tokens and hashes.

use aws_lc_rs::{digest, hmac};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};

/// Returns 128 random bits as 22 base64url characters.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 16]>())
}

/// Hashes a high-entropy token for storage.
pub fn hash_token(token: &str) -> Vec<u8> {
    digest::digest(&digest::SHA256, token.as_bytes())
        .as_ref()
        .to_vec()
}

/// Returns the HMAC-SHA256 of `parts`, the first of which names the purpose.
pub fn compute_hmac(secret: &str, parts: &[&str]) -> Vec<u8> {
    let key = hmac::Key::new(hmac::HMAC_SHA256, secret.as_bytes());
    hmac::sign(&key, parts.join("\0").as_bytes())
        .as_ref()
        .to_vec()
}
