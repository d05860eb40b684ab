import { Buffer } from 'node:buffer';
import { insertRecord } from '../../src/services/records';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { createErrorResponse } from '../../test/fakeApi';
import { createTestTree } from '../../test/stewardshipHelpers';
import {
  advanceClock,
  countRequests,
  createSyncingDevice,
  deleteTestRecord,
  getPendingCount,
  interceptNextRequest,
  listUnitNames,
  runBeforeResponse,
  syncDevicesInOrder,
  updateTestRecord,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

let device;
let account;

beforeEach(async () => {
  device = await createSyncingDevice();
  account = device.server.getAccount(TEST_EMAIL);
});

function listPushBodies() {
  return device.requests.filter(({ url }) => url === '/sync/push').map(({ data }) => data);
}

async function createObservations(recordCount, notes) {
  const unit = await createTestUnit(device);
  await device.store.write(async context => {
    const content = {
      unitId: unit.id,
      type: 'pond',
      condition: '',
      notes,
      observedAt: context.now,
    };
    for (let index = 0; index < recordCount; index += 1) {
      await insertRecord(context, 'waterObservations', content);
    }
  });
}

async function createRejectedUnit() {
  const unit = await createTestUnit(device);
  device.server.rejectionsByRecordId.set(unit.id, 'acres: is too large');
  await syncDevicesInOrder(device);
  return unit;
}

test('a pushed record has no null members and no device columns', async () => {
  const { id, updatedAt } = await createTestUnit(device);

  await syncDevicesInOrder(device);

  expect(account.listRecords('units')).toEqual([
    { id, updatedAt, deleted: false, name: 'North Pasture', acres: 40, notes: '' },
  ]);
});

test('a batch holds at most 1,000 changes', async () => {
  await createObservations(1000, '');

  await syncDevicesInOrder(device);

  expect(listPushBodies().map(body => JSON.parse(body).changes.length)).toEqual([1000, 1]);
});

test('a batch of three-byte characters stays below 8 MB', async () => {
  await createObservations(150, '火'.repeat(20_000));

  await syncDevicesInOrder(device);

  expect(Math.max(...listPushBodies().map(body => Buffer.byteLength(body)))).toBeLessThan(8e6);
  expect(await getPendingCount(device)).toBe(0);
});

test('a 413 splits the batch until only the oversized record remains', async () => {
  await createTestUnit(device, { notes: 'x'.repeat(2000) });
  await createObservations(10, '');
  device.interceptRequest = ({ data }) => (data?.length > 1500 ? { status: 413 } : null);

  await syncDevicesInOrder(device);

  expect(await listRows(device, 'syncQueue')).toMatchObject([
    { lastError: 'record: exceeds the size limit' },
  ]);
});

test('an edit during the push of its record syncs too', async () => {
  const unit = await createTestUnit(device);
  runBeforeResponse(device, '/sync/push', () =>
    updateTestRecord(device, 'units', unit.id, { name: 'Second' }),
  );

  await syncDevicesInOrder(device);
  await advanceClock(device, 2000);

  expect(account.listRecords('units')).toMatchObject([{ name: 'Second' }]);
  expect(await listUnitNames(device)).toEqual(['Second']);
});

describe('a superseded change', () => {
  let unit;

  beforeEach(async () => {
    unit = await createTestUnit(device);
    account.storeVersion('units', unit.id, {
      ...unit,
      name: 'Winner',
      updatedAt: '2027-01-09T16:00:00.500Z',
    });
  });

  test('is replaced with the winner', async () => {
    interceptNextRequest(device, '/sync/pull', () => ({ status: 503 }));

    await syncDevicesInOrder(device);

    expect(await listUnitNames(device)).toEqual(['Winner']);
  });

  test('does not undo an edit that was made during the request', async () => {
    device.clock.advanceTime(1000);
    runBeforeResponse(device, '/sync/push', () =>
      updateTestRecord(device, 'units', unit.id, { name: 'Latest' }),
    );

    await syncDevicesInOrder(device);

    expect(await listUnitNames(device)).toEqual(['Latest']);
  });
});

test('a failed request keeps the queue', async () => {
  await createTestUnit(device);
  interceptNextRequest(device, '/sync/push', () =>
    createErrorResponse(503, 'database_unavailable'),
  );

  expect(await device.engine.syncNow()).toBe(false);
  expect(await getPendingCount(device)).toBe(1);
});

test('a response that does not answer the changes keeps the queue', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await createTestUnit(device);
  interceptNextRequest(device, '/sync/push', () => ({ status: 200, data: { results: [] } }));

  await syncDevicesInOrder(device);

  expect(await getPendingCount(device)).toBe(1);
  logError.mockRestore();
});

describe('a rejected record', () => {
  test('is not sent again by the timers', async () => {
    await createRejectedUnit();

    await advanceClock(device, 3_600_000);

    expect(countRequests(device, '/sync/push')).toBe(1);
  });

  test('is not sent again with later edits of other records', async () => {
    const unit = await createRejectedUnit();

    await createTestUnit(device);
    await advanceClock(device, 2000);

    expect(listPushBodies().map(body => body.includes(unit.id))).toEqual([true, false]);
  });

  test('is sent again by "Sync now"', async () => {
    await createRejectedUnit();
    device.server.rejectionsByRecordId.clear();

    await syncDevicesInOrder(device);

    expect(await getPendingCount(device)).toBe(0);
  });

  test('is sent again after it is edited', async () => {
    const unit = await createRejectedUnit();
    device.server.rejectionsByRecordId.clear();

    await updateTestRecord(device, 'units', unit.id, { acres: 4 });
    await advanceClock(device, 2000);

    expect(await getPendingCount(device)).toBe(0);
  });
});

test('the push ends if the server rejects the restoration of a deleted unit', async () => {
  const unit = await createTestUnit(device);
  await deleteTestRecord(device, 'units', unit.id);
  await syncDevicesInOrder(device);
  device.server.rejectionsByRecordId.set(unit.id, 'acres: is too large');

  await createTestTree(device, unit.id);
  await syncDevicesInOrder(device);

  expect(countRequests(device, '/sync/push')).toBe(3);
  expect(await getPendingCount(device)).toBe(2);
});
