//! The image content of `photos` rows.

mod access;
mod download;
mod files;
mod processing;
mod routes;
mod store;
mod upload;
mod upload_limits;

pub use download::serve_photo;
pub use files::delete_unreferenced_files;
pub use routes::configure_routes;
pub use store::{PhotoSize, PhotoStore};
pub use upload_limits::UploadLimits;
