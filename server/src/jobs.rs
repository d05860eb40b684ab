//! Periodic maintenance. Every job is idempotent, and several instances may run it at once.

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

pub use crate::photos::cleanup::remove_unused_photo_files;
pub use crate::records::purge::purge_deleted_records;
use crate::state::AppState;

pub(crate) async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    // A schedule starts with seconds.
    let jobs = [
        start_job("expiry", "0 */10 * * * *", state, delete_expired_rows)?,
        start_job("purge", "0 15 * * * *", state, purge_deleted_records)?,
        start_job(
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

/// Runs the job once now, and returns it for its later runs.
fn start_job<JobFuture: Future<Output = anyhow::Result<()>> + Send + 'static>(
    name: &'static str,
    schedule: &str,
    state: &AppState,
    run_job: fn(AppState) -> JobFuture,
) -> Result<Job, JobSchedulerError> {
    let state = state.clone();
    let run_logged_job = move || {
        let job_future = run_job(state.clone());
        Box::pin(async move {
            if let Err(error) = job_future.await {
                tracing::error!("the {name} job failed: {error:#}");
            }
        })
    };
    tokio::spawn(run_logged_job());
    Job::new_async(schedule, move |_, _| run_logged_job())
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
