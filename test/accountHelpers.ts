import { SyncEngine } from '../src/services/sync';
import { createFakeSyncServer } from './fakeSyncServer';
import { createTestDevice } from './testDevice';

export const TEST_EMAIL = 'manager@example.com';

/** Syncs the records and photos of a device whose app is not running. */
export async function syncDevice(device, credentials = null) {
  const engine = new SyncEngine(device);
  await engine.start();
  if (credentials) {
    await engine.signIn(credentials);
  }
  await engine.waitUntilIdle();
  engine.stop();
}

/**
 * A test device that has signed in to `server` and restored the account's records. `endpoints` are
 * asked before the server, so they can also intercept its routes.
 */
export async function createSignedInDevice({
  server = createFakeSyncServer(),
  email = TEST_EMAIL,
  endpoints = [],
  ...options
} = {}) {
  const device = await createTestDevice({
    ...options,
    endpoints: [...endpoints, server.handleRequest],
  });
  await syncDevice(device, server.createSession(email));
  return { ...device, server };
}
