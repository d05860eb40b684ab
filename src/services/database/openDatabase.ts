import { CamelCasePlugin, DEFAULT_MIGRATION_TABLE, Kysely, Migrator, sql } from 'kysely';
import type { SqliteDriver } from '../../shared/platform/platformServices';
import { columnTypesPlugin } from './columnTypes.plugin';
import { createDialect } from './dialect';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

async function configureConnection(database: Database): Promise<void> {
  await sql`PRAGMA journal_mode = WAL`.execute(database);
  // WAL mode defaults to NORMAL, which can lose the last commits when the battery dies.
  await sql`PRAGMA synchronous = FULL`.execute(database);
  // 16 MB. Random ids spread a pull's inserts over whole indexes, which outgrow the default 2 MB.
  await sql`PRAGMA cache_size = -16000`.execute(database);
  // Makes REPLACE fire the delete triggers that guard locked records.
  await sql`PRAGMA recursive_triggers = ON`.execute(database);
}

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const tableQuery = sql`SELECT 1 FROM sqlite_master WHERE name = ${DEFAULT_MIGRATION_TABLE}`;
  if ((await tableQuery.execute(database)).rows.length === 0) {
    return [];
  }
  const nameQuery = sql<{ name: string }>`SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  return (await nameQuery.execute(database)).rows.map(row => row.name).sort();
}

async function migrateDatabase(database: Database): Promise<void> {
  // The migrator reads the whole schema twice, even if it has nothing to apply.
  if ((await listAppliedMigrations(database)).join() === Object.keys(MIGRATIONS).join()) {
    return;
  }
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Opens and migrates the database. On failure it rejects and leaves the file as it was. */
export async function openDatabase(driver: SqliteDriver): Promise<Database> {
  const database = new Kysely<Tables>({
    dialect: createDialect(await driver.openConnection()),
    plugins: [new CamelCasePlugin(), columnTypesPlugin],
  });
  try {
    await configureConnection(database);
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
