use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    sync::{Parent, PendingWrite, Reference, Resource, ResourceKind, Sharing},
    values::{CalendarDate, Title, deserialize_present},
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    pub goal_id: Option<Uuid>,
    pub stage_id: Option<Uuid>,
    pub date_event_id: Option<Uuid>,
    pub title: Title,
    /// Keeps its stored value if omitted, because a new assignment to the partner shares the task.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Uuid>)]
    pub assignee_id: Option<Option<Uuid>>,
    pub due_date: Option<CalendarDate>,
    pub done: bool,
}

#[async_trait]
impl Resource for Task {
    const KIND: ResourceKind = ResourceKind::Tasks;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT goal_id, stage_id, date_event_id, title AS "title: _", assignee_id,
                      due_date AS "due_date: _", done
               FROM tasks WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO tasks (id, goal_id, stage_id, date_event_id, title, assignee_id,
                 due_date, done)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
             ON CONFLICT (id) DO UPDATE
             SET goal_id = $2, stage_id = $3, date_event_id = $4, title = $5, assignee_id = $6,
                 due_date = $7, done = $8",
            id,
            self.goal_id,
            self.stage_id,
            self.date_event_id,
            self.title as _,
            self.assignee_id.flatten(),
            self.due_date as _,
            self.done,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_references(&mut self) -> Vec<Reference<'_>> {
        vec![
            Reference::new("stageId", ResourceKind::Stages, &mut self.stage_id),
            Reference::new(
                "dateEventId",
                ResourceKind::DateEvents,
                &mut self.date_event_id,
            ),
        ]
    }

    fn get_parent(&self) -> Option<Parent> {
        self.goal_id
            .map(|id| Parent::new("goalId", ResourceKind::Goals, id))
    }

    async fn prepare_write(
        &mut self,
        connection: &mut PgConnection,
        write: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        self.check_stage(connection).await?;
        self.resolve_assignee(connection, write).await?;
        self.share_with_assignee(write)
    }
}

impl Task {
    async fn check_stage(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let Some(stage_id) = self.stage_id else {
            return Ok(());
        };
        let query = sqlx::query_scalar!("SELECT goal_id FROM stages WHERE id = $1", stage_id);
        if query.fetch_optional(connection).await? != self.goal_id {
            return Err(ApiError::invalid_value(
                "stageId",
                "must be a stage of goalId",
            ));
        }
        Ok(())
    }

    /// Keeps an omitted assignment, and clears one to a former partner, which a device can have
    /// queued before unlinking.
    async fn resolve_assignee(
        &mut self,
        connection: &mut PgConnection,
        write: &PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        let member_ids = write.access.get_member_ids();
        let stored_id = write.stored.and_then(|stored| stored.assignee_id.flatten());
        let resolved_id = self.assignee_id.get_or_insert(stored_id);
        let Some(assignee_id) = resolved_id.take_if(|id| !member_ids.contains(id)) else {
            return Ok(());
        };
        let former_couple = sqlx::query!(
            "SELECT id FROM couples WHERE (inviter_id, invitee_id) IN (($1, $2), ($2, $1)) LIMIT 1",
            write.access.user_id,
            assignee_id,
        )
        .fetch_optional(connection)
        .await?;
        match former_couple {
            Some(_) => Ok(()),
            None => Err(ApiError::invalid_value(
                "assigneeId",
                "must be the user or the partner",
            )),
        }
    }

    /// A new assignment to the partner shares the task. Unsharing the task ends an existing one.
    fn share_with_assignee(&self, write: &mut PendingWrite<'_, Self>) -> ApiResult<()> {
        let is_for_partner = self
            .assignee_id
            .flatten()
            .is_some_and(|id| id != write.owner_id);
        let is_new = write
            .stored
            .is_none_or(|stored| stored.assignee_id != self.assignee_id);
        if is_for_partner && is_new && !write.shared {
            if self.goal_id.is_some() {
                return Err(ApiError::from(ErrorCode::PrivateParent).with_field("assigneeId"));
            }
            write.shared = true;
        }
        Ok(())
    }
}
