import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { createRequiredContext } from '../../shared/utils/context';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiClient = AxiosInstance;

export const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');

export function createApiClient(baseURL: string): ApiClient {
  return axios.create({ baseURL, timeout: DEFAULT_TIMEOUT_MS });
}

/** Returns `error.code` of the server's error body, or null if `error` carries no such body. */
export function getApiErrorCode(error: unknown): string | null {
  if (!isAxiosError<{ error?: { code?: string } } | undefined>(error)) {
    return null;
  }
  return error.response?.data?.error?.code ?? null;
}
