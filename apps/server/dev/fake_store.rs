//! Verifies the receipts of the app's fake store: `dev-receipt:<plan>:<purchase id>`.

use async_trait::async_trait;
use clap::ValueEnum;
use keepdear_server::{
    error::{ApiResult, ErrorCode},
    receipts::{Plan, ReceiptVerifier, VerifiedPurchase},
};

pub struct FakeReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(&self, plan: Plan, receipt: &str) -> ApiResult<VerifiedPurchase> {
        let fields = receipt
            .strip_prefix("dev-receipt:")
            .and_then(|fields| fields.split_once(':'));
        match fields {
            Some((plan_name, id))
                if Plan::from_str(plan_name, false) == Ok(plan)
                    && (1..=200).contains(&id.len()) =>
            {
                Ok(VerifiedPurchase::starting_now(receipt.to_owned(), plan))
            }
            _ => Err(ErrorCode::InvalidReceipt.into()),
        }
    }
}
