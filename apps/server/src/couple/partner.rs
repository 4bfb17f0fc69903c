//! The partner profile.

use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    resources::{PreferenceKind, get_profile_id},
    state::AppState,
    sync::Access,
    values::CalendarDate,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartnerProfile {
    /// The partner's user ID.
    id: Uuid,
    /// The name of the partner's profile row, or else their display name.
    name: String,
    #[schema(required)]
    birthday: Option<CalendarDate>,
    birth_year_known: bool,
    preferences: Vec<PartnerPreference>,
    /// The wishlists whose sharing is on.
    wishlists: Vec<PartnerWishlist>,
}

#[derive(Serialize, ToSchema)]
struct PartnerPreference {
    id: Uuid,
    kind: PreferenceKind,
    label: String,
    value: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartnerWishlist {
    id: Uuid,
    title: String,
    share_token: String,
}

#[utoipa::path(responses((status = 200, body = PartnerProfile)))]
#[get("/v1/couple/partner")]
pub async fn get_partner_profile(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<PartnerProfile>> {
    let access = Access::load(&state.pool, user.id).await?;
    let partner_id = access
        .get_readable_partner_id()
        .ok_or(ErrorCode::EntitlementRequired)?;
    let profile = sqlx::query!(
        r#"SELECT people.id AS "person_id?", coalesce(name, display_name) AS "name!", birthday,
                  coalesce(birth_year_known, true) AS "birth_year_known!"
           FROM users LEFT JOIN people ON people.id = $2 AND is_profile
           WHERE users.id = $1"#,
        partner_id,
        get_profile_id(partner_id),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::EntitlementRequired)?;
    Ok(web::Json(PartnerProfile {
        id: partner_id,
        name: profile.name,
        birthday: profile.birthday.map(CalendarDate),
        birth_year_known: profile.birth_year_known,
        preferences: load_preferences(&state.pool, profile.person_id).await?,
        wishlists: load_shared_wishlists(&state.pool, partner_id).await?,
    }))
}

async fn load_preferences(
    pool: &PgPool,
    person_id: Option<Uuid>,
) -> sqlx::Result<Vec<PartnerPreference>> {
    sqlx::query_as!(
        PartnerPreference,
        r#"SELECT id, kind AS "kind: _", label, value FROM preferences JOIN rows USING (id)
           WHERE person_id = $1 ORDER BY created_at, id"#,
        person_id,
    )
    .fetch_all(pool)
    .await
}

async fn load_shared_wishlists(
    pool: &PgPool,
    owner_id: Uuid,
) -> sqlx::Result<Vec<PartnerWishlist>> {
    sqlx::query_as!(
        PartnerWishlist,
        r#"SELECT id, title, share_token AS "share_token!" FROM wishlists JOIN rows USING (id)
           WHERE owner_id = $1 AND sharing_enabled AND share_token IS NOT NULL
           ORDER BY created_at, id"#,
        owner_id,
    )
    .fetch_all(pool)
    .await
}
