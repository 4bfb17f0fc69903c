//! Purchases and the entitlement.

use serde_json::{Value, json};

use crate::harness::*;

const PURCHASES: &str = "/v1/couple/purchases";
const RESTORE: &str = "/v1/couple/purchases/restore";

async fn get_couple(user: &Client) -> Value {
    user.get("/v1/couple").await.expect_status(200)
}

/// Returns a payer who bought `plan` in an earlier couple and is now in an unpaid one.
async fn start_in_second_couple(plan: &str) -> (TestServer, TestUser, Value) {
    let server = TestServer::start().await;
    let (payer, _) = server.create_unpaid_couple().await;
    let purchase = payer.buy_plan(plan).await;
    payer.unlink_couple().await;
    payer
        .link_with(&server.sign_in("cam@example.com").await.client)
        .await;
    assert_eq!(get_couple(&payer).await["entitlement"], "none");
    (server, payer, purchase)
}

#[tokio::test]
async fn one_purchase_unlocks_couple_features_for_both_partners() {
    let server = TestServer::start().await;
    let (payer, partner) = server.create_unpaid_couple().await;
    let paths = ["/v1/couple/messages", "/v1/couple/partner"];
    for path in paths {
        payer
            .get(path)
            .await
            .expect_error(403, "entitlement_required");
        partner
            .get(path)
            .await
            .expect_error(403, "entitlement_required");
    }

    payer.buy_plan("monthly").await;

    let couple = get_couple(&partner).await;
    assert_eq!(
        [&couple["entitlement"], &couple["payerId"]],
        ["monthly", &payer.id]
    );
    for path in paths {
        partner.get(path).await.expect_status(200);
    }
    let reply = server
        .open_socket(&partner)
        .await
        .send_message(json!({ "body": "Thanks" }))
        .await;
    assert_eq!(reply["type"], "ack");
}

#[tokio::test]
async fn expiry_hides_the_partners_rows_and_a_new_purchase_returns_them() {
    let (server, payer, partner) = TestServer::start_with_paid_couple().await;
    payer
        .create_row("goals", json!({ "visibility": "shared" }))
        .await;
    let mut replica = partner.pull_snapshot().await;

    server.expire_plans().await;
    assert_eq!(replica.pull_page(&partner).await["reset"], true);
    assert_eq!(replica.rows.len(), 0);

    partner.buy_plan("yearly").await;
    assert_eq!(replica.pull_page(&partner).await["reset"], true);
    assert_eq!(replica.rows.len(), 1);
}

#[tokio::test]
async fn a_shorter_plan_does_not_replace_a_longer_one() {
    let server = TestServer::start().await;
    let (payer, partner) = server.create_unpaid_couple().await;

    payer.buy_plan("lifetime").await;
    partner.buy_plan("monthly").await;

    let couple = get_couple(&payer).await;
    assert_eq!(
        [&couple["entitlement"], &couple["entitlementExpiresAt"]],
        [&json!("lifetime"), &Value::Null]
    );
}

#[tokio::test]
async fn a_purchase_needs_an_active_couple() {
    let (_server, user) = TestServer::start_signed_in().await;

    let response = user
        .post(
            PURCHASES,
            json!({ "plan": "monthly", "receipt": "dev-receipt:monthly:1" }),
        )
        .await;

    response.expect_error(409, "not_linked");
}

#[tokio::test]
async fn a_receipt_for_another_plan_is_refused() {
    let server = TestServer::start().await;
    let (user, _) = server.create_unpaid_couple().await;

    let response = user
        .post(
            PURCHASES,
            json!({ "plan": "lifetime", "receipt": "dev-receipt:monthly:1" }),
        )
        .await;

    response.expect_error(422, "invalid_receipt");
}

#[tokio::test]
async fn replaying_a_receipt_neither_extends_nor_revives_its_plan() {
    let server = TestServer::start().await;
    let (payer, _) = server.create_unpaid_couple().await;
    let purchase = payer.buy_plan("monthly").await;
    let couple = get_couple(&payer).await;

    assert_eq!(
        payer
            .post(PURCHASES, purchase.clone())
            .await
            .expect_status(200),
        couple
    );
    server.expire_plans().await;
    payer
        .post(PURCHASES, purchase)
        .await
        .expect_error(409, "purchase_expired");
}

#[tokio::test]
async fn another_couple_cannot_use_a_receipt() {
    let (server, _, purchase) = start_in_second_couple("yearly").await;
    let former_partner = server.sign_in("ben@example.com").await;
    former_partner
        .link_with(&server.sign_in("eve@example.com").await.client)
        .await;

    former_partner
        .post(PURCHASES, purchase)
        .await
        .expect_error(409, "receipt_used");
    former_partner
        .post(RESTORE, json!({}))
        .await
        .expect_error(409, "nothing_to_restore");
}

#[tokio::test]
async fn the_payer_restores_an_unexpired_plan_in_a_new_couple_with_its_receipt() {
    let (_server, payer, purchase) = start_in_second_couple("yearly").await;

    assert_eq!(
        payer.post(PURCHASES, purchase).await.expect_status(200)["entitlement"],
        "yearly"
    );
}

#[tokio::test]
async fn the_payer_restores_an_unexpired_plan_in_a_new_couple_without_a_receipt() {
    let (_server, payer, _) = start_in_second_couple("monthly").await;

    assert_eq!(
        payer.post(RESTORE, json!({})).await.expect_status(200)["entitlement"],
        "monthly"
    );
}

#[tokio::test]
async fn a_lifetime_plan_ends_with_its_couple() {
    let (_server, payer, purchase) = start_in_second_couple("lifetime").await;

    payer
        .post(PURCHASES, purchase)
        .await
        .expect_error(409, "purchase_expired");
    payer
        .post(RESTORE, json!({}))
        .await
        .expect_error(409, "nothing_to_restore");
}

#[tokio::test]
async fn a_forged_receipt_unlocks_nothing_on_the_production_binary() {
    let server = TestServer::start().await;
    let (user, _) = server.create_unpaid_couple().await;
    let process = ServerProcess::start(&mut server.build_command()).await;
    let user = process.connect_as(&user);

    let response = user
        .post(
            PURCHASES,
            json!({ "plan": "lifetime", "receipt": "dev-receipt:lifetime:1" }),
        )
        .await;

    response.expect_error(503, "purchases_unavailable");
    assert_eq!(get_couple(&user).await["purchasesAvailable"], false);
    user.get("/v1/couple/messages")
        .await
        .expect_error(403, "entitlement_required");
}

async fn run_grant_command(server: &TestServer, email: &str) -> std::process::Output {
    let arguments = ["grant-entitlement", "--email", email, "--plan", "yearly"];
    server
        .build_command()
        .env_clear()
        .env("DATABASE_URL", &server.database.url)
        .args(arguments)
        .output()
        .await
        .unwrap()
}

#[tokio::test]
async fn the_operator_command_unlocks_a_couple_live() {
    let server = TestServer::start().await;
    let (_, partner) = server.create_unpaid_couple().await;
    let mut socket = server.open_socket(&partner).await;

    let output = run_grant_command(&server, "Ada@example.com").await;

    assert!(output.status.success(), "{output:?}");
    socket.expect_frame("sync:changed").await;
    assert_eq!(get_couple(&partner).await["entitlement"], "yearly");
}

#[tokio::test]
async fn the_operator_command_explains_why_it_cannot_grant() {
    let (server, _) = TestServer::start_signed_in().await;
    let cases = [
        ("eve@example.com", "no account"),
        ("ada@example.com", "not in an active couple"),
    ];
    for (email, expected) in cases {
        let output = run_grant_command(&server, email).await;
        assert_eq!(output.status.code(), Some(1));
        assert!(
            String::from_utf8_lossy(&output.stderr).contains(expected),
            "{output:?}"
        );
    }
}
