use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::wishlists::notify_guests;
use crate::{
    error::ApiResult,
    guest::reconcile_reservation,
    sync::{Parent, Resource, ResourceKind, Sharing},
    values::{Amount, CurrencyCode, Link, Note, Priority, Title},
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WishItem {
    pub wishlist_id: Uuid,
    pub title: Title,
    #[serde(default)]
    pub note: Note,
    pub url: Option<Link>,
    pub price: Option<Amount>,
    #[serde(default)]
    pub currency: CurrencyCode,
    pub priority: Priority,
    pub splittable: bool,
    pub archived: bool,
}

#[async_trait]
impl Resource for WishItem {
    const KIND: ResourceKind = ResourceKind::WishItems;
    const SHARING: Sharing = Sharing::FollowsParent;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT wishlist_id, title AS "title: _", note AS "note: _", url AS "url: _",
                      price AS "price: _", currency AS "currency: _", priority AS "priority: _",
                      splittable, archived
               FROM wish_items WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO wish_items (id, wishlist_id, title, note, url, price, currency,
                 priority, splittable, archived)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
             ON CONFLICT (id) DO UPDATE
             SET wishlist_id = $2, title = $3, note = $4, url = $5, price = $6, currency = $7,
                 priority = $8, splittable = $9, archived = $10",
            id,
            self.wishlist_id,
            self.title as _,
            self.note as _,
            self.url as _,
            self.price as _,
            self.currency as _,
            self.priority as _,
            self.splittable,
            self.archived,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_parent(&self) -> Option<Parent> {
        Some(Parent::new(
            "wishlistId",
            ResourceKind::Wishlists,
            self.wishlist_id,
        ))
    }

    async fn after_save(
        &self,
        connection: &mut PgConnection,
        id: Uuid,
        previous: Option<&Self>,
    ) -> ApiResult<()> {
        reconcile_reservation(connection, id, self, previous).await?;
        if let Some(previous) = previous
            && previous.wishlist_id != self.wishlist_id
        {
            notify_guests(connection, previous.wishlist_id).await?;
        }
        Ok(notify_guests(connection, self.wishlist_id).await?)
    }

    async fn before_delete(&self, connection: &mut PgConnection, _id: Uuid) -> ApiResult<()> {
        Ok(notify_guests(connection, self.wishlist_id).await?)
    }
}
