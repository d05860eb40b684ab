import initSqlJs from 'sql.js';
import type { SqliteDriver } from '../src/shared/platform/platformServices';

/** A real in-memory SQLite database. Like a file, it keeps its content when it is reopened. */
export async function createTestSqlite(): Promise<SqliteDriver> {
  const database = new (await initSqlJs()).Database();

  async function executeQuery(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return { openConnection: async () => ({ executeQuery, close() {} }) };
}
