//! One WebSocket connection: framing, heartbeat and closing.

use std::time::Duration;

use actix_web::ResponseError;
use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, MessageStream, Session};
use serde_json::Value;
use tokio::time::{Instant, timeout, timeout_at};

use super::frames::{ClientFrame, ServerFrame};
use crate::{
    error::{ApiError, ErrorCode},
    json::MAX_JSON_BYTES,
};

/// After this long without input the client is pinged, and after as long again it is dropped.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(5);

/// Why a connection ends.
pub enum Disconnect {
    PeerGone,
    Shutdown,
    Failure(ApiError),
}

impl<E: Into<ApiError>> From<E> for Disconnect {
    fn from(error: E) -> Self {
        Self::Failure(error.into())
    }
}

pub struct Connection {
    session: Session,
    stream: AggregatedMessageStream,
    heartbeat_deadline: Instant,
    is_ping_unanswered: bool,
}

impl Connection {
    pub fn new(session: Session, stream: MessageStream) -> Self {
        Self {
            session,
            stream: stream
                .max_frame_size(MAX_JSON_BYTES)
                .aggregate_continuations()
                .max_continuation_size(MAX_JSON_BYTES),
            heartbeat_deadline: Instant::now() + HEARTBEAT_INTERVAL,
            is_ping_unanswered: false,
        }
    }

    /// Returns the next well-formed frame. Cancelling the future loses no such frame.
    pub async fn receive_frame(&mut self) -> Result<ClientFrame, Disconnect> {
        loop {
            let frame = match self.receive_message().await? {
                AggregatedMessage::Text(text) => serde_json::from_str(&text).ok(),
                AggregatedMessage::Binary(_) => None,
                AggregatedMessage::Ping(payload) => {
                    self.session
                        .pong(&payload)
                        .await
                        .or(Err(Disconnect::PeerGone))?;
                    continue;
                }
                AggregatedMessage::Pong(_) => continue,
                AggregatedMessage::Close(_) => return Err(Disconnect::PeerGone),
            };
            match frame {
                Some(frame) => return Ok(frame),
                None => {
                    self.send_frame(ServerFrame::Error(&ErrorCode::MalformedRequest.into()))
                        .await?
                }
            }
        }
    }

    async fn receive_message(&mut self) -> Result<AggregatedMessage, Disconnect> {
        loop {
            let result = timeout_at(self.heartbeat_deadline, self.stream.recv()).await;
            self.heartbeat_deadline = Instant::now() + HEARTBEAT_INTERVAL;
            match result {
                Ok(Some(Ok(message))) => {
                    self.is_ping_unanswered = false;
                    return Ok(message);
                }
                Ok(Some(Err(actix_ws::ProtocolError::Overflow))) => {
                    return Err(ErrorCode::PayloadTooLarge.into());
                }
                Err(_) if !self.is_ping_unanswered => {
                    self.is_ping_unanswered = true;
                    self.session.ping(b"").await.or(Err(Disconnect::PeerGone))?;
                }
                _ => return Err(Disconnect::PeerGone),
            }
        }
    }

    pub async fn send_frame(&mut self, frame: ServerFrame<'_>) -> Result<(), Disconnect> {
        self.send_reply(frame, None).await
    }

    pub async fn send_reply(
        &mut self,
        frame: ServerFrame<'_>,
        request_id: Option<Value>,
    ) -> Result<(), Disconnect> {
        // The send waits while the client does not read.
        match timeout(
            HEARTBEAT_INTERVAL,
            self.session.text(frame.encode(request_id)),
        )
        .await
        {
            Ok(Ok(())) => Ok(()),
            _ => Err(Disconnect::PeerGone),
        }
    }

    /// A failure is sent as an `error` frame, and closes with 4000 plus its HTTP status.
    pub async fn close(mut self, reason: Disconnect) {
        let code = match reason {
            Disconnect::PeerGone => CloseCode::Normal,
            Disconnect::Shutdown => CloseCode::Restart,
            Disconnect::Failure(error) => {
                self.send_frame(ServerFrame::Error(&error)).await.ok();
                CloseCode::Other(4000 + error.status_code().as_u16())
            }
        };
        // Closing fails only if the client is already gone.
        timeout(CLOSE_TIMEOUT, self.session.close(Some(code.into())))
            .await
            .ok();
    }
}
