//! Rules for a row's parent and its optional references.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    access::Access,
    header::{RowHeader, find_readable_header, load_headers},
    resource::{Parent, Resource, ResourceKind},
};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub async fn hide_unreadable_references<R: Resource>(
    connection: &mut PgConnection,
    access: &Access,
    contents: &mut [R],
) -> sqlx::Result<()> {
    let references: Vec<_> = contents.iter_mut().flat_map(R::get_references).collect();
    let target_ids: Vec<Uuid> = references
        .iter()
        .filter_map(|reference| *reference.id)
        .collect();
    let hidden_ids = find_hidden_ids(connection, access, &target_ids).await?;
    for reference in references {
        reference.id.take_if(|id| hidden_ids.contains(id));
    }
    Ok(())
}

async fn find_hidden_ids(
    connection: &mut PgConnection,
    access: &Access,
    ids: &[Uuid],
) -> sqlx::Result<HashSet<Uuid>> {
    let targets = load_headers(connection, ids).await?;
    Ok(targets
        .iter()
        .filter(|row| !access.can_read(row))
        .map(|row| row.id)
        .collect())
}

/// Checks the references of `content`, nulls those to deleted rows, and keeps the stored ones that
/// the author cannot see.
pub async fn resolve_references<R: Resource>(
    connection: &mut PgConnection,
    access: &Access,
    owner_id: Uuid,
    content: &mut R,
    stored: Option<&mut R>,
) -> ApiResult<()> {
    let stored_references = stored.map(R::get_references).unwrap_or_default();
    let stored_ids: Vec<Uuid> = stored_references
        .iter()
        .filter_map(|stored| *stored.id)
        .collect();
    let hidden_ids = find_hidden_ids(connection, access, &stored_ids).await?;

    for (index, reference) in content.get_references().into_iter().enumerate() {
        let stored_id = stored_references.get(index).and_then(|stored| *stored.id);
        let is_hidden = stored_id.is_some_and(|id| hidden_ids.contains(&id));
        // The owner may replace a hidden reference, or it would stay unusable after unlinking.
        let is_replaced = owner_id == access.user_id && reference.id.is_some();
        if *reference.id == stored_id || (is_hidden && !is_replaced) {
            *reference.id = stored_id;
        } else if let Some(id) = *reference.id {
            let target =
                load_target(connection, access, reference.field, reference.kind, id).await?;
            reference.id.take_if(|_| target.deleted);
        }
    }
    Ok(())
}

pub async fn load_parent(
    connection: &mut PgConnection,
    access: &Access,
    parent: Parent,
) -> ApiResult<RowHeader> {
    let header = load_target(connection, access, parent.field, parent.kind, parent.id).await?;
    if header.deleted {
        return Err(ApiError::from(ErrorCode::RowDeleted).with_field(parent.field));
    }
    Ok(header)
}

async fn load_target(
    connection: &mut PgConnection,
    access: &Access,
    field: &str,
    kind: ResourceKind,
    id: Uuid,
) -> ApiResult<RowHeader> {
    find_readable_header(connection, access, kind, id)
        .await
        .and_then(|header| Ok(header.ok_or(ErrorCode::NotFound)?))
        .map_err(|error| error.with_field(field))
}
