import { randomUUID } from 'node:crypto';
import { Kysely, Migrator, sql } from 'kysely';
import { createDialect } from '../../src/services/database/dialect';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { openDatabase } from '../../src/services/database/openDatabase';
import { createRecordStore } from '../../src/services/records';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { startEngine } from '../../test/syncHelpers';
import { createTestDevice, listRows } from '../../test/testDevice';
import { createTestSqlite } from '../../test/testSqlite';

const CURSOR = '2027-01-08T16:00:00.000000Z';

let server;
let device;
let interceptRequest;

/** A database of release 1.0 with one synced unit and one pending unit. */
async function createInitialDatabase(accountId) {
  const sqlite = await createTestSqlite();
  const database = new Kysely({ dialect: createDialect(await sqlite.openConnection()) });
  const provider = { getMigrations: async () => ({ '0001_initial': MIGRATIONS['0001_initial'] }) };
  await new Migrator({ db: database, provider }).migrateToLatest();
  const pendingId = randomUUID();
  for (const statement of [
    sql`INSERT INTO accounts (id, email, is_current, cursor, is_restoring)
      VALUES (${accountId}, ${TEST_EMAIL}, TRUE, ${CURSOR}, FALSE)`,
    sql`INSERT INTO units (id, updated_at, deleted, owner_id, name, acres, notes) VALUES
      (${randomUUID()}, '2027-01-08T15:00:00.000Z', FALSE, ${accountId}, 'Synced', 40, ''),
      (${pendingId}, '2027-01-08T17:00:00.000Z', FALSE, ${accountId}, 'Pending', 40, '')`,
    sql`INSERT INTO sync_queue (id, owner_id, record_table, record_id, unit_id, op, base_cursor)
      VALUES (${randomUUID()}, ${accountId}, 'units', ${pendingId}, ${pendingId}, 'upsert', ${CURSOR})`,
  ]) {
    await statement.execute(database);
  }
  return sqlite;
}

beforeEach(async () => {
  server = createFakeSyncServer();
  interceptRequest = jest.fn(() => null);
  const { token, user } = server.createSession(TEST_EMAIL);
  device = await createTestDevice({ endpoints: [interceptRequest, server.handleRequest] });
  const database = await openDatabase(await createInitialDatabase(user.id));
  device.store = createRecordStore(database, device.clock);
  await device.services.keychain.setToken(token);
});

test('the first sync uploads the pending unit, and a synced one that the server had lost', async () => {
  await startEngine(device);

  expect(server.getAccount(TEST_EMAIL).listRecords('units')).toMatchObject([
    { name: 'Pending' },
    { name: 'Synced' },
  ]);
});

test('the resend does not pull from the start', async () => {
  await startEngine(device);

  const pulls = interceptRequest.mock.calls.flat().filter(request => request.url === '/sync/pull');
  expect(pulls.map(request => request.params.since)).toEqual([CURSOR, expect.any(String)]);
});

test('the next sync resends nothing', async () => {
  await startEngine(device);
  interceptRequest.mockClear();

  await startEngine(device);

  expect(interceptRequest).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/sync/push' }));
});

test('signing out before the resend erases nothing', async () => {
  interceptRequest.mockImplementation(({ url }) => (url === '/sync/pull' ? { status: 503 } : null));
  await startEngine(device);
  interceptRequest.mockImplementation(() => null);

  await device.engine.signOut();

  expect(await listRows(device, 'units')).toHaveLength(2);
});
