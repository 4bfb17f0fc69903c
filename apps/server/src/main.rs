use std::{process::ExitCode, sync::Arc};

use clap::{Parser, Subcommand};
use keepdear_server::{
    app::create_app,
    config::Environment,
    mail::SmtpMailer,
    openapi::create_document,
    server::{report_result, run_process},
    state::Services,
};

/// Keepdear's server. Without a command, it migrates the database and serves.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Print the OpenAPI document
    Openapi,
}

#[actix_web::main]
async fn main() -> ExitCode {
    report_result(run_command(Arguments::parse().command).await)
}

async fn run_command(command: Option<Command>) -> anyhow::Result<()> {
    let environment = Environment::from_process();
    match command {
        None => {
            let mailer = Arc::new(SmtpMailer::from_environment(&environment)?);
            run_process(
                &environment,
                Services {
                    mailer,
                    receipt_verifier: None,
                },
                create_app,
            )
            .await?;
        }
        Some(Command::Openapi) => println!("{}", create_document().to_pretty_json()?),
    }
    Ok(())
}
