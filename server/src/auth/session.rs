use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use sqlx::PgPool;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Longer than the gap between two burn seasons.
const SESSION_LIFETIME_DAYS: i32 = 400;

/// A signed-in device. As an extractor, it requires a bearer token whose session still exists.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
}

impl Session {
    pub async fn from_token(state: &AppState, token: &str) -> ApiResult<Self> {
        let session = state
            .auth_keys
            .decode_token(token)
            .ok_or(ApiError::Unauthorized)?;
        let is_active = sqlx::query_scalar!(
            r#"SELECT EXISTS (
                   SELECT FROM sessions WHERE id = $1 AND account_id = $2 AND expires_at > now()
               ) AS "is_active!""#,
            session.id,
            session.account_id,
        )
        .fetch_one(&state.pool)
        .await?;
        is_active.then_some(session).ok_or(ApiError::Unauthorized)
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let authorization: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
        Self::from_token(state, authorization.token()).await
    }
}

/// Returns the token of the new session.
pub async fn create_session(state: &AppState, account_id: Uuid) -> ApiResult<String> {
    let row = sqlx::query!(
        "INSERT INTO sessions (account_id, expires_at)
         VALUES ($1, now() + make_interval(days => $2))
         RETURNING id, expires_at",
        account_id,
        SESSION_LIFETIME_DAYS,
    )
    .fetch_one(&state.pool)
    .await?;
    let session = Session {
        id: row.id,
        account_id,
    };
    Ok(state.auth_keys.encode_token(session, row.expires_at)?)
}

pub async fn delete_session(pool: &PgPool, session: Session) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(pool)
        .await?;
    Ok(())
}
