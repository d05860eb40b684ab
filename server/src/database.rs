use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgDatabaseError, PgPoolOptions, PgSeverity};
use sqlx::{Connection, PgConnection, PgPool};

const MAX_CONNECTIONS: u32 = 16;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A connection that was used more recently than this is acquired without a round trip to test it.
const MAX_UNTESTED_IDLE_DURATION: Duration = Duration::from_secs(1);

/// Applies the pending migrations and returns the connection pool.
pub async fn connect_database(database_url: &str) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = database_url.parse().context("DATABASE_URL is invalid")?;

    // A single connection fails with its cause, whereas a pool reports only a timeout.
    let mut connection = PgConnection::connect_with(&options)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_DURATION {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options))
}

/// Whether `error` means that the database is unreachable or overloaded, so that a retry may succeed.
pub fn is_outage(error: &sqlx::Error) -> bool {
    // Connection exception, transaction rollback, insufficient resources, operator intervention.
    const SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => {
            let error: &PgDatabaseError = error.downcast_ref();
            error.severity() == PgSeverity::Fatal
                || SQLSTATE_CLASSES
                    .iter()
                    .any(|class| error.code().starts_with(class))
        }
        _ => false,
    }
}

/// Disables the triggers that guard locked records, until the transaction ends.
pub async fn override_record_locks(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("SET LOCAL emberlog.lock_override = 'on'")
        .execute(connection)
        .await?;
    Ok(())
}
