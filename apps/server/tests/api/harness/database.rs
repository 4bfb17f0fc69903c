use std::sync::{Condvar, Mutex, PoisonError};

use sqlx::{AssertSqlSafe, Connection, Executor, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/postgres";

/// A test holds about 10 connections, and PostgreSQL allows 100 by default.
const MAX_DATABASE_COUNT: usize = 4;
static DATABASE_COUNT: Mutex<usize> = Mutex::new(0);
static DATABASE_DROPPED: Condvar = Condvar::new();

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let is_full = |count: &mut usize| *count >= MAX_DATABASE_COUNT;
        *DATABASE_DROPPED
            .wait_while(DATABASE_COUNT.lock().unwrap(), is_full)
            .unwrap() += 1;

        let name = format!("keepdear_test_{}", Uuid::new_v4().simple());
        let mut url = Url::parse(&get_admin_url()).unwrap();
        url.set_path(&name);
        let database = Self {
            name,
            url: url.into(),
        };
        execute_as_admin(format!("CREATE DATABASE {}", database.name))
            .expect("cannot create a database at DATABASE_URL");
        database
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        if let Err(error) = execute_as_admin(format!("DROP DATABASE {} WITH (FORCE)", self.name)) {
            eprintln!("cannot drop {}: {error}", self.name);
        }
        *DATABASE_COUNT
            .lock()
            .unwrap_or_else(PoisonError::into_inner) -= 1;
        DATABASE_DROPPED.notify_one();
    }
}

fn get_admin_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned())
}

/// Runs on its own thread, because `Drop` cannot await on the test's runtime.
fn execute_as_admin(statement: String) -> sqlx::Result<()> {
    let execute = async move {
        let mut connection = PgConnection::connect(&get_admin_url()).await?;
        connection.execute(AssertSqlSafe(statement)).await?;
        connection.close().await
    };
    std::thread::spawn(|| actix_web::rt::System::new().block_on(execute))
        .join()
        .unwrap()
}
