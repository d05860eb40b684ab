import Papa from 'papaparse';
import { createExport } from '../src/features/export/createExport';
import { SPEED_UNITS, TEMPERATURE_UNITS } from '../src/shared/preferences/unitPreferences';
import { readPdf } from './pdfReader';

export const METRIC_PREFERENCES = {
  temperature: TEMPERATURE_UNITS.celsius,
  speed: SPEED_UNITS.kmh,
};

/** A forecast of one hour, 11 AM CST. */
export const TEST_FORECAST_DETAILS = {
  kind: 'forecast',
  issuedAt: '2027-01-09T12:05:00.000Z',
  timeZone: 'America/Chicago',
  hours: [
    {
      startsAt: '2027-01-09T17:00:00.000Z',
      tempF: 59,
      rh: 38,
      windMph: 10,
      gustMph: null,
      windDirDeg: 225,
      rainChance: 5,
      mixingHeightFt: 2400,
      transportWindMph: 12,
      transportWindDirDeg: 315,
      dispersionIndex: 41,
    },
  ],
};

export function runTestExport(
  { store, services, apiClient, clock },
  scope,
  format,
  overrides = {},
) {
  return createExport({
    scope,
    format,
    database: store.database,
    files: services.files,
    shareSheet: services.shareSheet,
    apiUrl: apiClient.defaults.baseURL,
    preferences: { temperature: TEMPERATURE_UNITS.fahrenheit, speed: SPEED_UNITS.mph },
    exportedAt: clock.now(),
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  });
}

/** Returns the first PDF of the export, parsed. */
export async function exportPdf(device, scope, overrides = {}) {
  const { stagedFiles } = await runTestExport(device, scope, 'pdf', overrides);
  return readPdf(stagedFiles[0]);
}

/** Returns the rows, keyed by header, of the CSV file for a record type such as "Log entries". */
export async function exportCsvRows(device, scope, recordType, overrides = {}) {
  const { stagedFiles } = await runTestExport(device, scope, 'csv', overrides);
  const { content } = stagedFiles.find(({ name }) => name.includes(` - ${recordType} `));
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}

function writeUnlocked({ store }, runQuery) {
  return store.write(async ({ transaction }) => {
    await transaction.updateTable('lockOverride').set({ isEnabled: true }).execute();
    await runQuery(transaction).execute();
    await transaction.updateTable('lockOverride').set({ isEnabled: false }).execute();
  });
}

/** Changes a row of the test database even if it is locked, as storing a pulled version does. */
export function overwriteRow(device, table, id, changes) {
  return writeUnlocked(device, database =>
    database.updateTable(table).set(changes).where('id', '=', id),
  );
}

/** Leaves the test database as if a restore had not reached the row yet. */
export function removeRow(device, table, id) {
  return writeUnlocked(device, database => database.deleteFrom(table).where('id', '=', id));
}
