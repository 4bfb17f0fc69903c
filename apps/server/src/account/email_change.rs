use actix_web::{HttpResponse, post, put, web};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    auth::{AuthenticatedUser, CodePurpose, consume_code, send_code},
    error::{ApiError, ApiResult},
    json::JsonBody,
    mail::Mail,
    rate_limit::ClientAddress,
    state::AppState,
    sync::SyncTransaction,
    users::{User, load_user},
    values::EmailAddress,
};

#[derive(Deserialize, ToSchema)]
pub struct EmailCodeRequest {
    /// The new address.
    email: EmailAddress,
}

/// Mails a code to the new address, whether or not another account uses it.
#[utoipa::path(request_body = EmailCodeRequest, responses((status = 204)))]
#[post("/v1/account/email-codes")]
pub async fn request_email_code(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    client: ClientAddress,
    JsonBody(body): JsonBody<EmailCodeRequest>,
) -> ApiResult<HttpResponse> {
    if load_user(&state.pool, user.id).await?.email == *body.email {
        let message = "must differ from the current address";
        return Err(ApiError::invalid_value("email", message));
    }
    let purpose = CodePurpose::EmailChange { user_id: user.id };
    send_code(&state, client, purpose, &body.email).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
pub struct EmailChange {
    email: EmailAddress,
    code: String,
}

/// Changes the address and mails a notice to the old one. Fails with `invalid_code`, or with
/// `email_taken` once the code has proved control of the address.
#[utoipa::path(request_body = EmailChange, responses((status = 200, body = User)))]
#[put("/v1/account/email")]
pub async fn change_email(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    client: ClientAddress,
    JsonBody(body): JsonBody<EmailChange>,
) -> ApiResult<web::Json<User>> {
    let purpose = CodePurpose::EmailChange { user_id: user.id };
    consume_code(&state, client, purpose, &body.email, &body.code).await?;

    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    let old_email = load_user(&mut *transaction, user.id).await?.email;
    sqlx::query!(
        "UPDATE users SET email = $2 WHERE id = $1",
        user.id,
        body.email.as_str()
    )
    .execute(&mut *transaction)
    .await?;
    let account = load_user(&mut *transaction, user.id).await?;
    transaction.notify_members();
    transaction.commit().await?;

    // A closed mailbox is a common reason for the change, so a refused notice does not undo it.
    let notice = create_notice(old_email, &account.email);
    if let Err(error) = state.mailer.send_mail(notice).await {
        tracing::warn!(%error, "cannot send the email change notice");
    }
    Ok(web::Json(account))
}

fn create_notice(old_email: String, new_email: &str) -> Mail {
    Mail {
        to: old_email,
        subject: "Your Keepdear email address was changed".to_owned(),
        body: format!(
            "Your Keepdear account now uses {new_email}.\n\
             Sign-in codes will go there from now on.\n\n\
             If this wasn't you, open Keepdear on your phone. In Settings, change the address \
             back, then choose \"Sign out everywhere\".\n"
        ),
    }
}
