use std::process::Stdio;

use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};
use tokio::time::timeout;

use crate::support::records::create_unit;
use crate::support::sync_client::assert_applied;
use crate::support::{EMAIL, TestApp, TestDevice, WAIT_TIMEOUT};

/// The real binary, on the database and the mail catcher of a `TestApp`.
struct ServerProcess {
    child: Child,
    output: BufReader<ChildStdout>,
    url: String,
}

impl ServerProcess {
    async fn spawn(app: &TestApp) -> Self {
        let config = &app.state.config;
        let mut child = Command::new(env!("CARGO_BIN_EXE_emberlog-server"))
            .env("DATABASE_URL", &config.database_url)
            .env("JWT_SECRET", &config.jwt_secret)
            .env("SMTP_URL", &config.smtp_url)
            .env("MAIL_FROM", config.mail_from.to_string())
            .env("PHOTO_DIR", &config.photo_directory)
            .env("WEATHER_API_URL", config.weather_api_url.as_str())
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("RUST_LOG", "emberlog_server=debug,tower_http=debug")
            .stdout(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let output = BufReader::new(child.stdout.take().unwrap());
        let mut process = Self {
            child,
            output,
            url: String::new(),
        };
        process.url = process.wait_for_log("listening on ").await;
        process
    }

    /// Returns the rest of the first line that contains `text`.
    async fn wait_for_log(&mut self, text: &str) -> String {
        let mut lines = (&mut self.output).lines();
        loop {
            let line = timeout(WAIT_TIMEOUT, lines.next_line()).await.unwrap();
            if let Some((_, rest)) = line.unwrap().expect("the server exited").split_once(text) {
                return rest.to_owned();
            }
        }
    }

    fn create_push(&self, device: &TestDevice, unit: &Value) -> reqwest::RequestBuilder {
        let body = json!({ "changes": [device.create_change("units", unit)] });
        self.create_post("/sync/push", &body)
            .bearer_auth(&device.token)
    }

    fn create_post(&self, path: &str, body: &Value) -> reqwest::RequestBuilder {
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        client.post(format!("{}{path}", self.url)).json(body)
    }
}

#[tokio::test]
async fn kill_during_a_push_loses_nothing_acknowledged() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let mut process = ServerProcess::spawn(&app).await;
    let [acknowledged_unit, interrupted_unit] = [create_unit(), create_unit()];
    process
        .create_push(&phone, &acknowledged_unit)
        .send()
        .await
        .unwrap();
    let table_lock = app.hold_lock("LOCK records IN SHARE MODE").await;
    let push = tokio::spawn(process.create_push(&phone, &interrupted_unit).send());
    app.wait_for_blocked_queries(1).await;

    process.child.kill().await.unwrap();
    drop(table_lock);

    assert!(push.await.unwrap().is_err());
    assert_applied(&phone.push_record("units", &interrupted_unit).await);
    assert_eq!(
        phone.get_records().await,
        [acknowledged_unit, interrupted_unit]
    );
}

#[tokio::test]
async fn sigterm_finishes_the_push_in_progress() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let mut process = ServerProcess::spawn(&app).await;
    let table_lock = app.hold_lock("LOCK records IN SHARE MODE").await;
    let push = tokio::spawn(process.create_push(&phone, &create_unit()).send());
    app.wait_for_blocked_queries(1).await;

    let kill_command = format!("kill -TERM {}", process.child.id().unwrap());
    Command::new("sh")
        .args(["-c", &kill_command])
        .status()
        .await
        .unwrap();
    process.wait_for_log("shutting down").await;
    drop(table_lock);

    assert_eq!(push.await.unwrap().unwrap().status(), 200);
    assert!(process.child.wait().await.unwrap().success());
}

#[tokio::test]
async fn log_holds_no_email_code_token_or_coordinate() {
    let app = TestApp::spawn().await;
    let phone = app.sign_in(EMAIL).await;
    let mut process = ServerProcess::spawn(&app).await;
    let code = app.receive_code(EMAIL).await;
    let body = json!({ "email": EMAIL, "code": code });
    for request in [
        process.create_post("/auth/verify?lat=38.5767", &body),
        process.create_post("/auth/request-code", &body),
        process.create_push(&phone, &create_unit()),
    ] {
        request.send().await.unwrap().error_for_status().unwrap();
    }

    process.child.kill().await.unwrap();
    let mut log = String::new();
    process.output.read_to_string(&mut log).await.unwrap();

    assert!(log.contains("/auth/verify"));
    // The microseconds of a line's timestamp could equal the code.
    for (_, message) in log.lines().filter_map(|line| line.split_once(' ')) {
        for private_text in [EMAIL, &code, &phone.token, "38.5767"] {
            assert!(!message.contains(private_text), "{message}");
        }
    }
}
