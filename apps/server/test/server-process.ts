import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { bundleServer } from '../bundle-server';

const STARTUP_TIMEOUT_MS = 40_000;

export interface ServerBundle {
  directory: string;
  scriptPath: string;
  remove(): Promise<void>;
}

export interface ServerProcess {
  url: string;
  /** Resolves with the exit code, which is null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Bundles `entryPoint` as `npm run build` does, into a new directory beside dist/. */
export async function createServerBundle(entryPoint: string): Promise<ServerBundle> {
  const directory = await mkdtemp(path.join(import.meta.dirname, '../dist-test-'));
  await bundleServer([entryPoint], directory);
  return {
    directory,
    scriptPath: path.join(directory, `${path.parse(entryPoint).name}.js`),
    remove: () => rm(directory, { recursive: true }),
  };
}

function waitUntilReady(serverUrl: string): Promise<void> {
  return vi.waitFor(async () => expect((await fetch(`${serverUrl}/readiness`)).status).toBe(200), {
    timeout: STARTUP_TIMEOUT_MS,
    interval: 100,
  });
}

/** Runs a server in a child process for the current test, and waits until it is ready. */
export async function startServerProcess(
  { directory, scriptPath }: ServerBundle,
  environment: Record<string, string> & { PORT: string },
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, [scriptPath], {
    cwd: directory,
    env: environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const closed = once(childProcess, 'close');

  async function stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    childProcess.kill(signal);
    await closed;
    return childProcess.exitCode;
  }
  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });

  const url = `http://127.0.0.1:${environment.PORT}`;
  await waitUntilReady(url);
  return { url, stop: stopProcess };
}
