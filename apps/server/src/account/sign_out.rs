use actix_web::{HttpResponse, delete, web};

use crate::{
    auth::AuthenticatedUser,
    error::ApiResult,
    realtime::{Event, publish_event},
    state::AppState,
};

/// Revokes every session of the account, the caller's included.
#[utoipa::path(responses((status = 204)))]
#[delete("/v1/auth/sessions")]
pub async fn sign_out_everywhere(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", user.id)
        .execute(&mut *transaction)
        .await?;
    publish_event(&mut transaction, Event::SessionRevoked { user_id: user.id }).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
