//! Reading a wishlist through its share token.

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::{
    GuestItemStatus, GuestWishItem, format_photo_path, parse_link_token, reject_owner,
    status::{ActiveReservation, Availability, ItemTerms, ReservationMode},
};
use crate::{
    auth::OptionalUser,
    error::{ApiResult, ErrorCode},
};

/// A wishlist that the viewer may open as a guest. The value changes whenever anything that guests
/// see of the list does, so it serves as a cache key.
#[derive(Clone, Eq, Hash, PartialEq)]
pub struct SharedWishlist {
    pub(super) id: Uuid,
    pub(super) owner_id: Uuid,
    pub share_token: String,
    pub title: String,
    pub owner_name: String,
    sync_version: i64,
    reservation_version: Option<i64>,
}

impl SharedWishlist {
    /// Fails with `not_found` for a disabled link, and with `own_wishlist` for the list's owner.
    pub async fn find(pool: &PgPool, share_token: &str, viewer: &OptionalUser) -> ApiResult<Self> {
        let wishlist = sqlx::query_as!(
            Self,
            r#"SELECT rows.id, rows.owner_id, share_token AS "share_token!", title,
                      display_name AS owner_name, sync_counters.version AS sync_version,
                      reservation_counters.version AS "reservation_version?"
               FROM rows
               JOIN wishlists USING (id)
               JOIN users ON users.id = rows.owner_id
               JOIN sync_counters ON user_id = rows.owner_id
               LEFT JOIN reservation_counters USING (owner_id)
               WHERE share_token = $1 AND sharing_enabled"#,
            parse_link_token(share_token)? as _,
        )
        .fetch_optional(pool)
        .await?
        .ok_or(ErrorCode::NotFound)?;
        reject_owner(viewer, wishlist.owner_id)?;
        Ok(wishlist)
    }

    /// The order does not depend on reservations, so a live refresh moves no row.
    pub async fn load_items(&self, pool: &PgPool) -> ApiResult<Vec<GuestWishItem>> {
        self.query_items(pool, None).await
    }

    pub async fn find_item(
        &self,
        executor: impl PgExecutor<'_>,
        item_id: Uuid,
    ) -> ApiResult<GuestWishItem> {
        let item = self.query_items(executor, Some(item_id)).await?.pop();
        Ok(item.ok_or(ErrorCode::NotFound)?)
    }

    /// Whether `photo_id` is the photo of one of the list's items that guests can see.
    pub async fn has_photo(&self, pool: &PgPool, photo_id: Uuid) -> sqlx::Result<bool> {
        let query = sqlx::query!(
            "SELECT photos.id FROM photos JOIN wish_items item ON item.id = wish_item_id
             WHERE photos.id = $1 AND uploaded AND wishlist_id = $2 AND NOT archived",
            photo_id,
            self.id,
        );
        Ok(query.fetch_optional(pool).await?.is_some())
    }

    async fn query_items(
        &self,
        executor: impl PgExecutor<'_>,
        item_id: Option<Uuid>,
    ) -> ApiResult<Vec<GuestWishItem>> {
        let rows = sqlx::query_as!(
            ItemRow,
            r#"SELECT item.id, title, note, url, price, item.currency, priority, splittable,
                      find_item_photo(item.id) AS photo_id, mode AS "mode: _",
                      reservation.currency AS pledge_currency, pledged_amount
               FROM wish_items item
               JOIN rows USING (id)
               LEFT JOIN active_reservations reservation ON item_id = item.id
               WHERE wishlist_id = $1 AND NOT archived AND ($2::uuid IS NULL OR item.id = $2)
               ORDER BY priority DESC, created_at, item.id"#,
            self.id,
            item_id,
        )
        .fetch_all(executor)
        .await?;
        let items = rows.into_iter().map(|row| row.into_item(&self.share_token));
        Ok(items.collect())
    }
}

struct ItemRow {
    id: Uuid,
    title: String,
    note: String,
    url: Option<String>,
    price: Option<i64>,
    currency: String,
    priority: i32,
    splittable: bool,
    photo_id: Option<Uuid>,
    mode: Option<ReservationMode>,
    pledge_currency: Option<String>,
    pledged_amount: Option<i64>,
}

impl ItemRow {
    fn into_item(self, share_token: &str) -> GuestWishItem {
        let terms = ItemTerms {
            price: self.price,
            currency: &self.currency,
            splittable: self.splittable,
        };
        let reservation = self.mode.map(|mode| ActiveReservation {
            mode,
            currency: self.pledge_currency.as_deref().unwrap_or_default(),
            pledged_amount: self.pledged_amount.unwrap_or_default(),
        });
        let availability = Availability::new(terms, reservation);
        GuestWishItem {
            id: self.id,
            title: self.title,
            note: self.note,
            url: self.url,
            price: self.price,
            currency: self.currency,
            priority: self.priority,
            photo_path: self.photo_id.map(|id| format_photo_path(share_token, id)),
            status: availability.status,
            remaining_amount: availability.remaining_amount,
            can_reserve: availability.status == GuestItemStatus::Available,
            can_pledge: availability.remaining_amount > Some(0),
        }
    }
}
