use emberlog_server::config::Config;
use emberlog_server::jobs::delete_expired_rows;
use emberlog_server::router::build_openapi;
use emberlog_server::state::AppState;
use uuid::Uuid;

use crate::support::{EMAIL, OTHER_EMAIL, TestApp, assert_error};

const PUBLIC_PATH_PREFIXES: [&str; 6] = [
    "/auth/request-code",
    "/auth/verify",
    "/health",
    "/sync/events",
    "/verify",
    "/weather",
];

#[tokio::test]
async fn every_route_that_is_not_public_requires_a_token() {
    let app = TestApp::spawn().await;
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut paths = document["paths"].as_object().unwrap().clone();
    paths.retain(|path, _| {
        !PUBLIC_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix))
    });

    assert!(paths.contains_key("/sync/push"));
    for (path, operations) in paths {
        let path = path.replace("{id}", &Uuid::nil().to_string());
        for method in operations.as_object().unwrap().keys() {
            let request = app
                .server
                .method(method.to_uppercase().parse().unwrap(), &path);
            assert_error(&request.await, 401, "unauthorized");
        }
    }
}

#[tokio::test]
async fn token_with_an_invalid_signature_is_refused() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;
    let (payload, _) = phone.token.rsplit_once('.').unwrap();
    let (_, other_signature) = tablet.token.rsplit_once('.').unwrap();

    for signature in ["", other_signature] {
        let request = app.server.get("/sync/pull");
        let response = request
            .authorization_bearer(format!("{payload}.{signature}"))
            .await;
        assert_error(&response, 401, "unauthorized");
    }
}

#[tokio::test]
async fn sign_out_revokes_only_its_own_session() {
    let app = TestApp::spawn().await;
    let (phone, tablet) = app.sign_in_two_devices(&[]).await;

    phone.post("/auth/sign-out").await.assert_status_success();

    assert_error(&phone.get("/sync/pull").await, 401, "unauthorized");
    tablet.get("/sync/pull").await.assert_status_ok();
}

#[tokio::test]
async fn expired_session_is_refused() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;

    assert_error(&phone.get("/sync/pull").await, 401, "unauthorized");
}

#[tokio::test]
async fn database_outage_is_503_and_never_401() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;

    app.database.start_outage().await;

    assert_error(&phone.get("/sync/pull").await, 503, "database_unavailable");
}

#[tokio::test]
async fn job_deletes_only_expired_rows() {
    let app = TestApp::spawn().await;
    app.sign_in(EMAIL).await;
    app.request_code(EMAIL).await;
    app.execute_sql(
        "UPDATE sessions SET expires_at = now();
         UPDATE sign_in_codes SET expires_at = now();
         UPDATE rate_limits SET expires_at = now()",
    )
    .await;
    app.sign_in(OTHER_EMAIL).await;
    app.request_code(OTHER_EMAIL).await;

    delete_expired_rows(app.state.clone()).await.unwrap();

    for (table, expected_count) in [("sessions", 1), ("sign_in_codes", 1), ("rate_limits", 2)] {
        assert_eq!(app.count_rows(table).await, expected_count, "{table}");
    }
}

#[tokio::test]
async fn short_secret_is_refused_at_startup() {
    let app = TestApp::spawn().await;
    let config = Config {
        jwt_secret: "short".into(),
        ..Config::clone(&app.state.config)
    };

    let error = AppState::new(config).await.err().unwrap();

    assert_eq!(
        error.to_string(),
        "JWT_SECRET has 5 bytes; the minimum is 32"
    );
}
