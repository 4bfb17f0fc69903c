use serde_json::json;

use crate::harness::*;

#[tokio::test]
async fn signing_out_everywhere_revokes_every_token_of_the_account() {
    let (server, phone) = TestServer::start_signed_in().await;
    let tablet = server.sign_in("ada@example.com").await;

    phone.delete("/v1/auth/sessions").await.expect_status(204);

    for device in [phone, tablet] {
        device
            .get("/v1/account")
            .await
            .expect_error(401, "unauthorized");
        let body = json!({ "refreshToken": device.refresh_token });
        (server.anonymous.post("/v1/auth/access-tokens", body).await).expect_status(401);
    }
}

#[tokio::test]
async fn signing_out_everywhere_leaves_other_accounts_signed_in() {
    let (server, user) = TestServer::start_signed_in().await;
    let other_user = server.sign_in("ben@example.com").await;

    user.delete("/v1/auth/sessions").await.expect_status(204);

    other_user.get("/v1/account").await.expect_status(200);
}

#[tokio::test]
async fn signing_out_everywhere_closes_the_socket_of_another_device() {
    let (server, phone) = TestServer::start_signed_in().await;
    let tablet = server.sign_in("ada@example.com").await;
    let mut socket = server.open_socket(&tablet).await;

    phone.delete("/v1/auth/sessions").await.expect_status(204);

    assert_eq!(socket.expect_frame("error").await["code"], "unauthorized");
}
