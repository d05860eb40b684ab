use std::net::SocketAddr;
use std::path::PathBuf;

use axum::http::{HeaderName, HeaderValue};
use clap::Parser;
use lettre::message::Mailbox;
use reqwest::Url;

/// Accounts, sync, photos, receipts, weather and species identification for Emberlog.
#[derive(Clone, Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Key for session tokens and sign-in codes, 32 bytes or more.
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Mail server URL, such as smtps://user:password@mail.example.com.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of sign-in codes, such as "Emberlog <no-reply@example.com>".
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Directory of uploaded photos. It is created if it is missing.
    #[arg(long, env = "PHOTO_DIR")]
    pub photo_directory: PathBuf,

    /// IP address and port to listen on. Port 0 selects a free port.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Base URL of the National Weather Service API.
    #[arg(long, env, default_value = "https://api.weather.gov")]
    pub weather_api_url: Url,

    /// Directory of the species models. Without it, /identify answers 503.
    #[arg(long, env = "SPECIES_MODEL_DIR")]
    pub species_model_directory: Option<PathBuf>,

    /// The one browser origin that may call the API, such as http://localhost:3000.
    #[arg(long, env)]
    pub cors_origin: Option<HeaderValue>,

    /// Header in which the reverse proxy passes the client's IP address, such as X-Forwarded-For.
    #[arg(long, env)]
    pub client_ip_header: Option<HeaderName>,
}
