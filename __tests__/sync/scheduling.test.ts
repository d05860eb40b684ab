import { getRetryDelayMs } from '../../src/services/sync/retryingTask';
import {
  advanceClock,
  countRequests,
  createSyncingDevice,
  getPendingCount,
  listUnitNames,
  startEngine,
  syncDevicesInOrder,
  updateTestRecord,
  waitForSync,
} from '../../test/syncHelpers';
import { createTestUnit } from '../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createSyncingDevice();
});

async function typeNotes(keyCount) {
  const unit = await createTestUnit(device);
  for (let length = 1; length <= keyCount; length += 1) {
    await updateTestRecord(device, 'units', unit.id, { notes: 'x'.repeat(length) });
    await advanceClock(device, 250);
  }
}

test('the retry delay is 5 s, 30 s and 5 min, then doubles up to 1 h', () => {
  const delaysSeconds = [1, 2, 3, 4, 5, 6, 7, 2000].map(count => getRetryDelayMs(count) / 1000);

  expect(delaysSeconds).toEqual([5, 30, 300, 600, 1200, 2400, 3600, 3600]);
});

test('a failing sync is retried on the schedule', async () => {
  device.interceptRequest = () => ({ status: 503 });
  await syncDevicesInOrder(device);

  const requestCounts = [];
  for (const durationMs of [4999, 1, 29_999, 1, 299_999, 1]) {
    await advanceClock(device, durationMs);
    requestCounts.push(device.requests.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test('edits do not shorten the wait for a retry', async () => {
  device.interceptRequest = () => ({ status: 503 });
  await syncDevicesInOrder(device);

  await createTestUnit(device);
  await advanceClock(device, 4000);

  expect(device.requests).toHaveLength(1);
});

test('a burst of edits causes one push', async () => {
  await typeNotes(40);
  await advanceClock(device, 2000);

  expect(countRequests(device, '/sync/push')).toBe(1);
  expect(await getPendingCount(device)).toBe(0);
});

test('edits without a pause are pushed every 15 seconds', async () => {
  await typeNotes(125);

  expect(countRequests(device, '/sync/push')).toBe(2);
});

test('a synced device sends no requests', async () => {
  await advanceClock(device, 86_400_000);

  expect(device.requests).toEqual([]);
});

test('simultaneous requests to sync share one run', async () => {
  await createTestUnit(device);

  await Promise.all([1, 2, 3].map(() => device.engine.syncNow()));

  expect(countRequests(device, '/sync/push')).toBe(1);
  expect(countRequests(device, '/sync/pull')).toBe(1);
});

test('a 401 stops all further requests', async () => {
  device.server.revokeTokens();
  await syncDevicesInOrder(device);

  await createTestUnit(device);
  await advanceClock(device, 3_600_000);
  await syncDevicesInOrder(device);

  expect(device.requests).toHaveLength(1);
  expect(device.engine.getActivity()).toBe('unauthorized');
});

describe('the change socket', () => {
  let createWebSocket;
  const closeSocket = code => createWebSocket.mock.results[0].value.onclose({ code });

  beforeEach(async () => {
    createWebSocket = jest.fn(device.server.createWebSocket);
    device.services.createWebSocket = createWebSocket;
    await startEngine(device);
    device.requests = [];
  });

  test('has no token in its URL', () => {
    expect(createWebSocket).toHaveBeenCalledWith('wss://api.example.com/sync/events');
  });

  test('starts a pull when another device pushes', async () => {
    const otherDevice = await createSyncingDevice({ server: device.server });

    await createTestUnit(otherDevice);
    await syncDevicesInOrder(otherDevice);
    await waitForSync(device);

    expect(await listUnitNames(device)).toEqual(['North Pasture']);
  });

  test('starts no second pull for the device’s own push', async () => {
    await createTestUnit(device);

    await advanceClock(device, 2000);

    expect(countRequests(device, '/sync/pull')).toBe(1);
  });

  test('reconnects 5 seconds after it closes', async () => {
    closeSocket(1006);

    await advanceClock(device, 5000);

    expect(createWebSocket).toHaveBeenCalledTimes(2);
  });

  test('pauses sync when it closes with 4401', () => {
    closeSocket(4401);

    expect(device.engine.getActivity()).toBe('unauthorized');
  });
});
