import { sql } from 'kysely';
import type { EntryDraftRow } from '../../services/database/tables';
import { selectVisibleUnits, type Database, type WriteContext } from '../../services/records';
import { serializeDraftContent, type EntryDraftContent } from './entryDrafts.rules';

export type EntryDraftKeys = Pick<EntryDraftRow, 'id' | 'burnId' | 'correctsEntryId'>;

export interface EntryDraft extends EntryDraftRow {
  unitName: string;
  timeZone: string | null;
}

/** Returns the drafts of all visible units. */
export function listEntryDrafts(database: Database): Promise<EntryDraft[]> {
  return selectVisibleUnits(database)
    .innerJoin('entryDrafts', 'entryDrafts.unitId', 'units.id')
    .innerJoin('burns', 'burns.id', 'entryDrafts.burnId')
    .selectAll('entryDrafts')
    .select(['units.name as unitName', 'burns.timeZone'])
    .execute();
}

/** Stores nothing once the entry with this `id` is saved or the burn is erased. */
export async function saveEntryDraft(
  { transaction, changedTables }: WriteContext,
  { id, burnId, correctsEntryId }: EntryDraftKeys,
  content: EntryDraftContent,
): Promise<void> {
  const photoId = content.values.photo?.id ?? null;
  await sql`
    INSERT INTO entry_drafts (id, unit_id, burn_id, corrects_entry_id, photo_id, json)
    SELECT ${id}, unit_id, id, ${correctsEntryId}, ${photoId}, ${serializeDraftContent(content)}
    FROM burns
    WHERE id = ${burnId} AND NOT EXISTS (SELECT 1 FROM log_entries WHERE id = ${id})
    ON CONFLICT (id) DO UPDATE SET photo_id = excluded.photo_id, json = excluded.json
  `.execute(transaction);
  changedTables.add('entryDrafts');
}

export async function deleteEntryDraft(
  { transaction, changedTables }: WriteContext,
  draftId: string,
): Promise<void> {
  await transaction.deleteFrom('entryDrafts').where('id', '=', draftId).execute();
  changedTables.add('entryDrafts');
}

/** Saving a leftover draft would give the entry a second replacement. */
export async function deleteCorrectionDrafts(
  { transaction, changedTables }: WriteContext,
  entryId: string,
): Promise<void> {
  await transaction.deleteFrom('entryDrafts').where('correctsEntryId', '=', entryId).execute();
  changedTables.add('entryDrafts');
}
