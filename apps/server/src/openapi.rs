//! The OpenAPI document, collected from the registered handlers.

use actix_web::App;
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::{app::configure_routes, error::ApiError};

/// Every route requires a bearer token unless it declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Keepdear API"),
    security(("bearer" = [])),
    components(schemas(ApiError))
)]
struct BaseDocument;

/// Describes a body of raw bytes.
#[derive(utoipa::ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryContent(pub Vec<u8>);

pub fn create_document() -> openapi::OpenApi {
    let app = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi());
    let (_, mut document) = app.configure(configure_routes).split_for_parts();
    document.info.license = None;
    let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", scheme);

    let error_response = describe_json_response("An error", "ErrorBody");
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            add_missing_descriptions(&mut operation.responses);
            operation
                .responses
                .responses
                .insert("default".into(), error_response.clone().into());
        }
    }
    document
}

/// OpenAPI 3.1 requires a description of every response.
fn add_missing_descriptions(responses: &mut openapi::Responses) {
    for response in responses.responses.values_mut() {
        if let openapi::RefOr::T(response) = response
            && response.description.is_empty()
        {
            response.description = "Success".to_owned();
        }
    }
}

pub fn describe_json_response(description: &str, schema_name: &str) -> openapi::Response {
    ResponseBuilder::new()
        .description(description)
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name(schema_name))),
        )
        .build()
}
