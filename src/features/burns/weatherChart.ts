import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Burn, LogEntry } from '../../services/records';
import type { UnitPreferences } from '../../shared/preferences/unitPreferences';
import { formatInstant } from '../../shared/utils/date.utils';
import { formatNumber } from '../../shared/utils/number.utils';
import { formatParameterLabel, formatRange, getRxLimits, getRxUnit } from '../plans';
import { getCurrentEntries } from './timeline.rules';

const CHART_PARAMETERS = ['temperature', 'rh', 'wind'] as const;
type ChartParameter = (typeof CHART_PARAMETERS)[number];

/** The value axis starts and ends on a multiple of this, in the display unit. */
const VALUE_STEP = 5;
/** Keeps the first and last point inside the plot, as a fraction of its width. */
const TIME_INSET = 0.04;
const MIN_SPAN_FOR_MIDDLE_TICK_MS = 10 * millisecondsInMinute;

const VALUE_GETTERS: Record<ChartParameter, (entry: LogEntry) => number | null> = {
  temperature: entry => entry.tempF,
  rh: entry => entry.rh,
  wind: entry => entry.adjustedWindMph ?? entry.windMph,
};

/** Coordinates are relative to the top left corner of the plot area, with y increasing downward. */
export interface ChartPanel {
  parameter: ChartParameter;
  /** "Temperature, °F" */
  title: string;
  /** The prescribed range, "40–70 °F". Null without one. */
  rangeLabel: string | null;
  band: { y: number; height: number } | null;
  /** Oldest first. */
  points: Array<{ x: number; y: number; isOutOfRange: boolean }>;
  xTicks: Array<{ x: number; label: string }>;
  yTicks: Array<{ y: number; label: string }>;
}

interface ChartOptions {
  burn: Pick<Burn, 'prescriptionSnapshot' | 'timeZone'>;
  entries: LogEntry[];
  units: UnitPreferences;
  /** The size of one panel's plot area, without its labels. */
  width: number;
  height: number;
}

interface TimeAxis {
  getX(timeMs: number): number;
  ticks: ChartPanel['xTicks'];
}

function createTimeAxis(startMs: number, endMs: number, { burn, width }: ChartOptions): TimeAxis {
  const spanMs = endMs - startMs;
  const formatDay = (timeMs: number): string =>
    formatInstant(new Date(timeMs), 'monthDay', burn.timeZone);
  const isMultiDay = spanMs > millisecondsInDay || formatDay(startMs) !== formatDay(endMs);

  function getX(timeMs: number): number {
    const fraction = spanMs === 0 ? 0.5 : (timeMs - startMs) / spanMs;
    return width * (TIME_INSET + fraction * (1 - 2 * TIME_INSET));
  }

  function formatTick(timeMs: number): string {
    const time = formatInstant(new Date(timeMs), 'time', burn.timeZone);
    return isMultiDay ? `${formatDay(timeMs)}, ${time}` : time;
  }

  const hasMiddleTick = !isMultiDay && spanMs >= MIN_SPAN_FOR_MIDDLE_TICK_MS;
  const tickTimes = hasMiddleTick ? [startMs, startMs + spanMs / 2, endMs] : [startMs, endMs];
  return {
    getX,
    ticks: [...new Set(tickTimes)].map(timeMs => ({ x: getX(timeMs), label: formatTick(timeMs) })),
  };
}

/** Returns axis bounds that enclose `values` with a margin, and are negative only if a value is. */
function getValueBounds(values: number[]): [number, number] {
  const lowest = Math.min(...values);
  const stepBelowLowest = (Math.ceil(lowest / VALUE_STEP) - 1) * VALUE_STEP;
  const lowerBound = lowest < 0 ? stepBelowLowest : Math.max(stepBelowLowest, 0);
  // An even number of steps puts the middle tick on a step too.
  const stepPairCount = Math.floor((Math.max(...values) - lowerBound) / (2 * VALUE_STEP)) + 1;
  return [lowerBound, lowerBound + 2 * VALUE_STEP * stepPairCount];
}

function buildPanel(
  parameter: ChartParameter,
  readings: LogEntry[],
  timeAxis: TimeAxis,
  { burn: { prescriptionSnapshot: prescription }, units, height }: ChartOptions,
): ChartPanel | null {
  const unit = getRxUnit(parameter, units);
  const samples = readings.flatMap(entry => {
    const value = VALUE_GETTERS[parameter](entry);
    return value === null ? [] : [{ entry, value }];
  });
  if (samples.length === 0) {
    return null;
  }
  const limits = prescription ? getRxLimits(prescription, parameter) : { min: null, max: null };
  const limitValues = [limits.min, limits.max].filter(limit => limit !== null);
  const [lowerBound, upperBound] = getValueBounds(
    [...samples.map(sample => sample.value), ...limitValues].map(unit.toDisplay),
  );
  const getY = (displayValue: number): number =>
    (height * (upperBound - displayValue)) / (upperBound - lowerBound);
  const bandTop = limits.max === null ? 0 : getY(unit.toDisplay(limits.max));
  const bandBottom = limits.min === null ? height : getY(unit.toDisplay(limits.min));
  const label = formatParameterLabel(parameter, prescription?.rxWindHeight ?? null);
  return {
    parameter,
    title: `${label}, ${unit.symbol}`,
    rangeLabel: formatRange(limits, unit) || null,
    band: limitValues.length > 0 ? { y: bandTop, height: bandBottom - bandTop } : null,
    points: samples.map(({ entry, value }) => ({
      x: timeAxis.getX(Date.parse(entry.at)),
      y: getY(unit.toDisplay(value)),
      isOutOfRange: entry.rxViolations?.some(item => item.parameter === parameter) ?? false,
    })),
    xTicks: timeAxis.ticks,
    yTicks: [upperBound, (lowerBound + upperBound) / 2, lowerBound].map(value => ({
      y: getY(value),
      label: formatNumber(value),
    })),
  };
}

/**
 * Lays out temperature, RH and wind against the prescription on one time axis, for any renderer.
 * Omits corrected readings, and the panel of a parameter that no reading measured.
 */
export function buildWeatherChart(options: ChartOptions): ChartPanel[] {
  const readings = getCurrentEntries(options.entries).filter(entry => entry.kind === 'weather');
  const [firstReading, lastReading] = [readings[0], readings.at(-1)];
  if (!firstReading || !lastReading) {
    return [];
  }
  const timeAxis = createTimeAxis(Date.parse(firstReading.at), Date.parse(lastReading.at), options);
  return CHART_PARAMETERS.flatMap(
    parameter => buildPanel(parameter, readings, timeAxis, options) ?? [],
  );
}
