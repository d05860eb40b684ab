import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prepareSpeciesModelDirectory } from '../../dev/server/speciesModels';

const CONTENT = 'model weights';
const FILE = { name: 'plant.tflite', sha256: createHash('sha256').update(CONTENT).digest('hex') };

let handleRequest, server, options, filePath;

beforeEach(async () => {
  jest.replaceProperty(process, 'env', { ...process.env, SPECIES_MODEL_DIR: undefined });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  handleRequest = jest.fn((_request, response) => response.end(CONTENT));
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  options = {
    baseUrl: `http://127.0.0.1:${server.address().port}/`,
    files: [FILE],
    directory: mkdtempSync(join(tmpdir(), 'emberlog-models-')),
    idleTimeoutMs: 20_000,
  };
  filePath = join(options.directory, FILE.name);
});

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
  rmSync(options.directory, { recursive: true });
});

async function expectFailure(expectedReason, overrides = {}) {
  expect(await prepareSpeciesModelDirectory({ ...options, ...overrides })).toBeNull();
  expect(console.warn).toHaveBeenCalledWith(expect.stringContaining(expectedReason));
  expect(readdirSync(options.directory)).toEqual([]);
}

test('SPECIES_MODEL_DIR is used without a download', async () => {
  process.env.SPECIES_MODEL_DIR = '/srv/models';

  expect(await prepareSpeciesModelDirectory(options)).toBe('/srv/models');
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a missing file is downloaded', async () => {
  expect(await prepareSpeciesModelDirectory(options)).toBe(options.directory);
  expect(readFileSync(filePath, 'utf8')).toBe(CONTENT);
});

test('an intact file is not downloaded again', async () => {
  writeFileSync(filePath, CONTENT);

  expect(await prepareSpeciesModelDirectory(options)).toBe(options.directory);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a truncated file is replaced', async () => {
  writeFileSync(filePath, CONTENT.slice(0, 3));

  await prepareSpeciesModelDirectory(options);

  expect(readFileSync(filePath, 'utf8')).toBe(CONTENT);
});

test('a download with another checksum is discarded', async () => {
  handleRequest.mockImplementation((_request, response) => response.end('other weights'));

  await expectFailure(`expected ${FILE.sha256}`);
});

test('an error status is reported', async () => {
  handleRequest.mockImplementation((_request, response) => response.writeHead(404).end());

  await expectFailure('answered 404');
});

test('a stalled download times out', async () => {
  handleRequest.mockImplementation((_request, response) => response.write('model'));

  await expectFailure('timed out', { idleTimeoutMs: 100 });
});
