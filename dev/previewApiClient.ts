import { AxiosError } from 'axios';
import { createApiClient, type ApiClient } from '../src/services/api/client';
import type { PlatformServices } from '../src/shared/platform/platformServices';
import { getPreviewSettings } from './previewSettings';

/** Returns the app's client with the panel's simulated failures applied. */
export function createPreviewApiClient({ network }: PlatformServices): ApiClient {
  const client = createApiClient(getPreviewSettings().apiUrl ?? `${window.location.origin}/api`);
  client.interceptors.request.use(request => {
    const isFailingWeatherRequest =
      getPreviewSettings().isWeatherFailing && request.url?.startsWith('/weather');
    if (!network.isOnline() || isFailingWeatherRequest) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return request;
  });
  return client;
}
