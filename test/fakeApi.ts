import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient, type ApiClient } from '../src/services/api/client';

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Answers a request, or returns null if the route belongs to another fake. */
export type FakeEndpoint = (
  request: InternalAxiosRequestConfig,
) => FakeResponse | null | Promise<FakeResponse | null>;

export const TEST_API_URL = 'https://api.example.com';

export function createErrorResponse(status: number, code: string, message = code): FakeResponse {
  return { status, data: { error: { code, message } } };
}

/**
 * Returns the app's real client with a transport that asks `endpoints` in order. A request fails as
 * a network error while `isOnline` is false or if no endpoint answers.
 */
export function createFakeApiClient(endpoints: FakeEndpoint[], isOnline: () => boolean): ApiClient {
  const client = createApiClient(TEST_API_URL);
  client.defaults.adapter = async config => {
    for (const endpoint of isOnline() ? endpoints : []) {
      const answer = await endpoint(config);
      if (!answer) {
        continue;
      }
      const response = { data: '', headers: {}, statusText: '', ...answer, config };
      if (response.status >= 400) {
        throw new AxiosError(`status ${response.status}`, undefined, config, null, response);
      }
      return response;
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  return client;
}
