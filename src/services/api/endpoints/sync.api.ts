import type { ApiClient } from '../client';
import type { components } from '../schema';

type Schemas = components['schemas'];
export type PushChange = Schemas['PushChange'];
export type PushResult = Schemas['PushResult'];
export type PulledChange = Schemas['PulledChange'];
export type PullPage = Schemas['PullResponse'];

/** Allows a full batch or page over a weak cellular connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

export async function sendChanges(
  client: ApiClient,
  changes: PushChange[],
  signal: AbortSignal,
): Promise<PushResult[]> {
  const options = { signal, timeout: TRANSFER_TIMEOUT_MS };
  const response = await client.post<Schemas['PushResponse']>('/sync/push', { changes }, options);
  return response.data.results;
}

export async function fetchChanges(
  client: ApiClient,
  since: string | null,
  signal: AbortSignal,
): Promise<PullPage> {
  const options = { params: { since }, signal, timeout: TRANSFER_TIMEOUT_MS };
  return (await client.get<PullPage>('/sync/pull', options)).data;
}

export function getChangeEventsUrl(client: ApiClient): string {
  return client.getUri({ url: '/sync/events' }).replace(/^http/, 'ws');
}
