use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::time::timeout;
use utoipa::ToSchema;

use super::Cursor;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
/// Shorter than the idle timeout of common proxies. It also bounds the delay of a change whose
/// notification was lost.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const MAX_MESSAGE_BYTES: usize = 4096;
const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

#[derive(Serialize, ToSchema)]
struct ChangeEvent {
    /// The account's latest cursor. A device whose own cursor differs should pull.
    cursor: Cursor,
}

/// Opens a WebSocket that reports changes to the account.
///
/// The client's first message is `{"token": "..."}`. The server answers with the current cursor,
/// and sends another after each change. It closes with code 4401 if the token is invalid or revoked.
#[utoipa::path(
    get,
    path = "/sync/events",
    tag = "sync",
    responses((status = 101, description = "Each text message is an event.", body = ChangeEvent)),
)]
pub async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket)))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let Err(error) = send_events(&state, &mut socket).await else {
        return;
    };
    let code = match error.downcast_ref() {
        Some(ApiError::Unauthorized) => UNAUTHORIZED_CLOSE_CODE,
        _ => close_code::AGAIN,
    };
    let frame = CloseFrame {
        code,
        reason: "".into(),
    };
    if let Err(error) = socket.send(Message::Close(Some(frame))).await {
        tracing::debug!(%error, "cannot close a WebSocket");
    }
}

/// Returns when the client disconnects.
async fn send_events(state: &AppState, socket: &mut WebSocket) -> anyhow::Result<()> {
    let Some(text) = timeout(AUTHENTICATION_TIMEOUT, receive_text(socket)).await? else {
        return Ok(());
    };
    let AuthenticationMessage { token } =
        serde_json::from_str(&text).map_err(|_| ApiError::Unauthorized)?;
    let session = Session::from_token(state, &token).await?;

    let mut subscription = state.change_notifier.subscribe(session.account_id);
    let mut sent_cursor = None;
    loop {
        let cursor = read_account_cursor(&state.pool, session).await?;
        let message = if sent_cursor.replace(cursor) == Some(cursor) {
            Message::Ping(Default::default())
        } else {
            Message::text(serde_json::to_string(&ChangeEvent { cursor })?)
        };
        timeout(PING_INTERVAL, socket.send(message)).await??;

        tokio::select! {
            _ = timeout(PING_INTERVAL, subscription.wait_for_change()) => {}
            () = wait_for_disconnect(socket) => return Ok(()),
        }
    }
}

async fn receive_text(socket: &mut WebSocket) -> Option<String> {
    loop {
        if let Message::Text(text) = socket.recv().await?.ok()? {
            return Some(text.to_string());
        }
    }
}

async fn wait_for_disconnect(socket: &mut WebSocket) {
    while receive_text(socket).await.is_some() {}
}

/// Fails with `Unauthorized` once the session is revoked.
async fn read_account_cursor(pool: &PgPool, session: Session) -> ApiResult<Cursor> {
    sqlx::query_scalar!(
        r#"SELECT cursor AS "cursor: Cursor"
           FROM sessions JOIN accounts ON accounts.id = sessions.account_id
           WHERE sessions.id = $1 AND expires_at > now()"#,
        session.id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}
