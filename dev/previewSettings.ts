/** The simulated conditions. The panel and the browser tests set them; the stand-ins read them. */
export interface PreviewSettings {
  isOffline: boolean;
  isWeatherFailing: boolean;
  isLocationDenied: boolean;
  isCameraDenied: boolean;
  isCameraUnavailable: boolean;
  /** Makes queries on this SQL table never finish, to show loading states. */
  stalledTable: string | null;
  /** Makes queries on this SQL table fail, to show error states. */
  failingTable: string | null;
  /** Read at launch. Null uses the preview server's proxy. */
  apiUrl: string | null;
}

export const SETTINGS_STORAGE_KEY = 'emberlog.previewSettings';

const DEFAULT_SETTINGS: PreviewSettings = {
  isOffline: false,
  isWeatherFailing: false,
  isLocationDenied: false,
  isCameraDenied: false,
  isCameraUnavailable: false,
  stalledTable: null,
  failingTable: null,
  apiUrl: null,
};

export function getPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}') };
}

/** The browser sends a `storage` event to the other frames of this origin. */
export function savePreviewSettings(settings: PreviewSettings): void {
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
