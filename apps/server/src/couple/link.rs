//! The state of a user's couple, and unlinking.

use actix_web::{HttpResponse, delete, get, web};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::invites::{Invite, find_open_invite};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    receipts::Plan,
    state::AppState,
    sync::{SyncTransaction, unshare_all_rows},
    values::Timestamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Couple {
    id: Uuid,
    status: CoupleStatus,
    /// Null while the couple is pending.
    #[schema(required)]
    partner: Option<Partner>,
    /// Null once the couple is active.
    #[schema(required)]
    invite: Option<Invite>,
    /// `none` also after a plan has expired.
    entitlement: Entitlement,
    /// Null for `none` and `lifetime`.
    #[schema(required)]
    entitlement_expires_at: Option<Timestamp>,
    #[schema(required)]
    payer_id: Option<Uuid>,
    /// Whether this server can verify receipts.
    purchases_available: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum CoupleStatus {
    Pending,
    Active,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Partner {
    id: Uuid,
    display_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum Entitlement {
    None,
    Monthly,
    Yearly,
    Lifetime,
}

impl From<Option<Plan>> for Entitlement {
    fn from(plan: Option<Plan>) -> Self {
        match plan {
            None => Self::None,
            Some(Plan::Monthly) => Self::Monthly,
            Some(Plan::Yearly) => Self::Yearly,
            Some(Plan::Lifetime) => Self::Lifetime,
        }
    }
}

/// Returns the active couple, or the pending one of an unexpired invite; 404 without either.
#[utoipa::path(responses((status = 200, body = Couple)))]
#[get("/v1/couple")]
pub async fn get_couple(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<Couple>> {
    let mut connection = state.pool.acquire().await?;
    // The invite is read first, so that a concurrent join cannot hide both states.
    let Some((id, invite)) = find_open_invite(&state, &mut connection, user.id).await? else {
        return Ok(web::Json(
            load_active_couple(&state, &mut connection, user.id).await?,
        ));
    };
    Ok(web::Json(Couple {
        id,
        status: CoupleStatus::Pending,
        partner: None,
        invite: Some(invite),
        entitlement: Entitlement::None,
        entitlement_expires_at: None,
        payer_id: None,
        purchases_available: state.receipt_verifier.is_some(),
    }))
}

pub async fn load_active_couple(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Couple> {
    let couple = sqlx::query!(
        r#"SELECT couple_id AS "id!", users.id AS partner_id, display_name,
                  plan AS "plan: Plan", expires_at, payer_id
           FROM active_couples JOIN users ON users.id = partner_id
           WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(Couple {
        id: couple.id,
        status: CoupleStatus::Active,
        partner: Some(Partner {
            id: couple.partner_id,
            display_name: couple.display_name,
        }),
        invite: None,
        entitlement: couple.plan.into(),
        entitlement_expires_at: couple.expires_at.map(Timestamp),
        payer_id: couple.payer_id,
        purchases_available: state.receipt_verifier.is_some(),
    })
}

/// Unlinks the couple, or withdraws a pending invite. It succeeds without either.
#[utoipa::path(responses((status = 204)))]
#[delete("/v1/couple")]
pub async fn unlink_couple(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    dissolve_couple(&mut transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Ends the user's pending or active couple: all rows become private, and the chat is erased.
pub async fn dissolve_couple(transaction: &mut SyncTransaction) -> sqlx::Result<()> {
    let access = transaction.access;
    let Some(couple_id) = access.couple_id else {
        transaction.notify_members();
        return withdraw_invite(transaction, access.user_id).await;
    };
    unshare_all_rows(transaction).await?;
    sqlx::query!(
        "WITH members AS (DELETE FROM couple_members WHERE couple_id = $1),
              chat AS (DELETE FROM messages WHERE couple_id = $1)
         UPDATE couples SET status = 'dissolved' WHERE id = $1",
        couple_id,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Dissolves the user's pending couple. Its code then counts as expired.
pub async fn withdraw_invite(connection: &mut PgConnection, inviter_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE couples SET status = 'dissolved' WHERE inviter_id = $1 AND status = 'pending'",
        inviter_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
