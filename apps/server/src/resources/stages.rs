use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    sync::{Parent, PendingWrite, Resource, ResourceKind, Sharing},
    values::Title,
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Stage {
    pub goal_id: Uuid,
    pub title: Title,
    pub order: i32,
}

#[async_trait]
impl Resource for Stage {
    const KIND: ResourceKind = ResourceKind::Stages;
    const SHARING: Sharing = Sharing::FollowsParent;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT goal_id, title AS "title: _", sort_order AS "order"
               FROM stages WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO stages (id, goal_id, title, sort_order)
             VALUES ($1, $2, $3, $4)
             ON CONFLICT (id) DO UPDATE
             SET goal_id = $2, title = $3, sort_order = $4",
            id,
            self.goal_id,
            self.title as _,
            self.order,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_parent(&self) -> Option<Parent> {
        Some(Parent::new("goalId", ResourceKind::Goals, self.goal_id))
    }

    async fn prepare_write(
        &mut self,
        _: &mut PgConnection,
        write: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        // The stage's tasks would otherwise refer to a stage of another goal.
        if write
            .stored
            .is_some_and(|stored| stored.goal_id != self.goal_id)
        {
            return Err(ApiError::invalid_value("goalId", "must not change"));
        }
        Ok(())
    }
}
