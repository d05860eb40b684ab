import type { ApiClient } from '../client';
import type { components } from '../schema';

type Schemas = components['schemas'];

/** The photo must already be uploaded. */
export async function fetchSpeciesSuggestions(
  client: ApiClient,
  request: Schemas['IdentifyRequest'],
): Promise<Array<Schemas['SpeciesSuggestion']>> {
  return (await client.post<Schemas['IdentifyResponse']>('/identify', request)).data.suggestions;
}
