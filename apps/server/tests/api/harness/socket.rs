use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use keepdear_server::realtime::{Event, Topic, publish_event};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};
use uuid::Uuid;

use super::{client::Client, server::TestServer};

/// Only turns a missing frame into a failure instead of a hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Client {
    /// Connects without sending the `auth` frame.
    pub async fn connect_socket(&self) -> TestSocket {
        let url = format!("{}/v1/socket", self.base_url.replacen("http", "ws", 1));
        TestSocket(connect_async(url).await.unwrap().0)
    }

    pub async fn authenticate_socket(&self, credentials: Value) -> TestSocket {
        let mut socket = self.connect_socket().await;
        socket.send_frame("auth", credentials).await;
        socket.expect_frame("auth:ok").await;
        socket
    }
}

impl TestServer {
    /// Opens a signed-in socket that receives no event from earlier requests.
    pub async fn open_socket(&self, user: &Client) -> TestSocket {
        self.wait_for_events().await;
        user.authenticate_socket(json!({ "accessToken": user.access_token }))
            .await
    }

    pub async fn open_guest_socket(&self, share_token: &Value) -> TestSocket {
        self.wait_for_events().await;
        self.anonymous
            .authenticate_socket(json!({ "shareToken": share_token }))
            .await
    }

    /// Waits until the events of all committed transactions have been dispatched to the sockets.
    pub async fn wait_for_events(&self) {
        // PostgreSQL delivers notifications in commit order.
        let user_id = Uuid::new_v4();
        let mut subscription = self.hub.subscribe(Topic::User(user_id));
        publish_event(
            &mut self.pool.acquire().await.unwrap(),
            Event::SyncChanged { user_id },
        )
        .await
        .unwrap();
        tokio::time::timeout(RECEIVE_TIMEOUT, subscription.receive_delivery())
            .await
            .expect("no event arrived");
    }
}

impl TestSocket {
    pub async fn send_text(&mut self, text: String) {
        self.0.send(Message::text(text)).await.unwrap();
    }

    pub async fn send_frame(&mut self, frame_type: &str, data: Value) {
        self.send_text(json!({ "type": frame_type, "data": data }).to_string())
            .await;
    }

    pub async fn receive_frame(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            message => panic!("expected a text frame, received {message:?}"),
        }
    }

    /// Asserts the type of the next frame and returns its data.
    pub async fn expect_frame(&mut self, frame_type: &str) -> Value {
        let mut frame = self.receive_frame().await;
        assert_eq!(frame["type"], frame_type, "frame: {frame}");
        frame["data"].take()
    }

    /// Skips frames of other types and returns the data of the next one of `frame_type`.
    pub async fn wait_for_frame(&mut self, frame_type: &str) -> Value {
        loop {
            let mut frame = self.receive_frame().await;
            if frame["type"] == frame_type {
                return frame["data"].take();
            }
        }
    }

    /// Asserts that no frame is queued. Call [`TestServer::wait_for_events`] first.
    pub async fn expect_no_frame(&mut self) {
        self.send_frame("ping", json!({})).await;
        self.expect_frame("pong").await;
    }

    pub async fn expect_close(&mut self, code: u16) {
        match self.receive_message().await {
            Message::Close(Some(frame)) => assert_eq!(u16::from(frame.code), code),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    /// Sends a chat message and returns the `ack` or `error` frame, skipping events before it.
    pub async fn send_message(&mut self, data: Value) -> Value {
        let frame = json!({ "type": "message:send", "requestId": "request-1", "data": data });
        self.send_text(frame.to_string()).await;
        loop {
            let reply = self.receive_frame().await;
            if reply["requestId"] == "request-1" {
                return reply;
            }
        }
    }

    async fn receive_message(&mut self) -> Message {
        loop {
            let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next()).await;
            match message.expect("no frame arrived").unwrap().unwrap() {
                Message::Ping(_) => {}
                message => return message,
            }
        }
    }
}
