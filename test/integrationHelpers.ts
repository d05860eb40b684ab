import { randomUUID } from 'node:crypto';
import { createApiClient } from '../src/services/api/client';
import { RECORD_TABLES } from '../src/services/records';
import { signIn, startTestServer } from './server';
import { startEngine } from './syncHelpers';
import { createTestDevice } from './testDevice';

/** Runs the real server for the tests of one file, each of which gets a new account. */
export function setUpRealServer() {
  const fixture = {
    server: null,
    email: null,
    async signInDevice(device, email = fixture.email) {
      await device.engine.signIn(await signIn(fixture.server, email));
      await device.engine.waitUntilIdle();
      return device;
    },
    /** Returns a signed-in device with a running engine that has restored the account. */
    async addDevice(options = {}) {
      const apiClient = createApiClient(fixture.server.url);
      return fixture.signInDevice(
        await startEngine({ ...(await createTestDevice(options)), apiClient }),
      );
    },
  };
  beforeAll(async () => {
    fixture.server = await startTestServer({ profile: 'debug' });
  });
  beforeEach(() => {
    fixture.email = `${randomUUID()}@example.com`;
  });
  afterAll(() => fixture.server.stop());
  return fixture;
}

/** Returns the device's rows by table, without `remoteUrl`, which only the uploader has. */
export async function readAllRecords({ store }) {
  const recordsByTable = {};
  for (const table of RECORD_TABLES) {
    const rows = await store.database.selectFrom(table).selectAll().orderBy('id').execute();
    recordsByTable[table] = rows.map(row => ({ ...row, remoteUrl: undefined }));
  }
  return recordsByTable;
}
