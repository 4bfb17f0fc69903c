use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    sync::{Parent, PendingWrite, Resource, ResourceKind, Sharing},
    values::{Label, Note},
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "preference_kind", rename_all = "lowercase")]
pub enum PreferenceKind {
    Like,
    Dislike,
    Size,
    Allergy,
    Link,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Preference {
    pub person_id: Uuid,
    pub kind: PreferenceKind,
    #[serde(default)]
    pub label: Label,
    #[serde(default)]
    pub value: Note,
}

#[async_trait]
impl Resource for Preference {
    const KIND: ResourceKind = ResourceKind::Preferences;
    const SHARING: Sharing = Sharing::FollowsParent;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT person_id, kind AS "kind: _", label AS "label: _", value AS "value: _"
               FROM preferences WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO preferences (id, person_id, kind, label, value)
             VALUES ($1, $2, $3, $4, $5)
             ON CONFLICT (id) DO UPDATE
             SET person_id = $2, kind = $3, label = $4, value = $5",
            id,
            self.person_id,
            self.kind as _,
            self.label as _,
            self.value as _,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_parent(&self) -> Option<Parent> {
        Some(Parent::new(
            "personId",
            ResourceKind::People,
            self.person_id,
        ))
    }

    async fn prepare_write(
        &mut self,
        _: &mut PgConnection,
        _: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        if self.label.trim().is_empty() && self.value.trim().is_empty() {
            return Err(ApiError::invalid_value(
                "label",
                "label and value must not both be blank",
            ));
        }
        Ok(())
    }
}
