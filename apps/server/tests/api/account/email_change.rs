use std::sync::atomic::Ordering;

use serde_json::json;

use crate::harness::*;

const OLD_EMAIL: &str = "ada@example.com";
const NEW_EMAIL: &str = "lovelace@example.com";

async fn request_code(server: &TestServer, user: &TestUser) -> String {
    let response = user.post("/v1/account/email-codes", json!({ "email": NEW_EMAIL }));
    response.await.expect_status(204);
    server.mailer.get_code(NEW_EMAIL)
}

async fn change_email(user: &TestUser, code: &str) -> ApiResponse {
    (user.put(
        "/v1/account/email",
        json!({ "email": NEW_EMAIL, "code": code }),
    ))
    .await
}

#[tokio::test]
async fn only_the_new_address_signs_in_to_the_account_after_a_change() {
    let server = TestServer::start().await;
    let user = server.sign_in(OLD_EMAIL).await;

    let response = change_email(&user, &request_code(&server, &user).await).await;

    assert_eq!(response.expect_status(200)["email"], NEW_EMAIL);
    assert_eq!(server.sign_in(NEW_EMAIL).await.id, user.id);
    assert_ne!(server.sign_in(OLD_EMAIL).await.id, user.id);
}

#[tokio::test]
async fn the_change_is_announced_to_the_old_address() {
    let server = TestServer::start().await;
    let user = server.sign_in(OLD_EMAIL).await;

    (change_email(&user, &request_code(&server, &user).await).await).expect_status(200);

    let notice = server.mailer.get_mails(OLD_EMAIL).pop().unwrap();
    assert!(notice.body.contains(NEW_EMAIL), "{}", notice.body);
}

#[tokio::test]
async fn an_undeliverable_notice_does_not_block_the_change() {
    let server = TestServer::start().await;
    let user = server.sign_in(OLD_EMAIL).await;
    let code = request_code(&server, &user).await;
    server.mailer.is_failing.store(true, Ordering::SeqCst);

    change_email(&user, &code).await.expect_status(200);
}

#[tokio::test]
async fn a_code_that_another_account_requested_changes_nothing() {
    let server = TestServer::start().await;
    let user = server.sign_in(OLD_EMAIL).await;
    let code = request_code(&server, &server.sign_in("ben@example.com").await).await;

    change_email(&user, &code)
        .await
        .expect_error(401, "invalid_code");

    assert_eq!(user.get("/v1/account").await.body["email"], OLD_EMAIL);
}

#[tokio::test]
async fn an_address_in_use_is_reported_only_to_someone_who_has_its_code() {
    let server = TestServer::start().await;
    server.sign_in(NEW_EMAIL).await;
    let user = server.sign_in(OLD_EMAIL).await;
    let code = request_code(&server, &user).await;

    change_email(&user, "wrong")
        .await
        .expect_error(401, "invalid_code");
    change_email(&user, &code)
        .await
        .expect_error(409, "email_taken");
}

#[tokio::test]
async fn the_current_address_is_refused_as_the_new_one() {
    let server = TestServer::start().await;
    let user = server.sign_in(OLD_EMAIL).await;

    let response = user.post(
        "/v1/account/email-codes",
        json!({ "email": " ADA@example.com" }),
    );

    assert_eq!(
        response.await.expect_error(422, "invalid_value")["field"],
        "email"
    );
}
