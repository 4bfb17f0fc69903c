//! Start-up and graceful shutdown.

use std::{net::TcpListener, process::ExitCode};

use actix_web::{
    App, HttpServer,
    body::MessageBody,
    dev::{ServiceFactory, ServiceRequest, ServiceResponse},
};
use anyhow::Context;
use sqlx::{Connection, PgConnection, postgres::PgConnectOptions};
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::{
    cleanup::run_cleanup,
    config::{Config, Environment},
    logging::initialize_logging,
    realtime,
    state::{AppState, Services},
};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 15;

/// A function that builds one worker's application.
pub trait AppFactory: Clone + Send + 'static {
    type Body: MessageBody + 'static;
    type Service: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<Self::Body>,
            Error = actix_web::Error,
            InitError = (),
        > + 'static;

    fn create_app(&self, state: AppState) -> App<Self::Service>;
}

impl<F, S, B> AppFactory for F
where
    F: Fn(AppState) -> App<S> + Clone + Send + 'static,
    S: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<B>,
            Error = actix_web::Error,
            InitError = (),
        > + 'static,
    B: MessageBody + 'static,
{
    type Body = B;
    type Service = S;

    fn create_app(&self, state: AppState) -> App<S> {
        self(state)
    }
}

/// Runs a server process until it receives SIGINT or SIGTERM.
pub async fn run_process(
    environment: &Environment,
    services: Services,
    factory: impl AppFactory,
) -> anyhow::Result<()> {
    let config = Config::from_environment(environment)?;
    initialize_logging();
    let listener = TcpListener::bind(&config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let state = AppState::new(config, services)?;
    cancel_on_signal(state.shutdown.clone())?;
    serve(listener, state, factory).await
}

/// Migrates the database, then serves until `state.shutdown` is cancelled.
pub async fn serve(
    listener: TcpListener,
    state: AppState,
    factory: impl AppFactory,
) -> anyhow::Result<()> {
    migrate_database(&state.config.database).await?;
    let event_listener = realtime::listen_for_events(&state.pool).await?;
    let address = listener.local_addr()?;
    let worker_state = state.clone();
    let server = HttpServer::new(move || factory.create_app(worker_state.clone_with_new_pool()))
        .workers(state.config.worker_count.get())
        .tcp_nodelay(true)
        .shutdown_signal(state.shutdown.clone().cancelled_owned())
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run();
    tracing::info!(%address, "listening");

    // The background work never completes; it is dropped when the server has stopped.
    tokio::select! {
        result = server => result?,
        () = run_cleanup(&state) => {}
        () = realtime::forward_events(event_listener, &state) => {}
        () = crate::guest::deliver_guest_mail(&state) => {}
    }
    state.pool.close().await;
    Ok(())
}

pub async fn migrate_database(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = PgConnection::connect_with(options)
        .await
        .map_err(|error| anyhow::anyhow!("cannot connect to DATABASE_URL: {error}"))?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    Ok(connection.close().await?)
}

fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}

/// Prints a failure as one line on standard error.
pub fn report_result(result: anyhow::Result<()>) -> ExitCode {
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
