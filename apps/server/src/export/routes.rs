use actix_web::{
    HttpResponse, get,
    http::header::{ContentDisposition, ContentEncoding},
    web,
};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{
    archive::{estimate_archive_size, stream_archive},
    snapshot::load_snapshot,
};
use crate::{
    auth::AuthenticatedUser, error::ApiResult, openapi::BinaryContent, rate_limit::RateLimit,
    state::AppState,
};

const EXPORTS_PER_USER: RateLimit = RateLimit {
    name: "exports-per-user",
    max_requests: 20,
    window_seconds: 3600,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(export_account);
}

/// Streams a ZIP file of every readable row, the current chat, the photos and the dates.
/// A failure after the first byte aborts the connection.
#[utoipa::path(responses((
    status = 200,
    body = BinaryContent,
    content_type = "application/zip",
    headers(("X-Estimated-Length" = u64, description = "An upper bound on the body's bytes, for progress")),
)))]
#[get("/v1/account/export")]
async fn export_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    EXPORTS_PER_USER.count_request(&state, user.id).await?;
    let snapshot = load_snapshot(&state.pool, user.id).await?;
    let file_name = format!("keepdear-{}.zip", snapshot.exported_at.date_naive());
    Ok(HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(ContentDisposition::attachment(file_name))
        // Keeps the middleware from compressing the photos again.
        .insert_header(ContentEncoding::Identity)
        .insert_header(("X-Estimated-Length", estimate_archive_size(&snapshot)))
        .streaming(stream_archive(snapshot, state.photo_store.clone())))
}
