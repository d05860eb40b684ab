import type { Kysely } from 'kysely';
import { v4 as createUuid } from 'uuid';
import type { Database, RecordRows } from '../database/tables';
import { enqueueChange } from '../sync/queue';
import type { WriteContext } from './recordStore';
import type { RecordTable } from './schemas';
import { validateRecord } from './validateRecord';

type NullableKeys<Row> = { [Key in keyof Row]: null extends Row[Key] ? Key : never }[keyof Row];

/** A row to insert. Omitted nullable fields are null, and an omitted `id` is generated. */
export type NewRecord<Table extends RecordTable> = Omit<
  RecordRows[Table],
  'id' | 'updatedAt' | 'deleted' | NullableKeys<RecordRows[Table]>
> &
  Partial<Omit<RecordRows[Table], 'updatedAt' | 'deleted'>>;

export type RecordChanges<Table extends RecordTable> = Partial<
  Omit<RecordRows[Table], 'id' | 'unitId' | 'updatedAt'>
>;

type GenericDatabase = Kysely<Record<string, Record<string, unknown>>>;

/** Erases the table types, which Kysely cannot resolve for a generic table name. */
export function toGenericDatabase(database: Database): GenericDatabase {
  return database as unknown as GenericDatabase;
}

/** Returns the row, even if it is deleted, or null if there is none. */
export async function findRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): Promise<RecordRows[Table] | null> {
  const row: unknown = await toGenericDatabase(database)
    .selectFrom<RecordTable>(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return (row as RecordRows[Table] | undefined) ?? null;
}

/** Like `findRecord`, but throws if there is no row. */
export async function getRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): Promise<RecordRows[Table]> {
  const record = await findRecord(database, table, id);
  if (!record) {
    throw new Error(`${table} has no record with id ${id}`);
  }
  return record;
}

/** Validates the row as stored and enqueues it. An invalid row rolls the transaction back. */
async function finishWrite<Table extends RecordTable>(
  { transaction, changedTables }: WriteContext,
  table: Table,
  storedRow: object,
): Promise<RecordRows[Table]> {
  validateRecord(table, storedRow);
  const record = storedRow as RecordRows[Table];
  await enqueueChange(transaction, table, record);
  changedTables.add(table).add('syncQueue');
  return record;
}

/** Stores a new record and its sync queue item. */
export async function insertRecord<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  content: NewRecord<Table>,
): Promise<RecordRows[Table]> {
  const storedRow = await toGenericDatabase(context.transaction)
    .insertInto<RecordTable>(table)
    .values({ id: createUuid(), ...content, updatedAt: context.now, deleted: false })
    .returningAll()
    .executeTakeFirstOrThrow();
  return finishWrite(context, table, storedRow);
}

/** Writes only the fields in `changes`, and enqueues the record. Set `deleted` to soft-delete it. */
export async function updateRecord<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  id: string,
  changes: RecordChanges<Table>,
): Promise<RecordRows[Table]> {
  const previous = await getRecord(context.transaction, table, id);
  // An edit must outrank the version that it replaces, even if a fast clock wrote that version.
  const updatedAtMs = Math.max(Date.parse(context.now), Date.parse(previous.updatedAt) + 1);
  const storedRow = await toGenericDatabase(context.transaction)
    .updateTable<RecordTable>(table)
    .set({ ...changes, updatedAt: new Date(updatedAtMs).toISOString() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return finishWrite(context, table, storedRow);
}
