//! The account's data as one ZIP file. docs/export.md describes the format.

mod archive;
mod calendar;
mod routes;
mod snapshot;

pub use routes::configure_routes;
