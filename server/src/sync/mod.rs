//! Push, pull and change events. The server decides every conflict.

mod batch;
mod burn_details;
mod change;
mod checkpoint;
mod conflict;
mod cursor;
pub mod events;
mod notifier;
pub mod pull;
pub mod push;
mod push_result;
mod store;
mod version;

pub use cursor::{Cursor, lock_account, store_cursor};
pub use notifier::{ChangeNotifier, notify_change};
