//! Everything in an export that comes from the database, read in one transaction.

use std::collections::BTreeMap;

use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::{RawValue, to_raw_value};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::calendar::{CalendarEntry, format_calendar};
use crate::{
    couple::Message,
    error::ApiResult,
    sync::{Access, Change, ResourceKind, read_changes},
    users::{User, load_user},
    values::Timestamp,
};

/// Increase it when a field is removed or changes its meaning.
const FORMAT_VERSION: u32 = 1;

pub struct Snapshot {
    pub exported_at: DateTime<Utc>,
    pub data_json: Vec<u8>,
    pub dates_ics: String,
    pub photos: Vec<PhotoFile>,
}

pub struct PhotoFile {
    pub id: Uuid,
    pub file_id: Uuid,
    pub byte_count: i64,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct Document {
    version: u32,
    exported_at: Timestamp,
    account: User,
    rows: BTreeMap<ResourceKind, Vec<Box<RawValue>>>,
    messages: Vec<Message>,
}

#[derive(Default)]
struct ReadableRows {
    /// Serialised rows take a fraction of the memory of parsed ones.
    by_resource: BTreeMap<ResourceKind, Vec<Box<RawValue>>>,
    calendar_entries: Vec<CalendarEntry>,
    photo_ids: Vec<Uuid>,
}

/// The transaction ends before the download starts, so a slow client holds no connection.
pub async fn load_snapshot(pool: &PgPool, user_id: Uuid) -> ApiResult<Snapshot> {
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let access = Access::load(&mut *transaction, user_id).await?;
    let rows = load_readable_rows(&mut transaction, &access).await?;
    let photos = load_photo_files(&mut transaction, &rows.photo_ids).await?;
    let document = Document {
        version: FORMAT_VERSION,
        exported_at: access.now,
        account: load_user(&mut *transaction, user_id).await?,
        rows: rows.by_resource,
        messages: load_messages(&mut transaction, &access).await?,
    };
    transaction.commit().await?;

    Ok(Snapshot {
        exported_at: access.now.0,
        data_json: serde_json::to_vec_pretty(&document).context("cannot serialise the export")?,
        dates_ics: format_calendar(&rows.calendar_entries),
        photos,
    })
}

/// Reads the sync snapshot, so the export holds exactly the rows that the user's phone does.
async fn load_readable_rows(
    connection: &mut PgConnection,
    access: &Access,
) -> ApiResult<ReadableRows> {
    let mut rows = ReadableRows::default();
    let mut cursor = None;
    loop {
        let page = read_changes(connection, access, cursor.as_deref()).await?;
        for change in page.changes {
            rows.add_row(change).context("cannot convert a row")?;
        }
        if !page.has_more {
            return Ok(rows);
        }
        cursor = Some(page.cursor);
    }
}

impl ReadableRows {
    fn add_row(&mut self, change: Change) -> serde_json::Result<()> {
        let Some(row) = change.row else {
            return Ok(());
        };
        match change.resource {
            ResourceKind::DateEvents => {
                (self.calendar_entries).push(CalendarEntry::deserialize(&row)?);
            }
            ResourceKind::Photos => self.photo_ids.push(change.id),
            _ => {}
        }
        let rows = self.by_resource.entry(change.resource).or_default();
        rows.push(to_raw_value(&row)?);
        Ok(())
    }
}

async fn load_photo_files(
    connection: &mut PgConnection,
    photo_ids: &[Uuid],
) -> sqlx::Result<Vec<PhotoFile>> {
    sqlx::query_as!(
        PhotoFile,
        r#"SELECT photo_id AS "id!", id AS file_id, byte_count
           FROM photo_files WHERE photo_id = ANY($1) ORDER BY photo_id"#,
        photo_ids,
    )
    .fetch_all(connection)
    .await
}

/// Needs no entitlement: after a plan expires, the export is the only way to keep the chat.
async fn load_messages(
    connection: &mut PgConnection,
    access: &Access,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        "SELECT id, couple_id, sender_id, body, sent_at FROM messages
         WHERE couple_id = $1 ORDER BY sent_at",
        access.couple_id,
    )
    .fetch_all(connection)
    .await
}
