//! Failures, rendered as a page that says what to do next.

use actix_web::{HttpResponse, ResponseError, error::UrlencodedError, http::StatusCode};
use askama::Template;

use super::response::build_page_response;
use crate::error::{ApiError, ErrorCode};

pub type PageResult<T = HttpResponse> = Result<T, PageError>;

#[derive(Clone, Debug, thiserror::Error)]
#[error("{heading}")]
pub struct PageError {
    status: StatusCode,
    heading: &'static str,
    text: &'static str,
    /// The wishlist that the page links back to.
    share_token: Option<String>,
}

#[derive(Template)]
#[template(path = "error.html")]
struct ErrorPage<'a> {
    error: &'a PageError,
}

impl PageError {
    pub const PAGE_NOT_FOUND: Self = Self::not_found(
        "Page not found",
        "Check that you have the whole link, or ask for it again.",
    );

    pub(super) const fn new(status: StatusCode, heading: &'static str, text: &'static str) -> Self {
        Self {
            status,
            heading,
            text,
            share_token: None,
        }
    }

    pub(super) const fn not_found(heading: &'static str, text: &'static str) -> Self {
        Self::new(StatusCode::NOT_FOUND, heading, text)
    }

    pub(super) fn with_list_link(self, share_token: &str) -> Self {
        Self {
            share_token: Some(share_token.to_owned()),
            ..self
        }
    }

    /// Returns a conversion that shows this page for `not_found`, and a general one otherwise.
    pub(super) fn if_not_found(self) -> impl FnOnce(ApiError) -> Self {
        move |error| match error.code {
            ErrorCode::NotFound => self,
            _ => error.into(),
        }
    }
}

impl From<ApiError> for PageError {
    fn from(error: ApiError) -> Self {
        let (heading, text) = match error.code {
            ErrorCode::NotFound => return Self::PAGE_NOT_FOUND,
            ErrorCode::OwnWishlist => ("This is your list", "Open it in the Keepdear app."),
            ErrorCode::RateLimited => ("Too many tries", "Wait a little, then try again."),
            _ => ("Something went wrong", "Please try again in a moment."),
        };
        Self::new(error.status_code(), heading, text)
    }
}

impl From<sqlx::Error> for PageError {
    fn from(error: sqlx::Error) -> Self {
        ApiError::from(error).into()
    }
}

impl From<askama::Error> for PageError {
    fn from(error: askama::Error) -> Self {
        ApiError::from_cause(ErrorCode::InternalError, error).into()
    }
}

impl From<UrlencodedError> for PageError {
    fn from(error: UrlencodedError) -> Self {
        let text = "Go back, shorten any very long text and send it again.";
        Self::new(error.status_code(), "We couldn’t read that form", text)
    }
}

impl ResponseError for PageError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        let page = ErrorPage { error: self };
        let html = page.render().unwrap_or_else(|_| self.heading.to_owned());
        build_page_response(self.status).body(html)
    }
}
