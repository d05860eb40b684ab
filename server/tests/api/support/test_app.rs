use std::net::{SocketAddr, TcpListener};

use axum_test::{TestResponse, TestServer};
use emberlog_server::config::Config;
use emberlog_server::router::build_router;
use emberlog_server::state::AppState;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgTransaction};
use tempfile::TempDir;
use tokio::time::timeout;

use super::WAIT_TIMEOUT;
use super::mail_catcher::MailCatcher;
use super::test_database::TestDatabase;
use super::test_device::TestDevice;

/// The server on a free port, with its own database, photo directory and mail catcher.
pub struct TestApp {
    pub server: TestServer,
    pub state: AppState,
    pub mail_catcher: MailCatcher,
    pub database: TestDatabase,
    _photo_directory: TempDir,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_config(|_| {}).await
    }

    pub async fn spawn_with_config(edit_config: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::create().await;
        let mail_catcher = MailCatcher::start().await;
        let photo_directory = TempDir::new().unwrap();
        let mut config = Config {
            database_url: database.get_url(),
            jwt_secret: "0123456789abcdef0123456789abcdef".into(),
            smtp_url: mail_catcher.url.clone(),
            mail_from: "Emberlog <no-reply@example.com>".parse().unwrap(),
            photo_directory: photo_directory.path().into(),
            bind_address: "127.0.0.1:0".parse().unwrap(),
            weather_api_url: "http://127.0.0.1:0".parse().unwrap(),
            species_model_directory: None,
            cors_origin: None,
            client_ip_header: None,
        };
        edit_config(&mut config);

        let state = AppState::new(config).await.unwrap();
        Self {
            server: start_server(state.clone()),
            state,
            mail_catcher,
            database,
            _photo_directory: photo_directory,
        }
    }

    pub async fn request_code(&self, email: &str) -> TestResponse {
        let body = json!({ "email": email });
        self.server.post("/auth/request-code").json(&body).await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code });
        self.server.post("/auth/verify").json(&body).await
    }

    /// Requests a code and reads it from the email.
    pub async fn receive_code(&self, email: &str) -> String {
        self.request_code(email).await.assert_status_success();
        let message = self.mail_catcher.get_messages().pop().unwrap();
        message.split_once("code is ").unwrap().1[..6].to_owned()
    }

    /// Creates a new session. Two calls with one address give two devices of one account.
    pub async fn sign_in(&self, email: &str) -> TestDevice<'_> {
        let code = self.receive_code(email).await;
        let body: Value = self.verify_code(email, &code).await.json();
        TestDevice {
            server: &self.server,
            cursor: Default::default(),
            token: body["token"].as_str().unwrap().to_owned(),
            account_id: body["user"]["id"].as_str().unwrap().parse().unwrap(),
        }
    }

    /// Starts a second instance on the same database and photo directory.
    pub async fn spawn_second_server(&self) -> TestServer {
        start_server(
            AppState::new(Config::clone(&self.state.config))
                .await
                .unwrap(),
        )
    }

    pub async fn create_backup(&self) -> TestDatabase {
        let backup = self.database.create_copy().await;
        self.discard_idle_connections();
        backup
    }

    /// Replaces the database while the server keeps running.
    pub async fn restore_backup(&self, backup: &TestDatabase) {
        self.database.replace_with(backup).await;
        self.discard_idle_connections();
    }

    /// The pool does not test a connection that was used within the last second.
    fn discard_idle_connections(&self) {
        while let Some(connection) = self.state.pool.try_acquire() {
            drop(connection.detach());
        }
    }

    /// Runs `statement` in a transaction that holds its locks until it is dropped.
    pub async fn hold_lock(&self, statement: &'static str) -> PgTransaction<'static> {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::raw_sql(statement)
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction
    }

    pub async fn wait_for_blocked_queries(&self, expected_count: i64) {
        let count_blocked_queries = async || -> i64 {
            let query = sqlx::query_scalar(
                "SELECT count(*) FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'",
            );
            query.fetch_one(&self.state.pool).await.unwrap()
        };
        let polling = async { while count_blocked_queries().await < expected_count {} };
        timeout(WAIT_TIMEOUT, polling).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")));
        query.fetch_one(&self.state.pool).await.unwrap()
    }

    /// Runs a statement directly, for example to move a stored time into the past.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }
}

fn start_server(state: AppState) -> TestServer {
    let service = build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    TestServer::builder()
        .http_transport_with_tcp_listener(listener)
        .build(service)
}
