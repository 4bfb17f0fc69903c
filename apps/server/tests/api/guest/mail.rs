use std::sync::atomic::Ordering;

use serde_json::json;

use super::fixture::*;
use crate::harness::wait_until;

const EMAIL: &str = "guest@example.com";

/// Waits until `query` returns true.
async fn wait_for_query(shared: &SharedList, query: &'static str) {
    let pool = &shared.server.pool;
    wait_until(async || sqlx::query_scalar(query).fetch_one(pool).await.unwrap()).await;
}

async fn wait_for_subjects(shared: &SharedList) -> Vec<String> {
    wait_for_query(shared, "SELECT count(*) = 0 FROM guest_mail_queue").await;
    let mails = shared.server.mailer.get_mails(EMAIL);
    mails.into_iter().map(|mail| mail.subject).collect()
}

async fn pledge_with_email(shared: &SharedList, amount: i64) -> String {
    let fields = json!({ "guestEmail": EMAIL, "amount": amount });
    get_cancel_token(shared.post_pledge(fields).await)
}

#[tokio::test]
async fn a_repeated_reservation_mails_its_link_once() {
    let shared = SharedList::create().await;
    let fields = json!({ "guestEmail": EMAIL, "idempotencyKey": "key" });

    shared.post_reservation(fields.clone()).await;
    let cancel_token = get_cancel_token(shared.post_reservation(fields).await);

    assert_eq!(
        wait_for_subjects(&shared).await,
        ["You reserved: Desk lamp"]
    );
    let body = &shared.server.mailer.get_mails(EMAIL)[0].body;
    assert_contains(body, "see it as taken.\n\nSee the details");
    assert_contains(body, &format!("\n{}/r/{cancel_token}\n", shared.server.url));
}

#[tokio::test]
async fn a_pledger_is_told_when_the_split_completes_and_reopens() {
    let shared = SharedList::create().await;
    pledge_with_email(&shared, 12000).await;

    let other_token = shared.pledge_amount(8000).await;
    shared.cancel_reservation(&other_token).await;

    let expected = [
        "You chipped in: Desk lamp",
        "Split complete: Desk lamp",
        "Split open again: Desk lamp",
    ];
    assert_eq!(wait_for_subjects(&shared).await, expected);
}

#[tokio::test]
async fn a_price_change_that_completes_the_split_is_mailed() {
    let shared = SharedList::create().await;
    pledge_with_email(&shared, 15000).await;

    shared.update_item(json!({ "price": 10000 })).await;

    assert_eq!(
        wait_for_subjects(&shared).await[1..],
        ["Split complete: Desk lamp"]
    );
}

#[tokio::test]
async fn archiving_sends_no_mail() {
    let shared = SharedList::create().await;
    pledge_with_email(&shared, 5000).await;

    shared.update_item(json!({ "archived": true })).await;

    assert_eq!(
        wait_for_subjects(&shared).await,
        ["You chipped in: Desk lamp"]
    );
}

#[tokio::test]
async fn a_mail_outage_fails_no_write_and_loses_no_mail() {
    let shared = SharedList::create().await;
    let is_failing = &shared.server.mailer.is_failing;
    is_failing.store(true, Ordering::SeqCst);
    pledge_with_email(&shared, 15000).await;
    shared.update_item(json!({ "price": 10000 })).await;
    let all_attempted = "SELECT count(*) = 2 FROM guest_mail_queue WHERE attempt_count > 0";
    wait_for_query(&shared, all_attempted).await;

    is_failing.store(false, Ordering::SeqCst);
    let skip_retry_delay = "UPDATE guest_mail_queue SET next_attempt_at = now()";
    shared.server.execute_sql(skip_retry_delay).await;

    assert_eq!(wait_for_subjects(&shared).await.len(), 2);
}

#[tokio::test]
async fn one_recipient_gets_at_most_20_mails_an_hour() {
    let shared = SharedList::create().await;

    for _ in 0..22 {
        pledge_with_email(&shared, 1).await;
    }

    let two_deferred = "SELECT count(*) = 2 AND min(attempt_count) > 0 FROM guest_mail_queue";
    wait_for_query(&shared, two_deferred).await;
    assert_eq!(shared.server.mailer.get_mails(EMAIL).len(), 20);
}
