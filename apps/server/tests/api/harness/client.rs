use std::{ops::Deref, time::Duration};

use reqwest::{Method, RequestBuilder, redirect::Policy};
use serde_json::Value;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

/// An HTTP client that follows no redirects.
#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    pub base_url: String,
    pub access_token: Option<String>,
}

#[derive(Debug, PartialEq)]
pub struct ApiResponse {
    pub status: u16,
    /// `Null` for an empty body, and a string for a body that is not JSON.
    pub body: Value,
}

#[derive(Clone)]
pub struct TestUser {
    pub id: String,
    pub refresh_token: String,
    pub client: Client,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        let builder = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .redirect(Policy::none())
            .timeout(REQUEST_TIMEOUT)
            // An idle connection would delay the server's graceful shutdown.
            .pool_max_idle_per_host(0);
        Self {
            http: builder.build().unwrap(),
            base_url: base_url.to_owned(),
            access_token: None,
        }
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        Self {
            access_token: Some(access_token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.access_token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let status = response.status().as_u16();
    let text = response.text().await.unwrap();
    let body = match text.as_str() {
        "" => Value::Null,
        json => serde_json::from_str(json).unwrap_or_else(|_| json.into()),
    };
    ApiResponse { status, body }
}

impl ApiResponse {
    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, status: u16) -> Value {
        assert_eq!(self.status, status, "body: {}", self.body);
        self.body
    }

    /// Asserts the status and the error code, and returns the body.
    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> Value {
        let body = self.expect_status(status);
        assert_eq!(body["code"], code);
        body
    }
}

impl TestUser {
    pub fn from_session(base_url: &str, session: &Value) -> Self {
        Self {
            id: get_string(&session["user"], "id"),
            refresh_token: get_string(session, "refreshToken"),
            client: Client::new(base_url).with_token(&get_string(session, "accessToken")),
        }
    }
}

impl Deref for TestUser {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

#[track_caller]
pub fn get_string(object: &Value, field: &str) -> String {
    object[field]
        .as_str()
        .unwrap_or_else(|| panic!("{field} is not a string in {object}"))
        .to_owned()
}
