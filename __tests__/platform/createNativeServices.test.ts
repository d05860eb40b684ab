import { Platform } from 'react-native';
import { createNativeServices } from '../../src/services/platform';
import { AndroidDateTimePicker } from '../../src/services/platform/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../src/services/platform/IosDateTimePicker';

jest.mock('../../src/config/buildConfig', () => ({}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', false, true],
  ['android', true, true],
  ['android', false, false],
])('on %s with HAS_GOOGLE_MAPS_API_KEY %s, map availability is %s', (platform, hasKey, hasMap) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.requireMock('../../src/config/buildConfig').HAS_GOOGLE_MAPS_API_KEY = hasKey;

  expect(createNativeServices().MapView !== null).toBe(hasMap);
});

test.each([
  ['ios', IosDateTimePicker],
  ['android', AndroidDateTimePicker],
])('selects the date picker for %s', (platform, expectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().DateTimePicker).toBe(expectedPicker);
});
