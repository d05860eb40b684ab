import { i18n } from '../../i18n';
import type { Burn, LogEntry, Prescription } from '../../services/records';
import {
  formatMeasurement,
  PERCENT,
  type DisplayUnit,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import { getCompassDirection } from '../../shared/utils/compass.utils';
import { formatDateTime } from '../../shared/utils/date.utils';
import { formatNumber, roundNumber } from '../../shared/utils/number.utils';
import { joinDetails } from '../../shared/utils/text.utils';
import {
  formatParameterLabel,
  formatViolation,
  type NumericRxParameter,
  type RxParameter,
} from '../plans';
import { listMissingParameters } from './readings.rules';

const t = i18n.getFixedT(null, 'logEntries');

/** Used for a value that would equal the limit that it exceeds if it had one decimal. */
const NEAR_LIMIT_DECIMALS = 4;

/** A label, and its value or null if the entry has none. */
export type OptionalDetail = [label: string, value: string | null];

type ReadingTexts = Record<Exclude<RxParameter, 'mixing_height'> | 'adjustedWind', string | null>;

function formatReadingValues(entry: LogEntry, units: UnitPreferences): ReadingTexts {
  function formatValue(
    parameter: NumericRxParameter,
    value: number | null,
    unit: DisplayUnit,
  ): string | null {
    if (value === null) {
      return null;
    }
    const roundForDisplay = (stored: number): number => roundNumber(unit.toDisplay(stored), 1);
    const limit = entry.rxViolations?.find(item => item.parameter === parameter)?.limit ?? null;
    const isNearLimit = limit !== null && roundForDisplay(limit) === roundForDisplay(value);
    return formatMeasurement(value, unit, isNearLimit ? NEAR_LIMIT_DECIMALS : 1);
  }

  const { windMph, windDirDeg } = entry;
  return {
    temperature: formatValue('temperature', entry.tempF, units.temperature),
    rh: formatValue('rh', entry.rh, PERCENT),
    wind: formatValue('wind', windMph, units.speed),
    adjustedWind: formatValue('wind', entry.adjustedWindMph, units.speed),
    gust: formatValue('gust', entry.gustMph, units.speed),
    wind_direction: windDirDeg === null || windMph === 0 ? null : getCompassDirection(windDirDeg),
    fuel_moisture: formatValue('fuel_moisture', entry.fuelMoisture, PERCENT),
  };
}

function formatWind({ wind: speed, wind_direction: direction }: ReadingTexts): string | null {
  if (direction === null) {
    return speed && t('reading.wind', { speed });
  }
  return speed ? `${direction} ${speed}` : t('reading.windFrom', { direction });
}

/** Formats as "58 °F · RH 34% · SW 18 mph · manual". */
export function formatReadingSummary(entry: LogEntry, units: UnitPreferences): string {
  const texts = formatReadingValues(entry, units);
  return joinDetails([
    texts.temperature,
    texts.rh && t('reading.rh', { value: texts.rh }),
    entry.windMph === 0 ? t('reading.calm') : formatWind(texts),
    texts.gust && t('reading.gust', { value: texts.gust }),
    texts.adjustedWind && t('reading.adjustedWind', { value: texts.adjustedWind }),
    texts.fuel_moisture && t('reading.fuelMoisture', { value: texts.fuel_moisture }),
    entry.weatherSource && t(`reading.shortSources.${entry.weatherSource}`),
  ]);
}

function formatStation({ stationName, stationId, stationDistanceMi }: LogEntry): string {
  return joinDetails([
    stationName,
    stationId,
    stationDistanceMi !== null &&
      t('reading.distance', { miles: formatNumber(stationDistanceMi, 1) }),
  ]);
}

export function formatReadingDetails(
  entry: LogEntry,
  { prescriptionSnapshot, timeZone }: Pick<Burn, 'prescriptionSnapshot' | 'timeZone'>,
  units: UnitPreferences,
): OptionalDetail[] {
  const texts = formatReadingValues(entry, units);
  const planHeight = prescriptionSnapshot?.rxWindHeight ?? null;
  const measuredHeight = entry.weatherSource === 'manual' ? planHeight : null;
  const parameters = ['temperature', 'rh', 'wind', 'gust', 'wind_direction'] as const;
  return [
    ...parameters.map(
      (parameter): OptionalDetail => [
        formatParameterLabel(parameter, measuredHeight),
        texts[parameter],
      ],
    ),
    [formatParameterLabel('wind', planHeight), texts.adjustedWind],
    [formatParameterLabel('fuel_moisture', null), texts.fuel_moisture],
    [t('reading.source'), entry.weatherSource && t(`reading.sources.${entry.weatherSource}`)],
    [t('reading.station'), formatStation(entry)],
    [t('reading.observedAt'), entry.observedAt && formatDateTime(entry.observedAt, timeZone)],
  ];
}

export function formatViolations(
  { rxViolations }: LogEntry,
  prescription: Prescription | null,
  units: UnitPreferences,
): string[] {
  return (rxViolations ?? []).map(violation => formatViolation(violation, units, prescription));
}

/** Returns one line for each violation, then one that names the unmeasured parameters. */
export function formatReadingCheck(
  entry: LogEntry,
  prescription: Prescription | null,
  units: UnitPreferences,
): string[] {
  const lines = formatViolations(entry, prescription, units);
  if (entry.rxViolations === null || !prescription) {
    return lines;
  }
  const names = listMissingParameters(entry, prescription).map(parameter =>
    i18n.t(`prescription:parameters.${parameter}.short`),
  );
  return names.length > 0
    ? [...lines, t('reading.notMeasured', { parameters: names.join(', ') })]
    : lines;
}
