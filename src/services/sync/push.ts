import { HttpStatusCode } from 'axios';
import {
  sendChanges,
  type PulledChange,
  type PushChange,
  type PushResult,
} from '../api/endpoints/sync.api';
import { getHttpStatus } from '../api/httpStatus';
import { getAccount } from './accounts.repository';
import { readBatch, type BatchItem } from './pushBatch';
import { applyPushResults, storeGeneratedChanges } from './pushResults';
import { writeInSession, type SyncContext } from './syncContext';

/** Halves a request that the server or a proxy finds too large, down to a single change. */
async function sendChangesWithinLimit(
  sendRequest: (changes: PushChange[]) => Promise<PushResult[]>,
  changes: PushChange[],
): Promise<PushResult[]> {
  try {
    return await sendRequest(changes);
  } catch (error) {
    if (getHttpStatus(error) !== HttpStatusCode.PayloadTooLarge) {
      throw error;
    }
  }
  if (changes.length === 1) {
    const error = { code: 'invalid_record', message: 'record: exceeds the size limit' } as const;
    return changes.map(({ changeId }) => ({ changeId, status: 'rejected', error }));
  }
  const middleIndex = Math.ceil(changes.length / 2);
  return [
    ...(await sendChangesWithinLimit(sendRequest, changes.slice(0, middleIndex))),
    ...(await sendChangesWithinLimit(sendRequest, changes.slice(middleIndex))),
  ];
}

/**
 * Sends each queue item of the account once, in order. During a request, the previous results are
 * saved and the next batch is read.
 */
export async function pushChanges(sync: SyncContext, includesRejected: boolean): Promise<void> {
  const { store, apiClient, accountId, signal } = sync;
  let { checkpoint } = await getAccount(store.database, accountId);
  // Stored with the results, so that a losing version is never on the server alone.
  const unsavedGeneratedChanges: PulledChange[] = [];
  let pendingSave = Promise.resolve();

  async function sendRequest(changes: PushChange[]): Promise<PushResult[]> {
    const response = await sendChanges(apiClient, { changes, checkpoint }, signal);
    // A server that was rolled back to release 1.0 sends none. It checks this one after its upgrade.
    checkpoint = response.checkpoint ?? checkpoint;
    unsavedGeneratedChanges.push(...(response.generatedChanges ?? []));
    return response.results;
  }

  async function readNextBatch(previousBatch: BatchItem[]): Promise<BatchItem[]> {
    await pendingSave;
    const afterSequenceNumber = previousBatch.at(-1)?.sequenceNumber ?? 0;
    return store.database
      .transaction()
      .execute(transaction =>
        readBatch(transaction, accountId, { afterSequenceNumber, includesRejected }),
      );
  }

  function saveResults(sentBatch: BatchItem[], results: PushResult[]): Promise<void> {
    const generatedChanges = unsavedGeneratedChanges.splice(0);
    return writeInSession(sync, async context => {
      await applyPushResults(context, accountId, sentBatch, results);
      await storeGeneratedChanges(context, accountId, generatedChanges);
      await context.transaction
        .updateTable('accounts')
        .set({ checkpoint })
        .where('id', '=', accountId)
        .execute();
    });
  }

  let batch = await readNextBatch([]);
  while (batch.length > 0) {
    const changes = batch.map(item => item.change);
    const [results, nextBatch] = await Promise.all([
      sendChangesWithinLimit(sendRequest, changes),
      readNextBatch(batch),
    ]);
    pendingSave = saveResults(batch, results);
    // A rejection can restore a unit, which reorders the queue.
    batch = results.some(result => result.error) ? await readNextBatch(batch) : nextBatch;
  }
  await pendingSave;
}
