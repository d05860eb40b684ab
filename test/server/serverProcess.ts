import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const LISTENING_PATTERN = /listening on (http:\S+)/;

export type BuildProfile = 'debug' | 'release';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

function getBinaryPath(profile: BuildProfile): string {
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  const binaryPath = path.resolve(SERVER_DIRECTORY, targetDirectory, profile, 'emberlog-server');
  if (!existsSync(binaryPath)) {
    const command = profile === 'release' ? 'cargo build --release' : 'cargo build';
    throw new Error(`${binaryPath} does not exist; run \`${command}\` in server/`);
  }
  return binaryPath;
}

/** Spawns the built binary and resolves once it accepts connections. */
export async function spawnServerProcess(
  profile: BuildProfile,
  environment: Record<string, string>,
  logLines: string[],
): Promise<ServerProcess> {
  const child = spawn(getBinaryPath(profile), {
    env: { ...process.env, RUST_LOG: undefined, ...environment },
  });
  const sendKillSignal = () => child.kill('SIGKILL');
  process.once('exit', sendKillSignal);
  const closed = new Promise(resolve => child.once('close', resolve));

  async function kill(): Promise<void> {
    sendKillSignal();
    await closed;
  }

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('close', () => {
      process.off('exit', sendKillSignal);
      reject(new Error(`The server exited during startup:\n${logLines.join('\n')}`));
    });
    for (const output of [child.stdout, child.stderr]) {
      createInterface(output).on('line', line => {
        logLines.push(line);
        const url = LISTENING_PATTERN.exec(line)?.[1];
        if (url !== undefined && child.pid !== undefined) {
          resolve({ url, pid: child.pid, kill });
        }
      });
    }
  });
}
