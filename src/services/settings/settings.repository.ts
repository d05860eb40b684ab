import type { UseQueryResult } from '@tanstack/react-query';
import type { SpeedUnit, TemperatureUnit } from '../../shared/preferences/unitPreferences';
import { useRecordQuery, type Database, type WriteContext } from '../records';

/** Settings belong to the device and are not synced. */
export interface Settings {
  hasSeenWelcome: boolean;
  temperatureUnit: TemperatureUnit;
  speedUnit: SpeedUnit;
}

const DEFAULT_SETTINGS: Settings = {
  hasSeenWelcome: false,
  temperatureUnit: 'fahrenheit',
  speedUnit: 'mph',
};

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('settings').selectAll().execute();
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.json)])),
  };
}

export async function saveSetting<Key extends keyof Settings>(
  { transaction, changedTables }: WriteContext,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  const json = JSON.stringify(value);
  await transaction
    .insertInto('settings')
    .values({ key, json })
    .onConflict(conflict => conflict.column('key').doUpdateSet({ json }))
    .execute();
  changedTables.add('settings');
}

export function useSettings(): UseQueryResult<Settings> {
  return useRecordQuery({ queryKey: ['settings'], tables: ['settings'], read: getSettings });
}
