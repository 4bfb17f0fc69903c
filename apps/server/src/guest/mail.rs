//! Mail to guests. Writes only queue it, so no response depends on the mail relay.

use std::time::Duration;

use askama::Template;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{GuestReservation, find_reservation};
use crate::{
    auth::OptionalUser,
    mail::Mail,
    money::{NumberStyle, format_stored_amount},
    rate_limit::RateLimit,
    state::AppState,
};

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// The retry delay starts at 15 s and doubles, so the last attempt comes after about 34 hours.
const MAX_ATTEMPT_COUNT: i32 = 14;
const MAIL_PER_RECIPIENT: RateLimit = RateLimit {
    name: "guest-mail-per-recipient",
    max_requests: 20,
    window_seconds: 3600,
};

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "guest_mail_kind", rename_all = "snake_case")]
pub enum MailKind {
    Confirmation,
    SplitCompleted,
    SplitReopened,
}

struct QueuedMail {
    id: i64,
    kind: MailKind,
    attempt_count: i32,
    recipient: String,
    cancel_token: String,
}

#[derive(Template)]
#[template(path = "mail/guest.txt", whitespace = "preserve")]
struct MailBody<'a> {
    kind: MailKind,
    reservation: &'a GuestReservation,
    amount: Option<String>,
    reservation_url: String,
}

pub async fn enqueue_confirmation(
    connection: &mut PgConnection,
    pledge_id: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO guest_mail_queue (pledge_id, kind)
         SELECT id, 'confirmation' FROM pledges WHERE id = $1 AND guest_email IS NOT NULL",
        pledge_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Queues one mail for each address among the split's active pledges.
pub async fn enqueue_split_mail(
    connection: &mut PgConnection,
    reservation_id: Uuid,
    kind: MailKind,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO guest_mail_queue (pledge_id, kind)
         SELECT min(id), $2 FROM pledges
         WHERE reservation_id = $1 AND NOT cancelled AND guest_email IS NOT NULL
         GROUP BY guest_email",
        reservation_id,
        kind as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Sends queued mail forever, each at least once unless all its attempts fail.
pub async fn deliver_guest_mail(state: &AppState) {
    loop {
        if let Err(error) = deliver_due_mail(state).await {
            tracing::warn!(%error, "guest mail queue cannot be processed");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

async fn deliver_due_mail(state: &AppState) -> sqlx::Result<()> {
    while let Some(mail) = claim_next_mail(state).await? {
        let result = send_queued_mail(state, &mail).await;
        if let Err(error) = &result {
            tracing::warn!(%error, attempt_count = mail.attempt_count, "guest mail was not sent");
        }
        if result.is_ok() || mail.attempt_count >= MAX_ATTEMPT_COUNT {
            sqlx::query!("DELETE FROM guest_mail_queue WHERE id = $1", mail.id)
                .execute(&state.pool)
                .await?;
        }
    }
    Ok(())
}

/// Schedules the retry before sending, which also hides the mail from other instances meanwhile.
async fn claim_next_mail(state: &AppState) -> sqlx::Result<Option<QueuedMail>> {
    sqlx::query_as!(
        QueuedMail,
        r#"UPDATE guest_mail_queue mail
           SET attempt_count = attempt_count + 1,
               next_attempt_at = now() + interval '15 seconds' * 2 ^ attempt_count
           FROM pledges
           WHERE pledges.id = pledge_id AND mail.id = (
               SELECT id FROM guest_mail_queue WHERE next_attempt_at <= now()
               ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
           )
           RETURNING mail.id, kind AS "kind: _", attempt_count, guest_email AS "recipient!",
                     cancel_token"#,
    )
    .fetch_optional(&state.pool)
    .await
}

async fn send_queued_mail(state: &AppState, mail: &QueuedMail) -> anyhow::Result<()> {
    MAIL_PER_RECIPIENT
        .count_request(state, &mail.recipient)
        .await?;
    let reservation =
        find_reservation(&state.pool, &mail.cancel_token, &OptionalUser(None)).await?;
    let topic = match (mail.kind, reservation.amount) {
        (MailKind::Confirmation, None) => "You reserved",
        (MailKind::Confirmation, Some(_)) => "You chipped in",
        (MailKind::SplitCompleted, _) => "Split complete",
        (MailKind::SplitReopened, _) => "Split open again",
    };
    let title_words: Vec<&str> = reservation.item.title.split_whitespace().collect();
    let body = MailBody {
        kind: mail.kind,
        reservation: &reservation,
        amount: reservation.amount.map(|amount| {
            format_stored_amount(amount, &reservation.currency, NumberStyle::default())
        }),
        reservation_url: format!("{}/r/{}", state.config.public_url, mail.cancel_token),
    };
    let message = Mail {
        to: mail.recipient.clone(),
        subject: format!("{topic}: {}", title_words.join(" ")),
        body: body.render()?,
    };
    state.mailer.send_mail(message).await
}
