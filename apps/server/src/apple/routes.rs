use actix_web::{post, web};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::verifier::AppleIdentity;
use crate::{
    auth::{Session, create_session},
    crypto::hash_token,
    error::{ApiError, ApiResult, ErrorCode},
    json::JsonBody,
    rate_limit::{ClientAddress, RateLimit},
    state::AppState,
    users::find_or_create_user,
    values::Label,
};

const ATTEMPTS_PER_ADDRESS: RateLimit = RateLimit {
    name: "apple-attempts-per-address",
    max_requests: 120,
    window_seconds: 600,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(sign_in_with_apple);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppleSessionRequest {
    identity_token: String,
    /// The value whose hexadecimal SHA-256 digest the app passed to Apple. It works once.
    nonce: String,
    /// Apple gives the app the name on the first authorisation only, and never in the token.
    display_name: Option<Label>,
}

/// Exchanges an Apple identity token for a session. The first sign-in joins the account with the
/// same verified email address, or creates it.
#[utoipa::path(security(()), request_body = AppleSessionRequest, responses((status = 200, body = Session)))]
#[post("/v1/auth/apple-sessions")]
async fn sign_in_with_apple(
    state: web::Data<AppState>,
    client: ClientAddress,
    JsonBody(body): JsonBody<AppleSessionRequest>,
) -> ApiResult<web::Json<Session>> {
    let verifier = (state.apple_verifier.as_ref()).ok_or(ErrorCode::AppleSignInUnavailable)?;
    ATTEMPTS_PER_ADDRESS.count_request(&state, client).await?;
    let identity = (verifier.verify_token(&body.identity_token, &body.nonce)).await?;

    let mut transaction = state.pool.begin().await?;
    consume_nonce(&mut transaction, &body.nonce, &identity).await?;
    let user_id = find_or_link_user(&mut transaction, &identity).await?;
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1 AND display_name = ''",
        user_id,
        body.display_name.unwrap_or_default().trim().to_owned(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(web::Json(create_session(&state, user_id).await?))
}

async fn consume_nonce(
    connection: &mut PgConnection,
    nonce: &str,
    identity: &AppleIdentity,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO used_apple_nonces (nonce_hash, expires_at) VALUES ($1, $2)
         ON CONFLICT DO NOTHING",
        hash_token(nonce),
        identity.token_expires_at,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        let message = "The nonce has already been used";
        return Err(ApiError::new(ErrorCode::InvalidAppleToken, message));
    }
    Ok(())
}

async fn find_or_link_user(
    connection: &mut PgConnection,
    identity: &AppleIdentity,
) -> ApiResult<Uuid> {
    let linked_user_id = sqlx::query_scalar!(
        "SELECT user_id FROM apple_identities WHERE subject = $1",
        identity.subject,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(user_id) = linked_user_id {
        return Ok(user_id);
    }

    // An account under an unverified address would later be shared with that address's real owner.
    let email = identity.verified_email.as_ref().ok_or_else(|| {
        let message = "The identity token has no verified email address";
        ApiError::new(ErrorCode::InvalidAppleToken, message)
    })?;
    let user_id = find_or_create_user(connection, email).await?;
    sqlx::query!(
        "INSERT INTO apple_identities (subject, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        identity.subject,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(user_id)
}
