use reqwest::{Method, Response};
use serde_json::{Value, json};

use crate::harness::*;

/// Sam's shared wishlist with one item, which is splittable and costs 20000 EUR minor units.
pub struct SharedList {
    pub owner: TestUser,
    pub list: TestRow,
    pub item: TestRow,
    pub page_path: String,
    pub api_path: String,
    pub server: TestServer,
}

impl SharedList {
    pub async fn create() -> Self {
        let (server, owner) = TestServer::start_signed_in().await;
        let profile = json!({ "displayName": "Sam" });
        owner.patch("/v1/account", profile).await.expect_status(200);
        let list = json!({ "sharingEnabled": true });
        let list = owner.create_row("wishlists", list).await;
        let item =
            json!({ "wishlistId": list.id, "price": 20000, "currency": "EUR", "splittable": true });
        let token = get_string(&list.body, "shareToken");
        Self {
            item: owner.create_row("wish-items", item).await,
            page_path: format!("/w/{token}"),
            api_path: format!("/v1/guest/wishlists/{token}"),
            owner,
            list,
            server,
        }
    }

    pub async fn add_item(&self, fields: Value) -> TestRow {
        let fields = merge_fields(json!({ "wishlistId": self.list.id }), fields);
        self.owner.create_row("wish-items", fields).await
    }

    /// Rewrites the item as it was created, except for `fields`.
    pub async fn update_item(&self, fields: Value) -> Value {
        let response = self.owner.update_row(&self.item, fields).await;
        response.expect_status(200)
    }

    pub async fn set_sharing(&self, is_enabled: bool) {
        let fields = json!({ "sharingEnabled": is_enabled });
        let response = self.owner.update_row(&self.list, fields).await;
        response.expect_status(200);
    }

    pub fn get_action_path(&self, action: &str) -> String {
        format!("{}/items/{}/{action}", self.api_path, self.item.id)
    }

    pub async fn post_reservation(&self, fields: Value) -> ApiResponse {
        let body = merge_fields(json!({ "guestName": "Gran" }), fields);
        let path = self.get_action_path("reservations");
        self.server.anonymous.post(&path, body).await
    }

    pub async fn post_pledge(&self, fields: Value) -> ApiResponse {
        let body = merge_fields(json!({ "guestName": "Nina" }), fields);
        let path = self.get_action_path("pledges");
        self.server.anonymous.post(&path, body).await
    }

    /// Returns the cancel token.
    pub async fn reserve_item(&self) -> String {
        get_cancel_token(self.post_reservation(json!({})).await)
    }

    /// Returns the cancel token.
    pub async fn pledge_amount(&self, amount: i64) -> String {
        get_cancel_token(self.post_pledge(json!({ "amount": amount })).await)
    }

    pub async fn cancel_reservation(&self, cancel_token: &str) {
        let body = json!({ "cancelToken": cancel_token });
        let response = self.server.anonymous.post("/v1/guest/cancellations", body);
        response.await.expect_status(204);
    }

    pub async fn get_items(&self) -> Value {
        let response = self.server.anonymous.get(&self.api_path).await;
        response.expect_status(200)["items"].take()
    }

    /// Returns the first item's `[status, remainingAmount]`.
    pub async fn get_status(&self) -> Value {
        let items = self.get_items().await;
        json!([items[0]["status"], items[0]["remainingAmount"]])
    }

    pub async fn get_reservation(&self, cancel_token: &str) -> Value {
        let path = format!("/v1/guest/reservations/{cancel_token}");
        self.server.anonymous.get(&path).await.expect_status(200)
    }

    pub async fn get_list_html(&self) -> String {
        get_html(&self.server, &self.page_path, 200).await
    }

    pub async fn get_reservation_html(&self, cancel_token: &str) -> String {
        get_html(&self.server, &format!("/r/{cancel_token}"), 200).await
    }

    /// Submits the item's `reserve` or `pledge` form.
    pub async fn submit_form(&self, action: &str, fields: &[(&str, &str)]) -> Response {
        let path = format!("{}/items/{}/{action}", self.page_path, self.item.id);
        let request = self.server.anonymous.build_request(Method::POST, &path);
        request.form(fields).send().await.unwrap()
    }
}

#[track_caller]
pub fn get_cancel_token(response: ApiResponse) -> String {
    get_string(&response.expect_status(200), "cancelToken")
}

pub async fn get_html(server: &TestServer, path: &str, expected_status: u16) -> String {
    let request = server.anonymous.build_request(Method::GET, path);
    let response = send_request(request.header("accept", "text/html")).await;
    let body = response.expect_status(expected_status);
    body.as_str().unwrap().to_owned()
}

#[track_caller]
pub fn assert_contains(text: &str, expected: &str) {
    assert!(text.contains(expected), "{expected:?} is not in {text}");
}

#[track_caller]
pub fn assert_omits(text: &str, unexpected: &str) {
    assert!(!text.contains(unexpected), "{unexpected:?} is in {text}");
}
