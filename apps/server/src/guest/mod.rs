//! What the holder of a wishlist link can do: read the list, reserve, pledge and cancel.

mod mail;
mod models;
mod reservation;
mod routes;
mod splits;
mod status;
mod wishlist;
mod writes;

pub use mail::deliver_guest_mail;
pub use models::*;
pub use reservation::{find_own_pledges, find_reservation};
pub use routes::configure_routes;
pub use splits::reconcile_reservation;
pub use status::{GuestItemStatus, ReservationMode, ReservationStatus};
pub use wishlist::SharedWishlist;
pub use writes::{GuestRequest, cancel_pledge, create_pledge};

use uuid::Uuid;

use crate::{
    auth::OptionalUser,
    error::{ApiResult, ErrorCode},
    values::ShareToken,
};

/// Share, preference and cancel tokens have one format, and a malformed one names nothing.
pub fn parse_link_token(token: &str) -> ApiResult<ShareToken> {
    ShareToken::parse(token.to_owned()).map_err(|_| ErrorCode::NotFound.into())
}

fn reject_owner(viewer: &OptionalUser, owner_id: Uuid) -> ApiResult<()> {
    match viewer.0 {
        Some(user) if user.id == owner_id => Err(ErrorCode::OwnWishlist.into()),
        _ => Ok(()),
    }
}

fn format_photo_path(share_token: &str, photo_id: Uuid) -> String {
    format!("/w/{share_token}/photos/{photo_id}")
}
