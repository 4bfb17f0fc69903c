//! Outgoing plain-text mail.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use serde::Serialize;

use crate::config::Environment;

/// Shorter than the app's 15 s request timeout, so that the app receives `mail_unavailable`.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Debug, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The error is logged, so it must not contain the recipient or the text.
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let url: String = environment.parse_required("SMTP_URL")?;
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(&url).context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: environment.parse_required("MAIL_FROM")?,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await;
        match result.context("SMTP delivery timed out")? {
            Ok(_) => Ok(()),
            // A relay's reply text usually quotes the recipient.
            Err(error) => match error.status() {
                Some(status) => anyhow::bail!("SMTP relay replied with status {status}"),
                None => Err(error.into()),
            },
        }
    }
}
