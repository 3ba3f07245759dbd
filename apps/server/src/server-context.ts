import type { Registry } from 'prom-client';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { FindAddress } from './features/addresses/address';
import type { TownIndex } from './features/addresses/town-index';
import type { FileStorage } from './features/media/file-storage';
import type { PushSender } from './features/notifications/push-sender';
import type { DownlinkSources } from './gateway/downlink-sources';
import type { Transcoder } from './gateway/setracker/transcoder';
import type { UplinkRouter } from './gateway/uplink-router';
import type { HttpServer } from './http/http-server';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { QueueMetrics } from './metrics/queue-metrics';
import type { AppConnections } from './realtime/app-connections';
import type { EventListener } from './realtime/event-listener';
import type { AddSocketRoute } from './realtime/socket-routes';
import type { JobQueue } from './scheduler/job-queue';
import type { Retention } from './scheduler/retention';
import type { Scheduler } from './scheduler/scheduler';

/** What an entry point hands to `startServer`: the settings, and a real adapter or a stand-in for each dependency. */
export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  fileStorage: FileStorage;
  townIndex: TownIndex;
  transcoder: Transcoder;
}

/** Only registration functions take the context. They pass each route, service and task the parts that it uses. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  /** Opens a further pool, which the caller has to end. Like `database`, it reconnects after a network failure. */
  openPool: (maxConnectionCount: number, minConnectionCount?: number) => Database;
  httpServer: HttpServer;
  events: EventListener;
  appConnections: AppConnections;
  addSocketRoute: AddSocketRoute;
  uplinks: UplinkRouter;
  downlinks: DownlinkSources;
  scheduler: Scheduler;
  jobs: JobQueue;
  retention: Retention;
  findAddress: FindAddress;
  metricsRegistry: Registry;
  queueMetrics: QueueMetrics;
  /** Shutdown steps run in reverse order of registration. */
  addShutdownStep: (step: () => Promise<void>) => void;
}
