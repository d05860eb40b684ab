import { Platform } from 'react-native';
import { HAS_GOOGLE_MAPS_API_KEY } from '../../config/buildConfig';
import type { PlatformServices } from '../../shared/platform/platformServices';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { CameraView } from './CameraView';
import { fileStorage } from './fileStorage';
import { imageResizer } from './imageResizer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keychain } from './keychain';
import { locationProvider } from './locationProvider';
import { MapView } from './MapView';
import { createNetworkStatus } from './networkStatus';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { sqliteDriver } from './sqliteDriver';

export function createNativeServices(): PlatformServices {
  const isAndroid = Platform.OS === 'android';
  return {
    sqlite: sqliteDriver,
    keychain,
    files: fileStorage,
    shareSheet,
    location: locationProvider,
    network: createNetworkStatus(),
    createWebSocket: url => new WebSocket(url),
    photoLibrary,
    imageResizer,
    CameraView,
    // Google Maps terminates the process if it is mounted without a key. iOS uses Apple Maps.
    MapView: isAndroid && !HAS_GOOGLE_MAPS_API_KEY ? null : MapView,
    DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
