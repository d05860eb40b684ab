use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult};

const EARTH_RADIUS_MI: f64 = 3958.8;

#[derive(Clone, Copy, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Point {
    /// Latitude in degrees.
    #[param(minimum = -90, maximum = 90)]
    pub lat: f64,
    /// Longitude in degrees.
    #[param(minimum = -180, maximum = 180)]
    pub lon: f64,
}

impl Point {
    pub fn check_bounds(self) -> ApiResult<()> {
        for (name, degrees, limit) in [("lat", self.lat, 90.0), ("lon", self.lon, 180.0)] {
            if !(-limit..=limit).contains(&degrees) {
                let message = format!("{name} must be between -{limit} and {limit}");
                return Err(ApiError::InvalidRequest(message));
            }
        }
        Ok(())
    }

    /// Formats as `lat,lon` with at most four decimals. The NWS redirects any other form.
    pub fn format_for_nws(self) -> String {
        let round_degrees = |degrees: f64| (degrees * 1e4).round() / 1e4 + 0.0;
        format!("{},{}", round_degrees(self.lat), round_degrees(self.lon))
    }

    /// Returns the great-circle distance by the haversine formula.
    pub fn calculate_distance_mi(self, other: Self) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let latitude_factor = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let angle_haversine =
            haversine(other.lat - self.lat) + latitude_factor * haversine(other.lon - self.lon);
        2.0 * EARTH_RADIUS_MI * angle_haversine.clamp(0.0, 1.0).sqrt().asin()
    }
}

/// The properties of `/points/{point}`. A point without a forecast grid has null members.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PointProperties {
    grid_id: Option<String>,
    grid_x: Option<u32>,
    grid_y: Option<u32>,
    time_zone: Option<String>,
    fire_weather_zone: Option<String>,
}

pub struct Location {
    pub office_id: String,
    /// `x,y` of a 2.5 km cell in the office's grid.
    pub grid_cell: String,
    pub time_zone: Tz,
    pub fire_zone_id: Option<String>,
}

impl PointProperties {
    pub fn to_location(&self) -> Option<Location> {
        let fire_zone_url = self.fire_weather_zone.as_deref();
        Some(Location {
            office_id: self.grid_id.clone()?,
            grid_cell: format!("{},{}", self.grid_x?, self.grid_y?),
            time_zone: self.time_zone.as_deref()?.parse().ok()?,
            fire_zone_id: fire_zone_url.and_then(|url| url.rsplit('/').next().map(String::from)),
        })
    }
}
