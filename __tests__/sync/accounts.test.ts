import { RECORD_TABLES } from '../../src/services/records';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { createTestAudit } from '../../test/auditHelpers';
import { createTestSpeciesEntry } from '../../test/stewardshipHelpers';
import {
  countRequests,
  createSyncingDevice,
  interceptNextRequest,
  listUnitNames,
  runBeforeResponse,
  startEngine,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

const OTHER_EMAIL = 'landowner@example.com';

let device;
let server;
let unit;

beforeEach(async () => {
  device = await createSyncingDevice();
  server = device.server;
  unit = await createTestUnit(device);
  await createTestAudit(device, unit.id);
  await createTestSpeciesEntry(device, unit.id);
  await syncDevicesInOrder(device);
});

async function signIn(email) {
  await device.engine.signIn(server.createSession(email));
  await device.engine.waitUntilIdle();
}

async function expectNoAccountData() {
  for (const table of [...RECORD_TABLES, 'accounts', 'syncQueue']) {
    expect(await listRows(device, table)).toEqual([]);
  }
  expect(await device.services.files.listFiles('photos')).toEqual([]);
  expect(await device.services.keychain.getToken()).toBeNull();
  expect(device.apiClient.defaults.headers.common.Authorization).toBeUndefined();
}

async function addRemotePhoto() {
  const otherDevice = await createSyncingDevice({ server });
  await createTestSpeciesEntry(otherDevice, unit.id);
  await syncDevicesInOrder(otherDevice);
}

test('a token that outlived the database is cleared', async () => {
  const newDevice = await createTestDevice();
  await newDevice.services.keychain.setToken('stale');

  await startEngine(newDevice);

  expect(await newDevice.services.keychain.getToken()).toBeNull();
});

test('an account without a token keeps its records, and needs a sign-in', async () => {
  await device.services.keychain.clearToken();

  await startEngine(device);

  expect(device.engine.getActivity()).toBe('unauthorized');
  expect(await listUnitNames(device)).toEqual(['North Pasture']);
});

test('an interrupted account switch does not leave the previous token', async () => {
  device.services.keychain.setToken = () => Promise.reject(new Error('keychain failure'));

  await expect(signIn(OTHER_EMAIL)).rejects.toThrow('keychain failure');

  expect(await device.services.keychain.getToken()).toBeNull();
});

describe('signing out', () => {
  test('removes everything if all is synced', async () => {
    await device.engine.signOut();

    await expectNoAccountData();
  });

  test('keeps a photo file that has not uploaded', async () => {
    await createTestSpeciesEntry(device, unit.id);
    interceptNextRequest(device, '/photos', () => ({ status: 503 }));
    await syncDevicesInOrder(device);

    await device.engine.signOut();
    await signIn(TEST_EMAIL);

    expect(server.getAccount(TEST_EMAIL).photoFiles.size).toBe(2);
  });

  test('only hides the records if the server does not confirm the account', async () => {
    server.revokeTokens();

    await device.engine.signOut();

    expect(await listUnitNames(device)).toEqual([]);
    expect(await listRows(device, 'units')).toHaveLength(1);
  });

  describe('during a restore that has stored records but not their unit', () => {
    beforeEach(async () => {
      await updateTestRecord(device, 'units', unit.id, { notes: 'Pulled last' });
      await syncDevicesInOrder(device);
      await device.engine.signOut();
      server.pageSize = 3;
      device.interceptRequest = ({ params }) => (params?.since ? { status: 503 } : null);
      await signIn(TEST_EMAIL);
      device.interceptRequest = () => null;
    });

    test('removes those records', async () => {
      expect(await listRows(device, 'audits')).toHaveLength(1);

      await device.engine.signOut();

      await expectNoAccountData();
    });

    test('keeps them if they belong to a hidden account', async () => {
      await signIn(OTHER_EMAIL);

      await device.engine.signOut();

      expect(await listRows(device, 'audits')).toHaveLength(1);
    });
  });

  test('drops a page that arrives afterwards', async () => {
    await addRemotePhoto();
    runBeforeResponse(device, '/sync/pull', () => device.engine.signOut());

    await syncDevicesInOrder(device);

    await expectNoAccountData();
  });

  test('drops a photo that arrives afterwards', async () => {
    await addRemotePhoto();
    runBeforeResponse(device, '/photos/', () => device.engine.signOut());

    await syncDevicesInOrder(device);

    await expectNoAccountData();
  });

  test('does not hand a late record of a removed unit to the next account', async () => {
    await device.engine.signOut();

    await createTestSpeciesEntry(device, unit.id);
    await signIn(OTHER_EMAIL);

    expect(server.getAccount(OTHER_EMAIL).listRecords('speciesEntries')).toEqual([]);
  });

  test('uploads a late record of a removed unit when the account returns', async () => {
    await device.engine.signOut();

    await createTestSpeciesEntry(device, unit.id);
    await signIn(TEST_EMAIL);
    await syncDevicesInOrder(device);

    expect(server.getAccount(TEST_EMAIL).listRecords('speciesEntries')).toHaveLength(2);
  });

  test('does not hand a late write to the next account', async () => {
    await updateTestRecord(device, 'units', unit.id, { notes: 'Before' });
    await device.engine.signOut();

    await updateTestRecord(device, 'units', unit.id, { notes: 'After' });
    await signIn(OTHER_EMAIL);

    expect(server.getAccount(OTHER_EMAIL).listRecords('units')).toEqual([]);
  });
});

test('a push result that arrives after an account switch is dropped', async () => {
  await updateTestRecord(device, 'units', unit.id, { notes: 'Pending' });
  runBeforeResponse(device, '/sync/push', () => signIn(OTHER_EMAIL));

  await syncDevicesInOrder(device);

  expect(await listRows(device, 'syncQueue')).toMatchObject([{ ownerId: unit.ownerId }]);
  expect(server.getAccount(OTHER_EMAIL).listRecords('units')).toEqual([]);
});

describe('deleting the account', () => {
  test('erases the local data on request', async () => {
    await device.engine.deleteAccount({ keepsLocalData: false });

    await expectNoAccountData();
  });

  test('makes kept records local-only and pending, without receipts', async () => {
    await device.engine.deleteAccount({ keepsLocalData: true });

    expect(await listUnitNames(device)).toEqual(['North Pasture']);
    expect(await listRows(device, 'audits')).toMatchObject([{ digestReceivedAt: null }]);
    expect(await listRows(device, 'photos')).toMatchObject([{ uploadState: 'pending' }]);
    expect(await listRows(device, 'syncQueue')).toMatchObject(
      Array(4).fill({ ownerId: null, baseCursor: null }),
    );
  });

  test('leaves a kept deleted unit deleted in the next account', async () => {
    await updateTestRecord(device, 'units', unit.id, { deleted: true });
    await device.engine.deleteAccount({ keepsLocalData: true });

    await signIn(OTHER_EMAIL);

    expect(server.getAccount(OTHER_EMAIL).listRecords('units')).toMatchObject([{ deleted: true }]);
    expect(server.getAccount(OTHER_EMAIL).listRecords('audits')).toHaveLength(1);
  });

  test('first downloads the records and photos to keep', async () => {
    await addRemotePhoto();

    await device.engine.deleteAccount({ keepsLocalData: true });

    expect(await device.services.files.listFiles('photos')).toHaveLength(2);
  });

  test('does not happen if a photo to keep cannot be downloaded', async () => {
    await addRemotePhoto();
    interceptNextRequest(device, '/photos/', () => ({ status: 503 }));

    await expect(device.engine.deleteAccount({ keepsLocalData: true })).rejects.toThrow('503');

    expect(countRequests(device, '/account')).toBe(0);
  });

  test('resumes sync if the request fails', async () => {
    interceptNextRequest(device, '/account', () => ({ status: 503 }));

    await expect(device.engine.deleteAccount({ keepsLocalData: false })).rejects.toThrow('503');

    expect(await device.engine.syncNow()).toBe(true);
    expect(await listUnitNames(device)).toEqual(['North Pasture']);
  });

  test('on another device lets this one upload its records when the address signs in again', async () => {
    const otherDevice = await createSyncingDevice({ server });
    await otherDevice.engine.deleteAccount({ keepsLocalData: false });

    await signIn(TEST_EMAIL);

    expect(server.getAccount(TEST_EMAIL).listRecords('audits')).toHaveLength(1);
    expect(server.getAccount(TEST_EMAIL).photoFiles.size).toBe(1);
  });
});
