use std::time::Duration;

use emberlog_server::rate_limit::RateLimit;
use futures_util::future::join_all;

use crate::support::TestApp;

const LIMIT: RateLimit = RateLimit {
    name: "test",
    max_requests: 3,
    window: Duration::from_hours(1),
};

async fn count_allowed_requests(app: &TestApp, key: &str) -> usize {
    let results = join_all((0..6).map(|_| LIMIT.count_request(&app.state.pool, key))).await;
    results.iter().filter(|result| result.is_ok()).count()
}

#[tokio::test]
async fn concurrent_requests_cannot_exceed_the_limit() {
    let app = TestApp::spawn().await;

    assert_eq!(count_allowed_requests(&app, "first").await, 3);
}

#[tokio::test]
async fn each_key_has_its_own_count() {
    let app = TestApp::spawn().await;
    count_allowed_requests(&app, "first").await;

    assert_eq!(count_allowed_requests(&app, "second").await, 3);
}

#[tokio::test]
async fn count_restarts_after_the_window() {
    let app = TestApp::spawn().await;
    count_allowed_requests(&app, "first").await;
    app.execute_sql("UPDATE rate_limits SET expires_at = now()")
        .await;

    assert_eq!(count_allowed_requests(&app, "first").await, 3);
}
