import { summarizeScope } from '../../src/features/export/scope.repository';
import { updateRecord } from '../../src/services/records';
import { createFactors, createTestAudit } from '../../test/auditHelpers';
import {
  addTestEntry,
  completeTestBurn,
  createTestBurn,
  importTestPhoto,
} from '../../test/burnHelpers';
import { exportCsvRows, exportPdf, runTestExport } from '../../test/exportHelpers';
import { createTestDraft, createTestFinalPlan } from '../../test/planHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

const CLIENT_SCOPE = { kind: 'client', clientName: 'Cedar Hill Farm' };

let device, unit, earlierPlan;

function assignClient(clientName) {
  return device.store.write(context => updateRecord(context, 'units', unit.id, { clientName }));
}

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device, { clientName: 'Gum Creek' });
  earlierPlan = await createTestFinalPlan(device, unit, { title: 'Gum Creek plan' });
  await createTestAudit(device, unit.id, { factors: createFactors(3) });
  const burn = await createTestBurn(device, unit.id, { planId: earlierPlan.id });
  const photo = await importTestPhoto(device);
  await addTestEntry(device, burn.id, { kind: 'note', text: 'Gum Creek gate code', photo });
  await completeTestBurn(device, burn.id);
  await assignClient(CLIENT_SCOPE.clientName);
});

describe('with a new burn under the earlier client’s plan, a client export', () => {
  beforeEach(async () => {
    const burn = await createTestBurn(device, unit.id, { planId: earlierPlan.id });
    await completeTestBurn(device, burn.id);
  });

  test.each(['csv', 'json'])('has no text of the earlier client as %s', async format => {
    const { stagedFiles } = await runTestExport(device, CLIENT_SCOPE, format);

    expect(stagedFiles.map(file => file.content).join()).not.toContain('Gum Creek');
  });

  test('has no text, audit result or photo of the earlier client as pdf', async () => {
    const { text, images } = await exportPdf(device, CLIENT_SCOPE);

    expect(text).not.toMatch(/Gum Creek|Score 27/);
    expect(images).toEqual([]);
  });

  test('states the number of excluded records on the cover', async () => {
    const { pages } = await exportPdf(device, CLIENT_SCOPE);

    expect(pages[0].text).toContain('except 3 records made for another client');
  });

  test('lists the plan and the audit as left out, not as missing', async () => {
    const { text } = await exportPdf(device, CLIENT_SCOPE);

    expect(text).toContain('The linked plan was made for another client and is left out.');
    expect(text).toContain('The last site audit was made for another client and is left out.');
    expect(text).not.toMatch(/Not fully restored|Not on the exporting device|No site audit/);
  });

  test('reports no problem', async () => {
    expect((await runTestExport(device, CLIENT_SCOPE, 'csv')).problems).toEqual([]);
  });

  test('counts only the exported records', async () => {
    expect(await summarizeScope(device.store.database, CLIENT_SCOPE)).toMatchObject({
      rowCounts: [
        { table: 'burns', rowCount: 1 },
        { table: 'logEntries', rowCount: 1 },
      ],
      lockedRecordCount: 1,
      excludedRecordCount: 3,
    });
  });
});

test('a client export excludes an Active burn that started under the earlier client', async () => {
  await assignClient('Gum Creek');
  await createTestBurn(device, unit.id);
  await assignClient(CLIENT_SCOPE.clientName);

  expect((await exportPdf(device, CLIENT_SCOPE)).text).not.toContain('Gum Creek');
});

test('a client export excludes a Draft whose landowner was prefilled with the earlier client', async () => {
  await createTestDraft(device, await assignClient('Oak Ridge'), { templateId: 'GA' });
  await assignClient(CLIENT_SCOPE.clientName);

  expect((await exportPdf(device, CLIENT_SCOPE)).text).not.toContain('Oak Ridge');
});

test('a client export keeps a Draft whose landowner is not a client', async () => {
  await createTestDraft(device, unit, { templateId: 'GA', fields: { owner_name: 'Cedar Trust' } });

  expect((await exportPdf(device, CLIENT_SCOPE)).text).toContain('Landowner Cedar Trust');
});

test.each([null, 'cedar hill farm'])(
  'a client export keeps a record that was locked while the client was %j',
  async clientName => {
    await assignClient(clientName);
    const audit = await createTestAudit(device, unit.id);
    await assignClient(CLIENT_SCOPE.clientName);

    expect(await exportCsvRows(device, CLIENT_SCOPE, 'Audits')).toMatchObject([
      { 'Audit ID': audit.id },
    ]);
  },
);

test('a whole-unit export keeps the earlier client’s records', async () => {
  const { stagedFiles } = await runTestExport(device, { kind: 'unit', unitId: unit.id }, 'json');

  expect(stagedFiles).toHaveLength(3);
});
