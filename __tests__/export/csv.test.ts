import { formatIsoWithOffset } from '../../src/features/export/export.format';
import { createFactors, createTestAudit } from '../../test/auditHelpers';
import {
  addTestEntry,
  addTestReading,
  correctTestEntry,
  createTestBurn,
} from '../../test/burnHelpers';
import {
  exportCsvRows,
  METRIC_PREFERENCES,
  runTestExport,
  TEST_FORECAST_DETAILS,
} from '../../test/exportHelpers';
import { createTestFinalPlan } from '../../test/planHelpers';
import {
  createConfirmedSpeciesEntry,
  createTestTree,
  createTestWaterObservation,
} from '../../test/stewardshipHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

function exportRows(recordType, overrides) {
  return exportCsvRows(device, { kind: 'unit', unitId: unit.id }, recordType, overrides);
}

async function exportNotes(notes) {
  await createTestWaterObservation(device, unit.id, { notes });
  return (await exportRows('Water observations'))[0].Notes;
}

test('writes one file for each record type that has rows', async () => {
  await createTestTree(device, unit.id);
  await createTestAudit(device, unit.id);

  const { stagedFiles } = await runTestExport(device, { kind: 'unit', unitId: unit.id }, 'csv');

  expect(stagedFiles.map(file => file.name)).toEqual([
    'North Pasture - Units 2027-01-09.csv',
    'North Pasture - Audits 2027-01-09.csv',
    'North Pasture - Trees 2027-01-09.csv',
  ]);
});

test('writes UTF-8 with a byte order mark, CRLF line endings and a negative longitude as a number', async () => {
  const tree = await createTestTree(device, unit.id, { lat: 38.9517, lon: -92.3341 });

  const { stagedFiles } = await runTestExport(
    device,
    { kind: 'stewardship', unitId: unit.id },
    'csv',
  );

  expect(stagedFiles).toMatchObject([
    {
      encoding: 'utf8',
      content:
        '\ufeffUnit,Observed,Species,DBH (in),Stems,Condition,Basal area (sq ft),Latitude (°),Longitude (°),Record ID,Unit ID\r\n' +
        `North Pasture,2027-01-09T10:00:00-06:00,Post oak,14,3,Good,3.207,38.9517,-92.3341,${tree.id},${unit.id}\r\n`,
    },
  ]);
});

test.each([
  '=1+1',
  '+1 555-0100',
  '-5 at dawn',
  '@gate',
  ' =1+1',
  '=1+1\nsecond line',
  '\t=1+1',
  '\r=1+1',
  '\u00a0=1+1',
  '00421',
  '1234567890123456',
  '12-3',
  '3/4',
  '4-2027',
  '2027-04',
  '1-9-27',
  '27E104',
  "'=1+1",
])('marks %j as text for a spreadsheet', async notes => {
  expect(await exportNotes(notes)).toBe(`'${notes}`);
});

test.each([
  'Peña said "low", then left\nRH ≥ 30 🔥',
  '5 - 3 = 2',
  '421',
  '555-0100',
  '229-555-0121',
  'GA-136-04417',
  '2027-0412',
])('keeps %j unchanged', async notes => {
  expect(await exportNotes(notes)).toBe(notes);
});

test.each([
  ['2027-01-09T16:00:00.999Z', 'America/New_York', '2027-01-09T11:00:00-05:00'],
  ['2027-11-07T06:30:00.000Z', 'America/Chicago', '2027-11-07T01:30:00-05:00'],
  ['2027-11-07T07:30:00.000Z', 'America/Chicago', '2027-11-07T01:30:00-06:00'],
  ['2027-01-09T03:30:00.000Z', 'America/St_Johns', '2027-01-09T00:00:00-03:30'],
  ['2027-01-09T16:00:00.000Z', 'Pacific/Guam', '2027-01-10T02:00:00+10:00'],
  ['2027-01-09T16:00:00.500Z', 'UTC', '2027-01-09T16:00:00+00:00'],
])('formats %s in %s as %s', (instant, timeZone, expectedText) => {
  expect(formatIsoWithOffset(instant, timeZone)).toBe(expectedText);
});

describe('log entries', () => {
  test('use the preferred units in headers and values', async () => {
    const burn = await createTestBurn(device, unit.id);
    await addTestReading(device, burn.id, { tempF: 23, windMph: 10 });

    expect(await exportRows('Log entries', { preferences: METRIC_PREFERENCES })).toMatchObject([
      { 'Temperature (°C)': '-5', 'Wind (km/h)': '16.0934' },
    ]);
  });

  test('distinguish an unmeasured value from 0', async () => {
    const burn = await createTestBurn(device, unit.id);
    await addTestReading(device, burn.id, { windMph: 0 });

    expect(await exportRows('Log entries')).toMatchObject([{ 'Wind (mph)': '0', 'RH (%)': '' }]);
  });

  test('carry the stored prescription check', async () => {
    const plan = await createTestFinalPlan(device, unit);
    const burn = await createTestBurn(device, unit.id, { planId: plan.id });
    await addTestReading(device, burn.id, { tempF: 58, rh: 34, windMph: 18, windDirDeg: 225 });

    expect(await exportRows('Log entries')).toMatchObject([
      {
        'Prescription check': 'Out of Rx',
        'Prescription check details': 'Wind 18 mph is over the 15 mph maximum',
      },
    ]);
  });

  test('link a correction and its original', async () => {
    const burn = await createTestBurn(device, unit.id);
    const original = await addTestEntry(device, burn.id, { kind: 'spot' });
    device.clock.advanceTime(1000);
    const correction = await correctTestEntry(device, original.id, { kind: 'mopup' }, 'Wrong kind');

    expect(await exportRows('Log entries')).toMatchObject([
      { 'Corrected by entry ID': correction.id },
      { 'Corrects entry ID': original.id, 'Correction reason': 'Wrong kind' },
    ]);
  });
});

test('writes one row for each forecast hour', async () => {
  await createTestBurn(device, unit.id, { forecast: TEST_FORECAST_DETAILS });

  expect(await exportRows('Forecast hours')).toMatchObject([
    { Time: '2027-01-09T11:00:00-06:00', 'Temperature (°F)': '59', 'Mixing height (ft)': '2400' },
  ]);
});

test('writes the prescription of a plan as numbers', async () => {
  await createTestFinalPlan(device, unit);

  expect(await exportRows('Plans')).toMatchObject([
    { Plan: 'Spring burn', 'Min RH (%)': '30', 'Max wind (mph)': '15', 'Wind from': 'S, SW, W' },
  ]);
});

test('writes one row for each plan field and list cell', async () => {
  await createTestFinalPlan(device, unit, { fields: { objectives: 'Top-kill cedar' } });

  const rows = await exportRows('Plan fields');

  expect(rows).toContainEqual(
    expect.objectContaining({ Field: 'Objectives', Value: 'Top-kill cedar' }),
  );
  expect(rows).toContainEqual(
    expect.objectContaining({ 'List row': '2', Detail: 'Phone', Value: '555-0102' }),
  );
});

test('writes the level of each audit factor', async () => {
  await createTestAudit(device, unit.id, { factors: createFactors(1, { structures: 3 }) });

  expect(await exportRows('Audits')).toMatchObject([
    { Rating: 'Yellow', 'Slope (1–3)': '1', 'Structural exposure (1–3)': '3' },
  ]);
});

test('writes the source and the confidence of a species name', async () => {
  await createConfirmedSpeciesEntry(device, unit.id);

  expect(await exportRows('Species log')).toMatchObject([
    { 'Common name': 'Purple coneflower', 'Name source': 'Suggested', 'Confidence (0–1)': '0.87' },
  ]);
});
