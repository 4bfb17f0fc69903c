//! Linking, unlinking and the partner profile.

use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::*;

async fn start_with_invite() -> (TestServer, TestUser, TestUser, String) {
    let (server, inviter) = TestServer::start_signed_in().await;
    let invitee = server.sign_in("ben@example.com").await;
    let code = inviter.create_invite_code().await;
    (server, inviter, invitee, code)
}

fn count_successes(responses: Vec<ApiResponse>) -> usize {
    assert!(
        responses
            .iter()
            .all(|response| [200, 409].contains(&response.status)),
        "{responses:?}"
    );
    responses
        .iter()
        .filter(|response| response.status == 200)
        .count()
}

#[tokio::test]
async fn a_solo_user_has_no_couple() {
    let (_server, user) = TestServer::start_signed_in().await;

    user.get("/v1/couple").await.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_pending_couple_shows_its_invite() {
    let (server, inviter, _, code) = start_with_invite().await;

    let couple = inviter.get("/v1/couple").await.expect_status(200);

    assert!(regex::Regex::new("^[A-Z0-9]{6}$").unwrap().is_match(&code));
    assert_eq!(couple["status"], "pending");
    assert_eq!(
        couple["invite"]["inviteUrl"],
        format!("{}/join/{code}", server.url)
    );
}

#[tokio::test]
async fn inviting_again_keeps_an_unexpired_code() {
    let (_server, inviter, _, code) = start_with_invite().await;

    assert_eq!(inviter.create_invite_code().await, code);
}

#[tokio::test]
async fn an_invite_names_its_inviter() {
    let (_server, inviter, invitee, code) = start_with_invite().await;
    inviter
        .patch("/v1/account", json!({ "displayName": "Ada" }))
        .await
        .expect_status(200);

    let preview = invitee
        .get(&format!("/v1/couple/invites/{code}"))
        .await
        .expect_status(200);

    assert_eq!(preview, json!({ "inviterName": "Ada" }));
}

#[tokio::test]
async fn a_code_is_accepted_in_lowercase_with_spaces() {
    let (_server, inviter, invitee, code) = start_with_invite().await;

    let typed_code = format!(" {} {} ", &code[..3], &code[3..]).to_lowercase();
    let couple = invitee.join_couple(&typed_code).await.expect_status(200);

    assert_eq!(
        [&couple["status"], &couple["partner"]["id"]],
        ["active", &inviter.id]
    );
}

#[tokio::test]
async fn a_code_expires_after_24_hours_and_a_new_invite_replaces_it() {
    let (server, inviter, invitee, code) = start_with_invite().await;
    server
        .execute_sql(
            "UPDATE couples SET invite_expires_at = invite_expires_at - interval '24 hours'",
        )
        .await;

    invitee
        .join_couple(&code)
        .await
        .expect_error(409, "invite_expired");
    invitee
        .join_couple(&inviter.create_invite_code().await)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_withdrawn_code_counts_as_expired() {
    let (_server, inviter, invitee, code) = start_with_invite().await;
    inviter.unlink_couple().await;

    invitee
        .join_couple(&code)
        .await
        .expect_error(409, "invite_expired");
}

#[tokio::test]
async fn a_code_cannot_be_used_by_its_creator() {
    let (_server, inviter, _, code) = start_with_invite().await;

    inviter
        .join_couple(&code)
        .await
        .expect_error(409, "own_invite");
}

#[tokio::test]
async fn a_code_works_once_also_after_unlinking() {
    let (_server, _, invitee, code) = start_with_invite().await;
    invitee.join_couple(&code).await.expect_status(200);
    invitee.unlink_couple().await;

    invitee
        .join_couple(&code)
        .await
        .expect_error(409, "invite_used");
}

#[tokio::test]
async fn a_linked_user_can_neither_invite_nor_join() {
    let (server, user, _) = TestServer::start_with_paid_couple().await;
    let code = server
        .sign_in("eve@example.com")
        .await
        .create_invite_code()
        .await;

    user.join_couple(&code)
        .await
        .expect_error(409, "already_linked");
    user.post("/v1/couple/invites", json!({}))
        .await
        .expect_error(409, "already_linked");
}

#[tokio::test]
async fn guessing_codes_is_rate_limited() {
    let (_server, _, invitee, code) = start_with_invite().await;
    for _ in 0..15 {
        invitee
            .join_couple("0\0")
            .await
            .expect_error(404, "not_found");
    }

    invitee
        .get(&format!("/v1/couple/invites/{code}"))
        .await
        .expect_error(429, "rate_limited");
    invitee
        .join_couple(&code)
        .await
        .expect_error(429, "rate_limited");
}

async fn sign_in_users(server: &TestServer, count: usize) -> Vec<TestUser> {
    let emails: Vec<String> = (0..count)
        .map(|_| format!("{}@example.com", generate_id()))
        .collect();
    join_all(emails.iter().map(|email| server.sign_in(email))).await
}

#[tokio::test]
async fn one_of_several_users_who_race_for_a_code_joins() {
    let (server, _, _, code) = start_with_invite().await;
    let users = sign_in_users(&server, 8).await;

    let responses = join_all(users.iter().map(|user| user.join_couple(&code))).await;

    assert_eq!(count_successes(responses), 1);
}

#[tokio::test]
async fn a_user_who_races_for_several_codes_joins_once() {
    let (server, user) = TestServer::start_signed_in().await;
    let inviters = sign_in_users(&server, 8).await;
    let codes = join_all(inviters.iter().map(|inviter| inviter.create_invite_code())).await;

    let responses = join_all(codes.iter().map(|code| user.join_couple(code))).await;

    assert_eq!(count_successes(responses), 1);
}

#[tokio::test]
async fn users_who_join_each_others_codes_at_once_form_one_couple() {
    let server = TestServer::start().await;
    for user_count in [2, 3, 2, 3] {
        let users = sign_in_users(&server, user_count).await;
        let mut codes = join_all(users.iter().map(|user| user.create_invite_code())).await;
        codes.rotate_left(1);

        let responses = join_all(
            users
                .iter()
                .zip(&codes)
                .map(|(user, code)| user.join_couple(code)),
        )
        .await;

        assert_eq!(count_successes(responses), 1);
    }
}

#[tokio::test]
async fn unlinking_removes_the_shared_calendar_from_the_partners_replica() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let event = owner
        .create_row("date-events", json!({ "visibility": "shared" }))
        .await;
    let mut replica = partner.pull_snapshot().await;
    assert!(replica.rows.contains_key(&event.id));

    owner.unlink_couple().await;

    assert_eq!(replica.pull_page(&partner).await["reset"], true);
    assert_eq!(replica.rows.len(), 0);
}

#[tokio::test]
async fn unlinking_makes_rows_private_and_clears_assignments_across_the_couple() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let delegated = owner
        .create_row("tasks", json!({ "assigneeId": partner.id }))
        .await;
    let own = owner
        .create_row(
            "tasks",
            json!({ "assigneeId": owner.id, "visibility": "shared" }),
        )
        .await;

    partner.unlink_couple().await;

    let rows = owner.pull_snapshot().await.rows;
    assert_eq!(
        rows[&delegated.id],
        merge_fields(
            delegated.body,
            json!({ "visibility": "private", "assigneeId": null })
        )
    );
    assert_eq!(
        rows[&own.id],
        merge_fields(own.body, json!({ "visibility": "private" }))
    );
}

#[tokio::test]
async fn a_task_queued_for_a_former_partner_is_stored_unassigned() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    partner.unlink_couple().await;

    let task = owner
        .create_row("tasks", json!({ "assigneeId": partner.id }))
        .await;

    assert_eq!(task["assigneeId"], Value::Null);
}

#[tokio::test]
async fn a_later_partner_sees_nothing_from_an_earlier_couple_even_if_writes_raced_the_unlinking() {
    let (server, owner, partner) = TestServer::start_with_paid_couple().await;
    server
        .open_socket(&owner)
        .await
        .send_message(json!({ "body": "Hello" }))
        .await;
    tokio::join!(
        owner.create_row_of_each_resource("shared"),
        owner.create_row_of_each_resource("shared"),
        partner.unlink_couple()
    );

    let later_partner = server.sign_in("cam@example.com").await;
    owner.link_with(&later_partner).await;
    later_partner.buy_plan("yearly").await;

    assert_eq!(later_partner.pull_snapshot().await.rows.len(), 0);
    assert_eq!(
        later_partner
            .get("/v1/couple/messages")
            .await
            .expect_status(200)["messages"],
        json!([])
    );
}

fn get_profile_path(user: &TestUser) -> String {
    format!(
        "/v1/people/{}",
        Uuid::new_v5(&user.id.parse().unwrap(), b"profile")
    )
}

async fn create_profile(user: &TestUser) -> Value {
    let fields = json!({ "name": "Ada L.", "birthday": "1990-07-12", "isProfile": true, "visibility": "shared" });
    user.put(&get_profile_path(user), create_body("people", fields))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn the_partner_cannot_take_the_id_of_the_profile_row() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;

    let response = partner
        .put(&get_profile_path(&owner), create_body("people", json!({})))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn the_profile_row_is_always_private() {
    let (_server, owner, _) = TestServer::start_with_paid_couple().await;

    assert_eq!(create_profile(&owner).await["visibility"], "private");
}

#[tokio::test]
async fn the_partner_profile_has_the_profile_row_and_the_shared_wishlists_only() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    owner.create_row_of_each_resource("private").await;
    let profile = create_profile(&owner).await;
    let preference = owner
        .create_row("preferences", json!({ "personId": profile["id"] }))
        .await;
    let wishlist = owner
        .create_row("wishlists", json!({ "sharingEnabled": true }))
        .await;

    let expected = json!({
        "id": owner.id,
        "name": "Ada L.",
        "birthday": "1990-07-12",
        "birthYearKnown": true,
        "preferences": [{ "id": preference.id, "kind": "like", "label": "Tea", "value": "" }],
        "wishlists": [{ "id": wishlist.id, "title": "Birthday", "shareToken": wishlist["shareToken"] }],
    });
    assert_eq!(
        partner.get("/v1/couple/partner").await.expect_status(200),
        expected
    );
}

#[tokio::test]
async fn the_partner_profile_falls_back_to_the_display_name() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    owner
        .patch("/v1/account", json!({ "displayName": "Ada" }))
        .await
        .expect_status(200);

    assert_eq!(
        partner.get("/v1/couple/partner").await.expect_status(200)["name"],
        "Ada"
    );
}
