use std::{process::ExitCode, sync::Arc};

use anyhow::Context;
use clap::{Parser, Subcommand};
use keepdear_server::{
    app::create_app,
    config::Environment,
    couple::grant_entitlement,
    mail::SmtpMailer,
    openapi::create_document,
    receipts::Plan,
    server::{report_result, run_process},
    state::Services,
    values::EmailAddress,
};
use sqlx::PgPool;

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
    /// Give a plan to the couple of an account, without a store purchase
    GrantEntitlement {
        /// The email address of either partner
        #[arg(long, value_parser = |email: &str| EmailAddress::parse(email.to_owned()))]
        email: EmailAddress,
        #[arg(long)]
        plan: Plan,
    },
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
        Some(Command::GrantEntitlement { email, plan }) => {
            let pool = PgPool::connect_with(environment.parse_required("DATABASE_URL")?)
                .await
                .context("cannot connect to DATABASE_URL")?;
            grant_entitlement(&pool, &email, plan).await?;
            println!("Granted the plan to the couple of {}", email.as_str());
        }
    }
    Ok(())
}
