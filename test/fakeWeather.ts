import { addHours, subMinutes } from 'date-fns';
import { createErrorResponse } from './fakeApi';
import { TEST_START_TIME } from './fakeClock';

export const TEST_OBSERVATION = {
  tempF: 58,
  rh: 34,
  windMph: 18,
  gustMph: 24,
  windDirDeg: 225,
  observedAt: subMinutes(TEST_START_TIME, 4).toISOString(),
  stationId: 'KTST',
  stationName: 'Test Airport',
  stationDistanceMi: 6.2,
};

/** Returns the timestamp `hourCount` hours after `startTime`. */
export function getHourStart(hourCount, startTime = TEST_START_TIME) {
  return addHours(startTime, hourCount).toISOString();
}

/** A week of identical hours. `getOverrides(hourIndex)` changes the values of one hour. */
export function createTestForecast(getOverrides = _hourIndex => ({}), startTime = TEST_START_TIME) {
  return {
    issuedAt: subMinutes(startTime, 235).toISOString(),
    timeZone: 'America/Chicago',
    hours: Array.from({ length: 168 }, (_, hourIndex) => ({
      startsAt: getHourStart(hourIndex, startTime),
      tempF: 55,
      rh: 40,
      windMph: 10,
      gustMph: 14,
      windDirDeg: 225,
      rainChance: 5,
      mixingHeightFt: 2400,
      transportWindMph: 12,
      transportWindDirDeg: 315,
      dispersionIndex: 45,
      ...getOverrides(hourIndex),
    })),
  };
}

/** A Red Flag Warning from 10 AM to 6 PM CST on the day of `TEST_START_TIME`. */
export function createTestAlert(overrides = {}) {
  return {
    id: 'test-alert',
    kind: 'red_flag_warning',
    startsAt: getHourStart(0),
    endsAt: getHourStart(8),
    ...overrides,
  };
}

/** Answers the three weather routes. Assign to a member to change the later responses. */
export function createFakeWeather(overrides = {}) {
  const weather = {
    observation: TEST_OBSERVATION,
    forecast: createTestForecast(),
    alerts: [],
    isFailing: false,
    /** Routes that fail while the others work, such as '/weather/alerts'. */
    failingPaths: [],
    isOutsideCoverage: false,
    ...overrides,
    /** The `FakeEndpoint` for `createTestDevice`. */
    handleRequest({ url }) {
      const data = {
        '/weather': weather.observation,
        '/weather/forecast': weather.forecast,
        '/weather/alerts': { timeZone: weather.forecast.timeZone, alerts: weather.alerts },
      }[url];
      if (!data) {
        return null;
      }
      if (weather.isFailing || weather.failingPaths.includes(url)) {
        return createErrorResponse(503, 'weather_unavailable');
      }
      return weather.isOutsideCoverage
        ? createErrorResponse(404, 'outside_coverage')
        : { status: 200, data };
    },
  };
  return weather;
}
