//! Storing a processed photo.

use uuid::Uuid;

use super::{
    PhotoSize,
    access::require_photo,
    files::{attach_file, register_file, release_file},
    processing::ProcessedPhoto,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    resources::Photo,
    state::AppState,
    sync::{Resource, SyncTransaction},
};

/// Writes the files first and updates the row last, so a row never names a missing file.
pub async fn store_photo(
    state: &AppState,
    user_id: Uuid,
    photo_id: Uuid,
    photo: ProcessedPhoto,
) -> ApiResult<()> {
    let file_id = register_file(&state.pool, photo.full.len()).await?;
    let result = write_and_attach_file(state, user_id, photo_id, file_id, photo).await;
    if result.is_err() {
        release_file(&state.pool, file_id).await?;
    }
    result
}

async fn write_and_attach_file(
    state: &AppState,
    user_id: Uuid,
    photo_id: Uuid,
    file_id: Uuid,
    photo: ProcessedPhoto,
) -> ApiResult<()> {
    for (size, content) in [
        (PhotoSize::Full, photo.full),
        (PhotoSize::Thumbnail, photo.thumbnail),
    ] {
        (state.photo_store.put_file(file_id, size, content).await)
            .map_err(|error| ApiError::from_cause(ErrorCode::ServiceUnavailable, error))?;
    }

    // The row may have been deleted or unshared while the body was arriving.
    let mut transaction = SyncTransaction::begin(&state.pool, user_id).await?;
    let access = transaction.access;
    require_photo(&mut transaction, &access, photo_id, ErrorCode::RowDeleted).await?;
    attach_file(&mut transaction, file_id, photo_id).await?;
    // `updatedAt` stays as it is, so that the upload never outranks a queued edit or deletion.
    sqlx::query!(
        "UPDATE photos SET uploaded = true, width = $2, height = $3 WHERE id = $1",
        photo_id,
        photo.width.cast_signed(),
        photo.height.cast_signed(),
    )
    .execute(&mut *transaction)
    .await?;
    for row in Photo::load_contents(&mut transaction, &[photo_id]).await? {
        row.notify_wish_item_guests(&mut transaction).await?;
    }
    transaction.mark_changed([photo_id]);
    Ok(transaction.commit().await?)
}
