import { HttpStatusCode, isAxiosError } from 'axios';
import { sql } from 'kysely';
import { fetchPhotoIds } from '../api/endpoints/photos.api';
import { getHttpStatus } from '../api/httpStatus';
import { writeInSession, type SyncContext } from '../sync/syncContext';
import { PHOTO_DIRECTORY } from './importPhoto';
import { downloadPhoto, uploadPhoto } from './photoFiles';
import {
  markPhotosPending,
  selectPhotosToDownload,
  selectPhotosToUpload,
  selectUploadedPhotos,
  updatePhotoFile,
} from './photos.repository';

/** After one of these, or after no response, the next photo would fail too. */
const SERVER_WIDE_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.TooManyRequests,
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
];

function affectsEveryPhoto(error: unknown): boolean {
  return (
    isAxiosError(error) && (!error.response || SERVER_WIDE_STATUSES.includes(error.response.status))
  );
}

async function transferEachPhoto<Photo extends { id: string }>(
  { signal }: SyncContext,
  photos: Photo[],
  failedIds: Set<string>,
  transfer: (photo: Photo) => Promise<void>,
): Promise<void> {
  for (const photo of photos.filter(({ id }) => !failedIds.has(id))) {
    try {
      await transfer(photo);
    } catch (error) {
      failedIds.add(photo.id);
      if (signal.aborted || affectsEveryPhoto(error)) {
        throw error;
      }
    }
  }
}

/** A file that is gone can never upload, so its photo stops being pending and may download again. */
async function markUploadFailed(
  sync: SyncContext,
  photo: { id: string; localUri: string },
): Promise<void> {
  const hasFile = (await sync.services.files.listFiles(PHOTO_DIRECTORY)).includes(photo.localUri);
  await writeInSession(sync, context =>
    updatePhotoFile(
      context,
      photo.id,
      hasFile ? { uploadState: 'failed' } : { localUri: null, uploadState: null },
    ),
  );
}

async function uploadPendingPhotos(sync: SyncContext, failedIds: Set<string>): Promise<void> {
  const photos = await selectPhotosToUpload(sync.store.database, sync.accountId)
    .select(['id', 'localUri'])
    .$narrowType<{ localUri: string }>()
    // A photo that always times out must not always precede the others.
    .orderBy(sql`upload_state = 'failed', random()`)
    .execute();
  await transferEachPhoto(sync, photos, failedIds, photo =>
    uploadPhoto(sync, photo).catch(async error => {
      await markUploadFailed(sync, photo);
      throw error;
    }),
  );
}

function listMissingPhotos({
  store,
  accountId,
}: SyncContext): Promise<Array<{ id: string; sha256: string | null }>> {
  return selectPhotosToDownload(store.database, accountId)
    .select(['id', 'sha256'])
    .orderBy('updatedAt', 'desc')
    .execute();
}

/** A new photo exists only on this device, so it waits for at most this many downloads. */
const DOWNLOADS_PER_ROUND = 20;

/**
 * Uploads the pending files and downloads the missing ones, newest first. It skips the photos in
 * `failedIds`, and adds each photo that fails.
 */
export async function transferPhotos(sync: SyncContext, failedIds: Set<string>): Promise<void> {
  const missingPhotos = await listMissingPhotos(sync);
  do {
    await uploadPendingPhotos(sync, failedIds);
    const photos = missingPhotos.splice(0, DOWNLOADS_PER_ROUND);
    await transferEachPhoto(sync, photos, failedIds, photo => downloadPhoto(sync, photo));
  } while (missingPhotos.length > 0);
}

/** Returns the uploaded photos whose files the server no longer has. */
export async function listLostPhotoIds(sync: SyncContext, timeoutMs?: number): Promise<string[]> {
  const serverIds = new Set(await fetchPhotoIds(sync.apiClient, sync.signal, timeoutMs));
  const photos = await selectUploadedPhotos(sync.store.database, sync.accountId)
    .select('id')
    .execute();
  return photos.map(photo => photo.id).filter(id => !serverIds.has(id));
}

export async function enqueueLostPhotos(sync: SyncContext): Promise<void> {
  const lostIds = await listLostPhotoIds(sync);
  if (lostIds.length > 0) {
    await writeInSession(sync, context => markPhotosPending(context, 'id', lostIds));
  }
}

/** Rejects unless this device ends up with every file that the server has. */
export async function downloadAllPhotos(sync: SyncContext): Promise<void> {
  for (const photo of await listMissingPhotos(sync)) {
    await downloadPhoto(sync, photo).catch(error => {
      if (getHttpStatus(error) !== HttpStatusCode.NotFound) {
        throw error;
      }
    });
  }
}
