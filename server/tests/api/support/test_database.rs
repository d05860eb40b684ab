use reqwest::Url;
use sqlx::{AssertSqlSafe, Connection, PgConnection};
use uuid::Uuid;

/// A temporary database on the server that `DATABASE_URL` names. It is dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        Self::create_from_template("template1").await
    }

    async fn create_from_template(template_name: &str) -> Self {
        let name = format!("emberlog_test_{}", Uuid::new_v4().simple());
        execute_admin_statement(format!("CREATE DATABASE {name} TEMPLATE {template_name}")).await;
        Self { name }
    }

    pub fn get_url(&self) -> String {
        let mut url = get_admin_url();
        url.set_path(&self.name);
        url.into()
    }

    /// Terminates the open connections and refuses new ones.
    pub async fn start_outage(&self) {
        let name = &self.name;
        execute_admin_statement(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false")).await;
        execute_admin_statement(format!(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '{name}'"
        ))
        .await;
    }

    /// Terminates the open connections.
    pub async fn create_copy(&self) -> Self {
        let name = &self.name;
        self.start_outage().await;
        let copy = Self::create_from_template(name).await;
        execute_admin_statement(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS true")).await;
        copy
    }

    /// Terminates the open connections.
    pub async fn replace_with(&self, copy: &Self) {
        let name = &self.name;
        execute_admin_statement(format!("DROP DATABASE {name} WITH (FORCE)")).await;
        execute_admin_statement(format!("CREATE DATABASE {name} TEMPLATE {}", copy.name)).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's runtime cannot be blocked on from inside, so the statement gets its own.
        let thread = std::thread::spawn(|| {
            let mut builder = tokio::runtime::Builder::new_current_thread();
            let runtime = builder.enable_all().build().unwrap();
            runtime.block_on(execute_admin_statement(statement));
        });
        thread.join().unwrap();
    }
}

fn get_admin_url() -> Url {
    let url = std::env::var("DATABASE_URL");
    Url::parse(url.as_deref().unwrap_or("postgres://localhost/postgres")).unwrap()
}

async fn execute_admin_statement(statement: String) {
    let mut connection = PgConnection::connect(get_admin_url().as_str())
        .await
        .expect("cannot connect to DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
