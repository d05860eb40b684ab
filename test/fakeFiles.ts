import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

/** `FileStorage` in memory. `contents` is keyed by relative path, or by URI for a temporary file. */
export function createFakeFiles() {
  const contents = new Map<string, Buffer>();

  function readFile(path) {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: no such file ${path}`);
    }
    return contents.get(path);
  }

  const files = {
    contents,
    documentsDirectory: '/documents',
    getUri: path => `file://${files.documentsDirectory}/${path}`,
    async moveFile(sourceUri, path) {
      contents.set(path, readFile(sourceUri));
      contents.delete(sourceUri);
    },
    readBase64: async path => readFile(path).toString('base64'),
    async writeBase64(path, base64) {
      contents.set(path, Buffer.from(base64, 'base64'));
    },
    calculateSha256: async path => createHash('sha256').update(readFile(path)).digest('hex'),
    listFiles: async directory =>
      [...contents.keys()].filter(path => path.startsWith(`${directory}/`)),
    async deleteFile(path) {
      contents.delete(path);
    },
    createJpegUploadPart: path => new Blob([readFile(path)], { type: 'image/jpeg' }),
  };
  return files;
}
