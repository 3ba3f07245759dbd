import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { bundleServer } from '../bundle-server';

const STARTUP_TIMEOUT_MS = 40_000;

type ServerEnvironment = Record<string, string> & { PORT: string };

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

export function waitUntilReady(serverUrl: string): Promise<void> {
  return vi.waitFor(async () => expect((await fetch(`${serverUrl}/readiness`)).status).toBe(200), {
    timeout: STARTUP_TIMEOUT_MS,
    interval: 100,
  });
}

/** Runs a server in a child process, which the caller has to stop. */
export function spawnServerProcess(
  { directory, scriptPath }: ServerBundle,
  environment: ServerEnvironment,
): ServerProcess {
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
  return { url: `http://127.0.0.1:${environment.PORT}`, stop: stopProcess };
}

/** Runs a server in a child process for the current test, and waits until it is ready. */
export async function startServerProcess(bundle: ServerBundle, environment: ServerEnvironment): Promise<ServerProcess> {
  const serverProcess = spawnServerProcess(bundle, environment);
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
  });
  await waitUntilReady(serverProcess.url);
  return serverProcess;
}
