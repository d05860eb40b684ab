import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import type { WeatherForecast } from '../../../services/api/endpoints/weather.api';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { truncateToHour, type OutlookInput } from '../burnWindows.rules';
import { getAgeMs, type WeatherFailure } from '../weather.rules';
import { ALERTS_RESOURCE, FORECAST_RESOURCE, useWeatherResource } from './useWeatherResource';

interface OutlookInputState {
  /** Null while loading, and if there is no forecast for the current hour or a later one. */
  forecast: (WeatherForecast & OutlookInput) | null;
  failure: WeatherFailure | null;
  /** True if the last refresh failed or `forecast` was issued more than a day ago. */
  isOutdated: boolean;
  refreshWeather(): Promise<unknown>;
}

/** Combines the forecast and the alerts of a location. */
export function useOutlookInput(coordinates: Coordinates | null, now: Date): OutlookInputState {
  const forecastState = useWeatherResource(FORECAST_RESOURCE, coordinates);
  const alertsState = useWeatherResource(ALERTS_RESOURCE, coordinates);
  const forecastData = forecastState.entry?.data;
  const alerts = alertsState.entry?.data.alerts;
  // Waiting prevents an hour under a warning from appearing as a window until the alerts arrive.
  const isLoadingAlerts = !alerts && !alertsState.failure;
  const currentHourStart = truncateToHour(now);

  const forecast = useMemo(() => {
    const hasHours = forecastData?.hours.some(hour => hour.startsAt >= currentHourStart);
    return forecastData && hasHours && !isLoadingAlerts
      ? { ...forecastData, alerts: alerts ?? [], currentHourStart }
      : null;
  }, [forecastData, alerts, isLoadingAlerts, currentHourStart]);

  const failure = isLoadingAlerts ? null : forecastState.failure;
  const isOld = forecast !== null && getAgeMs(forecast.issuedAt, now) > millisecondsInDay;
  return {
    forecast,
    failure,
    isOutdated: failure !== null || isOld,
    refreshWeather: () =>
      Promise.all([forecastState.refreshWeather(), alertsState.refreshWeather()]),
  };
}
