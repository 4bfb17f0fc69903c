//! Page responses. They keep the server's default `Cache-Control: no-store`, so no browser shows a
//! stale status, also after the Back button.

use actix_web::{
    HttpRequest, HttpResponse, HttpResponseBuilder,
    http::{
        StatusCode,
        header::{self, ContentType},
    },
};
use askama::Template;

use super::error::PageResult;
use crate::money::NumberStyle;

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self'; style-src 'self'; \
    img-src 'self'; font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; \
    frame-ancestors 'none'";

pub fn build_page_response(status: StatusCode) -> HttpResponseBuilder {
    let mut response = HttpResponse::build(status);
    response
        .insert_header(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .insert_header(("x-robots-tag", "noindex, nofollow"));
    response
}

pub fn render_page(status: StatusCode, page: &impl Template) -> PageResult {
    Ok(build_page_response(status).body(page.render()?))
}

pub fn build_reservation_redirect(cancel_token: &str) -> HttpResponseBuilder {
    let mut response = build_page_response(StatusCode::SEE_OTHER);
    response.insert_header((header::LOCATION, format!("/r/{cancel_token}")));
    response
}

pub fn get_number_style(request: &HttpRequest) -> NumberStyle {
    let languages = request.headers().get(header::ACCEPT_LANGUAGE);
    let languages = languages.and_then(|value| value.to_str().ok());
    NumberStyle::from_accept_language(languages.unwrap_or_default())
}
