use std::sync::{
    Mutex,
    atomic::{AtomicBool, Ordering},
};

use async_trait::async_trait;
use keepdear_server::mail::{Mail, Mailer};

#[derive(Default)]
pub struct RecordingMailer {
    mails: Mutex<Vec<Mail>>,
    /// Simulates an SMTP outage while true.
    pub is_failing: AtomicBool,
}

impl RecordingMailer {
    /// Returns the mails to `recipient`, oldest first.
    pub fn get_mails(&self, recipient: &str) -> Vec<Mail> {
        let mails = self.mails.lock().unwrap();
        mails
            .iter()
            .filter(|mail| mail.to == recipient)
            .cloned()
            .collect()
    }

    /// Returns the 6-digit code of the latest mail to `recipient`.
    pub fn get_code(&self, recipient: &str) -> String {
        self.get_mails(recipient).pop().unwrap().subject[..6].to_owned()
    }
}

#[async_trait]
impl Mailer for RecordingMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::SeqCst), "simulated outage");
        self.mails.lock().unwrap().push(mail);
        Ok(())
    }
}
