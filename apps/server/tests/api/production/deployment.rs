use std::path::PathBuf;

use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use super::smtp_listener::SmtpListener;
use crate::harness::*;

pub const BINARY_PATH: &str = env!("CARGO_BIN_EXE_keepdear-server");

/// The production binary, run outside the checkout with nothing but its documented settings.
pub struct Deployment {
    pub anonymous: Client,
    smtp_listener: SmtpListener,
    _process: ServerProcess,
    pub directory: TempDir,
    pub database: TestDatabase,
}

impl Deployment {
    pub async fn start() -> Self {
        Self::start_with(TestDatabase::create(), TempDir::new().unwrap()).await
    }

    pub async fn start_with(database: TestDatabase, directory: TempDir) -> Self {
        let smtp_listener = SmtpListener::start().await;
        let storage_url = format!("file://{}", get_storage_path(&directory).display());
        let mut command = Command::new(BINARY_PATH);
        command
            .current_dir(&directory)
            .env_clear()
            .env("DATABASE_URL", &database.url)
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("PUBLIC_URL", "https://keepdear.example")
            .env("JWT_SECRET", "a-secret-of-at-least-32-bytes-for-tests")
            .env("SMTP_URL", &smtp_listener.url)
            .env("MAIL_FROM", "Keepdear <hello@keepdear.example>")
            .env("STORAGE_URL", storage_url)
            .env("WORKER_COUNT", "1")
            .kill_on_drop(true);
        let process = ServerProcess::start(&mut command).await;
        Self {
            anonymous: process.anonymous.clone(),
            smtp_listener,
            _process: process,
            directory,
            database,
        }
    }

    /// Signs in with the code that arrives by SMTP.
    pub async fn sign_in(&mut self, email: &str) -> TestUser {
        (self
            .anonymous
            .post("/v1/auth/codes", json!({ "email": email }))
            .await)
            .expect_status(204);
        let message = self.smtp_listener.messages.recv().await.unwrap();
        assert!(message.contains(&format!("To: {email}\n")), "{message}");
        let code = &message.split_once("Subject: ").unwrap().1[..6];
        let body = json!({ "email": email, "code": code });
        let session = (self.anonymous.post("/v1/auth/sessions", body).await).expect_status(200);
        TestUser::from_session(&self.anonymous.base_url, &session)
    }
}

pub fn get_storage_path(directory: &TempDir) -> PathBuf {
    directory.path().join("storage")
}
