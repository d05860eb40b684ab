import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { subDays } from 'date-fns';
import Share from 'react-native-share';
import { shareSheet } from '../../src/services/platform/shareSheet';
import { CachesDirectoryPath, deleteAllFiles } from './nativeFileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFileSystemMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV_FILE = { name: 'log.csv', mimeType: 'text/csv', content: '65 °F', encoding: 'utf8' };

async function stageAndShareFiles(files) {
  return shareSheet.shareFiles(await Promise.all(files.map(shareSheet.stageFile)));
}

async function shareSingleFile(overrides = {}) {
  await stageAndShareFiles([{ ...CSV_FILE, ...overrides }]);
  return fileURLToPath(Share.open.mock.lastCall[0].url);
}

function setExportAge(filePath, ageDays) {
  const modifiedAt = subDays(new Date(), ageDays);
  fs.utimesSync(path.dirname(filePath), modifiedAt, modifiedAt);
}

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({ success: true, message: '' });
});

afterEach(deleteAllFiles);

test('shares one file from the cache directory with its MIME type', async () => {
  await expect(stageAndShareFiles([CSV_FILE])).resolves.toBe('shared');

  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringContaining(`file://${CachesDirectoryPath}/`),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('decodes base64 content', async () => {
  const filePath = await shareSingleFile({ content: btoa('%PDF-1.3'), encoding: 'base64' });

  expect(fs.readFileSync(filePath, 'utf8')).toBe('%PDF-1.3');
});

test.each([
  ['Cañada #4 (50%?).csv', 'Cañada #4 (50%?).csv'],
  ['Burn 10:30.csv', 'Burn 10-30.csv'],
  ['../log.csv', '..-log.csv'],
])('shares the name %s as %s', async (name, expectedName) => {
  const filePath = await shareSingleFile({ name });

  expect(path.basename(filePath)).toBe(expectedName);
  expect(fs.existsSync(filePath)).toBe(true);
});

test('keeps the content of two files with the same name', async () => {
  await stageAndShareFiles([CSV_FILE, { ...CSV_FILE, content: '70 °F' }]);

  const { urls } = Share.open.mock.lastCall[0];
  expect(urls.map(url => fs.readFileSync(fileURLToPath(url), 'utf8'))).toEqual(['65 °F', '70 °F']);
});

test('reports a dismissed sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

  await expect(stageAndShareFiles([CSV_FILE])).resolves.toBe('cancelled');
});

test('keeps a recent export for the receiving app', async () => {
  const earlierPath = await shareSingleFile();
  setExportAge(earlierPath, 6);

  await shareSingleFile();

  expect(fs.existsSync(earlierPath)).toBe(true);
});

test('deletes an export that is older than seven days', async () => {
  const earlierPath = await shareSingleFile();
  setExportAge(earlierPath, 8);

  await shareSingleFile();

  expect(fs.existsSync(earlierPath)).toBe(false);
});

test('rejects an empty file list', async () => {
  await expect(stageAndShareFiles([])).rejects.toThrow('files is empty');
});
