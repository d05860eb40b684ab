import { createRequiredContext } from '../utils/context';
import { formatNumber } from '../utils/number.utils';

/** Converts between the stored unit of a quantity and the unit that the user reads and types. */
export interface DisplayUnit {
  symbol: string;
  toDisplay(storedValue: number): number;
  toStored(displayValue: number): number;
}

const KILOMETERS_PER_MILE = 1.609344;

function createIdentityUnit(symbol: string): DisplayUnit {
  return { symbol, toDisplay: value => value, toStored: value => value };
}

export const PERCENT = createIdentityUnit('%');
export const FEET = createIdentityUnit('ft');

export const TEMPERATURE_UNITS = {
  fahrenheit: createIdentityUnit('°F'),
  celsius: {
    symbol: '°C',
    toDisplay: fahrenheit => ((fahrenheit - 32) * 5) / 9,
    toStored: celsius => (celsius * 9 + 160) / 5,
  },
} satisfies Record<string, DisplayUnit>;

export const SPEED_UNITS = {
  mph: createIdentityUnit('mph'),
  kmh: {
    symbol: 'km/h',
    toDisplay: mph => mph * KILOMETERS_PER_MILE,
    toStored: kmh => kmh / KILOMETERS_PER_MILE,
  },
} satisfies Record<string, DisplayUnit>;

export type TemperatureUnit = keyof typeof TEMPERATURE_UNITS;
export type SpeedUnit = keyof typeof SPEED_UNITS;

/** Records store °F and mph. These change only display and input. */
export interface UnitPreferences {
  temperature: DisplayUnit;
  speed: DisplayUnit;
}

export const [UnitPreferencesContext, useUnitPreferences] =
  createRequiredContext<UnitPreferences>('UnitPreferencesContext');

/** Appends the symbol to a formatted number or range: "40–65 °F", "34%". */
export function appendSymbol(text: string, unit: DisplayUnit): string {
  return unit === PERCENT ? `${text}${unit.symbol}` : `${text} ${unit.symbol}`;
}

/** Converts `storedValue` and formats it with its symbol: "58 °F". */
export function formatMeasurement(storedValue: number, unit: DisplayUnit, maxDecimals = 1): string {
  return appendSymbol(formatNumber(unit.toDisplay(storedValue), maxDecimals), unit);
}
