//! The `photo_files` table, which tracks every file in the store from before its creation until
//! after its deletion. A crash at any point therefore leaves no file behind for good.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::PhotoStore;

/// Far longer than a write to the store can take with all its retries.
const UPLOAD_LEASE_MINUTES: i32 = 60;
const DELETION_RETRY_MINUTES: i32 = 5;
const DELETION_BATCH_SIZE: i64 = 100;

/// Returns the ID of a new file, which is deleted unless it is attached within the upload lease.
pub async fn register_file(pool: &PgPool, byte_count: usize) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO photo_files (byte_count, delete_after)
         VALUES ($1, now() + make_interval(mins => $2))
         RETURNING id",
        byte_count as i64,
        UPLOAD_LEASE_MINUTES,
    )
    .fetch_one(pool)
    .await
}

/// Makes `file_id` the content of `photo_id`, and leaves any previous file for deletion.
pub async fn attach_file(
    connection: &mut PgConnection,
    file_id: Uuid,
    photo_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE photo_files SET photo_id = NULL WHERE photo_id = $1",
        photo_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE photo_files SET photo_id = $2, delete_after = now() WHERE id = $1",
        file_id,
        photo_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends the lease of a failed upload.
pub async fn release_file(pool: &PgPool, file_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE photo_files SET delete_after = now() WHERE id = $1",
        file_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes the files of deleted photos and of failed uploads. Instances may run this concurrently.
pub async fn delete_unreferenced_files(pool: &PgPool, store: &PhotoStore) -> anyhow::Result<()> {
    loop {
        let file_ids = lease_unreferenced_files(pool).await?;
        if file_ids.is_empty() {
            return Ok(());
        }
        for file_id in file_ids {
            if let Err(error) = store.delete_file(file_id).await {
                tracing::warn!(%error, %file_id, "cannot delete a photo file");
                continue;
            }
            sqlx::query!("DELETE FROM photo_files WHERE id = $1", file_id)
                .execute(pool)
                .await?;
        }
    }
}

/// Postpones `delete_after`, so that other instances skip the files and a failure is retried later.
async fn lease_unreferenced_files(pool: &PgPool) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE photo_files SET delete_after = now() + make_interval(mins => $1)
         WHERE id = ANY(ARRAY(
             SELECT id FROM photo_files WHERE photo_id IS NULL AND delete_after <= now()
             ORDER BY delete_after LIMIT $2 FOR UPDATE SKIP LOCKED
         ))
         RETURNING id",
        DELETION_RETRY_MINUTES,
        DELETION_BATCH_SIZE,
    )
    .fetch_all(pool)
    .await
}
