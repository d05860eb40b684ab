import {
  formatEntryDetails,
  formatEntrySummary,
  formatReadingCheck,
  getReadingStatus,
} from '../../src/features/burns';
import { getManualValues } from '../../src/features/burns/readings.rules';
import {
  addTestLiveReading,
  addTestReading,
  correctTestEntry,
  createBurnFixture,
  createTestBurn,
  METRIC_UNITS,
  US_UNITS,
} from '../../test/burnHelpers';
import { listRows } from '../../test/testDevice';

const IN_RANGE_VALUES = { tempF: 58, rh: 34, windMph: 15, windDirDeg: 225 };

let device;
let burn;

beforeEach(async () => {
  ({ device, burn } = await createBurnFixture());
});

function correctReading(entry, changes) {
  const reading = { ...getManualValues(entry, burn.prescriptionSnapshot), ...changes };
  return correctTestEntry(device, entry.id, { kind: 'weather', reading });
}

test.each([
  [IN_RANGE_VALUES, 'in'],
  [{ tempF: 58 }, 'partial'],
  [{ windMph: 15.1 }, 'out'],
  [{ ...IN_RANGE_VALUES, windDirDeg: 0 }, 'out'],
])('the status of %j is %s', async (values, expectedStatus) => {
  const entry = await addTestReading(device, burn.id, values);

  expect(getReadingStatus(entry, burn.prescriptionSnapshot)).toBe(expectedStatus);
});

test('a reading is In Rx under a plan that limits mixing height', async () => {
  ({ device, burn } = await createBurnFixture({ planOverrides: { rxMixingHeightMinFt: 1700 } }));

  const entry = await addTestReading(device, burn.id, IN_RANGE_VALUES);

  expect(getReadingStatus(entry, burn.prescriptionSnapshot)).toBe('in');
});

test('no check runs on a burn without a plan', async () => {
  const { id: burnId } = await createTestBurn(device, burn.unitId);

  expect((await addTestReading(device, burnId, { windMph: 60 })).rxViolations).toBeNull();
});

test('the check uses the snapshot after a conflict replaces the plan', async () => {
  await device.store.write(async ({ transaction }) => {
    await transaction.updateTable('lockOverride').set({ isEnabled: true }).execute();
    await transaction.updateTable('plans').set({ rxWindMaxMph: 25 }).execute();
  });

  const entry = await addTestReading(device, burn.id, { windMph: 18 });

  expect(entry.rxViolations).toEqual([{ parameter: 'wind', value: 18, limit: 15 }]);
});

test('a reading without values is refused', async () => {
  await expect(addTestReading(device, burn.id, {})).rejects.toThrow('at least one weather value');
});

test('the check names each limit, then the unmeasured parameters', async () => {
  const entry = await addTestReading(device, burn.id, { rh: 28, windMph: 10 });

  expect(formatReadingCheck(entry, burn.prescriptionSnapshot, US_UNITS)).toEqual([
    'RH 28% is under the 30% minimum',
    'Not measured: temperature, wind direction',
  ]);
});

test.each([
  ['58 °F · RH 34% · SW 15 mph · manual', IN_RANGE_VALUES, US_UNITS],
  ['14.4 °C · RH 34% · SW 24.1 km/h · manual', IN_RANGE_VALUES, METRIC_UNITS],
  ['0 °F · calm · manual', { tempF: 0, windMph: 0, windDirDeg: 90 }, US_UNITS],
  ['wind from N · manual', { windDirDeg: 0 }, US_UNITS],
  ['wind 15.04 mph · manual', { windMph: 15.04 }, US_UNITS],
])('a reading is summarized as "%s"', async (expectedSummary, values, units) => {
  const entry = await addTestReading(device, burn.id, values);

  expect(formatEntrySummary(entry, units)).toBe(expectedSummary);
});

describe('a live reading', () => {
  test('is rounded before it is checked and stored', async () => {
    const entry = await addTestLiveReading(device, burn.id, { windMph: 15.4 });

    expect(entry).toMatchObject({
      tempF: 58,
      rh: 34,
      windMph: 15,
      gustMph: null,
      rxViolations: [],
    });
  });

  test.each([
    [400, 1],
    [60_000, 2],
  ])('that is recorded again after %i ms gives %i entries', async (delayMs, expectedCount) => {
    await addTestLiveReading(device, burn.id);
    device.clock.advanceTime(delayMs);
    await addTestLiveReading(device, burn.id);

    expect(await listRows(device, 'logEntries')).toHaveLength(expectedCount);
  });

  test('stays live if a correction changes no value', async () => {
    const correction = await correctReading(await addTestLiveReading(device, burn.id), {});

    expect(correction).toMatchObject({ weatherSource: 'live', stationId: 'KCOU' });
  });

  test('becomes manual and is checked again if a correction changes a value', async () => {
    const correction = await correctReading(await addTestLiveReading(device, burn.id), { rh: 20 });

    expect(correction).toMatchObject({
      weatherSource: 'manual',
      stationId: null,
      observedAt: null,
      rxViolations: [{ parameter: 'rh' }],
    });
  });
});

describe('under a prescription for eye-level wind', () => {
  beforeEach(async () => {
    ({ device, burn } = await createBurnFixture({
      planOverrides: { rxWindHeight: 'eye_level_open' },
    }));
  });

  test('a live reading shows the reported and the adjusted wind', async () => {
    const entry = await addTestLiveReading(device, burn.id, { windMph: 23 });

    expect(formatEntryDetails(entry, burn, US_UNITS)).toEqual(
      expect.arrayContaining([
        { label: 'Wind speed', value: '23 mph' },
        { label: 'Wind speed (eye level, open)', value: '8 mph' },
      ]),
    );
  });

  test('a manual reading is not adjusted', async () => {
    const entry = await addTestReading(device, burn.id, { windMph: 23 });

    expect(entry).toMatchObject({ adjustedWindMph: null, rxViolations: [{ value: 23 }] });
  });

  test('correcting the temperature of a live reading keeps its wind in range', async () => {
    const entry = await addTestLiveReading(device, burn.id, { windMph: 23, gustMph: 46 });

    const correction = await correctReading(entry, { tempF: 60 });

    expect(correction).toMatchObject({ windMph: 8, gustMph: 16, rxViolations: [] });
  });
});
