import { fromByteArray } from 'base64-js';
import { validate as isUuid } from 'uuid';
import type { FileStorage } from '../../shared/platform/platformServices';
import { fetchPhotoFile, sendPhotoFile } from '../api/endpoints/photos.api';
import type { PhotoRow } from '../records';
import { isRecordQueued } from '../sync/queue';
import { writeInSession, type SyncContext } from '../sync/syncContext';
import { getPhotoPath, PHOTO_DIRECTORY } from './importPhoto';
import { updatePhotoFile } from './photos.repository';

/** A photo whose record is queued stays pending, because the server expires a file without a record. */
export async function uploadPhoto(
  sync: SyncContext,
  { id, localUri }: { id: string; localUri: string },
): Promise<void> {
  const file = sync.services.files.createJpegUploadPart(localUri);
  const { remoteUrl } = await sendPhotoFile(sync.apiClient, id, file, sync.signal);
  await writeInSession(sync, async context => {
    if (!(await isRecordQueued(context.transaction, id))) {
      await updatePhotoFile(context, id, { remoteUrl, uploadState: 'uploaded' });
    }
  });
}

/** Rejects, and keeps no file, if the bytes do not match the record's `sha256`. */
export async function downloadPhoto(
  sync: SyncContext,
  { id, sha256 }: Pick<PhotoRow, 'id' | 'sha256'>,
): Promise<void> {
  const { files } = sync.services;
  const localUri = getPhotoPath(id);
  const bytes = await fetchPhotoFile(sync.apiClient, id, sync.signal);
  try {
    await files.writeBase64(localUri, fromByteArray(bytes));
    const actualSha256 = await files.calculateSha256(localUri);
    if (sha256 !== null && actualSha256 !== sha256) {
      throw new Error(`photo ${id} has sha256 ${actualSha256}; expected ${sha256}`);
    }
    await writeInSession(sync, context =>
      updatePhotoFile(context, id, { localUri, uploadState: 'uploaded' }),
    );
  } catch (error) {
    await files.deleteFile(localUri);
    throw error;
  }
}

export async function listPhotoFileIds(files: FileStorage): Promise<string[]> {
  const paths = await files.listFiles(PHOTO_DIRECTORY);
  return paths.map(path => path.replace(/^.*\/|\.jpg$/g, '')).filter(isUuid);
}

export async function deletePhotoFiles(files: FileStorage, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    await files.deleteFile(getPhotoPath(photoId));
  }
}
