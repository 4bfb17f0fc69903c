//! Settings from environment variables, validated once at start-up.

use std::{collections::HashMap, fmt::Display, net::IpAddr, num::NonZero, str::FromStr};

use anyhow::{Context, anyhow, bail, ensure};
use ipnet::IpNet;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_POOL_SIZE: u32 = 8;

/// Environment variables by name. An empty value counts as unset.
pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(variables.collect())
    }

    pub fn parse_optional<T: FromStr<Err: Display>>(
        &self,
        name: &str,
    ) -> anyhow::Result<Option<T>> {
        let value = self.0.get(name).filter(|value| !value.is_empty());
        value
            .map(|value| {
                value
                    .parse()
                    .map_err(|error| anyhow!("{name} is invalid: {error}"))
            })
            .transpose()
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }
}

/// Every setting except `SMTP_URL` and `MAIL_FROM`, which belong to [`crate::mail::SmtpMailer`].
pub struct Config {
    pub database: PgConnectOptions,
    /// Maximum number of database connections per worker.
    pub pool_size: u32,
    pub worker_count: NonZero<usize>,
    pub bind_address: String,
    /// Base of shared links, without a trailing slash.
    pub public_url: String,
    pub jwt_secret: String,
    pub storage_url: Url,
    /// The `AWS_*` variables, with lowercase names.
    pub storage_options: Vec<(String, String)>,
    pub apple_client_id: Option<String>,
    pub ios_app_id: Option<String>,
    pub android_app: Option<AndroidApp>,
    pub trusted_proxies: Vec<IpNet>,
}

pub struct AndroidApp {
    pub package: String,
    /// SHA-256 fingerprints of the signing certificates.
    pub certificate_fingerprints: Vec<String>,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            database: environment.parse_required("DATABASE_URL")?,
            pool_size: environment
                .parse_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZero::get),
            worker_count: environment
                .parse_optional("WORKER_COUNT")?
                .unwrap_or(std::thread::available_parallelism()?),
            bind_address: environment.parse_required("BIND_ADDRESS")?,
            public_url: parse_public_url(environment)?,
            jwt_secret: parse_jwt_secret(environment)?,
            storage_url: parse_storage_url(environment)?,
            storage_options: (environment.0.iter())
                .filter(|(name, _)| name.starts_with("AWS_"))
                .map(|(name, value)| (name.to_lowercase(), value.clone()))
                .collect(),
            apple_client_id: environment.parse_optional("APPLE_CLIENT_ID")?,
            ios_app_id: environment.parse_optional("IOS_APP_ID")?,
            android_app: parse_android_app(environment)?,
            trusted_proxies: parse_trusted_proxies(environment)?,
        })
    }
}

fn parse_public_url(environment: &Environment) -> anyhow::Result<String> {
    let url: Url = environment.parse_required("PUBLIC_URL")?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "PUBLIC_URL must be an http or https URL"
    );
    Ok(url.as_str().trim_end_matches('/').to_owned())
}

fn parse_jwt_secret(environment: &Environment) -> anyhow::Result<String> {
    let secret: String = environment.parse_required("JWT_SECRET")?;
    ensure!(
        secret.len() >= MIN_JWT_SECRET_BYTES,
        "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes long"
    );
    Ok(secret)
}

fn parse_storage_url(environment: &Environment) -> anyhow::Result<Url> {
    let url: Url = environment.parse_required("STORAGE_URL")?;
    match url.scheme() {
        "file" => {}
        // Without explicit keys, the S3 client would query the cloud metadata address.
        "s3" => {
            environment.parse_required::<String>("AWS_ACCESS_KEY_ID")?;
            environment.parse_required::<String>("AWS_SECRET_ACCESS_KEY")?;
        }
        _ => bail!("STORAGE_URL must start with file:/// or s3://"),
    }
    Ok(url)
}

fn parse_android_app(environment: &Environment) -> anyhow::Result<Option<AndroidApp>> {
    let package = environment.parse_optional("ANDROID_PACKAGE")?;
    let certificate_fingerprints = parse_list(environment, "ANDROID_CERT_SHA256")?;
    ensure!(
        package.is_none() == certificate_fingerprints.is_empty(),
        "ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together"
    );
    Ok(package.map(|package| AndroidApp {
        package,
        certificate_fingerprints,
    }))
}

fn parse_trusted_proxies(environment: &Environment) -> anyhow::Result<Vec<IpNet>> {
    let parse_network = |entry: &String| {
        (entry
            .parse()
            .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from)))
        .map_err(|_| anyhow!("TRUSTED_PROXIES entry {entry} is not an IP address or a CIDR range"))
    };
    parse_list(environment, "TRUSTED_PROXIES")?
        .iter()
        .map(parse_network)
        .collect()
}

fn parse_list(environment: &Environment, name: &str) -> anyhow::Result<Vec<String>> {
    let list: Option<String> = environment.parse_optional(name)?;
    let entries = list.iter().flat_map(|list| list.split(','));
    Ok(entries.map(|entry| entry.trim().to_owned()).collect())
}
