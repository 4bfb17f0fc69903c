//! The production binary as a child process.

use std::process::Stdio;

use serde_json::Value;
use tokio::{
    io::{AsyncBufReadExt, AsyncReadExt, BufReader},
    process::{Child, Command},
    task::JoinHandle,
};

use super::{
    client::{Client, get_string},
    server::TestServer,
};

pub struct ServerProcess {
    pub anonymous: Client,
    child: Child,
    log_reader: JoinHandle<String>,
}

impl TestServer {
    /// Returns a command for the production binary, with this server's database and settings.
    pub fn build_command(&self) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_keepdear-server"));
        command
            .env_clear()
            .envs(&self.variables)
            // The test's own listener, which does not speak SMTP.
            .env("SMTP_URL", self.url.replacen("http", "smtp", 1))
            .env("MAIL_FROM", "Keepdear <mail@keepdear.example>")
            .kill_on_drop(true);
        command
    }
}

impl ServerProcess {
    /// Spawns `command` and waits until it logs its address.
    pub async fn start(command: &mut Command) -> Self {
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut output = BufReader::new(child.stdout.take().unwrap());
        let address = loop {
            let mut line = String::new();
            output.read_line(&mut line).await.unwrap();
            let entry: Value = serde_json::from_str(&line).expect("the server did not start");
            if entry["fields"]["message"] == "listening" {
                break get_string(&entry["fields"], "address");
            }
        };
        let log_reader = tokio::spawn(async move {
            let mut log = String::new();
            output.read_to_string(&mut log).await.unwrap();
            log
        });
        Self {
            anonymous: Client::new(&format!("http://{address}")),
            child,
            log_reader,
        }
    }

    /// Returns a client of this process with the token of `client`.
    pub fn connect_as(&self, client: &Client) -> Client {
        self.anonymous
            .with_token(client.access_token.as_ref().unwrap())
    }

    /// Sends SIGTERM, asserts a successful exit, and returns the log.
    pub async fn terminate(mut self) -> String {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        assert!(self.child.wait().await.unwrap().success());
        self.log_reader.await.unwrap()
    }
}
