use reqwest::{Method, header::HeaderMap};

use crate::harness::*;

async fn get_headers(server: &TestServer, path: &str) -> HeaderMap {
    let response = server.anonymous.build_request(Method::GET, path).send();
    response.await.unwrap().headers().clone()
}

#[tokio::test]
async fn successes_and_errors_forbid_caching_framing_and_sniffing() {
    let server = TestServer::start().await;
    for path in ["/health", "/v1/account", "/v1/unknown"] {
        let headers = get_headers(&server, path).await;

        assert_eq!(headers["Cache-Control"], "no-store");
        assert_eq!(
            headers["Content-Security-Policy"],
            "default-src 'none'; frame-ancestors 'none'"
        );
        assert_eq!(headers["Referrer-Policy"], "no-referrer");
        assert_eq!(headers["X-Content-Type-Options"], "nosniff");
    }
}

#[tokio::test]
async fn strict_transport_security_is_sent_only_for_an_https_public_url() {
    for (public_url, is_expected) in [("https://example.com", true), ("http://example.com", false)]
    {
        let server = TestServer::start_with(&[("PUBLIC_URL", public_url)], |_| {}).await;

        let headers = get_headers(&server, "/health").await;

        assert_eq!(
            headers.contains_key("Strict-Transport-Security"),
            is_expected
        );
    }
}
