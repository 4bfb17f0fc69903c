//! The files with which iOS and Android verify that the app may open this server's links.

use actix_web::{get, web};
use serde_json::{Value, json};

use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

#[get("/.well-known/apple-app-site-association")]
pub async fn serve_apple_association(state: web::Data<AppState>) -> ApiResult<web::Json<Value>> {
    let app_id = state.config.ios_app_id.as_ref();
    let details = json!({
        "appIDs": [app_id.ok_or(ErrorCode::NotFound)?],
        "components": [
            { "/": "/w/*/items/*", "exclude": true },
            { "/": "/w/*" },
            { "/": "/join/*" },
        ],
    });
    Ok(web::Json(json!({ "applinks": { "details": [details] } })))
}

#[get("/.well-known/assetlinks.json")]
pub async fn serve_android_association(state: web::Data<AppState>) -> ApiResult<web::Json<Value>> {
    let app = state.config.android_app.as_ref();
    let app = app.ok_or(ErrorCode::NotFound)?;
    Ok(web::Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": app.package,
            "sha256_cert_fingerprints": app.certificate_fingerprints,
        },
    }])))
}
