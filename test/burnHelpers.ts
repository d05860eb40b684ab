import {
  addLogEntry,
  changeBurnStatus,
  completeBurn,
  correctLogEntry,
  recordLiveReading,
  startBurn,
} from '../src/features/burns';
import { importPhoto } from '../src/services/photos/importPhoto';
import { SPEED_UNITS, TEMPERATURE_UNITS } from '../src/shared/preferences/unitPreferences';
import { createTestFinalPlan } from './planHelpers';
import { createTestDevice, createTestUnit } from './testDevice';

export const US_UNITS = { temperature: TEMPERATURE_UNITS.fahrenheit, speed: SPEED_UNITS.mph };
export const METRIC_UNITS = { temperature: TEMPERATURE_UNITS.celsius, speed: SPEED_UNITS.kmh };

const TEST_LIVE_READING = {
  tempF: 58.4,
  rh: 33.6,
  windMph: 9.2,
  gustMph: null,
  windDirDeg: 217,
  stationId: 'KCOU',
  stationName: 'Regional Airport',
  stationDistanceMi: 10.9,
  observedAt: '2027-01-09T15:54:00.000Z',
};

/** Starts an Active burn. Link a Final plan with `{ planId }`. */
export function createTestBurn({ store }, unitId, overrides = {}) {
  return store.write(context =>
    startBurn(context, { unitId, timeZone: 'America/Chicago', ...overrides }),
  );
}

export function addTestEntry({ store }, burnId, input) {
  return store.write(context => addLogEntry(context, burnId, input));
}

/** Adds a manual reading with values such as `{ windMph: 18 }`. */
export function addTestReading(device, burnId, reading, overrides = {}) {
  return addTestEntry(device, burnId, { kind: 'weather', reading, ...overrides });
}

export function addTestLiveReading({ store }, burnId, overrides = {}) {
  return store.write(context =>
    recordLiveReading(context, burnId, { ...TEST_LIVE_READING, ...overrides }),
  );
}

export function correctTestEntry({ store }, entryId, replacement, reason = 'Logged by mistake') {
  return store.write(context => correctLogEntry(context, entryId, replacement, reason));
}

/** Returns a photo to pass as an entry's `photo`. */
export function importTestPhoto({ services, clock }) {
  const capturedAt = clock.now().toISOString();
  return importPhoto(services, { uri: 'file:///tmp/a.jpg', capturedAt, captureSource: 'camera' });
}

export function setTestBurnStatus({ store }, burnId, status) {
  return store.write(context => changeBurnStatus(context, burnId, status));
}

/** Adds a smoke report to an Active burn, and moves it through Mop-up to Complete. */
export async function completeTestBurn(device, burnId, acresBurned = null) {
  await addTestEntry(device, burnId, { kind: 'smoke', text: 'No smoke off site' });
  await setTestBurnStatus(device, burnId, 'mopup');
  return device.store.write(context => completeBurn(context, burnId, acresBurned));
}

/** Returns a new device with an Active burn under a Final plan. */
export async function createBurnFixture({
  planOverrides = {},
  unitOverrides = {},
  endpoints = [],
} = {}) {
  const device = await createTestDevice({ endpoints });
  const unit = await createTestUnit(device, unitOverrides);
  const plan = await createTestFinalPlan(device, unit, planOverrides);
  return { device, unit, plan, burn: await createTestBurn(device, unit.id, { planId: plan.id }) };
}
