//! Authentication of the socket, and who receives which event.

use serde_json::json;

use crate::{auth::sign_token, harness::*};

async fn start_with_shared_wishlist() -> (TestServer, TestUser, TestRow) {
    let (server, owner) = TestServer::start_signed_in().await;
    let wishlist = owner
        .create_row("wishlists", json!({ "sharingEnabled": true }))
        .await;
    (server, owner, wishlist)
}

async fn expect_unauthorized_close(socket: &mut TestSocket) {
    assert_eq!(socket.expect_frame("error").await["code"], "unauthorized");
    socket.expect_close(4401).await;
}

#[tokio::test]
async fn a_socket_without_valid_credentials_is_closed() {
    let server = TestServer::start().await;
    let first_frames = [
        ("ping", json!({})),
        ("auth", json!({})),
        ("auth", json!({ "accessToken": "garbage" })),
    ];
    for (frame_type, data) in first_frames {
        let mut socket = server.anonymous.connect_socket().await;
        socket.send_frame(frame_type, data).await;
        expect_unauthorized_close(&mut socket).await;
    }
}

#[tokio::test]
async fn a_disabled_or_unknown_share_token_is_refused() {
    let (server, owner) = TestServer::start_signed_in().await;
    let wishlist = owner.create_row("wishlists", json!({})).await;

    for token in [&wishlist["shareToken"], &json!("unknown\0")] {
        let mut socket = server.anonymous.connect_socket().await;
        socket
            .send_frame("auth", json!({ "shareToken": token }))
            .await;
        assert_eq!(socket.expect_frame("error").await["code"], "not_found");
        socket.expect_close(4404).await;
    }
}

#[tokio::test]
async fn a_socket_closes_when_its_access_token_expires() {
    let (server, user) = TestServer::start_signed_in().await;
    let client = sign_token(&user, &server.variables["JWT_SECRET"], 4);

    expect_unauthorized_close(&mut server.open_socket(&client).await).await;
}

#[tokio::test]
async fn signing_out_closes_the_sockets_of_that_session_only() {
    let (server, phone) = TestServer::start_signed_in().await;
    let tablet = server.sign_in("ada@example.com").await;
    let (mut phone_socket, mut tablet_socket) = (
        server.open_socket(&phone).await,
        server.open_socket(&tablet).await,
    );

    phone
        .delete("/v1/auth/sessions/current")
        .await
        .expect_status(204);

    expect_unauthorized_close(&mut phone_socket).await;
    tablet_socket.expect_no_frame().await;
}

#[tokio::test]
async fn an_unusable_frame_gets_an_error_and_leaves_the_socket_open() {
    let (server, user) = TestServer::start_signed_in().await;
    let mut socket = server.open_socket(&user).await;

    for (text, code) in [
        ("not json", "malformed_request"),
        (r#"{"type":"unknown"}"#, "invalid_value"),
    ] {
        socket.send_text(text.to_owned()).await;
        assert_eq!(socket.expect_frame("error").await["code"], code);
    }
    socket.expect_no_frame().await;
}

#[tokio::test]
async fn a_frame_above_64_kib_closes_the_socket() {
    let (server, user) = TestServer::start_signed_in().await;
    let mut socket = server.open_socket(&user).await;

    socket.send_text(" ".repeat(65_537)).await;

    assert_eq!(
        socket.expect_frame("error").await["code"],
        "payload_too_large"
    );
    socket.expect_close(4413).await;
}

#[tokio::test]
async fn the_partner_is_notified_of_shared_writes_but_not_of_private_ones() {
    let (server, owner, partner) = TestServer::start_with_paid_couple().await;
    let (mut owner_socket, mut partner_socket) = (
        server.open_socket(&owner).await,
        server.open_socket(&partner).await,
    );

    owner.create_row("goals", json!({})).await;
    server.wait_for_events().await;
    owner_socket.expect_frame("sync:changed").await;
    partner_socket.expect_no_frame().await;

    owner
        .create_row("goals", json!({ "visibility": "shared" }))
        .await;
    partner_socket.expect_frame("sync:changed").await;
}

#[tokio::test]
async fn joining_buying_renaming_and_unlinking_notify_both_partners() {
    let (server, ada) = TestServer::start_signed_in().await;
    let ben = server.sign_in("ben@example.com").await;
    let code = ada.create_invite_code().await;
    let mut sockets = [
        server.open_socket(&ada).await,
        server.open_socket(&ben).await,
    ];
    let mut expect_notifications = async || {
        for socket in &mut sockets {
            socket.expect_frame("sync:changed").await;
        }
    };

    ben.join_couple(&code).await.expect_status(200);
    expect_notifications().await;
    ada.buy_plan("monthly").await;
    expect_notifications().await;
    ada.patch("/v1/account", json!({ "displayName": "Ada" }))
        .await
        .expect_status(200);
    expect_notifications().await;
    ben.unlink_couple().await;
    expect_notifications().await;
}

#[tokio::test]
async fn each_owner_edit_sends_wishlist_changed_to_guests_only() {
    let (server, owner, wishlist) = start_with_shared_wishlist().await;
    let mut guest_socket = server.open_guest_socket(&wishlist["shareToken"]).await;
    let mut owner_socket = server.open_socket(&owner).await;
    let mut expect_notifications = async || {
        guest_socket.expect_frame("wishlist:changed").await;
        owner_socket.expect_frame("sync:changed").await;
    };

    let item = owner
        .create_row("wish-items", json!({ "wishlistId": wishlist.id }))
        .await;
    expect_notifications().await;
    owner.delete_row(&item).await.expect_status(204);
    expect_notifications().await;
    owner
        .update_row(&wishlist, json!({ "title": "Renamed" }))
        .await
        .expect_status(200);
    expect_notifications().await;
    owner.delete_row(&wishlist).await.expect_status(204);
    expect_notifications().await;
}

#[tokio::test]
async fn guests_are_told_that_sharing_ended_and_nothing_after_that() {
    let (server, owner, wishlist) = start_with_shared_wishlist().await;
    let mut guest_socket = server.open_guest_socket(&wishlist["shareToken"]).await;
    owner
        .update_row(&wishlist, json!({ "sharingEnabled": false }))
        .await
        .expect_status(200);
    guest_socket.expect_frame("wishlist:changed").await;

    owner
        .create_row("wish-items", json!({ "wishlistId": wishlist.id }))
        .await;
    server.wait_for_events().await;

    guest_socket.expect_no_frame().await;
}

#[tokio::test]
async fn a_guest_cannot_send_messages() {
    let (server, _, wishlist) = start_with_shared_wishlist().await;
    let mut socket = server.open_guest_socket(&wishlist["shareToken"]).await;

    assert_eq!(
        socket.send_message(json!({ "body": "Hello" })).await["data"]["code"],
        "unauthorized"
    );
}

#[tokio::test]
async fn sockets_catch_up_after_all_database_connections_were_lost() {
    let (server, owner, partner) = TestServer::start_with_paid_couple().await;
    let wishlist = owner
        .create_row("wishlists", json!({ "sharingEnabled": true }))
        .await;
    let mut guest_socket = server.open_guest_socket(&wishlist["shareToken"]).await;
    let mut socket = server.open_socket(&partner).await;
    let store_message_without_event =
        "INSERT INTO messages (couple_id, id, sender_id, body, sent_at)
         SELECT id, id, inviter_id, 'Missed', date_trunc('second', now()) FROM couples";
    server.execute_sql(store_message_without_event).await;

    let terminate_connections = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND backend_type = 'client backend'
           AND pid <> pg_backend_pid()";
    server.execute_sql(terminate_connections).await;

    guest_socket.expect_frame("wishlist:changed").await;
    socket.expect_frame("sync:changed").await;
    assert_eq!(socket.expect_frame("message:new").await["body"], "Missed");
    partner.create_row("goals", json!({})).await;
    socket.expect_frame("sync:changed").await;
}

#[tokio::test]
async fn chat_and_wishlist_events_cross_server_processes() {
    let (server, owner, partner) = TestServer::start_with_paid_couple().await;
    let wishlist = owner
        .create_row("wishlists", json!({ "sharingEnabled": true }))
        .await;
    let process = ServerProcess::start(&mut server.build_command()).await;
    let mut partner_socket = server.open_socket(&process.connect_as(&partner)).await;
    let mut guest_socket = process
        .anonymous
        .authenticate_socket(json!({ "shareToken": wishlist["shareToken"] }))
        .await;

    server
        .open_socket(&owner)
        .await
        .send_message(json!({ "body": "Hello" }))
        .await;
    owner
        .create_row("wish-items", json!({ "wishlistId": wishlist.id }))
        .await;

    assert_eq!(
        partner_socket.expect_frame("message:new").await["body"],
        "Hello"
    );
    guest_socket.expect_frame("wishlist:changed").await;
}
