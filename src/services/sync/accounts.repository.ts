import { selectIds } from '../database/bulkQueries';
import { runWithLockOverride } from '../database/lockOverride';
import type { AccountRow } from '../database/tables';
import { RECORD_TABLES, selectOwnedUnits, type Database, type WriteContext } from '../records';
import { removeUnits } from './removeRecords';
import { enqueueUnitRecords, enqueueWholeUnits } from './restoreUnit';
import { countPendingItems } from './syncSummary';
import { DIGEST_TABLES } from './wireRecord';

export type Account = Pick<AccountRow, 'id' | 'email'>;

/** The current account decides which rows every query may return. */
function markAllTablesChanged({ changedTables }: WriteContext): void {
  RECORD_TABLES.forEach(table => changedTables.add(table));
  changedTables.add('accounts').add('syncQueue');
}

export function getAccount(database: Database, accountId: string): Promise<AccountRow> {
  return database
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
}

async function listUnitIds(database: Database, accountId: string): Promise<string[]> {
  const units = await database
    .selectFrom('units')
    .select('id')
    .where('ownerId', '=', accountId)
    .execute();
  return units.map(unit => unit.id);
}

/** Deletes the account's own row, and returns the ids of its units. */
async function deleteAccountRow(context: WriteContext, accountId: string): Promise<string[]> {
  const { transaction } = context;
  await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
  await transaction.deleteFrom('syncQueue').where('ownerId', '=', accountId).execute();
  markAllTablesChanged(context);
  return listUnitIds(transaction, accountId);
}

/** Returns the units that an unfinished pull has not reached, although it has stored their records. */
async function listMissingUnitIds(database: Database): Promise<string[]> {
  const unitIds: string[] = [];
  for (const table of RECORD_TABLES.filter(name => name !== 'units')) {
    const rows = await database
      .selectFrom(table)
      .select('unitId')
      .distinct()
      .where('unitId', 'not in', database.selectFrom('units').select('units.id'))
      .where('unitId', 'not in', database.selectFrom('syncQueue').select('syncQueue.unitId'))
      .execute();
    unitIds.push(...rows.map(row => row.unitId));
  }
  return unitIds;
}

/** Erases the account and its records from this device. Returns the ids of its photos. */
export async function removeAccount(context: WriteContext, accountId: string): Promise<string[]> {
  const { transaction } = context;
  // The keys of cached weather are the coordinates of units.
  await transaction.deleteFrom('weatherCache').execute();
  const unitIds = await deleteAccountRow(context, accountId);
  // A record without its unit has no owner, so it may belong to a hidden account.
  const hiddenAccount = await transaction.selectFrom('accounts').select('id').executeTakeFirst();
  const missingUnitIds = hiddenAccount ? [] : await listMissingUnitIds(transaction);
  return removeUnits(context, [...unitIds, ...missingUnitIds]);
}

/** Clears the times at which the server received the digests and deletions in `unitIds`. */
async function clearReceipts(transaction: Database, unitIds: string[]): Promise<void> {
  const unitIdList = selectIds(unitIds);
  await transaction.deleteFrom('serverDeletions').where('unitId', 'in', unitIdList).execute();
  await runWithLockOverride(transaction, async () => {
    for (const table of DIGEST_TABLES) {
      await transaction
        .updateTable(table)
        .set({ digestReceivedAt: null })
        .where('unitId', 'in', unitIdList)
        .execute();
    }
  });
}

/** Makes the records of a deleted account local-only and pending, without receipts. */
export async function detachAccount(context: WriteContext, accountId: string): Promise<void> {
  const { transaction } = context;
  const unitIds = await deleteAccountRow(context, accountId);
  await transaction
    .updateTable('units')
    .set({ ownerId: null })
    .where('id', 'in', selectIds(unitIds))
    .execute();
  await clearReceipts(transaction, unitIds);
  await enqueueWholeUnits(context, unitIds);
}

/** Enqueues every record of the account. */
export async function startResend(context: WriteContext, accountId: string): Promise<void> {
  const { transaction } = context;
  const { checkpoint } = await getAccount(transaction, accountId);
  await enqueueUnitRecords(context, await listUnitIds(transaction, accountId), checkpoint);
  await transaction
    .updateTable('accounts')
    .set({ needsResend: false })
    .where('id', '=', accountId)
    .execute();
  context.changedTables.add('accounts');
}

/** Makes the next pull start from the beginning. That pull brings back the receipts that the server has. */
export async function clearServerHistory(context: WriteContext, accountId: string): Promise<void> {
  const { transaction } = context;
  await clearReceipts(transaction, await listUnitIds(transaction, accountId));
  await transaction
    .updateTable('accounts')
    .set({ checkpoint: null, cursor: null, isRestoring: true, pulledCount: 0, lastSyncedAt: null })
    .where('id', '=', accountId)
    .execute();
  markAllTablesChanged(context);
}

async function hideCurrentAccount(context: WriteContext): Promise<void> {
  await context.transaction.updateTable('accounts').set({ isCurrent: false }).execute();
  markAllTablesChanged(context);
}

/** Whether the account has a pending item, or an entry draft, which is never synced. */
async function hasLocalWork(database: Database, accountId: string): Promise<boolean> {
  const draft = await database
    .selectFrom('entryDrafts')
    .select('id')
    .where('unitId', 'in', selectIds(await listUnitIds(database, accountId)))
    .executeTakeFirst();
  return draft !== undefined || (await countPendingItems(database, accountId)) > 0;
}

/**
 * Removes the account's rows if the server has all of them, and otherwise hides them until the
 * account returns. Returns the ids of the removed photos.
 */
export async function deactivateAccount(
  context: WriteContext,
  accountId: string,
  hasServerCopy: boolean,
): Promise<string[]> {
  if (hasServerCopy && !(await hasLocalWork(context.transaction, accountId))) {
    return removeAccount(context, accountId);
  }
  await hideCurrentAccount(context);
  return [];
}

/** Sets `ownerId` on the queue items that have none and belong to a unit of the current account. */
export async function attachQueueItems(
  { transaction, changedTables }: WriteContext,
  accountId: string,
): Promise<void> {
  await transaction
    .updateTable('syncQueue')
    .set({ ownerId: accountId })
    .where('ownerId', 'is', null)
    .where('unitId', 'in', selectOwnedUnits(transaction).select('units.id'))
    .execute();
  changedTables.add('syncQueue');
}

/** Makes the account current, hides the previous one's records, and attaches the local-only ones. */
export async function activateAccount(
  context: WriteContext,
  { id, email }: Account,
): Promise<void> {
  const { transaction } = context;
  // The address has a new id if its account was deleted, or was missing from a restored backup.
  const deletedAccount = await transaction
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (deletedAccount) {
    await detachAccount(context, deletedAccount.id);
  }

  await hideCurrentAccount(context);
  await transaction
    .insertInto('accounts')
    .values({ id, email, isCurrent: true, isRestoring: true })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ isCurrent: true }))
    .execute();
  await transaction
    .updateTable('units')
    .set({ ownerId: id })
    .where('ownerId', 'is', null)
    .execute();
  await attachQueueItems(context, id);
}
