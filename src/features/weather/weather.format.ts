import { i18n } from '../../i18n';
import type { FireAlert, WeatherForecast } from '../../services/api/endpoints/weather.api';
import type { ForecastHour } from '../../services/records';
import {
  FEET,
  formatMeasurement,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import { getCompassDirection } from '../../shared/utils/compass.utils';
import { formatInstant, type Instant } from '../../shared/utils/date.utils';
import { formatDirections, formatRange, type RxParameter } from '../plans';
import { getAgeMs, getLocalDate } from './weather.rules';

const t = i18n.getFixedT(null, 'weather');

type ForecastValueKey = Exclude<keyof ForecastHour, 'startsAt'>;

/** Formats a day of the coming week as "Today", "Tue" or, seven days from now, "Next Sat". */
function formatDay(instant: string, timeZone: string, now: Date): string {
  const weekday = formatInstant(instant, 'weekday', timeZone);
  if (weekday !== formatInstant(now, 'weekday', timeZone)) {
    return weekday;
  }
  const isToday = getLocalDate(instant, timeZone) === getLocalDate(now, timeZone);
  return isToday ? t('today') : t('nextWeekday', { weekday });
}

/** Formats as "4 PM" or "4:30 PM". */
function formatClockTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, 'time', timeZone).replace(':00', '');
}

/** Like `formatClockTime`, with the zone appended if the device's clock shows another time. */
function formatZonedTime(instant: Instant, timeZone: string): string {
  const isDeviceZone = formatInstant(instant, 'time', timeZone) === formatInstant(instant, 'time');
  return formatInstant(instant, isDeviceZone ? 'time' : 'timeWithZone', timeZone).replace(
    ':00',
    '',
  );
}

/** Formats as "Tue 10 AM". */
export function formatDayAndTime(instant: string, timeZone: string, now: Date): string {
  return `${formatDay(instant, timeZone, now)} ${formatZonedTime(instant, timeZone)}`;
}

/** Formats `instant` without its day if that is the day of `reference`. */
function formatEndTime(instant: string, reference: Instant, timeZone: string, now: Date): string {
  return getLocalDate(instant, timeZone) === getLocalDate(reference, timeZone)
    ? formatZonedTime(instant, timeZone)
    : formatDayAndTime(instant, timeZone, now);
}

/** Formats as "Tue 11 AM to 4 PM" or "Tue 9 PM to Wed 2 AM". */
export function formatPeriod(
  { startsAt, endsAt }: { startsAt: string; endsAt: string },
  timeZone: string,
  now: Date,
): string {
  return t('timeRange', {
    start: `${formatDay(startsAt, timeZone, now)} ${formatClockTime(startsAt, timeZone)}`,
    end: formatEndTime(endsAt, startsAt, timeZone, now),
  });
}

export function formatAlertPeriod(alert: FireAlert, timeZone: string, now: Date): string {
  return getAgeMs(alert.startsAt, now) >= 0
    ? t('alerts.inEffect', { end: formatEndTime(alert.endsAt, now, timeZone, now) })
    : formatPeriod(alert, timeZone, now);
}

/** Replaces each space with a non-breaking one. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Formats as "Jan 9, 6:05 AM CST". */
export function formatIssueTime({ issuedAt, timeZone }: WeatherForecast): string {
  const date = formatInstant(issuedAt, 'monthDay', timeZone);
  return preventLineBreaks(`${date}, ${formatInstant(issuedAt, 'timeWithZone', timeZone)}`);
}

/** Formats as "gust, fuel moisture". */
export function formatParameterNames(parameters: RxParameter[]): string {
  return parameters
    .map(parameter => i18n.t(`prescription:parameters.${parameter}.short`))
    .join(', ');
}

/** Formats as "NW 12 mph", "12 mph" or "Calm". */
export function formatWind(speedMph: number, degrees: number | null, unit: DisplayUnit): string {
  if (speedMph === 0) {
    return t('calm');
  }
  const speed = formatMeasurement(speedMph, unit);
  return degrees === null ? speed : `${getCompassDirection(degrees)} ${speed}`;
}

function listValues(hours: ForecastHour[], key: ForecastValueKey): number[] {
  return hours.map(hour => hour[key]).filter(value => value !== null);
}

function formatExtent(values: number[], unit: DisplayUnit): string | null {
  if (values.length === 0) {
    return null;
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  return min === max ? formatMeasurement(min, unit) : formatRange({ min, max }, unit);
}

function formatMaximum(values: number[], unit: DisplayUnit): string | null {
  return values.length === 0 ? null : formatMeasurement(Math.max(...values), unit);
}

/** Formats the extent of `hours` as "52–61 °F", "RH 33–45%" and "NW 7–11 mph". */
export function formatConditions(hours: ForecastHour[], units: UnitPreferences): string[] {
  const rh = formatExtent(listValues(hours, 'rh'), PERCENT);
  const wind = formatExtent(listValues(hours, 'windMph'), units.speed);
  const directions = formatDirections(listValues(hours, 'windDirDeg').map(getCompassDirection));
  return [
    formatExtent(listValues(hours, 'tempF'), units.temperature),
    rh && t('forecast.rh', { range: rh }),
    wind && `${directions} ${wind}`.trim(),
  ].filter(text => text !== null);
}

/** Formats the gusts, chance of rain and mixing height of `hours`, where they have values. */
export function formatSecondaryConditions(hours: ForecastHour[], units: UnitPreferences): string[] {
  const speed = formatMaximum(listValues(hours, 'gustMph'), units.speed);
  const chance = formatMaximum(listValues(hours, 'rainChance'), PERCENT);
  const range = formatExtent(listValues(hours, 'mixingHeightFt'), FEET);
  return [
    speed && t('forecast.gusts', { speed }),
    chance && t('forecast.rain', { chance }),
    range && t('forecast.mixingHeight', { range }),
  ].filter(text => text !== null);
}
