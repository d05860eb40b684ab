import type { PlatformServices } from '../../src/shared/platform/platformServices';
import { BrowserCameraView } from './BrowserCameraView';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMapView } from './BrowserMapView';
import { browserKeychain, browserLocation, browserNetwork, browserShareSheet } from './device';
import { createBrowserFiles } from './files';
import { browserImageResizer, browserPhotoLibrary } from './photos';
import { createBrowserSqlite } from './sqlite';

export async function createBrowserServices(): Promise<PlatformServices> {
  return {
    sqlite: createBrowserSqlite(),
    keychain: browserKeychain,
    files: await createBrowserFiles(),
    shareSheet: browserShareSheet,
    location: browserLocation,
    network: browserNetwork,
    createWebSocket: url => new WebSocket(url),
    photoLibrary: browserPhotoLibrary,
    imageResizer: browserImageResizer,
    CameraView: BrowserCameraView,
    MapView: BrowserMapView,
    DateTimePicker: BrowserDateTimePicker,
  };
}
