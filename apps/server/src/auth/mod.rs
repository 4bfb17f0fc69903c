//! Sign-in by email code, sessions and bearer tokens.

mod access_token;
mod codes;
mod routes;
mod sessions;

pub use access_token::{AuthenticatedUser, OptionalUser, authenticate_token};
pub use codes::{CodePurpose, consume_code, send_code};
pub use routes::configure_routes;
pub use sessions::{Session, create_session, is_session_active};
