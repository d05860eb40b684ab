import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../../shared/platform/platformServices';
import { convertPathToUri, convertUriToPath } from './fileUri';

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

function getUri(path: string): string {
  return convertPathToUri(resolvePath(path));
}

function createParentDirectory(path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export const fileStorage: FileStorage = {
  getUri,

  async moveFile(sourceUri, path) {
    await createParentDirectory(path);
    await moveFile(convertUriToPath(sourceUri), resolvePath(path));
  },

  readBase64: path => readFile(resolvePath(path), 'base64'),

  async writeBase64(path, base64) {
    await createParentDirectory(path);
    await writeFile(resolvePath(path), base64, 'base64');
  },

  calculateSha256: path => hash(resolvePath(path), 'sha256'),

  async listFiles(directory) {
    if (!(await exists(resolvePath(directory)))) {
      return [];
    }
    const entries = await readDir(resolvePath(directory));
    return entries.filter(entry => entry.isFile()).map(entry => `${directory}/${entry.name}`);
  },

  async deleteFile(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },

  createJpegUploadPart: path => ({
    uri: getUri(path),
    name: path.slice(path.lastIndexOf('/') + 1),
    type: 'image/jpeg',
  }),
};
