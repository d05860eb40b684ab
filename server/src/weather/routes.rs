use std::time::Duration;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use tokio::time::timeout;

use super::WeatherResult;
use super::alerts::FireAlerts;
use super::forecast::WeatherForecast;
use super::location::Point;
use super::observation::WeatherObservation;
use super::service::WeatherLookup;
use crate::error::{ApiError, ApiResult, ErrorResponse};
use crate::extract::{ClientIp, Json, Query};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

/// Covers all NWS calls and retries of one request. The app's timeout is longer.
const OVERALL_TIMEOUT: Duration = Duration::from_secs(10);

/// Shared by the three routes.
const CLIENT_REQUEST_LIMIT: RateLimit = RateLimit {
    name: "weather_client",
    max_requests: 120,
    window: Duration::from_mins(1),
};

/// Validates the `lat` and `lon` parameters and applies `CLIENT_REQUEST_LIMIT`.
impl FromRequestParts<AppState> for WeatherLookup {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Query(point) = Query::<Point>::from_request_parts(parts, state).await?;
        point.check_bounds()?;
        let ClientIp(client_ip) = ClientIp::from_request_parts(parts, state).await?;
        CLIENT_REQUEST_LIMIT
            .count_request(&state.pool, client_ip)
            .await?;
        Ok(Self {
            service: state.weather_service.clone(),
            client_ip,
            point,
        })
    }
}

async fn respond_within_timeout<T>(
    query: impl Future<Output = WeatherResult<T>>,
) -> ApiResult<Json<T>> {
    let Ok(result) = timeout(OVERALL_TIMEOUT, query).await else {
        tracing::warn!("weather service calls exceeded {OVERALL_TIMEOUT:?}");
        return Err(ApiError::WeatherUnavailable);
    };
    Ok(Json(result?))
}

/// Returns the newest complete report, under 90 minutes old, of the nearest of three stations.
#[utoipa::path(
    get,
    path = "/weather",
    tag = "weather",
    params(Point),
    responses(
        (status = 200, description = "A station observation.", body = WeatherObservation),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 404, description = "`outside_coverage`", body = ErrorResponse),
        (status = 429, description = "`rate_limited`", body = ErrorResponse),
        (status = 503, description = "`weather_unavailable`", body = ErrorResponse),
    ),
)]
pub async fn get_weather_observation(lookup: WeatherLookup) -> ApiResult<Json<WeatherObservation>> {
    respond_within_timeout(lookup.get_observation()).await
}

/// Returns the hourly forecast for seven days.
#[utoipa::path(
    get,
    path = "/weather/forecast",
    tag = "weather",
    params(Point),
    responses(
        (status = 200, description = "The forecast.", body = WeatherForecast),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 404, description = "`outside_coverage`", body = ErrorResponse),
        (status = 429, description = "`rate_limited`", body = ErrorResponse),
        (status = 503, description = "`weather_unavailable`", body = ErrorResponse),
    ),
)]
pub async fn get_weather_forecast(lookup: WeatherLookup) -> ApiResult<Json<WeatherForecast>> {
    respond_within_timeout(lookup.get_forecast()).await
}

/// Returns the Red Flag Warnings and Fire Weather Watches that have not ended.
#[utoipa::path(
    get,
    path = "/weather/alerts",
    tag = "weather",
    params(Point),
    responses(
        (status = 200, description = "The alerts. An empty list means that there are none.", body = FireAlerts),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 404, description = "`outside_coverage`", body = ErrorResponse),
        (status = 429, description = "`rate_limited`", body = ErrorResponse),
        (status = 503, description = "`weather_unavailable`", body = ErrorResponse),
    ),
)]
pub async fn get_fire_alerts(lookup: WeatherLookup) -> ApiResult<Json<FireAlerts>> {
    respond_within_timeout(lookup.get_alerts()).await
}
