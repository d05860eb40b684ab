use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;

use crate::error::{ApiResult, ErrorResponse};
use crate::extract::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct HealthResponse {
    status: &'static str,
}

/// Checks that the server can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    responses(
        (status = 200, description = "The database is reachable.", body = HealthResponse),
        (status = 503, description = "`database_unavailable`", body = ErrorResponse),
    ),
)]
pub async fn check_health(State(state): State<AppState>) -> ApiResult<Json<HealthResponse>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
