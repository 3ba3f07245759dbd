import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.join(__dirname, '../..');

/** Runs an installed Expo command as a release build does, and returns its standard output. */
export async function runExpoTool(command: string[], environment: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command], {
    cwd: APP_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
  });
  return stdout;
}
