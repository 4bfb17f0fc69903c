//! The transaction of every write, which keeps the change log.

use std::ops::{Deref, DerefMut};

use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::access::Access;
use crate::{
    error::ApiResult,
    realtime::{Event, publish_event},
};

/// A transaction that holds the locks on the counters of a user and their partner.
///
/// The locks serialise a couple's writes, so `access` stays valid until the commit, and a pull that
/// has seen one version has seen all earlier ones.
pub struct SyncTransaction {
    transaction: PgTransaction<'static>,
    pub access: Access,
    changed_row_ids: Vec<Uuid>,
    notified_user_ids: Vec<Uuid>,
    reset_user_ids: Vec<Uuid>,
}

impl SyncTransaction {
    pub async fn begin(pool: &PgPool, user_id: Uuid) -> ApiResult<Self> {
        Self::begin_with_other_user(pool, user_id, user_id).await
    }

    /// Also locks the counter of `other_user_id`, who is about to become the partner.
    pub async fn begin_with_other_user(
        pool: &PgPool,
        user_id: Uuid,
        other_user_id: Uuid,
    ) -> ApiResult<Self> {
        loop {
            let mut transaction = pool.begin().await?;
            let locked_ids = sqlx::query_scalar!(
                "SELECT user_id FROM sync_counters
                 WHERE user_id IN ($1, $2, (SELECT partner_id FROM couple_members WHERE user_id = $1))
                 ORDER BY user_id FOR UPDATE",
                user_id,
                other_user_id,
            )
            .fetch_all(&mut *transaction)
            .await?;
            let access = Access::load(&mut *transaction, user_id).await?;
            if access.partner_id.is_none_or(|id| locked_ids.contains(&id)) {
                return Ok(Self {
                    transaction,
                    access,
                    changed_row_ids: Vec::new(),
                    notified_user_ids: Vec::new(),
                    reset_user_ids: Vec::new(),
                });
            }
            // The user linked while this transaction waited. Locking the new partner now could
            // violate the lock order.
            transaction.rollback().await?;
        }
    }

    /// Includes the rows in the next pull of everyone who may read them.
    pub fn mark_changed(&mut self, row_ids: impl IntoIterator<Item = Uuid>) {
        self.changed_row_ids.extend(row_ids);
    }

    /// Sends `sync:changed` to the user and the partner, also if no row changed.
    pub fn notify_members(&mut self) {
        self.notified_user_ids.extend(self.access.get_member_ids());
    }

    /// Makes the next pull of each user restart from the full snapshot. Their counters must be locked.
    pub fn reset_replicas(&mut self, user_ids: impl IntoIterator<Item = Uuid>) {
        self.reset_user_ids.extend(user_ids);
    }

    /// Advances the counter of each affected user, and stamps the changed rows with the new values.
    pub async fn commit(mut self) -> sqlx::Result<()> {
        let affected_user_ids = sqlx::query_scalar!(
            "WITH changed AS (
                 SELECT id, owner_id, shared FROM rows WHERE id = ANY($1)
             ), counters AS (
                 UPDATE sync_counters
                 SET version = version + 1,
                     access_id = CASE WHEN user_id = ANY($4) THEN gen_random_uuid() ELSE access_id END
                 WHERE user_id = ANY($2::uuid[] || $4::uuid[])
                   AND (user_id = ANY($3::uuid[] || $4::uuid[])
                        OR EXISTS (SELECT FROM changed WHERE owner_id = user_id OR shared))
                 RETURNING user_id, version
             ), stamped AS (
                 UPDATE rows
                 SET owner_version = (SELECT version FROM counters WHERE user_id = owner_id),
                     partner_version = (SELECT version FROM counters WHERE user_id <> owner_id AND shared)
                 WHERE id = ANY($1)
             )
             SELECT user_id FROM counters",
            &self.changed_row_ids,
            &self.access.get_member_ids(),
            &self.notified_user_ids,
            &self.reset_user_ids,
        )
        .fetch_all(&mut *self.transaction)
        .await?;
        for user_id in affected_user_ids {
            publish_event(&mut self.transaction, Event::SyncChanged { user_id }).await?;
        }
        self.transaction.commit().await
    }
}

impl Deref for SyncTransaction {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.transaction
    }
}

impl DerefMut for SyncTransaction {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }
}
