use std::collections::BTreeMap;

use serde_json::json;
use sqlx::AssertSqlSafe;

use crate::harness::*;

/// Tables that hold no row of an account. The last two hold only hashes, which expire.
const IMPERSONAL_TABLES: [&str; 3] = ["_sqlx_migrations", "rate_limits", "used_apple_nonces"];

/// Returns the row count of every other table in the catalogue.
async fn count_rows_by_table(server: &TestServer) -> BTreeMap<String, i64> {
    let query = "SELECT tablename::text FROM pg_tables
                 WHERE schemaname = 'public' AND tablename <> ALL($1)";
    let query = sqlx::query_scalar::<_, String>(query).bind(IMPERSONAL_TABLES);
    let mut row_counts = BTreeMap::new();
    for table in query.fetch_all(&server.pool).await.unwrap() {
        let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")));
        row_counts.insert(table, query.fetch_one(&server.pool).await.unwrap());
    }
    row_counts
}

/// Returns the path of the shared list's page.
async fn create_reserved_item(server: &TestServer, owner: &TestUser) -> String {
    let wishlist = (owner.create_row("wishlists", json!({ "sharingEnabled": true }))).await;
    let item = (owner.create_row("wish-items", json!({ "wishlistId": wishlist.id }))).await;
    let token = get_string(&wishlist.body, "shareToken");
    let path = format!("/v1/guest/wishlists/{token}/items/{}/reservations", item.id);
    let guest = json!({ "guestName": "Grace", "guestEmail": "grace@example.com" });
    assert!(server.anonymous.post(&path, guest).await.status < 300);
    format!("/w/{token}")
}

#[tokio::test]
async fn nothing_of_the_account_remains_in_any_table_or_in_the_photo_store() {
    let server = TestServer::start().await;
    let partner = server.sign_in("ben@example.com").await;
    server.execute_sql("DELETE FROM verification_codes").await;
    let counts_without_user = count_rows_by_table(&server).await;
    let user = server.sign_in("ada@example.com").await;
    user.link_with(&partner).await;
    user.buy_plan("monthly").await;
    user.create_row_of_each_resource("shared").await;
    user.create_album_with_upload(json!({})).await;
    let code_request = json!({ "email": "new@example.com" });
    (user.post("/v1/account/email-codes", code_request).await).expect_status(204);
    // The guest's confirmation stays queued while mail fails.
    (server.mailer.is_failing).store(true, std::sync::atomic::Ordering::SeqCst);
    create_reserved_item(&server, &user).await;
    (server.execute_sql(
        "INSERT INTO apple_identities SELECT 'subject', id FROM users WHERE email = 'ada@example.com';
         INSERT INTO messages SELECT couple_id, user_id, user_id, 'Hello', clock_timestamp()
         FROM couple_members LIMIT 1",
    ))
    .await;
    for (table, row_count) in count_rows_by_table(&server).await {
        assert!(
            row_count > counts_without_user[&table],
            "the test adds no row to {table}"
        );
    }

    user.delete("/v1/account").await.expect_status(204);

    server.wait_for_file_cleanup().await;
    // A store transaction stays without its payer, so that its receipt cannot be used again.
    let anonymous_purchases = "DELETE FROM purchases WHERE payer_id IS NULL AND couple_id IS NULL";
    server.execute_sql(anonymous_purchases).await;
    assert_eq!(count_rows_by_table(&server).await, counts_without_user);
    assert_eq!(server.count_stored_files().await, 0);
}

#[tokio::test]
async fn the_partner_keeps_their_own_rows_and_photos_and_loses_the_others() {
    let server = TestServer::start().await;
    let (user, partner) = server.create_paid_couple().await;
    let mut own_rows = partner.create_row_of_each_resource("shared").await;
    let shared = json!({ "visibility": "shared" });
    let (album, photo) = partner.create_album_with_upload(shared.clone()).await;
    let person = user.create_row("people", shared).await;
    let idea = (partner.create_row("gift-ideas", json!({ "personId": person.id }))).await;
    let task = (partner.create_row("tasks", json!({ "assigneeId": user.id }))).await;
    own_rows.extend([album, photo.clone(), idea.clone(), task.clone()]);
    let mut replica = partner.pull_snapshot().await;

    user.delete("/v1/account").await.expect_status(204);

    replica.pull_changes(&partner).await;
    own_rows.sort_by_key(|row| row.id.clone());
    assert!(replica.rows.keys().eq(own_rows.iter().map(|row| &row.id)));
    assert!(
        replica
            .rows
            .values()
            .all(|row| row["visibility"] != "shared")
    );
    assert_eq!(replica.rows[&idea.id]["personId"], json!(null));
    assert_eq!(replica.rows[&task.id]["assigneeId"], json!(null));
    server.wait_for_file_cleanup().await;
    assert_eq!(
        partner.get_image(&get_content_path(&photo)).await.width(),
        40
    );
}

#[tokio::test]
async fn a_partner_who_paid_can_link_again_and_restore_the_plan() {
    let server = TestServer::start().await;
    let (payer, user) = server.create_paid_couple().await;

    user.delete("/v1/account").await.expect_status(204);

    let new_partner = server.sign_in("cleo@example.com").await;
    payer.link_with(&new_partner).await;
    (payer.post("/v1/couple/purchases/restore", json!({})).await).expect_status(200);
}

#[tokio::test]
async fn the_tokens_of_every_device_stop_working_at_once() {
    let (server, phone) = TestServer::start_signed_in().await;
    let tablet = server.sign_in("ada@example.com").await;

    phone.delete("/v1/account").await.expect_status(204);

    tablet
        .get("/v1/changes")
        .await
        .expect_error(401, "unauthorized");
    let body = json!({ "refreshToken": tablet.refresh_token });
    (server.anonymous.post("/v1/auth/access-tokens", body).await).expect_status(401);
}

#[tokio::test]
async fn a_shared_link_stops_working() {
    let (server, user) = TestServer::start_signed_in().await;
    let page_path = create_reserved_item(&server, &user).await;
    server.anonymous.get(&page_path).await.expect_status(200);

    user.delete("/v1/account").await.expect_status(204);

    server.anonymous.get(&page_path).await.expect_status(404);
}

#[tokio::test]
async fn the_sockets_of_the_account_are_closed() {
    let (server, user) = TestServer::start_signed_in().await;
    let mut socket = server.open_socket(&user).await;

    user.delete("/v1/account").await.expect_status(204);

    assert_eq!(socket.wait_for_frame("error").await["code"], "unauthorized");
}
