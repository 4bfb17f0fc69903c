use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    sync::{Reference, Resource, ResourceKind, Sharing},
    values::{CalendarDate, Note, Title},
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Album {
    pub title: Title,
    #[serde(default)]
    pub caption: Note,
    pub date: CalendarDate,
    pub date_event_id: Option<Uuid>,
}

#[async_trait]
impl Resource for Album {
    const KIND: ResourceKind = ResourceKind::Albums;
    const SHARING: Sharing = Sharing::OwnVisibility;

    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>> {
        sqlx::query_as!(
            Self,
            r#"SELECT title AS "title: _", caption AS "caption: _", date AS "date: _",
                      date_event_id
               FROM albums WHERE id = ANY($1) ORDER BY id"#,
            ids,
        )
        .fetch_all(connection)
        .await
    }

    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO albums (id, title, caption, date, date_event_id)
             VALUES ($1, $2, $3, $4, $5)
             ON CONFLICT (id) DO UPDATE
             SET title = $2, caption = $3, date = $4, date_event_id = $5",
            id,
            self.title as _,
            self.caption as _,
            self.date as _,
            self.date_event_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn get_references(&mut self) -> Vec<Reference<'_>> {
        vec![Reference::new(
            "dateEventId",
            ResourceKind::DateEvents,
            &mut self.date_event_id,
        )]
    }
}
