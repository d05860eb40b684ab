import { readdir } from 'node:fs/promises';
import { AxiosError } from 'axios';
import { getBurnDigestContent, getPhotoSha256ById, listLogEntries } from '../../src/features/burns';
import { calculateDigest } from '../../src/services/records';
import { createTestAudit } from '../../test/auditHelpers';
import {
  addTestLiveReading,
  addTestReading,
  completeTestBurn,
  createTestBurn,
} from '../../test/burnHelpers';
import { readAllRecords, setUpRealServer } from '../../test/integrationHelpers';
import { createTestFinalPlan } from '../../test/planHelpers';
import {
  createConfirmedSpeciesEntry,
  createTestTree,
  createTestWaterObservation,
  importTestPhoto,
} from '../../test/stewardshipHelpers';
import {
  getPendingCount,
  listUnitNames,
  startEngine,
  syncDevicesInOrder,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

const fixture = setUpRealServer();
let device;
let expectedRecords;
let expectedFiles;

beforeEach(async () => {
  device = await fixture.addDevice();
  const unit = await createTestUnit(device, {
    acres: 40.1 + 0.2,
    lat: 1e-7,
    lon: -92.33410000000002,
    notes: 'Ñandú 🔥 "quoted" \\ \n\t',
  });
  const plan = await createTestFinalPlan(device, unit, { rxWindMaxMph: 25 / 1.609344 });
  const burn = await createTestBurn(device, unit.id, { planId: plan.id });
  await addTestLiveReading(device, burn.id);
  await addTestReading(
    device,
    burn.id,
    { windMph: 31 / 1.609344 },
    { photo: await importTestPhoto(device) },
  );
  await completeTestBurn(device, burn.id, 100 / 3);
  await createTestAudit(device, unit.id);
  await createTestTree(device, unit.id);
  await createTestWaterObservation(device, unit.id);
  await createConfirmedSpeciesEntry(device, unit.id);
  await syncDevicesInOrder(device);
  expectedRecords = await readAllRecords(device);
  expectedFiles = new Map(device.services.files.contents);
});

async function expectFullRestore(restoredDevice) {
  expect(await readAllRecords(restoredDevice)).toEqual(expectedRecords);
  expect(restoredDevice.services.files.contents).toEqual(expectedFiles);
}

test('a new device receives every table and photo', async () => {
  await expectFullRestore(await fixture.addDevice());
});

test('a burn’s digest is the same when it is recomputed after a restore', async () => {
  const newDevice = await fixture.addDevice();
  const { database } = newDevice.store;
  const [burn] = await listRows(newDevice, 'burns');

  const { content } = getBurnDigestContent(
    burn,
    await listLogEntries(database, burn.id),
    await getPhotoSha256ById(database, burn.id),
  );

  expect(calculateDigest(content)).toBe(burn.digest);
});

test.each(['plans', 'audits', 'burns'])('locked %s have a receipt', table => {
  expect(expectedRecords[table]).toMatchObject([{ digestReceivedAt: expect.any(String) }]);
});

test('signing out while synced and signing in again restores everything', async () => {
  await device.engine.signOut();
  expect(await listRows(device, 'units')).toEqual([]);

  await expectFullRestore(await fixture.signInDevice(device));
});

test('a restore that is interrupted after page 1 resumes after a restart, and pushes nothing', async () => {
  await device.engine.signOut();
  const requests = [];
  device.apiClient.interceptors.request.use(request => {
    if (requests.push(request) === 2) {
      throw new AxiosError('Network Error');
    }
    return { ...request, params: { ...request.params, limit: 3 } };
  });
  await fixture.signInDevice(device);
  const [account] = await listRows(device, 'accounts');
  expect(account).toMatchObject({ isRestoring: true, pulledCount: 3 });

  await startEngine(device);

  await expectFullRestore(device);
  expect(requests[2].params.since).toBe(account.cursor);
  expect(requests.filter(request => request.method !== 'get')).toEqual([]);
});

test('three pending units are hidden from the next account, and sync when their owner returns', async () => {
  const otherEmail = `other-${fixture.email}`;
  for (const name of ['1', '2', '3']) {
    await createTestUnit(device, { name });
  }
  await device.engine.signOut();

  await fixture.signInDevice(device, otherEmail);
  expect(await listUnitNames(device)).toEqual([]);
  expect((await device.apiClient.get('/sync/pull')).data.changes).toEqual([]);
  await device.engine.signOut();
  await fixture.signInDevice(device);

  expect(await listUnitNames(await fixture.addDevice())).toEqual(['1', '2', '3', 'North Pasture']);
});

test('after account deletion, another device is refused and erases nothing', async () => {
  const otherDevice = await fixture.addDevice();
  const [{ id: accountId }] = await listRows(device, 'accounts');

  await device.engine.deleteAccount({ keepsLocalData: false });
  await syncDevicesInOrder(otherDevice);

  expect(otherDevice.engine.getActivity()).toBe('unauthorized');
  expect((await readdir(fixture.server.photoDirectory, { recursive: true })).join()).not.toContain(
    accountId,
  );
  await expectFullRestore(otherDevice);
});

test('records kept from a deleted account upload to a new one', async () => {
  await device.engine.deleteAccount({ keepsLocalData: true });

  await fixture.signInDevice(device);

  const newDevice = await fixture.addDevice();
  expect(await readAllRecords(newDevice)).toEqual(await readAllRecords(device));
  expect(newDevice.services.files.contents).toEqual(expectedFiles);
});

test('a record that is saved while the server is down syncs after its restart', async () => {
  await fixture.server.kill();
  await createTestUnit(device);
  expect(await device.engine.syncNow()).toBe(false);

  await fixture.server.restart();
  await syncDevicesInOrder(device);

  expect(await getPendingCount(device)).toBe(0);
});
