//! One-time codes that prove control of an email address.

use uuid::Uuid;

use crate::{
    crypto::compute_hmac,
    error::{ApiError, ApiResult, ErrorCode},
    mail::Mail,
    rate_limit::{ClientAddress, RateLimit},
    state::AppState,
    values::EmailAddress,
};

const CODE_LIFETIME_MINUTES: i32 = 10;
const MAX_ATTEMPTS: i32 = 5;

const REQUESTS_PER_ADDRESS: RateLimit = RateLimit {
    name: "code-requests-per-address",
    max_requests: 120,
    window_seconds: 600,
};
const REQUESTS_PER_EMAIL: RateLimit = RateLimit {
    name: "code-requests-per-email",
    max_requests: 5,
    window_seconds: 600,
};
const ATTEMPTS_PER_ADDRESS: RateLimit = RateLimit {
    name: "code-attempts-per-address",
    max_requests: 240,
    window_seconds: 600,
};
const ATTEMPTS_PER_EMAIL: RateLimit = RateLimit {
    name: "code-attempts-per-email",
    max_requests: 20,
    window_seconds: 3600,
};

/// A code is valid only for the purpose that it was sent for.
#[derive(Clone, Copy)]
pub enum CodePurpose {
    SignIn,
    EmailChange { user_id: Uuid },
}

impl CodePurpose {
    pub fn get_key(self) -> String {
        match self {
            Self::SignIn => "sign-in".to_owned(),
            Self::EmailChange { user_id } => format!("email-change:{user_id}"),
        }
    }

    fn create_mail(self, email: &EmailAddress, code: &str) -> Mail {
        let action = match self {
            Self::SignIn => "sign in",
            Self::EmailChange { .. } => "confirm your new email address",
        };
        Mail {
            to: email.to_string(),
            subject: format!("{code} is your Keepdear code"),
            body: format!(
                "Your Keepdear code is {code}\n\n\
                 Enter it in the app to {action}.\n\
                 It works once, for {CODE_LIFETIME_MINUTES} minutes.\n\n\
                 If you didn't ask for it, you can ignore this email.\n"
            ),
        }
    }
}

/// Mails a new 6-digit code, which replaces any earlier one for `purpose` and `email`.
pub async fn send_code(
    state: &AppState,
    client: ClientAddress,
    purpose: CodePurpose,
    email: &EmailAddress,
) -> ApiResult<()> {
    REQUESTS_PER_ADDRESS.count_request(state, client).await?;
    REQUESTS_PER_EMAIL
        .count_request(state, email.as_str())
        .await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    // The code is stored after it is sent, so that a mail outage leaves the earlier code valid.
    let mail = purpose.create_mail(email, &code);
    (state.mailer.send_mail(mail).await)
        .map_err(|error| ApiError::from_cause(ErrorCode::MailUnavailable, error))?;
    sqlx::query!(
        "INSERT INTO verification_codes (purpose, email, code_hash, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(mins => $4))
         ON CONFLICT (purpose, email) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        purpose.get_key(),
        email.as_str(),
        hash_code(state, email, &code),
        CODE_LIFETIME_MINUTES,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Counts one attempt, and fails with `invalid_code` unless `code` is the current one.
pub async fn consume_code(
    state: &AppState,
    client: ClientAddress,
    purpose: CodePurpose,
    email: &EmailAddress,
    code: &str,
) -> ApiResult<()> {
    ATTEMPTS_PER_ADDRESS.count_request(state, client).await?;
    ATTEMPTS_PER_EMAIL
        .count_request(state, email.as_str())
        .await?;
    // A correct code uses up the remaining attempts in the same statement, so it works once.
    let is_correct = sqlx::query_scalar!(
        r#"UPDATE verification_codes
           SET attempt_count = CASE WHEN code_hash = $3 THEN $4 ELSE attempt_count + 1 END
           WHERE purpose = $1 AND email = $2 AND attempt_count < $4 AND expires_at > now()
           RETURNING code_hash = $3 AS "is_correct!""#,
        purpose.get_key(),
        email.as_str(),
        hash_code(state, email, code.trim()),
        MAX_ATTEMPTS,
    )
    .fetch_optional(&state.pool)
    .await?;
    match is_correct {
        Some(true) => Ok(()),
        _ => Err(ApiError::from(ErrorCode::InvalidCode).with_field("code")),
    }
}

/// The hash is keyed, because an unkeyed hash of six digits is trivial to reverse.
fn hash_code(state: &AppState, email: &EmailAddress, code: &str) -> Vec<u8> {
    compute_hmac(
        &state.config.jwt_secret,
        &["verification-code", email, code],
    )
}
