import { updateRecord } from '../../src/services/records';
import { createFactors, createTestAudit } from '../../test/auditHelpers';
import { createTestBurn } from '../../test/burnHelpers';
import { exportCsvRows, exportPdf, overwriteRow, runTestExport } from '../../test/exportHelpers';
import { FAKE_SUGGESTIONS } from '../../test/fakeIdentification';
import { createTestDraft, createTestFinalPlan } from '../../test/planHelpers';
import {
  createConfirmedSpeciesEntry,
  createTestSpeciesEntry,
  createTestTree,
  createTestWaterObservation,
} from '../../test/stewardshipHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

const CLIENT_SCOPE = { kind: 'client', clientName: 'Cedar Hill Farm' };

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device, { clientName: 'Cedar Hill Farm' });
});

function deleteRecord(table, { id }) {
  return device.store.write(context => updateRecord(context, table, id, { deleted: true }));
}

test('an audit PDF prints each High factor beside the color, and why the color was raised', async () => {
  const audit = await createTestAudit(device, unit.id, {
    factors: createFactors(1, { structures: 3 }),
  });

  const { text } = await exportPdf(device, { kind: 'audit', auditId: audit.id });

  expect(text).toMatch(
    /Yellow Score 13 of 27 .* Rated High Structural exposure .* Raised from Green/,
  );
});

describe('a stewardship PDF', () => {
  const exportStewardship = () => exportPdf(device, { kind: 'stewardship', unitId: unit.id });

  test('totals the stems and the basal area of each species', async () => {
    await createTestTree(device, unit.id);
    await createTestTree(device, unit.id, { dbhIn: 10, count: 2, condition: 'dead' });

    expect((await exportStewardship()).text).toContain('Post oak 5 2 4.30 Total 5 2 4.30');
  });

  test('prints water observations', async () => {
    await createTestWaterObservation(device, unit.id, { notes: 'Full to the spillway' });

    expect((await exportStewardship()).text).toContain(
      'Jan 9, 2027 Pond Clear Full to the spillway',
    );
  });

  test('shows whether each name was suggested or typed', async () => {
    await createConfirmedSpeciesEntry(device, unit.id);
    await createTestSpeciesEntry(device, unit.id, { commonName: 'Wiregrass' });

    const { text } = await exportStewardship();

    expect(text).toContain('Echinacea purpurea Plant Confirmed Suggested · 87% match');
    expect(text).toContain('Wiregrass Plant Confirmed Typed');
  });

  test('never prints an unconfirmed suggestion as the name', async () => {
    await createTestSpeciesEntry(device, unit.id, { suggestions: FAKE_SUGGESTIONS.plant });

    const { text } = await exportStewardship();

    expect(text).toContain('Unnamed plant');
    expect(text).not.toContain('Purple coneflower');
  });
});

describe('a unit PDF', () => {
  const exportUnit = () => exportPdf(device, { kind: 'unit', unitId: unit.id });

  test('lists the first page of each record in its contents', async () => {
    const plan = await createTestFinalPlan(device, unit);
    await createTestAudit(device, unit.id);
    await createTestBurn(device, unit.id, { planId: plan.id });
    await createTestTree(device, unit.id);

    const { pages } = await exportUnit();

    const pageNumbers = pages[0].lines.filter(line => /^\d+$/.test(line));
    expect(pageNumbers.map(pageNumber => pages[pageNumber - 1].text)).toEqual(
      [
        'Prescribed burn plan',
        'Site complexity audit',
        'Prescribed burn record',
        'Tree totals',
      ].map(title => expect.stringContaining(title)),
    );
  });

  test('omits deleted records', async () => {
    await deleteRecord('plans', await createTestDraft(device, unit, { title: 'Deleted plan' }));
    await deleteRecord('trees', await createTestTree(device, unit.id, { species: 'Deleted oak' }));

    expect((await exportUnit()).text).not.toContain('Deleted');
  });
});

describe('a client export', () => {
  test('has one PDF for each unit', async () => {
    await createTestUnit(device, { name: 'Creek Bottom', clientName: 'cedar hill farm' });

    const { stagedFiles } = await runTestExport(device, CLIENT_SCOPE, 'pdf');

    expect(stagedFiles.map(file => file.name)).toEqual([
      'Creek Bottom - Unit records 2027-01-09.pdf',
      'North Pasture - Unit records 2027-01-09.pdf',
    ]);
  });

  test('has the rows of all units in one CSV file', async () => {
    const secondUnit = await createTestUnit(device, {
      name: 'Creek Bottom',
      clientName: unit.clientName,
    });
    await createTestTree(device, unit.id);
    await createTestTree(device, secondUnit.id);

    const rows = await exportCsvRows(device, CLIENT_SCOPE, 'Trees');

    expect(rows.map(row => row.Unit)).toEqual(['Creek Bottom', 'North Pasture']);
  });

  test.each([
    ['of another client', { clientName: 'Cedar Hill' }],
    ['that is deleted', { deleted: true }],
    ['of another account', { ownerId: 'another-account' }],
  ])('holds nothing from a unit %s', async (_description, changes) => {
    const otherUnit = await createTestUnit(device, {
      name: 'Other unit',
      clientName: unit.clientName,
    });
    await createTestAudit(device, otherUnit.id);
    await overwriteRow(device, 'units', otherUnit.id, changes);

    const { stagedFiles } = await runTestExport(device, CLIENT_SCOPE, 'csv');

    expect(stagedFiles.map(file => file.content)).toEqual([
      expect.not.stringContaining('Other unit'),
    ]);
  });
});

test('refuses a record of another account', async () => {
  const audit = await createTestAudit(device, unit.id);
  await overwriteRow(device, 'units', unit.id, { ownerId: 'another-account' });

  await expect(runTestExport(device, { kind: 'audit', auditId: audit.id }, 'pdf')).rejects.toThrow(
    'It was deleted',
  );
});
