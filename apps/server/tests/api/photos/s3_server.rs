use std::{net::TcpListener, process::Stdio};

use reqwest::Method;
use tempfile::TempDir;
use tokio::process::{Child, Command};

use crate::harness::{Client, TestServer, wait_until};

const CREDENTIALS: [(&str, &str); 2] = [
    ("AWS_ACCESS_KEY_ID", "test"),
    ("AWS_SECRET_ACCESS_KEY", "test-secret"),
];

/// SeaweedFS on free loopback ports. It creates a bucket on the first write.
pub struct S3Server {
    endpoint: String,
    _process: Child,
    _directory: TempDir,
}

impl S3Server {
    pub async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let listeners = [(); 8].map(|()| TcpListener::bind("127.0.0.1:0").unwrap());
        let ports = listeners.map(|listener| listener.local_addr().unwrap().port());
        let port_options = ["s3", "master", "volume", "filer"]
            .into_iter()
            .flat_map(|service| [format!("-{service}.port"), format!("-{service}.port.grpc")])
            .zip(ports)
            .map(|(option, port)| format!("{option}={port}"));
        let process = Command::new("weed")
            .args(["server", "-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"])
            .args(["-master.telemetry=false", "-master.volumeSizeLimitMB=64"])
            .args(["-volume.max=0", "-s3", "-s3.port.iceberg=0"])
            .args(port_options)
            .envs(CREDENTIALS)
            .current_dir(&directory)
            .stdout(Stdio::null())
            .stderr(Stdio::null())
            .kill_on_drop(true)
            .spawn()
            .expect("cannot start weed");

        let endpoint = format!("http://127.0.0.1:{}", ports[0]);
        let client = Client::new(&endpoint);
        wait_until(async || (client.build_request(Method::GET, "/").send().await).is_ok()).await;
        Self {
            endpoint,
            _process: process,
            _directory: directory,
        }
    }

    /// Starts an application that keeps its photos under the key prefix `prefix`.
    pub async fn start_application(&self, prefix: &str) -> TestServer {
        let storage_url = format!("s3://keepdear/{prefix}");
        let variables = [
            ("STORAGE_URL", storage_url.as_str()),
            ("AWS_ENDPOINT", &self.endpoint),
            ("AWS_ALLOW_HTTP", "true"),
        ];
        TestServer::start_with(&[&variables[..], &CREDENTIALS].concat(), |_| {}).await
    }
}
