//! The `rows` table, which holds what all resources have in common.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{access::Access, resource::ResourceKind};
use crate::{
    error::{ApiResult, ErrorCode},
    values::Timestamp,
};

#[derive(Clone, Copy)]
pub struct RowHeader {
    pub id: Uuid,
    pub resource: ResourceKind,
    pub owner_id: Uuid,
    pub parent_id: Option<Uuid>,
    pub shared: bool,
    pub deleted: bool,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

/// Returns the headers of those `ids` that exist, ordered by ID, without an access check.
pub async fn load_headers(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<RowHeader>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        RowHeader,
        r#"SELECT id, resource AS "resource: _", owner_id, parent_id, shared, deleted,
                  created_at, updated_at
           FROM rows WHERE id = ANY($1) ORDER BY id"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the row or tombstone `id`, or `None` for an unused ID.
///
/// Fails with `not_found` if the row is unreadable or of another resource than `kind`.
pub async fn find_readable_header(
    connection: &mut PgConnection,
    access: &Access,
    kind: ResourceKind,
    id: Uuid,
) -> ApiResult<Option<RowHeader>> {
    match load_headers(connection, &[id]).await?.pop() {
        Some(header) if header.resource != kind || !access.can_read(&header) => {
            Err(ErrorCode::NotFound.into())
        }
        header => Ok(header),
    }
}

pub async fn save_header(connection: &mut PgConnection, header: &RowHeader) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO rows (id, resource, owner_id, parent_id, shared, deleted, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO UPDATE
         SET parent_id = $4, shared = $5, deleted = $6, created_at = $7, updated_at = $8
         WHERE rows.owner_id = $3",
        header.id,
        header.resource as _,
        header.owner_id,
        header.parent_id,
        header.shared,
        header.deleted,
        header.created_at.0,
        header.updated_at.0,
    )
    .execute(connection)
    .await?;
    // An unrelated user, who holds other locks, has inserted the same ID since the access check.
    if result.rows_affected() == 0 {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(())
}
