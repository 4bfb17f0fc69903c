//! The browser's memory of its reservations: one cookie each, sent to that wishlist alone.

use actix_web::{
    HttpRequest,
    cookie::{Cookie, SameSite, time::Duration},
};

use crate::{config::Config, guest::parse_link_token};

const NAME_PREFIX: &str = "reservation-";
/// The longest lifetime that browsers accept.
const LIFETIME: Duration = Duration::days(400);

pub fn create_reservation_cookie(
    config: &Config,
    share_token: &str,
    cancel_token: &str,
) -> Cookie<'static> {
    Cookie::build(format!("{NAME_PREFIX}{cancel_token}"), "1")
        .path(format!("/w/{share_token}"))
        .max_age(LIFETIME)
        .http_only(true)
        .same_site(SameSite::Lax)
        .secure(config.public_url.starts_with("https:"))
        .finish()
}

pub fn get_cancel_tokens(request: &HttpRequest) -> Vec<String> {
    let Ok(cookies) = request.cookies() else {
        return Vec::new();
    };
    cookies
        .iter()
        .filter_map(|cookie| cookie.name().strip_prefix(NAME_PREFIX))
        .filter(|token| parse_link_token(token).is_ok())
        .map(str::to_owned)
        .collect()
}
