use keepdear_server::cleanup::delete_expired_rows;
use sqlx::AssertSqlSafe;

use crate::harness::*;

const TABLES: [&str; 4] = [
    "verification_codes",
    "sessions",
    "rate_limits",
    "used_apple_nonces",
];

async fn start_server_with_expiring_rows() -> TestServer {
    let server = TestServer::start().await;
    server.sign_in("ada@example.com").await;
    (server
        .execute_sql("INSERT INTO used_apple_nonces VALUES ('', now() + interval '10 minutes')"))
    .await;
    server
}

async fn has_rows(server: &TestServer, table: &str) -> bool {
    let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) > 0 FROM {table}")));
    query.fetch_one(&server.pool).await.unwrap()
}

#[tokio::test]
async fn expired_rows_are_deleted() {
    let server = start_server_with_expiring_rows().await;
    for table in TABLES {
        let statement = format!("UPDATE {table} SET expires_at = now() - interval '2 hours'");
        (sqlx::query(AssertSqlSafe(statement))
            .execute(&server.pool)
            .await)
            .unwrap();
    }

    delete_expired_rows(&server.pool).await.unwrap();

    for table in TABLES {
        assert!(!has_rows(&server, table).await, "{table} has rows");
    }
}

#[tokio::test]
async fn unexpired_rows_are_kept() {
    let server = start_server_with_expiring_rows().await;

    delete_expired_rows(&server.pool).await.unwrap();

    for table in TABLES {
        assert!(has_rows(&server, table).await, "{table} is empty");
    }
}
