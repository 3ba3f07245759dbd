import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeMailer, type FakeMailer } from '@family-safety/dev-server/fake-mailer';
import { createFakePushSender, type FakePushSender } from '@family-safety/dev-server/fake-push-sender';
import { createDiskFileStorage } from '../src/adapters/disk-file-storage';
import { parseServerConfig } from '../src/config';
import type { ErrorReporter } from '../src/error-reporter';
import { createTownIndex } from '../src/features/addresses/town-index';
import type { HttpExtension } from '../src/http/create-http-server';
import { createLogger } from '../src/logger';
import { startServer, type RunningServer } from '../src/start-server';
import { createFakeClock, type FakeClock } from './fake-clock';
import { fakeTranscoder } from './fake-transcoder';
import { createTestDatabase, type TestDatabase } from './test-database';

export const TEST_SECRET_KEY = 'the-secret-key-of-every-test-server';

const TEST_TOWNS = [{ name: 'Lotus Town', regionName: null, lat: 10.77, lng: 106.7 }];

export const TEST_SETTINGS = {
  PUBLIC_URL: 'http://localhost',
  SECRET_KEY: TEST_SECRET_KEY,
  USER_REQUESTS_PER_MINUTE: '100000',
  SIGN_IN_REQUESTS_PER_MINUTE: '100000',
};

export interface TestServerOptions {
  startTime?: Date;
  environment?: Record<string, string>;
  extension?: HttpExtension;
  errorReporter?: ErrorReporter;
  /** Replaces the new database. `stop` drops it. */
  database?: TestDatabase;
}

export interface TestServer extends RunningServer {
  databaseUrl: string;
  mediaDirectory: string;
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  logLines: string[];
  /** Registers a step that `stop` runs first, such as disconnecting a client. */
  onStop(cleanUp: () => void): void;
  /** Stops the server and starts another on the same port, database, files and clock. */
  restart(): Promise<void>;
}

/** Starts the real server on a new database, with a fake clock and a fake mailer. */
export async function startTestServer({
  startTime,
  environment,
  extension,
  errorReporter,
  database,
}: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = database ?? (await createTestDatabase());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'family-safety-media-'));
  const logLines: string[] = [];
  const standIns = {
    clock: createFakeClock(startTime),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
  };
  const cleanUpSteps: (() => void)[] = [];

  async function startOnPort(port: string): Promise<RunningServer> {
    const config = parseServerConfig({
      DATABASE_URL: testDatabase.url,
      PORT: port,
      ...TEST_SETTINGS,
      ...environment,
    });
    const dependencies = {
      ...standIns,
      config,
      logger: createLogger('info', { write: (line) => logLines.push(line) }, errorReporter),
      fileStorage: await createDiskFileStorage(mediaDirectory),
      townIndex: await createTownIndex(TEST_TOWNS),
      transcoder: fakeTranscoder,
    };
    return startServer(dependencies, extension);
  }

  let runningServer = await startOnPort('0');
  const testServer: TestServer = {
    ...runningServer,
    ...standIns,
    databaseUrl: testDatabase.url,
    mediaDirectory,
    logLines,
    onStop: (cleanUp) => void cleanUpSteps.push(cleanUp),
    async restart() {
      await runningServer.stop();
      runningServer = await startOnPort(new URL(runningServer.url).port);
      const { database, jobs, retention } = runningServer;
      Object.assign(testServer, { database, jobs, retention });
    },
    async stop() {
      for (const cleanUp of cleanUpSteps) cleanUp();
      await runningServer.stop();
      await Promise.all([testDatabase.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
  return testServer;
}
