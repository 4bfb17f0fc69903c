//! `/p/{token}`: a person's name and preferences, and nothing else about them.

use actix_web::{get, http::StatusCode, web};
use askama::Template;
use sqlx::PgPool;
use url::Url;

use super::{
    assets::format_preview_image_url,
    error::{PageError, PageResult},
    response::render_page,
    views::{get_display_host, parse_web_url},
};
use crate::{
    error::{ApiResult, ErrorCode},
    guest::parse_link_token,
    resources::PreferenceKind,
    state::AppState,
};

#[derive(Template)]
#[template(path = "preferences.html")]
struct PreferencesPage {
    name: String,
    preferences: Vec<Preference>,
    preview_image_url: String,
}

struct Preference {
    kind: PreferenceKind,
    label: String,
    value: String,
}

#[get("/p/{token}")]
pub async fn show_preferences(state: web::Data<AppState>, token: web::Path<String>) -> PageResult {
    let unavailable = PageError::not_found(
        "Link unavailable",
        "These notes are no longer shared. Ask the person who sent them for a new link.",
    );
    let (name, preferences) = find_preferences(&state.pool, &token)
        .await
        .map_err(unavailable.if_not_found())?;
    let page = PreferencesPage {
        name,
        preferences,
        preview_image_url: format_preview_image_url(&state.config.public_url),
    };
    render_page(StatusCode::OK, &page)
}

async fn find_preferences(pool: &PgPool, token: &str) -> ApiResult<(String, Vec<Preference>)> {
    let person = sqlx::query!(
        "SELECT people.id, name
         FROM rows JOIN preference_shares USING (id) JOIN people ON people.id = person_id
         WHERE share_token = $1 AND NOT revoked",
        parse_link_token(token)? as _,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    let preferences = sqlx::query_as!(
        Preference,
        r#"SELECT kind AS "kind: _", label, value FROM preferences JOIN rows USING (id)
           WHERE person_id = $1 ORDER BY created_at, id"#,
        person.id,
    )
    .fetch_all(pool)
    .await?;
    Ok((person.name, preferences))
}

impl PreferencesPage {
    fn filter_by_kind(&self, kind: PreferenceKind) -> Vec<&Preference> {
        let preferences = self.preferences.iter();
        preferences.filter(|entry| entry.kind == kind).collect()
    }
}

impl Preference {
    /// Joins the label and the value, either of which may be empty.
    fn format_text(&self) -> String {
        match (self.label.trim(), self.value.trim()) {
            (text, "") | ("", text) => text.to_owned(),
            (label, value) => format!("{label}: {value}"),
        }
    }

    fn get_url(&self) -> Option<Url> {
        parse_web_url(&self.value)
    }
}
