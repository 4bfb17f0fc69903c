//! An item's photo, readable under its wishlist's share token.

use actix_web::{HttpRequest, HttpResponse, get, web};
use uuid::Uuid;

use crate::{
    auth::OptionalUser,
    error::{ApiResult, ErrorCode},
    guest::SharedWishlist,
    photos::{PhotoSize, serve_photo},
    state::AppState,
};

#[get("/w/{token}/photos/{photo_id}")]
pub async fn serve_item_photo(
    state: web::Data<AppState>,
    request: HttpRequest,
    path: web::Path<(String, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (token, photo_id) = path.into_inner();
    let wishlist = SharedWishlist::find(&state.pool, &token, &OptionalUser(None)).await?;
    if !wishlist.has_photo(&state.pool, photo_id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    serve_photo(&state, &request, photo_id, PhotoSize::Thumbnail).await
}
