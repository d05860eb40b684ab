import type { PulledChange, PushResult } from '../api/endpoints/sync.api';
import { selectIds } from '../database/bulkQueries';
import { findRecord, type WriteContext } from '../records';
import { saveNotice } from './notices.repository';
import type { BatchItem } from './pushBatch';
import { restoreUnit } from './restoreUnit';
import { storeServerVersions } from './serverVersions';

interface Outcome {
  item: BatchItem;
  result: PushResult;
}

function matchResults(batch: BatchItem[], results: PushResult[]): Outcome[] {
  return batch.map((item, index) => {
    const result = results[index];
    if (result?.changeId !== item.change.changeId) {
      throw new Error(`results[${index}] does not answer change ${item.change.changeId}`);
    }
    return { item, result };
  });
}

async function saveConflictNotice(
  context: WriteContext,
  { change, unitId }: BatchItem,
  winner: PulledChange,
): Promise<void> {
  const { recordId } = winner;
  const isNewDeletion = change.op === 'delete' && !change.originalCheckpoint;
  if (change.table === 'burns' && change.record.status === 'complete') {
    await saveNotice(context, { kind: 'completion_superseded', recordId, unitId });
  } else if (change.table === 'units' && isNewDeletion && winner.op === 'upsert') {
    await saveNotice(context, { kind: 'deletion_cancelled', recordId, unitId });
  }
}

/** Removes the items that were applied or superseded, and stores the winners. */
async function dequeueItems(
  context: WriteContext,
  accountId: string,
  outcomes: Outcome[],
): Promise<void> {
  const removedItems = await context.transaction
    .deleteFrom('syncQueue')
    .where('sequenceNumber', 'in', selectIds(outcomes.map(({ item }) => item.sequenceNumber)))
    .returning('sequenceNumber')
    .execute();
  const removedNumbers = new Set(removedItems.map(item => item.sequenceNumber));
  const winners: PulledChange[] = [];
  for (const { item, result } of outcomes) {
    if (result.winningChange && removedNumbers.has(item.sequenceNumber)) {
      winners.push(result.winningChange);
      await saveConflictNotice(context, item, result.winningChange);
    }
  }
  await storeServerVersions(context, accountId, winners);
}

/** Returns false if an edit has replaced the item. */
async function markRejected(
  { transaction }: WriteContext,
  item: BatchItem,
  reason: string,
): Promise<boolean> {
  const updatedItem = await transaction
    .updateTable('syncQueue')
    .set(builder => ({ lastError: reason, attempts: builder('attempts', '+', 1) }))
    .where('sequenceNumber', '=', item.sequenceNumber)
    .returning('id')
    .executeTakeFirst();
  return updatedItem !== undefined;
}

/** Restoring a unit that the server rejects would repeat without end. */
async function canRestoreUnit({ transaction }: WriteContext, unitId: string): Promise<boolean> {
  const unitItem = await transaction
    .selectFrom('syncQueue')
    .select('lastError')
    .where('recordId', '=', unitId)
    .executeTakeFirst();
  return !unitItem?.lastError && (await findRecord(transaction, 'units', unitId)) !== null;
}

/** Returns the refused resends whose unit is deleted on this device too, so they are no unseen work. */
async function listObsoleteResends(
  { transaction }: WriteContext,
  outcomes: Outcome[],
): Promise<Outcome[]> {
  const obsoleteOutcomes: Outcome[] = [];
  for (const { item, result } of outcomes) {
    const isRefusedResend = result.error?.code === 'unit_deleted' && item.change.originalCheckpoint;
    if (isRefusedResend && (await findRecord(transaction, 'units', item.unitId))?.deleted) {
      obsoleteOutcomes.push({ item, result });
    }
  }
  return obsoleteOutcomes;
}

/** A result counts only if its item is still queued. Sequence numbers are never reused. */
export async function applyPushResults(
  context: WriteContext,
  accountId: string,
  batch: BatchItem[],
  results: PushResult[],
): Promise<void> {
  const outcomes = matchResults(batch, results);
  const settledOutcomes = outcomes.filter(({ result }) => result.status !== 'rejected');
  const obsoleteOutcomes = await listObsoleteResends(context, outcomes);
  await dequeueItems(context, accountId, [...settledOutcomes, ...obsoleteOutcomes]);

  const deletedUnitIds = new Set<string>();
  for (const { item, result } of outcomes) {
    const isRejected = result.error && (await markRejected(context, item, result.error.message));
    if (isRejected && result.error?.code === 'unit_deleted') {
      deletedUnitIds.add(item.unitId);
    }
  }
  for (const unitId of deletedUnitIds) {
    if (await canRestoreUnit(context, unitId)) {
      await restoreUnit(context, unitId);
      await saveNotice(context, { kind: 'unit_restored', recordId: unitId, unitId });
    }
  }
  context.changedTables.add('syncQueue');
}

/** Skips a conflict copy that this device has: the server repeats it without its later edits. */
export async function storeGeneratedChanges(
  context: WriteContext,
  accountId: string,
  changes: PulledChange[],
): Promise<void> {
  for (const change of changes) {
    if (!(await findRecord(context.transaction, 'plans', change.recordId))) {
      await storeServerVersions(context, accountId, [change]);
    }
  }
}
