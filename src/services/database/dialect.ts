import { Mutex } from 'async-mutex';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqliteConnection } from '../../shared/platform/platformServices';
import { encodeParameter } from './columnTypes.plugin';

/** Makes the migrator use a transaction, so that an interrupted migration changes nothing. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

async function rollBack(sqlite: SqliteConnection): Promise<void> {
  try {
    await sqlite.executeQuery('ROLLBACK', []);
  } catch (error) {
    // SQLite rolls back by itself after a full disk or an I/O error. Report that cause instead.
    if (!String(error).includes('no transaction is active')) {
      throw error;
    }
  }
}

function createDriver(sqlite: SqliteConnection): Driver {
  const mutex = new Mutex();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlite.executeQuery(sql, parameters.map(encodeParameter));
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqliteConnection does not support streamQuery');
    },
  };

  return {
    async init() {},
    async acquireConnection() {
      await mutex.acquire();
      return connection;
    },
    async releaseConnection() {
      mutex.release();
    },
    async beginTransaction() {
      await sqlite.executeQuery('BEGIN IMMEDIATE', []);
    },
    async commitTransaction() {
      await sqlite.executeQuery('COMMIT', []);
    },
    rollbackTransaction: () => rollBack(sqlite),
    destroy: () => mutex.runExclusive(() => sqlite.close()),
  };
}

/**
 * Runs Kysely on one connection. Inside a transaction, query only through the transaction: a query
 * on the outer database waits for that connection and deadlocks. Results carry no affected row
 * count; use RETURNING.
 */
export function createDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new TransactionalDdlAdapter(),
    createDriver: () => createDriver(sqlite),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
