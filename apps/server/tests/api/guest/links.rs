//! The preference and invite pages, the app link files, and unknown paths.

use futures_util::future::join_all;
use serde_json::json;

use super::fixture::*;
use crate::harness::*;

/// Returns the owner, the `preference-shares` row and the page's path.
async fn share_preferences(server: &TestServer) -> (TestUser, TestRow, String) {
    let owner = server.sign_in("sam@example.com").await;
    let person = owner
        .create_row("people", json!({ "birthday": "1961-01-19" }))
        .await;
    let parent = json!({ "personId": person.id });
    for resource in ["preferences", "gift-ideas", "promises"] {
        owner.create_row(resource, parent.clone()).await;
    }
    let share = owner.create_row("preference-shares", parent).await;
    let path = format!("/p/{}", get_string(&share.body, "token"));
    (owner, share, path)
}

async fn create_invite_code(server: &TestServer) -> String {
    let inviter = server.sign_in("sam@example.com").await;
    inviter
        .patch("/v1/account", json!({ "displayName": "Samira" }))
        .await;
    let invite = inviter.post("/v1/couple/invites", json!({})).await;
    get_string(&invite.expect_status(200), "inviteCode")
}

#[tokio::test]
async fn a_preference_link_shows_the_name_and_preferences_only() {
    let server = TestServer::start().await;
    let (_, _, path) = share_preferences(&server).await;

    let html = get_html(&server, &path, 200).await;

    assert_contains(&html, ">Ada<");
    assert_contains(&html, ">Tea<");
    for private_text in ["Teapot", "Scarf", "1961", "friend"] {
        assert_omits(&html, private_text);
    }
}

#[tokio::test]
async fn a_preference_page_keeps_markup_and_script_links_as_text() {
    let server = TestServer::start().await;
    let (owner, share, path) = share_preferences(&server).await;
    let link = json!({
        "personId": share["personId"], "kind": "link", "label": "<b>", "value": "javascript:a()",
    });
    owner.create_row("preferences", link).await;

    let html = get_html(&server, &path, 200).await;

    assert_contains(&html, "<bdi>&#60;b&#62;: javascript:a()</bdi>");
    assert_omits(&html, "<a ");
}

#[tokio::test]
async fn a_revoked_preference_link_is_unavailable() {
    let server = TestServer::start().await;
    let (owner, share, path) = share_preferences(&server).await;

    owner.update_row(&share, json!({ "revoked": true })).await;

    assert_contains(&get_html(&server, &path, 404).await, "Link unavailable");
}

#[tokio::test]
async fn a_preference_token_opens_no_wishlist() {
    let server = TestServer::start().await;
    let (_, _, path) = share_preferences(&server).await;

    let html = get_html(&server, &path.replace("/p/", "/w/"), 404).await;

    assert_contains(&html, "List unavailable");
}

#[tokio::test]
async fn the_invite_page_names_the_inviter_and_opens_the_app() {
    let server = TestServer::start().await;
    let code = create_invite_code(&server).await;

    let html = get_html(&server, &format!("/join/{}", code.to_lowercase()), 200).await;

    assert_contains(&html, "Samira");
    assert_contains(&html, &format!(r#"href="keepdear://join/{code}""#));
}

#[tokio::test]
async fn an_expired_invite_says_code_expired_and_names_nobody() {
    let server = TestServer::start().await;
    let code = create_invite_code(&server).await;
    server
        .execute_sql("UPDATE couples SET invite_expires_at = now()")
        .await;

    let html = get_html(&server, &format!("/join/{code}"), 409).await;

    assert_contains(&html, "Code expired");
    assert_omits(&html, "Samira");
}

#[tokio::test]
async fn a_used_invite_says_so() {
    let server = TestServer::start().await;
    let code = create_invite_code(&server).await;
    let invitee = server.sign_in("jo@example.com").await;
    invitee
        .post("/v1/couple/join", json!({ "inviteCode": code }))
        .await;

    let html = get_html(&server, &format!("/join/{code}"), 409).await;

    assert_contains(&html, "Code already used");
}

#[tokio::test]
async fn invite_pages_are_rate_limited() {
    let server = TestServer::start().await;
    let code = create_invite_code(&server).await;
    join_all((0..120).map(|_| get_html(&server, "/join/000000", 404))).await;

    let html = get_html(&server, &format!("/join/{code}"), 429).await;

    assert_contains(&html, "Too many tries");
}

#[tokio::test]
async fn the_association_files_name_the_configured_apps() {
    let variables = [
        ("IOS_APP_ID", "TEAM.app.keepdear"),
        ("ANDROID_PACKAGE", "app.keepdear"),
        ("ANDROID_CERT_SHA256", "AB:CD"),
    ];
    let server = TestServer::start_with(&variables, |_| {}).await;

    let apple = server
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await;
    let android = server.anonymous.get("/.well-known/assetlinks.json").await;

    assert_eq!(
        apple.body["applinks"]["details"][0]["appIDs"],
        json!(["TEAM.app.keepdear"])
    );
    assert_eq!(android.body[0]["target"]["package_name"], "app.keepdear");
    assert_eq!(
        android.body[0]["target"]["sha256_cert_fingerprints"],
        json!(["AB:CD"])
    );
}

#[tokio::test]
async fn the_association_files_are_absent_without_configuration() {
    let server = TestServer::start().await;

    for name in ["apple-app-site-association", "assetlinks.json"] {
        let response = server.anonymous.get(&format!("/.well-known/{name}")).await;
        response.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn an_unknown_path_is_a_page_for_browsers_and_json_for_other_clients() {
    let server = TestServer::start().await;

    assert_contains(&get_html(&server, "/unknown", 404).await, "Page not found");
    server
        .anonymous
        .get("/unknown")
        .await
        .expect_error(404, "not_found");
}
