//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use std::{
    fmt::{self, Display},
    future::{Ready, ready},
    net::{IpAddr, Ipv6Addr},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web};
use anyhow::Context;
use ipnet::{IpNet, Ipv6Net};

use crate::{
    crypto::compute_hmac,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

pub struct RateLimit {
    /// Unique among all limits.
    pub name: &'static str,
    pub max_requests: i32,
    pub window_seconds: i32,
}

impl RateLimit {
    /// Counts one request by `subject`, and fails with `rate_limited` above the limit.
    ///
    /// A database error also refuses the request. This takes a pooled connection, so call it
    /// outside a transaction.
    pub async fn count_request(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        let key_parts = ["rate-limit", self.name, &subject.to_string()];
        let request_count = sqlx::query_scalar!(
            "INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
             VALUES ($1, 1, now() + $2::integer * interval '1 second')
             ON CONFLICT (key_hash) DO UPDATE SET
                 request_count = CASE WHEN stored.expires_at > now()
                                      THEN stored.request_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN stored.expires_at > now()
                                   THEN stored.expires_at ELSE excluded.expires_at END
             RETURNING request_count",
            compute_hmac(&state.config.jwt_secret, &key_parts),
            self.window_seconds,
        )
        .fetch_one(&state.pool)
        .await?;
        if request_count > self.max_requests {
            return Err(ErrorCode::RateLimited.into());
        }
        Ok(())
    }
}

/// The client's IP address as a rate-limit subject.
#[derive(Clone, Copy)]
pub struct ClientAddress(IpAddr);

impl Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.0 {
            IpAddr::V4(address) => address.fmt(formatter),
            IpAddr::V6(address) => get_subscriber_network(address).fmt(formatter),
        }
    }
}

/// One IPv6 subscriber controls a whole /64.
fn get_subscriber_network(address: Ipv6Addr) -> Ipv6Net {
    Ipv6Net::new_assert(address, 64).trunc()
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(get_client_address(request))
    }
}

fn get_client_address(request: &HttpRequest) -> ApiResult<ClientAddress> {
    let state = request
        .app_data::<web::Data<AppState>>()
        .context("AppState is not registered")?;
    let peer = request
        .peer_addr()
        .context("the request has no peer address")?;
    let forwarded_addresses: Vec<&str> = (request.headers().get_all(header::X_FORWARDED_FOR))
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .collect();
    let trusted_proxies = &state.config.trusted_proxies;
    Ok(ClientAddress(skip_trusted_proxies(
        peer.ip(),
        &forwarded_addresses,
        trusted_proxies,
    )))
}

/// Reads `X-Forwarded-For` from the right, because the client controls the entries on the left.
fn skip_trusted_proxies(peer: IpAddr, forwarded_addresses: &[&str], proxies: &[IpNet]) -> IpAddr {
    let mut client = peer.to_canonical();
    for entry in forwarded_addresses.iter().rev() {
        let is_trusted = proxies.iter().any(|network| network.contains(&client));
        match entry.trim().parse::<IpAddr>() {
            Ok(address) if is_trusted => client = address.to_canonical(),
            _ => break,
        }
    }
    client
}
