use axum_test::{TestServer, TestWebSocket, WsMessage};
use serde_json::{Value, json};
use tokio::time::timeout;

use crate::support::records::create_unit;
use crate::support::{EMAIL, OTHER_EMAIL, TestApp, TestDevice, WAIT_TIMEOUT, assert_error};

async fn open_socket(server: &TestServer, token: &str) -> TestWebSocket {
    let mut socket = server
        .get_websocket("/sync/events")
        .await
        .into_websocket()
        .await;
    socket.send_json(&json!({ "token": token })).await;
    socket
}

/// Returns the next event, or the close code.
async fn receive_event(socket: &mut TestWebSocket) -> Result<Value, u16> {
    loop {
        match timeout(WAIT_TIMEOUT, socket.receive_message())
            .await
            .unwrap()
        {
            WsMessage::Text(text) => return Ok(serde_json::from_str(&text).unwrap()),
            WsMessage::Close(frame) => return Err(frame.unwrap().code.into()),
            _ => {}
        }
    }
}

/// Returns the event that the push should cause.
async fn push_unit(device: &TestDevice<'_>) -> Value {
    device.push_record("units", &create_unit()).await;
    json!({ "cursor": device.pull_page(10).await["cursor"] })
}

#[tokio::test]
async fn first_event_is_the_current_cursor_of_the_account() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let expected_event = push_unit(&phone).await;
    push_unit(&app.sign_in(OTHER_EMAIL).await).await;

    let mut socket = open_socket(&app.server, &phone.token).await;

    assert_eq!(receive_event(&mut socket).await, Ok(expected_event));
}

#[tokio::test]
async fn push_reaches_a_socket_on_another_instance() {
    let app = TestApp::spawn().await;
    let second_server = app.spawn_second_server().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let mut socket = open_socket(&second_server, &tablet.token).await;
    receive_event(&mut socket).await.unwrap();

    let expected_event = push_unit(&phone).await;

    assert_eq!(receive_event(&mut socket).await, Ok(expected_event));
}

#[tokio::test]
async fn events_continue_after_the_listener_loses_its_connection() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let mut socket = open_socket(&app.server, &phone.token).await;
    receive_event(&mut socket).await.unwrap();
    app.execute_sql(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .await;

    let expected_event = push_unit(&phone).await;

    assert_eq!(receive_event(&mut socket).await, Ok(expected_event));
}

#[tokio::test]
async fn invalid_token_closes_the_socket() {
    let app = TestApp::spawn().await;

    let mut socket = open_socket(&app.server, "invalid").await;

    assert_eq!(receive_event(&mut socket).await, Err(4401));
}

#[tokio::test]
async fn sign_out_closes_the_socket_of_its_session() {
    let app = TestApp::spawn().await;
    let tablet = app.sign_in(EMAIL).await;
    let mut socket = open_socket(&app.server, &tablet.token).await;
    receive_event(&mut socket).await.unwrap();

    tablet.post("/auth/sign-out").await;

    assert_eq!(receive_event(&mut socket).await, Err(4401));
}

#[tokio::test]
async fn account_deletion_closes_the_socket_of_another_session() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let mut socket = open_socket(&app.server, &tablet.token).await;
    receive_event(&mut socket).await.unwrap();

    let deletion = app.server.delete("/account");
    deletion.authorization_bearer(&phone.token).await;

    assert_eq!(receive_event(&mut socket).await, Err(4401));
}

#[tokio::test]
async fn request_without_an_upgrade_has_the_standard_error_body() {
    let app = TestApp::spawn().await;

    assert_error(
        &app.server.get("/sync/events").await,
        400,
        "invalid_request",
    );
}
