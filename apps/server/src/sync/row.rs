//! Rows as clients send and receive them.

use anyhow::anyhow;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    access::Access,
    header::RowHeader,
    references::hide_unreadable_references,
    resource::{Resource, Sharing},
};
use crate::{error::ApiResult, values::Timestamp};

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Visibility {
    Private,
    Shared,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Row<R> {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub visibility: Option<Visibility>,
    #[serde(flatten)]
    pub content: R,
}

/// The fields of a `PUT` body that are not content.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct WriteMetadata {
    pub updated_at: Timestamp,
    pub created_at: Option<Timestamp>,
    pub visibility: Option<Visibility>,
}

/// Returns the rows of `headers` as the user of `access` sees them.
///
/// `headers` must be readable, not deleted, and ordered by ID.
pub async fn load_rows<R: Resource>(
    connection: &mut PgConnection,
    access: &Access,
    headers: &[RowHeader],
) -> ApiResult<Vec<Row<R>>> {
    let mut contents = load_contents(connection, headers).await?;
    hide_unreadable_references(connection, access, &mut contents).await?;
    let rows = headers.iter().zip(contents).map(|(header, content)| Row {
        id: header.id,
        owner_id: header.owner_id,
        created_at: header.created_at,
        updated_at: header.updated_at,
        visibility: (R::SHARING == Sharing::OwnVisibility).then_some(match header.shared {
            true => Visibility::Shared,
            false => Visibility::Private,
        }),
        content,
    });
    Ok(rows.collect())
}

/// Returns one stored content per header, in the same order.
pub async fn load_contents<R: Resource>(
    connection: &mut PgConnection,
    headers: &[RowHeader],
) -> ApiResult<Vec<R>> {
    let ids: Vec<Uuid> = headers.iter().map(|header| header.id).collect();
    let contents = R::load_contents(connection, &ids).await?;
    if contents.len() != ids.len() || !ids.is_sorted() {
        return Err(anyhow!("{:?} headers do not match their contents", R::KIND).into());
    }
    Ok(contents)
}
