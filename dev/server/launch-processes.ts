import path from 'node:path';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import pRetry from 'p-retry';
import { DEMO_ADMIN, DEMO_MEMBER } from './demo/demo-profiles';
import { buildLoopbackUrl, LOOPBACK_HOST, METRO_PORT, SERVER_PORT, SIMULATOR_PORT } from './development-ports';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const SERVER_URL = buildLoopbackUrl(SERVER_PORT);
const SIMULATOR_URL = buildLoopbackUrl(SIMULATOR_PORT);

interface LaunchOptions {
  serverHost: string;
  /** The server's address as the app reaches it. */
  publicUrl: string;
  /** `directory` is relative to the repository's root. An interactive Metro gets the terminal, for its QR code and keys. */
  metro: { command: string; directory: string; env?: Record<string, string>; isInteractive?: boolean };
  /** The browser preview, which the simulator page embeds. */
  previewUrl?: string;
}

/** Polls `url` until it answers with a success status, and returns the body. */
function fetchWhenAvailable(url: string): Promise<string> {
  return pRetry(
    async () => {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Not available: url=${url}, status=${response.status}`);
      return response.text();
    },
    { forever: true, factor: 1, minTimeout: 300 },
  );
}

/** Metro builds a bundle at its first request, which would otherwise be the browser's. */
async function prebuildPreviewBundle(previewUrl: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await fetchWhenAvailable(previewUrl))?.[1];
  if (bundlePath === undefined) throw new Error(`No script element in the preview: previewUrl=${previewUrl}`);
  console.log('Building the app. The first build takes about a minute.');
  const response = await fetch(previewUrl + bundlePath);
  await response.arrayBuffer();
}

async function printInstructionsWhenReady({ publicUrl, previewUrl }: LaunchOptions): Promise<void> {
  await fetchWhenAvailable(`${buildLoopbackUrl(METRO_PORT)}/status`);
  if (previewUrl) await prebuildPreviewBundle(previewUrl);
  await fetchWhenAvailable(`${SERVER_URL}/readiness`);
  await fetchWhenAvailable(SIMULATOR_URL);
  console.log(`
  Family Safety Tracker is ready. Open ${SIMULATOR_URL}

  Sign in as ${DEMO_ADMIN.authId} (admin) or ${DEMO_MEMBER.authId} (member).
  No e-mail is sent: the code appears on that page.

  App      ${previewUrl ?? "scan Metro's QR code with a phone that has the development build"}
  Server   ${publicUrl}

  Ctrl-C stops everything.
`);
}

function listCommands({ serverHost, publicUrl, metro, previewUrl }: LaunchOptions): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'server',
      command: 'node --import tsx main.ts',
      cwd: import.meta.dirname,
      env: { HOST: serverHost, PUBLIC_URL: publicUrl },
    },
    {
      name: 'metro',
      command: metro.command,
      cwd: path.join(ROOT_DIRECTORY, metro.directory),
      env: { ...metro.env, EXPO_PUBLIC_SERVER_URL: publicUrl, EXPO_NO_TELEMETRY: '1' },
      raw: metro.isInteractive,
    },
    {
      name: 'simulator',
      command: `vite --host ${LOOPBACK_HOST} --port ${SIMULATOR_PORT} --strictPort --logLevel warn`,
      cwd: path.join(ROOT_DIRECTORY, 'dev/watch-simulator'),
      env: { VITE_SERVER_URL: SERVER_URL, VITE_PREVIEW_URL: previewUrl },
    },
  ];
}

/** Runs the dev server, Metro and the simulator page until one of them ends, then stops the others and exits. */
export function launchProcesses(options: LaunchOptions): void {
  const { result } = concurrently(listCommands(options), { prefix: 'name', killOthersOn: ['success', 'failure'] });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  printInstructionsWhenReady(options).catch((error: unknown) =>
    console.error(`Readiness check failed: ${String(error)}`),
  );
}
