import { wrap } from 'comlink';
import type { SqliteConnection, SqliteDriver } from '../../src/shared/platform/platformServices';
import { getPreviewSettings } from '../previewSettings';

/** The phone's SQLite version, off the main thread as on the phone, in a file that survives reloads. */
export function createBrowserSqlite(): SqliteDriver {
  const executeInWorker = wrap<SqliteConnection['executeQuery']>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url)),
  );
  const connection: SqliteConnection = {
    async executeQuery(sql, parameters) {
      const { failingTable, stalledTable } = getPreviewSettings();
      if (failingTable && sql.includes(`"${failingTable}"`)) {
        throw new Error(`simulated disk I/O error on ${failingTable}`);
      }
      if (stalledTable && sql.includes(`"${stalledTable}"`)) {
        return new Promise(() => {});
      }
      return executeInWorker(sql, parameters);
    },
    close() {},
  };
  return {
    async openConnection() {
      // The screen benchmark times the home screen from this mark.
      performance.mark('database-open');
      return connection;
    },
  };
}
