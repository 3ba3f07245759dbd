import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { SECOND_MS } from '@family-safety/contract/time';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { resolveWireId } from '../../features/devices/authenticate-watch';
import { findDeviceTimeZone } from '../../features/devices/find-device-time-zone';
import { deriveShortId } from '../../features/devices/watch-identity';
import { hasPendingErasure } from '../../features/watch-settings/pending-erasures';
import type { ServerContext } from '../../server-context';
import type { WatchConnections } from '../watch-connections';
import { openErasureSession } from './erasure-session';
import type { Frame } from './frame';
import type { SetrackerDependencies } from './setracker-dependencies';
import { SetrackerSocket } from './setracker-socket';
import { openWatchSession, type WatchSession } from './watch-session';

/** Anyone can cause a look-up, so look-ups get only a few of the pool's connections. */
const MAX_CONCURRENT_LOOKUPS = 2;

const MAX_CONCURRENT_WRITES = 2;

const IMEI_LENGTH = 15;

export const MAX_UNIDENTIFIED_SOCKETS = 1000;

export const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

function buildDependencies(context: ServerContext, connections: WatchConnections): SetrackerDependencies {
  const { database, fileStorage, jobs, clock, logger, transcoder } = context;
  const limitLookups = pLimit(MAX_CONCURRENT_LOOKUPS);
  return {
    database,
    fileStorage,
    jobs,
    clock,
    logger,
    transcoder,
    connections,
    findImei: (wireId) => limitLookups(() => resolveWireId(database, { protocol: 'setracker', wireId }, clock.now())),
    hasPendingErasure: (shortId) => limitLookups(() => hasPendingErasure(database, shortId)),
    limitWrites: pLimit(MAX_CONCURRENT_WRITES),
    findTimeZone: (deviceId) => limitLookups(() => findDeviceTimeZone(database, deviceId)),
  };
}

/** Over the limit it closes the oldest unidentified socket, so that idle peers cannot keep a watch from connecting. */
function createSocketAcceptor(dependencies: SetrackerDependencies): (tcpSocket: Socket) => SetrackerSocket {
  const { clock, logger, findImei } = dependencies;
  const unidentifiedSockets = new Set<SetrackerSocket>();

  async function openSession(socket: SetrackerSocket, firstFrame: Frame): Promise<WatchSession | null> {
    const { wireId } = firstFrame;
    const imei = await findImei(wireId);
    if (imei !== null) {
      unidentifiedSockets.delete(socket);
      return openWatchSession(dependencies, socket, imei, firstFrame);
    }
    const shortId = wireId.length === IMEI_LENGTH ? deriveShortId(wireId) : wireId;
    const needsErasure = await dependencies.hasPendingErasure(shortId);
    return needsErasure ? openErasureSession(dependencies, socket, shortId, firstFrame) : null;
  }

  return (tcpSocket) => {
    const [oldestSocket] = unidentifiedSockets;
    if (oldestSocket && unidentifiedSockets.size >= MAX_UNIDENTIFIED_SOCKETS) {
      unidentifiedSockets.delete(oldestSocket);
      oldestSocket.handleFault('too_many_unidentified');
    }
    const socket = new SetrackerSocket({ clock, logger, openSession }, tcpSocket);
    unidentifiedSockets.add(socket);
    void socket.finished.then(() => unidentifiedSockets.delete(socket));
    return socket;
  };
}

/** The protocol has neither encryption nor authentication, so nothing listens unless `SETRACKER_PORT` is set. */
export async function startSetrackerGateway(context: ServerContext, connections: WatchConnections): Promise<void> {
  const { config, transcoder, events, scheduler, logger } = context;
  if (config.SETRACKER_PORT === undefined) return;
  await transcoder.checkAvailability();

  const acceptSocket = createSocketAcceptor(buildDependencies(context, connections));
  const sockets = new Set<SetrackerSocket>();
  const server = createServer({ allowHalfOpen: true, noDelay: true }, (tcpSocket) => {
    const socket = acceptSocket(tcpSocket);
    sockets.add(socket);
    void socket.finished.then(() => sockets.delete(socket));
    if (!events.isListening()) socket.close();
  });
  await once(server.listen(config.SETRACKER_PORT, config.SETRACKER_LISTEN_HOST ?? config.HOST), 'listening');
  server.on('error', (error) => logger.error({ err: error }, 'SeTracker listener failed'));

  // A connection that has missed events could outlive its binding.
  events.onInterruption(() => {
    for (const socket of sockets) socket.close();
  });
  scheduler.addTask('runSetrackerTimers', (now) => {
    for (const socket of sockets) socket.runTimers(now);
  });
  context.addShutdownStep(async () => {
    server.close();
    for (const socket of sockets) socket.destroy();
    const framesHandled = Promise.all([...sockets].map((socket) => socket.finished));
    // During a database outage, the location pipeline retries a report until its own shutdown step, which runs later.
    await pTimeout(framesHandled, { milliseconds: SHUTDOWN_TIMEOUT_MS, message: false });
  });
}
