use actix_web::{
    HttpMessage, HttpRequest, HttpResponse, get, http::header::ContentLength, put, web,
};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{
    PhotoSize, access::require_photo, serve_photo, upload::store_photo,
    upload_limits::check_photo_size,
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    openapi::BinaryContent,
    state::AppState,
    sync::Access,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(upload_photo).service(download_photo);
}

/// Stores a JPEG, PNG or WebP image as the content of an existing row, and sets its `uploaded`,
/// `width` and `height`. The format is detected from the bytes, not from `Content-Type`.
#[utoipa::path(
    request_body(content = BinaryContent, content_type = "application/octet-stream"),
    responses((status = 204)),
)]
#[put("/v1/photos/{id}/content")]
async fn upload_photo(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    request: HttpRequest,
    id: web::Path<Uuid>,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    check_access(&state, user, *id, ErrorCode::RowDeleted).await?;
    if let Some(ContentLength(byte_count)) = request.get_header() {
        check_photo_size(byte_count)?;
    }
    let photo = state.upload_limits.receive_photo(payload).await?;
    store_photo(&state, user.id, *id, photo).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, IntoParams)]
struct ContentQuery {
    #[serde(default)]
    #[param(inline)]
    size: PhotoSize,
}

/// Returns the image, upright and without metadata. It is 404 until `uploaded` is true.
#[utoipa::path(
    params(ContentQuery),
    responses((status = 200, body = BinaryContent, content_type = "image/jpeg"), (status = 304)),
)]
#[get("/v1/photos/{id}/content")]
async fn download_photo(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    request: HttpRequest,
    id: web::Path<Uuid>,
    query: web::Query<ContentQuery>,
) -> ApiResult<HttpResponse> {
    check_access(&state, user, *id, ErrorCode::NotFound).await?;
    serve_photo(&state, &request, *id, query.size).await
}

/// Returns its database connection to the pool before the transfer starts.
async fn check_access(
    state: &AppState,
    user: AuthenticatedUser,
    photo_id: Uuid,
    deleted_code: ErrorCode,
) -> ApiResult<()> {
    let mut connection = state.pool.acquire().await?;
    let access = Access::load(&mut *connection, user.id).await?;
    require_photo(&mut connection, &access, photo_id, deleted_code).await
}
