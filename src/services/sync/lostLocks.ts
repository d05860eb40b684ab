import type { PulledChange } from '../api/endpoints/sync.api';
import { selectIds } from '../database/bulkQueries';
import { getRecord, type WriteContext } from '../records';
import { enqueueChange } from './queue';

/**
 * Enqueues each locked record of which `changes` has an unlocked version, so that the pull skips it.
 * The server has then lost the lock, which a device without a checkpoint cannot otherwise detect.
 */
export async function enqueueLostLocks(
  context: WriteContext,
  changes: PulledChange[],
): Promise<void> {
  for (const table of ['plans', 'burns'] as const) {
    const unlockedIds = changes
      .filter(change => change.table === table)
      .flatMap(({ record }) => (record && !('digest' in record && record.digest) ? record.id : []));
    if (unlockedIds.length === 0) {
      continue;
    }
    const lockedRecords = await context.transaction
      .selectFrom(table)
      .select('id')
      .where('id', 'in', selectIds(unlockedIds))
      .where('digest', 'is not', null)
      .execute();
    for (const { id } of lockedRecords) {
      await enqueueChange(
        context.transaction,
        table,
        await getRecord(context.transaction, table, id),
      );
      context.changedTables.add('syncQueue');
    }
  }
}
