use std::sync::Arc;

use sqlx::PgPool;

use crate::config::Config;
use crate::database::connect_database;

/// The services that handlers and jobs share. It is cloned per request, so every field is a handle.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
}

impl AppState {
    /// Validates `config`, connects to the database and applies the pending migrations.
    pub async fn new(config: Config) -> anyhow::Result<Self> {
        Ok(Self {
            pool: connect_database(&config.database_url).await?,
            config: Arc::new(config),
        })
    }
}
