//! The fields and rules of the individual resources.

use serde_json::json;

use crate::harness::*;

#[tokio::test]
async fn a_pull_returns_every_row_as_its_write_returned_it() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;
    let mut rows = Vec::new();
    for _ in 0..3 {
        rows.extend(user.create_row_of_each_resource("private").await);
    }

    let expected = rows.into_iter().map(|row| (row.id, row.body)).collect();
    assert_eq!(user.pull_snapshot().await.rows, expected);
}

#[tokio::test]
async fn deleting_a_person_erases_their_rows_and_the_photos_of_those() {
    let server = TestServer::start().await;
    let user = server.sign_in("ada@example.com").await;
    let person = user.create_row("people", json!({})).await;
    for resource in [
        "preferences",
        "preference-shares",
        "date-events",
        "promises",
        "photos",
    ] {
        user.create_row(resource, json!({ "personId": person.id }))
            .await;
    }
    let idea = user
        .create_row("gift-ideas", json!({ "personId": person.id }))
        .await;
    user.create_row("photos", json!({ "giftIdeaId": idea.id }))
        .await;
    let mut replica = user.pull_snapshot().await;

    user.delete_row(&person).await.expect_status(204);

    assert_eq!(replica.pull_page(&user).await["reset"], false);
    assert_eq!(replica.rows.len(), 0);
}
