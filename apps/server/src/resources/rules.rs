//! Rules that several resources share.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    crypto::generate_token,
    error::{ApiError, ApiResult, ErrorCode},
    sync::PendingWrite,
    values::{CurrencyCode, ShareToken},
};

pub fn apply_default_currency(currency: &mut Option<CurrencyCode>, has_amount: bool) {
    if has_amount {
        currency.get_or_insert_default();
    }
}

/// Gives the row its permanent share token, unless it has one.
pub async fn assign_share_token(
    connection: &mut PgConnection,
    id: Uuid,
    requested: Option<&ShareToken>,
) -> sqlx::Result<()> {
    let token = requested.map_or_else(generate_token, |token| token.to_string());
    sqlx::query!(
        "UPDATE rows SET share_token = $2 WHERE id = $1 AND share_token IS NULL",
        id,
        token
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps a gift idea or promise private while it is under a private person of the author.
///
/// The partner's row stays shared, and cannot be moved under such a person.
pub async fn restrict_to_shared_person<R>(
    connection: &mut PgConnection,
    write: &mut PendingWrite<'_, R>,
    person_id: Option<Uuid>,
    stored_person_id: Option<Uuid>,
) -> ApiResult<()> {
    let Some(person_id) = person_id.filter(|_| write.shared) else {
        return Ok(());
    };
    let author_id = write.access.user_id;
    let private_person = sqlx::query!(
        "SELECT id FROM rows WHERE id = $1 AND owner_id = $2 AND NOT shared",
        person_id,
        author_id,
    )
    .fetch_optional(connection)
    .await?;
    if private_person.is_none() {
        return Ok(());
    }
    if write.owner_id == author_id {
        write.shared = false;
    } else if stored_person_id != Some(person_id) {
        return Err(ApiError::from(ErrorCode::PrivateParent).with_field("personId"));
    }
    Ok(())
}
