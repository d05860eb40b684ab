import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { ShareSheet } from '../../shared/platform/platformServices';
import { convertPathToUri } from './fileUri';

// The library's Android FileProvider exposes no private directory except the cache.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The receiving app may read a file long after the sheet closes, as a queued upload does.
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

async function deleteExpiredExports(): Promise<void> {
  const entries = await readDir(EXPORT_DIRECTORY);
  const expiredEntries = entries.filter(
    ({ mtime }) => mtime && Date.now() - mtime.getTime() > RETENTION_MS,
  );
  await Promise.allSettled(expiredEntries.map(entry => unlink(entry.path)));
}

export const shareSheet: ShareSheet = {
  async stageFile({ name, mimeType, content, encoding }) {
    // Each file has its own directory, so equal names never collide.
    const directory = `${EXPORT_DIRECTORY}/${createUuid()}`;
    // On Android, react-native-fs parses a path that contains a colon as a URI with a scheme.
    const path = `${directory}/${name.replace(/[:/]/g, '-')}`;
    await mkdir(directory);
    await writeFile(path, content, encoding);
    return { name, mimeType, uri: convertPathToUri(path) };
  },

  async shareFiles(files) {
    const [firstFile] = files;
    if (!firstFile) {
      // On iOS, Share.open never settles without an item.
      throw new Error('files is empty; at least one file is required');
    }
    await deleteExpiredExports();
    const urls = files.map(file => file.uri);
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const items = urls.length === 1 ? { url: urls[0], type: firstFile.mimeType } : { urls };
    const { success } = await Share.open({ ...items, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
