//! `/join/{code}`: what an invite link shows where the app is not installed.

use actix_web::{ResponseError, get, http::StatusCode, web};
use askama::Template;

use super::{
    assets::format_preview_image_url,
    error::{PageError, PageResult},
    response::render_page,
    views::get_display_name,
};
use crate::{
    couple::{find_inviter_name, normalize_invite_code},
    error::{ApiError, ErrorCode},
    rate_limit::ClientAddress,
    state::AppState,
};

#[derive(Template)]
#[template(path = "invite.html")]
struct InvitePage<'a> {
    code: String,
    inviter_name: &'a str,
    preview_image_url: String,
}

#[get("/join/{code}")]
pub async fn show_invite(
    state: web::Data<AppState>,
    client: ClientAddress,
    code: web::Path<String>,
) -> PageResult {
    let inviter_name = find_inviter_name(&state, client, &code).await;
    let inviter_name = inviter_name.map_err(describe_failure)?;
    let page = InvitePage {
        code: normalize_invite_code(&code),
        inviter_name: get_display_name(&inviter_name),
        preview_image_url: format_preview_image_url(&state.config.public_url),
    };
    render_page(StatusCode::OK, &page)
}

fn describe_failure(error: ApiError) -> PageError {
    let (heading, text) = match error.code {
        ErrorCode::InviteExpired => (
            "Code expired",
            "An invite lasts 24 hours. Ask your partner to send a new one.",
        ),
        ErrorCode::InviteUsed => (
            "Code already used",
            "An invite works once. If you used it, you are linked and can open the app.",
        ),
        ErrorCode::NotFound => (
            "Invite not found",
            "Check that you have the whole link, or ask your partner to send a new one.",
        ),
        _ => return error.into(),
    };
    PageError::new(error.status_code(), heading, text)
}
