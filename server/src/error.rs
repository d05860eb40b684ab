use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::is_outage;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every failure of a request. The `Display` text is the `message` of the response body.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("the bearer token is missing, invalid or revoked")]
    Unauthorized,
    #[error("code does not match the latest code sent to this email address")]
    InvalidCode,
    #[error("this email address has no active code; request a new one")]
    CodeExpired,
    /// Holds the kind of resource, such as `photo`.
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("the route does not support this method")]
    MethodNotAllowed,
    #[error("the request timed out")]
    RequestTimeout,
    #[error("{0}")]
    Conflict(String),
    #[error("the history that checkpoint covers is lost; resend every record without a checkpoint")]
    HistoryLost,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("{0}")]
    UnsupportedMediaType(String),
    #[error("too many requests; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("the National Weather Service does not cover this point")]
    OutsideCoverage,
    #[error("the National Weather Service returned no usable data")]
    WeatherUnavailable,
    #[error("the species model of this category is not installed or cannot be loaded")]
    ModelUnavailable,
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("the mail server did not accept the message")]
    MailUnavailable,
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    /// Converts the rejection of an axum extractor.
    pub fn from_rejection(status: StatusCode, message: String) -> Self {
        match status {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge(message),
            StatusCode::UNSUPPORTED_MEDIA_TYPE => Self::UnsupportedMediaType(message),
            _ => Self::InvalidRequest(message),
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        use StatusCode as Status;
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, "invalid_request"),
            Self::Unauthorized => (Status::UNAUTHORIZED, "unauthorized"),
            Self::InvalidCode => (Status::UNAUTHORIZED, "invalid_code"),
            Self::CodeExpired => (Status::UNAUTHORIZED, "code_expired"),
            Self::NotFound(_) => (Status::NOT_FOUND, "not_found"),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, "method_not_allowed"),
            Self::RequestTimeout => (Status::REQUEST_TIMEOUT, "request_timeout"),
            Self::Conflict(_) => (Status::CONFLICT, "conflict"),
            Self::HistoryLost => (Status::CONFLICT, "history_lost"),
            Self::PayloadTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, "payload_too_large"),
            Self::UnsupportedMediaType(_) => {
                (Status::UNSUPPORTED_MEDIA_TYPE, "unsupported_media_type")
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, "rate_limited"),
            Self::OutsideCoverage => (Status::NOT_FOUND, "outside_coverage"),
            Self::WeatherUnavailable => (Status::SERVICE_UNAVAILABLE, "weather_unavailable"),
            Self::ModelUnavailable => (Status::SERVICE_UNAVAILABLE, "model_unavailable"),
            Self::DatabaseUnavailable(_) => (Status::SERVICE_UNAVAILABLE, "database_unavailable"),
            Self::MailUnavailable => (Status::SERVICE_UNAVAILABLE, "mail_unavailable"),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_outage(&error) {
            Self::DatabaseUnavailable(error)
        } else {
            Self::Internal(error.into())
        }
    }
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    error: ErrorDetail,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorDetail {
    /// A stable identifier, such as `rate_limited`.
    code: &'static str,
    /// A description for developers.
    message: String,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        let error = ErrorDetail { code, message };
        let mut response = (status, Json(ErrorResponse { error })).into_response();
        let headers = response.headers_mut();
        match self {
            Self::Unauthorized => {
                headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
            }
            Self::RateLimited {
                retry_after_seconds,
            } => {
                headers.insert(header::RETRY_AFTER, retry_after_seconds.into());
            }
            Self::DatabaseUnavailable(error) => tracing::error!("database unavailable: {error}"),
            Self::Internal(error) => tracing::error!("internal error: {error:#}"),
            _ => {}
        }
        response
    }
}
