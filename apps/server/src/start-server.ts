import { Registry } from 'prom-client';
import { openDatabase } from './database/database';
import { DatabaseSockets } from './database/database-sockets';
import { createAddressFinder } from './features/addresses/address-finder';
import { registerFeatures } from './features/register-features';
import { DownlinkSources } from './gateway/downlink-sources';
import { registerGateway } from './gateway/register-gateway';
import { startSetrackerGateway } from './gateway/setracker/setracker-gateway';
import { UplinkRouter } from './gateway/uplink-router';
import { createHttpServer, type HttpExtension } from './http/create-http-server';
import { countPushResults } from './metrics/push-metrics';
import { registerQueueMetrics } from './metrics/queue-metrics';
import { startMetricsServer } from './metrics/start-metrics-server';
import { migrateDatabase } from './migrate-database';
import { AppConnections } from './realtime/app-connections';
import { registerAppSocketRoute } from './realtime/app-socket.routes';
import { createEventListener } from './realtime/event-listener';
import { createSocketRoutes } from './realtime/socket-routes';
import { startJobQueue } from './scheduler/job-queue';
import { startRetention } from './scheduler/retention';
import { createScheduler } from './scheduler/scheduler';
import type { ServerContext, ServerDependencies } from './server-context';

const MAX_POOL_CONNECTIONS = 10;

/** With Node's default of 511, the kernel drops connection attempts when a fleet reconnects at once. */
const LISTEN_BACKLOG = 4096;

export interface RunningServer extends Pick<
  ServerContext,
  'database' | 'events' | 'fileStorage' | 'jobs' | 'retention'
> {
  url: string;
  /** Closes the sockets, finishes the work in progress, and releases the database connections. */
  stop(): Promise<void>;
}

async function createContext(
  dependencies: ServerDependencies,
  extension: HttpExtension,
  addShutdownStep: ServerContext['addShutdownStep'],
): Promise<ServerContext> {
  const { config, clock, logger, townIndex } = dependencies;
  const databaseSockets = new DatabaseSockets();
  const openPool: ServerContext['openPool'] = (maxConnectionCount, min) =>
    openDatabase(config.DATABASE_URL, maxConnectionCount, logger, { min, stream: databaseSockets.createSocket });
  const database = openPool(MAX_POOL_CONNECTIONS);
  addShutdownStep(() => database.$client.end());

  const events = createEventListener(config.DATABASE_URL, logger);
  // The pools' connections lead to the same host, and their queries would otherwise wait for `query_timeout`.
  events.onNetworkFailure(() => databaseSockets.destroyAll());
  await events.connect();
  addShutdownStep(() => events.stop());

  const jobs = await startJobQueue(config.DATABASE_URL, logger, { stream: databaseSockets.createSocket });
  addShutdownStep(() => jobs.stop());
  events.subscribe('urgent_job_enqueued', ({ jobName }) => jobs.wakeWorker(jobName));

  const scheduler = createScheduler(clock, logger);
  addShutdownStep(() => scheduler.stop());
  scheduler.addTask('probeEventListener', () => events.probeConnection());
  scheduler.addTask('reconnectEventListener', () => events.connect());

  const metricsRegistry = new Registry();
  const httpServer = await createHttpServer({ config, database, events, clock, logger, extension });

  return {
    ...dependencies,
    pushSender: countPushResults(dependencies.pushSender, metricsRegistry),
    metricsRegistry,
    queueMetrics: registerQueueMetrics(metricsRegistry, database),
    database,
    openPool,
    events,
    jobs,
    scheduler,
    addShutdownStep,
    retention: await startRetention(jobs, clock, logger),
    httpServer,
    appConnections: new AppConnections(events, logger),
    addSocketRoute: createSocketRoutes(httpServer, clock, scheduler, events),
    uplinks: new UplinkRouter(),
    downlinks: new DownlinkSources(),
    findAddress: createAddressFinder(database, townIndex),
  };
}

export async function startServer(
  dependencies: ServerDependencies,
  extension: HttpExtension = {},
): Promise<RunningServer> {
  await migrateDatabase(dependencies.config.DATABASE_URL);

  const shutdownSteps: (() => Promise<void>)[] = [];
  const context = await createContext(dependencies, extension, (step) => shutdownSteps.unshift(step));
  registerAppSocketRoute(context);
  const watchConnections = registerGateway(context);
  await registerFeatures(context);
  await startSetrackerGateway(context, watchConnections);
  await startMetricsServer(context, watchConnections);

  const { httpServer, config, database, events, fileStorage, jobs, retention } = context;
  const url = await httpServer.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
  context.addShutdownStep(() => httpServer.close());

  return {
    url,
    database,
    events,
    fileStorage,
    jobs,
    retention,
    async stop() {
      for (const runStep of shutdownSteps.splice(0)) await runStep();
    },
  };
}
