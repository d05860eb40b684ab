use std::io::{IsTerminal, stdout};

use clap::Parser;
use emberlog_server::config::Config;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,emberlog_server=info";

// Validating a push makes many small allocations.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_ansi(stdout().is_terminal())
        .init();
    emberlog_server::run_server(config).await
}
