//! Transport of events between server instances.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool, postgres::PgListener};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::hub::Hub;
use crate::state::AppState;

const CHANNEL: &str = "keepdear_events";
const PROBE_INTERVAL: Duration = Duration::from_secs(15);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

/// Events carry no content: a receiver reads the current state under its own access rights.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub enum Event {
    SyncChanged {
        user_id: Uuid,
    },
    MessageStored {
        user_id: Uuid,
    },
    /// Makes the user's sockets check that their sessions still exist.
    SessionRevoked {
        user_id: Uuid,
    },
    /// Delivered to share-token sockets only.
    WishlistChanged {
        wishlist_id: Uuid,
    },
}

/// Publishes `event` to all instances when the transaction of `connection` commits.
pub async fn publish_event(connection: &mut PgConnection, event: Event) -> sqlx::Result<()> {
    let payload = serde_json::json!(event).to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn listen_for_events(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

/// Passes events to the hub forever, reconnecting whenever the connection is lost.
pub async fn forward_events(mut listener: PgListener, state: &AppState) {
    loop {
        forward_until_disconnected(listener, &state.hub).await;
        tracing::warn!("event listener disconnected");
        listener = loop {
            sleep(RECONNECT_DELAY).await;
            match listen_for_events(&state.pool).await {
                Ok(listener) => break listener,
                Err(error) => tracing::warn!(%error, "event listener cannot reconnect"),
            }
        };
        state.hub.report_lost_events();
    }
}

async fn forward_until_disconnected(mut listener: PgListener, hub: &Hub) {
    loop {
        match timeout(PROBE_INTERVAL, listener.try_recv()).await {
            Ok(Ok(Some(notification))) => match serde_json::from_str(notification.payload()) {
                Ok(event) => hub.dispatch_event(event),
                Err(error) => tracing::warn!(%error, "event cannot be parsed"),
            },
            Ok(Ok(None) | Err(_)) => return,
            // After a failover the connection can stay silent instead of being closed.
            Err(_) => {
                let probe = sqlx::query!("SELECT 1 AS result").fetch_one(&mut listener);
                if !matches!(timeout(PROBE_INTERVAL, probe).await, Ok(Ok(_))) {
                    return;
                }
            }
        }
    }
}
