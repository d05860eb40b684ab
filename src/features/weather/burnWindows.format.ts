import { i18n } from '../../i18n';
import type { WindHeight } from '../../services/records';
import {
  FEET,
  formatMeasurement,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import { formatInstant } from '../../shared/utils/date.utils';
import { formatNumber } from '../../shared/utils/number.utils';
import { formatShortViolation, formatWindHeight } from '../plans';
import type { CheckedHour } from './burnWindows.rules';
import { COLUMN_COUNT, PERIOD_START_HOURS, type DayPeriod } from './hourGrid.rules';
import { formatParameterNames, formatWind } from './weather.format';

const t = i18n.getFixedT(null, 'weather');

/** Formats as "7 AM" to "6 PM", or "7 PM" to "6 AM". */
export function formatColumnLabels(period: DayPeriod): string[] {
  return Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => {
    const time = new Date(Date.UTC(2000, 0, 1, PERIOD_START_HOURS[period] + columnIndex));
    return formatInstant(time, 'hour', 'UTC');
  });
}

/** Formats a date such as "2027-01-09", which has no time zone. */
export function formatRowDate(date: string, style: 'weekday' | 'monthDay'): string {
  return formatInstant(`${date}T00:00:00Z`, style, 'UTC');
}

/** Lists every reason why `hour` is not a window, or only "In Rx". */
export function formatHourFindings(hour: CheckedHour, units: UnitPreferences): string[] {
  const findings = [
    ...(hour.status === 'red_flag' ? [t('alerts.red_flag_warning')] : []),
    ...hour.check.violations.map(violation =>
      formatShortViolation(violation, units).replace(/^./, letter => letter.toUpperCase()),
    ),
    ...hour.missingParameters.map(parameter =>
      t('windows.missingValue', { parameter: formatParameterNames([parameter]) }),
    ),
  ];
  return findings.length > 0 ? findings : [t('windows.statuses.in_rx')];
}

export interface CellPosition {
  period: DayPeriod;
  weekday: string;
  time: string;
}

/** Formats as "Wed 2 PM: In Rx", for a screen reader. */
export function formatCellLabel(
  { period, weekday, time }: CellPosition,
  hour: CheckedHour,
  units: UnitPreferences,
): string {
  const findings = formatHourFindings(hour, units).join(', ');
  return t(`windows.cellLabels.${period}`, { weekday, time, findings });
}

function formatHourWind(
  { windMph, windDirDeg, check }: CheckedHour,
  windHeight: WindHeight | null,
  unit: DisplayUnit,
): string | null {
  const wind = windMph === null ? null : formatWind(windMph, windDirDeg, unit);
  const height = formatWindHeight(windHeight);
  if (!wind || !height || !check.adjustedWindMph) {
    return wind;
  }
  const speed = formatMeasurement(check.adjustedWindMph, unit);
  return t('windows.adjustedWind', { wind, speed, height });
}

/** Formats as "55 °F", "RH 40%", "SW 10 mph (8.7 mph at 20 ft)", "Gusts to 14 mph" and "Rain 5%". */
export function formatHourConditions(
  hour: CheckedHour,
  windHeight: WindHeight | null,
  { temperature, speed }: UnitPreferences,
): string[] {
  const parts = [
    hour.tempF !== null && formatMeasurement(hour.tempF, temperature),
    hour.rh !== null && t('forecast.rh', { range: formatMeasurement(hour.rh, PERCENT) }),
    formatHourWind(hour, windHeight, speed),
    hour.gustMph !== null && t('forecast.gusts', { speed: formatMeasurement(hour.gustMph, speed) }),
    hour.rainChance !== null &&
      t('windows.rain', { chance: formatMeasurement(hour.rainChance, PERCENT, 0) }),
  ];
  return parts.filter(part => typeof part === 'string');
}

/** Formats the values that govern smoke dispersal. */
export function formatSmokeValues(
  hour: CheckedHour,
  { speed }: UnitPreferences,
): Array<{ label: string; text: string }> {
  const formatOptional = (value: number | null, format: (value: number) => string): string =>
    value === null ? t('windows.notIssued') : format(value);
  return [
    {
      label: t('windows.values.mixingHeight'),
      text: formatOptional(hour.mixingHeightFt, feet => formatMeasurement(feet, FEET)),
    },
    {
      label: t('windows.values.transportWind'),
      text: formatOptional(hour.transportWindMph, mph =>
        formatWind(mph, hour.transportWindDirDeg, speed),
      ),
    },
    {
      label: t('windows.values.dispersion'),
      text: formatOptional(hour.dispersionIndex, index => formatNumber(index, 0)),
    },
  ];
}
