//! Sign-in with an emailed code, and the sessions that it creates.

mod codes;
mod email_address;
mod keys;
mod mailer;
pub mod routes;
mod session;

pub use keys::AuthKeys;
pub use mailer::Mailer;
pub use session::Session;
