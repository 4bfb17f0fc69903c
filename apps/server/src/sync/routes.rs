use std::marker::PhantomData;

use actix_web::{
    HttpResponse,
    dev::{AppService, HttpServiceFactory},
    get, web,
};
use serde::Deserialize;
use serde_json::Value;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{
    delete::delete_row,
    pull::{ChangePage, pull_changes},
    registry::RESOURCES,
    resource::Resource,
    row::Row,
    transaction::SyncTransaction,
    write::write_row,
};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    json::{JsonBody, parse_object},
    state::AppState,
    values::Timestamp,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_changes);
    for resource in RESOURCES {
        resource.configure_routes(config);
    }
}

#[derive(Deserialize, IntoParams)]
struct ChangesQuery {
    /// The `cursor` of the previous page. Without it, the full snapshot starts.
    #[param(nullable = false)]
    cursor: Option<String>,
}

#[utoipa::path(params(ChangesQuery), responses((status = 200, body = ChangePage)))]
#[get("/v1/changes")]
async fn get_changes(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    query: web::Query<ChangesQuery>,
) -> ApiResult<web::Json<ChangePage>> {
    Ok(web::Json(
        pull_changes(&state.pool, user.id, query.cursor.as_deref()).await?,
    ))
}

/// `PUT` and `DELETE` of one resource. Actix's route macros do not support generic handlers.
pub struct ResourceRoutes<R>(pub PhantomData<R>);

impl<R: Resource> ResourceRoutes<R> {
    pub fn get_path() -> String {
        format!("/v1/{}/{{id}}", R::KIND.get_name())
    }
}

impl<R: Resource> HttpServiceFactory for ResourceRoutes<R> {
    fn register(self, config: &mut AppService) {
        web::resource(Self::get_path())
            .put(put_resource::<R>)
            .delete(delete_resource::<R>)
            .default_service(web::to(reject_method))
            .register(config);
    }
}

async fn put_resource<R: Resource>(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    JsonBody(body): JsonBody<Value>,
) -> ApiResult<web::Json<Row<R>>> {
    let (metadata, content) = (parse_object(&body)?, parse_object(&body)?);
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    let row = write_row(&mut transaction, *id, metadata, content).await?;
    transaction.commit().await?;
    Ok(web::Json(row))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct DeletionQuery {
    /// The time of the deletion. A row that was written later is kept.
    updated_at: Timestamp,
}

async fn delete_resource<R: Resource>(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    query: web::Query<DeletionQuery>,
) -> ApiResult<HttpResponse> {
    let mut transaction = SyncTransaction::begin(&state.pool, user.id).await?;
    delete_row(&mut transaction, R::KIND, *id, query.updated_at).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn reject_method() -> ApiResult<HttpResponse> {
    Err(ErrorCode::MethodNotAllowed.into())
}
