//! Invite codes, and joining with one.

use actix_web::{get, post, web};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::link::{Couple, load_active_couple, withdraw_invite};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    json::JsonBody,
    rate_limit::{ClientAddress, RateLimit},
    state::AppState,
    sync::{Access, SyncTransaction},
    values::Timestamp,
};

/// Omits 0, O, 1 and I, which are easily confused.
const CODE_ALPHABET: &[u8] = b"ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 6;
const INVITE_LIFETIME_HOURS: i32 = 24;

const INVITES_PER_USER: RateLimit = RateLimit {
    name: "invites-per-user",
    max_requests: 20,
    window_seconds: 600,
};
const ATTEMPTS_PER_USER: RateLimit = RateLimit {
    name: "invite-attempts-per-user",
    max_requests: 15,
    window_seconds: 600,
};
const ATTEMPTS_PER_ADDRESS: RateLimit = RateLimit {
    name: "invite-attempts-per-address",
    max_requests: 120,
    window_seconds: 600,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    invite_code: String,
    invite_expires_at: Timestamp,
    invite_url: String,
}

/// Returns the user's unexpired invite, and creates one if there is none.
#[utoipa::path(responses((status = 200, body = Invite)))]
#[post("/v1/couple/invites")]
pub async fn create_invite(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<Invite>> {
    INVITES_PER_USER.count_request(&state, user.id).await?;
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    if transaction.access.couple_id.is_some() {
        return Err(ErrorCode::AlreadyLinked.into());
    }
    // Repeats if the generated code is already in use.
    let invite = loop {
        if let Some((_, invite)) = find_open_invite(&state, &mut transaction, user.id).await? {
            break invite;
        }
        withdraw_invite(&mut transaction, user.id).await?;
        sqlx::query!(
            "INSERT INTO couples (inviter_id, invite_code, invite_expires_at)
             VALUES ($1, $2, now() + make_interval(hours => $3))
             ON CONFLICT (invite_code) DO NOTHING",
            user.id,
            generate_code(),
            INVITE_LIFETIME_HOURS,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.notify_members();
    };
    transaction.commit().await?;
    Ok(web::Json(invite))
}

fn generate_code() -> String {
    let pick_character = |_| char::from(CODE_ALPHABET[rand::random_range(..CODE_ALPHABET.len())]);
    (0..CODE_LENGTH).map(pick_character).collect()
}

/// Returns the ID of the user's pending couple and its invite, unless that has expired.
pub async fn find_open_invite(
    state: &AppState,
    connection: &mut PgConnection,
    inviter_id: Uuid,
) -> sqlx::Result<Option<(Uuid, Invite)>> {
    let couple = sqlx::query!(
        "SELECT id, invite_code, invite_expires_at FROM couples
         WHERE inviter_id = $1 AND status = 'pending' AND invite_expires_at > now()",
        inviter_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(couple.map(|couple| {
        let invite = Invite {
            invite_url: format!("{}/join/{}", state.config.public_url, couple.invite_code),
            invite_code: couple.invite_code,
            invite_expires_at: couple.invite_expires_at.into(),
        };
        (couple.id, invite)
    }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvitePreview {
    inviter_name: String,
}

/// Names the inviter. It fails in the same cases as joining with the code.
#[utoipa::path(responses((status = 200, body = InvitePreview)))]
#[get("/v1/couple/invites/{code}")]
pub async fn get_invite(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    client: ClientAddress,
    code: web::Path<String>,
) -> ApiResult<web::Json<InvitePreview>> {
    let invite = attempt_code(&state, user, client, &code).await?;
    invite.check_joinable(&Access::load(&state.pool, user.id).await?)?;
    Ok(web::Json(InvitePreview {
        inviter_name: invite.inviter_name,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct JoinRequest {
    /// Letter case and spaces are ignored.
    invite_code: String,
}

#[utoipa::path(request_body = JoinRequest, responses((status = 200, body = Couple)))]
#[post("/v1/couple/join")]
pub async fn join_couple(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    client: ClientAddress,
    JsonBody(body): JsonBody<JoinRequest>,
) -> ApiResult<web::Json<Couple>> {
    let inviter_id = attempt_code(&state, user, client, &body.invite_code)
        .await?
        .inviter_id;
    let mut transaction =
        SyncTransaction::begin_with_other_user(&state.pool, user.id, inviter_id).await?;
    // The invite can have changed before the inviter's counter was locked.
    let invite = load_invite(&mut transaction, &body.invite_code).await?;
    invite.check_joinable(&transaction.access)?;

    withdraw_invite(&mut transaction, user.id).await?;
    sqlx::query!(
        "WITH couple AS (UPDATE couples SET status = 'active', invitee_id = $3 WHERE id = $1)
         INSERT INTO couple_members (couple_id, user_id, partner_id)
         VALUES ($1, $2, $3), ($1, $3, $2)",
        invite.couple_id,
        inviter_id,
        user.id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.reset_replicas([user.id, inviter_id]);
    let couple = load_active_couple(&state, &mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(web::Json(couple))
}

struct StoredInvite {
    couple_id: Uuid,
    inviter_id: Uuid,
    inviter_name: String,
    is_used: bool,
    is_open: bool,
}

impl StoredInvite {
    fn check_joinable(&self, access: &Access) -> Result<(), ErrorCode> {
        if self.inviter_id == access.user_id {
            Err(ErrorCode::OwnInvite)
        } else if self.is_used {
            Err(ErrorCode::InviteUsed)
        } else if access.couple_id.is_some() {
            Err(ErrorCode::AlreadyLinked)
        } else if !self.is_open {
            Err(ErrorCode::InviteExpired)
        } else {
            Ok(())
        }
    }
}

/// Looks up `code` as one rate-limited attempt.
async fn attempt_code(
    state: &AppState,
    user: AuthenticatedUser,
    client: ClientAddress,
    code: &str,
) -> ApiResult<StoredInvite> {
    ATTEMPTS_PER_USER.count_request(state, user.id).await?;
    ATTEMPTS_PER_ADDRESS.count_request(state, client).await?;
    load_invite(&mut *state.pool.acquire().await?, code).await
}

/// Names the inviter of an open invite to a visitor without an account, as one rate-limited attempt.
pub async fn find_inviter_name(
    state: &AppState,
    client: ClientAddress,
    code: &str,
) -> ApiResult<String> {
    ATTEMPTS_PER_ADDRESS.count_request(state, client).await?;
    let invite = load_invite(&mut *state.pool.acquire().await?, code).await?;
    if invite.is_used {
        Err(ErrorCode::InviteUsed.into())
    } else if !invite.is_open {
        Err(ErrorCode::InviteExpired.into())
    } else {
        Ok(invite.inviter_name)
    }
}

pub fn normalize_invite_code(code: &str) -> String {
    let code: String = code.chars().filter(char::is_ascii_alphanumeric).collect();
    code.to_uppercase()
}

async fn load_invite(connection: &mut PgConnection, code: &str) -> ApiResult<StoredInvite> {
    let query = sqlx::query_as!(
        StoredInvite,
        r#"SELECT couples.id AS couple_id, inviter_id, display_name AS inviter_name,
                  invitee_id IS NOT NULL AS "is_used!",
                  status = 'pending' AND invite_expires_at > now() AS "is_open!"
           FROM couples JOIN users ON users.id = inviter_id
           WHERE invite_code = $1"#,
        normalize_invite_code(code),
    );
    Ok(query
        .fetch_optional(connection)
        .await?
        .ok_or(ErrorCode::NotFound)?)
}
