//! Chat over the socket, and its history.

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::harness::*;

async fn get_history(user: &Client, query: &str) -> (Vec<Value>, bool) {
    let page = user
        .get(&format!("/v1/couple/messages{query}"))
        .await
        .expect_status(200);
    (
        page["messages"].as_array().unwrap().clone(),
        page["hasMore"] == true,
    )
}

async fn send_messages(server: &TestServer, user: &Client, count: usize) -> Vec<Value> {
    let mut socket = server.open_socket(user).await;
    let mut messages = Vec::new();
    for index in 0..count {
        messages.push(
            socket
                .send_message(json!({ "body": index.to_string() }))
                .await["data"]
                .take(),
        );
    }
    messages
}

#[tokio::test]
async fn a_message_is_acknowledged_and_delivered_to_both_partners() {
    let (server, sender, recipient) = TestServer::start_with_paid_couple().await;
    let (mut sender_socket, mut recipient_socket) = (
        server.open_socket(&sender).await,
        server.open_socket(&recipient).await,
    );
    let id = generate_id();

    let ack = sender_socket
        .send_message(json!({ "id": id, "body": "Hello" }))
        .await;

    let message = &ack["data"];
    assert_eq!(
        [
            &ack["type"],
            &message["id"],
            &message["senderId"],
            &message["body"]
        ],
        ["ack", &id, &sender.id, "Hello"]
    );
    assert_eq!(&recipient_socket.expect_frame("message:new").await, message);
    assert_eq!(&sender_socket.expect_frame("message:new").await, message);
}

#[tokio::test]
async fn a_resent_message_is_stored_once() {
    let (server, sender, _) = TestServer::start_with_paid_couple().await;
    let message = json!({ "id": generate_id(), "body": "Hello" });

    let first = server
        .open_socket(&sender)
        .await
        .send_message(message.clone())
        .await;
    let second = server
        .open_socket(&sender)
        .await
        .send_message(message)
        .await;

    assert_eq!(first, second);
    assert_eq!(get_history(&sender, "").await.0, [first["data"].clone()]);
}

#[tokio::test]
async fn a_message_has_1_to_2000_code_points_and_no_nul() {
    let (server, sender, _) = TestServer::start_with_paid_couple().await;
    let mut socket = server.open_socket(&sender).await;

    for body in ["🎁".repeat(2001), " ".to_owned(), "a\0".to_owned()] {
        let reply = socket.send_message(json!({ "body": body })).await;
        assert_eq!([&reply["type"], &reply["data"]["field"]], ["error", "body"]);
    }
    let body = "🎁".repeat(2000);
    assert_eq!(
        socket.send_message(json!({ "body": body })).await["data"]["body"],
        body
    );
}

#[tokio::test]
async fn concurrent_messages_arrive_once_each_in_strictly_increasing_order() {
    let (server, ada, ben) = TestServer::start_with_paid_couple().await;
    let mut socket = server.open_socket(&ada).await;

    join_all([&ada, &ben, &ada, &ben].map(|user| send_messages(&server, user, 10))).await;

    let mut received = Vec::new();
    for _ in 0..40 {
        // A socket that falls behind is also told to pull.
        received.push(socket.wait_for_frame("message:new").await);
    }
    assert!(
        received.is_sorted_by(
            |first, second| get_string(first, "sentAt") < get_string(second, "sentAt")
        )
    );
    assert_eq!(get_history(&ben, "").await.0, received);
}

#[tokio::test]
async fn sent_at_increases_also_if_the_clock_went_back() {
    let (server, sender, _) = TestServer::start_with_paid_couple().await;
    send_messages(&server, &sender, 1).await;
    server
        .execute_sql("UPDATE messages SET sent_at = '2100-01-01Z'")
        .await;

    assert_eq!(
        send_messages(&server, &sender, 1).await[0]["sentAt"],
        "2100-01-01T00:00:00.001Z"
    );
}

#[tokio::test]
async fn history_pages_backwards_and_forwards() {
    let (server, sender, recipient) = TestServer::start_with_paid_couple().await;
    let messages = send_messages(&server, &sender, 60).await;
    let build_query =
        |name: &str, index: usize| format!("?{name}={}", get_string(&messages[index], "sentAt"));
    let cases = [
        (String::new(), 10..60, true),
        (build_query("before", 10), 0..10, false),
        (build_query("after", 4), 5..55, true),
        (build_query("after", 54), 55..60, false),
    ];
    for (query, range, has_more) in cases {
        assert_eq!(
            get_history(&recipient, &query).await,
            (messages[range].to_vec(), has_more),
            "{query}"
        );
    }
}

#[tokio::test]
async fn an_open_socket_cannot_send_after_the_plan_expired() {
    let (server, sender, _) = TestServer::start_with_paid_couple().await;
    let mut socket = server.open_socket(&sender).await;
    server.expire_plans().await;

    let reply = socket.send_message(json!({ "body": "Hello" })).await;

    assert_eq!(reply["data"]["code"], "entitlement_required");
}

#[tokio::test]
async fn a_former_partners_open_socket_is_out_of_the_chat() {
    let (server, user, former_partner) = TestServer::start_with_paid_couple().await;
    let mut socket = server.open_socket(&former_partner).await;
    user.unlink_couple().await;
    socket.expect_frame("sync:changed").await;
    let later_partner = server.sign_in("cam@example.com").await;
    user.link_with(&later_partner).await;
    user.buy_plan("monthly").await;

    send_messages(&server, &user, 1).await;
    server.wait_for_events().await;

    socket.expect_no_frame().await;
    assert_eq!(
        socket.send_message(json!({ "body": "Hello" })).await["data"]["code"],
        "entitlement_required"
    );
}
