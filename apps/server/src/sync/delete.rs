//! `DELETE` of a row, which leaves tombstones.

use uuid::Uuid;

use super::{
    header::{RowHeader, find_readable_header, load_headers, save_header},
    registry::group_by_resource,
    resource::ResourceKind,
    transaction::SyncTransaction,
};
use crate::{error::ApiResult, values::Timestamp};

/// Deletes the row unless it was written after `deleted_at`.
pub async fn delete_row(
    transaction: &mut SyncTransaction,
    kind: ResourceKind,
    id: Uuid,
    deleted_at: Timestamp,
) -> ApiResult<()> {
    let access = transaction.access;
    let deleted_at = deleted_at.min(access.now);
    let Some(header) = find_readable_header(transaction, &access, kind, id).await? else {
        // Another device may still send an older write of this ID.
        let tombstone = RowHeader {
            id,
            resource: kind,
            owner_id: access.user_id,
            parent_id: None,
            shared: false,
            deleted: true,
            created_at: deleted_at,
            updated_at: deleted_at,
        };
        return save_header(transaction, &tombstone).await;
    };
    access.require_owner(header.owner_id)?;
    if deleted_at < header.updated_at {
        return Ok(());
    }

    let erased_ids = find_erased_ids(transaction, &header).await?;
    let erased_headers = load_headers(transaction, &erased_ids).await?;
    for (resource, headers) in group_by_resource(&erased_headers) {
        resource.run_delete_hooks(transaction, &headers).await?;
    }
    let referrer_ids = find_referrer_ids(transaction, &erased_ids).await?;
    replace_with_tombstones(transaction, &erased_ids, deleted_at).await?;
    transaction.mark_changed(erased_ids.into_iter().chain(referrer_ids));
    Ok(())
}

/// Returns the row, the same owner's rows that refer to it if it is a person, and their descendants.
async fn find_erased_ids(
    transaction: &mut SyncTransaction,
    header: &RowHeader,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH RECURSIVE erased AS (
               SELECT $1::uuid AS id
               UNION ALL
               SELECT id FROM row_references JOIN rows ON id = row_id
               WHERE $3 AND target_id = $1 AND owner_id = $2
               UNION ALL
               SELECT unnest(ARRAY(SELECT id FROM rows WHERE parent_id = erased.id)) FROM erased
           )
           SELECT id AS "id!" FROM erased"#,
        header.id,
        header.owner_id,
        header.resource == ResourceKind::People,
    )
    .fetch_all(&mut **transaction)
    .await
}

/// Returns the couple's rows in which a reference to one of `target_ids` is about to become null.
/// A former partner already reads such a reference as null.
async fn find_referrer_ids(
    transaction: &mut SyncTransaction,
    target_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let member_ids = transaction.access.get_member_ids();
    sqlx::query_scalar!(
        r#"SELECT row_id AS "row_id!" FROM row_references
           WHERE target_id = ANY($1) AND (SELECT owner_id FROM rows WHERE id = row_id) = ANY($2)"#,
        target_ids,
        &member_ids,
    )
    .fetch_all(&mut **transaction)
    .await
}

/// Deleting a header makes the foreign keys erase its content and null the references to it.
/// A tombstone keeps `shared`, so that the partner's pull reports the deletion.
async fn replace_with_tombstones(
    transaction: &mut SyncTransaction,
    ids: &[Uuid],
    deleted_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH erased AS (DELETE FROM rows WHERE id = ANY($1) RETURNING *)
         INSERT INTO rows (id, resource, owner_id, shared, deleted, share_token, created_at, updated_at)
         SELECT id, resource, owner_id, shared, true, share_token, $2, greatest(updated_at, $2)
         FROM erased",
        ids,
        deleted_at.0,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
