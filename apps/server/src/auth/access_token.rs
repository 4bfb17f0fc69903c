//! Short-lived JWTs and the extractors that check them.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web};
use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc, serde::ts_seconds};
use futures_util::future::LocalBoxFuture;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::sessions::is_session_active;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

/// The claims of a valid access token whose session is active.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct AuthenticatedUser {
    #[serde(rename = "sub")]
    pub id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

/// `None` without an `Authorization` header. Unlike `Option<AuthenticatedUser>`, it answers an
/// invalid token with 401.
pub struct OptionalUser(pub Option<AuthenticatedUser>);

pub fn create_access_token(secret: &str, user_id: Uuid, session_id: Uuid) -> ApiResult<String> {
    let expires_at = Utc::now() + ACCESS_TOKEN_LIFETIME;
    let claims = AuthenticatedUser {
        id: user_id,
        session_id,
        expires_at,
    };
    let token = EncodingKey::from_secret(secret.as_bytes())
        .and_then(|key| jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &key));
    Ok(token.context("cannot sign an access token")?)
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedUser> {
    let mut validation = Validation::new(Algorithm::HS256);
    validation.leeway = 0;
    let user: AuthenticatedUser = DecodingKey::from_secret(state.config.jwt_secret.as_bytes())
        .and_then(|key| jsonwebtoken::decode(token, &key, &validation))
        .map_err(|_| ErrorCode::Unauthorized)?
        .claims;
    if !is_session_active(&state.pool, user.session_id).await? {
        return Err(ErrorCode::Unauthorized.into());
    }
    Ok(user)
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<Option<AuthenticatedUser>> {
    let Some(authorization) = request.headers().get(header::AUTHORIZATION) else {
        return Ok(None);
    };
    let (_, token) = (authorization.to_str().unwrap_or_default().split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .ok_or(ErrorCode::Unauthorized)?;
    let state = request
        .app_data::<web::Data<AppState>>()
        .context("AppState is not registered")?;
    authenticate_token(state, token).await.map(Some)
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async { Ok(user.await?.ok_or(ErrorCode::Unauthorized)?) })
    }
}

impl FromRequest for OptionalUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async { user.await.map(Self) })
    }
}
