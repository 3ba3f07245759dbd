import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseServerConfig, type ServerConfig } from '@family-safety/server/config';
import { getDevelopmentDatabaseUrl } from './development-database';
import { buildLoopbackUrl, SERVER_PORT } from './development-ports';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data');

const SECRET_KEY_PATH = path.join(DATA_DIRECTORY, 'secret-key');
const SECRET_KEY_BYTES = 32;

/** Every local client shares one address, so the production limits would throttle scripts. */
const REQUESTS_PER_MINUTE = '1000000';

async function loadSecretKey(): Promise<string> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  // Two processes that start together may both append a key. Both then read the first one.
  if (!existsSync(SECRET_KEY_PATH)) await appendFile(SECRET_KEY_PATH, randomBytes(SECRET_KEY_BYTES), { mode: 0o600 });
  return (await readFile(SECRET_KEY_PATH)).toString('hex', 0, SECRET_KEY_BYTES);
}

/** The development defaults, each overridden by the environment variable of the same name. */
export async function loadDevelopmentConfig(): Promise<ServerConfig> {
  return parseServerConfig({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    PUBLIC_URL: buildLoopbackUrl(SERVER_PORT),
    SECRET_KEY: await loadSecretKey(),
    LOG_LEVEL: 'warn',
    USER_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
    SIGN_IN_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
    ...process.env,
  });
}
