use std::time::Duration;

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::read_photo_file;
use super::upload::{PhotoUpload, store_upload};
use crate::auth::Session;
use crate::error::{ApiResult, ErrorResponse};
use crate::extract::{Json, Path};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const UPLOADS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "photo_uploads_per_account",
    max_requests: 3000,
    window: Duration::from_hours(1),
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoUploadResponse {
    id: Uuid,
    /// The download path, relative to the server's base URL.
    remote_url: String,
}

#[derive(Serialize, ToSchema)]
pub struct PhotoListResponse {
    ids: Vec<Uuid>,
}

/// Lists the photos whose files the server has, so that a device can upload a lost one again.
#[utoipa::path(
    get,
    path = "/sync/photos",
    tag = "sync",
    security(("bearer" = [])),
    responses(
        (status = 200, description = "The ids, in no order.", body = PhotoListResponse),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
    ),
)]
pub async fn list_photos(
    State(state): State<AppState>,
    Session { account_id, .. }: Session,
) -> ApiResult<Json<PhotoListResponse>> {
    // The database and PHOTO_DIR are restored separately, so a photo needs its row and its file.
    let ids = sqlx::query_scalar!(
        "SELECT id FROM photo_files WHERE account_id = $1",
        account_id
    )
    .fetch_all(&state.pool)
    .await?;
    let ids = state
        .photo_storage
        .filter_stored_ids(account_id, ids)
        .await?;
    Ok(Json(PhotoListResponse { ids }))
}

/// Stores a photo's file. Repeating an upload changes nothing.
#[utoipa::path(
    post,
    path = "/photos",
    tag = "photos",
    security(("bearer" = [])),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "The file is on disk.", body = PhotoUploadResponse),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
        (status = 409, description = "`conflict`: the id has different bytes", body = ErrorResponse),
        (status = 413, description = "`payload_too_large`", body = ErrorResponse),
        (status = 415, description = "`unsupported_media_type`", body = ErrorResponse),
        (status = 429, description = "`rate_limited`, with `Retry-After`", body = ErrorResponse),
    ),
)]
pub async fn upload_photo(
    State(state): State<AppState>,
    session: Session,
    upload: PhotoUpload,
) -> ApiResult<Json<PhotoUploadResponse>> {
    let id = upload.id;
    UPLOADS_PER_ACCOUNT
        .count_request(&state.pool, session.account_id)
        .await?;
    store_upload(&state, session.account_id, upload).await?;
    let remote_url = format!("/photos/{id}");
    Ok(Json(PhotoUploadResponse { id, remote_url }))
}

/// Returns a photo's file to its owner.
#[utoipa::path(
    get,
    path = "/photos/{id}",
    tag = "photos",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The JPEG.", content_type = "image/jpeg"),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
        (status = 404, description = "`not_found`", body = ErrorResponse),
    ),
)]
pub async fn download_photo(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let bytes = read_photo_file(&state, session.account_id, id).await?;
    Ok(([(header::CONTENT_TYPE, "image/jpeg")], bytes))
}
