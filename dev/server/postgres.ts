import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Opens a connection for the duration of `action`. */
export async function runWithClient<Result>(
  databaseUrl: string,
  action: (client: Client) => Promise<Result>,
): Promise<Result> {
  const url = new URL(databaseUrl);
  // psql and the server default to the operating system's user. pg needs USER to be set for that.
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  await runWithClient(databaseUrl, client => client.query(statement));
}

/** Rejects if PostgreSQL is unreachable. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}
