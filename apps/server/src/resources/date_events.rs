use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::apply_default_currency;
use crate::{
    error::ApiResult,
    sync::{PendingWrite, Reference, Resource, ResourceKind, Sharing},
    values::{Amount, CalendarDate, CurrencyCode, ReminderDays, Title, get_true},
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "date_event_type", rename_all = "lowercase")]
pub enum DateEventType {
    Birthday,
    Anniversary,
    Tradition,
    Other,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DateEvent {
    pub person_id: Option<Uuid>,
    pub title: Title,
    #[serde(rename = "type")]
    pub event_type: DateEventType,
    pub date: CalendarDate,
    #[serde(default = "get_true")]
    pub year_known: bool,
    pub repeats_yearly: bool,
    #[serde(default)]
    pub reminder_days: ReminderDays,
    pub budget: Option<Amount>,
    pub currency: Option<CurrencyCode>,
}

#[async_trait]
impl Resource for DateEvent {
    const KIND: ResourceKind = ResourceKind::DateEvents;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT person_id, title AS "title: _", type AS "event_type: _", date AS "date: _",
                      year_known, repeats_yearly, reminder_days AS "reminder_days: _",
                      budget AS "budget: _", currency AS "currency: _"
               FROM date_events WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO date_events (id, person_id, title, type, date, year_known,
                 repeats_yearly, reminder_days, budget, currency)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
             ON CONFLICT (id) DO UPDATE
             SET person_id = $2, title = $3, type = $4, date = $5, year_known = $6,
                 repeats_yearly = $7, reminder_days = $8, budget = $9, currency = $10",
            id,
            self.person_id,
            self.title as _,
            self.event_type as _,
            self.date as _,
            self.year_known,
            self.repeats_yearly,
            self.reminder_days as _,
            self.budget as _,
            self.currency as _,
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
        _: &mut PgConnection,
        _: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        apply_default_currency(&mut self.currency, self.budget.is_some());
        Ok(())
    }
}
