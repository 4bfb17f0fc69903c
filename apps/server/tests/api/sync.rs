//! Last-write-wins and the change log.

use std::{cell::Cell, collections::BTreeMap};

use futures_util::future::join_all;
use keepdear_server::sync::SyncTransaction;
use proptest::{
    prelude::*,
    strategy::ValueTree,
    test_runner::{RngAlgorithm, TestRng, TestRunner},
};
use serde_json::json;

use crate::harness::*;

/// Returns a timestamp in the past that grows with `second`.
pub fn format_time(second: u8) -> String {
    format!("2020-01-01T00:00:{second:02}.000Z")
}

async fn put_goal(user: &Client, id: &str, title: &str, second: u8) -> ApiResponse {
    let body = json!({ "title": title, "updatedAt": format_time(second) });
    user.put(&format!("/v1/goals/{id}"), body).await
}

async fn delete_goal(user: &Client, id: &str, second: u8) {
    user.delete(&format!("/v1/goals/{id}?updatedAt={}", format_time(second)))
        .await
        .expect_status(204);
}

async fn start_with_goal(second: u8) -> (TestServer, TestUser, String) {
    let (server, user) = TestServer::start_signed_in().await;
    let id = generate_id();
    put_goal(&user, &id, "Stored", second)
        .await
        .expect_status(200);
    (server, user, id)
}

#[tokio::test]
async fn a_stale_write_returns_the_stored_row() {
    let (_server, user, id) = start_with_goal(2).await;

    assert_eq!(
        put_goal(&user, &id, "Stale", 1).await.expect_status(200)["title"],
        "Stored"
    );
}

#[tokio::test]
async fn a_tie_goes_to_the_incoming_write() {
    let (_server, user, id) = start_with_goal(2).await;

    assert_eq!(
        put_goal(&user, &id, "Incoming", 2).await.expect_status(200)["title"],
        "Incoming"
    );
}

#[tokio::test]
async fn a_write_older_than_the_deletion_gets_410() {
    let (_server, user, id) = start_with_goal(1).await;
    delete_goal(&user, &id, 3).await;

    put_goal(&user, &id, "Stale", 2)
        .await
        .expect_error(410, "row_deleted");
}

#[tokio::test]
async fn created_at_is_immutable() {
    let (_server, user, id) = start_with_goal(1).await;
    let body = create_body("goals", json!({ "createdAt": format_time(9) }));

    let goal = user
        .put(&format!("/v1/goals/{id}"), body)
        .await
        .expect_status(200);

    assert_eq!(goal["createdAt"], format_time(1));
}

#[tokio::test]
async fn a_future_timestamp_is_clamped_to_the_database_clock() {
    let (server, user) = TestServer::start_signed_in().await;

    user.create_row("goals", json!({ "updatedAt": FUTURE, "createdAt": FUTURE }))
        .await;

    let query = sqlx::query_scalar::<_, bool>(
        "SELECT max(greatest(created_at, updated_at)) <= now() FROM rows",
    );
    assert!(query.fetch_one(&server.pool).await.unwrap());
}

#[tokio::test]
async fn the_latest_operation_wins_in_any_arrival_order() {
    let (_server, user) = TestServer::start_signed_in().await;
    let rng = TestRng::deterministic_rng(RngAlgorithm::ChaCha);
    let mut runner = TestRunner::new_with_rng(ProptestConfig::default(), rng);
    // Each operation is (time in seconds, whether it is a deletion).
    let histories = prop::collection::vec((0..5_u8, prop::bool::weighted(0.3)), 1..8);
    let mut replica = Replica::default();

    for _ in 0..40 {
        let operations = histories.new_tree(&mut runner).unwrap().current();
        let id = generate_id();
        for (index, &(second, is_deletion)) in operations.iter().enumerate() {
            if is_deletion {
                delete_goal(&user, &id, second).await;
            } else {
                put_goal(&user, &id, &index.to_string(), second).await;
            }
            if index % 2 == 0 {
                replica.pull_changes(&user).await;
            }
        }
        replica.pull_changes(&user).await;

        // `max_by_key` returns the last of equal elements, as a tie goes to the later arrival.
        let (index, (_, is_deletion)) = operations
            .iter()
            .enumerate()
            .max_by_key(|(_, (second, _))| second)
            .unwrap();
        let actual = replica.rows.get(&id).map(|row| get_string(row, "title"));
        assert_eq!(
            actual,
            (!is_deletion).then(|| index.to_string()),
            "{operations:?}"
        );
    }
}

#[tokio::test]
async fn a_pull_returns_only_what_changed_since_its_cursor() {
    let (_server, user, _) = start_with_goal(1).await;
    let mut replica = user.pull_snapshot().await;
    let person = user.create_row("people", json!({})).await;

    let expected = json!([{ "resource": "people", "id": person.id, "row": person.body }]);
    assert_eq!(replica.pull_page(&user).await["changes"], expected);
    assert_eq!(replica.pull_page(&user).await["changes"], json!([]));
}

#[tokio::test]
async fn a_snapshot_omits_deleted_rows() {
    let (_server, user, id) = start_with_goal(1).await;
    delete_goal(&user, &id, 2).await;

    assert_eq!(
        Replica::default().pull_page(&user).await["changes"],
        json!([])
    );
}

#[tokio::test]
async fn a_deletion_erases_the_content() {
    let (server, user, id) = start_with_goal(1).await;
    user.create_row("goal-ideas", json!({ "goalId": id })).await;

    delete_goal(&user, &id, 2).await;

    let query = sqlx::query("SELECT id FROM goals UNION SELECT id FROM goal_ideas");
    assert_eq!(query.fetch_all(&server.pool).await.unwrap().len(), 0);
}

#[tokio::test]
async fn a_corrupt_or_foreign_cursor_restarts_from_the_snapshot() {
    let (server, user, id) = start_with_goal(1).await;
    let foreign_cursor = server
        .sign_in("ben@example.com")
        .await
        .pull_snapshot()
        .await
        .cursor;

    for cursor in [Some("corrupt".to_owned()), foreign_cursor] {
        let mut replica = Replica {
            cursor,
            rows: BTreeMap::new(),
        };
        assert_eq!(replica.pull_page(&user).await["reset"], true);
        assert!(replica.rows.contains_key(&id));
    }
}

/// Inserts 1,200 goals that share one version, as the rows of one cascade do.
async fn insert_many_goals(server: &TestServer) {
    let statement = "WITH headers AS (
             INSERT INTO rows (id, resource, owner_id, created_at, updated_at)
             SELECT gen_random_uuid(), 'goals', id, '2020-01-01Z', '2020-01-01Z'
             FROM users, generate_series(1, 1200)
             RETURNING id
         )
         INSERT INTO goals (id, title, spent) SELECT id, id, 0 FROM headers";
    server.execute_sql(statement).await;
}

#[tokio::test]
async fn a_paged_snapshot_returns_each_row_once_with_its_own_content() {
    let (server, user) = TestServer::start_signed_in().await;
    insert_many_goals(&server).await;
    let mut replica = Replica::default();

    for expected in [(500, true, true), (500, true, false), (200, false, false)] {
        let page = replica.pull_page(&user).await;
        let change_count = page["changes"].as_array().unwrap().len();
        assert_eq!(
            (change_count, page["hasMore"] == true, page["reset"] == true),
            expected
        );
    }
    assert_eq!(
        replica
            .rows
            .iter()
            .filter(|(id, row)| row["title"] == **id)
            .count(),
        1200
    );
}

#[tokio::test]
async fn changes_between_the_pages_of_a_snapshot_are_not_lost() {
    let (server, user) = TestServer::start_signed_in().await;
    insert_many_goals(&server).await;
    let mut replica = Replica::default();
    replica.pull_page(&user).await;
    let received_ids: Vec<String> = replica.rows.keys().cloned().collect();

    delete_goal(&user, &received_ids[0], 1).await;
    put_goal(&user, &received_ids[1], "Renamed", 1)
        .await
        .expect_status(200);
    replica.pull_changes(&user).await;

    assert_eq!(replica.rows, user.pull_snapshot().await.rows);
}

#[tokio::test]
async fn a_transaction_that_commits_late_is_not_skipped() {
    let (server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = owner
        .create_row("goals", json!({ "visibility": "shared" }))
        .await;
    let mut replica = partner.pull_snapshot().await;

    let mut transaction = SyncTransaction::begin(&server.pool, owner.id.parse().unwrap())
        .await
        .unwrap();
    sqlx::query("UPDATE goals SET title = 'Late'")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction.mark_changed([goal.id.parse().unwrap()]);
    let pull_then_commit = async {
        wait_for_blocked_query(&server).await;
        replica.pull_changes(&partner).await;
        transaction.commit().await.unwrap();
    };
    let (person, ()) = tokio::join!(partner.create_row("people", json!({})), pull_then_commit);
    replica.pull_changes(&partner).await;

    assert_eq!(replica.rows[&goal.id]["title"], "Late");
    assert!(replica.rows.contains_key(&person.id));
}

async fn wait_for_blocked_query(server: &TestServer) {
    let statement = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let poll = async {
        while sqlx::query(statement)
            .fetch_optional(&server.pool)
            .await
            .unwrap()
            .is_none()
        {}
    };
    tokio::time::timeout(std::time::Duration::from_secs(30), poll)
        .await
        .expect("no query waits for a lock");
}

#[tokio::test]
async fn pulls_during_concurrent_writes_of_both_partners_miss_nothing() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let mut replica = Replica::default();
    let is_writing = Cell::new(true);

    let write_rows = async {
        let writers = [&owner, &partner, &owner, &partner].map(|user| async move {
            for _ in 0..15 {
                user.create_row("goals", json!({ "visibility": "shared" }))
                    .await;
            }
        });
        join_all(writers).await;
        is_writing.set(false);
    };
    let pull_repeatedly = async {
        while is_writing.get() {
            replica.pull_changes(&partner).await;
        }
    };
    tokio::join!(write_rows, pull_repeatedly);
    replica.pull_changes(&partner).await;

    assert_eq!(replica.rows.len(), 60);
}
