//! What request handlers share.

use std::{sync::Arc, time::Duration};

use sqlx::{Connection, PgPool, postgres::PgPoolOptions};
use tokio::sync::Semaphore;
use tokio_util::sync::CancellationToken;

use crate::{
    apple::{APPLE_KEYS_URL, AppleVerifier},
    config::Config,
    mail::Mailer,
    pages::WishlistCache,
    photos::{PhotoStore, UploadLimits},
    realtime::Hub,
    receipts::ReceiptVerifier,
};

/// Bounds the processor time and memory that shop pages can take from other requests.
const MAX_CONCURRENT_EXTRACTIONS: usize = 2;
/// A busy connection skips the liveness ping, which would add a round trip to each query.
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_millis(250);
const POOL_ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// The external services that each binary injects.
pub struct Services {
    pub mailer: Arc<dyn Mailer>,
    /// `None` when no store is configured.
    pub receipt_verifier: Option<Arc<dyn ReceiptVerifier>>,
}

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub config: Arc<Config>,
    pub mailer: Arc<dyn Mailer>,
    pub receipt_verifier: Option<Arc<dyn ReceiptVerifier>>,
    /// `None` without `APPLE_CLIENT_ID`.
    pub apple_verifier: Option<Arc<AppleVerifier>>,
    pub photo_store: PhotoStore,
    pub upload_limits: UploadLimits,
    pub hub: Arc<Hub>,
    pub wishlist_cache: WishlistCache,
    pub extraction_permits: Arc<Semaphore>,
    /// Cancelled when the server starts to shut down.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, services: Services) -> anyhow::Result<Self> {
        let apple_verifier = (config.apple_client_id.as_deref())
            .map(|client_id| AppleVerifier::new(client_id, APPLE_KEYS_URL))
            .transpose()?;
        Ok(Self {
            pool: create_pool(&config),
            apple_verifier: apple_verifier.map(Arc::new),
            photo_store: PhotoStore::open(&config)?,
            upload_limits: UploadLimits::default(),
            config: Arc::new(config),
            mailer: services.mailer,
            receipt_verifier: services.receipt_verifier,
            hub: Arc::default(),
            wishlist_cache: WishlistCache::default(),
            extraction_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_EXTRACTIONS)),
            shutdown: CancellationToken::new(),
        })
    }

    /// Each worker has its own pool, so a connection is polled by the thread that opened it.
    pub fn clone_with_new_pool(&self) -> Self {
        Self {
            pool: create_pool(&self.config),
            ..self.clone()
        }
    }
}

fn create_pool(config: &Config) -> PgPool {
    PgPoolOptions::new()
        .max_connections(config.pool_size)
        .acquire_timeout(POOL_ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.database.clone())
}
