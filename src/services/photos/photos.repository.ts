import { sql, type SelectQueryBuilder } from 'kysely';
import { selectIds } from '../database/bulkQueries';
import type { Tables } from '../database/tables';
import type { Database, WriteContext } from '../records';

type PhotoQuery = SelectQueryBuilder<Tables, 'photos', {}>;

function selectAccountPhotos(database: Database, accountId: string): PhotoQuery {
  const unitIds = database.selectFrom('units').select('units.id').where('ownerId', '=', accountId);
  return database.selectFrom('photos').where('unitId', 'in', unitIds);
}

/** A file waits until its record has synced. */
export function selectPhotosToUpload(database: Database, accountId: string): PhotoQuery {
  return selectAccountPhotos(database, accountId)
    .where('uploadState', 'in', ['pending', 'failed'])
    .where('id', 'not in', database.selectFrom('syncQueue').select('recordId'));
}

export function selectUploadedPhotos(database: Database, accountId: string): PhotoQuery {
  return selectAccountPhotos(database, accountId).where('uploadState', '=', 'uploaded');
}

export function selectPhotosToDownload(database: Database, accountId: string): PhotoQuery {
  return selectAccountPhotos(database, accountId).where('localUri', 'is', null);
}

/** Changes the columns that stay on this device, so it enqueues nothing. */
export async function updatePhotoFile(
  { transaction, changedTables }: WriteContext,
  photoId: string,
  changes: Partial<Pick<Tables['photos'], 'localUri' | 'remoteUrl' | 'uploadState'>>,
): Promise<void> {
  await transaction.updateTable('photos').set(changes).where('id', '=', photoId).execute();
  changedTables.add('photos');
}

/** Schedules another upload of each local file whose record has one of `ids` in `column`. */
export async function markPhotosPending(
  { transaction, changedTables }: WriteContext,
  column: 'id' | 'unitId',
  ids: string[],
): Promise<void> {
  await transaction
    .updateTable('photos')
    .set({ uploadState: 'pending', remoteUrl: null })
    .where(column, 'in', selectIds(ids))
    .where('localUri', 'is not', null)
    .execute();
  changedTables.add('photos');
}

/** Returns the photos that any record, deleted or not, or entry draft shows, in one unit or in all. */
export async function listReferencedPhotoIds(
  database: Database,
  unitId?: string,
): Promise<Set<string>> {
  const isInScope = unitId ? sql`unit_id = ${unitId}` : sql`TRUE`;
  const { rows } = await sql<{ photoId: string }>`
    SELECT photo_id FROM log_entries WHERE photo_id IS NOT NULL AND ${isInScope}
    UNION SELECT photo_id FROM entry_drafts WHERE photo_id IS NOT NULL AND ${isInScope}
    UNION SELECT photo_id FROM species_entries WHERE photo_id IS NOT NULL AND ${isInScope}
    UNION SELECT field.value ->> 'photoId' FROM plans, json_each(plans.fields) AS field
      WHERE field.type = 'object' AND ${isInScope}`.execute(database);
  return new Set(rows.map(row => row.photoId));
}
