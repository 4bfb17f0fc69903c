//! The opaque position of a replica in its user's change log.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::access::Access;

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct Cursor {
    access_id: Uuid,
    /// Recorded because an entitlement expires without a write.
    is_entitled: bool,
    /// The replica has every change up to the pair (`version`, `row_id`).
    pub version: i64,
    pub row_id: Uuid,
    /// The replica never held a row that was deleted at or before this version.
    pub snapshot_version: i64,
}

impl Cursor {
    pub fn at_start(access: &Access) -> Self {
        Self {
            version: -1,
            ..Self::at_end(access)
        }
    }

    pub fn at_end(access: &Access) -> Self {
        Self {
            access_id: access.access_id,
            is_entitled: access.is_entitled,
            version: access.version,
            row_id: Uuid::max(),
            snapshot_version: access.version,
        }
    }

    /// Returns `None` unless `text` is a cursor that was issued under the same access rights.
    pub fn decode(text: &str, access: &Access) -> Option<Self> {
        let cursor: Self =
            serde_json::from_slice(&BASE64_URL_SAFE_NO_PAD.decode(text).ok()?).ok()?;
        // A version is ahead of the counter after the database has been restored from a backup.
        let is_valid = cursor.access_id == access.access_id
            && cursor.is_entitled == access.is_entitled
            && cursor.version <= access.version;
        is_valid.then_some(cursor)
    }

    pub fn encode(&self) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(self).to_string())
    }

    pub fn advance_to(self, version: i64, row_id: Uuid) -> Self {
        Self {
            version,
            row_id,
            ..self
        }
    }
}
