use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::{ApiResult, ErrorCode},
    sync::{Access, ResourceKind, find_readable_header},
};

/// Fails with `not_found` unless the user may read the row, and with `deleted_code` for a tombstone.
pub async fn require_photo(
    connection: &mut PgConnection,
    access: &Access,
    photo_id: Uuid,
    deleted_code: ErrorCode,
) -> ApiResult<()> {
    match find_readable_header(connection, access, ResourceKind::Photos, photo_id).await? {
        None => Err(ErrorCode::NotFound.into()),
        Some(header) if header.deleted => Err(deleted_code.into()),
        Some(_) => Ok(()),
    }
}
