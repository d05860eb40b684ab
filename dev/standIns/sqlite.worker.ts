import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../src/shared/platform/platformServices';

/** Waits until no other tab, and no worker of the previous page load, has the file open. */
function acquireFileLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request('emberlog.database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function openDatabaseFile(): Promise<Database> {
  const [sqlite] = await Promise.all([initSqlite(), acquireFileLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  return new pool.OpfsSAHPoolDb('/emberlog.sqlite');
}

const pendingDatabase = openDatabaseFile();

async function executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
  const database = await pendingDatabase;
  return database.selectObjects(sql, parameters) as SqlRow[];
}

expose(executeQuery);
