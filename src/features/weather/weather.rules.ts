import { millisecondsInMinute } from 'date-fns/constants';
import type {
  FireAlert,
  ForecastDetails,
  WeatherForecast,
  WeatherObservation,
} from '../../services/api/endpoints/weather.api';
import type { ForecastHour } from '../../services/records';
import { formatLocalIso, type Instant } from '../../shared/utils/date.utils';
import { roundNumber } from '../../shared/utils/number.utils';

const MAX_FRESH_AGE_MS = 15 * millisecondsInMinute;
/** `useNow` lags the clock, so a time that was just written can be slightly ahead of it. */
const MAX_CLOCK_LAG_MS = millisecondsInMinute;

export type WeatherFailure = 'no_position' | 'offline' | 'outside_coverage' | 'unavailable';

/** True if setting or correcting the unit's position resolves `failure`. */
export function isPositionFailure(failure: WeatherFailure | null): boolean {
  return failure === 'no_position' || failure === 'outside_coverage';
}

export function getAgeMs(timestamp: string, now: Date): number {
  return now.getTime() - Date.parse(timestamp);
}

export function isObservationStale({ observedAt }: WeatherObservation, now: Date): boolean {
  return getAgeMs(observedAt, now) > MAX_FRESH_AGE_MS;
}

/** A `fetchedAt` in the future means that the clock was set back, so the real age is unknown. */
export function isRecentFetch(fetchedAt: string, now: Date): boolean {
  const ageMs = getAgeMs(fetchedAt, now);
  return ageMs >= -MAX_CLOCK_LAG_MS && ageMs <= MAX_FRESH_AGE_MS;
}

function roundNullableValue(value: number | null): number | null {
  return value === null ? null : roundNumber(value, 0);
}

/** Rounds to whole units, so that the displayed, checked and stored values are the same. */
export function roundObservation(observation: WeatherObservation): WeatherObservation {
  const windMph = roundNumber(observation.windMph, 0);
  return {
    ...observation,
    tempF: roundNumber(observation.tempF, 0),
    rh: roundNumber(observation.rh, 0),
    windMph,
    gustMph: roundNullableValue(observation.gustMph),
    windDirDeg: windMph === 0 ? null : observation.windDirDeg,
    stationDistanceMi: roundNumber(observation.stationDistanceMi, 1),
  };
}

function roundForecastHour(hour: ForecastHour): ForecastHour {
  return {
    ...hour,
    tempF: roundNullableValue(hour.tempF),
    rh: roundNullableValue(hour.rh),
    windMph: roundNullableValue(hour.windMph),
    gustMph: roundNullableValue(hour.gustMph),
    mixingHeightFt: roundNullableValue(hour.mixingHeightFt),
    transportWindMph: roundNullableValue(hour.transportWindMph),
  };
}

export function roundForecast({ issuedAt, timeZone, hours }: WeatherForecast): WeatherForecast {
  return { issuedAt, timeZone, hours: hours.map(roundForecastHour) };
}

/** Returns the calendar date in `timeZone`, or in the device's zone if omitted: "2027-01-09". */
export function getLocalDate(instant: Instant, timeZone?: string): string {
  return formatLocalIso(instant, timeZone).slice(0, 10);
}

/** Returns the hours of `localDate` in the forecast's time zone, or null if they have no values. */
export function getDayForecast(
  { issuedAt, timeZone, hours }: WeatherForecast,
  localDate: string,
): ForecastDetails | null {
  const dayHours = hours.filter(hour => getLocalDate(hour.startsAt, timeZone) === localDate);
  const hasValues = dayHours.some(hour => hour.tempF !== null);
  return hasValues ? { kind: 'forecast', issuedAt, timeZone, hours: dayHours } : null;
}

/** Omits the alerts that have ended, and sorts warnings before watches. */
export function listUnexpiredAlerts(alerts: FireAlert[], now: Date): FireAlert[] {
  const getRank = ({ kind }: FireAlert): number => (kind === 'red_flag_warning' ? 0 : 1);
  return alerts
    .filter(alert => getAgeMs(alert.endsAt, now) < 0)
    .sort((first, second) => getRank(first) - getRank(second));
}

export function isWarningInEffect({ kind, startsAt, endsAt }: FireAlert, now: Date): boolean {
  return kind === 'red_flag_warning' && getAgeMs(startsAt, now) >= 0 && getAgeMs(endsAt, now) < 0;
}
