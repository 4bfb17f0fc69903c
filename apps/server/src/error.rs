//! The one error type of the HTTP API and the socket.

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The app translates each code into a message for its user.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    InvalidCode,
    InvalidAppleToken,
    OwnerOnly,
    OwnWishlist,
    EntitlementRequired,
    NotFound,
    MethodNotAllowed,
    EmailTaken,
    DuplicateShareToken,
    AlreadyReserved,
    PledgeExceedsRemaining,
    NotSplittable,
    InviteExpired,
    InviteUsed,
    OwnInvite,
    AlreadyLinked,
    NotLinked,
    ReceiptUsed,
    PurchaseExpired,
    NothingToRestore,
    RowDeleted,
    PayloadTooLarge,
    UnsupportedMediaType,
    InvalidValue,
    InvalidImage,
    InvalidReceipt,
    PrivateParent,
    RateLimited,
    InternalError,
    AppleSignInUnavailable,
    PurchasesUnavailable,
    MailUnavailable,
    ServiceUnavailable,
}

impl ErrorCode {
    /// Returns the HTTP status and the default message.
    fn get_status_and_message(self) -> (u16, &'static str) {
        match self {
            Self::MalformedRequest => (400, "The request cannot be parsed"),
            Self::Unauthorized => (401, "The token is missing, invalid or expired"),
            Self::InvalidCode => (401, "The code is incorrect, expired or already used"),
            Self::InvalidAppleToken => (401, "The Apple identity token is invalid"),
            Self::OwnerOnly => (403, "Only the row's owner may perform this operation"),
            Self::OwnWishlist => (403, "The owner cannot use a wishlist's guest routes"),
            Self::EntitlementRequired => (403, "An active couple with a plan is required"),
            Self::NotFound => (404, "The resource does not exist or is not readable"),
            Self::MethodNotAllowed => (405, "The route does not support this method"),
            Self::EmailTaken => (409, "Another account uses this email address"),
            Self::DuplicateShareToken => (409, "Another row uses this share token"),
            Self::AlreadyReserved => (409, "The item already has an active reservation"),
            Self::PledgeExceedsRemaining => (409, "The amount exceeds the remaining amount"),
            Self::NotSplittable => (409, "The item is not splittable or has no price"),
            Self::InviteExpired => (409, "The invite code has expired"),
            Self::InviteUsed => (409, "The invite code has already been used"),
            Self::OwnInvite => (409, "The invite code belongs to this account"),
            Self::AlreadyLinked => (409, "The account is already in an active couple"),
            Self::NotLinked => (409, "The account is not in an active couple"),
            Self::ReceiptUsed => (409, "The receipt belongs to another account"),
            Self::PurchaseExpired => (409, "The purchase has expired or ended with its couple"),
            Self::NothingToRestore => (409, "The account has no unexpired purchase"),
            Self::RowDeleted => (410, "The row or its parent has been deleted"),
            Self::PayloadTooLarge => (413, "The request body exceeds the size limit"),
            Self::UnsupportedMediaType => (415, "The Content-Type is not supported"),
            Self::InvalidValue => (422, "A value is invalid"),
            Self::InvalidImage => (422, "The body is not a supported image"),
            Self::InvalidReceipt => (422, "The store did not confirm the receipt"),
            Self::PrivateParent => (422, "A row under a private parent cannot be shared"),
            Self::RateLimited => (429, "The rate limit is exceeded"),
            Self::InternalError => (500, "An internal error occurred"),
            Self::AppleSignInUnavailable => (503, "Apple sign-in is unavailable"),
            Self::PurchasesUnavailable => (503, "Purchases cannot be verified"),
            Self::MailUnavailable => (503, "The mail could not be sent"),
            Self::ServiceUnavailable => (503, "A backing service is unavailable"),
        }
    }
}

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[schema(as = ErrorBody)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
        }
    }

    pub fn invalid_value(field: &str, message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidValue, message).with_field(field)
    }

    /// Logs `cause`, which is never sent to the client.
    pub fn from_cause(code: ErrorCode, cause: impl std::fmt::Display) -> Self {
        tracing::error!(?code, cause = format!("{cause:#}"), "request failed");
        code.into()
    }

    pub fn with_field(self, field: &str) -> Self {
        Self {
            field: Some(field.to_owned()),
            ..self
        }
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self::new(code, code.get_status_and_message().1)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error
            .as_database_error()
            .and_then(|error| error.constraint())
        {
            Some("users_email_key") => ErrorCode::EmailTaken.into(),
            Some("rows_share_token_key") => ErrorCode::DuplicateShareToken.into(),
            _ if is_outage(&error) => Self::from_cause(ErrorCode::ServiceUnavailable, error),
            _ => Self::from_cause(ErrorCode::InternalError, error),
        }
    }
}

fn is_outage(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => true,
        // SQLSTATE class 57 is "operator intervention": a shutdown or a start-up in progress.
        sqlx::Error::Database(error) => error.code().is_some_and(|code| code.starts_with("57")),
        _ => false,
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::from_cause(ErrorCode::InternalError, error)
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        StatusCode::from_u16(self.code.get_status_and_message().0)
            .unwrap_or(StatusCode::INTERNAL_SERVER_ERROR)
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status_code()).json(self)
    }
}
