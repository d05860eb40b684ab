import type { UploadPart } from '../../../shared/platform/platformServices';
import type { ApiClient } from '../client';
import type { components } from '../schema';

type PhotoListResponse = components['schemas']['PhotoListResponse'];
type PhotoUploadResponse = components['schemas']['PhotoUploadResponse'];

const TRANSFER_TIMEOUT_MS = 120_000;

/** Returns the ids of the account's photos whose files the server has. */
export async function fetchPhotoIds(
  client: ApiClient,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<string[]> {
  return (await client.get<PhotoListResponse>('/sync/photos', { signal, timeout: timeoutMs })).data
    .ids;
}

export async function sendPhotoFile(
  client: ApiClient,
  photoId: string,
  file: UploadPart,
  signal: AbortSignal,
): Promise<PhotoUploadResponse> {
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', file as Blob);
  const options = { signal, timeout: TRANSFER_TIMEOUT_MS };
  // `post` would default to a URL-encoded content type, which Android refuses for a multipart body.
  return (await client.postForm<PhotoUploadResponse>('/photos', form, options)).data;
}

/** The path comes from `photoId`, never from `remoteUrl`: a response must not direct the token. */
export async function fetchPhotoFile(
  client: ApiClient,
  photoId: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>(`/photos/${photoId}`, {
    responseType: 'arraybuffer',
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
