use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::codes::{issue_code, redeem_code};
use super::email_address::parse_email_address;
use super::session::{Session, create_session, delete_session};
use crate::account::{User, find_or_create_account};
use crate::error::{ApiResult, ErrorResponse};
use crate::extract::{ClientIp, Json};
use crate::state::AppState;
use crate::sync::notify_change;

#[derive(Deserialize, ToSchema)]
pub struct RequestCodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyCodeRequest {
    email: String,
    /// Six digits. Other characters, such as spaces, are ignored.
    code: String,
}

#[derive(Serialize, ToSchema)]
pub struct VerifyCodeResponse {
    token: String,
    user: User,
}

/// Emails a sign-in code.
#[utoipa::path(
    post,
    path = "/auth/request-code",
    tag = "auth",
    request_body = RequestCodeRequest,
    responses(
        (status = 204, description = "The code was sent, whether or not the account exists."),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 429, description = "`rate_limited`, with `Retry-After`", body = ErrorResponse),
        (status = 503, description = "`mail_unavailable`", body = ErrorResponse),
    ),
)]
pub async fn request_code(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    Json(request): Json<RequestCodeRequest>,
) -> ApiResult<StatusCode> {
    let email = parse_email_address(&request.email)?;
    let code = issue_code(&state, email.as_ref(), client_ip).await?;
    state.mailer.send_code(email, &code).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges a code for a session token. The first sign-in creates the account.
#[utoipa::path(
    post,
    path = "/auth/verify",
    tag = "auth",
    request_body = VerifyCodeRequest,
    responses(
        (status = 200, description = "The new session.", body = VerifyCodeResponse),
        (status = 401, description = "`invalid_code` or `code_expired`", body = ErrorResponse),
        (status = 429, description = "`rate_limited`, with `Retry-After`", body = ErrorResponse),
    ),
)]
pub async fn verify_code(
    State(state): State<AppState>,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<Json<VerifyCodeResponse>> {
    let email = parse_email_address(&request.email)?;
    let code: String = request.code.chars().filter(char::is_ascii_digit).collect();
    redeem_code(&state, email.as_ref(), &code).await?;
    let user = find_or_create_account(&state.pool, email.as_ref()).await?;
    let token = create_session(&state, user.id).await?;
    Ok(Json(VerifyCodeResponse { token, user }))
}

/// Revokes the token of this request.
#[utoipa::path(
    post,
    path = "/auth/sign-out",
    tag = "auth",
    security(("bearer" = [])),
    responses(
        (status = 204, description = "The session was deleted."),
        (status = 401, description = "`unauthorized`", body = ErrorResponse),
    ),
)]
pub async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    delete_session(&state.pool, session).await?;
    notify_change(state.pool, session.account_id);
    Ok(StatusCode::NO_CONTENT)
}
