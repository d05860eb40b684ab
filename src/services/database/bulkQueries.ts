import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import type { Database, Tables } from './tables';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 250;

type Row = Record<string, unknown>;

/** The right side of an IN condition that binds any number of `ids` as one parameter. */
export function selectIds<Id extends string | number>(ids: Id[]): RawBuilder<Id> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

function toSqlIdentifier(name: string): string {
  return `"${name.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
}

function compileUpsert(table: string, columns: string[], rows: Row[]): CompiledQuery {
  // A column that is null in every row is not bound, and takes its default of null.
  const boundColumns = columns.filter(column => rows.some(row => (row[column] ?? null) !== null));
  const parameters: unknown[] = [];
  rows.forEach(row => boundColumns.forEach(column => parameters.push(row[column] ?? null)));

  const names = columns.map(toSqlIdentifier);
  const newValues = names.map(name => `excluded.${name}`);
  const placeholders = new Array(rows.length).fill(`(${boundColumns.map(() => '?')})`);
  return CompiledQuery.raw(
    `INSERT INTO ${toSqlIdentifier(table)} (${boundColumns.map(toSqlIdentifier)})
    VALUES ${placeholders}
    ON CONFLICT DO UPDATE SET (${names}) = (${newValues}) WHERE (${names}) IS NOT (${newValues})`,
    parameters,
  );
}

async function countTotalChanges(transaction: Database): Promise<number> {
  const { changeCount } = await transaction
    .selectNoFrom(sql<number>`total_changes()`.as('changeCount'))
    .executeTakeFirstOrThrow();
  return changeCount;
}

/**
 * Inserts or updates `columns` of `rows`, with null for a missing member. Returns whether any row
 * changed. It bypasses the query builder, which allocates several nodes for each value.
 */
export async function upsertRows(
  transaction: Database,
  table: keyof Tables,
  columns: string[],
  rows: Row[],
): Promise<boolean> {
  if (rows.length === 0) {
    return false;
  }
  const initialChangeCount = await countTotalChanges(transaction);
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT);
    await transaction.executeQuery(compileUpsert(table, columns, chunk));
  }
  return (await countTotalChanges(transaction)) > initialChangeCount;
}
