use std::fmt::Display;
use std::time::Duration;

use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult};

/// A fixed-window rate limit. Its counters are rows, so all server instances share them.
pub struct RateLimit {
    /// Separates this limit's counters from those of other limits with the same key.
    pub name: &'static str,
    pub max_requests: u32,
    pub window: Duration,
}

impl RateLimit {
    /// Counts one request for `key`, and fails with `RateLimited` if it exceeds `max_requests`.
    pub async fn count_request(
        &self,
        executor: impl PgExecutor<'_>,
        key: impl Display,
    ) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limits AS stored (key, request_count, expires_at)
               VALUES ($1, 1, now() + make_interval(secs => $2))
               ON CONFLICT (key) DO UPDATE SET
                   request_count = CASE WHEN stored.expires_at > now()
                       THEN stored.request_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN stored.expires_at > now()
                       THEN stored.expires_at ELSE excluded.expires_at END
               RETURNING request_count,
                   ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!""#,
            self.format_row_key(key),
            self.window.as_secs_f64(),
        )
        .fetch_one(executor)
        .await?;

        if counter.request_count > i64::from(self.max_requests) {
            return Err(ApiError::RateLimited {
                retry_after_seconds: counter.remaining_seconds.unsigned_abs(),
            });
        }
        Ok(())
    }

    pub async fn reset_count(
        &self,
        executor: impl PgExecutor<'_>,
        key: impl Display,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE key = $1",
            self.format_row_key(key)
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    fn format_row_key(&self, key: impl Display) -> String {
        format!("{}:{key}", self.name)
    }
}
