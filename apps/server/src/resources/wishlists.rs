use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::assign_share_token;
use crate::{
    error::ApiResult,
    realtime::{Event, publish_event},
    sync::{Resource, ResourceKind, Sharing},
    values::{ShareToken, Title},
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Wishlist {
    pub title: Title,
    /// Generated if a new row omits it, and immutable.
    #[schema(nullable = false)]
    pub share_token: Option<ShareToken>,
    /// Keeps its stored value if omitted. A new wishlist is not shared.
    #[schema(nullable = false)]
    pub sharing_enabled: Option<bool>,
}

#[async_trait]
impl Resource for Wishlist {
    const KIND: ResourceKind = ResourceKind::Wishlists;
    const SHARING: Sharing = Sharing::OwnerOnly;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT title AS "title: _", share_token AS "share_token: _", sharing_enabled
               FROM wishlists JOIN rows USING (id) WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        assign_share_token(connection, id, self.share_token.as_ref()).await?;
        sqlx::query!(
            "INSERT INTO wishlists (id, title, sharing_enabled) VALUES ($1, $2, coalesce($3, false))
             ON CONFLICT (id) DO UPDATE
             SET title = $2, sharing_enabled = coalesce($3, wishlists.sharing_enabled)",
            id,
            self.title as _,
            self.sharing_enabled,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn restrict_access(&self, stored: &mut Self) -> bool {
        let is_changed = self.sharing_enabled == Some(false) && stored.is_shared();
        if is_changed {
            stored.sharing_enabled = Some(false);
        }
        is_changed
    }

    async fn after_save(
        &self,
        connection: &mut PgConnection,
        id: Uuid,
        previous: Option<&Self>,
    ) -> ApiResult<()> {
        if self.is_shared() || previous.is_some_and(Self::is_shared) {
            publish_event(connection, Event::WishlistChanged { wishlist_id: id }).await?;
        }
        Ok(())
    }

    async fn before_delete(&self, connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
        Ok(notify_guests(connection, id).await?)
    }
}

impl Wishlist {
    fn is_shared(&self) -> bool {
        self.sharing_enabled == Some(true)
    }
}

/// Sends `wishlist:changed` to the wishlist's guests, unless its link is disabled.
pub async fn notify_guests(connection: &mut PgConnection, wishlist_id: Uuid) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "SELECT id FROM wishlists WHERE id = $1 AND sharing_enabled",
        wishlist_id
    );
    if query.fetch_optional(&mut *connection).await?.is_some() {
        publish_event(connection, Event::WishlistChanged { wishlist_id }).await?;
    }
    Ok(())
}
