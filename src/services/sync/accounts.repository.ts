import { selectIds } from '../database/bulkQueries';
import { runWithLockOverride } from '../database/lockOverride';
import type { AccountRow } from '../database/tables';
import { RECORD_TABLES, selectOwnedUnits, type WriteContext } from '../records';
import { removeUnits } from './removeRecords';
import { enqueueWholeUnits } from './restoreUnit';
import { countPendingItems } from './syncSummary';
import { DIGEST_TABLES } from './wireRecord';

export type Account = Pick<AccountRow, 'id' | 'email'>;

/** The current account decides which rows every query may return. */
function markAllTablesChanged({ changedTables }: WriteContext): void {
  RECORD_TABLES.forEach(table => changedTables.add(table));
  changedTables.add('accounts').add('syncQueue');
}

/** Deletes the account's own row, and returns the ids of its units. */
async function deleteAccountRow(context: WriteContext, accountId: string): Promise<string[]> {
  const { transaction } = context;
  await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
  await transaction.deleteFrom('syncQueue').where('ownerId', '=', accountId).execute();
  markAllTablesChanged(context);
  const units = await transaction
    .selectFrom('units')
    .select('id')
    .where('ownerId', '=', accountId)
    .execute();
  return units.map(unit => unit.id);
}

/** Erases the account and its records from this device. Returns the ids of its photos. */
export async function removeAccount(context: WriteContext, accountId: string): Promise<string[]> {
  // The keys of cached weather are the coordinates of units.
  await context.transaction.deleteFrom('weatherCache').execute();
  return removeUnits(context, await deleteAccountRow(context, accountId));
}

/** Makes the records of a deleted account local-only and pending, as if they had never synced. */
export async function detachAccount(context: WriteContext, accountId: string): Promise<void> {
  const { transaction } = context;
  const unitIds = await deleteAccountRow(context, accountId);
  const unitIdList = selectIds(unitIds);
  await transaction
    .updateTable('units')
    .set({ ownerId: null })
    .where('id', 'in', unitIdList)
    .execute();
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
  await enqueueWholeUnits(context, unitIds);
}

async function hideCurrentAccount(context: WriteContext): Promise<void> {
  await context.transaction.updateTable('accounts').set({ isCurrent: false }).execute();
  markAllTablesChanged(context);
}

/**
 * Removes the account's rows if the server has all of them, and otherwise hides them until the
 * account returns. Returns the ids of the removed photos.
 */
export async function deactivateAccount(
  context: WriteContext,
  accountId: string,
  existsOnServer: boolean,
): Promise<string[]> {
  if (existsOnServer && (await countPendingItems(context.transaction, accountId)) === 0) {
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
  // The address has a new id after its account was deleted. The old id can never sign in again.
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
