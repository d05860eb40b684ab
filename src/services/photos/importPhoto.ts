import { v4 as createUuid } from 'uuid';
import type { PlatformServices } from '../../shared/platform/platformServices';
import { insertRecord, type Photo, type PhotoRow, type WriteContext } from '../records';

export const PHOTO_DIRECTORY = 'photos';
const MAX_EDGE_PX = 1600;

export interface PhotoCapture {
  uri: string;
  capturedAt: string;
  captureSource: NonNullable<Photo['captureSource']>;
}

/** A compressed file in the documents directory that has no record yet. */
export interface ImportedPhoto extends Omit<PhotoCapture, 'uri'> {
  id: string;
  localUri: string;
  sha256: string;
}

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export async function importPhoto(
  { files, imageResizer }: Pick<PlatformServices, 'files' | 'imageResizer'>,
  { uri, capturedAt, captureSource }: PhotoCapture,
): Promise<ImportedPhoto> {
  const id = createUuid();
  const localUri = getPhotoPath(id);
  await files.moveFile(await imageResizer.resizeToJpeg(uri, MAX_EDGE_PX), localUri);
  return { id, localUri, sha256: await files.calculateSha256(localUri), capturedAt, captureSource };
}

/** Stores the photo's record. Call it in the transaction that stores the record that shows it. */
export function insertPhoto(
  context: WriteContext,
  unitId: string,
  photo: ImportedPhoto,
): Promise<PhotoRow> {
  return insertRecord(context, 'photos', { ...photo, unitId, uploadState: 'pending' });
}
