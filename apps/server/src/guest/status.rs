//! The rules that derive what guests see from an item and its active reservation.

use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "reservation_mode", rename_all = "snake_case")]
pub enum ReservationMode {
    Solo,
    Split,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "reservation_status", rename_all = "snake_case")]
pub enum ReservationStatus {
    Open,
    Complete,
    Cancelled,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GuestItemStatus {
    Available,
    Taken,
    SplitOpen,
}

/// The fields of an item that decide whether, and up to what amount, it can be split.
#[derive(Clone, Copy)]
pub struct ItemTerms<'a> {
    pub price: Option<i64>,
    pub currency: &'a str,
    pub splittable: bool,
}

impl ItemTerms<'_> {
    /// Returns the price that pledges in `currency` count towards, if the item accepts them.
    pub fn get_split_price(self, currency: &str) -> Option<i64> {
        self.price
            .filter(|_| self.splittable && self.currency == currency)
    }
}

/// An item's open or complete reservation.
#[derive(Clone, Copy)]
pub struct ActiveReservation<'a> {
    pub mode: ReservationMode,
    pub currency: &'a str,
    pub pledged_amount: i64,
}

pub struct Availability {
    pub status: GuestItemStatus,
    /// The largest pledge that fits: 0 for a complete split, `None` where no split applies.
    pub remaining_amount: Option<i64>,
}

impl Availability {
    pub fn new(item: ItemTerms, reservation: Option<ActiveReservation>) -> Self {
        let Some(reservation) = reservation else {
            let split_price = item.get_split_price(item.currency);
            return Self {
                status: GuestItemStatus::Available,
                remaining_amount: split_price.filter(|price| *price > 0),
            };
        };
        let remaining_amount = item
            .get_split_price(reservation.currency)
            .filter(|_| reservation.mode == ReservationMode::Split)
            .map(|price| (price - reservation.pledged_amount).max(0));
        let status = match remaining_amount {
            Some(1..) => GuestItemStatus::SplitOpen,
            _ => GuestItemStatus::Taken,
        };
        Self {
            status,
            remaining_amount,
        }
    }
}
