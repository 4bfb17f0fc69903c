//! `GET /v1/changes`: one page of a user's change log.

use std::collections::HashMap;

use serde::Serialize;
use serde_json::Value;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    access::Access, cursor::Cursor, header::load_headers, registry::group_by_resource,
    resource::ResourceKind,
};
use crate::error::ApiResult;

const PAGE_SIZE: u16 = 500;

#[derive(Serialize)]
pub struct Change {
    pub resource: ResourceKind,
    pub id: Uuid,
    /// `None` for a deletion.
    pub row: Option<Value>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePage {
    pub changes: Vec<Change>,
    pub cursor: String,
    pub has_more: bool,
    /// True on the first page of a full snapshot, which replaces the replica after its last page.
    pub reset: bool,
}

pub async fn pull_changes(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Option<&str>,
) -> ApiResult<ChangePage> {
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let access = Access::load(&mut *transaction, user_id).await?;
    let page = read_changes(&mut transaction, &access, cursor).await?;
    transaction.commit().await?;
    Ok(page)
}

/// Returns the page after `cursor`, or the first page of the snapshot without a valid cursor.
///
/// `connection` must be in the repeatable-read transaction that loaded `access`.
pub async fn read_changes(
    connection: &mut PgConnection,
    access: &Access,
    cursor: Option<&str>,
) -> ApiResult<ChangePage> {
    let valid_cursor = cursor.and_then(|text| Cursor::decode(text, access));
    let start = valid_cursor.unwrap_or(Cursor::at_start(access));
    let end = Cursor::at_end(access);
    let entries = if start == end {
        Vec::new()
    } else {
        read_log(connection, access, start).await?
    };
    let next_cursor = match entries.last() {
        Some(last) if entries.len() == usize::from(PAGE_SIZE) => {
            start.advance_to(last.version, last.id)
        }
        _ => end,
    };
    let ids: Vec<Uuid> = entries.iter().map(|entry| entry.id).collect();
    Ok(ChangePage {
        changes: load_changes(connection, access, &ids).await?,
        cursor: next_cursor.encode(),
        has_more: next_cursor != end,
        reset: valid_cursor.is_none(),
    })
}

struct LogEntry {
    version: i64,
    id: Uuid,
}

/// Merges two index range scans, so the cost depends on the page and not on the account.
async fn read_log(
    connection: &mut PgConnection,
    access: &Access,
    start: Cursor,
) -> sqlx::Result<Vec<LogEntry>> {
    sqlx::query_as!(
        LogEntry,
        r#"(SELECT owner_version AS "version!", id AS "id!" FROM rows
            WHERE owner_id = $1 AND (owner_version, id) > ($3, $4)
              AND (NOT deleted OR owner_version > $5)
            ORDER BY owner_version, id LIMIT $6)
           UNION ALL
           (SELECT partner_version, id FROM rows
            WHERE owner_id = $2 AND shared AND (partner_version, id) > ($3, $4)
              AND (NOT deleted OR partner_version > $5)
            ORDER BY partner_version, id LIMIT $6)
           ORDER BY 1, 2 LIMIT $6"#,
        access.user_id,
        access.get_readable_partner_id(),
        start.version,
        start.row_id,
        start.snapshot_version,
        i64::from(PAGE_SIZE),
    )
    .fetch_all(connection)
    .await
}

async fn load_changes(
    connection: &mut PgConnection,
    access: &Access,
    ids: &[Uuid],
) -> ApiResult<Vec<Change>> {
    let headers = load_headers(connection, ids).await?;
    let mut rows = HashMap::new();
    for (resource, headers) in group_by_resource(&headers) {
        let values = resource
            .load_json_rows(connection, access, &headers)
            .await?;
        rows.extend(headers.iter().map(|header| header.id).zip(values));
    }
    let changes = headers.iter().map(|header| Change {
        resource: header.resource,
        id: header.id,
        row: rows.remove(&header.id),
    });
    Ok(changes.collect())
}
