use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::{apply_default_currency, restrict_to_shared_person};
use crate::{
    error::ApiResult,
    sync::{PendingWrite, Reference, Resource, ResourceKind, Sharing},
    values::{Amount, CurrencyCode, Link, Note, Title},
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "gift_idea_status", rename_all = "lowercase")]
pub enum GiftIdeaStatus {
    Idea,
    Promised,
    Given,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftIdea {
    pub person_id: Option<Uuid>,
    pub title: Title,
    #[serde(default)]
    pub note: Note,
    pub url: Option<Link>,
    pub price: Option<Amount>,
    pub currency: Option<CurrencyCode>,
    pub status: GiftIdeaStatus,
}

#[async_trait]
impl Resource for GiftIdea {
    const KIND: ResourceKind = ResourceKind::GiftIdeas;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT person_id, title AS "title: _", note AS "note: _", url AS "url: _",
                      price AS "price: _", currency AS "currency: _", status AS "status: _"
               FROM gift_ideas WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO gift_ideas (id, person_id, title, note, url, price, currency, status)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
             ON CONFLICT (id) DO UPDATE
             SET person_id = $2, title = $3, note = $4, url = $5, price = $6, currency = $7,
                 status = $8",
            id,
            self.person_id,
            self.title as _,
            self.note as _,
            self.url as _,
            self.price as _,
            self.currency as _,
            self.status as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_references(&mut self) -> Vec<Reference<'_>> {
        vec![Reference::new(
            "personId",
            ResourceKind::People,
            &mut self.person_id,
        )]
    }

    async fn prepare_write(
        &mut self,
        connection: &mut PgConnection,
        write: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        apply_default_currency(&mut self.currency, self.price.is_some());
        let stored_person_id = write.stored.and_then(|stored| stored.person_id);
        restrict_to_shared_person(connection, write, self.person_id, stored_person_id).await
    }
}
