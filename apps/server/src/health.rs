//! The load balancer's health check.

use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{error::ApiResult, state::AppState};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_health);
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Succeeds while the database answers.
#[utoipa::path(security(()), responses((status = 200, body = Health)))]
#[get("/health")]
async fn get_health(state: web::Data<AppState>) -> ApiResult<web::Json<Health>> {
    sqlx::query!("SELECT 1 AS result")
        .fetch_one(&state.pool)
        .await?;
    Ok(web::Json(Health { status: "ok" }))
}
