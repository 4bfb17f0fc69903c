//! The server-rendered pages behind shared links. They work without an account or JavaScript.

mod app_links;
mod assets;
mod cookies;
mod error;
mod form;
mod form_input;
mod invite;
mod photo;
mod preferences;
mod reservation;
mod response;
mod views;
mod wishlist;
mod wishlist_cache;

use actix_web::web;

pub use error::PageError;
pub use wishlist_cache::WishlistCache;

use crate::json::MAX_JSON_BYTES;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    let form_config = web::FormConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| PageError::from(error).into());
    config
        .app_data(form_config)
        .service(wishlist::show_wishlist)
        .service(photo::serve_item_photo)
        .service(form::show_form)
        .service(form::submit_form)
        .service(reservation::show_reservation)
        .service(reservation::cancel_reservation)
        .service(preferences::show_preferences)
        .service(invite::show_invite)
        .service(assets::serve_asset)
        .service(app_links::serve_apple_association)
        .service(app_links::serve_android_association);
}
