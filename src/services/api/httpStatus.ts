import { isAxiosError } from 'axios';

/** Returns the status of a failed request, or null if `error` carries no response. */
export function getHttpStatus(error: unknown): number | null {
  return isAxiosError(error) ? error.response?.status ?? null : null;
}
