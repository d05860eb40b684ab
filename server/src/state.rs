use std::sync::Arc;

use sqlx::PgPool;

use crate::auth::{AuthKeys, Mailer};
use crate::config::Config;
use crate::database::connect_database;
use crate::identify::{IdentificationService, ModelClassifier};
use crate::photos::PhotoStorage;
use crate::sync::ChangeNotifier;
use crate::weather::WeatherService;

/// The services that handlers and jobs share. It is cloned per request, so every field is a handle.
#[derive(Clone)]
pub struct AppState {
    pub auth_keys: Arc<AuthKeys>,
    pub identification: IdentificationService,
    pub mailer: Arc<Mailer>,
    pub photo_storage: Arc<PhotoStorage>,
    pub change_notifier: ChangeNotifier,
    pub weather_service: Arc<WeatherService>,
    pub config: Arc<Config>,
    pub pool: PgPool,
}

impl AppState {
    /// Validates `config`, connects to the database and applies the pending migrations.
    pub async fn new(config: Config) -> anyhow::Result<Self> {
        let pool = connect_database(&config.database_url).await?;
        let classifier = ModelClassifier::new(config.species_model_directory.clone());
        Ok(Self {
            auth_keys: Arc::new(AuthKeys::new(&config.jwt_secret)?),
            identification: IdentificationService::new(classifier)?,
            mailer: Arc::new(Mailer::new(&config)?),
            photo_storage: Arc::new(PhotoStorage::new(&config.photo_directory)?),
            change_notifier: ChangeNotifier::start(&pool).await?,
            weather_service: Arc::new(WeatherService::new(&config.weather_api_url, &pool)?),
            pool,
            config: Arc::new(config),
        })
    }
}
