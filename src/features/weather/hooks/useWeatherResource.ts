import { skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { getApiErrorCode, useApiClient, type ApiClient } from '../../../services/api/client';
import {
  fetchFireAlerts,
  fetchForecast,
  fetchObservation,
  type FireAlerts,
  type WeatherForecast,
  type WeatherObservation,
} from '../../../services/api/endpoints/weather.api';
import { useRecordQuery, useRecordStore } from '../../../services/records';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { useClock } from '../../../shared/utils/clock';
import { getAgeMs, roundForecast, roundObservation, type WeatherFailure } from '../weather.rules';
import { findCacheEntry, saveCacheEntry, type CacheEntry } from '../weatherCache.repository';

const RETRY_INTERVAL_MS = millisecondsInMinute;
/** A screen that opens within this time of a response reuses it. */
const MAX_REUSE_AGE_MS = millisecondsInMinute;

interface WeatherResource<Data> {
  name: string;
  refreshIntervalMs: number;
  fetchData(client: ApiClient, coordinates: Coordinates): Promise<Data>;
}

/** A failure is a result, not a rejection, so that it stays visible while the retry is pending. */
type RequestResult<Data> =
  | { entry: CacheEntry<Data>; failure: null }
  | { entry: null; failure: WeatherFailure };

export interface WeatherResourceState<Data> {
  /** The last successful response for this location, which may predate this launch. */
  entry: CacheEntry<Data> | null;
  /** Why the last request failed. `entry` and `failure` are both null during the first load. */
  failure: WeatherFailure | null;
  refreshWeather(): Promise<unknown>;
}

export const OBSERVATION_RESOURCE: WeatherResource<WeatherObservation> = {
  name: 'observation',
  refreshIntervalMs: 2 * millisecondsInMinute,
  fetchData: (client, coordinates) => fetchObservation(client, coordinates).then(roundObservation),
};

export const FORECAST_RESOURCE: WeatherResource<WeatherForecast> = {
  name: 'forecast',
  refreshIntervalMs: 30 * millisecondsInMinute,
  fetchData: (client, coordinates) => fetchForecast(client, coordinates).then(roundForecast),
};

export const ALERTS_RESOURCE: WeatherResource<FireAlerts> = {
  name: 'alerts',
  refreshIntervalMs: 5 * millisecondsInMinute,
  fetchData: fetchFireAlerts,
};

function classifyFailure(error: unknown, isOnline: boolean): WeatherFailure {
  if (getApiErrorCode(error) === 'outside_coverage') {
    return 'outside_coverage';
  }
  return isOnline ? 'unavailable' : 'offline';
}

/**
 * Requests `resource` on an interval, on app focus, when connectivity changes, and on mount unless
 * a recent response exists.
 */
export function useWeatherResource<Data>(
  resource: WeatherResource<Data>,
  coordinates: Coordinates | null,
): WeatherResourceState<Data> {
  const client = useApiClient();
  const store = useRecordStore();
  const clock = useClock();
  const { network } = usePlatform();
  const key = [resource.name, coordinates?.lat.toFixed(4), coordinates?.lon.toFixed(4)].join(' ');

  async function requestEntry(position: Coordinates): Promise<RequestResult<Data>> {
    try {
      const data = await resource.fetchData(client, position);
      const entry = { data, fetchedAt: clock.now().toISOString() };
      // A failed cache write, for example on a full disk, must not hide current weather.
      await store.write(context => saveCacheEntry(context, key, entry)).catch(console.warn);
      return { entry, failure: null };
    } catch (error) {
      return { entry: null, failure: classifyFailure(error, network.isOnline()) };
    }
  }

  const cacheQuery = useRecordQuery(
    {
      queryKey: ['weatherCache', key],
      tables: ['weatherCache'],
      read: database => findCacheEntry<Data>(database, key),
    },
    { enabled: coordinates !== null },
  );
  const { data: result, refetch } = useQuery({
    queryKey: ['weatherRequest', key],
    queryFn: coordinates ? () => requestEntry(coordinates) : skipToken,
    // Each result must be a new object, because that schedules the next request.
    structuralSharing: false,
    refetchOnMount: ({ state: { data } }) =>
      !data?.entry || Math.abs(getAgeMs(data.entry.fetchedAt, clock.now())) > MAX_REUSE_AGE_MS,
  });

  useEffect(() => {
    if (!result) {
      return undefined;
    }
    const refetchResource = (): unknown => refetch({ cancelRefetch: false });
    const delayMs = result.failure ? RETRY_INTERVAL_MS : resource.refreshIntervalMs;
    const cancelTimer = clock.setTimer(refetchResource, delayMs);
    const unsubscribe = network.subscribe(refetchResource);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [result, refetch, resource, clock, network]);

  // Reporting a failure before the cache is read would briefly show the state without data.
  const requestFailure = cacheQuery.isPending ? null : result?.failure ?? null;
  return {
    entry: result?.entry ?? cacheQuery.data ?? null,
    failure: coordinates ? requestFailure : 'no_position',
    refreshWeather: refetch,
  };
}
