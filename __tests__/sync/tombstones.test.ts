import { TEST_EMAIL } from '../../test/accountHelpers';
import { addTestEntry, createTestBurn } from '../../test/burnHelpers';
import { createTestSpeciesEntry } from '../../test/stewardshipHelpers';
import {
  createSyncingDevice,
  deleteTestRecord,
  getPendingCount,
  listNoticeKinds,
  listUnitNames,
  runBeforeResponse,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

let device;
let account;
let unit;
let burn;
let speciesEntry;

beforeEach(async () => {
  device = await createSyncingDevice();
  account = device.server.getAccount(TEST_EMAIL);
  unit = await createTestUnit(device);
  burn = await createTestBurn(device, unit.id);
  speciesEntry = await createTestSpeciesEntry(device, unit.id);
  await syncDevicesInOrder(device);
  device.server.pageSize = 1;
});

function purgeSpeciesEntry() {
  account.storeVersion('photos', speciesEntry.photoId, null);
  account.storeVersion('speciesEntries', speciesEntry.id, null);
  account.photoFiles.clear();
}

function purgeUnit() {
  purgeSpeciesEntry();
  account.storeVersion('burns', burn.id, null);
  account.storeVersion('units', unit.id, null);
}

async function expectWholeUnitOnServer() {
  expect(await listUnitNames(device)).toHaveLength(1);
  expect(account.listRecords('burns')).toHaveLength(1);
  expect(account.listRecords('speciesEntries')).toHaveLength(1);
  expect(account.photoFiles.size).toBe(1);
  expect(await getPendingCount(device)).toBe(0);
}

test('a device that returns after the purge erases the unit, its records and its files', async () => {
  purgeUnit();

  await syncDevicesInOrder(device);

  for (const table of ['units', 'burns', 'speciesEntries', 'photos', 'serverDeletions']) {
    expect(await listRows(device, table)).toEqual([]);
  }
  expect(await device.services.files.listFiles('photos')).toEqual([]);
});

test('a new device ignores tombstones', async () => {
  purgeUnit();

  const newDevice = await createSyncingDevice({ server: device.server });

  expect(await listRows(newDevice, 'accounts')).toMatchObject([{ isRestoring: false }]);
  expect(await listRows(newDevice, 'serverDeletions')).toEqual([]);
});

test('a purged record is erased with its photo, and its unit stays', async () => {
  purgeSpeciesEntry();

  await syncDevicesInOrder(device);

  expect(await listRows(device, 'speciesEntries')).toEqual([]);
  expect(await device.services.files.listFiles('photos')).toEqual([]);
  expect(await listRows(device, 'burns')).toHaveLength(1);
});

test('an entry that was logged offline brings a purged unit back', async () => {
  purgeUnit();
  await addTestEntry(device, burn.id, { kind: 'ignition_start' });

  await syncDevicesInOrder(device);

  await expectWholeUnitOnServer();
  expect(await listNoticeKinds(device)).toEqual(['unit_restored']);
});

test('an entry that is logged while the tombstones arrive brings the unit back', async () => {
  purgeUnit();
  runBeforeResponse(device, '/sync/pull', () =>
    addTestEntry(device, burn.id, { kind: 'ignition_start' }),
  );

  await syncDevicesInOrder(device, device);

  await expectWholeUnitOnServer();
});

test('an offline edit of a purged unit brings its records back too', async () => {
  purgeUnit();
  await updateTestRecord(device, 'units', unit.id, { name: 'Renamed' });
  await addTestEntry(device, burn.id, { kind: 'ignition_start' });

  await syncDevicesInOrder(device, device);

  await expectWholeUnitOnServer();
});

test('a record that was restored after its purge uploads its photo again', async () => {
  await deleteTestRecord(device, 'speciesEntries', speciesEntry.id);
  await syncDevicesInOrder(device);
  purgeSpeciesEntry();

  await updateTestRecord(device, 'speciesEntries', speciesEntry.id, { deleted: false });
  await syncDevicesInOrder(device, device);

  expect(account.listRecords('photos')).toHaveLength(1);
  expect(account.photoFiles.size).toBe(1);
});
