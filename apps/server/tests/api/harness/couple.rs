use serde_json::{Value, json};

use super::{
    client::{ApiResponse, Client, TestUser, get_string},
    rows::generate_id,
    server::TestServer,
};

impl Client {
    pub async fn create_invite_code(&self) -> String {
        get_string(
            &self
                .post("/v1/couple/invites", json!({}))
                .await
                .expect_status(200),
            "inviteCode",
        )
    }

    pub async fn join_couple(&self, code: &str) -> ApiResponse {
        self.post("/v1/couple/join", json!({ "inviteCode": code }))
            .await
    }

    pub async fn link_with(&self, partner: &Client) {
        partner
            .join_couple(&self.create_invite_code().await)
            .await
            .expect_status(200);
    }

    /// Buys `plan` from the fake store and returns the request body, which can be sent again.
    pub async fn buy_plan(&self, plan: &str) -> Value {
        let purchase =
            json!({ "plan": plan, "receipt": format!("dev-receipt:{plan}:{}", generate_id()) });
        self.post("/v1/couple/purchases", purchase.clone())
            .await
            .expect_status(200);
        purchase
    }

    pub async fn unlink_couple(&self) {
        self.delete("/v1/couple").await.expect_status(204);
    }
}

impl TestServer {
    pub async fn start_with_paid_couple() -> (Self, TestUser, TestUser) {
        let server = Self::start().await;
        let (ada, ben) = server.create_paid_couple().await;
        (server, ada, ben)
    }

    /// Links ada@example.com and ben@example.com, without a plan.
    pub async fn create_unpaid_couple(&self) -> (TestUser, TestUser) {
        let ada = self.sign_in("ada@example.com").await;
        let ben = self.sign_in("ben@example.com").await;
        ada.link_with(&ben).await;
        (ada, ben)
    }

    /// Links ada@example.com and ben@example.com. The first pays for a monthly plan.
    pub async fn create_paid_couple(&self) -> (TestUser, TestUser) {
        let (ada, ben) = self.create_unpaid_couple().await;
        ada.buy_plan("monthly").await;
        (ada, ben)
    }

    pub async fn expire_plans(&self) {
        self.execute_sql("UPDATE purchases SET expires_at = now() WHERE plan <> 'lifetime'")
            .await;
    }
}
