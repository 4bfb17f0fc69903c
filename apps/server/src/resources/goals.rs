use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::apply_default_currency;
use crate::{
    error::ApiResult,
    sync::{PendingWrite, Resource, ResourceKind, Sharing},
    values::{Amount, CalendarDate, CurrencyCode, Title},
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Goal {
    pub title: Title,
    pub deadline: Option<CalendarDate>,
    pub budget: Option<Amount>,
    #[serde(default)]
    pub spent: Amount,
    pub currency: Option<CurrencyCode>,
}

#[async_trait]
impl Resource for Goal {
    const KIND: ResourceKind = ResourceKind::Goals;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT title AS "title: _", deadline AS "deadline: _", budget AS "budget: _",
                      spent AS "spent: _", currency AS "currency: _"
               FROM goals WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO goals (id, title, deadline, budget, spent, currency)
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (id) DO UPDATE
             SET title = $2, deadline = $3, budget = $4, spent = $5, currency = $6",
            id,
            self.title as _,
            self.deadline as _,
            self.budget as _,
            self.spent as _,
            self.currency as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn prepare_write(
        &mut self,
        _: &mut PgConnection,
        _: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        apply_default_currency(&mut self.currency, self.budget.is_some() || *self.spent > 0);
        Ok(())
    }
}
