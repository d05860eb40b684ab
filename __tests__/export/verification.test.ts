import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { setPlanArchived, getPlanPhotoIds } from '../../src/features/plans';
import { createTestAudit } from '../../test/auditHelpers';
import {
  addTestEntry,
  completeTestBurn,
  createTestBurn,
  importTestPhoto,
} from '../../test/burnHelpers';
import {
  exportCsvRows,
  exportPdf,
  overwriteRow,
  removeRow,
  runTestExport,
} from '../../test/exportHelpers';
import { TEST_API_URL } from '../../test/fakeApi';
import { TEST_JPEG } from '../../test/fakeServices';
import { createTestDraft, createTestFinalPlan } from '../../test/planHelpers';
import { createTestDevice, createTestUnit } from '../../test/testDevice';

let device;
let unit;
let rows;
let scope;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
  const audit = await createTestAudit(device, unit.id, { notes: 'Peña ≥ 🔥' });
  const plan = await createTestFinalPlan(device, unit);
  const { id: burnId } = await createTestBurn(device, unit.id, { planId: plan.id });
  const photo = await importTestPhoto(device);
  const entry = await addTestEntry(device, burnId, { kind: 'spot', photo });
  const burn = await completeTestBurn(device, burnId);
  rows = { audits: audit, plans: plan, burns: burn, logEntries: entry, photos: photo };
  scope = { kind: 'burn', burnId };
});

describe('the digest check', () => {
  test('confirms the burn, its plan and its audit', async () => {
    expect((await exportPdf(device, scope)).text.match(/Fingerprint matches/g)).toHaveLength(3);
  });

  test('is unaffected by archiving the plan and by a later entry', async () => {
    await device.store.write(context => setPlanArchived(context, rows.plans.id, true));
    await addTestEntry(device, rows.burns.id, { kind: 'note', text: 'Patrol' });

    expect((await runTestExport(device, scope, 'json')).problems).toEqual([]);
  });

  test.each([
    ['plans', { rxWindMaxMph: 25 }],
    ['audits', { notes: 'Altered' }],
    ['burns', { permitNumber: 'Altered' }],
    ['logEntries', { text: 'Altered' }],
    ['photos', { sha256: '0'.repeat(64) }],
  ])('reports a mismatch after a row of %s is altered', async (table, changes) => {
    await overwriteRow(device, table, rows[table].id, changes);

    const { pages, text } = await exportPdf(device, scope);

    expect(pages[0].text).toContain('Fingerprint mismatch');
    expect(text.match(/Fingerprint matches/g)).toHaveLength(2);
  });

  test.each(['logEntries', 'photos', 'plans'])(
    'says "Not fully restored" while a row of %s has not arrived',
    async table => {
      await removeRow(device, table, rows[table].id);

      const { pages, text } = await exportPdf(device, scope);

      expect(pages[0].text).toContain('Not fully restored');
      expect(text).not.toContain('mismatch');
    },
  );

  test('warns the user while the plan of a burn has not arrived', async () => {
    await removeRow(device, 'plans', rows.plans.id);

    expect((await runTestExport(device, scope, 'json')).problems).toEqual(['digestIncomplete']);
  });

  test('says "Not fully restored" while the photo record of a plan has not arrived', async () => {
    await removeRow(device, 'photos', getPlanPhotoIds(rows.plans)[0]);

    const { text } = await exportPdf(device, { kind: 'plan', planId: rows.plans.id });

    expect(text).toContain('Not fully restored');
  });

  test('appears in the CSV', async () => {
    await overwriteRow(device, 'audits', rows.audits.id, { notes: 'Altered' });

    expect(await exportCsvRows(device, scope, 'Audits')).toMatchObject([
      { Fingerprint: rows.audits.digest, 'Fingerprint check': 'Fingerprint mismatch' },
    ]);
  });
});

describe('the receipt', () => {
  test('is reported as absent before the record syncs', async () => {
    expect((await exportPdf(device, scope)).text).toContain('No server receipt');
  });

  test('has the time at which the server received the digest', async () => {
    await overwriteRow(device, 'burns', rows.burns.id, {
      digestReceivedAt: '2027-01-10T02:30:00.000Z',
    });

    expect((await exportPdf(device, scope)).text).toContain(
      'Server receipt: Jan 9, 2027, 8:30 PM CST',
    );
  });

  test.each([TEST_API_URL, `${TEST_API_URL}/`])('is linked on the server at %s', async apiUrl => {
    const { text } = await exportPdf(device, scope, { apiUrl });

    expect(text).toContain(`${TEST_API_URL}/verify/${rows.burns.digest}`);
  });
});

describe('the photo check', () => {
  test('reports a file that differs from its record', async () => {
    device.services.files.contents.set(
      rows.photos.localUri,
      Buffer.concat([TEST_JPEG, Buffer.of(0)]),
    );

    const { text } = await exportPdf(device, scope);

    expect(text).toContain('This file differs from the photo that was recorded.');
  });

  test('shows a missing file as missing', async () => {
    await device.services.files.deleteFile(rows.photos.localUri);

    expect((await exportPdf(device, scope)).text).toContain(
      'Photo missing from the exporting device',
    );
  });

  test.each([
    ['an empty file', Buffer.of()],
    ['a text file', Buffer.from('not an image')],
    ['a JPEG that ends in its header', TEST_JPEG.subarray(0, 24)],
  ])('shows %s as unreadable', async (_description, content) => {
    device.services.files.contents.set(rows.photos.localUri, content);

    expect((await exportPdf(device, scope)).text).toContain('Photo file could not be read');
  });
});

describe('the JSON export', () => {
  test('has one file for each locked record, whose SHA-256 is the fingerprint', async () => {
    await createTestDraft(device, unit);

    const { stagedFiles } = await runTestExport(device, { kind: 'unit', unitId: unit.id }, 'json');

    expect(
      stagedFiles.map(({ content, encoding }) =>
        createHash('sha256').update(content, encoding).digest('hex'),
      ),
    ).toEqual([rows.burns.digest, rows.plans.digest, rows.audits.digest]);
  });

  test('is refused if its only record is not fully restored', async () => {
    await removeRow(device, 'photos', getPlanPhotoIds(rows.plans)[0]);

    await expect(
      runTestExport(device, { kind: 'plan', planId: rows.plans.id }, 'json'),
    ).rejects.toThrow('aren’t fully restored');
  });
});
