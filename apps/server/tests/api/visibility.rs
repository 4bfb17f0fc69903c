//! Sharing rows within a couple.

use serde_json::{Value, json};

use crate::{harness::*, sync::format_time};

async fn create_shared_row(user: &Client, resource: &'static str, fields: Value) -> TestRow {
    user.create_row(
        resource,
        merge_fields(json!({ "visibility": "shared" }), fields),
    )
    .await
}

async fn set_visibility(user: &Client, row: &TestRow, visibility: &str) -> Value {
    user.update_row(row, json!({ "visibility": visibility }))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn shared_is_stored_as_private_without_an_active_couple() {
    let (_server, user) = TestServer::start_signed_in().await;

    assert_eq!(
        create_shared_row(&user, "goals", json!({})).await["visibility"],
        "private"
    );
}

#[tokio::test]
async fn an_edit_by_the_partner_reaches_the_owner_and_keeps_owner_and_visibility() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;
    let mut replica = owner.pull_snapshot().await;

    partner
        .update_row(&goal, json!({ "title": "Renamed" }))
        .await
        .expect_status(200);
    replica.pull_changes(&owner).await;

    let row = &replica.rows[&goal.id];
    assert_eq!(
        [&row["title"], &row["ownerId"], &row["visibility"]],
        ["Renamed", &owner.id, "shared"]
    );
}

#[tokio::test]
async fn only_the_owner_changes_visibility() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;

    for updated_at in [FUTURE, &format_time(0)] {
        let fields = json!({ "visibility": "private", "updatedAt": updated_at });
        partner
            .update_row(&goal, fields)
            .await
            .expect_error(403, "owner_only");
    }
}

#[tokio::test]
async fn a_stale_write_unshares_but_does_not_share() {
    let (_server, owner, _) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;
    let expected = merge_fields(goal.body.clone(), json!({ "visibility": "private" }));

    for visibility in ["private", "shared"] {
        let fields =
            json!({ "title": "Stale", "visibility": visibility, "updatedAt": format_time(0) });
        assert_eq!(
            owner.update_row(&goal, fields).await.expect_status(200),
            expected
        );
    }
}

#[tokio::test]
async fn children_follow_a_change_of_their_parents_visibility() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let families: [(_, _, &[_]); 4] = [
        ("people", "personId", &["preferences", "photos"]),
        ("goals", "goalId", &["stages", "tasks", "goal-ideas"]),
        ("albums", "albumId", &["photos"]),
        ("gift-ideas", "giftIdeaId", &["photos"]),
    ];
    let mut replica = partner.pull_snapshot().await;
    for (resource, field, child_resources) in families {
        let parent = owner.create_row(resource, json!({})).await;
        for child_resource in child_resources {
            owner
                .create_row(child_resource, json!({ field: parent.id }))
                .await;
        }
        for (visibility, expected_count) in [("shared", 1 + child_resources.len()), ("private", 0)]
        {
            set_visibility(&owner, &parent, visibility).await;
            assert_eq!(replica.pull_page(&partner).await["reset"], true);
            assert_eq!(
                replica.rows.len(),
                expected_count,
                "{visibility} {resource}"
            );
        }
    }
}

#[tokio::test]
async fn sharing_a_person_or_a_date_shares_no_ideas_promises_plans_or_links() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let person = owner.create_row("people", json!({})).await;
    let event = owner.create_row("date-events", json!({})).await;
    for resource in ["gift-ideas", "promises", "tasks", "preference-shares"] {
        owner
            .create_row(
                resource,
                json!({ "personId": person.id, "dateEventId": event.id }),
            )
            .await;
    }

    set_visibility(&owner, &person, "shared").await;
    set_visibility(&owner, &event, "shared").await;

    assert_eq!(partner.pull_snapshot().await.rows.len(), 2);
}

#[tokio::test]
async fn an_idea_or_promise_under_a_private_person_stays_private() {
    let (_server, owner, _) = TestServer::start_with_paid_couple().await;
    let person = owner.create_row("people", json!({})).await;

    for resource in ["gift-ideas", "promises"] {
        let row = create_shared_row(&owner, resource, json!({ "personId": person.id })).await;
        assert_eq!(row["visibility"], "private");
    }
}

#[tokio::test]
async fn unsharing_a_person_unshares_the_owners_ideas_with_their_photos() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let person = create_shared_row(&owner, "people", json!({})).await;
    let idea = create_shared_row(&owner, "gift-ideas", json!({ "personId": person.id })).await;
    owner
        .create_row("photos", json!({ "giftIdeaId": idea.id }))
        .await;
    let mut replica = owner.pull_snapshot().await;

    set_visibility(&owner, &person, "private").await;
    replica.pull_changes(&owner).await;

    assert_eq!(replica.rows[&idea.id]["visibility"], "private");
    assert_eq!(partner.pull_snapshot().await.rows.len(), 0);
}

#[tokio::test]
async fn a_child_that_the_partner_adds_belongs_to_the_parents_owner() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;

    let task = partner
        .create_row(
            "tasks",
            json!({ "goalId": goal.id, "visibility": "private" }),
        )
        .await;

    assert_eq!(
        [&task["ownerId"], &task["visibility"]],
        [&owner.id, "shared"]
    );
}

#[tokio::test]
async fn an_idea_under_the_partners_person_survives_its_deletion_or_unsharing() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    for is_deletion in [true, false] {
        let person = create_shared_row(&owner, "people", json!({})).await;
        let idea = partner
            .create_row("gift-ideas", json!({ "personId": person.id }))
            .await;
        let mut replica = partner.pull_snapshot().await;

        if is_deletion {
            owner.delete_row(&person).await.expect_status(204);
        } else {
            set_visibility(&owner, &person, "private").await;
        }
        replica.pull_changes(&partner).await;

        assert!(!replica.rows.contains_key(&person.id));
        assert_eq!(
            replica.rows[&idea.id],
            merge_fields(idea.body, json!({ "personId": null }))
        );
    }
}

#[tokio::test]
async fn a_hidden_reference_arrives_as_null_and_survives_the_partners_edit() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let person = owner.create_row("people", json!({})).await;
    let event = create_shared_row(&owner, "date-events", json!({ "personId": person.id })).await;
    assert_eq!(
        partner.pull_snapshot().await.rows[&event.id]["personId"],
        Value::Null
    );

    let response = partner
        .update_row(&event, json!({ "personId": null, "title": "Renamed" }))
        .await;

    assert_eq!(response.expect_status(200)["personId"], Value::Null);
    assert_eq!(
        owner.pull_snapshot().await.rows[&event.id]["personId"],
        person.id
    );
}

#[tokio::test]
async fn private_writes_do_not_change_the_partners_pull() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let mut replica = partner.pull_snapshot().await;
    let expected = replica.pull_page(&partner).await;

    for row in owner.create_row_of_each_resource("private").await {
        owner.delete_row(&row).await.expect_status(204);
    }

    assert_eq!(replica.pull_page(&partner).await, expected);
}

#[tokio::test]
async fn a_deleted_row_that_is_restored_as_private_leaves_the_partners_replica() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;
    let mut replica = partner.pull_snapshot().await;

    owner.delete_row(&goal).await.expect_status(204);
    owner.update_row(&goal, json!({})).await.expect_status(200);
    replica.pull_changes(&partner).await;

    assert_eq!(replica.rows.len(), 0);
}

#[tokio::test]
async fn the_partner_cannot_restore_a_deleted_row() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;
    owner.delete_row(&goal).await.expect_status(204);

    partner
        .update_row(&goal, json!({}))
        .await
        .expect_error(410, "row_deleted");
}

#[tokio::test]
async fn assigning_a_task_to_the_partner_shares_it() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;

    let task = owner
        .create_row(
            "tasks",
            json!({ "assigneeId": partner.id, "visibility": "private" }),
        )
        .await;

    assert_eq!(
        partner.pull_snapshot().await.rows[&task.id]["visibility"],
        "shared"
    );
}

#[tokio::test]
async fn a_private_goals_task_cannot_be_assigned_to_the_partner() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = owner.create_row("goals", json!({})).await;

    let response = owner
        .put_new_row(
            "tasks",
            json!({ "goalId": goal.id, "assigneeId": partner.id }),
        )
        .await;

    response.expect_error(422, "private_parent");
}

#[tokio::test]
async fn unsharing_a_task_or_its_goal_ends_the_assignment() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let goal = create_shared_row(&owner, "goals", json!({})).await;
    let goal_task = owner
        .create_row(
            "tasks",
            json!({ "goalId": goal.id, "assigneeId": partner.id }),
        )
        .await;
    let task = owner
        .create_row("tasks", json!({ "assigneeId": partner.id }))
        .await;
    let mut replica = owner.pull_snapshot().await;

    set_visibility(&owner, &goal, "private").await;
    set_visibility(&owner, &task, "private").await;
    replica.pull_changes(&owner).await;

    for id in [goal_task.id, task.id] {
        let row = &replica.rows[&id];
        assert_eq!(
            [&row["visibility"], &row["assigneeId"]],
            [&json!("private"), &Value::Null]
        );
    }
}
