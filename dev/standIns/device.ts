import type {
  Keychain,
  LocationProvider,
  NetworkStatus,
  ShareSheet,
} from '../../src/shared/platform/platformServices';
import { getPreviewSettings } from '../previewSettings';
import { decodeBase64 } from './files';

const TOKEN_STORAGE_KEY = 'emberlog.token';

export const browserKeychain: Keychain = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

export const browserLocation: LocationProvider = {
  getCurrentLocation: async () =>
    getPreviewSettings().isLocationDenied
      ? { status: 'denied' }
      : { status: 'found', coordinates: { lat: 38.9517, lon: -92.3341 }, accuracyMeters: 5 },
};

export const browserNetwork: NetworkStatus = {
  isOnline: () => !getPreviewSettings().isOffline,
  subscribe(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};

// Chromium drops downloads beyond ten a second.
const DOWNLOAD_INTERVAL_MS = 120;

/** Downloads each file. */
export const browserShareSheet: ShareSheet = {
  async stageFile({ name, mimeType, content, encoding }) {
    const blob = new Blob([encoding === 'base64' ? decodeBase64(content) : content], {
      type: mimeType,
    });
    return { name, mimeType, uri: URL.createObjectURL(blob) };
  },
  async shareFiles(files) {
    for (const { name, uri } of files) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
      await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
    return 'shared';
  },
};
