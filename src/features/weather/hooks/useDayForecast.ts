import { useMemo } from 'react';
import type { ForecastDetails } from '../../../services/api/endpoints/weather.api';
import { useNow } from '../../../shared/hooks/useNow';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { getDayForecast, getLocalDate } from '../weather.rules';
import { FORECAST_RESOURCE, useWeatherResource } from './useWeatherResource';

/** Returns today's forecast from the cache or the network, or null while neither has one. */
export function useDayForecast(coordinates: Coordinates | null): ForecastDetails | null {
  const now = useNow();
  const forecast = useWeatherResource(FORECAST_RESOURCE, coordinates).entry?.data;
  const localDate = getLocalDate(now, forecast?.timeZone);
  return useMemo(
    () => (forecast ? getDayForecast(forecast, localDate) : null),
    [forecast, localDate],
  );
}
