//! Responses that carry a photo.

use actix_web::{
    HttpMessage, HttpRequest, HttpResponse,
    body::SizedStream,
    http::header::{CACHE_CONTROL, ContentType, ETag, EntityTag, IfNoneMatch},
};
use uuid::Uuid;

use super::PhotoSize;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// Access can be withdrawn at any time, so a cache must revalidate before each use.
const CACHE_POLICY: &str = "private, no-cache";

/// Streams the photo as JPEG, or fails with `not_found` if it has no content.
///
/// The caller must have checked that the client may read `photo_id`.
pub async fn serve_photo(
    state: &AppState,
    request: &HttpRequest,
    photo_id: Uuid,
    size: PhotoSize,
) -> ApiResult<HttpResponse> {
    let file_id = sqlx::query_scalar!("SELECT id FROM photo_files WHERE photo_id = $1", photo_id)
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let entity_tag = EntityTag::new_strong(file_id.to_string());
    if is_cached(request, &entity_tag) {
        return Ok(HttpResponse::NotModified()
            .insert_header(ETag(entity_tag))
            .insert_header((CACHE_CONTROL, CACHE_POLICY))
            .finish());
    }

    let file = (state.photo_store.get_file(file_id, size).await)
        .map_err(|error| ApiError::from_cause(ErrorCode::ServiceUnavailable, error))?
        .ok_or(ErrorCode::NotFound)?;
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::jpeg())
        .insert_header(ETag(entity_tag))
        .insert_header((CACHE_CONTROL, CACHE_POLICY))
        .body(SizedStream::new(file.meta.size, file.into_stream())))
}

fn is_cached(request: &HttpRequest, entity_tag: &EntityTag) -> bool {
    match request.get_header() {
        Some(IfNoneMatch::Items(tags)) => tags.iter().any(|tag| tag.weak_eq(entity_tag)),
        Some(IfNoneMatch::Any) => true,
        None => false,
    }
}
