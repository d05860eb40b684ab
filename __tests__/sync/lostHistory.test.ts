import { millisecondsInHour } from 'date-fns/constants';
import { TEST_EMAIL } from '../../test/accountHelpers';
import { createTestAudit } from '../../test/auditHelpers';
import { createFakeClock } from '../../test/fakeClock';
import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { createTestFinalPlan } from '../../test/planHelpers';
import { createTestSpeciesEntry } from '../../test/stewardshipHelpers';
import {
  advanceClock,
  countRequests,
  createSyncingDevice,
  getPendingCount,
  interceptNextRequest,
  listUnitNames,
  runBeforeResponse,
  startEngine,
  syncDevicesInOrder,
  updateTestRecord,
  waitForSync,
} from '../../test/syncHelpers';
import { createTestUnit, listRows } from '../../test/testDevice';

let serverClock;
let device;
let account;
let unit;
let restoreBackup;

beforeEach(async () => {
  serverClock = createFakeClock();
  device = await createSyncingDevice({ server: createFakeSyncServer(serverClock) });
  account = device.server.getAccount(TEST_EMAIL);
  unit = await createTestUnit(device);
  await syncDevicesInOrder(device);
  restoreBackup = account.createBackup();
});

async function createLostAudit() {
  await createTestAudit(device, unit.id);
  await syncDevicesInOrder(device);
  restoreBackup();
}

async function signIn() {
  await device.engine.signIn(device.server.createSession(TEST_EMAIL));
  await device.engine.waitUntilIdle();
}

describe('after the server has lost a synced audit', () => {
  beforeEach(createLostAudit);

  test('the next sync resends it', async () => {
    expect(await device.engine.syncNow()).toBe(true);

    expect(account.listRecords('audits')).toHaveLength(1);
  });

  test('it is pending and has no receipt until the resend succeeds', async () => {
    interceptNextRequest(device, '/sync/push', () => ({ status: 503 }));

    await syncDevicesInOrder(device);

    expect(await getPendingCount(device)).toBe(2);
    expect(await listRows(device, 'audits')).toMatchObject([{ digestReceivedAt: null }]);
  });

  test('its receipt has the time of the resend', async () => {
    serverClock.advanceTime(millisecondsInHour);

    await syncDevicesInOrder(device);

    expect(await listRows(device, 'audits')).toMatchObject([
      { digestReceivedAt: serverClock.now().toISOString() },
    ]);
  });

  test('an interrupted resend continues after a restart', async () => {
    interceptNextRequest(device, '/sync/push', () => ({ status: 503 }));
    await syncDevicesInOrder(device);

    await startEngine(device);

    expect(account.listRecords('audits')).toHaveLength(1);
  });

  test('a pending edit is not marked as resent', async () => {
    const [{ checkpoint }] = await listRows(device, 'accounts');
    await updateTestRecord(device, 'units', unit.id, { name: 'Renamed' });

    await syncDevicesInOrder(device);

    const lastPush = device.requests.findLast(request => request.url === '/sync/push');
    expect(JSON.parse(lastPush.data).changes).toMatchObject([
      { table: 'units', originalCheckpoint: null },
      { table: 'audits', originalCheckpoint: checkpoint },
    ]);
  });

  test('signing out erases nothing, and the next sign-in resends it', async () => {
    await device.engine.signOut();

    await signIn();

    expect(account.listRecords('audits')).toHaveLength(1);
  });

  test('deleting the account can keep it', async () => {
    await device.engine.deleteAccount({ keepsLocalData: true });

    expect(await listRows(device, 'audits')).toHaveLength(1);
  });
});

test('a lost push is resent although no pull followed it', async () => {
  interceptNextRequest(device, '/sync/pull', () => ({ status: 503 }));
  await createLostAudit();

  await syncDevicesInOrder(device);

  expect(account.listRecords('audits')).toHaveLength(1);
});

test('a restore between two requests of one push loses neither', async () => {
  await createTestUnit(device);
  await createTestUnit(device);
  interceptNextRequest(device, '/sync/push', () => {
    runBeforeResponse(device, '/sync/push', restoreBackup);
    return { status: 413 };
  });

  await syncDevicesInOrder(device);

  expect(account.listRecords('units')).toHaveLength(3);
});

test('the pull after a resend starts from the beginning', async () => {
  await createLostAudit();

  await syncDevicesInOrder(device);

  expect(device.requests.findLast(({ url }) => url === '/sync/pull').params.since).toBeNull();
});

test('an older cursor on the change socket starts the resend', async () => {
  const socket = { close() {} };
  device.services.createWebSocket = () => socket;
  await createLostAudit();

  socket.onmessage({ data: JSON.stringify({ cursor: account.getCursor() }) });
  await waitForSync(device);

  expect(account.listRecords('audits')).toHaveLength(1);
});

test('a server without checkpoints syncs, and receives the lost audit after its upgrade', async () => {
  await createLostAudit();
  device.interceptRequest = ({ url, data, params }) => {
    if (url === '/sync/push') {
      const results = JSON.parse(data).changes.map(change => ({
        changeId: change.changeId,
        ...account.applyChange(change),
      }));
      return { status: 200, data: { results } };
    }
    return url === '/sync/pull'
      ? { status: 200, data: account.readPage(params.since, 1000) }
      : { status: 404 };
  };
  await createTestUnit(device);
  expect(await device.engine.syncNow()).toBe(true);

  device.interceptRequest = () => null;
  await syncDevicesInOrder(device);

  expect(account.listRecords('audits')).toHaveLength(1);
});

describe('after the server has lost one of two photo files', () => {
  beforeEach(async () => {
    await createTestSpeciesEntry(device, unit.id);
    const { photoId } = await createTestSpeciesEntry(device, unit.id);
    await syncDevicesInOrder(device);
    account.photoFiles.delete(photoId);
    device.requests = [];
  });

  test('only that file uploads again', async () => {
    await syncDevicesInOrder(device);

    expect(account.photoFiles.size).toBe(2);
    expect(countRequests(device, '/photos')).toBe(1);
  });

  test('a failed check is retried', async () => {
    interceptNextRequest(device, '/sync/photos', () => ({ status: 503 }));
    await syncDevicesInOrder(device);

    await advanceClock(device, 5000);

    expect(account.photoFiles.size).toBe(2);
  });

  test('a resend that an edit starts uploads it', async () => {
    restoreBackup();
    await createTestUnit(device);

    await advanceClock(device, 2000);

    expect(account.photoFiles.size).toBe(2);
  });

  test('signing out hides the records and keeps the files', async () => {
    await device.engine.signOut();

    expect(await listUnitNames(device)).toEqual([]);
    expect(await device.services.files.listFiles('photos')).toHaveLength(2);
  });
});

test('a deleted unit stays deleted if the restored server has purged it', async () => {
  const audit = await createTestAudit(device, unit.id);
  await updateTestRecord(device, 'units', unit.id, { deleted: true });
  await syncDevicesInOrder(device);
  restoreBackup();
  account.storeVersion('units', unit.id, null);
  account.storeVersion('audits', audit.id, null);

  await syncDevicesInOrder(device);

  expect(await listRows(device, 'units')).toMatchObject([{ deleted: true }]);
  expect(await getPendingCount(device)).toBe(0);
});

test('a pulled Draft does not replace its Final plan', async () => {
  const plan = await createTestFinalPlan(device, unit);
  await syncDevicesInOrder(device);
  const [finalVersion] = account.listRecords('plans');
  account.storeVersion('plans', plan.id, { ...finalVersion, status: 'draft', digest: null });

  await syncDevicesInOrder(device, device);

  expect(await listRows(device, 'plans')).toMatchObject([{ digest: plan.digest }]);
  expect(account.listRecords('plans')).toEqual([finalVersion]);
});
