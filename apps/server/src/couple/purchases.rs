//! Purchases, from which a couple's entitlement is derived.

use actix_web::{post, web};
use anyhow::Context;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::link::{Couple, load_active_couple};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    json::JsonBody,
    receipts::{Plan, VerifiedPurchase},
    state::AppState,
    sync::SyncTransaction,
    values::{EmailAddress, Receipt},
};

#[derive(Deserialize, ToSchema)]
struct PurchaseRequest {
    plan: Plan,
    receipt: Receipt,
}

/// Applies a store receipt to the active couple. Sending a receipt again restores its plan.
#[utoipa::path(request_body = PurchaseRequest, responses((status = 200, body = Couple)))]
#[post("/v1/couple/purchases")]
pub async fn create_purchase(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    JsonBody(body): JsonBody<PurchaseRequest>,
) -> ApiResult<web::Json<Couple>> {
    let verifier = state
        .receipt_verifier
        .as_ref()
        .ok_or(ErrorCode::PurchasesUnavailable)?;
    let purchase = verifier.verify_receipt(body.plan, &body.receipt).await?;
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    record_purchase(&mut transaction, &purchase).await?;
    let couple = load_active_couple(&state, &mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(web::Json(couple))
}

/// Moves the user's unexpired monthly and yearly plans to the active couple, without a receipt.
#[utoipa::path(responses((status = 200, body = Couple)))]
#[post("/v1/couple/purchases/restore")]
pub async fn restore_purchases(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<Couple>> {
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    if apply_purchases(&mut transaction, None).await? == 0 && !transaction.access.is_entitled {
        return Err(ErrorCode::NothingToRestore.into());
    }
    let couple = load_active_couple(&state, &mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(web::Json(couple))
}

/// Records a purchase without a store, for the active couple of the account with `email`.
pub async fn grant_entitlement(
    pool: &PgPool,
    email: &EmailAddress,
    plan: Plan,
) -> anyhow::Result<()> {
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email.as_str())
        .fetch_optional(pool)
        .await?
        .with_context(|| format!("no account has the email {}", email.as_str()))?;
    let purchase = VerifiedPurchase::starting_now(format!("grant:{}", Uuid::new_v4()), plan);
    let mut transaction = SyncTransaction::begin(pool, user_id).await?;
    record_purchase(&mut transaction, &purchase).await?;
    Ok(transaction.commit().await?)
}

/// A known transaction keeps its payer and its expiry, so replaying a receipt extends nothing.
async fn record_purchase(
    transaction: &mut SyncTransaction,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    let access = transaction.access;
    let couple_id = access.couple_id.ok_or(ErrorCode::NotLinked)?;
    let stored = sqlx::query!(
        "INSERT INTO purchases (transaction_id, payer_id, couple_id, plan, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (transaction_id) DO UPDATE SET plan = purchases.plan
         RETURNING payer_id, couple_id",
        purchase.transaction_id,
        access.user_id,
        couple_id,
        purchase.plan as _,
        purchase.expires_at,
    )
    .fetch_one(&mut **transaction)
    .await?;
    if stored.payer_id != Some(access.user_id) && stored.couple_id != Some(couple_id) {
        return Err(ErrorCode::ReceiptUsed.into());
    }
    if apply_purchases(transaction, Some(&purchase.transaction_id)).await? == 0 {
        return Err(ErrorCode::PurchaseExpired.into());
    }
    Ok(())
}

/// Attaches the purchase `transaction_id`, or else all of the user's, to the active couple, and
/// returns how many are valid there. A lifetime plan is valid only in the couple that bought it.
async fn apply_purchases(
    transaction: &mut SyncTransaction,
    transaction_id: Option<&str>,
) -> ApiResult<u64> {
    let access = transaction.access;
    let couple_id = access.couple_id.ok_or(ErrorCode::NotLinked)?;
    let result = sqlx::query!(
        "UPDATE purchases SET couple_id = $1
         WHERE (payer_id = $2 OR couple_id = $1)
           AND ($3::text IS NULL OR transaction_id = $3)
           AND (expires_at > now() OR (plan = 'lifetime' AND couple_id = $1))",
        couple_id,
        access.user_id,
        transaction_id,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.notify_members();
    if !access.is_entitled {
        transaction.reset_replicas(access.get_member_ids());
    }
    Ok(result.rows_affected())
}
