import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeFiles } from './fakeFiles';
import { createTestSqlite } from './testSqlite';

export const TEST_JPEG = readFileSync(join(__dirname, 'fixtures/gradient.jpg'));
export const TEST_COORDINATES = { lat: 38.9517, lon: -92.3341 };

function createFakeNetwork() {
  let isOnline = true;
  const listeners = new Set<() => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}

function createFakeKeychain() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function createFakeShareSheet() {
  const sharedFiles = [];
  return {
    sharedFiles,
    stageFile: async file => ({ ...file, uri: `file:///cache/${file.name}` }),
    async shareFiles(files) {
      sharedFiles.push(...files);
      return 'shared';
    },
  };
}

/** `PlatformServices` without the views. A test replaces a member to simulate a failure. */
export async function createFakeServices() {
  const files = createFakeFiles();
  return {
    sqlite: await createTestSqlite(),
    keychain: createFakeKeychain(),
    files,
    shareSheet: createFakeShareSheet(),
    network: createFakeNetwork(),
    // A socket that never connects.
    createWebSocket: () => ({ close() {} }),
    location: {
      getCurrentLocation: async () => ({
        status: 'found',
        coordinates: TEST_COORDINATES,
        accuracyMeters: 5,
      }),
    },
    photoLibrary: { pickPhoto: async () => 'file:///tmp/library.heic' },
    imageResizer: {
      async resizeToJpeg(sourceUri) {
        const resizedUri = `${sourceUri}.resized.jpg`;
        files.contents.set(resizedUri, TEST_JPEG);
        return resizedUri;
      },
    },
  };
}
