//! Changes of visibility, and their effect on other rows.

use uuid::Uuid;

use super::transaction::SyncTransaction;
use crate::values::Timestamp;

/// Shares or unshares the author's row `id` and the rows that follow it.
///
/// Unsharing a person also unshares the author's gift ideas and promises for that person.
pub async fn change_visibility(
    transaction: &mut SyncTransaction,
    id: Uuid,
    shared: bool,
) -> sqlx::Result<()> {
    let owner_id = transaction.access.user_id;
    let row_ids = sqlx::query_scalar!(
        r#"WITH roots AS (
               SELECT $1::uuid AS id
               UNION ALL
               SELECT id FROM row_references JOIN rows ON id = row_id
               WHERE target_id = $1 AND NOT $3 AND shared AND owner_id = $2
                 AND (SELECT resource FROM rows WHERE id = $1) = 'people'
                 AND resource IN ('gift-ideas', 'promises')
           )
           SELECT id AS "id!" FROM roots
           UNION ALL
           SELECT rows.id FROM roots JOIN rows ON parent_id = roots.id
           WHERE resource <> 'preference-shares'"#,
        id,
        owner_id,
        shared,
    )
    .fetch_all(&mut **transaction)
    .await?;
    set_shared(transaction, row_ids, shared).await?;
    let partner_id = transaction.access.partner_id;
    transaction.reset_replicas(partner_id);
    Ok(())
}

/// Makes every row of both partners private, and records the time of unlinking.
pub async fn unshare_all_rows(transaction: &mut SyncTransaction) -> sqlx::Result<()> {
    let member_ids = transaction.access.get_member_ids();
    let row_ids = sqlx::query_scalar!(
        "SELECT id FROM rows WHERE owner_id = ANY($1) AND shared",
        &member_ids
    )
    .fetch_all(&mut **transaction)
    .await?;
    set_shared(transaction, row_ids, false).await?;
    sqlx::query!(
        "UPDATE sync_counters SET unlinked_at = $2 WHERE user_id = ANY($1)",
        &member_ids,
        transaction.access.now.0,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.reset_replicas(member_ids);
    Ok(())
}

/// Whether a couple of the author has ended since a write was made at `updated_at`.
pub async fn has_unlinked_since(
    transaction: &mut SyncTransaction,
    updated_at: Timestamp,
) -> sqlx::Result<bool> {
    let query = sqlx::query!(
        "SELECT user_id FROM sync_counters WHERE user_id = $1 AND unlinked_at > $2",
        transaction.access.user_id,
        updated_at.0,
    );
    Ok(query.fetch_optional(&mut **transaction).await?.is_some())
}

/// A task that becomes private loses its assignment to the partner.
async fn set_shared(
    transaction: &mut SyncTransaction,
    row_ids: Vec<Uuid>,
    shared: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH updated AS (UPDATE rows SET shared = $2 WHERE id = ANY($1) RETURNING id, owner_id)
         UPDATE tasks SET assignee_id = NULL FROM updated
         WHERE NOT $2 AND tasks.id = updated.id AND assignee_id <> owner_id",
        &row_ids,
        shared,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.mark_changed(row_ids);
    Ok(())
}
