//! The boundary between the server and an app store.

use async_trait::async_trait;
use chrono::{DateTime, Months, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::ApiResult;

#[derive(
    Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "plan", rename_all = "lowercase")]
pub enum Plan {
    Monthly,
    Yearly,
    Lifetime,
}

pub struct VerifiedPurchase {
    /// The store's ID of one payment. A renewal has a new ID.
    pub transaction_id: String,
    pub plan: Plan,
    /// `None` for the lifetime plan only.
    pub expires_at: Option<DateTime<Utc>>,
}

impl VerifiedPurchase {
    /// Creates a purchase whose billing period starts now.
    pub fn starting_now(transaction_id: String, plan: Plan) -> Self {
        let expires_at = match plan {
            Plan::Monthly => Some(Utc::now() + Months::new(1)),
            Plan::Yearly => Some(Utc::now() + Months::new(12)),
            Plan::Lifetime => None,
        };
        Self {
            transaction_id,
            plan,
            expires_at,
        }
    }
}

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    /// Fails with `invalid_receipt` unless the store confirms that `receipt` paid for `plan`.
    async fn verify_receipt(&self, plan: Plan, receipt: &str) -> ApiResult<VerifiedPurchase>;
}
