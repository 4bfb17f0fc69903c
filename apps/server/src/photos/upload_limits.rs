//! Bounds on the memory and CPU that the concurrent uploads of one instance use.

use std::{sync::Arc, time::Duration};

use actix_web::web;
use anyhow::Context;
use futures_util::StreamExt;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use super::processing::{ProcessedPhoto, process_photo};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_PHOTO_BYTES: usize = 15 * 1024 * 1024;
const MAX_BUFFERED_BYTES: usize = 128 * 1024 * 1024;
const MAX_CONCURRENT_DECODES: usize = 2;
/// Limits how long a slow client holds its share of `MAX_BUFFERED_BYTES`.
const BODY_TIMEOUT: Duration = Duration::from_secs(300);

#[derive(Clone)]
pub struct UploadLimits {
    buffered_bytes: Arc<Semaphore>,
    decodes: Arc<Semaphore>,
}

/// A request body, with one permit of `UploadLimits::buffered_bytes` per byte.
struct BufferedBody {
    content: Vec<u8>,
    permits: OwnedSemaphorePermit,
}

impl Default for UploadLimits {
    fn default() -> Self {
        Self {
            buffered_bytes: Arc::new(Semaphore::new(MAX_BUFFERED_BYTES)),
            decodes: Arc::new(Semaphore::new(MAX_CONCURRENT_DECODES)),
        }
    }
}

impl UploadLimits {
    /// Reads the whole of `payload`, then decodes and re-encodes it on a blocking thread.
    pub(super) async fn receive_photo(&self, payload: web::Payload) -> ApiResult<ProcessedPhoto> {
        let body = tokio::time::timeout(BODY_TIMEOUT, self.read_body(payload))
            .await
            .map_err(|_| ApiError::new(ErrorCode::ServiceUnavailable, "The upload timed out"))??;
        let decode_permit = (Arc::clone(&self.decodes).acquire_owned().await)
            .context("the decode semaphore is closed")?;
        // The closure owns the permits, because it keeps running if the request is cancelled.
        let result = web::block(move || {
            let _permits = (decode_permit, body.permits);
            process_photo(&body.content)
        });
        (result.await.context("photo processing panicked")?)
            .map_err(|error| ApiError::new(ErrorCode::InvalidImage, error.to_string()))
    }

    async fn read_body(&self, mut payload: web::Payload) -> ApiResult<BufferedBody> {
        let mut body = BufferedBody {
            content: Vec::new(),
            permits: self.reserve_bytes(0)?,
        };
        while let Some(chunk) = payload.next().await {
            let chunk = chunk.map_err(|_| ErrorCode::MalformedRequest)?;
            check_photo_size(body.content.len() + chunk.len())?;
            body.permits.merge(self.reserve_bytes(chunk.len())?);
            body.content.extend_from_slice(&chunk);
        }
        Ok(body)
    }

    /// Fails instead of waiting, because partly read bodies would wait for each other.
    fn reserve_bytes(&self, byte_count: usize) -> ApiResult<OwnedSemaphorePermit> {
        let permits = Arc::clone(&self.buffered_bytes).try_acquire_many_owned(byte_count as u32);
        permits.map_err(|_| {
            ApiError::new(
                ErrorCode::ServiceUnavailable,
                "Too many uploads are in progress",
            )
        })
    }
}

pub fn check_photo_size(byte_count: usize) -> ApiResult<()> {
    if byte_count > MAX_PHOTO_BYTES {
        let message = format!("A photo must have at most {MAX_PHOTO_BYTES} bytes");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    Ok(())
}
