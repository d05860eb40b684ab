import type { Clock } from '../../shared/utils/clock';
import type { Database, Tables } from '../database/tables';

export type TableName = keyof Tables;
export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

export interface WriteContext {
  /** Use this for every query of the write. A query on `RecordStore.database` would deadlock. */
  transaction: Database;
  /** The time of the write, in UTC with milliseconds. */
  now: string;
  /** Listeners receive these after the commit. `insertRecord` and `updateRecord` add to it. */
  changedTables: Set<TableName>;
}

export interface RecordStore {
  /** For reads. */
  database: Database;
  /** Runs `operation` in one transaction, then notifies the listeners. */
  write<Result>(operation: (context: WriteContext) => Promise<Result>): Promise<Result>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
}

export function createRecordStore(database: Database, clock: Clock): RecordStore {
  const listeners = new Set<ChangeListener>();
  return {
    database,
    async write(operation) {
      const changedTables = new Set<TableName>();
      const result = await database
        .transaction()
        .execute(transaction =>
          operation({ transaction, now: clock.now().toISOString(), changedTables }),
        );
      listeners.forEach(listener => listener(changedTables));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
