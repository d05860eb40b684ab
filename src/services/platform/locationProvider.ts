import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type AuthorizationResult,
  type GeoOptions,
  PositionError,
} from 'react-native-geolocation-service';
import type { LocationProvider, LocationResult } from '../../shared/platform/platformServices';

const POSITION_OPTIONS: GeoOptions = {
  enableHighAccuracy: true,
  // A first GPS fix is slow without network assistance.
  timeout: 30_000,
  // The default accepts a cached position of any age.
  maximumAge: 5_000,
  // Uses GPS alone if the user declines Android's prompt to enable network location.
  forceRequestLocation: true,
};

async function requestAndroidAuthorization(): Promise<AuthorizationResult> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // Android 12 requires both in one request. Choosing "Approximate" grants only the coarse one.
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(RESULTS.GRANTED) ? 'granted' : 'denied';
}

function requestAuthorization(): Promise<AuthorizationResult> {
  return Platform.OS === 'android'
    ? requestAndroidAuthorization()
    : Geolocation.requestAuthorization('whenInUse');
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          coordinates: { lat: coords.latitude, lon: coords.longitude },
          accuracyMeters: coords.accuracy,
        }),
      ({ code }) =>
        resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const locationProvider: LocationProvider = {
  async getCurrentLocation() {
    try {
      const authorization = await requestAuthorization();
      if (authorization === 'granted') {
        return await readPosition();
      }
      return { status: authorization === 'disabled' ? 'unavailable' : 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
