use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::watch;
use uuid::Uuid;

/// The payload of a notification is the id of the account that changed.
const CHANGE_CHANNEL: &str = "account_changes";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Makes the account's WebSockets, on every server instance, read their session and cursor again.
/// It runs in the background. Call it after the commit: inside a transaction, NOTIFY holds a global
/// lock during the disk flush, which would serialize all accounts.
pub fn notify_change(pool: PgPool, account_id: Uuid) {
    tokio::spawn(async move {
        let query = sqlx::query!(
            "SELECT pg_notify($1, $2)",
            CHANGE_CHANNEL,
            account_id.to_string()
        );
        if let Err(error) = query.execute(&pool).await {
            tracing::warn!(%error, "cannot send a change notification");
        }
    });
}

/// Forwards PostgreSQL's change notifications to this instance's WebSockets.
#[derive(Clone, Default)]
pub struct ChangeNotifier {
    senders: Arc<Mutex<HashMap<Uuid, watch::Sender<()>>>>,
}

impl ChangeNotifier {
    pub async fn start(pool: &PgPool) -> sqlx::Result<Self> {
        let mut listener = PgListener::connect_with(pool).await?;
        listener.listen(CHANGE_CHANNEL).await?;
        let notifier = Self::default();
        tokio::spawn(notifier.clone().forward_notifications(listener));
        Ok(notifier)
    }

    pub(super) fn subscribe(&self, account_id: Uuid) -> Subscription {
        let receiver = self
            .lock_senders()
            .entry(account_id)
            .or_default()
            .subscribe();
        Subscription {
            notifier: self.clone(),
            account_id,
            receiver,
        }
    }

    async fn forward_notifications(self, mut listener: PgListener) {
        loop {
            match listener.try_recv().await {
                Ok(Some(notification)) => {
                    if let Ok(account_id) = notification.payload().parse()
                        && let Some(sender) = self.lock_senders().get(&account_id)
                    {
                        sender.send_replace(());
                    }
                }
                // The listener reconnected, and may have missed a notification for any account.
                Ok(None) => self
                    .lock_senders()
                    .values()
                    .for_each(|sender| sender.send_replace(())),
                Err(sqlx::Error::PoolClosed) => return,
                Err(error) => {
                    tracing::warn!(%error, "cannot listen for changes");
                    tokio::time::sleep(RECONNECT_DELAY).await;
                }
            }
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription {
    notifier: ChangeNotifier,
    account_id: Uuid,
    receiver: watch::Receiver<()>,
}

impl Subscription {
    pub async fn wait_for_change(&mut self) {
        self.receiver
            .changed()
            .await
            .expect("a sender outlives its subscriptions");
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut senders = self.notifier.lock_senders();
        if senders[&self.account_id].receiver_count() == 1 {
            senders.remove(&self.account_id);
        }
    }
}
