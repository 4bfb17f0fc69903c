use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    sync::{Parent, Resource, ResourceKind, Sharing},
    values::IdeaText,
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GoalIdea {
    pub goal_id: Uuid,
    pub text: IdeaText,
}

#[async_trait]
impl Resource for GoalIdea {
    const KIND: ResourceKind = ResourceKind::GoalIdeas;
    const SHARING: Sharing = Sharing::FollowsParent;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT goal_id, text AS "text: _"
               FROM goal_ideas WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO goal_ideas (id, goal_id, text)
             VALUES ($1, $2, $3)
             ON CONFLICT (id) DO UPDATE
             SET goal_id = $2, text = $3",
            id,
            self.goal_id,
            self.text as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_parent(&self) -> Option<Parent> {
        Some(Parent::new("goalId", ResourceKind::Goals, self.goal_id))
    }
}
