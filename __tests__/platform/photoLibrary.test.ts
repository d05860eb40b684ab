import { launchImageLibrary } from 'react-native-image-picker';
import { photoLibrary } from '../../src/services/platform/photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the URI of the chosen image', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/chosen.jpg' }] });

  await expect(photoLibrary.pickPhoto()).resolves.toBe('file:///cache/chosen.jpg');
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(photoLibrary.pickPhoto()).resolves.toBeNull();
});

test('requests the representation that transcodes HEIC', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await photoLibrary.pickPhoto();

  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe('compatible');
});

test.each([
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'Unsupported file type'],
  [{ errorCode: 'others' }, 'others'],
])('rejects the response %j', async (response, expectedMessage) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(photoLibrary.pickPhoto()).rejects.toThrow(expectedMessage);
});
