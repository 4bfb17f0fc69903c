//! Who is behind a socket, and what they receive.

use std::time::Duration;

use chrono::Utc;
use uuid::Uuid;

use super::{
    connection::{Connection, Disconnect},
    events::Event,
    frames::{Credentials, ServerFrame},
    hub::{Delivery, Topic},
};
use crate::{
    auth::{AuthenticatedUser, authenticate_token, is_session_active},
    couple::{MessageRange, get_latest_sent_at, load_messages},
    error::{ApiResult, ErrorCode},
    state::AppState,
    sync::Access,
    values::{ShareToken, Timestamp},
};

pub enum Subscriber {
    User(UserSubscriber),
    Guest { wishlist_id: Uuid },
}

pub struct UserSubscriber {
    pub user: AuthenticatedUser,
    /// Later messages have not been sent over this socket yet.
    last_sent_at: Timestamp,
}

impl Subscriber {
    /// An access token takes precedence, so a signed-in owner never receives `wishlist:changed`.
    pub async fn authenticate(state: &AppState, credentials: Credentials) -> ApiResult<Self> {
        if let Some(token) = credentials.access_token {
            let user = authenticate_token(state, &token).await?;
            let last_sent_at = get_latest_sent_at(&state.pool, user.id).await?;
            return Ok(Self::User(UserSubscriber { user, last_sent_at }));
        }
        let token = credentials.share_token.ok_or(ErrorCode::Unauthorized)?;
        let token = ShareToken::parse(token).or(Err(ErrorCode::NotFound))?;
        let wishlist_id = sqlx::query_scalar!(
            "SELECT id FROM rows JOIN wishlists USING (id) WHERE share_token = $1 AND sharing_enabled",
            token.as_str(),
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ErrorCode::NotFound)?;
        Ok(Self::Guest { wishlist_id })
    }

    pub fn get_topic(&self) -> Topic {
        match self {
            Self::User(subscriber) => Topic::User(subscriber.user.id),
            Self::Guest { wishlist_id } => Topic::Wishlist(*wishlist_id),
        }
    }

    /// Returns the time until the credentials expire.
    pub fn get_remaining_lifetime(&self) -> Duration {
        match self {
            Self::User(subscriber) => (subscriber.user.expires_at - Utc::now())
                .to_std()
                .unwrap_or_default(),
            Self::Guest { .. } => Duration::MAX,
        }
    }

    pub async fn forward_delivery(
        &mut self,
        state: &AppState,
        connection: &mut Connection,
        delivery: Delivery,
    ) -> Result<(), Disconnect> {
        let Self::User(subscriber) = self else {
            return connection.send_frame(ServerFrame::WishlistChanged {}).await;
        };
        match delivery {
            Delivery::Event(Event::SyncChanged { .. }) => {
                connection.send_frame(ServerFrame::SyncChanged {}).await
            }
            Delivery::Event(Event::MessageStored { .. }) => {
                subscriber.send_new_messages(state, connection).await
            }
            Delivery::Event(Event::SessionRevoked { .. }) => subscriber.check_session(state).await,
            Delivery::Event(Event::WishlistChanged { .. }) => Ok(()),
            Delivery::EventsLost => {
                subscriber.check_session(state).await?;
                connection.send_frame(ServerFrame::SyncChanged {}).await?;
                subscriber.send_new_messages(state, connection).await
            }
        }
    }
}

impl UserSubscriber {
    pub async fn check_session(&self, state: &AppState) -> Result<(), Disconnect> {
        if !is_session_active(&state.pool, self.user.session_id).await? {
            return Err(ErrorCode::Unauthorized.into());
        }
        Ok(())
    }

    async fn send_new_messages(
        &mut self,
        state: &AppState,
        connection: &mut Connection,
    ) -> Result<(), Disconnect> {
        let Ok(couple_id) = Access::load(&state.pool, self.user.id)
            .await?
            .require_entitled_couple()
        else {
            return Ok(());
        };
        loop {
            let range = MessageRange {
                before: None,
                after: Some(self.last_sent_at),
            };
            let page = load_messages(&state.pool, couple_id, range).await?;
            for message in &page.messages {
                connection
                    .send_frame(ServerFrame::MessageNew(message))
                    .await?;
                self.last_sent_at = message.sent_at;
            }
            if !page.has_more {
                return Ok(());
            }
        }
    }
}
