import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { buildWeatherChart, listLogEntries } from '../../src/features/burns';
import {
  addTestLiveReading,
  addTestReading,
  correctTestEntry,
  createBurnFixture,
  createTestBurn,
  METRIC_UNITS,
  US_UNITS,
} from '../../test/burnHelpers';

let device;
let burn;

beforeEach(async () => {
  ({ device, burn } = await createBurnFixture());
});

async function buildPanels(units = US_UNITS) {
  const entries = await listLogEntries(device.store.database, burn.id);
  return buildWeatherChart({ burn, entries, units, width: 200, height: 100 });
}

test('a burn without readings has no panels', async () => {
  expect(await buildPanels()).toEqual([]);
});

test('an unmeasured value is not plotted', async () => {
  await addTestReading(device, burn.id, { tempF: 50, windMph: 8 });
  await addTestReading(device, burn.id, { windMph: 9 });

  const panels = await buildPanels();

  expect(panels.map(panel => [panel.parameter, panel.points.length])).toEqual([
    ['temperature', 1],
    ['wind', 2],
  ]);
});

test('a value over the maximum is marked and lies above the band', async () => {
  await addTestReading(device, burn.id, { windMph: 18 });

  expect(await buildPanels()).toMatchObject([
    { band: { y: 25, height: 50 }, points: [{ x: 100, y: 10, isOutOfRange: true }] },
  ]);
});

test('a corrected reading is replaced by its correction', async () => {
  const original = await addTestReading(device, burn.id, { windMph: 81 });
  await correctTestEntry(device, original.id, { kind: 'weather', reading: { windMph: 10 } });

  expect(await buildPanels()).toMatchObject([{ points: [{ y: 50, isOutOfRange: false }] }]);
});

test('station wind is plotted at the height of the prescription', async () => {
  ({ device, burn } = await createBurnFixture({
    planOverrides: { rxWindHeight: 'eye_level_open' },
  }));
  await addTestLiveReading(device, burn.id, { windMph: 23 });

  expect((await buildPanels()).at(-1).points).toMatchObject([{ y: 60, isOutOfRange: false }]);
});

test('a burn without a plan has no band', async () => {
  burn = await createTestBurn(device, burn.unitId);
  await addTestReading(device, burn.id, { rh: 40 });

  expect(await buildPanels()).toMatchObject([
    { band: null, rangeLabel: null, points: [{ y: 50 }] },
  ]);
});

test('labels follow the unit preference', async () => {
  await addTestReading(device, burn.id, { tempF: 50 });

  expect(await buildPanels(METRIC_UNITS)).toMatchObject([
    { title: 'Temperature, °C', rangeLabel: '4.5–21.1 °C' },
  ]);
});

test.each([
  [['10:00 AM', '11:00 AM', '12:00 PM'], 2 * millisecondsInHour],
  [['Jan 9, 10:00 AM', 'Jan 10, 10:00 AM'], millisecondsInDay],
])('the time axis is labeled %j', async (expectedLabels, spanMs) => {
  await addTestReading(device, burn.id, { rh: 40 });
  device.clock.advanceTime(spanMs);
  await addTestReading(device, burn.id, { rh: 45 });

  const [panel] = await buildPanels();

  expect(panel.xTicks.map(tick => tick.label)).toEqual(expectedLabels);
});
