import { sql } from 'kysely';
import { insertRecord } from '../../src/services/records';
import { createTestAudit } from '../../test/auditHelpers';
import { TEST_START_TIME } from '../../test/fakeClock';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

beforeEach(async () => {
  device = await createTestDevice();
  unit = await createTestUnit(device);
});

function runSql(statement) {
  return sql.raw(statement).execute(device.store.database);
}

function insertRow(table, content) {
  return device.store.write(context =>
    insertRecord(context, table, { unitId: unit.id, ...content }),
  );
}

const insertPlan = status =>
  insertRow('plans', { templateId: 'GA', status, fields: {}, rxWindDirs: [] });
const insertBurn = status => insertRow('burns', { status, startedAt: TEST_START_TIME });

async function insertIgnitionEntry() {
  const burn = await insertBurn('active');
  await insertRow('logEntries', {
    burnId: burn.id,
    kind: 'ignition_start',
    at: TEST_START_TIME,
    text: '',
  });
}

async function listWritableColumns(table) {
  const { rows } = await runSql(`SELECT name FROM pragma_table_info('${table}')`);
  const updates = await Promise.allSettled(
    rows.map(({ name }) => runSql(`UPDATE ${table} SET ${name} = ${name}`)),
  );
  return rows.filter((_, index) => updates[index].status === 'fulfilled').map(({ name }) => name);
}

describe.each([
  ['an audit', 'audits', () => createTestAudit(device, unit.id), []],
  ['a log entry', 'log_entries', insertIgnitionEntry, []],
  ['a Complete burn', 'burns', () => insertBurn('complete'), []],
  [
    'a Final plan',
    'plans',
    () => insertPlan('final'),
    ['updated_at', 'status', 'digest_received_at'],
  ],
  [
    'an Archived plan',
    'plans',
    () => insertPlan('archived'),
    ['updated_at', 'status', 'digest_received_at'],
  ],
])('%s', (_, table, insertLockedRow, expectedColumns) => {
  beforeEach(() => insertLockedRow());

  test('has no writable content column', async () => {
    expect(await listWritableColumns(table)).toEqual(expectedColumns);
  });

  test('cannot be deleted', async () => {
    await expect(runSql(`DELETE FROM ${table}`)).rejects.toThrow('locked record');
  });

  test('cannot be replaced', async () => {
    await expect(runSql(`REPLACE INTO ${table} SELECT * FROM ${table}`)).rejects.toThrow(
      'locked record',
    );
  });
});

test('a Final plan cannot return to Draft', async () => {
  await insertPlan('final');

  await expect(runSql("UPDATE plans SET status = 'draft'")).rejects.toThrow('locked record');
});

test.each([
  ['active', 'mopup'],
  ['mopup', 'complete'],
  ['active', 'cancelled'],
  ['cancelled', 'active'],
])('a burn moves from %s to %s', async (fromStatus, toStatus) => {
  await insertBurn(fromStatus);

  await runSql(`UPDATE burns SET status = '${toStatus}'`);

  expect(await listRows(device, 'burns')).toMatchObject([{ status: toStatus }]);
});

test.each([
  ['active', 'complete'],
  ['mopup', 'active'],
  ['mopup', 'cancelled'],
  ['cancelled', 'mopup'],
  ['cancelled', 'complete'],
])('a burn cannot move from %s to %s', async (fromStatus, toStatus) => {
  await insertBurn(fromStatus);

  await expect(runSql(`UPDATE burns SET status = '${toStatus}'`)).rejects.toThrow('locked record');
});

test('an ignited burn cannot be cancelled', async () => {
  await insertIgnitionEntry();

  await expect(runSql("UPDATE burns SET status = 'cancelled'")).rejects.toThrow('locked record');
});
