use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::interval::Interval;
use super::values::{Quantity, format_timestamp};

const FORECAST_HOUR_COUNT: i64 = 7 * 24;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherForecast {
    #[schema(format = DateTime)]
    issued_at: String,
    /// The IANA time zone of the location.
    time_zone: &'static str,
    /// 168 consecutive hours, starting with the current one.
    hours: Vec<ForecastHour>,
}

/// A value is null if the office issues none for the hour. Calm wind has a null direction.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForecastHour {
    #[schema(format = DateTime)]
    starts_at: String,
    #[schema(required)]
    temp_f: Option<f64>,
    #[schema(required)]
    rh: Option<f64>,
    #[schema(required)]
    wind_mph: Option<f64>,
    #[schema(required)]
    gust_mph: Option<f64>,
    #[schema(required)]
    wind_dir_deg: Option<f64>,
    #[schema(required)]
    rain_chance: Option<f64>,
    #[schema(required)]
    mixing_height_ft: Option<f64>,
    #[schema(required)]
    transport_wind_mph: Option<f64>,
    #[schema(required)]
    transport_wind_dir_deg: Option<f64>,
    #[schema(required)]
    dispersion_index: Option<f64>,
}

/// The properties of `/gridpoints/{office}/{x},{y}`. Each layer has its own intervals.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Grid {
    update_time: DateTime<Utc>,
    temperature: Option<Layer>,
    relative_humidity: Option<Layer>,
    wind_speed: Option<Layer>,
    wind_gust: Option<Layer>,
    wind_direction: Option<Layer>,
    probability_of_precipitation: Option<Layer>,
    mixing_height: Option<Layer>,
    transport_wind_speed: Option<Layer>,
    transport_wind_direction: Option<Layer>,
    dispersion_index: Option<Layer>,
    /// Some offices fill this layer instead of `dispersion_index`.
    atmospheric_dispersion_index: Option<Layer>,
}

#[derive(Deserialize)]
struct Layer {
    #[serde(default, rename = "uom")]
    unit_code: String,
    #[serde(default)]
    values: Vec<LayerValue>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LayerValue {
    valid_time: Interval,
    value: Option<f64>,
}

impl Layer {
    fn find_value(&self, time: DateTime<Utc>, quantity: Quantity) -> Option<f64> {
        let mut entries = self.values.iter();
        let entry = entries.find(|entry| entry.valid_time.0.contains(&time))?;
        quantity.convert_value(entry.value?, &self.unit_code)
    }
}

fn build_hour(grid: &Grid, time: DateTime<Utc>) -> ForecastHour {
    let read_layer = |layer: &Option<Layer>, quantity| layer.as_ref()?.find_value(time, quantity);
    let read_direction =
        |layer, speed_mph| read_layer(layer, Quantity::Degrees).filter(|_| speed_mph != Some(0.0));
    let wind_mph = read_layer(&grid.wind_speed, Quantity::SpeedMph);
    let transport_wind_mph = read_layer(&grid.transport_wind_speed, Quantity::SpeedMph);
    ForecastHour {
        starts_at: format_timestamp(time),
        temp_f: read_layer(&grid.temperature, Quantity::TemperatureF),
        rh: read_layer(&grid.relative_humidity, Quantity::Percent),
        wind_mph,
        gust_mph: read_layer(&grid.wind_gust, Quantity::SpeedMph),
        wind_dir_deg: read_direction(&grid.wind_direction, wind_mph),
        rain_chance: read_layer(&grid.probability_of_precipitation, Quantity::Percent),
        mixing_height_ft: read_layer(&grid.mixing_height, Quantity::HeightFt),
        transport_wind_mph,
        transport_wind_dir_deg: read_direction(&grid.transport_wind_direction, transport_wind_mph),
        dispersion_index: read_layer(&grid.dispersion_index, Quantity::Index)
            .or_else(|| read_layer(&grid.atmospheric_dispersion_index, Quantity::Index)),
    }
}

/// Returns `None` if `grid` has expired, that is, it has no temperature from the current hour on.
pub fn build_forecast(grid: &Grid, time_zone: Tz, now: DateTime<Utc>) -> Option<WeatherForecast> {
    let current_hour = now.duration_trunc(TimeDelta::hours(1)).ok()?;
    let hours: Vec<_> = (0..FORECAST_HOUR_COUNT)
        .map(|hour_index| build_hour(grid, current_hour + TimeDelta::hours(hour_index)))
        .collect();
    let has_values = hours.iter().any(|hour| hour.temp_f.is_some());
    has_values.then(|| WeatherForecast {
        issued_at: format_timestamp(grid.update_time),
        time_zone: time_zone.name(),
        hours,
    })
}
