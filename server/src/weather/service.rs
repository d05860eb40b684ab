use std::net::IpAddr;
use std::sync::Arc;
use std::time::Duration;

use chrono::Utc;
use futures_util::future::join_all;
use moka::future::Cache;
use reqwest::Url;
use serde::de::DeserializeOwned;
use sqlx::PgPool;
use tokio::time::timeout;

use super::alerts::{FireAlerts, MessageList};
use super::client::NwsClient;
use super::forecast::{Grid, WeatherForecast, build_forecast};
use super::location::{Location, Point, PointProperties};
use super::observation::{
    ReportList, StationList, WeatherObservation, find_nearest_stations, select_observation,
};
use super::{Feature, WeatherError, WeatherResult};

/// Leaves part of the overall deadline for the next station.
const STATION_TIMEOUT: Duration = Duration::from_secs(4);

/// Parsed responses by URL. Concurrent requests for one URL share one call; failures are not kept.
type ResponseCache<T> = Cache<Url, Arc<T>>;

fn create_cache<T: Send + Sync + 'static>(
    max_entry_count: u64,
    time_to_live: Duration,
) -> ResponseCache<T> {
    Cache::builder()
        .max_capacity(max_entry_count)
        .time_to_live(time_to_live)
        .build()
}

pub struct WeatherService {
    client: NwsClient,
    points: ResponseCache<Feature<PointProperties>>,
    stations: ResponseCache<StationList>,
    reports: ResponseCache<ReportList>,
    grids: ResponseCache<Feature<Grid>>,
    alerts: ResponseCache<MessageList>,
}

impl WeatherService {
    pub fn new(base_url: &Url, pool: &PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            client: NwsClient::new(base_url.clone(), pool.clone())?,
            points: create_cache(10_000, Duration::from_hours(24)),
            stations: create_cache(5_000, Duration::from_hours(24)),
            reports: create_cache(2_000, Duration::from_mins(2)),
            grids: create_cache(500, Duration::from_mins(15)),
            alerts: create_cache(5_000, Duration::from_mins(1)),
        })
    }
}

/// The weather queries of one client for one point.
pub struct WeatherLookup {
    pub service: Arc<WeatherService>,
    pub client_ip: IpAddr,
    pub point: Point,
}

impl WeatherLookup {
    /// Prefers the nearest station with a usable report to a newer report from farther away.
    pub async fn get_observation(&self) -> WeatherResult<WeatherObservation> {
        let location = self.get_location().await?;
        let path = [
            "gridpoints",
            &location.office_id,
            &location.grid_cell,
            "stations",
        ];
        let stations = self
            .load_resource(&self.service.stations, &path, &[("limit", "10")])
            .await?;
        for station in find_nearest_stations(&stations, self.point) {
            let reports = match timeout(STATION_TIMEOUT, self.load_reports(station.get_id())).await
            {
                Ok(Ok(reports)) => reports,
                Ok(Err(error @ WeatherError::RateLimited { .. })) => return Err(error),
                _ => continue,
            };
            if let Some(observation) = select_observation(&reports, station, self.point, Utc::now())
            {
                return Ok(observation);
            }
        }
        Err(WeatherError::Unavailable)
    }

    pub async fn get_forecast(&self) -> WeatherResult<WeatherForecast> {
        let location = self.get_location().await?;
        let path = ["gridpoints", &location.office_id, &location.grid_cell];
        let grid = self.load_resource(&self.service.grids, &path, &[]).await?;
        build_forecast(&grid.properties, location.time_zone, Utc::now())
            .ok_or(WeatherError::Unavailable)
    }

    /// Queries by point and by fire zone, because a point query can omit a Red Flag Warning.
    pub async fn get_alerts(&self) -> WeatherResult<FireAlerts> {
        let location = self.get_location().await?;
        let point = self.point.format_for_nws();
        let mut queries = vec![self.load_alerts("point", &point)];
        if let Some(zone_id) = &location.fire_zone_id {
            queries.push(self.load_alerts("zone", zone_id));
        }
        let results = join_all(queries).await;

        let mut alerts = FireAlerts::new(location.time_zone);
        for messages in results.iter().flatten() {
            alerts.add_messages(messages, Utc::now());
        }
        // A partial result can prove that a warning exists, but not that none does.
        match results.into_iter().find_map(Result::err) {
            Some(error) if !alerts.has_warning() => Err(error),
            _ => Ok(alerts),
        }
    }

    async fn get_location(&self) -> WeatherResult<Location> {
        let path = ["points", &self.point.format_for_nws()];
        let point = self.load_cached(&self.service.points, &path, &[]).await?;
        let location = point.properties.to_location();
        location.ok_or(WeatherError::OutsideCoverage)
    }

    /// A limit of 18 covers 90 minutes at a station that reports every five minutes.
    async fn load_reports(&self, station_id: &str) -> WeatherResult<Arc<ReportList>> {
        let path = ["stations", station_id, "observations"];
        self.load_resource(&self.service.reports, &path, &[("limit", "18")])
            .await
    }

    async fn load_alerts(&self, filter: &str, value: &str) -> WeatherResult<Arc<MessageList>> {
        let query = [(filter, value), ("status", "actual")];
        self.load_resource(&self.service.alerts, &["alerts", "active"], &query)
            .await
    }

    /// Loads a resource of a covered point. For these, `InvalidPoint` indicates an NWS outage.
    async fn load_resource<T: DeserializeOwned + Send + Sync + 'static>(
        &self,
        cache: &ResponseCache<T>,
        path_segments: &[&str],
        query: &[(&str, &str)],
    ) -> WeatherResult<Arc<T>> {
        match self.load_cached(cache, path_segments, query).await {
            Err(WeatherError::OutsideCoverage) => Err(WeatherError::Unavailable),
            result => result,
        }
    }

    async fn load_cached<T: DeserializeOwned + Send + Sync + 'static>(
        &self,
        cache: &ResponseCache<T>,
        path_segments: &[&str],
        query: &[(&str, &str)],
    ) -> WeatherResult<Arc<T>> {
        let client = &self.service.client;
        let url = client.build_url(path_segments, query);
        let call = client.fetch_json::<Arc<T>>(url.clone(), self.client_ip);
        // moka's documentation advises boxing a large future, which it would otherwise copy.
        let result = cache.try_get_with(url, Box::pin(call)).await;
        result.map_err(|error| *error)
    }
}
