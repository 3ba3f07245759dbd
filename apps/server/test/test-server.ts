import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeMailer, type FakeMailer } from '@family-safety/dev-server/fake-mailer';
import { createFakePushSender, type FakePushSender } from '@family-safety/dev-server/fake-push-sender';
import { createDiskFileStorage } from '../src/adapters/disk-file-storage';
import { parseServerConfig } from '../src/config';
import { runTransaction } from '../src/database/database';
import type { ErrorReporter } from '../src/error-reporter';
import { createTownIndex } from '../src/features/addresses/town-index';
import type { HttpExtension } from '../src/http/create-http-server';
import { createLogger } from '../src/logger';
import { publishEvents } from '../src/realtime/events';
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
  /** Resolves when the server has handled the events of every committed transaction. */
  waitForEvents(): Promise<void>;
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
  const urgentJobs = new EventEmitter();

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
    const server = await startServer(dependencies, extension);
    server.events.subscribe('urgent_job_enqueued', ({ jobName }) => void urgentJobs.emit(jobName));
    return server;
  }

  let runningServer = await startOnPort('0');
  const testServer: TestServer = {
    ...runningServer,
    ...standIns,
    databaseUrl: testDatabase.url,
    mediaDirectory,
    logLines,
    onStop: (cleanUp) => void cleanUpSteps.push(cleanUp),
    // Events arrive in commit order, and one that names an unknown job has no effect.
    async waitForEvents() {
      const jobName = randomUUID();
      await Promise.all([
        once(urgentJobs, jobName),
        runTransaction(runningServer.database, (transaction) =>
          publishEvents(transaction, [{ type: 'urgent_job_enqueued', jobName }]),
        ),
      ]);
    },
    async restart() {
      await runningServer.stop();
      runningServer = await startOnPort(new URL(runningServer.url).port);
      const { database, events, jobs, retention } = runningServer;
      Object.assign(testServer, { database, events, jobs, retention });
    },
    async stop() {
      for (const cleanUp of cleanUpSteps) cleanUp();
      await runningServer.stop();
      await Promise.all([testDatabase.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
  return testServer;
}
