import { pathToFileURL } from 'node:url';
import { fileStorage } from '../../src/services/platform/fileStorage';
import { CachesDirectoryPath, deleteAllFiles, mkdir, writeFile } from './nativeFileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFileSystemMock'));

const CONTENT_BASE64 = btoa('abc');

afterEach(deleteAllFiles);

test('writes a file into a directory that does not exist yet', async () => {
  await fileStorage.writeBase64('photos/a.jpg', CONTENT_BASE64);

  await expect(fileStorage.readBase64('photos/a.jpg')).resolves.toBe(CONTENT_BASE64);
});

test('moves a file whose URI is percent-encoded', async () => {
  const sourcePath = `${CachesDirectoryPath}/Cañada #2 100%.jpg`;
  await mkdir(CachesDirectoryPath);
  await writeFile(sourcePath, 'abc');

  await fileStorage.moveFile(pathToFileURL(sourcePath).href, 'photos/a.jpg');

  await expect(fileStorage.readBase64('photos/a.jpg')).resolves.toBe(CONTENT_BASE64);
});

test('rejects a source that is not a file URI', async () => {
  await expect(fileStorage.moveFile('content://media/1', 'photos/a.jpg')).rejects.toThrow(
    'fileUri must start with file://',
  );
});

test('hashes a file with SHA-256', async () => {
  await fileStorage.writeBase64('photos/a.jpg', CONTENT_BASE64);

  await expect(fileStorage.calculateSha256('photos/a.jpg')).resolves.toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('lists files by relative path and omits subdirectories', async () => {
  await fileStorage.writeBase64('photos/a.jpg', CONTENT_BASE64);
  await fileStorage.writeBase64('photos/nested/b.jpg', CONTENT_BASE64);

  await expect(fileStorage.listFiles('photos')).resolves.toEqual(['photos/a.jpg']);
});

test('lists no files for a missing directory', async () => {
  await expect(fileStorage.listFiles('photos')).resolves.toEqual([]);
});

test('deletes a file', async () => {
  await fileStorage.writeBase64('photos/a.jpg', CONTENT_BASE64);

  await fileStorage.deleteFile('photos/a.jpg');

  await expect(fileStorage.listFiles('photos')).resolves.toEqual([]);
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileStorage.deleteFile('photos/a.jpg')).resolves.toBeUndefined();
});

test('creates an upload part with a percent-encoded absolute URI', () => {
  expect(fileStorage.createJpegUploadPart('photos/a.jpg')).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/.+\/App%20Documents\/photos\/a\.jpg$/),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
