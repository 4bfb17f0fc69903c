//! Reserving, pledging and cancelling. None of these touches a synced row or a sync counter.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::{
    GuestItemStatus, GuestWishItem, ReservationMode, ReservationStatus, SharedWishlist,
    mail::enqueue_confirmation, parse_link_token, reject_owner, splits::update_split_status,
};
use crate::{
    auth::OptionalUser,
    crypto::generate_token,
    error::{ApiError, ApiResult, ErrorCode},
    rate_limit::{ClientAddress, RateLimit},
    resources::notify_guests,
    state::AppState,
    values::{EmailAddress, Label, Note, PledgeAmount, Title},
};

const GUEST_WRITES: RateLimit = RateLimit {
    name: "guest-writes",
    max_requests: 60,
    window_seconds: 60,
};

pub struct GuestRequest {
    pub guest_name: Title,
    pub guest_email: Option<EmailAddress>,
    pub idempotency_key: Option<Label>,
    /// `None` reserves the whole item.
    pub amount: Option<PledgeAmount>,
    pub note: Note,
}

/// Stores a solo reservation or a pledge, and returns its cancel token.
pub async fn create_pledge(
    state: &AppState,
    client: ClientAddress,
    wishlist: &SharedWishlist,
    item_id: Uuid,
    request: &GuestRequest,
) -> ApiResult<String> {
    GUEST_WRITES.count_request(state, client).await?;
    let mut transaction = state.pool.begin().await?;
    lock_item(&mut transaction, wishlist.owner_id, item_id).await?;
    let idempotency_key = request.idempotency_key.as_deref();
    let idempotency_key = idempotency_key.filter(|key| !key.is_empty());
    let original_token = sqlx::query_scalar!(
        "SELECT cancel_token FROM pledges
         WHERE wishlist_id = $1 AND item_id = $2 AND idempotency_key = $3",
        wishlist.id,
        item_id,
        idempotency_key,
    );
    if let Some(cancel_token) = original_token.fetch_optional(&mut *transaction).await? {
        return Ok(cancel_token);
    }

    let item = wishlist.find_item(&mut *transaction, item_id).await?;
    let reservation_id = match request.amount {
        None => {
            insert_reservation(&mut transaction, wishlist, &item, ReservationMode::Solo).await?
        }
        Some(amount) => find_or_open_split(&mut transaction, wishlist, &item, *amount).await?,
    };
    let cancel_token = generate_token();
    let pledge_id = sqlx::query_scalar!(
        "INSERT INTO pledges (reservation_id, guest_name, guest_email, amount, note, cancel_token,
             idempotency_key, wishlist_id, item_id, item_title, item_note, item_url, item_price)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         RETURNING id",
        reservation_id,
        request.guest_name.trim(),
        request.guest_email as _,
        request.amount as _,
        request.note.trim(),
        cancel_token,
        idempotency_key,
        wishlist.id,
        item.id,
        item.title,
        item.note,
        item.url,
        item.price,
    )
    .fetch_one(&mut *transaction)
    .await?;
    enqueue_confirmation(&mut transaction, pledge_id).await?;
    update_split_status(&mut transaction, reservation_id).await?;
    commit_guest_write(transaction, wishlist.owner_id, Some(wishlist.id)).await?;
    Ok(cancel_token)
}

/// Cancels one guest's reservation or pledge. Cancelling again changes nothing.
pub async fn cancel_pledge(
    state: &AppState,
    client: ClientAddress,
    cancel_token: &str,
    viewer: &OptionalUser,
) -> ApiResult<()> {
    GUEST_WRITES.count_request(state, client).await?;
    let mut transaction = state.pool.begin().await?;
    let pledge = sqlx::query!(
        "SELECT pledges.id, reservation_id, pledges.item_id, owner_id
         FROM pledges JOIN reservations ON reservations.id = reservation_id
         WHERE cancel_token = $1",
        parse_link_token(cancel_token)? as _,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    reject_owner(viewer, pledge.owner_id)?;

    let wishlist_id = lock_item(&mut transaction, pledge.owner_id, pledge.item_id).await?;
    // A deleted item has no row to lock, so the reservation's lock orders its cancellations.
    sqlx::query!(
        "UPDATE pledges SET cancelled = true
         WHERE id = $1 AND reservation_id = (SELECT id FROM reservations WHERE id = $2 FOR UPDATE)",
        pledge.id,
        pledge.reservation_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE reservations SET status = 'cancelled'
         WHERE id = $1 AND NOT EXISTS (SELECT FROM pledges WHERE reservation_id = $1 AND NOT cancelled)",
        pledge.reservation_id,
    )
    .execute(&mut *transaction)
    .await?;
    update_split_status(&mut transaction, pledge.reservation_id).await?;
    Ok(commit_guest_write(transaction, pledge.owner_id, wishlist_id).await?)
}

/// Serialises this write with other guests' writes and the owner's edits of the item. Returns the
/// item's wishlist ID, or `None` if the item is deleted.
async fn lock_item(
    connection: &mut PgConnection,
    owner_id: Uuid,
    item_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    // Deleting an account locks the user before the items, and the same order avoids a deadlock.
    sqlx::query!("SELECT id FROM users WHERE id = $1 FOR KEY SHARE", owner_id)
        .fetch_optional(&mut *connection)
        .await?;
    sqlx::query_scalar!(
        "SELECT wishlist_id FROM wish_items WHERE id = $1 FOR NO KEY UPDATE",
        item_id,
    )
    .fetch_optional(connection)
    .await
}

/// The unique index on active reservations refuses a second one.
async fn insert_reservation(
    connection: &mut PgConnection,
    wishlist: &SharedWishlist,
    item: &GuestWishItem,
    mode: ReservationMode,
) -> ApiResult<Uuid> {
    let (status, split_price) = match mode {
        ReservationMode::Solo => (ReservationStatus::Complete, None),
        ReservationMode::Split => (ReservationStatus::Open, item.price),
    };
    let reservation_id = sqlx::query_scalar!(
        "INSERT INTO reservations (owner_id, item_id, mode, status, split_price, currency)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (item_id) WHERE status <> 'cancelled' DO NOTHING
         RETURNING id",
        wishlist.owner_id,
        item.id,
        mode as _,
        status as _,
        split_price,
        item.currency,
    )
    .fetch_optional(connection)
    .await?;
    Ok(reservation_id.ok_or(ErrorCode::AlreadyReserved)?)
}

/// Returns the ID of the split that has room for `amount`. The item must be locked.
async fn find_or_open_split(
    connection: &mut PgConnection,
    wishlist: &SharedWishlist,
    item: &GuestWishItem,
    amount: i64,
) -> ApiResult<Uuid> {
    match (item.status, item.remaining_amount) {
        (GuestItemStatus::Available, None) => Err(ErrorCode::NotSplittable.into()),
        (_, None) => Err(ErrorCode::AlreadyReserved.into()),
        (_, Some(remaining_amount)) if amount > remaining_amount => {
            Err(ApiError::from(ErrorCode::PledgeExceedsRemaining).with_field("amount"))
        }
        (GuestItemStatus::Available, Some(_)) => {
            insert_reservation(connection, wishlist, item, ReservationMode::Split).await
        }
        (_, Some(_)) => {
            let query = sqlx::query_scalar!(
                "SELECT id FROM reservations WHERE item_id = $1 AND status <> 'cancelled'",
                item.id,
            );
            Ok(query.fetch_one(connection).await?)
        }
    }
}

/// Invalidates the cached guest pages and refreshes the open ones.
async fn commit_guest_write(
    mut transaction: PgTransaction<'_>,
    owner_id: Uuid,
    wishlist_id: Option<Uuid>,
) -> sqlx::Result<()> {
    if let Some(wishlist_id) = wishlist_id {
        notify_guests(&mut transaction, wishlist_id).await?;
    }
    sqlx::query!(
        "INSERT INTO reservation_counters AS counter (owner_id, version) VALUES ($1, 1)
         ON CONFLICT (owner_id) DO UPDATE SET version = counter.version + 1",
        owner_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
