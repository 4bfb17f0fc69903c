//! Operations on a whole account: its email address, its sessions and its deletion.

mod deletion;
mod email_change;
mod sign_out;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(deletion::delete_account)
        .service(email_change::request_email_code)
        .service(email_change::change_email)
        .service(sign_out::sign_out_everywhere);
}
