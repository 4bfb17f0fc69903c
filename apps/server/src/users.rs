//! The signed-in user's account record.

use actix_web::{get, patch, web};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    json::JsonBody,
    resources::get_profile_id,
    state::AppState,
    sync::SyncTransaction,
    values::{EmailAddress, Timestamp, Title},
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_account).service(update_account);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    /// Empty until the user sets it.
    pub display_name: String,
    pub created_at: Timestamp,
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    let query = sqlx::query_as!(
        User,
        "SELECT id, email, display_name, created_at FROM users WHERE id = $1",
        user_id,
    );
    Ok(query
        .fetch_optional(executor)
        .await?
        .ok_or(ErrorCode::Unauthorized)?)
}

/// Returns the ID of the account with `email`, which is created on first use.
pub async fn find_or_create_user(
    connection: &mut PgConnection,
    email: &EmailAddress,
) -> sqlx::Result<Uuid> {
    let new_id = Uuid::new_v4();
    // A partner can compute the ID of the profile row, so a tombstone reserves it for its owner.
    sqlx::query_scalar!(
        "WITH account AS (
             INSERT INTO users (id, email) VALUES ($1, $2)
             ON CONFLICT (email) DO UPDATE SET display_name = users.display_name
             RETURNING id
         ), counter AS (
             INSERT INTO sync_counters (user_id) SELECT id FROM account WHERE id = $1
         ), profile AS (
             INSERT INTO rows (id, resource, owner_id, deleted, created_at, updated_at)
             SELECT $3, 'people', id, true, 'epoch', 'epoch' FROM account WHERE id = $1
         )
         SELECT id FROM account",
        new_id,
        email.as_str(),
        get_profile_id(new_id),
    )
    .fetch_one(connection)
    .await
}

#[utoipa::path(responses((status = 200, body = User)))]
#[get("/v1/account")]
async fn get_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<User>> {
    Ok(web::Json(load_user(&state.pool, user.id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountUpdate {
    display_name: Title,
}

#[utoipa::path(request_body = AccountUpdate, responses((status = 200, body = User)))]
#[patch("/v1/account")]
async fn update_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    JsonBody(update): JsonBody<AccountUpdate>,
) -> ApiResult<web::Json<User>> {
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1",
        user.id,
        update.display_name.trim()
    )
    .execute(&mut *transaction)
    .await?;
    let account = load_user(&mut *transaction, user.id).await?;
    transaction.notify_members();
    transaction.commit().await?;
    Ok(web::Json(account))
}
