import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { locationProvider } from '../../src/services/platform/locationProvider';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1 },
}));

beforeEach(() => {
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 38.95, longitude: -92.33, accuracy: 5 } }),
  );
});

afterEach(() => jest.restoreAllMocks());

test('returns the position with its accuracy', async () => {
  await expect(locationProvider.getCurrentLocation()).resolves.toEqual({
    status: 'found',
    coordinates: { lat: 38.95, lon: -92.33 },
    accuracyMeters: 5,
  });
});

test('limits the wait and the age of a cached position', async () => {
  await locationProvider.getCurrentLocation();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({ timeout: 30_000, maximumAge: 5_000 });
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('reports the iOS authorization %s as %s', async (authorization, status) => {
  Geolocation.requestAuthorization.mockResolvedValue(authorization);

  await expect(locationProvider.getCurrentLocation()).resolves.toEqual({ status });
});

test.each([
  ['granted', 'granted', 'found'],
  ['denied', 'granted', 'found'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])('reports Android fine %s and coarse %s as %s', async (fineResult, coarseResult, status) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fineResult,
    'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
  });

  await expect(locationProvider.getCurrentLocation()).resolves.toMatchObject({ status });
});

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'unavailable', 3],
])('reports the error %s as %s', async (_errorName, status, code) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

  await expect(locationProvider.getCurrentLocation()).resolves.toEqual({ status });
});

test('reports a failed permission request as unavailable', async () => {
  Geolocation.requestAuthorization.mockRejectedValue(new Error('request failed'));

  await expect(locationProvider.getCurrentLocation()).resolves.toEqual({ status: 'unavailable' });
});
