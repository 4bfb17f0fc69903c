//! The access check.

use sqlx::PgExecutor;
use uuid::Uuid;

use super::header::RowHeader;
use crate::{
    error::{ApiResult, ErrorCode},
    values::Timestamp,
};

/// A user's access rights and sync position at one moment.
#[derive(Clone, Copy)]
pub struct Access {
    pub user_id: Uuid,
    /// Set while the user is in an active couple, with or without an entitlement.
    pub couple_id: Option<Uuid>,
    pub partner_id: Option<Uuid>,
    pub is_entitled: bool,
    pub version: i64,
    pub access_id: Uuid,
    /// The database's clock.
    pub now: Timestamp,
}

impl Access {
    pub async fn load(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Self> {
        let query = sqlx::query_as!(
            Self,
            r#"SELECT user_id AS "user_id!", couple_id AS "couple_id?", partner_id AS "partner_id?",
                      plan IS NOT NULL AS "is_entitled!", version, access_id,
                      date_trunc('milliseconds', statement_timestamp()) AS "now!"
               FROM sync_counters LEFT JOIN active_couples USING (user_id)
               WHERE user_id = $1"#,
            user_id,
        );
        Ok(query
            .fetch_optional(executor)
            .await?
            .ok_or(ErrorCode::Unauthorized)?)
    }

    /// Returns the partner whose shared rows the user may read.
    pub fn get_readable_partner_id(&self) -> Option<Uuid> {
        self.partner_id.filter(|_| self.is_entitled)
    }

    /// Returns the user's ID and the partner's, if any.
    pub fn get_member_ids(&self) -> Vec<Uuid> {
        std::iter::once(self.user_id)
            .chain(self.partner_id)
            .collect()
    }

    /// Whoever may read a row may also edit it.
    pub fn can_read(&self, row: &RowHeader) -> bool {
        row.owner_id == self.user_id
            || (row.shared && self.get_readable_partner_id() == Some(row.owner_id))
    }

    /// Returns the ID of the user's couple if it has an entitlement.
    pub fn require_entitled_couple(&self) -> Result<Uuid, ErrorCode> {
        self.couple_id
            .filter(|_| self.is_entitled)
            .ok_or(ErrorCode::EntitlementRequired)
    }

    pub fn require_owner(&self, owner_id: Uuid) -> ApiResult<()> {
        if owner_id != self.user_id {
            return Err(ErrorCode::OwnerOnly.into());
        }
        Ok(())
    }
}
