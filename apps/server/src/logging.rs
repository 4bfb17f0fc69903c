//! Structured logs. They record route patterns, because paths contain tokens.

use actix_web::{
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
};
use tracing::Span;
use tracing_actix_web::RootSpanBuilder;
use tracing_subscriber::EnvFilter;

const DEFAULT_FILTER: &str = "warn,keepdear_server=info";

/// Writes one JSON object per line to standard output. `RUST_LOG` overrides the filter.
pub fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}

pub struct RequestSpan;

impl RootSpanBuilder for RequestSpan {
    fn on_request_start(request: &ServiceRequest) -> Span {
        tracing::info_span!(
            "request",
            method = %request.method(),
            route = request.match_pattern(),
        )
    }

    fn on_request_end<B: MessageBody>(_: Span, outcome: &actix_web::Result<ServiceResponse<B>>) {
        let status = match outcome {
            Ok(response) => response.status(),
            Err(error) => error.as_response_error().status_code(),
        };
        tracing::info!(status = status.as_u16(), "request completed");
    }
}
