//! Observations, forecasts and fire weather alerts from the National Weather Service (NWS).

mod alerts;
mod client;
mod forecast;
mod interval;
mod location;
mod observation;
pub mod routes;
mod service;
mod values;

pub use service::WeatherService;

use serde::Deserialize;

use crate::error::ApiError;

/// `Copy`, because the requests that wait for one cache entry all receive its error.
#[derive(Clone, Copy, Debug)]
pub enum WeatherError {
    OutsideCoverage,
    Unavailable,
    RateLimited { retry_after_seconds: u64 },
}

type WeatherResult<T> = Result<T, WeatherError>;

impl From<WeatherError> for ApiError {
    fn from(error: WeatherError) -> Self {
        match error {
            WeatherError::OutsideCoverage => Self::OutsideCoverage,
            WeatherError::Unavailable => Self::WeatherUnavailable,
            WeatherError::RateLimited {
                retry_after_seconds,
            } => Self::RateLimited {
                retry_after_seconds,
            },
        }
    }
}

/// The GeoJSON envelope of a single NWS resource.
#[derive(Deserialize)]
pub struct Feature<Properties> {
    properties: Properties,
}

/// The GeoJSON envelope of an NWS list.
#[derive(Deserialize)]
pub struct FeatureCollection<Item> {
    features: Vec<Item>,
}
