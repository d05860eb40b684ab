import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { clearTimeout, setTimeout } from 'node:timers';
import pinnedManifest from '../../server/species-models.json';

interface PinnedFile {
  name: string;
  sha256: string;
}

interface DownloadOptions {
  baseUrl: string;
  files: PinnedFile[];
  directory: string;
  /** A download fails after this long without data. */
  idleTimeoutMs: number;
}

/** Bounds a download that keeps delivering data too slowly. */
const TOTAL_TIMEOUT_MS = 30_000;

const PINNED_DOWNLOAD: DownloadOptions = {
  baseUrl: pinnedManifest.downloadUrl,
  files: Object.values(pinnedManifest.categories).flatMap(({ model, labels }) => [model, labels]),
  directory: path.resolve(__dirname, '../../.dev-data/species-models'),
  idleTimeoutMs: 4_000,
};

function calculateSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function fetchBytes(url: string, idleTimeoutMs: number): Promise<Buffer> {
  const abortController = new AbortController();
  const abortDownload = (): void => abortController.abort(new Error(`GET ${url} timed out`));
  const idleTimer = setTimeout(abortDownload, idleTimeoutMs);
  const totalTimer = setTimeout(abortDownload, TOTAL_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: abortController.signal });
    if (!response.ok) {
      throw new Error(`GET ${url} answered ${response.status}`);
    }
    const chunks: Uint8Array[] = [];
    const collector = new WritableStream<Uint8Array>({
      write(chunk) {
        chunks.push(chunk);
        idleTimer.refresh();
      },
    });
    await response.body?.pipeTo(collector);
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(idleTimer);
    clearTimeout(totalTimer);
  }
}

/** Downloads `file` unless `options.directory` already has it with the pinned SHA-256. */
async function ensureFile(file: PinnedFile, options: DownloadOptions): Promise<void> {
  const filePath = path.join(options.directory, file.name);
  if (existsSync(filePath) && calculateSha256(await readFile(filePath)) === file.sha256) {
    return;
  }
  const bytes = await fetchBytes(options.baseUrl + file.name, options.idleTimeoutMs);
  const sha256 = calculateSha256(bytes);
  if (sha256 !== file.sha256) {
    throw new Error(`${file.name} has SHA-256 ${sha256}; expected ${file.sha256}`);
  }
  await mkdir(options.directory, { recursive: true });
  await writeFile(filePath, bytes);
}

/**
 * Returns SPECIES_MODEL_DIR if it is set. Otherwise it downloads the missing model files and
 * returns their directory, or prints one warning and returns null if it cannot.
 */
export async function prepareSpeciesModelDirectory(
  options = PINNED_DOWNLOAD,
): Promise<string | null> {
  if (process.env.SPECIES_MODEL_DIR) {
    return path.resolve(process.env.SPECIES_MODEL_DIR);
  }
  const results = await Promise.allSettled(options.files.map(file => ensureFile(file, options)));
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    console.warn(`Cannot download the species models. ${failure.reason}`);
    return null;
  }
  return options.directory;
}
