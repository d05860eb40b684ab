import path from 'node:path';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { startPreviewServer } from './previewServer';
import { startMailCatcher } from './server/mailCatcher';
import { createDatabaseIfMissing } from './server/postgres';
import { createPreviewRoutes, type StandInStatus } from './server/previewRoutes';
import { prepareSpeciesModelDirectory } from './server/speciesModels';
import { startWeatherStandIn } from './server/weatherStandIn';

const PREVIEW_PORT = Number(process.env.PORT ?? 3000);
const BIND_ADDRESS = process.env.BIND_ADDRESS ?? '127.0.0.1:8080';
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/emberlog_dev';
const METRO_COMMAND = { name: 'metro', command: 'react-native start --no-interactive' };

async function prepareDatabase(): Promise<boolean> {
  try {
    await createDatabaseIfMissing(DATABASE_URL);
    return true;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(
      `Cannot use PostgreSQL at DATABASE_URL (${message || code}): the app runs local-only.`,
    );
    return false;
  }
}

/** Starts the server's stand-ins, and returns the command that hands them to it. */
async function prepareServerCommand(status: StandInStatus): Promise<ConcurrentlyCommandInput> {
  const mailCatcher = await startMailCatcher({
    onCode(email, code) {
      status.lastSignIn = { email, code };
      console.log(`[mail] The sign-in code for ${email} is ${code}`);
    },
  });
  const modelDirectory = await prepareSpeciesModelDirectory();
  status.hasSpeciesModels = modelDirectory !== null;
  return {
    name: 'server',
    command: 'cargo run',
    cwd: 'server',
    env: {
      BIND_ADDRESS,
      DATABASE_URL,
      JWT_SECRET: 'emberlog-development-secret-not-for-production',
      MAIL_FROM: 'Emberlog <no-reply@example.com>',
      PHOTO_DIR: path.resolve('.dev-data/photos'),
      SMTP_URL: mailCatcher.url,
      SPECIES_MODEL_DIR: modelDirectory ?? undefined,
      WEATHER_API_URL: process.env.WEATHER_API_URL ?? (await startWeatherStandIn()).url,
    },
  };
}

async function runDevelopmentServers(): Promise<void> {
  const hasDatabase = await prepareDatabase();
  const status: StandInStatus = { hasDatabase, hasSpeciesModels: false, lastSignIn: null };
  const apiUrl = `http://${BIND_ADDRESS}`;
  await startPreviewServer('development', {
    port: PREVIEW_PORT,
    ...createPreviewRoutes(apiUrl, status),
  });

  console.log(`
  Preview  http://localhost:${PREVIEW_PORT}
  Server   ${hasDatabase ? `${apiUrl} (its first build takes a few minutes)` : 'not started'}
  Metro    http://localhost:8081
`);

  const commands = hasDatabase
    ? [METRO_COMMAND, await prepareServerCommand(status)]
    : [METRO_COMMAND];
  // A command prints its own failure, and the preview stays usable without it.
  const commandsEnded = Promise.allSettled([concurrently(commands).result]);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => commandsEnded.then(() => process.exit()));
  }
}

runDevelopmentServers();
