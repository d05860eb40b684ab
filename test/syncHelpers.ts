import { findRecord, selectVisibleUnits, updateRecord } from '../src/services/records';
import { listNotices, SyncEngine } from '../src/services/sync';
import { getSyncSummary } from '../src/services/sync/syncSummary';
import { createSignedInDevice } from './accountHelpers';

/** Starts, or restarts, the device's engine without the screens, and waits for its first sync. */
export async function startEngine(device) {
  device.engine?.stop();
  device.engine = new SyncEngine(device);
  await device.engine.start();
  await device.engine.waitUntilIdle();
  return device;
}

/**
 * A signed-in device with a running engine. It records its later `requests`, and `interceptRequest`
 * may be replaced with a `FakeEndpoint` that is asked before the server.
 */
export async function createSyncingDevice(options = {}) {
  const device = { requests: [], interceptRequest: () => null };
  function observeRequest(request) {
    device.requests.push(request);
    return device.interceptRequest(request);
  }
  Object.assign(device, await createSignedInDevice({ ...options, endpoints: [observeRequest] }));
  await startEngine(device);
  device.requests = [];
  return device;
}

/** Passes the next request whose URL starts with `path` to `endpoint`. */
export function interceptNextRequest(device, path, endpoint) {
  device.interceptRequest = request => {
    if (!request.url.startsWith(path)) {
      return null;
    }
    device.interceptRequest = () => null;
    return endpoint(request);
  };
}

/** Runs `action` after the server has handled the next request to `path`, and before the response. */
export function runBeforeResponse(device, path, action) {
  interceptNextRequest(device, path, async request => {
    const response = await device.server.handleRequest(request);
    await action();
    return response;
  });
}

export function countRequests({ requests }, path) {
  return requests.filter(request => request.url === path).length;
}

/** Syncs the records and photos of each device in turn. */
export async function syncDevicesInOrder(...devices) {
  for (const { engine } of devices) {
    await engine.syncNow();
    await engine.waitUntilIdle();
  }
}

/** Waits for the sync that an event or a timer has started, if any. */
export async function waitForSync({ engine }) {
  await new Promise(setImmediate);
  await engine.waitUntilIdle();
}

export async function advanceClock(device, durationMs) {
  device.clock.advanceTime(durationMs);
  await waitForSync(device);
}

export function updateTestRecord({ store }, table, id, changes) {
  return store.write(context => updateRecord(context, table, id, changes));
}

export function deleteTestRecord(device, table, id) {
  return updateTestRecord(device, table, id, { deleted: true });
}

export function findRow({ store }, table, id) {
  return findRecord(store.database, table, id);
}

export async function getPendingCount({ store }) {
  return (await getSyncSummary(store.database)).pendingCount;
}

export async function listUnitNames({ store }) {
  const units = await selectVisibleUnits(store.database).select('name').orderBy('name').execute();
  return units.map(unit => unit.name);
}

export async function listNoticeKinds({ store }) {
  return (await listNotices(store.database)).map(notice => notice.kind);
}
