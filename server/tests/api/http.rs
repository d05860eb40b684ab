use crate::support::{TestApp, assert_error};

const ORIGIN: &str = "http://localhost:3000";

#[tokio::test]
async fn health_succeeds_while_the_database_is_reachable() {
    let app = TestApp::spawn().await;

    app.server.get("/health").await.assert_status_ok();
}

#[tokio::test]
async fn health_is_503_during_a_database_outage() {
    let app = TestApp::spawn().await;
    app.database.start_outage().await;

    assert_error(
        &app.server.get("/health").await,
        503,
        "database_unavailable",
    );
}

#[tokio::test]
async fn unknown_route_has_the_standard_error_body() {
    let app = TestApp::spawn().await;

    assert_error(&app.server.get("/unknown").await, 404, "not_found");
}

#[tokio::test]
async fn unsupported_method_has_the_standard_error_body() {
    let app = TestApp::spawn().await;

    assert_error(&app.server.put("/health").await, 405, "method_not_allowed");
}

#[tokio::test]
async fn cross_origin_access_is_disabled_by_default() {
    let app = TestApp::spawn().await;

    let response = app.server.get("/health").add_header("origin", ORIGIN).await;

    assert!(!response.contains_header("access-control-allow-origin"));
}

#[tokio::test]
async fn configured_origin_can_read_retry_after() {
    let app = TestApp::spawn_with_config(|config| config.cors_origin = ORIGIN.parse().ok()).await;

    let response = app.server.get("/health").add_header("origin", ORIGIN).await;

    response.assert_header("access-control-allow-origin", ORIGIN);
    response.assert_header("access-control-expose-headers", "retry-after");
}
