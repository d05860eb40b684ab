import { i18n } from '../../../i18n';
import type { Prescription, RxViolation, WindHeight } from '../../../services/records';
import {
  appendSymbol,
  FEET,
  formatMeasurement,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../../shared/preferences/unitPreferences';
import {
  COMPASS_DIRECTIONS,
  getCompassDirection,
  getOppositeDirection,
  type CompassDirection,
} from '../../../shared/utils/compass.utils';
import { formatNumber, roundNumber } from '../../../shared/utils/number.utils';
import {
  getRxLimits,
  listLimitedParameters,
  type NumericRxParameter,
  type RxLimits,
  type RxParameter,
} from './prescription.rules';

const t = i18n.getFixedT(null, 'prescription');

const MAX_DECIMALS = 12;
const MAX_TYPED_DECIMALS = 3;

export interface PrescriptionRow {
  parameter: RxParameter;
  /** "Wind speed (20 ft)" */
  label: string;
  /** "5–15 mph" */
  text: string;
}

export function getRxUnit(
  parameter: NumericRxParameter,
  preferences: UnitPreferences,
): DisplayUnit {
  return {
    temperature: preferences.temperature,
    rh: PERCENT,
    wind: preferences.speed,
    gust: preferences.speed,
    fuel_moisture: PERCENT,
    mixing_height: FEET,
  }[parameter];
}

/** Formats two stored values with one decimal, or with as many as it takes to make them differ. */
export function formatDistinctValues(
  first: number,
  second: number,
  unit: DisplayUnit,
): [string, string] {
  const decimals = countDistinguishingDecimals(unit.toDisplay(first), unit.toDisplay(second));
  return [formatMeasurement(first, unit, decimals), formatMeasurement(second, unit, decimals)];
}

function countDistinguishingDecimals(first: number, second: number): number {
  let decimals = 1;
  while (
    decimals < MAX_DECIMALS &&
    roundNumber(first, decimals) === roundNumber(second, decimals)
  ) {
    decimals += 1;
  }
  return decimals;
}

/** Formats in compass order: "S, SW, W". */
export function formatDirections(directions: readonly CompassDirection[]): string {
  return COMPASS_DIRECTIONS.filter(direction => directions.includes(direction)).join(', ');
}

export function formatSmokeDirections(windDirections: readonly CompassDirection[]): string {
  return t('smokeMoves', {
    directions: formatDirections(windDirections.map(getOppositeDirection)),
  });
}

/**
 * Formats as "Wind 18 mph is over the 15 mph maximum". With `prescription`, a direction violation
 * also names the allowed sectors.
 */
export function formatViolation(
  { parameter, value, limit }: RxViolation,
  preferences: UnitPreferences,
  prescription?: Prescription | null,
): string {
  if (parameter === 'wind_direction' || limit === null) {
    const direction = getCompassDirection(value);
    return prescription
      ? t('violation.directionWithAllowed', {
          direction,
          allowed: formatDirections(prescription.rxWindDirs),
        })
      : t('violation.direction', { direction });
  }
  const unit = getRxUnit(parameter, preferences);
  const [valueText, limitText] = formatDistinctValues(value, limit, unit);
  return t(value > limit ? 'violation.over' : 'violation.under', {
    subject: t(`parameters.${parameter}.subject`),
    value: valueText,
    limit: limitText,
  });
}

/** Formats as "wind 3 mph over". */
export function formatShortViolation(
  { parameter, value, limit }: RxViolation,
  preferences: UnitPreferences,
): string {
  if (parameter === 'wind_direction' || limit === null) {
    return t('shortViolation.direction', { direction: getCompassDirection(value) });
  }
  const unit = getRxUnit(parameter, preferences);
  const difference = Math.abs(unit.toDisplay(value) - unit.toDisplay(limit));
  const differenceText = formatNumber(difference, countDistinguishingDecimals(difference, 0));
  return t(value > limit ? 'shortViolation.over' : 'shortViolation.under', {
    parameter: t(`parameters.${parameter}.short`),
    difference: appendSymbol(differenceText, unit),
  });
}

/**
 * Shows a limit as it was typed. If a unit conversion made it inexact, rounds it to one decimal
 * toward the inside of the range, so that a reading equal to the displayed limit is in range.
 */
function formatLimit(limit: number, bound: keyof RxLimits, unit: DisplayUnit): string {
  const value = unit.toDisplay(limit);
  if (roundNumber(value, MAX_TYPED_DECIMALS) === roundNumber(value, MAX_DECIMALS)) {
    return formatNumber(value, MAX_TYPED_DECIMALS);
  }
  const roundInward = bound === 'min' ? Math.ceil : Math.floor;
  return formatNumber(roundInward(value * 10) / 10);
}

/** Formats without the unit symbol: "40–70", "≥ 1,700" or "≤ 20". Two open bounds are "". */
export function formatShortRange({ min, max }: RxLimits, unit: DisplayUnit): string {
  if (min === null) {
    return max === null ? '' : `≤ ${formatLimit(max, 'max', unit)}`;
  }
  if (max === null) {
    return `≥ ${formatLimit(min, 'min', unit)}`;
  }
  // An en dash beside a minus sign is ambiguous.
  const separator = unit.toDisplay(min) < 0 ? ` ${t('rangeSeparator')} ` : '–';
  return `${formatLimit(min, 'min', unit)}${separator}${formatLimit(max, 'max', unit)}`;
}

/** Formats as "40–70 °F", "At least 1,700 ft" or "Up to 20 mph". Two open bounds are "". */
export function formatRange({ min, max }: RxLimits, unit: DisplayUnit): string {
  if (min === null) {
    return max === null
      ? ''
      : t('atMost', { value: appendSymbol(formatLimit(max, 'max', unit), unit) });
  }
  return max === null
    ? t('atLeast', { value: appendSymbol(formatLimit(min, 'min', unit), unit) })
    : appendSymbol(formatShortRange({ min, max }, unit), unit);
}

/** Formats as "20 ft" or "eye level, open". Returns null for wind that is checked as reported. */
export function formatWindHeight(windHeight: WindHeight | null): string | null {
  return windHeight && windHeight !== 'as_reported' ? t(`windHeights.${windHeight}.short`) : null;
}

/** Formats as "Temperature" or "Wind speed (20 ft)". */
export function formatParameterLabel(
  parameter: RxParameter,
  windHeight: WindHeight | null,
): string {
  const label = t(`parameters.${parameter}.label`);
  const height = parameter === 'wind' || parameter === 'gust' ? formatWindHeight(windHeight) : null;
  return height ? t('labelWithHeight', { label, height }) : label;
}

/** Returns one row for each parameter that `prescription` limits. */
export function formatPrescriptionRows(
  prescription: Prescription,
  preferences: UnitPreferences,
): PrescriptionRow[] {
  return listLimitedParameters(prescription).map(parameter => ({
    parameter,
    label: formatParameterLabel(parameter, prescription.rxWindHeight),
    text:
      parameter === 'wind_direction'
        ? formatDirections(prescription.rxWindDirs)
        : formatRange(getRxLimits(prescription, parameter), getRxUnit(parameter, preferences)),
  }));
}
