use actix_web::{HttpResponse, delete, web};

use crate::{
    auth::{AuthenticatedUser, CodePurpose},
    couple::dissolve_couple,
    error::ApiResult,
    realtime::{Event, publish_event},
    state::AppState,
    sync::SyncTransaction,
};

/// Deletes the account with its rows, photos, sessions and links, and dissolves its couple.
#[utoipa::path(responses((status = 204)))]
#[delete("/v1/account")]
pub async fn delete_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    dissolve_couple(&mut transaction).await?;

    let wishlist_ids = sqlx::query_scalar!(
        "SELECT id FROM rows JOIN wishlists USING (id) WHERE owner_id = $1",
        user.id
    )
    .fetch_all(&mut *transaction)
    .await?;
    for wishlist_id in wishlist_ids {
        publish_event(&mut transaction, Event::WishlistChanged { wishlist_id }).await?;
    }
    publish_event(&mut transaction, Event::SessionRevoked { user_id: user.id }).await?;

    // Foreign keys cascade to every other table, and leave the photo files to the cleanup task.
    sqlx::query!(
        "WITH account AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM verification_codes WHERE email = (SELECT email FROM account) OR purpose = $2",
        user.id,
        CodePurpose::EmailChange { user_id: user.id }.get_key(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
