//! What a synced resource supplies to the protocol.

use async_trait::async_trait;
use serde::{Serialize, de::DeserializeOwned};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::Access;
use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, sqlx::Type)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "resource_kind", rename_all = "kebab-case")]
pub enum ResourceKind {
    People,
    Preferences,
    PreferenceShares,
    DateEvents,
    GiftIdeas,
    Promises,
    Wishlists,
    WishItems,
    Goals,
    Stages,
    Tasks,
    GoalIdeas,
    Albums,
    Photos,
}

impl ResourceKind {
    /// Returns the name used in paths and in changes, such as `wish-items`.
    pub fn get_name(self) -> String {
        serde_json::json!(self)
            .as_str()
            .unwrap_or_default()
            .to_owned()
    }
}

/// What decides whether the partner may read a row.
#[derive(Clone, Copy, PartialEq)]
pub enum Sharing {
    /// The row's `visibility` field, unless the row has a parent.
    OwnVisibility,
    FollowsParent,
    OwnerOnly,
}

/// The row whose owner, visibility and lifetime another row follows.
pub struct Parent {
    pub field: &'static str,
    pub kind: ResourceKind,
    pub id: Uuid,
}

impl Parent {
    pub fn new(field: &'static str, kind: ResourceKind, id: Uuid) -> Self {
        Self { field, kind, id }
    }
}

/// An optional reference. It reads as null when its target is deleted or unreadable.
///
/// Its column must also be listed in the `row_references` view.
pub struct Reference<'a> {
    pub field: &'static str,
    pub kind: ResourceKind,
    pub id: &'a mut Option<Uuid>,
}

impl<'a> Reference<'a> {
    pub fn new(field: &'static str, kind: ResourceKind, id: &'a mut Option<Uuid>) -> Self {
        Self { field, kind, id }
    }
}

/// An authorised write that is about to be stored.
pub struct PendingWrite<'a, R> {
    pub id: Uuid,
    pub owner_id: Uuid,
    /// The access rights of the write's author.
    pub access: Access,
    /// `None` for a new or restored row.
    pub stored: Option<&'a R>,
    pub restores_deleted_row: bool,
    /// Whether the partner will be able to read the row. [`Resource::prepare_write`] may change it.
    pub shared: bool,
}

/// The content of a row: its fields except ID, owner, timestamps and visibility.
///
/// All hooks run in the transaction of the write.
#[async_trait]
pub trait Resource:
    Clone + Serialize + DeserializeOwned + ToSchema + Send + Sync + 'static
{
    const KIND: ResourceKind;
    const SHARING: Sharing;

    /// Returns the contents of `ids`, ordered by ID.
    async fn load_contents(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Vec<Self>>;

    /// Inserts or replaces the content of `id`.
    async fn save_content(&self, connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()>;

    fn get_parent(&self) -> Option<Parent> {
        None
    }

    fn get_references(&mut self) -> Vec<Reference<'_>> {
        Vec::new()
    }

    /// Applies the rules that involve several fields or other rows.
    async fn prepare_write(
        &mut self,
        _connection: &mut PgConnection,
        _write: &mut PendingWrite<'_, Self>,
    ) -> ApiResult<()> {
        Ok(())
    }

    /// Copies any access restriction of this stale write to `stored`; returns whether it changed.
    fn restrict_access(&self, _stored: &mut Self) -> bool {
        false
    }

    async fn after_save(
        &self,
        _connection: &mut PgConnection,
        _id: Uuid,
        _previous: Option<&Self>,
    ) -> ApiResult<()> {
        Ok(())
    }

    /// Also runs for a row that is erased with its parent.
    async fn before_delete(&self, _connection: &mut PgConnection, _id: Uuid) -> ApiResult<()> {
        Ok(())
    }
}
