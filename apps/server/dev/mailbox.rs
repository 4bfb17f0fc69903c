//! Prints mail to the console, and keeps recent mail for end-to-end tests.

use std::collections::VecDeque;

use actix_web::{get, web};
use async_trait::async_trait;
use keepdear_server::{
    mail::{Mail, Mailer},
    values::EmailAddress,
};
use serde::Deserialize;
use tokio::sync::Mutex;

const MAX_KEPT_MAILS: usize = 1000;

#[derive(Default)]
pub struct ConsoleMailer {
    newest_first: Mutex<VecDeque<Mail>>,
}

#[async_trait]
impl Mailer for ConsoleMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        println!(
            "\nTo: {}\nSubject: {}\n\n{}",
            mail.to, mail.subject, mail.body
        );
        let mut mails = self.newest_first.lock().await;
        mails.push_front(mail);
        mails.truncate(MAX_KEPT_MAILS);
        Ok(())
    }
}

#[derive(Deserialize)]
struct MailQuery {
    to: EmailAddress,
}

#[get("/dev/mail")]
pub async fn list_mails(
    mailer: web::Data<ConsoleMailer>,
    query: web::Query<MailQuery>,
) -> web::Json<Vec<Mail>> {
    let mails = mailer.newest_first.lock().await;
    web::Json(
        mails
            .iter()
            .filter(|mail| mail.to == *query.to)
            .cloned()
            .collect(),
    )
}
