import type { ApiClient } from '../client';
import type { components } from '../schema';
import { SIGN_OUT_TIMEOUT_MS } from './auth.api';

type Schemas = components['schemas'];
export type PushChange = Schemas['PushChange'];
export type PushResult = Schemas['PushResult'];
type PushResponse = Schemas['PushResponse'];
export type PulledChange = Schemas['PulledChange'];
export type PullPage = Schemas['PullResponse'];

/** Allows a full batch or page over a weak cellular connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

export async function sendChanges(
  client: ApiClient,
  request: Schemas['PushRequest'],
  signal: AbortSignal,
): Promise<PushResponse> {
  const options = { signal, timeout: TRANSFER_TIMEOUT_MS };
  return (await client.post<PushResponse>('/sync/push', request, options)).data;
}

export async function fetchChanges(
  client: ApiClient,
  { cursor, checkpoint }: { cursor: string | null; checkpoint: string | null },
  signal: AbortSignal,
): Promise<PullPage> {
  const options = { params: { since: cursor, checkpoint }, signal, timeout: TRANSFER_TIMEOUT_MS };
  return (await client.get<PullPage>('/sync/pull', options)).data;
}

/** Rejects unless the server still has the history that `checkpoint` covers. */
export async function verifyCheckpoint(client: ApiClient, checkpoint: string): Promise<void> {
  await client.get('/sync/pull', {
    params: { checkpoint, limit: 1 },
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
}

export function getChangeEventsUrl(client: ApiClient): string {
  return client.getUri({ url: '/sync/events' }).replace(/^http/, 'ws');
}
