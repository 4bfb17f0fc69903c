use std::time::Duration;

use actix_web::{
    HttpRequest,
    body::{self, BodyStream},
    dev::Decompress,
    error::PayloadError,
    http::header::CONTENT_TYPE,
    post, web,
};
use anyhow::Context;
use serde::{Deserialize, Serialize};
use tokio::time::timeout;
use url::Url;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{Product, extract_product};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, ErrorCode},
    rate_limit::RateLimit,
    state::AppState,
    values::Link,
};

const MAX_PAGE_BYTES: usize = 5 * 1024 * 1024;
/// How long a request waits for one of `AppState::extraction_permits`.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(5);

const EXTRACTIONS_PER_USER: RateLimit = RateLimit {
    name: "product-extractions",
    max_requests: 200,
    window_seconds: 3600,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(create_product_extraction);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ExtractionQuery {
    /// The page's address after redirects. The server never requests it.
    #[param(inline)]
    url: Link,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProductExtraction {
    #[schema(required)]
    title: Option<String>,
    /// In the minor unit of `currency`. The two are null together.
    #[schema(required)]
    price: Option<i64>,
    #[schema(required)]
    currency: Option<&'static str>,
    #[schema(required)]
    image_url: Option<String>,
}

impl From<Product> for ProductExtraction {
    fn from(product: Product) -> Self {
        Self {
            title: product.title,
            price: product.price.map(|price| price.amount),
            currency: product.price.map(|price| price.currency.code()),
            image_url: product.image_url.map(String::from),
        }
    }
}

/// Reads the product from a shop page that the client downloaded.
#[utoipa::path(
    params(ExtractionQuery),
    request_body(description = "The page's bytes, with its Content-Type", content((String = "text/html"))),
    responses((status = 200, body = ProductExtraction))
)]
#[post("/v1/product-extractions")]
async fn create_product_extraction(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    query: web::Query<ExtractionQuery>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<web::Json<ProductExtraction>> {
    let url = Url::parse(&query.url)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or_else(|| ApiError::invalid_value("url", "url must be an http or https URL"))?;
    EXTRACTIONS_PER_USER.count_request(&state, user.id).await?;
    let bytes = read_page(&request, payload).await?;
    let content_type = request.headers().get(CONTENT_TYPE).cloned();

    let permit = timeout(
        QUEUE_TIMEOUT,
        state.extraction_permits.clone().acquire_owned(),
    )
    .await
    .map_err(|_| {
        ApiError::new(
            ErrorCode::ServiceUnavailable,
            "Too many extractions are in progress",
        )
    })?
    .context("the extraction semaphore is closed")?;
    let product = web::block(move || {
        // The thread holds the permit, because it keeps running when the client disconnects.
        let _permit = permit;
        let content_type = content_type.as_ref().and_then(|value| value.to_str().ok());
        extract_product(&bytes, content_type, &url)
    })
    .await
    .context("the extraction thread failed")?
    .map_err(|error| ApiError::new(ErrorCode::InvalidValue, error.to_string()))?;
    Ok(web::Json(product.into()))
}

async fn read_page(request: &HttpRequest, payload: web::Payload) -> ApiResult<web::Bytes> {
    let stream = Decompress::from_headers(payload, request.headers()).limit(MAX_PAGE_BYTES);
    match body::to_bytes_limited(BodyStream::new(stream), MAX_PAGE_BYTES).await {
        Ok(Ok(bytes)) => Ok(bytes),
        Err(_) | Ok(Err(PayloadError::Overflow)) => Err(ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!("The page exceeds {MAX_PAGE_BYTES} bytes"),
        )),
        Ok(Err(_)) => Err(ErrorCode::MalformedRequest.into()),
    }
}
