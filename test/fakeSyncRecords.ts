import { isDeepStrictEqual } from 'node:util';

const STATUS_RANKS = { final: 1, archived: 1, mopup: 1, complete: 2 };

function getPrecedence(record) {
  return `${STATUS_RANKS[record.status] ?? 0} ${record.updatedAt}`;
}

/**
 * One account's records, with push and pull. It validates nothing, and makes no conflict copies:
 * __tests__/integration covers those rules against the real server.
 */
export function createFakeSyncRecords(clock) {
  let versions = new Map();
  let receiptTimes = new Map();
  let checkpoints = new Set();
  let cursorMs = 0;
  /** Like the real server's clock, it advances with each version and survives a restore. */
  let timeMs = 0;

  const getCursor = () => new Date(cursorMs).toISOString().replace('Z', '000Z');

  /** A null `record` is the tombstone that the purge leaves. */
  function storeVersion(table, recordId, record) {
    timeMs = Math.max(clock.now().getTime(), timeMs + 1);
    cursorMs = timeMs;
    if (record?.digest && !receiptTimes.has(record.digest)) {
      receiptTimes.set(record.digest, clock.now().toISOString());
    }
    versions.delete(recordId);
    versions.set(recordId, {
      table,
      op: record?.deleted === false ? 'upsert' : 'delete',
      recordId,
      record,
      serverUpdatedAt: getCursor(),
      digestReceivedAt: receiptTimes.get(record?.digest),
    });
  }

  function applyChange({ table, record }) {
    const stored = versions.get(record.id);
    if (isDeepStrictEqual(stored?.record, record)) {
      return { status: 'applied' };
    }
    if (versions.get(record.unitId)?.op === 'delete') {
      const error = { code: 'unit_deleted', message: 'unitId names a deleted unit' };
      return { status: 'rejected', error };
    }
    const isLocked = stored?.record?.status === 'complete';
    if (stored?.record && (isLocked || getPrecedence(record) <= getPrecedence(stored.record))) {
      return { status: 'superseded', winningChange: stored };
    }
    storeVersion(table, record.id, record);
    return { status: 'applied' };
  }

  function readPage(since, limit) {
    const laterVersions = [...versions.values()].filter(
      version => version.serverUpdatedAt > (since ?? ''),
    );
    const changes = laterVersions.slice(0, limit);
    const cursor = changes.at(-1)?.serverUpdatedAt ?? getCursor();
    return { changes, cursor, hasMore: laterVersions.length > limit };
  }

  function listRecords(table) {
    return [...versions.values()]
      .filter(version => version.table === table && version.record)
      .map(version => version.record);
  }

  function issueCheckpoint(token) {
    const checkpoint = `${token}_${getCursor()}`;
    checkpoints.add(checkpoint);
    return checkpoint;
  }

  const hasHistory = checkpoint => !checkpoint || checkpoints.has(checkpoint);

  /** Returns a function that restores the backup. */
  function createBackup() {
    const backup = {
      versions: new Map(versions),
      receiptTimes: new Map(receiptTimes),
      checkpoints: new Set(checkpoints),
      cursorMs,
    };
    return () => {
      ({ versions, receiptTimes, checkpoints, cursorMs } = backup);
    };
  }

  return {
    applyChange,
    createBackup,
    getCursor,
    hasHistory,
    issueCheckpoint,
    listRecords,
    readPage,
    storeVersion,
  };
}
