import { millisecondsInDay } from 'date-fns/constants';
import { insertPhoto } from '../../src/services/photos/importPhoto';
import { listPhotoFileIds } from '../../src/services/photos/photoFiles';
import { createPurgeScheduler } from '../../src/services/sync';
import { purgeExpiredData } from '../../src/services/sync/purge';
import { createTestAudit } from '../../test/auditHelpers';
import { addTestEntry, createTestBurn } from '../../test/burnHelpers';
import { createFakeClock } from '../../test/fakeClock';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { createFilledTestDraft } from '../../test/planHelpers';
import {
  createTestSpeciesEntry,
  createTestTree,
  importTestPhoto,
} from '../../test/stewardshipHelpers';
import { createSyncingDevice, deleteTestRecord, syncDevicesInOrder } from '../../test/syncHelpers';
import { createTestDevice, createTestUnit, listRows } from '../../test/testDevice';

let device;
let unit;

const listFileIds = () => listPhotoFileIds(device.services.files);

async function runPurgeAfterDays(dayCount) {
  device.clock.advanceTime(dayCount * millisecondsInDay);
  await purgeExpiredData(device, await listFileIds());
}

async function createOrphanedPhoto() {
  const photo = await importTestPhoto(device);
  await device.store.write(context => insertPhoto(context, unit.id, photo));
}

describe('without an account', () => {
  beforeEach(async () => {
    device = await createTestDevice();
    unit = await createTestUnit(device);
  });

  test.each([
    [29.9, 1],
    [30.1, 0],
  ])('%d days after its deletion, %d tree remains', async (dayCount, expectedCount) => {
    await deleteTestRecord(device, 'trees', (await createTestTree(device, unit.id)).id);

    await runPurgeAfterDays(dayCount);

    expect(await listRows(device, 'trees')).toHaveLength(expectedCount);
  });

  test('a deleted unit is erased with its locked records, queue items and files', async () => {
    await createTestAudit(device, unit.id);
    await createTestSpeciesEntry(device, unit.id);
    await deleteTestRecord(device, 'units', unit.id);

    await runPurgeAfterDays(31);

    for (const table of ['units', 'audits', 'speciesEntries', 'photos', 'syncQueue']) {
      expect(await listRows(device, table)).toEqual([]);
    }
    expect(await listFileIds()).toEqual([]);
  });

  test('the photos of plans, log entries and species entries stay', async () => {
    const burn = await createTestBurn(device, unit.id);
    await addTestEntry(device, burn.id, {
      kind: 'note',
      text: 'Line',
      photo: await importTestPhoto(device),
    });
    await createFilledTestDraft(device, unit, { templateId: 'FL_FFS' });
    await createTestSpeciesEntry(device, unit.id);
    const expectedIds = await listFileIds();

    await runPurgeAfterDays(0);
    await runPurgeAfterDays(365);

    expect(await listFileIds()).toEqual(expectedIds);
  });

  test.each([
    ['record', createOrphanedPhoto],
    ['file', () => importTestPhoto(device)],
  ])('an orphaned photo %s is erased 30 days after it is found', async (_kind, createOrphan) => {
    await createOrphan();

    await runPurgeAfterDays(100);
    await runPurgeAfterDays(29);
    expect(await listFileIds()).toHaveLength(1);
    await runPurgeAfterDays(1);

    expect(await listFileIds()).toEqual([]);
    expect(await listRows(device, 'photos')).toEqual([]);
  });

  test('a photo in an open form is never erased', async () => {
    await importTestPhoto(device);
    const schedulePurge = createPurgeScheduler(device, new AbortController().signal);
    const formPhoto = await importTestPhoto(device);

    for (let runIndex = 0; runIndex < 2; runIndex += 1) {
      device.clock.advanceTime(365 * millisecondsInDay);
      schedulePurge();
      device.clock.advanceTime(20_000);
      await new Promise(setImmediate);
    }

    expect(await listFileIds()).toEqual([formPhoto.id]);
  });
});

describe('with an account', () => {
  let serverClock;

  beforeEach(async () => {
    serverClock = createFakeClock();
    device = await createSyncingDevice({ server: createFakeSyncServer(serverClock) });
    unit = await createTestUnit(device);
    await createOrphanedPhoto();
    await deleteTestRecord(device, 'trees', (await createTestTree(device, unit.id)).id);
    await syncDevicesInOrder(device);
    await runPurgeAfterDays(0);
  });

  async function runSyncAfterDays(dayCount, clocks) {
    clocks.forEach(clock => clock.advanceTime(dayCount * millisecondsInDay));
    await createTestUnit(device);
    await syncDevicesInOrder(device);
  }

  test('a device clock that is a year ahead erases nothing', async () => {
    await runSyncAfterDays(365, [device.clock]);

    await runPurgeAfterDays(0);

    expect(await listRows(device, 'trees')).toHaveLength(1);
    expect(await listRows(device, 'photos')).toMatchObject([{ deleted: false }]);
  });

  test('an expired orphan is only soft-deleted', async () => {
    await runSyncAfterDays(31, [device.clock, serverClock]);

    await runPurgeAfterDays(0);

    expect(await listRows(device, 'photos')).toMatchObject([{ deleted: true }]);
    expect(await listFileIds()).toHaveLength(1);
  });

  test('a device that has not just synced leaves orphans alone', async () => {
    await runSyncAfterDays(31, [device.clock, serverClock]);

    await runPurgeAfterDays(1);

    expect(await listRows(device, 'photos')).toMatchObject([{ deleted: false }]);
  });

  test('the hidden records of a signed-out account stay', async () => {
    await createTestUnit(device);
    await device.engine.signOut();

    await runPurgeAfterDays(365);

    expect(await listRows(device, 'trees')).toHaveLength(1);
    expect(await listFileIds()).toHaveLength(1);
  });
});
