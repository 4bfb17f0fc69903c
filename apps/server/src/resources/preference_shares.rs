use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::assign_share_token;
use crate::{
    error::ApiResult,
    sync::{Parent, PendingWrite, Resource, ResourceKind, Sharing},
    values::ShareToken,
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreferenceShare {
    pub person_id: Uuid,
    /// Generated if a new row omits it, and immutable.
    #[schema(nullable = false)]
    pub token: Option<ShareToken>,
    /// Once true, it stays true.
    #[serde(default)]
    pub revoked: bool,
}

#[async_trait]
impl Resource for PreferenceShare {
    const KIND: ResourceKind = ResourceKind::PreferenceShares;
    const SHARING: Sharing = Sharing::OwnerOnly;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT person_id, share_token AS "token: _", revoked
               FROM preference_shares JOIN rows USING (id) WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        assign_share_token(connection, id, self.token.as_ref()).await?;
        sqlx::query!(
            "INSERT INTO preference_shares (id, person_id, revoked) VALUES ($1, $2, $3)
             ON CONFLICT (id) DO UPDATE SET person_id = $2, revoked = $3",
            id,
            self.person_id,
            self.revoked,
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
        write: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        // A tombstone keeps the token but not the flag, so restoring it must not revive the link.
        self.revoked |=
            write.restores_deleted_row || write.stored.is_some_and(|stored| stored.revoked);
        Ok(())
    }

    fn restrict_access(&self, stored: &mut Self) -> bool {
        let is_changed = self.revoked && !stored.revoked;
        stored.revoked |= self.revoked;
        is_changed
    }
}
