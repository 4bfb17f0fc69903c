//! Keeps a split's stored status in step with its pledges and its item.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ReservationStatus,
    mail::{MailKind, enqueue_split_mail},
    status::ItemTerms,
};
use crate::resources::WishItem;

/// Applies the owner's write of `item` to its split, inside the owner's transaction. It returns
/// nothing and cannot refuse the write, so the owner observes no difference.
pub async fn reconcile_reservation(
    connection: &mut PgConnection,
    item_id: Uuid,
    item: &WishItem,
    previous: Option<&WishItem>,
) -> sqlx::Result<()> {
    // Guests do not see edits of an archived item until it is restored.
    if item.archived && previous.is_some_and(|previous| previous.archived) {
        return Ok(());
    }
    let split = sqlx::query!(
        "SELECT id, currency FROM reservations
         WHERE item_id = $1 AND mode = 'split' AND status <> 'cancelled' FOR UPDATE",
        item_id,
    );
    let Some(split) = split.fetch_optional(&mut *connection).await? else {
        return Ok(());
    };
    if item.archived {
        sqlx::query!(
            "UPDATE reservations SET status = 'cancelled' WHERE id = $1 AND status = 'open'",
            split.id,
        )
        .execute(connection)
        .await?;
        return Ok(());
    }
    let terms = ItemTerms {
        price: item.price.as_deref().copied(),
        currency: &item.currency,
        splittable: item.splittable,
    };
    sqlx::query!(
        "UPDATE reservations SET split_price = coalesce($2, split_price) WHERE id = $1",
        split.id,
        terms.get_split_price(&split.currency),
    )
    .execute(&mut *connection)
    .await?;
    update_split_status(connection, split.id).await
}

/// Completes or reopens an active split according to its pledges, and tells its pledgers.
pub async fn update_split_status(
    connection: &mut PgConnection,
    reservation_id: Uuid,
) -> sqlx::Result<()> {
    let new_status = sqlx::query_scalar!(
        r#"WITH expected AS (
               SELECT id, CASE WHEN pledged_amount >= split_price THEN 'complete' ELSE 'open'
                          END::reservation_status AS status
               FROM active_reservations WHERE id = $1 AND mode = 'split'
           )
           UPDATE reservations SET status = expected.status FROM expected
           WHERE reservations.id = expected.id AND reservations.status <> expected.status
           RETURNING reservations.status AS "status: ReservationStatus""#,
        reservation_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let kind = match new_status {
        Some(ReservationStatus::Complete) => MailKind::SplitCompleted,
        Some(ReservationStatus::Open) => MailKind::SplitReopened,
        Some(ReservationStatus::Cancelled) | None => return Ok(()),
    };
    enqueue_split_mail(connection, reservation_id, kind).await
}
