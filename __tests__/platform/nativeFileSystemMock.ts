import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// @dr.pogodin/react-native-fs over a temporary directory. Like the library, it decodes no URI,
// creates no parent directory on write, and rejects a missing path.

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'emberlog-'));

export const DocumentDirectoryPath = `${rootDirectory}/App Documents`;
export const CachesDirectoryPath = `${rootDirectory}/Caches`;

export const { readFile, writeFile, rename: moveFile } = fs.promises;
export const exists = async filePath => fs.existsSync(filePath);
export const mkdir = directory => fs.promises.mkdir(directory, { recursive: true });
export const unlink = filePath => fs.promises.rm(filePath, { recursive: true });

export async function hash(filePath, algorithm) {
  return createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex');
}

export async function readDir(directory) {
  return fs.readdirSync(directory).map(name => {
    const stats = fs.statSync(`${directory}/${name}`);
    return { name, path: `${directory}/${name}`, mtime: stats.mtime, isFile: () => stats.isFile() };
  });
}

export function deleteAllFiles() {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}
