//! The routes and middleware of the application.

use std::fmt::Display;

use actix_web::{
    App, HttpMessage, HttpRequest, HttpResponse, ResponseError,
    body::MessageBody,
    dev::{ServiceFactory, ServiceRequest, ServiceResponse},
    http::header::Accept,
    middleware::Compress,
    web,
};
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::{AppExt, service_config::ServiceConfig};

use crate::{
    error::{ApiError, ErrorCode},
    json::create_json_config,
    logging::RequestSpan,
    pages::PageError,
    security_headers::create_security_headers,
    state::AppState,
};

/// Registers every route. The OpenAPI document is collected from the same calls.
pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(crate::account::configure_routes)
        .configure(crate::apple::configure_routes)
        .configure(crate::auth::configure_routes)
        .configure(crate::couple::configure_routes)
        .configure(crate::export::configure_routes)
        .configure(crate::extraction::configure_routes)
        .configure(crate::guest::configure_routes)
        .configure(crate::health::configure_routes)
        .configure(crate::photos::configure_routes)
        .configure(crate::realtime::configure_routes)
        .configure(crate::sync::configure_routes)
        .configure(crate::users::configure_routes);
}

pub fn create_app(
    state: AppState,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    let security_headers = create_security_headers(&state.config);
    App::new()
        .into_utoipa_app()
        .configure(configure_routes)
        .into_app()
        .configure(crate::pages::configure_routes)
        .app_data(web::Data::new(state))
        .app_data(create_json_config())
        .app_data(web::PathConfig::default().error_handler(reject_parameter))
        .app_data(web::QueryConfig::default().error_handler(reject_parameter))
        .default_service(web::to(reject_unknown_route))
        .wrap(security_headers)
        .wrap(Compress::default())
        .wrap(TracingLogger::<RequestSpan>::new())
}

fn reject_parameter(error: impl Display, _: &HttpRequest) -> actix_web::Error {
    ApiError::new(ErrorCode::InvalidValue, error.to_string()).into()
}

/// A browser gets a page, and an API client the JSON error body.
async fn reject_unknown_route(request: HttpRequest) -> HttpResponse {
    match request.get_header::<Accept>() {
        Some(accept) if accept.preference().subtype() == "html" => {
            PageError::PAGE_NOT_FOUND.error_response()
        }
        _ => ApiError::from(ErrorCode::NotFound).error_response(),
    }
}
