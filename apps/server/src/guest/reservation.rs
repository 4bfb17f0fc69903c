//! Reading reservations through their cancel tokens.

use sqlx::PgPool;
use uuid::Uuid;

use super::{
    GuestReservation, OwnPledge, Pledger, ReservationMode, ReservationStatus, ReservedItem,
    ReservedItemState, format_photo_path, parse_link_token, reject_owner, status::ItemTerms,
};
use crate::{
    auth::OptionalUser,
    error::{ApiResult, ErrorCode},
    values::ShareToken,
};

struct PledgeRow {
    id: i64,
    reservation_id: Uuid,
    owner_id: Uuid,
    owner_name: String,
    mode: ReservationMode,
    status: ReservationStatus,
    split_price: Option<i64>,
    currency: String,
    amount: Option<i64>,
    cancelled: bool,
    share_token: Option<String>,
    wishlist_id: Uuid,
    item_id: Uuid,
    item_title: String,
    item_note: String,
    item_url: Option<String>,
    item_price: Option<i64>,
}

struct CurrentItem {
    title: String,
    note: String,
    url: Option<String>,
    price: Option<i64>,
    currency: String,
    splittable: bool,
    archived: bool,
    photo_id: Option<Uuid>,
}

pub async fn find_reservation(
    pool: &PgPool,
    cancel_token: &str,
    viewer: &OptionalUser,
) -> ApiResult<GuestReservation> {
    let pledge = find_pledge(pool, &parse_link_token(cancel_token)?).await?;
    reject_owner(viewer, pledge.owner_id)?;
    let status = if pledge.cancelled {
        ReservationStatus::Cancelled
    } else {
        pledge.status
    };
    let is_active_split =
        pledge.mode == ReservationMode::Split && status != ReservationStatus::Cancelled;
    let pledgers = if is_active_split {
        load_pledgers(pool, &pledge).await?
    } else {
        Vec::new()
    };
    let current_item = find_current_item(pool, &pledge).await?;
    let accepts_pledges = current_item.as_ref().is_some_and(|item| {
        let terms = ItemTerms {
            price: item.price,
            currency: &item.currency,
            splittable: item.splittable,
        };
        terms.get_split_price(&pledge.currency).is_some()
    });
    let pledged_amount: i64 = pledgers.iter().map(|pledger| pledger.amount).sum();
    let split_price = pledge
        .split_price
        .filter(|_| is_active_split && accepts_pledges);
    Ok(GuestReservation {
        mode: pledge.mode,
        status,
        item: describe_item(&pledge, current_item),
        owner_name: pledge.owner_name,
        share_token: pledge.share_token,
        amount: pledge.amount,
        currency: pledge.currency,
        remaining_amount: split_price.map(|price| (price - pledged_amount).max(0)),
        pledgers,
    })
}

/// Returns those of `cancel_tokens` that are still active, oldest first.
pub async fn find_own_pledges(
    pool: &PgPool,
    cancel_tokens: &[String],
) -> sqlx::Result<Vec<OwnPledge>> {
    sqlx::query_as!(
        OwnPledge,
        "SELECT pledges.item_id, cancel_token, amount, currency
         FROM pledges JOIN reservations ON reservations.id = reservation_id
         WHERE cancel_token = ANY($1) AND NOT cancelled AND status <> 'cancelled'
         ORDER BY pledges.id",
        cancel_tokens,
    )
    .fetch_all(pool)
    .await
}

async fn find_pledge(pool: &PgPool, cancel_token: &ShareToken) -> ApiResult<PledgeRow> {
    let pledge = sqlx::query_as!(
        PledgeRow,
        r#"SELECT pledges.id, reservation_id, owner_id, display_name AS owner_name,
                  mode AS "mode: _", status AS "status: _", split_price, currency, amount, cancelled,
                  (SELECT share_token FROM rows JOIN wishlists USING (id)
                   WHERE id = wishlist_id AND sharing_enabled),
                  wishlist_id, pledges.item_id, item_title, item_note, item_url, item_price
           FROM pledges
           JOIN reservations ON reservations.id = reservation_id
           JOIN users ON users.id = owner_id
           WHERE cancel_token = $1"#,
        cancel_token as _,
    )
    .fetch_optional(pool)
    .await?;
    Ok(pledge.ok_or(ErrorCode::NotFound)?)
}

async fn load_pledgers(pool: &PgPool, pledge: &PledgeRow) -> sqlx::Result<Vec<Pledger>> {
    sqlx::query_as!(
        Pledger,
        r#"SELECT guest_name, amount AS "amount!", note, id = $2 AS "is_you!"
           FROM pledges WHERE reservation_id = $1 AND NOT cancelled ORDER BY id"#,
        pledge.reservation_id,
        pledge.id,
    )
    .fetch_all(pool)
    .await
}

/// An item that moved to another list counts as deleted, since the guest has no link to that list.
async fn find_current_item(pool: &PgPool, pledge: &PledgeRow) -> sqlx::Result<Option<CurrentItem>> {
    sqlx::query_as!(
        CurrentItem,
        "SELECT title, note, url, price, currency, splittable, archived,
                find_item_photo(id) AS photo_id
         FROM wish_items WHERE id = $1 AND wishlist_id = $2",
        pledge.item_id,
        pledge.wishlist_id,
    )
    .fetch_optional(pool)
    .await
}

fn describe_item(pledge: &PledgeRow, current_item: Option<CurrentItem>) -> ReservedItem {
    let snapshot = ReservedItem {
        id: pledge.item_id,
        state: get_item_state(pledge, current_item.as_ref()),
        title: pledge.item_title.clone(),
        note: pledge.item_note.clone(),
        url: pledge.item_url.clone(),
        price: pledge.item_price,
        currency: pledge.currency.clone(),
        photo_path: None,
    };
    match (current_item, &pledge.share_token) {
        (Some(item), Some(share_token)) if !item.archived => ReservedItem {
            title: item.title,
            note: item.note,
            url: item.url,
            price: item.price,
            currency: item.currency,
            photo_path: item.photo_id.map(|id| format_photo_path(share_token, id)),
            ..snapshot
        },
        _ => snapshot,
    }
}

fn get_item_state(pledge: &PledgeRow, current_item: Option<&CurrentItem>) -> ReservedItemState {
    let Some(item) = current_item else {
        return ReservedItemState::Deleted;
    };
    // Only archiving cancels a reservation that still has an active pledge.
    let was_archived = pledge.status == ReservationStatus::Cancelled && !pledge.cancelled;
    let is_unchanged = item.title == pledge.item_title
        && item.note == pledge.item_note
        && item.url == pledge.item_url
        && item.price == pledge.item_price
        && item.currency == pledge.currency;
    if item.archived || was_archived {
        ReservedItemState::Archived
    } else if is_unchanged {
        ReservedItemState::Unchanged
    } else {
        ReservedItemState::Changed
    }
}
