use std::io::Cursor;

use anyhow::Context;
use axum::body::Bytes;
use axum::extract::{FromRequest, Multipart, Request};
use image::{ImageFormat, ImageReader};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const MAX_SIDE_PIXELS: u32 = 4096;
/// The file, plus room for the `id` field and the multipart headers.
pub const MAX_UPLOAD_BODY_BYTES: usize = MAX_FILE_BYTES + 16 * 1024;

#[derive(ToSchema)]
pub struct PhotoUpload {
    /// The id of the photo's record.
    pub id: Uuid,
    /// A JPEG of at most 10 MiB and 4,096 px a side.
    #[schema(value_type = String, format = Binary, content_media_type = "image/jpeg")]
    file: Bytes,
}

impl FromRequest<AppState> for PhotoUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state).await?;
        let (mut id, mut file) = (None, None);
        while let Some(field) = multipart.next_field().await? {
            match field.name() {
                Some("id") => id = field.text().await?.parse().ok(),
                Some("file") => file = Some(field.bytes().await?),
                _ => {}
            }
        }
        let create_error = |message: &str| ApiError::InvalidRequest(message.into());
        Ok(Self {
            id: id.ok_or_else(|| create_error("field id is missing or is not a UUID"))?,
            file: file.ok_or_else(|| create_error("field file is missing"))?,
        })
    }
}

/// Stores the file durably. A repeated upload rewrites it, which also repairs a lost file.
pub async fn store_upload(
    state: &AppState,
    account_id: Uuid,
    upload: PhotoUpload,
) -> ApiResult<()> {
    let storage = state.photo_storage.clone();
    let (temporary_file, sha256) = spawn_blocking(move || -> ApiResult<_> {
        validate_jpeg(&upload.file)?;
        let sha256 = hex::encode(Sha256::digest(&upload.file));
        Ok((storage.write_temporary_file(&upload.file)?, sha256))
    })
    .await
    .context("the upload task panicked")??;

    // Until the commit, the row's locks exclude the cleanup job and the account's deletion.
    let mut transaction = state.pool.begin().await?;
    upsert_file_row(&mut transaction, account_id, upload.id, &sha256).await?;
    state
        .photo_storage
        .persist_file(temporary_file, account_id, upload.id)
        .await?;
    Ok(transaction.commit().await?)
}

/// Reads only the headers.
fn validate_jpeg(bytes: &[u8]) -> ApiResult<()> {
    if bytes.len() > MAX_FILE_BYTES {
        return Err(ApiError::PayloadTooLarge(format!(
            "file has {} bytes; the maximum is {MAX_FILE_BYTES}",
            bytes.len()
        )));
    }
    let (width, height) = ImageReader::with_format(Cursor::new(bytes), ImageFormat::Jpeg)
        .into_dimensions()
        .map_err(|_| ApiError::UnsupportedMediaType("file is not a JPEG".into()))?;
    if width.max(height) > MAX_SIDE_PIXELS {
        return Err(ApiError::PayloadTooLarge(format!(
            "file is {width} × {height} px; the maximum is {MAX_SIDE_PIXELS} px a side"
        )));
    }
    Ok(())
}

/// Fails with `Conflict` if an earlier upload or the photo's record has another `sha256`.
async fn upsert_file_row(
    connection: &mut PgConnection,
    account_id: Uuid,
    photo_id: Uuid,
    sha256: &str,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO photo_files (account_id, id, sha256)
         SELECT $1, $2, $3
         WHERE NOT EXISTS (
             SELECT FROM records WHERE account_id = $1 AND id = $2 AND content->>'sha256' <> $3
         )
         ON CONFLICT (account_id, id) DO UPDATE SET uploaded_at = now()
         WHERE photo_files.sha256 = excluded.sha256",
        account_id,
        photo_id,
        sha256,
    )
    .execute(connection)
    .await;
    match result {
        Ok(result) if result.rows_affected() == 1 => Ok(()),
        Ok(_) => Err(ApiError::Conflict(format!(
            "photo {photo_id} exists with different bytes"
        ))),
        // The account was deleted during the upload.
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            Err(ApiError::Unauthorized)
        }
        Err(error) => Err(error.into()),
    }
}
