use std::{collections::HashMap, net::TcpListener, sync::Arc, thread::JoinHandle};

use keepdear_server::{
    app::create_app,
    config::{Config, Environment},
    realtime::Hub,
    server::serve,
    state::{AppState, Services},
};
use serde_json::json;
use sqlx::{PgPool, postgres::PgPoolOptions};
use tempfile::TempDir;
use tokio_util::sync::CancellationToken;

use super::{
    client::{Client, TestUser},
    database::TestDatabase,
    mailer::RecordingMailer,
};

#[path = "../../../dev/fake_store.rs"]
mod fake_store;

/// The application on a free loopback port, with its own database and photo directory.
pub struct TestServer {
    /// The base URL, which is also `PUBLIC_URL`.
    pub url: String,
    /// A client without a token.
    pub anonymous: Client,
    /// Direct database access, for arranging states such as an expired code.
    pub pool: PgPool,
    pub mailer: Arc<RecordingMailer>,
    pub variables: HashMap<String, String>,
    pub hub: Arc<Hub>,
    shutdown: CancellationToken,
    thread: Option<JoinHandle<anyhow::Result<()>>>,
    pub storage_directory: TempDir,
    pub database: TestDatabase,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(&[], |_| {}).await
    }

    /// Starts with additional environment variables, and lets `adjust_state` replace services.
    pub async fn start_with(
        overrides: &[(&str, &str)],
        adjust_state: impl FnOnce(&mut AppState) + Send + 'static,
    ) -> Self {
        let database = TestDatabase::create();
        let storage_directory = TempDir::new().unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let storage_url = format!("file://{}", storage_directory.path().display());
        let defaults = [
            ("DATABASE_URL", database.url.as_str()),
            ("DATABASE_POOL_SIZE", "5"),
            ("WORKER_COUNT", "1"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", &url),
            ("JWT_SECRET", "a-secret-of-at-least-32-bytes-for-tests"),
            ("STORAGE_URL", &storage_url),
        ];
        let variables: HashMap<String, String> = (defaults.iter().chain(overrides))
            .map(|(name, value)| (name.to_string(), value.to_string()))
            .collect();

        let config = Config::from_environment(&Environment(variables.clone())).unwrap();
        let mailer = Arc::new(RecordingMailer::default());
        let services = Services {
            mailer: mailer.clone(),
            receipt_verifier: Some(Arc::new(fake_store::FakeReceiptVerifier)),
        };
        let shutdown = CancellationToken::new();
        let hub = Arc::new(Hub::default());
        let (server_shutdown, server_hub) = (shutdown.clone(), hub.clone());
        let run_server = || async move {
            let mut state = AppState::new(config, services)?;
            state.shutdown = server_shutdown;
            state.hub = server_hub;
            adjust_state(&mut state);
            serve(listener, state, create_app).await
        };
        let server = Self {
            anonymous: Client::new(&url),
            url,
            pool: PgPoolOptions::new()
                .max_connections(2)
                .connect_lazy(&database.url)
                .unwrap(),
            mailer,
            variables,
            hub,
            shutdown,
            thread: Some(std::thread::spawn(|| {
                actix_web::rt::System::new().block_on(run_server())
            })),
            storage_directory,
            database,
        };
        // The listener's backlog holds this request until the migrations have run.
        server.anonymous.get("/health").await.expect_status(200);
        server
    }

    /// Starts a server and signs in as ada@example.com.
    pub async fn start_signed_in() -> (Self, TestUser) {
        let server = Self::start().await;
        let user = server.sign_in("ada@example.com").await;
        (server, user)
    }

    /// Signs in through the API. The first sign-in with `email` creates the account.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        self.anonymous
            .post("/v1/auth/codes", json!({ "email": email }))
            .await
            .expect_status(204);
        let body = json!({ "email": email, "code": self.mailer.get_code(email) });
        let session = self
            .anonymous
            .post("/v1/auth/sessions", body)
            .await
            .expect_status(200);
        TestUser::from_session(&self.url, &session)
    }

    /// Runs one SQL statement without parameters.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.pool).await.unwrap();
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.shutdown.cancel();
        if let Some(Ok(Err(error))) = self.thread.take().map(JoinHandle::join) {
            eprintln!("the server failed: {error:#}");
        }
    }
}
