import { z } from 'zod';
import type { Coordinates } from '../../../shared/platform/platformServices';
import { logEntrySchema, type KindDetails } from '../../records';
import {
  degreesSchema,
  nameSchema,
  percentSchema,
  temperatureFSchema,
  timestampSchema,
  windMphSchema,
} from '../../records/schemas/common.schema';
import type { ApiClient } from '../client';
import type { components } from '../schema';

export type WeatherObservation = components['schemas']['WeatherObservation'];
export type WeatherForecast = components['schemas']['WeatherForecast'];
export type FireAlerts = components['schemas']['FireAlerts'];
export type FireAlert = components['schemas']['FireAlert'];
export type ForecastDetails = Extract<KindDetails, { kind: 'forecast' }>;

/** Longer than the server's 10 s limit on its own calls. */
const WEATHER_TIMEOUT_MS = 15_000;

// Responses are validated because their values are copied into immutable log entries.

const observationSchema = z.object({
  tempF: temperatureFSchema,
  rh: percentSchema,
  windMph: windMphSchema,
  gustMph: windMphSchema.nullable(),
  windDirDeg: degreesSchema.nullable(),
  observedAt: timestampSchema,
  stationId: nameSchema,
  stationName: nameSchema,
  stationDistanceMi: z.number().min(0),
});

const alertsSchema = z.object({
  timeZone: nameSchema,
  alerts: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(['red_flag_warning', 'fire_weather_watch']),
      startsAt: timestampSchema,
      endsAt: timestampSchema,
    }),
  ),
});

async function fetchBody(
  client: ApiClient,
  path: string,
  { lat, lon }: Coordinates,
): Promise<object> {
  const response = await client.get<object>(path, {
    params: { lat, lon },
    timeout: WEATHER_TIMEOUT_MS,
  });
  return response.data;
}

export async function fetchObservation(
  client: ApiClient,
  coordinates: Coordinates,
): Promise<WeatherObservation> {
  return observationSchema.parse(await fetchBody(client, '/weather', coordinates));
}

export async function fetchForecast(
  client: ApiClient,
  coordinates: Coordinates,
): Promise<WeatherForecast> {
  const body = await fetchBody(client, '/weather/forecast', coordinates);
  return logEntrySchema.shape.kindDetails.parse({ ...body, kind: 'forecast' }) as ForecastDetails;
}

export async function fetchFireAlerts(
  client: ApiClient,
  coordinates: Coordinates,
): Promise<FireAlerts> {
  return alertsSchema.parse(await fetchBody(client, '/weather/alerts', coordinates));
}
