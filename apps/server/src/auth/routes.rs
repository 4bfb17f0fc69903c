use actix_web::{HttpResponse, delete, post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{
    AuthenticatedUser, CodePurpose, Session, consume_code, create_session, send_code,
    sessions::{TokenPair, revoke_session, rotate_refresh_token},
};
use crate::{
    error::ApiResult, json::JsonBody, rate_limit::ClientAddress, state::AppState,
    users::find_or_create_user, values::EmailAddress,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(request_code)
        .service(sign_in)
        .service(refresh_tokens)
        .service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: EmailAddress,
}

/// Mails a sign-in code, whether or not the account exists.
#[utoipa::path(security(()), request_body = CodeRequest, responses((status = 204)))]
#[post("/v1/auth/codes")]
async fn request_code(
    state: web::Data<AppState>,
    client: ClientAddress,
    JsonBody(body): JsonBody<CodeRequest>,
) -> ApiResult<HttpResponse> {
    send_code(&state, client, CodePurpose::SignIn, &body.email).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
struct SessionRequest {
    email: EmailAddress,
    code: String,
}

/// Exchanges a code for a session. The first sign-in creates the account.
#[utoipa::path(security(()), request_body = SessionRequest, responses((status = 200, body = Session)))]
#[post("/v1/auth/sessions")]
async fn sign_in(
    state: web::Data<AppState>,
    client: ClientAddress,
    JsonBody(body): JsonBody<SessionRequest>,
) -> ApiResult<web::Json<Session>> {
    consume_code(&state, client, CodePurpose::SignIn, &body.email, &body.code).await?;
    let user_id = find_or_create_user(&mut *state.pool.acquire().await?, &body.email).await?;
    Ok(web::Json(create_session(&state, user_id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshRequest {
    refresh_token: String,
}

/// Rotates the refresh token. The old one stays valid until the new one is used.
#[utoipa::path(security(()), request_body = RefreshRequest, responses((status = 200, body = TokenPair)))]
#[post("/v1/auth/access-tokens")]
async fn refresh_tokens(
    state: web::Data<AppState>,
    JsonBody(body): JsonBody<RefreshRequest>,
) -> ApiResult<web::Json<TokenPair>> {
    Ok(web::Json(
        rotate_refresh_token(&state, &body.refresh_token).await?,
    ))
}

/// Revokes the session's access and refresh tokens.
#[utoipa::path(responses((status = 204)))]
#[delete("/v1/auth/sessions/current")]
async fn sign_out(state: web::Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    revoke_session(&state.pool, user).await?;
    Ok(HttpResponse::NoContent().finish())
}
