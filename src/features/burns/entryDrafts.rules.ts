import {
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  type SpeedUnit,
  type TemperatureUnit,
  type UnitPreferences,
} from '../../shared/preferences/unitPreferences';
import type { EntryFormInput } from './logEntries.form';

export interface EntryDraftContent {
  values: EntryFormInput;
  /** The units of the typed weather values. The preferences may change before the draft is resumed. */
  units: UnitPreferences;
}

/** The stored format of `EntryDraftRow.json`. */
interface EntryDraftJson {
  values: EntryFormInput;
  temperatureUnit: TemperatureUnit;
  speedUnit: SpeedUnit;
}

export function serializeDraftContent({ values, units }: EntryDraftContent): string {
  return JSON.stringify({
    values,
    temperatureUnit: units.temperature === TEMPERATURE_UNITS.celsius ? 'celsius' : 'fahrenheit',
    speedUnit: units.speed === SPEED_UNITS.kmh ? 'kmh' : 'mph',
  } satisfies EntryDraftJson);
}

export function parseDraftContent(json: string): EntryDraftContent {
  const { values, temperatureUnit, speedUnit }: EntryDraftJson = JSON.parse(json);
  const units = { temperature: TEMPERATURE_UNITS[temperatureUnit], speed: SPEED_UNITS[speedUnit] };
  return { values, units };
}
