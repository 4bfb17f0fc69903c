use actix_web::{HttpResponse, get, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{
    GuestRequest, GuestReservation, GuestWishlist, SharedWishlist, cancel_pledge, create_pledge,
    find_reservation,
};
use crate::{
    auth::OptionalUser,
    error::ApiResult,
    json::JsonBody,
    rate_limit::ClientAddress,
    state::AppState,
    values::{EmailAddress, Label, Note, PledgeAmount, Title},
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_guest_wishlist)
        .service(reserve_item)
        .service(pledge_amount)
        .service(get_guest_reservation)
        .service(cancel_reservation);
}

/// The body of a response to a reservation or a pledge, and of a request to cancel it.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CancelToken {
    cancel_token: String,
}

/// Lists a shared wishlist's items with their status. The owner's token gets `own_wishlist`.
#[utoipa::path(security((), ("bearer" = [])), responses((status = 200, body = GuestWishlist)))]
#[get("/v1/guest/wishlists/{token}")]
async fn get_guest_wishlist(
    state: web::Data<AppState>,
    viewer: OptionalUser,
    token: web::Path<String>,
) -> ApiResult<web::Json<GuestWishlist>> {
    let wishlist = SharedWishlist::find(&state.pool, &token, &viewer).await?;
    Ok(web::Json(GuestWishlist {
        items: wishlist.load_items(&state.pool).await?,
        title: wishlist.title,
        owner_name: wishlist.owner_name,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReservationRequest {
    guest_name: Title,
    guest_email: Option<EmailAddress>,
    /// A random value. Repeating it for the same item returns the original `cancelToken`.
    idempotency_key: Option<Label>,
}

/// Reserves the whole item, or fails with `already_reserved`.
#[utoipa::path(
    security((), ("bearer" = [])),
    request_body = ReservationRequest,
    responses((status = 200, body = CancelToken)),
)]
#[post("/v1/guest/wishlists/{token}/items/{id}/reservations")]
async fn reserve_item(
    state: web::Data<AppState>,
    client: ClientAddress,
    viewer: OptionalUser,
    path: web::Path<(String, Uuid)>,
    JsonBody(body): JsonBody<ReservationRequest>,
) -> ApiResult<web::Json<CancelToken>> {
    let request = GuestRequest {
        guest_name: body.guest_name,
        guest_email: body.guest_email,
        idempotency_key: body.idempotency_key,
        amount: None,
        note: Note::default(),
    };
    handle_guest_request(&state, client, &viewer, &path, &request).await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PledgeRequest {
    guest_name: Title,
    guest_email: Option<EmailAddress>,
    /// A random value. Repeating it for the same item returns the original `cancelToken`.
    idempotency_key: Option<Label>,
    amount: PledgeAmount,
    /// Shown to the other pledgers of the split.
    note: Option<Note>,
}

/// Pledges part of the price, or fails with `pledge_exceeds_remaining`, `already_reserved` or
/// `not_splittable`.
#[utoipa::path(
    security((), ("bearer" = [])),
    request_body = PledgeRequest,
    responses((status = 200, body = CancelToken)),
)]
#[post("/v1/guest/wishlists/{token}/items/{id}/pledges")]
async fn pledge_amount(
    state: web::Data<AppState>,
    client: ClientAddress,
    viewer: OptionalUser,
    path: web::Path<(String, Uuid)>,
    JsonBody(body): JsonBody<PledgeRequest>,
) -> ApiResult<web::Json<CancelToken>> {
    let request = GuestRequest {
        guest_name: body.guest_name,
        guest_email: body.guest_email,
        idempotency_key: body.idempotency_key,
        amount: Some(body.amount),
        note: body.note.unwrap_or_default(),
    };
    handle_guest_request(&state, client, &viewer, &path, &request).await
}

async fn handle_guest_request(
    state: &AppState,
    client: ClientAddress,
    viewer: &OptionalUser,
    (token, item_id): &(String, Uuid),
    request: &GuestRequest,
) -> ApiResult<web::Json<CancelToken>> {
    let wishlist = SharedWishlist::find(&state.pool, token, viewer).await?;
    let cancel_token = create_pledge(state, client, &wishlist, *item_id, request).await?;
    Ok(web::Json(CancelToken { cancel_token }))
}

/// Returns one guest's reservation or pledge, with the other pledgers of its split.
#[utoipa::path(security((), ("bearer" = [])), responses((status = 200, body = GuestReservation)))]
#[get("/v1/guest/reservations/{cancelToken}")]
async fn get_guest_reservation(
    state: web::Data<AppState>,
    viewer: OptionalUser,
    cancel_token: web::Path<String>,
) -> ApiResult<web::Json<GuestReservation>> {
    let reservation = find_reservation(&state.pool, &cancel_token, &viewer).await?;
    Ok(web::Json(reservation))
}

/// Cancels a reservation or a pledge. Repeating the request succeeds.
#[utoipa::path(security((), ("bearer" = [])), request_body = CancelToken, responses((status = 204)))]
#[post("/v1/guest/cancellations")]
async fn cancel_reservation(
    state: web::Data<AppState>,
    client: ClientAddress,
    viewer: OptionalUser,
    JsonBody(body): JsonBody<CancelToken>,
) -> ApiResult<HttpResponse> {
    cancel_pledge(&state, client, &body.cancel_token, &viewer).await?;
    Ok(HttpResponse::NoContent().finish())
}
