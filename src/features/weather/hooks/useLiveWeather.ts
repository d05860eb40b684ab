import type { WeatherObservation } from '../../../services/api/endpoints/weather.api';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { useClock } from '../../../shared/utils/clock';
import { isRecentFetch, type WeatherFailure } from '../weather.rules';
import { OBSERVATION_RESOURCE, useWeatherResource } from './useWeatherResource';

export interface LiveWeather {
  /** The last reading for this location, of any age, in whole °F, percent and mph. */
  reading: WeatherObservation | null;
  failure: WeatherFailure | null;
  /** Returns `reading` if it was fetched in the 15 minutes before this call, and otherwise null. */
  getFreshReading(): WeatherObservation | null;
}

export function useLiveWeather(coordinates: Coordinates | null): LiveWeather {
  const clock = useClock();
  const { entry, failure } = useWeatherResource(OBSERVATION_RESOURCE, coordinates);
  return {
    reading: entry?.data ?? null,
    failure,
    getFreshReading: () =>
      entry && isRecentFetch(entry.fetchedAt, clock.now()) ? entry.data : null,
  };
}
