import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.resolve(__dirname, '../../scripts/checkReleaseConfig.js');

let configPath;

function runReleaseCheck() {
  return spawnSync(process.execPath, [SCRIPT_PATH], {
    env: { ENVFILE: configPath },
    encoding: 'utf8',
  });
}

beforeEach(() => {
  configPath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'emberlog-')), '.env');
});

afterEach(() => fs.rmSync(path.dirname(configPath), { recursive: true }));

test.each([
  'EMBERLOG_API_URL=https://api.example.com',
  '# Production\n\nEMBERLOG_API_URL="https://example.com/api"\nGOOGLE_MAPS_API_KEY=\n',
])('accepts %j', content => {
  fs.writeFileSync(configPath, content);

  expect(runReleaseCheck()).toMatchObject({ status: 0, stderr: '' });
});

test.each([
  ['EMBERLOG_API_URL=', 'must be an https:// address'],
  ['EMBERLOG_API_URL=https://', 'must be an https:// address'],
  ['EMBERLOG_API_URL=http://api.example.com', 'must be an https:// address'],
  ['EMBERLOG_API_URL=https://localhost:8080', 'must not be a development host'],
  ['EMBERLOG_API_URL=https://api.example.com # production', 'line 1 must be NAME=value'],
  ['EMBERLOG_API_URL=https://api.example.com\nJWT_SECRET=abc', 'JWT_SECRET is not an app setting'],
])('rejects %j', (content, expectedMessage) => {
  fs.writeFileSync(configPath, content);

  expect(runReleaseCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('rejects a missing file', () => {
  expect(runReleaseCheck()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EMBERLOG_API_URL must be an https:// address'),
  });
});
