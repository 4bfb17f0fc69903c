//! `PUT` of a row: last write wins.

use anyhow::Context;
use uuid::Uuid;

use super::{
    access::Access,
    header::{RowHeader, find_readable_header, load_headers, save_header},
    references::{load_parent, resolve_references},
    resource::{PendingWrite, Resource, Sharing},
    row::{Row, Visibility, WriteMetadata, load_contents, load_rows},
    transaction::SyncTransaction,
    visibility::{change_visibility, has_unlinked_since},
};
use crate::error::{ApiResult, ErrorCode};

/// Applies the write unless the stored row is newer, and returns the stored row.
pub async fn write_row<R: Resource>(
    transaction: &mut SyncTransaction,
    id: Uuid,
    mut metadata: WriteMetadata,
    content: R,
) -> ApiResult<Row<R>> {
    let access = transaction.access;
    metadata.updated_at = metadata.updated_at.min(access.now);
    if R::SHARING != Sharing::OwnVisibility || content.get_parent().is_some() {
        metadata.visibility = None;
    }
    // An offline device can still hold a write that was meant for a former partner.
    if metadata.visibility == Some(Visibility::Shared)
        && has_unlinked_since(transaction, metadata.updated_at).await?
    {
        metadata.visibility = None;
    }

    let existing = find_readable_header(transaction, &access, R::KIND, id).await?;
    let is_stale = |header: &RowHeader| metadata.updated_at < header.updated_at;
    match existing {
        // Restoring a row decides its visibility anew, so only its owner may do it.
        Some(header)
            if header.deleted && (is_stale(&header) || header.owner_id != access.user_id) =>
        {
            return Err(ErrorCode::RowDeleted.into());
        }
        Some(header) if is_stale(&header) => {
            apply_restrictions(transaction, header, &metadata, &content).await?;
        }
        _ => apply_write(transaction, id, existing, &metadata, content).await?,
    }

    let headers = load_headers(transaction, &[id]).await?;
    let row = load_rows(transaction, &access, &headers).await?.pop();
    Ok(row.context("the written row is missing")?)
}

/// Applies the part of a stale write that restricts access.
async fn apply_restrictions<R: Resource>(
    transaction: &mut SyncTransaction,
    header: RowHeader,
    metadata: &WriteMetadata,
    content: &R,
) -> ApiResult<()> {
    if header.shared
        && header.parent_id.is_none()
        && metadata.visibility == Some(Visibility::Private)
    {
        transaction.access.require_owner(header.owner_id)?;
        change_visibility(transaction, header.id, false).await?;
    }
    for previous in load_contents::<R>(transaction, &[header]).await? {
        let mut restricted = previous.clone();
        if content.restrict_access(&mut restricted) {
            save_content(transaction, header.id, &restricted, Some(&previous)).await?;
        }
    }
    Ok(())
}

async fn apply_write<R: Resource>(
    transaction: &mut SyncTransaction,
    id: Uuid,
    existing: Option<RowHeader>,
    metadata: &WriteMetadata,
    mut content: R,
) -> ApiResult<()> {
    let access = transaction.access;
    let live = existing.filter(|header| !header.deleted);
    let mut stored = match live {
        Some(header) => load_contents::<R>(transaction, &[header]).await?.pop(),
        None => None,
    };
    let parent = match content.get_parent() {
        Some(parent) => Some(load_parent(transaction, &access, parent).await?),
        None => None,
    };
    let owner_id = determine_owner::<R>(&access, existing, parent)?;
    resolve_references(
        transaction,
        &access,
        owner_id,
        &mut content,
        stored.as_mut(),
    )
    .await?;

    let mut write = PendingWrite {
        id,
        owner_id,
        access,
        stored: stored.as_ref(),
        restores_deleted_row: existing.is_some_and(|header| header.deleted),
        shared: determine_sharing::<R>(&access, live, parent, metadata.visibility),
    };
    content.prepare_write(transaction, &mut write).await?;
    let changes_visibility = existing.is_some_and(|header| header.shared != write.shared);
    if changes_visibility {
        access.require_owner(owner_id)?;
    }

    let requested_created_at = metadata
        .created_at
        .unwrap_or(metadata.updated_at)
        .min(access.now);
    let header = RowHeader {
        id,
        resource: R::KIND,
        owner_id,
        parent_id: parent.map(|parent| parent.id),
        shared: write.shared,
        deleted: false,
        created_at: live.map_or(requested_created_at, |header| header.created_at),
        updated_at: metadata.updated_at,
    };
    save_header(transaction, &header).await?;
    save_content(transaction, id, &content, stored.as_ref()).await?;
    if changes_visibility {
        change_visibility(transaction, id, header.shared).await?;
    }
    Ok(())
}

/// A row belongs to its parent's owner, or else to its creator. The owner never changes.
fn determine_owner<R: Resource>(
    access: &Access,
    existing: Option<RowHeader>,
    parent: Option<RowHeader>,
) -> ApiResult<Uuid> {
    let owner_id = parent
        .or(existing)
        .map_or(access.user_id, |header| header.owner_id);
    if existing.is_some_and(|header| header.owner_id != owner_id) {
        return Err(ErrorCode::OwnerOnly.into());
    }
    if R::SHARING == Sharing::OwnerOnly {
        access.require_owner(owner_id)?;
    }
    Ok(owner_id)
}

fn determine_sharing<R: Resource>(
    access: &Access,
    live: Option<RowHeader>,
    parent: Option<RowHeader>,
    requested: Option<Visibility>,
) -> bool {
    match (R::SHARING, parent, requested) {
        (Sharing::OwnerOnly, _, _) => false,
        (_, Some(parent), _) => parent.shared,
        (_, None, Some(visibility)) => {
            visibility == Visibility::Shared && access.partner_id.is_some()
        }
        (_, None, None) => live.is_some_and(|header| header.shared),
    }
}

async fn save_content<R: Resource>(
    transaction: &mut SyncTransaction,
    id: Uuid,
    content: &R,
    previous: Option<&R>,
) -> ApiResult<()> {
    content.save_content(transaction, id).await?;
    content.after_save(transaction, id, previous).await?;
    transaction.mark_changed([id]);
    Ok(())
}
