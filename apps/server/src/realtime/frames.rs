//! The JSON frames of the socket: `{type, requestId?, data}`.

use serde::{Deserialize, Serialize};
use serde_json::Value;

use crate::{couple::Message, error::ApiError};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ClientFrame {
    #[serde(rename = "type")]
    pub frame_type: String,
    /// Echoed in the reply.
    pub request_id: Option<Value>,
    #[serde(default)]
    pub data: Value,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Credentials {
    pub access_token: Option<String>,
    pub share_token: Option<String>,
}

/// The empty struct variants serialise with `data: {}`.
#[derive(Serialize)]
#[serde(tag = "type", content = "data")]
pub enum ServerFrame<'a> {
    #[serde(rename = "auth:ok")]
    AuthOk {},
    #[serde(rename = "pong")]
    Pong {},
    #[serde(rename = "sync:changed")]
    SyncChanged {},
    #[serde(rename = "wishlist:changed")]
    WishlistChanged {},
    #[serde(rename = "message:new")]
    MessageNew(&'a Message),
    #[serde(rename = "ack")]
    Ack(&'a Message),
    #[serde(rename = "error")]
    Error(&'a ApiError),
}

impl ServerFrame<'_> {
    pub fn encode(&self, request_id: Option<Value>) -> String {
        let mut frame = serde_json::json!(self);
        if let Some(request_id) = request_id {
            frame["requestId"] = request_id;
        }
        frame.to_string()
    }
}
