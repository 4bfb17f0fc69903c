//! The fields and rules of the individual resources.

use serde_json::json;

use crate::harness::*;

#[tokio::test]
async fn a_pull_returns_every_row_as_its_write_returned_it() {
    let (_server, user) = TestServer::start_signed_in().await;
    let mut rows = Vec::new();
    for _ in 0..3 {
        rows.extend(user.create_row_of_each_resource("private").await);
    }

    let expected = rows.into_iter().map(|row| (row.id, row.body)).collect();
    assert_eq!(user.pull_snapshot().await.rows, expected);
}

#[tokio::test]
async fn deleting_a_person_erases_their_rows_and_the_photos_of_those() {
    let (_server, user) = TestServer::start_signed_in().await;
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

#[tokio::test]
async fn every_field_is_stored_on_creation_and_on_update() {
    let (_server, user) = TestServer::start_signed_in().await;
    let rows = user.create_row_of_each_resource("private").await;
    let get_row = |resource| rows.iter().find(|row| row.resource == resource).unwrap();
    let get_id = |resource| &get_row(resource).id;
    let cases = [
        (
            "people",
            json!({ "name": "Bo", "relation": "child", "closeness": 5, "birthday": "2000-02-29", "birthYearKnown": false }),
        ),
        (
            "preferences",
            json!({ "personId": get_id("people"), "kind": "size", "label": "Shoes", "value": "39" }),
        ),
        (
            "date-events",
            json!({
                "personId": get_id("people"), "title": "Easter", "type": "tradition", "date": "2000-04-01",
                "yearKnown": false, "repeatsYearly": false, "reminderDays": 90, "budget": 1, "currency": "EUR",
            }),
        ),
        (
            "gift-ideas",
            json!({
                "personId": get_id("people"), "title": "Mug", "note": "Blue", "url": "https://shop.example/?a=b",
                "price": 2, "currency": "JPY", "status": "given",
            }),
        ),
        (
            "promises",
            json!({
                "personId": get_id("people"), "title": "Mug", "dueDate": "2027-01-02", "done": true,
                "givenOn": "2027-01-03", "dateEventId": get_id("date-events"), "giftIdeaId": get_id("gift-ideas"),
                "price": 3, "currency": "CHF", "bought": true,
            }),
        ),
        (
            "wishlists",
            json!({ "title": "Home", "sharingEnabled": true }),
        ),
        (
            "wish-items",
            json!({
                "wishlistId": get_id("wishlists"), "title": "Sofa", "note": "Green", "url": "shop.example",
                "price": 4, "currency": "GBP", "priority": 3, "splittable": true, "archived": true,
            }),
        ),
        (
            "goals",
            json!({ "title": "Roof", "deadline": "2028-01-01", "budget": 5, "spent": 6, "currency": "HUF" }),
        ),
        (
            "stages",
            json!({ "goalId": get_id("goals"), "title": "Quotes", "order": 7 }),
        ),
        (
            "tasks",
            json!({
                "goalId": get_id("goals"), "stageId": get_id("stages"), "dateEventId": get_id("date-events"),
                "title": "Call", "assigneeId": user.id, "dueDate": "2027-05-06", "done": true,
            }),
        ),
        (
            "goal-ideas",
            json!({ "goalId": get_id("goals"), "text": "Slate" }),
        ),
        (
            "albums",
            json!({ "title": "Ski", "caption": "Cold", "date": "2026-02-03", "dateEventId": get_id("date-events") }),
        ),
        (
            "photos",
            json!({ "albumId": null, "wishItemId": get_id("wish-items"), "width": 8, "height": 9 }),
        ),
    ];
    for (resource, fields) in cases {
        let created = user
            .put_new_row(resource, fields.clone())
            .await
            .expect_status(200);
        let updated = user
            .update_row(get_row(resource), fields.clone())
            .await
            .expect_status(200);
        for stored in [created, updated] {
            assert_eq!(stored, merge_fields(stored.clone(), fields.clone()));
        }
    }
}

#[tokio::test]
async fn omitted_fields_get_the_private_or_neutral_default() {
    let (_server, user) = TestServer::start_signed_in().await;
    let cases = [
        (
            "people",
            json!({ "visibility": "private", "birthYearKnown": true, "isProfile": false }),
        ),
        (
            "date-events",
            json!({ "reminderDays": 14, "yearKnown": true, "currency": null }),
        ),
        ("gift-ideas", json!({ "note": "", "personId": null })),
        ("wishlists", json!({ "sharingEnabled": false })),
    ];
    for (resource, defaults) in cases {
        let stored = user.create_row(resource, json!({})).await.body;
        assert_eq!(stored, merge_fields(stored.clone(), defaults));
    }
}

#[tokio::test]
async fn an_amount_without_a_currency_is_stored_as_usd() {
    let (_server, user) = TestServer::start_signed_in().await;
    let cases = [
        ("date-events", "budget"),
        ("gift-ideas", "price"),
        ("promises", "price"),
        ("goals", "spent"),
    ];
    for (resource, field) in cases {
        assert_eq!(
            user.create_row(resource, json!({ field: 100 })).await["currency"],
            "USD"
        );
    }
}

#[tokio::test]
async fn deleting_a_row_nulls_every_optional_reference_in_the_next_pull() {
    let (_server, user) = TestServer::start_signed_in().await;
    let goal = user.create_row("goals", json!({})).await;
    let cases = [
        ("promises", "dateEventId", "date-events"),
        ("promises", "giftIdeaId", "gift-ideas"),
        ("tasks", "dateEventId", "date-events"),
        ("tasks", "stageId", "stages"),
        ("albums", "dateEventId", "date-events"),
    ];
    for (resource, field, target_resource) in cases {
        let target = user
            .create_row(target_resource, json!({ "goalId": goal.id }))
            .await;
        let row = user
            .create_row(resource, json!({ "goalId": goal.id, field: target.id }))
            .await;
        let mut replica = user.pull_snapshot().await;

        user.delete_row(&target).await.expect_status(204);
        replica.pull_changes(&user).await;

        assert_eq!(
            replica.rows[&row.id],
            merge_fields(row.body, json!({ field: null }))
        );
    }
}

#[tokio::test]
async fn an_optional_reference_to_a_deleted_row_is_stored_as_null() {
    let (_server, user) = TestServer::start_signed_in().await;
    let person = user.create_row("people", json!({})).await;
    user.delete_row(&person).await.expect_status(204);

    let idea = user
        .create_row("gift-ideas", json!({ "personId": person.id }))
        .await;

    assert_eq!(idea["personId"], json!(null));
}

#[tokio::test]
async fn a_write_under_a_deleted_parent_gets_410() {
    let (_server, user) = TestServer::start_signed_in().await;
    let goal = user.create_row("goals", json!({})).await;
    user.delete_row(&goal).await.expect_status(204);

    for resource in ["stages", "tasks", "goal-ideas"] {
        user.put_new_row(resource, json!({ "goalId": goal.id }))
            .await
            .expect_error(410, "row_deleted");
    }
}

#[tokio::test]
async fn a_task_cannot_use_a_stage_of_another_goal() {
    let (_server, user) = TestServer::start_signed_in().await;
    let (goal, other_goal) = (
        user.create_row("goals", json!({})).await,
        user.create_row("goals", json!({})).await,
    );
    let stage = user
        .create_row("stages", json!({ "goalId": other_goal.id }))
        .await;

    let response = user
        .put_new_row("tasks", json!({ "goalId": goal.id, "stageId": stage.id }))
        .await;

    assert_eq!(
        response.expect_error(422, "invalid_value")["field"],
        "stageId"
    );
}

#[tokio::test]
async fn a_photo_needs_exactly_one_parent() {
    let (_server, user) = TestServer::start_signed_in().await;
    let album = user.create_row("albums", json!({})).await;
    let person = user.create_row("people", json!({})).await;

    for fields in [
        json!({}),
        json!({ "albumId": album.id, "personId": person.id }),
    ] {
        user.put_new_row("photos", fields)
            .await
            .expect_error(422, "invalid_value");
    }
}

#[tokio::test]
async fn a_client_cannot_mark_a_photo_as_uploaded() {
    let (_server, user) = TestServer::start_signed_in().await;
    let album = user.create_row("albums", json!({})).await;

    let photo = user
        .create_row("photos", json!({ "albumId": album.id, "uploaded": true }))
        .await;

    assert_eq!(photo["uploaded"], false);
}
