//! JSON request bodies whose errors name the invalid field.

use actix_web::{FromRequest, HttpRequest, dev::Payload, error::JsonPayloadError, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_JSON_BYTES: usize = 64 * 1024;

/// Use instead of `web::Json` for a request body.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = web::Json::<Value>::from_request(request, payload);
        Box::pin(async move { Ok(Self(parse_object(&body.await?.0)?)) })
    }
}

pub fn parse_object<T: DeserializeOwned>(value: &Value) -> ApiResult<T> {
    // Serde would also accept an array in place of a struct.
    if !value.is_object() {
        return Err(ApiError::new(
            ErrorCode::InvalidValue,
            "Expected a JSON object",
        ));
    }
    serde_path_to_error::deserialize(value).map_err(|error| {
        let message = error.inner().to_string();
        // The path of a missing field is that of its parent object.
        let field = match message.strip_prefix("missing field `") {
            Some(name) => name.trim_end_matches('`').to_owned(),
            None => error.path().to_string(),
        };
        ApiError::invalid_value(&field, message)
    })
}

pub fn create_json_config() -> web::JsonConfig {
    web::JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| {
            let code = match error {
                JsonPayloadError::Overflow { .. }
                | JsonPayloadError::OverflowKnownLength { .. } => ErrorCode::PayloadTooLarge,
                JsonPayloadError::ContentType => ErrorCode::UnsupportedMediaType,
                _ => ErrorCode::MalformedRequest,
            };
            ApiError::new(code, error.to_string()).into()
        })
}
