//! Every resource and operation, for each relation to the row's owner.

use serde_json::json;

use crate::harness::*;

const OWNER_ONLY_RESOURCES: [&str; 3] = ["preference-shares", "wishlists", "wish-items"];

#[derive(Clone, Copy, Debug, PartialEq)]
enum Role {
    Owner,
    Partner,
    UnpaidPartner,
    ExpiredPartner,
    FormerPartner,
    Stranger,
}

#[derive(Debug, PartialEq)]
struct Outcomes {
    is_pulled: bool,
    update_status: u16,
    /// The status of creating another row under the same parent, for a resource with a parent.
    sibling_status: Option<u16>,
    delete_status: u16,
}

fn get_expected_outcomes(
    role: Role,
    visibility: &str,
    resource: &str,
    parent_resource: Option<&str>,
) -> Outcomes {
    let is_readable = |resource: &str| match role {
        Role::Owner => true,
        Role::Partner => visibility == "shared" && !OWNER_ONLY_RESOURCES.contains(&resource),
        _ => false,
    };
    let (update_status, delete_status) = match (role, is_readable(resource)) {
        (Role::Owner, _) => (200, 204),
        (_, true) => (200, 403),
        (_, false) => (404, 404),
    };
    let sibling_status =
        parent_resource.map(
            |parent| match (is_readable(parent), is_readable(resource)) {
                (true, true) => 200,
                (true, false) => 403,
                (false, _) => 404,
            },
        );
    Outcomes {
        is_pulled: is_readable(resource),
        update_status,
        sibling_status,
        delete_status,
    }
}

/// Returns the client with `role` towards the returned rows, which have both visibilities.
async fn arrange_role(
    server: &TestServer,
    role: Role,
) -> (TestUser, [(&'static str, Vec<TestRow>); 2]) {
    let (owner, partner) = server.create_unpaid_couple().await;
    if role != Role::UnpaidPartner {
        owner.buy_plan("monthly").await;
    }
    let rows = [
        (
            "private",
            owner.create_row_of_each_resource("private").await,
        ),
        ("shared", owner.create_row_of_each_resource("shared").await),
    ];
    let actor = match role {
        Role::Owner => owner,
        Role::Partner | Role::UnpaidPartner => partner,
        Role::ExpiredPartner => {
            server.expire_plans().await;
            partner
        }
        Role::FormerPartner => {
            owner.unlink_couple().await;
            partner
        }
        Role::Stranger => {
            let stranger = server.sign_in("eve@example.com").await;
            stranger
                .link_with(&server.sign_in("max@example.com").await.client)
                .await;
            stranger.buy_plan("lifetime").await;
            stranger
        }
    };
    (actor, rows)
}

async fn assert_access_table(role: Role) {
    let server = TestServer::start().await;
    let (actor, rows_by_visibility) = arrange_role(&server, role).await;
    let replica = actor.pull_snapshot().await;

    for (visibility, rows) in rows_by_visibility {
        // Children come first, because deleting a parent erases them.
        for (row, (resource, parent)) in rows.iter().zip(RESOURCES).rev() {
            let sibling_status = match parent {
                Some((field, _)) => Some(
                    actor
                        .put_new_row(resource, json!({ field: row[field] }))
                        .await
                        .status,
                ),
                None => None,
            };
            let actual = Outcomes {
                is_pulled: replica.rows.contains_key(&row.id),
                sibling_status,
                update_status: actor.update_row(row, json!({})).await.status,
                delete_status: actor.delete_row(row).await.status,
            };
            let expected =
                get_expected_outcomes(role, visibility, resource, parent.map(|(_, name)| name));
            assert_eq!(actual, expected, "{role:?} on {visibility} {resource}");
        }
    }
}

#[tokio::test]
async fn the_owner_may_do_everything() {
    assert_access_table(Role::Owner).await;
}

#[tokio::test]
async fn the_partner_reads_and_edits_shared_rows_but_deletes_none() {
    assert_access_table(Role::Partner).await;
}

#[tokio::test]
async fn an_unpaid_partner_has_no_access() {
    assert_access_table(Role::UnpaidPartner).await;
}

#[tokio::test]
async fn a_partner_whose_plan_expired_has_no_access() {
    assert_access_table(Role::ExpiredPartner).await;
}

#[tokio::test]
async fn a_former_partner_has_no_access() {
    assert_access_table(Role::FormerPartner).await;
}

#[tokio::test]
async fn a_stranger_has_no_access() {
    assert_access_table(Role::Stranger).await;
}

#[tokio::test]
async fn a_write_may_reference_only_readable_rows_of_the_right_resource() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let private_person = owner.create_row("people", json!({})).await;
    let goal = partner.create_row("goals", json!({})).await;

    for id in [private_person.id, goal.id, generate_id()] {
        let response = partner
            .put_new_row("gift-ideas", json!({ "personId": id }))
            .await;
        assert_eq!(response.expect_error(404, "not_found")["field"], "personId");
    }
}

#[tokio::test]
async fn a_body_cannot_choose_the_owner() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;

    let person = owner
        .create_row("people", json!({ "ownerId": partner.id }))
        .await;

    assert_eq!(person["ownerId"], owner.id);
}

#[tokio::test]
async fn the_partner_cannot_move_a_row_under_their_own_parent() {
    let (_server, owner, partner) = TestServer::start_with_paid_couple().await;
    let task = owner
        .create_row("tasks", json!({ "visibility": "shared" }))
        .await;
    let goal = partner.create_row("goals", json!({})).await;

    partner
        .update_row(&task, json!({ "goalId": goal.id }))
        .await
        .expect_error(403, "owner_only");
}
