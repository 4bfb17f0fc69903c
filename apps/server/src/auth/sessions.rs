//! Sessions and their rotating refresh tokens.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access_token::{AuthenticatedUser, create_access_token};
use crate::{
    crypto::{compute_hmac, generate_token, hash_token},
    error::{ApiResult, ErrorCode},
    realtime::{Event, publish_event},
    state::AppState,
    users::{User, load_user},
};

/// Counted from the last refresh. The app may stay unopened between two yearly dates.
const SESSION_LIFETIME_DAYS: i32 = 400;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TokenPair {
    access_token: String,
    refresh_token: String,
}

pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<Session> {
    let refresh_token = generate_token();
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, refresh_token_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(days => $3))
         RETURNING id",
        user_id,
        hash_token(&refresh_token),
        SESSION_LIFETIME_DAYS,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Session {
        access_token: create_access_token(&state.config.jwt_secret, user_id, session_id)?,
        refresh_token,
        user: load_user(&state.pool, user_id).await?,
    })
}

/// Exchanges `refresh_token` for its successor.
///
/// The successor is derived from the token, so a retry after a lost response yields the same one.
pub async fn rotate_refresh_token(state: &AppState, refresh_token: &str) -> ApiResult<TokenPair> {
    let secret = &state.config.jwt_secret;
    let successor =
        BASE64_URL_SAFE_NO_PAD.encode(compute_hmac(secret, &["refresh-token", refresh_token]));
    let session = sqlx::query!(
        "UPDATE sessions
         SET previous_token_hash = $1, refresh_token_hash = $2,
             expires_at = now() + make_interval(days => $3)
         WHERE (refresh_token_hash = $1 OR previous_token_hash = $1) AND expires_at > now()
         RETURNING id, user_id",
        hash_token(refresh_token),
        hash_token(&successor),
        SESSION_LIFETIME_DAYS,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::Unauthorized)?;
    Ok(TokenPair {
        access_token: create_access_token(secret, session.user_id, session.id)?,
        refresh_token: successor,
    })
}

pub async fn revoke_session(pool: &PgPool, user: AuthenticatedUser) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id)
        .execute(&mut *transaction)
        .await?;
    publish_event(&mut transaction, Event::SessionRevoked { user_id: user.id }).await?;
    transaction.commit().await
}

pub async fn is_session_active(pool: &PgPool, session_id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query!("SELECT id FROM sessions WHERE id = $1", session_id);
    Ok(query.fetch_optional(pool).await?.is_some())
}
