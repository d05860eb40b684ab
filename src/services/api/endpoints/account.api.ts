import type { ApiClient } from '../client';

export async function deleteRemoteAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}
