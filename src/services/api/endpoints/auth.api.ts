import type { ApiClient } from '../client';
import type { components } from '../schema';

export type Credentials = components['schemas']['VerifyCodeResponse'];

/** The user waits for the requests of a sign-out, which succeeds without them. */
export const SIGN_OUT_TIMEOUT_MS = 5_000;

export async function requestCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/request-code', { email });
}

export async function verifyCode(
  client: ApiClient,
  email: string,
  code: string,
): Promise<Credentials> {
  return (await client.post<Credentials>('/auth/verify', { email, code })).data;
}

export async function revokeToken(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
}

/** Sends `token` with every later request of `client`, and confines those to its base URL. */
export function setBearerToken(client: ApiClient, token: string | null): void {
  client.defaults.allowAbsoluteUrls = false;
  client.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}
