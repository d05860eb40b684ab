//! Periodic maintenance. Every job is idempotent, and several instances may run it at once.

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

pub use crate::photos::cleanup::remove_unused_photo_files;
pub use crate::records::purge::purge_deleted_records;
use crate::state::AppState;

pub(crate) async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    // A schedule starts with seconds.
    let jobs = [
        create_job("expiry", "0 */10 * * * *", state, delete_expired_rows)?,
        create_job("purge", "0 15 * * * *", state, purge_deleted_records)?,
        create_job(
            "photo cleanup",
            "0 25 * * * *",
            state,
            remove_unused_photo_files,
        )?,
    ];
    let scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_job<JobFuture: Future<Output = anyhow::Result<()>> + Send + 'static>(
    name: &'static str,
    schedule: &str,
    state: &AppState,
    run_job: fn(AppState) -> JobFuture,
) -> Result<Job, JobSchedulerError> {
    let state = state.clone();
    Job::new_async(schedule, move |_, _| {
        let job_future = run_job(state.clone());
        Box::pin(async move {
            if let Err(error) = job_future.await {
                tracing::error!("the {name} job failed: {error:#}");
            }
        })
    })
}

/// Deletes expired sign-in codes, sessions and rate limit counters.
pub async fn delete_expired_rows(state: AppState) -> anyhow::Result<()> {
    for query in [
        sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE expires_at <= now()"),
    ] {
        query.execute(&state.pool).await?;
    }
    Ok(())
}
