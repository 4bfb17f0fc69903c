//! Shortcuts for writing and pulling synced rows.

use std::{collections::BTreeMap, ops::Index};

use serde_json::{Value, json};
use uuid::Uuid;

use super::client::{ApiResponse, Client, get_string};

/// The server clamps this to its clock, so a write that carries it is never stale.
pub const FUTURE: &str = "9999-01-01T00:00:00.000Z";

/// A row as the server last returned it. Index it by field name.
#[derive(Clone, Debug)]
pub struct TestRow {
    pub resource: &'static str,
    pub id: String,
    pub body: Value,
}

impl TestRow {
    pub fn get_path(&self) -> String {
        format!("/v1/{}/{}", self.resource, self.id)
    }
}

impl Index<&str> for TestRow {
    type Output = Value;

    fn index(&self, field: &str) -> &Value {
        &self.body[field]
    }
}

pub fn generate_id() -> String {
    Uuid::new_v4().to_string()
}

pub fn merge_fields(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

/// Returns a valid `PUT` body with `fields`, which must name the parent if the resource has one.
pub fn create_body(resource: &str, fields: Value) -> Value {
    let required_fields = match resource {
        "people" => json!({ "name": "Ada", "relation": "friend", "closeness": 3 }),
        "preferences" => json!({ "kind": "like", "label": "Tea", "value": "" }),
        "preference-shares" => json!({}),
        "date-events" => {
            json!({ "title": "Anniversary", "type": "anniversary", "date": "2020-06-24", "repeatsYearly": true })
        }
        "gift-ideas" => json!({ "title": "Teapot", "status": "idea" }),
        "promises" => json!({ "title": "Scarf", "dueDate": "2027-12-24", "done": false }),
        "wishlists" => json!({ "title": "Birthday" }),
        "wish-items" => {
            json!({ "title": "Desk lamp", "priority": 2, "splittable": false, "archived": false })
        }
        "goals" => json!({ "title": "Trip to Japan" }),
        "stages" => json!({ "title": "Booking", "order": 0 }),
        "tasks" => json!({ "title": "Buy tickets", "done": false }),
        "goal-ideas" => json!({ "text": "Take the night train" }),
        "albums" => json!({ "title": "Summer", "date": "2026-07-01" }),
        "photos" => json!({ "width": 40, "height": 20 }),
        _ => panic!("unknown resource {resource}"),
    };
    merge_fields(
        merge_fields(required_fields, json!({ "updatedAt": FUTURE })),
        fields,
    )
}

/// A device's copy of the rows, kept by pulling as the app does.
#[derive(Default)]
pub struct Replica {
    pub rows: BTreeMap<String, Value>,
    pub cursor: Option<String>,
}

impl Replica {
    /// Applies one page and returns it.
    pub async fn pull_page(&mut self, client: &Client) -> Value {
        let query = self
            .cursor
            .as_ref()
            .map(|cursor| format!("?cursor={cursor}"));
        let page = client
            .get(&format!("/v1/changes{}", query.unwrap_or_default()))
            .await
            .expect_status(200);
        if page["reset"] == true {
            self.rows.clear();
        }
        for change in page["changes"].as_array().unwrap() {
            match &change["row"] {
                Value::Null => self.rows.remove(&get_string(change, "id")),
                row => self.rows.insert(get_string(change, "id"), row.clone()),
            };
        }
        self.cursor = Some(get_string(&page, "cursor"));
        page
    }

    pub async fn pull_changes(&mut self, client: &Client) {
        while self.pull_page(client).await["hasMore"] == true {}
    }
}

impl Client {
    /// Sends a new row, built by [`create_body`].
    pub async fn put_new_row(&self, resource: &str, fields: Value) -> ApiResponse {
        self.put(
            &format!("/v1/{resource}/{}", generate_id()),
            create_body(resource, fields),
        )
        .await
    }

    pub async fn create_row(&self, resource: &'static str, fields: Value) -> TestRow {
        let body = self.put_new_row(resource, fields).await.expect_status(200);
        TestRow {
            resource,
            id: get_string(&body, "id"),
            body,
        }
    }

    /// Sends `row` with `fields` changed. Like the app, it omits the access fields unless they change.
    pub async fn update_row(&self, row: &TestRow, fields: Value) -> ApiResponse {
        let mut body = merge_fields(row.body.clone(), json!({ "updatedAt": FUTURE }));
        for field in ["visibility", "sharingEnabled", "revoked"] {
            body.as_object_mut().unwrap().remove(field);
        }
        self.put(&row.get_path(), merge_fields(body, fields)).await
    }

    pub async fn delete_row(&self, row: &TestRow) -> ApiResponse {
        self.delete(&format!("{}?updatedAt={FUTURE}", row.get_path()))
            .await
    }

    /// Returns a replica that holds the full snapshot.
    pub async fn pull_snapshot(&self) -> Replica {
        let mut replica = Replica::default();
        replica.pull_changes(self).await;
        replica
    }

    /// Creates one row of each resource, parents first. `visibility` applies where it exists.
    pub async fn create_row_of_each_resource(&self, visibility: &str) -> Vec<TestRow> {
        let mut rows: Vec<TestRow> = Vec::new();
        for (resource, parent) in RESOURCES {
            let mut fields = json!({ "visibility": visibility });
            if let Some((field, parent_resource)) = parent {
                fields[field] = rows
                    .iter()
                    .find(|row| row.resource == parent_resource)
                    .unwrap()["id"]
                    .clone();
            }
            rows.push(self.create_row(resource, fields).await);
        }
        rows
    }
}

/// Each resource, with the field and the resource of its required parent.
pub const RESOURCES: [(&str, Option<(&str, &str)>); 14] = [
    ("people", None),
    ("preferences", Some(("personId", "people"))),
    ("preference-shares", Some(("personId", "people"))),
    ("date-events", None),
    ("gift-ideas", None),
    ("promises", None),
    ("wishlists", None),
    ("wish-items", Some(("wishlistId", "wishlists"))),
    ("goals", None),
    ("stages", Some(("goalId", "goals"))),
    ("tasks", None),
    ("goal-ideas", Some(("goalId", "goals"))),
    ("albums", None),
    ("photos", Some(("albumId", "albums"))),
];
