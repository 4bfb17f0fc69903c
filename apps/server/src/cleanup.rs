//! Periodic removal of expired rows and unreferenced photo files. Every instance runs it.

use std::time::Duration;

use sqlx::PgPool;

use crate::{photos::delete_unreferenced_files, state::AppState};

const EXPIRED_ROWS_INTERVAL: Duration = Duration::from_secs(10 * 60);
/// Short, so that a deleted photo leaves the store promptly. An idle run is one index lookup.
const PHOTO_FILES_INTERVAL: Duration = Duration::from_secs(2);

/// Never completes.
pub async fn run_cleanup(state: &AppState) {
    tokio::join!(
        repeat_task("expired rows", EXPIRED_ROWS_INTERVAL, || {
            delete_expired_rows(&state.pool)
        }),
        repeat_task("photo files", PHOTO_FILES_INTERVAL, || {
            delete_unreferenced_files(&state.pool, &state.photo_store)
        }),
    );
}

async fn repeat_task<F: Future<Output = anyhow::Result<()>>>(
    name: &str,
    interval: Duration,
    run_task: impl Fn() -> F,
) {
    loop {
        tokio::time::sleep(interval).await;
        if let Err(error) = run_task().await {
            tracing::warn!(%error, task = name, "cleanup failed");
        }
    }
}

pub async fn delete_expired_rows(pool: &PgPool) -> anyhow::Result<()> {
    // The nonces stay for an extra hour, in case an instance's clock is behind the database's.
    let queries = [
        sqlx::query!("DELETE FROM verification_codes WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM sessions WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM used_apple_nonces WHERE expires_at < now() - interval '1 hour'"),
    ];
    for query in queries {
        query.execute(pool).await?;
    }
    Ok(())
}
