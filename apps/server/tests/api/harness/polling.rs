use std::time::Duration;

const POLL_INTERVAL: Duration = Duration::from_millis(50);
/// Only turns a condition that never holds into a failure instead of a hang.
const POLL_TIMEOUT: Duration = Duration::from_secs(90);

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    (tokio::time::timeout(POLL_TIMEOUT, poll).await).expect("the condition never held");
}
