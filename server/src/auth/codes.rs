use std::net::IpAddr;
use std::time::Duration;

use crate::error::{ApiError, ApiResult};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

pub const CODE_LIFETIME_MINUTES: i32 = 10;
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

const REQUESTS_PER_IP: RateLimit = RateLimit {
    name: "code_requests_per_ip",
    max_requests: 300,
    window: Duration::from_hours(1),
};
const REQUESTS_PER_EMAIL: RateLimit = RateLimit {
    name: "code_requests_per_email",
    max_requests: 5,
    window: Duration::from_mins(15),
};
const ATTEMPTS_PER_EMAIL: RateLimit = RateLimit {
    name: "code_attempts_per_email",
    max_requests: 10,
    window: Duration::from_hours(1),
};

/// Generates a code for `email`. It replaces any earlier one.
pub async fn issue_code(state: &AppState, email: &str, client_ip: IpAddr) -> ApiResult<String> {
    let email_hash = state.auth_keys.hash_email(email);
    REQUESTS_PER_IP
        .count_request(&state.pool, client_ip)
        .await?;
    REQUESTS_PER_EMAIL
        .count_request(&state.pool, email_hash)
        .await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hmac, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email) DO UPDATE
         SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, attempt_count = 0",
        email,
        state.auth_keys.hash_code(email, &code),
        CODE_LIFETIME_MINUTES,
    )
    .execute(&state.pool)
    .await?;
    Ok(code)
}

/// Counts an attempt, and deletes the stored code if `code` matches it.
pub async fn redeem_code(state: &AppState, email: &str, code: &str) -> ApiResult<()> {
    let email_hash = state.auth_keys.hash_email(email);
    let mut transaction = state.pool.begin().await?;
    // The row lock serializes concurrent attempts.
    let code_hmac = sqlx::query_scalar!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND expires_at > now() AND attempt_count < $2
         RETURNING code_hmac",
        email,
        MAX_ATTEMPTS_PER_CODE,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::CodeExpired)?;
    ATTEMPTS_PER_EMAIL
        .count_request(&mut *transaction, &email_hash)
        .await?;

    if !state.auth_keys.is_matching_code(email, code, &code_hmac) {
        transaction.commit().await?;
        return Err(ApiError::InvalidCode);
    }
    sqlx::query!("DELETE FROM sign_in_codes WHERE email = $1", email)
        .execute(&mut *transaction)
        .await?;
    for limit in [REQUESTS_PER_EMAIL, ATTEMPTS_PER_EMAIL] {
        limit.reset_count(&mut *transaction, &email_hash).await?;
    }
    Ok(transaction.commit().await?)
}
