use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::{apply_default_currency, restrict_to_shared_person};
use crate::{
    error::ApiResult,
    sync::{PendingWrite, Reference, Resource, ResourceKind, Sharing},
    values::{Amount, CalendarDate, CurrencyCode, Title},
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GiftPromise {
    pub person_id: Option<Uuid>,
    pub title: Title,
    pub due_date: CalendarDate,
    pub done: bool,
    pub given_on: Option<CalendarDate>,
    pub date_event_id: Option<Uuid>,
    pub gift_idea_id: Option<Uuid>,
    pub price: Option<Amount>,
    pub currency: Option<CurrencyCode>,
    #[serde(default)]
    pub bought: bool,
}

#[async_trait]
impl Resource for GiftPromise {
    const KIND: ResourceKind = ResourceKind::Promises;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT person_id, title AS "title: _", due_date AS "due_date: _", done,
                      given_on AS "given_on: _", date_event_id, gift_idea_id,
                      price AS "price: _", currency AS "currency: _", bought
               FROM promises WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO promises (id, person_id, title, due_date, done, given_on, date_event_id,
                 gift_idea_id, price, currency, bought)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
             ON CONFLICT (id) DO UPDATE
             SET person_id = $2, title = $3, due_date = $4, done = $5, given_on = $6,
                 date_event_id = $7, gift_idea_id = $8, price = $9, currency = $10, bought = $11",
            id,
            self.person_id,
            self.title as _,
            self.due_date as _,
            self.done,
            self.given_on as _,
            self.date_event_id,
            self.gift_idea_id,
            self.price as _,
            self.currency as _,
            self.bought,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_references(&mut self) -> Vec<Reference<'_>> {
        vec![
            Reference::new("personId", ResourceKind::People, &mut self.person_id),
            Reference::new(
                "dateEventId",
                ResourceKind::DateEvents,
                &mut self.date_event_id,
            ),
            Reference::new(
                "giftIdeaId",
                ResourceKind::GiftIdeas,
                &mut self.gift_idea_id,
            ),
        ]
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
