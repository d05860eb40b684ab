import type { SelectQueryBuilder } from 'kysely';
import type { AccountRow, Tables } from '../database/tables';
import { selectPhotosToDownload, selectPhotosToUpload } from '../photos/photos.repository';
import { getCurrentAccount, type Database } from '../records';
import { selectQueueItems } from './queue';

export interface SyncSummary {
  account: AccountRow;
  /** The records and photos that the server does not have yet, rejected ones included. */
  pendingCount: number;
  /** The photos that have a record but no file on this device. */
  missingPhotoCount: number;
}

async function countRows<Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, {}>,
): Promise<number> {
  const { rowCount } = await query
    .select(({ fn }) => fn.countAll().as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** A photo counts once, whether its record, its file or both are waiting. */
export async function countPendingItems(database: Database, accountId: string): Promise<number> {
  return (
    (await countRows(selectQueueItems(database, accountId))) +
    (await countRows(selectPhotosToUpload(database, accountId)))
  );
}

/** Returns null while the user is local-only. */
export async function getSyncSummary(database: Database): Promise<SyncSummary | null> {
  const account = await getCurrentAccount(database);
  return (
    account && {
      account,
      pendingCount: await countPendingItems(database, account.id),
      missingPhotoCount: await countRows(selectPhotosToDownload(database, account.id)),
    }
  );
}
