//! The sync protocol: access check, last-write-wins and change log, for every resource.

mod access;
mod cursor;
mod delete;
mod header;
mod pull;
mod references;
mod registry;
mod resource;
mod routes;
mod row;
mod schemas;
mod transaction;
mod visibility;
mod write;

pub use access::Access;
pub use header::{RowHeader, find_readable_header};
pub use pull::{Change, ChangePage, read_changes};
pub use resource::{Parent, PendingWrite, Reference, Resource, ResourceKind, Sharing};
pub use routes::configure_routes;
pub use row::{Row, Visibility, load_rows};
pub use transaction::SyncTransaction;
pub use visibility::unshare_all_rows;
