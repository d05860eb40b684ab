import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { executeStatement, replaceDatabaseName } from '../../dev/server/postgres';
import { spawnServerProcess, type BuildProfile } from './serverProcess';

const ADMIN_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/postgres';

export interface TestServerOptions {
  profile: BuildProfile;
  /** Further configuration, such as CORS_ORIGIN or WEATHER_API_URL. */
  environment?: Record<string, string>;
}

/** A database and a photo directory. */
export interface ServerData {
  databaseName: string;
  photoDirectory: string;
}

export interface TestServer {
  /** Has no trailing slash, and stays the same across restarts. */
  url: string;
  databaseUrl: string;
  photoDirectory: string;
  getLastCode(email: string): string;
  getPid(): number;
  getLog(): string;
  /** Sends SIGKILL. The database and the photos remain. */
  kill(): Promise<void>;
  /** Kills the server if it is running, and starts it again. */
  restart(): Promise<void>;
  /** Restarts the server, because a database with open connections cannot be copied. */
  createBackup(): Promise<ServerData>;
  restoreBackup(backup: ServerData): Promise<void>;
  /** Kills the server, and removes its database, photos and backups. */
  stop(): Promise<void>;
}

/** Returns an empty photo directory and the name of a database that does not exist yet. */
async function allocateServerData(): Promise<ServerData> {
  return {
    databaseName: `emberlog_test_${randomUUID().replaceAll('-', '')}`,
    photoDirectory: await mkdtemp(path.join(tmpdir(), 'emberlog-photos-')),
  };
}

async function copyServerData(source: ServerData, destination: ServerData): Promise<void> {
  await executeStatement(
    ADMIN_DATABASE_URL,
    `CREATE DATABASE ${destination.databaseName} TEMPLATE ${source.databaseName}`,
  );
  await cp(source.photoDirectory, destination.photoDirectory, { recursive: true });
}

async function removeServerData({ databaseName, photoDirectory }: ServerData): Promise<void> {
  await rm(photoDirectory, { recursive: true, force: true });
  await executeStatement(ADMIN_DATABASE_URL, `DROP DATABASE ${databaseName} WITH (FORCE)`);
}

/** Runs the already built server with a temporary database, photo directory and mail catcher. */
export async function startTestServer(options: TestServerOptions): Promise<TestServer> {
  const liveData = await allocateServerData();
  const backups: ServerData[] = [];
  const { databaseName, photoDirectory } = liveData;
  await executeStatement(ADMIN_DATABASE_URL, `CREATE DATABASE ${databaseName}`);
  const databaseUrl = replaceDatabaseName(ADMIN_DATABASE_URL, databaseName);
  const mailCatcher = await startMailCatcher();
  const logLines: string[] = [];
  const environment = {
    BIND_ADDRESS: '127.0.0.1:0',
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomUUID(),
    MAIL_FROM: 'Emberlog <no-reply@example.com>',
    PHOTO_DIR: photoDirectory,
    SMTP_URL: mailCatcher.url,
    // Nothing can listen on port 0, so a test never reaches the real weather service.
    WEATHER_API_URL: 'http://127.0.0.1:0',
    ...options.environment,
  };

  async function removeResources(): Promise<void> {
    await mailCatcher.stop();
    await Promise.all([liveData, ...backups].map(removeServerData));
  }

  const spawnServer = () => spawnServerProcess(options.profile, environment, logLines);
  let serverProcess = await spawnServer().catch(async error => {
    await removeResources();
    throw error;
  });
  environment.BIND_ADDRESS = new URL(serverProcess.url).host;

  return {
    url: serverProcess.url,
    databaseUrl,
    photoDirectory,
    getLastCode: mailCatcher.getLastCode,
    getPid: () => serverProcess.pid,
    getLog: () => logLines.join('\n'),
    kill: () => serverProcess.kill(),
    async restart() {
      await serverProcess.kill();
      serverProcess = await spawnServer();
    },
    async createBackup() {
      await serverProcess.kill();
      const backup = await allocateServerData();
      await copyServerData(liveData, backup);
      backups.push(backup);
      serverProcess = await spawnServer();
      return backup;
    },
    async restoreBackup(backup) {
      await serverProcess.kill();
      await removeServerData(liveData);
      await copyServerData(backup, liveData);
      serverProcess = await spawnServer();
    },
    async stop() {
      await serverProcess.kill();
      await removeResources();
    },
  };
}
