//! The Emberlog HTTP API.

pub mod config;
pub mod jobs;
pub mod router;
pub mod state;

mod account;
mod auth;
mod database;
pub mod error;
pub mod extract;
mod health;
pub mod identify;
mod middleware;
mod photos;
pub mod rate_limit;
mod receipts;
mod records;
mod sync;
mod weather;

use std::net::SocketAddr;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};

use crate::config::Config;
use crate::state::AppState;

/// Serves the API until SIGINT or SIGTERM, then finishes the requests in progress.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let bind_address = config.bind_address;
    let state = AppState::new(config).await?;
    let mut scheduler = jobs::start_scheduler(&state).await?;
    let shutdown_signal = create_shutdown_signal()?;

    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });

    let service = router::build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown_signal)
        .await?;
    Ok(scheduler.shutdown().await?)
}

fn create_shutdown_signal() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
}
