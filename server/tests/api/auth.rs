use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{EMAIL, OTHER_EMAIL, TestApp, assert_error};

fn create_wrong_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}

#[tokio::test]
async fn emailed_code_signs_in() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;

    let body: Value = app.verify_code(EMAIL, &code).await.json();

    assert!(app.mail_catcher.get_messages()[0].contains(&format!("To: {EMAIL}")));
    assert!(body["token"].is_string());
    assert_eq!(body["user"]["email"], EMAIL);
}

#[tokio::test]
async fn email_is_trimmed_and_lowercased() {
    let app = TestApp::spawn().await;

    let phone = app.sign_in(EMAIL).await;
    let tablet = app.sign_in("  Manager@Example.COM\n").await;

    assert_eq!(phone.account_id, tablet.account_id);
}

#[tokio::test]
async fn invalid_email_is_refused_without_sending_mail() {
    let app = TestApp::spawn().await;
    let long_email = format!("{}@example.com", "a".repeat(300));
    let multiline_email = "a@example.com\r\nBcc: b@example.com";

    for email in [
        "",
        "manager",
        "a b@example.com",
        "a\0@example.com",
        multiline_email,
        &long_email,
    ] {
        assert_error(&app.request_code(email).await, 400, "invalid_request");
    }
    assert!(app.mail_catcher.get_messages().is_empty());
}

#[tokio::test]
async fn pasted_code_may_contain_spaces() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;

    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    app.verify_code(EMAIL, &pasted_code)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn correct_code_works_after_a_wrong_one() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;

    let response = app.verify_code(EMAIL, &create_wrong_code(&code)).await;

    assert_error(&response, 401, "invalid_code");
    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn code_works_once_among_concurrent_attempts() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.verify_code(EMAIL, &code))).await;

    let successes = responses
        .iter()
        .filter(|response| response.status_code() == 200);
    assert_eq!(successes.count(), 1);
}

#[tokio::test]
async fn code_does_not_work_for_another_email() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;

    assert_error(
        &app.verify_code(OTHER_EMAIL, &code).await,
        401,
        "code_expired",
    );
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;

    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'")
        .await;

    assert_error(&app.verify_code(EMAIL, &code).await, 401, "code_expired");
}

#[tokio::test]
async fn five_wrong_attempts_end_a_code_even_if_concurrent() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(EMAIL).await;
    let wrong_code = create_wrong_code(&code);

    let responses = join_all((0..9).map(|_| app.verify_code(EMAIL, &wrong_code))).await;

    let checked_attempts = responses
        .iter()
        .filter(|response| response.text().contains("invalid_code"));
    assert_eq!(checked_attempts.count(), 5);
    assert_error(&app.verify_code(EMAIL, &code).await, 401, "code_expired");
}

#[tokio::test]
async fn failures_are_limited_across_resends() {
    let app = TestApp::spawn().await;
    for _ in 0..2 {
        let wrong_code = create_wrong_code(&app.receive_code(EMAIL).await);
        join_all((0..5).map(|_| app.verify_code(EMAIL, &wrong_code))).await;
    }
    let code = app.receive_code(EMAIL).await;

    assert_error(&app.verify_code(EMAIL, &code).await, 429, "rate_limited");
}

#[tokio::test]
async fn sixth_request_for_one_email_is_rate_limited() {
    let app = TestApp::spawn().await;
    join_all((0..5).map(|_| app.request_code(EMAIL))).await;

    let response = app.request_code(EMAIL).await;

    assert_error(&response, 429, "rate_limited");
    let retry_after: u32 = response
        .header("retry-after")
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=900).contains(&retry_after));
    app.request_code(OTHER_EMAIL).await.assert_status_success();
}

#[tokio::test]
async fn requests_are_limited_by_the_address_that_the_proxy_appended() {
    let app = TestApp::spawn_with_config(|config| {
        config.client_ip_header = "x-forwarded-for".parse().ok();
    })
    .await;
    let request_code = |addresses: &str| {
        let request = app.server.post("/auth/request-code");
        request
            .add_header("x-forwarded-for", addresses)
            .json(&json!({ "email": EMAIL }))
    };
    request_code("192.0.2.1").await;

    app.execute_sql("UPDATE rate_limits SET request_count = 300 WHERE key LIKE '%192.0.2.1'")
        .await;

    assert_error(
        &request_code("192.0.2.2, 192.0.2.1").await,
        429,
        "rate_limited",
    );
    request_code("192.0.2.2").await.assert_status_success();
}

#[tokio::test]
async fn mail_server_failure_is_503() {
    let listener = tokio::net::TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    tokio::spawn(async move { while listener.accept().await.is_ok() {} });
    let app = TestApp::spawn_with_config(|config| config.smtp_url = smtp_url).await;

    assert_error(&app.request_code(EMAIL).await, 503, "mail_unavailable");
}
