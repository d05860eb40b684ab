//! HTTP calls to the NWS API. URLs and response bodies hold coordinates, so neither is logged.

use std::net::IpAddr;
use std::time::Duration;

use anyhow::ensure;
use backon::{ExponentialBuilder, Retryable};
use reqwest::header::ACCEPT;
use reqwest::{Response, StatusCode, Url, redirect};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use sqlx::PgPool;
use tokio::sync::Mutex;
use tokio::time::Instant;

use super::{WeatherError, WeatherResult};
use crate::error::ApiError;
use crate::rate_limit::RateLimit;

const USER_AGENT: &str = concat!("Emberlog/", env!("CARGO_PKG_VERSION"));
const ATTEMPT_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_REDIRECT_COUNT: usize = 2;
const RETRY_POLICY: ExponentialBuilder = ExponentialBuilder::new()
    .with_min_delay(Duration::from_millis(200))
    .with_max_times(2);
/// The NWS lifts a rate limit block after about this long.
const BLOCK_DURATION: Duration = Duration::from_secs(5);

const TOTAL_CALL_LIMIT: RateLimit = RateLimit {
    name: "weather_upstream_total",
    max_requests: 600,
    window: Duration::from_mins(1),
};
/// Prevents one client from exhausting `TOTAL_CALL_LIMIT` with uncached points.
const CLIENT_CALL_LIMIT: RateLimit = RateLimit {
    name: "weather_upstream_client",
    max_requests: 100,
    window: Duration::from_mins(1),
};

#[derive(Debug, thiserror::Error)]
enum CallError {
    #[error("the point is outside coverage")]
    InvalidPoint,
    #[error("calls are suspended after status 403 or 429")]
    Blocked,
    #[error("status {0}")]
    Status(StatusCode),
    #[error("{0}")]
    Transport(reqwest::Error),
    #[error("the client's call limit failed: {0}")]
    ClientLimit(ApiError),
    #[error("the total call limit failed: {0}")]
    TotalLimit(ApiError),
}

impl From<reqwest::Error> for CallError {
    fn from(error: reqwest::Error) -> Self {
        Self::Transport(error.without_url())
    }
}

impl CallError {
    fn is_transient(&self) -> bool {
        match self {
            Self::Status(status) => status.is_server_error(),
            Self::Transport(error) => error.is_timeout() || !error.is_decode(),
            _ => false,
        }
    }
}

#[derive(Deserialize)]
struct ProblemDetails {
    #[serde(rename = "type")]
    type_url: String,
}

pub struct NwsClient {
    http_client: reqwest::Client,
    base_url: Url,
    pool: PgPool,
    blocked_until: Mutex<Instant>,
}

impl NwsClient {
    pub fn new(base_url: Url, pool: PgPool) -> anyhow::Result<Self> {
        ensure!(
            matches!(base_url.scheme(), "http" | "https"),
            "WEATHER_API_URL must be an http or https URL"
        );
        let http_client = reqwest::Client::builder()
            .user_agent(USER_AGENT)
            .timeout(ATTEMPT_TIMEOUT)
            .redirect(create_same_origin_policy(&base_url))
            .build()?;
        Ok(Self {
            http_client,
            base_url,
            pool,
            blocked_until: Mutex::new(Instant::now()),
        })
    }

    /// Appends to the base URL. Each segment is percent-encoded, so an id cannot change the route.
    pub fn build_url(&self, path_segments: &[&str], query: &[(&str, &str)]) -> Url {
        let mut url = self.base_url.clone();
        url.path_segments_mut()
            .expect("an http URL has a path")
            .pop_if_empty()
            .extend(path_segments);
        for (name, value) in query {
            url.query_pairs_mut().append_pair(name, value);
        }
        url
    }

    /// Retries transient failures. Each attempt counts against the call limit of `client_ip`.
    pub async fn fetch_json<T: DeserializeOwned>(
        &self,
        url: Url,
        client_ip: IpAddr,
    ) -> WeatherResult<T> {
        let result = (|| self.attempt_call(url.clone(), client_ip))
            .retry(RETRY_POLICY)
            .when(CallError::is_transient)
            .await;
        result.map_err(|error| match error {
            CallError::InvalidPoint => WeatherError::OutsideCoverage,
            CallError::ClientLimit(ApiError::RateLimited {
                retry_after_seconds,
            }) => WeatherError::RateLimited {
                retry_after_seconds,
            },
            _ => {
                tracing::warn!("weather service call failed: {error}");
                WeatherError::Unavailable
            }
        })
    }

    async fn attempt_call<T: DeserializeOwned>(
        &self,
        url: Url,
        client_ip: IpAddr,
    ) -> Result<T, CallError> {
        self.check_call_limits(client_ip).await?;
        let request = self.http_client.get(url);
        let response = request
            .header(ACCEPT, "application/geo+json")
            .send()
            .await?;
        if !response.status().is_success() {
            return Err(self.handle_failure(response).await);
        }
        Ok(response.json().await?)
    }

    async fn check_call_limits(&self, client_ip: IpAddr) -> Result<(), CallError> {
        if Instant::now() < *self.blocked_until.lock().await {
            return Err(CallError::Blocked);
        }
        CLIENT_CALL_LIMIT
            .count_request(&self.pool, client_ip)
            .await
            .map_err(CallError::ClientLimit)?;
        TOTAL_CALL_LIMIT
            .count_request(&self.pool, "all")
            .await
            .map_err(CallError::TotalLimit)
    }

    async fn handle_failure(&self, response: Response) -> CallError {
        let status = response.status();
        if matches!(
            status,
            StatusCode::FORBIDDEN | StatusCode::TOO_MANY_REQUESTS
        ) {
            *self.blocked_until.lock().await = Instant::now() + BLOCK_DURATION;
        }
        match response.json::<ProblemDetails>().await {
            Ok(problem) if problem.type_url.ends_with("/InvalidPoint") => CallError::InvalidPoint,
            _ => CallError::Status(status),
        }
    }
}

fn create_same_origin_policy(base_url: &Url) -> redirect::Policy {
    let origin = base_url.origin();
    redirect::Policy::custom(move |attempt| {
        if attempt.url().origin() == origin && attempt.previous().len() <= MAX_REDIRECT_COUNT {
            attempt.follow()
        } else {
            attempt.stop()
        }
    })
}
