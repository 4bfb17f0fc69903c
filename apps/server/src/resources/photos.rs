use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::wishlists::notify_guests;
use crate::{
    error::{ApiError, ApiResult},
    sync::{Parent, PendingWrite, Resource, ResourceKind, Sharing},
    values::PixelCount,
};

/// Exactly one of the four parent IDs is set.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub album_id: Option<Uuid>,
    pub person_id: Option<Uuid>,
    pub wish_item_id: Option<Uuid>,
    pub gift_idea_id: Option<Uuid>,
    #[serde(default)]
    pub width: PixelCount,
    #[serde(default)]
    pub height: PixelCount,
    /// True once the image bytes are stored.
    #[serde(default)]
    #[schema(read_only)]
    pub uploaded: bool,
}

#[async_trait]
impl Resource for Photo {
    const KIND: ResourceKind = ResourceKind::Photos;
    const SHARING: Sharing = Sharing::FollowsParent;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT album_id, person_id, wish_item_id, gift_idea_id, width AS "width: _",
                      height AS "height: _", uploaded
               FROM photos WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO photos (id, album_id, person_id, wish_item_id, gift_idea_id, width,
                 height)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (id) DO UPDATE
             SET album_id = $2, person_id = $3, wish_item_id = $4, gift_idea_id = $5, width = $6,
                 height = $7",
            id,
            self.album_id,
            self.person_id,
            self.wish_item_id,
            self.gift_idea_id,
            self.width as _,
            self.height as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_parent(&self) -> Option<Parent> {
        self.list_parents().next()
    }

    async fn prepare_write(
        &mut self,
        _: &mut PgConnection,
        _: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        if self.list_parents().count() != 1 {
            let message = "exactly one of albumId, personId, wishItemId and giftIdeaId must be set";
            return Err(ApiError::invalid_value("albumId", message));
        }
        Ok(())
    }

    async fn after_save(
        &self,
        connection: &mut PgConnection,
        _: Uuid,
        previous: Option<&Self>,
    ) -> ApiResult<()> {
        if let Some(previous) = previous
            && previous.wish_item_id != self.wish_item_id
        {
            previous.notify_wish_item_guests(connection).await?;
            self.notify_wish_item_guests(connection).await?;
        }
        Ok(())
    }

    async fn before_delete(&self, connection: &mut PgConnection, _: Uuid) -> ApiResult<()> {
        Ok(self.notify_wish_item_guests(connection).await?)
    }
}

impl Photo {
    fn list_parents(&self) -> impl Iterator<Item = Parent> {
        let candidates = [
            ("albumId", ResourceKind::Albums, self.album_id),
            ("personId", ResourceKind::People, self.person_id),
            ("wishItemId", ResourceKind::WishItems, self.wish_item_id),
            ("giftIdeaId", ResourceKind::GiftIdeas, self.gift_idea_id),
        ];
        candidates
            .into_iter()
            .filter_map(|(field, kind, id)| Some(Parent::new(field, kind, id?)))
    }

    /// Sends `wishlist:changed` if the photo belongs to a wish item.
    pub async fn notify_wish_item_guests(&self, connection: &mut PgConnection) -> sqlx::Result<()> {
        let Some(item_id) = self.wish_item_id else {
            return Ok(());
        };
        let query =
            sqlx::query_scalar!("SELECT wishlist_id FROM wish_items WHERE id = $1", item_id);
        let wishlist_id = query.fetch_one(&mut *connection).await?;
        notify_guests(connection, wishlist_id).await
    }
}
