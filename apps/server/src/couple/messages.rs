//! Chat storage and history. Messages are sent over the socket.

use actix_web::{get, web};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    realtime::{Event, publish_event},
    state::AppState,
    sync::{Access, SyncTransaction},
    values::{MessageBody, Timestamp},
};

const PAGE_SIZE: u16 = 50;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub couple_id: Uuid,
    pub sender_id: Uuid,
    pub body: String,
    /// Strictly increasing within a couple.
    pub sent_at: Timestamp,
}

#[derive(Deserialize)]
pub struct NewMessage {
    /// Chosen by the client, so that a resent message is stored once.
    #[serde(default = "Uuid::new_v4")]
    id: Uuid,
    body: MessageBody,
}

#[derive(Clone, Copy, Deserialize, IntoParams)]
pub struct MessageRange {
    /// Selects the newest messages with an earlier `sentAt`.
    #[param(nullable = false)]
    pub before: Option<Timestamp>,
    /// Selects the oldest messages with a later `sentAt`.
    #[param(nullable = false)]
    pub after: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePage {
    /// Oldest first.
    pub messages: Vec<Message>,
    /// Whether newer messages (with `after`) or older ones (without it) remain.
    pub has_more: bool,
}

/// Returns up to 50 messages: the newest ones, unless `after` is given.
#[utoipa::path(params(MessageRange), responses((status = 200, body = MessagePage)))]
#[get("/v1/couple/messages")]
pub async fn list_messages(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    range: web::Query<MessageRange>,
) -> ApiResult<web::Json<MessagePage>> {
    let couple_id = Access::load(&state.pool, user.id)
        .await?
        .require_entitled_couple()?;
    Ok(web::Json(
        load_messages(&state.pool, couple_id, *range).await?,
    ))
}

pub async fn load_messages(
    executor: impl PgExecutor<'_>,
    couple_id: Uuid,
    range: MessageRange,
) -> sqlx::Result<MessagePage> {
    let before = range.before.map(|before| before.0);
    let limit = i64::from(PAGE_SIZE) + 1;
    let mut messages = match range.after {
        Some(after) => {
            sqlx::query_as!(
                Message,
                "SELECT id, couple_id, sender_id, body, sent_at FROM messages
                 WHERE couple_id = $1 AND sent_at < coalesce($2::timestamptz, 'infinity')
                   AND sent_at > $4
                 ORDER BY sent_at LIMIT $3",
                couple_id,
                before,
                limit,
                after.0,
            )
            .fetch_all(executor)
            .await?
        }
        None => {
            sqlx::query_as!(
                Message,
                "SELECT id, couple_id, sender_id, body, sent_at FROM messages
                 WHERE couple_id = $1 AND sent_at < coalesce($2::timestamptz, 'infinity')
                 ORDER BY sent_at DESC LIMIT $3",
                couple_id,
                before,
                limit,
            )
            .fetch_all(executor)
            .await?
        }
    };
    let has_more = messages.len() > usize::from(PAGE_SIZE);
    messages.truncate(PAGE_SIZE.into());
    messages.sort_by_key(|message| message.sent_at);
    Ok(MessagePage { messages, has_more })
}

/// Returns `sentAt` of the last message in the user's active couple, or the Unix epoch.
pub async fn get_latest_sent_at(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Timestamp> {
    let latest = sqlx::query_scalar!(
        "SELECT max(sent_at) FROM messages
         WHERE couple_id = (SELECT couple_id FROM couple_members WHERE user_id = $1)",
        user_id,
    )
    .fetch_one(pool)
    .await?;
    Ok(Timestamp(latest.unwrap_or_default()))
}

/// Stores `message`, or returns the stored one with its ID.
///
/// `sentAt` is assigned under the couple's lock, so messages commit in `sentAt` order.
pub async fn store_message(
    pool: &PgPool,
    sender_id: Uuid,
    message: NewMessage,
) -> ApiResult<Message> {
    let mut transaction = SyncTransaction::begin(pool, sender_id).await?;
    let access = transaction.access;
    let couple_id = access.require_entitled_couple()?;
    let stored = sqlx::query_as!(
        Message,
        "INSERT INTO messages (couple_id, id, sender_id, body, sent_at)
         SELECT $1, $2, $3, $4, greatest($5, max(sent_at) + interval '1 millisecond')
         FROM messages WHERE couple_id = $1
         ON CONFLICT (couple_id, id) DO UPDATE SET body = messages.body
         WHERE messages.sender_id = $3
         RETURNING id, couple_id, sender_id, body, sent_at",
        couple_id,
        message.id,
        sender_id,
        message.body.as_str(),
        access.now.0,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::invalid_value("id", "is the ID of a message from the partner"))?;
    for user_id in access.get_member_ids() {
        publish_event(&mut transaction, Event::MessageStored { user_id }).await?;
    }
    transaction.commit().await?;
    Ok(stored)
}
