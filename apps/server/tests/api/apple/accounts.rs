//! Which account an Apple identity signs in to.

use serde_json::json;

use super::Fixture;
use crate::harness::*;

#[tokio::test]
async fn a_private_relay_address_gets_a_working_account() {
    let fixture = Fixture::start().await;
    let email = "k7x2@privaterelay.appleid.com";
    let claims = json!({ "email": email, "email_verified": "true", "is_private_email": "true" });

    let session = fixture.sign_in(claims).await.expect_status(200);

    let user = TestUser::from_session(&fixture.server.url, &session);
    assert_eq!(
        user.get("/v1/account").await.expect_status(200)["email"],
        email
    );
    user.create_row("people", json!({})).await;
}

#[tokio::test]
async fn the_name_of_the_first_sign_in_is_kept() {
    let fixture = Fixture::start().await;
    for display_name in [json!("Ada Lovelace"), json!(null), json!("Another name")] {
        let name_field = json!({ "displayName": display_name });
        let body = merge_fields(fixture.create_request(json!({})), name_field);

        let session = fixture.send_request(body).await.expect_status(200);

        assert_eq!(session["user"]["displayName"], "Ada Lovelace");
    }
}

#[tokio::test]
async fn a_verified_email_joins_the_existing_account() {
    let fixture = Fixture::start().await;
    let user = fixture.server.sign_in("ada@example.com").await;

    let response = fixture.sign_in(json!({ "email": "Ada@Example.com" })).await;

    assert_eq!(response.expect_status(200)["user"]["id"], user.id);
}

#[tokio::test]
async fn an_unverified_email_neither_joins_nor_creates_an_account() {
    let fixture = Fixture::start().await;
    fixture.server.sign_in("ada@example.com").await;
    for claims in [
        json!({ "email_verified": false }),
        json!({ "email_verified": "false" }),
        json!({ "email_verified": null }),
        json!({ "email_verified": false, "email": "new@example.com" }),
        json!({ "email": null }),
    ] {
        fixture
            .sign_in(claims)
            .await
            .expect_error(401, "invalid_apple_token");
    }
}

#[tokio::test]
async fn the_subject_identifies_the_account_after_its_apple_email_changes() {
    let fixture = Fixture::start().await;
    let first_session = fixture.sign_in(json!({})).await.expect_status(200);

    for email in [json!("new@example.com"), json!(null)] {
        let response = fixture.sign_in(json!({ "email": email })).await;

        assert_eq!(response.expect_status(200)["user"], first_session["user"]);
    }
}

#[tokio::test]
async fn signing_in_after_deleting_the_account_creates_a_new_one() {
    let fixture = Fixture::start().await;
    let session = fixture.sign_in(json!({})).await.expect_status(200);
    let user = TestUser::from_session(&fixture.server.url, &session);
    user.delete("/v1/account").await.expect_status(204);

    let response = fixture.sign_in(json!({})).await;

    assert_ne!(response.expect_status(200)["user"]["id"], user.id);
}
