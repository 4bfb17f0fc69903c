//! The production binary: configuration, logs and shutdown.

use serde_json::json;

use crate::harness::*;

#[tokio::test]
async fn a_missing_or_weak_setting_stops_start_up_with_one_line_that_names_it() {
    let server = TestServer::start().await;
    let used_address = server.url.trim_start_matches("http://");
    let missing_database = format!("{}_missing", server.database.url);
    let cases = [
        ("DATABASE_URL", "", "DATABASE_URL"),
        ("DATABASE_URL", &missing_database, "DATABASE_URL"),
        ("BIND_ADDRESS", used_address, "BIND_ADDRESS"),
        ("PUBLIC_URL", "keepdear.example", "PUBLIC_URL"),
        ("JWT_SECRET", "", "JWT_SECRET"),
        ("JWT_SECRET", "short", "JWT_SECRET"),
        ("SMTP_URL", "", "SMTP_URL"),
        ("MAIL_FROM", "nobody", "MAIL_FROM"),
        ("STORAGE_URL", "memory:///", "STORAGE_URL"),
        ("ANDROID_PACKAGE", "app.keepdear", "ANDROID_CERT_SHA256"),
        ("TRUSTED_PROXIES", "proxy", "TRUSTED_PROXIES"),
    ];
    for (name, value, expected_name) in cases {
        let output = server
            .build_command()
            .env(name, value)
            .output()
            .await
            .unwrap();
        let message = String::from_utf8(output.stderr).unwrap();
        assert_eq!(
            (output.status.code(), message.lines().count()),
            (Some(1), 1),
            "{message}"
        );
        assert!(message.contains(expected_name), "{message}");
    }
}

#[tokio::test]
async fn logs_hold_route_patterns_but_no_token_code_or_user_text() {
    let (server, user) = TestServer::start_signed_in().await;
    let process = ServerProcess::start(&mut server.build_command()).await;
    let client = process.connect_as(&user);

    client
        .get("/v1/couple/invites/SECRET")
        .await
        .expect_status(404);
    client
        .get("/v1/SECRET?cursor=SECRET")
        .await
        .expect_status(404);
    client
        .put_new_row("people", json!({ "name": "SECRET" }))
        .await
        .expect_status(200);
    client
        .put_new_row("people", json!({ "relation": "SECRET" }))
        .await
        .expect_status(422);
    let log = process.terminate().await;

    assert!(log.contains("/v1/couple/invites/{code}"), "{log}");
    assert!(
        !log.contains("SECRET") && !log.contains(client.access_token.as_ref().unwrap()),
        "{log}"
    );
}

#[tokio::test]
async fn sigterm_closes_sockets_with_the_restart_code_and_exits_cleanly() {
    let (server, user) = TestServer::start_signed_in().await;
    let process = ServerProcess::start(&mut server.build_command()).await;
    let mut socket = server.open_socket(&process.connect_as(&user)).await;

    tokio::join!(process.terminate(), async move {
        socket.expect_close(1012).await
    });
}

#[tokio::test]
async fn responses_are_compressed_with_gzip() {
    let (server, user) = TestServer::start_signed_in().await;
    let client = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap();

    let request = client
        .get(format!("{}/v1/changes", server.url))
        .bearer_auth(user.access_token.as_ref().unwrap());
    let response = request
        .header("Accept-Encoding", "br, gzip")
        .send()
        .await
        .unwrap();

    assert_eq!(response.headers()["Content-Encoding"], "gzip");
}
