//! Compressed wishlist pages, for visitors who hold no reservation.

use std::{io::Write, sync::Arc, time::Duration};

use actix_web::web::Bytes;
use flate2::{Compression, write::GzEncoder};
use moka::{future::Cache, policy::EvictionPolicy};

use super::error::PageResult;
use crate::{
    error::{ApiError, ErrorCode},
    guest::SharedWishlist,
    money::NumberStyle,
};

const MAX_TOTAL_BYTES: u64 = 4 * 1024 * 1024;
const IDLE_TIMEOUT: Duration = Duration::from_secs(600);

/// Entries are never invalidated. Each request reads its [`SharedWishlist`] from the database, and
/// any change gives it another key, on every server instance.
#[derive(Clone)]
pub struct WishlistCache(Cache<(SharedWishlist, NumberStyle), Bytes>);

impl Default for WishlistCache {
    fn default() -> Self {
        let cache = Cache::builder()
            .max_capacity(MAX_TOTAL_BYTES)
            .weigher(|_, body: &Bytes| body.len().try_into().unwrap_or(u32::MAX))
            .eviction_policy(EvictionPolicy::lru())
            .time_to_idle(IDLE_TIMEOUT)
            .build();
        Self(cache)
    }
}

impl WishlistCache {
    /// Returns the page in gzip format. Concurrent misses share one evaluation of `html`.
    pub(super) async fn get_or_compress(
        &self,
        wishlist: &SharedWishlist,
        style: NumberStyle,
        html: impl Future<Output = PageResult<String>>,
    ) -> PageResult<Bytes> {
        let body = async {
            compress_page(&html.await?)
                .map_err(|error| ApiError::from_cause(ErrorCode::InternalError, error).into())
        };
        let body = self.0.try_get_with((wishlist.clone(), style), body).await;
        body.map_err(Arc::unwrap_or_clone)
    }
}

fn compress_page(html: &str) -> std::io::Result<Bytes> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(html.as_bytes())?;
    // A boxed slice has no spare capacity, so the weigher counts what is allocated.
    Ok(encoder.finish()?.into_boxed_slice().into())
}
