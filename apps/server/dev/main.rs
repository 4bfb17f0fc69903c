//! The development server: the production application with stand-ins for mail and the app store.

mod cors;
mod fake_store;
mod mailbox;

use std::{process::ExitCode, sync::Arc};

use actix_web::{middleware::from_fn, web};
use keepdear_server::{
    app::create_app,
    config::Environment,
    server::{report_result, run_process},
    state::{AppState, Services},
};

#[actix_web::main]
async fn main() -> ExitCode {
    let mailer = Arc::new(mailbox::ConsoleMailer::default());
    let services = Services {
        mailer: mailer.clone(),
        receipt_verifier: Some(Arc::new(fake_store::FakeReceiptVerifier)),
    };
    let create_dev_app = move |state: AppState| {
        create_app(state)
            .app_data(web::Data::from(mailer.clone()))
            .service(mailbox::list_mails)
            .wrap(from_fn(cors::allow_any_origin))
    };
    report_result(run_process(&Environment::from_process(), services, create_dev_app).await)
}
