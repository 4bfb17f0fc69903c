//! Sign in with Apple.

mod routes;
mod verifier;

pub use routes::configure_routes;
pub use verifier::{APPLE_KEYS_URL, AppleVerifier};
