import { millisecondsInMinute } from 'date-fns/constants';
import { i18n } from '../../i18n';
import type { WeatherObservation } from '../../services/api/endpoints/weather.api';
import { formatMeasurement, type DisplayUnit } from '../../shared/preferences/unitPreferences';
import { getCompassDirection } from '../../shared/utils/compass.utils';
import { formatDateTime, formatDuration, formatInstant } from '../../shared/utils/date.utils';
import { formatNumber } from '../../shared/utils/number.utils';
import { formatDistinctValues, type NumericRxParameter, type RxCheck } from '../plans';
import { preventLineBreaks } from './weather.format';
import { getLocalDate } from './weather.rules';

const t = i18n.getFixedT(null, 'weather');

/** Formats the value that `check` compared, without a symbol and never equal to a violated limit. */
export function formatCheckedNumber(
  parameter: NumericRxParameter,
  reportedValue: number,
  check: RxCheck | null,
  unit: DisplayUnit,
): string {
  const value = check?.parameters[parameter]?.value ?? reportedValue;
  const limit =
    check?.violations.find(violation => violation.parameter === parameter)?.limit ?? null;
  return limit === null
    ? formatNumber(unit.toDisplay(value), 1)
    : formatDistinctValues(value, limit, { ...unit, symbol: '' })[0].trim();
}

function formatDirection({ windMph, windDirDeg }: WeatherObservation): string {
  if (windDirDeg === null) {
    return t(windMph === 0 ? 'calm' : 'panel.variableWind');
  }
  return t('panel.windFrom', { direction: getCompassDirection(windDirDeg) });
}

/** Formats as "From SW · gusts 24". The gust is at the same height as the displayed wind. */
export function formatWindDetails(
  reading: WeatherObservation,
  check: RxCheck | null,
  unit: DisplayUnit,
): string {
  // `checkPrescription` adjusts a gust only if the plan limits gusts.
  const isOnlyWindAdjusted = check && check.adjustedWindMph !== null && !check.parameters.gust;
  if (reading.gustMph === null || isOnlyWindAdjusted) {
    return formatDirection(reading);
  }
  const speed = formatCheckedNumber('gust', reading.gustMph, check, unit);
  return `${formatDirection(reading)} · ${t('panel.gusts', { speed })}`;
}

/** Formats the unadjusted station wind as "18 mph, gusts 24 mph". */
export function formatReportedWind(
  { windMph, gustMph }: WeatherObservation,
  unit: DisplayUnit,
): string {
  const speed = formatMeasurement(windMph, unit);
  return gustMph === null
    ? speed
    : t('panel.reportedWithGusts', { speed, gusts: formatMeasurement(gustMph, unit) });
}

/** Formats as "Columbia Regional Airport · 11.2 mi away · observed 9:56 AM". */
export function formatStation(reading: WeatherObservation, now: Date, timeZone?: string): string {
  const { stationName, stationDistanceMi, observedAt } = reading;
  const isToday = getLocalDate(observedAt, timeZone) === getLocalDate(now, timeZone);
  return t('panel.station', {
    name: stationName,
    distance: formatNumber(stationDistanceMi, 1),
    time: isToday
      ? formatInstant(observedAt, 'time', timeZone)
      : formatDateTime(observedAt, timeZone),
  });
}

/** `ageMs` is null if the burn has no weather entry. */
export function formatLastRecorded(ageMs: number | null, isOverdue: boolean): string {
  if (ageMs === null) {
    return t(isOverdue ? 'panel.firstOverdue' : 'panel.neverRecorded');
  }
  if (ageMs < millisecondsInMinute) {
    return t('panel.justRecorded');
  }
  const age = preventLineBreaks(formatDuration(ageMs));
  return t(isOverdue ? 'panel.overdue' : 'panel.lastRecorded', { age });
}
