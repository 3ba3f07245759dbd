import path from 'node:path';
import { createDiskFileStorage } from '@family-safety/server/adapters/disk-file-storage';
import { createFfmpegTranscoder } from '@family-safety/server/adapters/ffmpeg-transcoder';
import { loadGeoNamesTowns } from '@family-safety/server/adapters/geonames-towns';
import { systemClock } from '@family-safety/server/adapters/system-clock';
import { createTownIndex } from '@family-safety/server/features/addresses/town-index';
import { createLogger } from '@family-safety/server/logger';
import { startServer } from '@family-safety/server/start-server';
import { exitOnStartupError } from '@family-safety/server/startup-error';
import { stopOnSignal } from '@family-safety/server/stop-on-signal';
import { Demo } from './demo/demo';
import { runWithDemoLock } from './demo/demo-lock';
import { DEMO_ROUTES, registerDemoRoutes } from './demo/demo-routes';
import { DEV_ROUTES, registerDevRoutes } from './dev-routes';
import { DATA_DIRECTORY, loadDevelopmentConfig } from './development-config';
import { createDevelopmentDatabaseIfMissing } from './development-database';
import { BROWSER_ORIGINS } from './development-ports';
import { createFakeMailer } from './fake-mailer';
import { createFakePushSender } from './fake-push-sender';

async function main(): Promise<void> {
  const config = await loadDevelopmentConfig();
  await createDevelopmentDatabaseIfMissing();
  const dependencies = {
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    fileStorage: await createDiskFileStorage(path.join(DATA_DIRECTORY, 'media')),
    townIndex: await createTownIndex(loadGeoNamesTowns()),
    transcoder: createFfmpegTranscoder(),
  };
  const demo = new Demo();
  let isReady = false;

  const server = await startServer(dependencies, {
    browserOrigins: BROWSER_ORIGINS,
    publicRoutes: [...DEV_ROUTES, ...DEMO_ROUTES],
    register(httpServer) {
      registerDevRoutes(httpServer, dependencies);
      registerDemoRoutes(httpServer, demo);
      httpServer.addHook('onRequest', (request, reply, done) => {
        if (request.routeOptions.url === '/readiness' && !isReady) void reply.code(503).send({ isReady });
        else done();
      });
    },
  });
  stopOnSignal(() => {
    demo.stop();
    return server.stop();
  });

  await runWithDemoLock(config.DATABASE_URL, () => demo.start(server, dependencies));
  isReady = true;
  console.log(`Listening at ${server.url}; sign-in codes are at ${server.url}/dev/mail`);
}

await main().catch(exitOnStartupError);
