use std::time::Duration;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{SpeciesCategory, SpeciesSuggestion};
use crate::auth::Session;
use crate::error::{ApiResult, ErrorResponse};
use crate::extract::Json;
use crate::photos::read_photo_file;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const IDENTIFICATIONS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "identifications_per_account",
    max_requests: 1000,
    window: Duration::from_hours(1),
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentifyRequest {
    /// An uploaded photo. Its record need not exist yet.
    photo_id: Uuid,
    /// Defaults to `plant`.
    category: Option<SpeciesCategory>,
}

#[derive(Serialize, ToSchema)]
pub struct IdentifyResponse {
    /// At most 3, best first.
    suggestions: Vec<SpeciesSuggestion>,
}

/// Suggests species for a photo, with the model of one category.
#[utoipa::path(
    post,
    path = "/identify",
    tag = "identify",
    security(("bearer" = [])),
    request_body = IdentifyRequest,
    responses(
        (status = 200, description = "The suggestions, possibly none.", body = IdentifyResponse),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
        (status = 404, description = "`not_found`: the photo is not uploaded", body = ErrorResponse),
        (status = 415, description = "`unsupported_media_type`: the JPEG is corrupt", body = ErrorResponse),
        (status = 429, description = "`rate_limited`, with `Retry-After`", body = ErrorResponse),
        (status = 503, description = "`model_unavailable`", body = ErrorResponse),
    ),
)]
pub async fn identify_species(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<IdentifyRequest>,
) -> ApiResult<Json<IdentifyResponse>> {
    IDENTIFICATIONS_PER_ACCOUNT
        .count_request(&state.pool, session.account_id)
        .await?;

    let category = request.category.unwrap_or_default();
    let read_jpeg = read_photo_file(&state, session.account_id, request.photo_id);
    let suggestions = state
        .identification
        .identify_photo(category, read_jpeg)
        .await?;
    Ok(Json(IdentifyResponse { suggestions }))
}
