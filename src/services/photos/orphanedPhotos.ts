import { selectIds, upsertRows } from '../database/bulkQueries';
import type { WriteContext } from '../records';
import { listReferencedPhotoIds } from './photos.repository';

/**
 * Notes when each photo record, and each file in `fileIds`, was first found without a record that
 * shows it. Returns the ids of those that were found by `cutoffTime` and are still orphaned.
 */
export async function trackOrphanedPhotos(
  { transaction, now }: WriteContext,
  fileIds: string[],
  cutoffTime: string,
): Promise<string[]> {
  const referencedIds = await listReferencedPhotoIds(transaction);
  const photos = await transaction.selectFrom('photos').select('id').execute();
  const allIds = new Set([...fileIds, ...photos.map(photo => photo.id)]);
  const orphanIds = [...allIds].filter(id => !referencedIds.has(id));

  await transaction
    .deleteFrom('orphanedPhotos')
    .where('photoId', 'not in', selectIds(orphanIds))
    .execute();
  const knownOrphans = await transaction.selectFrom('orphanedPhotos').selectAll().execute();
  const knownIds = new Set(knownOrphans.map(orphan => orphan.photoId));
  const newOrphans = orphanIds
    .filter(id => !knownIds.has(id))
    .map(photoId => ({ photoId, foundAt: now }));
  await upsertRows(transaction, 'orphanedPhotos', ['photoId', 'foundAt'], newOrphans);
  return knownOrphans.filter(orphan => orphan.foundAt <= cutoffTime).map(orphan => orphan.photoId);
}
