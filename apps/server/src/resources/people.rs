use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    sync::{PendingWrite, Resource, ResourceKind, Sharing},
    values::{CalendarDate, Closeness, Title, get_true},
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "relation", rename_all = "lowercase")]
pub enum Relation {
    Partner,
    Parent,
    Child,
    Friend,
    Colleague,
    Other,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Person {
    pub name: Title,
    pub relation: Relation,
    pub closeness: Closeness,
    pub birthday: Option<CalendarDate>,
    #[serde(default = "get_true")]
    pub birth_year_known: bool,
    /// Marks the user's own profile, which is always private.
    #[serde(default)]
    pub is_profile: bool,
}

#[async_trait]
impl Resource for Person {
    const KIND: ResourceKind = ResourceKind::People;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT name AS "name: _", relation AS "relation: _", closeness AS "closeness: _",
                      birthday AS "birthday: _", birth_year_known, is_profile
               FROM people WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO people (id, name, relation, closeness, birthday, birth_year_known,
                 is_profile)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (id) DO UPDATE
             SET name = $2, relation = $3, closeness = $4, birthday = $5, birth_year_known = $6,
                 is_profile = $7",
            id,
            self.name as _,
            self.relation as _,
            self.closeness as _,
            self.birthday as _,
            self.birth_year_known,
            self.is_profile,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn prepare_write(
        &mut self,
        _: &mut PgConnection,
        write: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        if self.is_profile != (write.id == get_profile_id(write.owner_id)) {
            let message = "must be true for the ID UUIDv5(user ID, \"profile\") and for no other";
            return Err(ApiError::invalid_value("isProfile", message));
        }
        write.shared &= !self.is_profile;
        Ok(())
    }
}

/// Returns the ID of the person row that holds the profile of `user_id`.
pub fn get_profile_id(user_id: Uuid) -> Uuid {
    Uuid::new_v5(&user_id, b"profile")
}
