import { bytesToHex } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStorage } from '../../src/shared/platform/platformServices';

export function decodeBase64(base64: string): Blob {
  return new Blob([new Uint8Array(toByteArray(base64))]);
}

/** Keeps the documents directory in IndexedDB. */
export async function createBrowserFiles(): Promise<FileStorage> {
  const store = createStore('emberlog', 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) {
      throw new Error(`no file at ${path}`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    blobs.set(path, blob);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path) ?? new Blob();
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    moveFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    readBase64: async path => fromByteArray(new Uint8Array(await getBlob(path).arrayBuffer())),
    writeBase64: (path, base64) => writeBlob(path, decodeBase64(base64)),
    async calculateSha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer());
      return bytesToHex(new Uint8Array(digest));
    },
    listFiles: async directory =>
      [...blobs.keys()].filter(path => path.startsWith(`${directory}/`)),
    async deleteFile(path) {
      await del(path, store);
      blobs.delete(path);
    },
    createJpegUploadPart: path => new File([getBlob(path)], 'photo.jpg', { type: 'image/jpeg' }),
  };
}
