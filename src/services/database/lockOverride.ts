import type { Database } from './tables';

/** Disables the lock triggers during `operation`. After a failure, the rollback enables them. */
export async function runWithLockOverride<Result>(
  transaction: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  await transaction.updateTable('lockOverride').set({ isEnabled: true }).execute();
  const result = await operation();
  await transaction.updateTable('lockOverride').set({ isEnabled: false }).execute();
  return result;
}
