import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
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
  /** Kills the server, and removes its database and photos. */
  stop(): Promise<void>;
}

/** Runs the already built server with a temporary database, photo directory and mail catcher. */
export async function startTestServer(options: TestServerOptions): Promise<TestServer> {
  const databaseName = `emberlog_test_${randomUUID().replaceAll('-', '')}`;
  await executeStatement(ADMIN_DATABASE_URL, `CREATE DATABASE ${databaseName}`);
  const databaseUrl = replaceDatabaseName(ADMIN_DATABASE_URL, databaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'emberlog-photos-'));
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
    await rm(photoDirectory, { recursive: true, force: true });
    await executeStatement(ADMIN_DATABASE_URL, `DROP DATABASE ${databaseName} WITH (FORCE)`);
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
    async stop() {
      await serverProcess.kill();
      await removeResources();
    },
  };
}
