//! What guests may read. The JSON routes and the HTML pages both render these types.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::status::{GuestItemStatus, ReservationMode, ReservationStatus};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuestWishlist {
    pub title: String,
    pub owner_name: String,
    /// Unarchived items, the most wished first.
    pub items: Vec<GuestWishItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuestWishItem {
    pub id: Uuid,
    pub title: String,
    pub note: String,
    #[schema(required)]
    pub url: Option<String>,
    #[schema(required)]
    pub price: Option<i64>,
    pub currency: String,
    pub priority: i32,
    /// Path of the item's thumbnail on this server. It needs no authorization.
    #[schema(required)]
    pub photo_path: Option<String>,
    pub status: GuestItemStatus,
    /// The largest pledge that fits: 0 for a complete split, null where no split applies.
    #[schema(required)]
    pub remaining_amount: Option<i64>,
    pub can_reserve: bool,
    pub can_pledge: bool,
}

/// One guest's solo reservation or pledge.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuestReservation {
    pub mode: ReservationMode,
    /// `cancelled` once this guest has cancelled, also if other pledges remain.
    pub status: ReservationStatus,
    pub owner_name: String,
    /// Null unless the list exists and is shared.
    #[schema(required)]
    pub share_token: Option<String>,
    pub item: ReservedItem,
    /// This guest's pledge. Null for a solo reservation.
    #[schema(required)]
    pub amount: Option<i64>,
    /// The currency of `amount`, `remainingAmount` and the pledgers' amounts.
    pub currency: String,
    /// Null for a solo or cancelled reservation, and where the item can no longer be split.
    #[schema(required)]
    pub remaining_amount: Option<i64>,
    /// The split's active pledges, oldest first. Empty for a solo or cancelled reservation.
    pub pledgers: Vec<Pledger>,
}

/// The item as it is now or, where guests can no longer see it, as it was when reserved.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReservedItem {
    pub id: Uuid,
    pub state: ReservedItemState,
    pub title: String,
    pub note: String,
    #[schema(required)]
    pub url: Option<String>,
    #[schema(required)]
    pub price: Option<i64>,
    pub currency: String,
    #[schema(required)]
    pub photo_path: Option<String>,
}

/// What the owner has done to the item since the guest reserved it.
#[derive(Clone, Copy, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReservedItemState {
    Unchanged,
    Changed,
    Archived,
    Deleted,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pledger {
    pub guest_name: String,
    pub amount: i64,
    pub note: String,
    pub is_you: bool,
}

/// An active reservation or pledge whose cancel token the browser holds.
pub struct OwnPledge {
    pub item_id: Uuid,
    pub cancel_token: String,
    pub amount: Option<i64>,
    pub currency: String,
}
