use std::time::Duration;

use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;

use super::codes::CODE_LIFETIME_MINUTES;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    pub(super) async fn send_code(&self, recipient: Address, code: &str) -> ApiResult<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .message_id(None)
            .subject(format!("{code} is your Emberlog sign-in code"))
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Your Emberlog sign-in code is {code}.\n\n\
                 It works once, within {CODE_LIFETIME_MINUTES} minutes.\n\
                 If you did not ask for it, you can ignore this email.\n"
            ))
            .map_err(|_| ApiError::InvalidRequest("email cannot be used as a recipient".into()))?;

        match timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => match error.status() {
                // The text of a reply may quote the recipient, so only its code is logged.
                Some(reply_code) => {
                    tracing::error!(%reply_code, "the mail server refused a message")
                }
                None => tracing::error!(%error, "cannot reach the mail server"),
            },
            Err(_) => tracing::error!("the mail server timed out"),
        }
        Err(ApiError::MailUnavailable)
    }
}
