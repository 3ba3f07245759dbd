import {
  WATCH_SOCKET_PATH,
  WatchAuthenticateSchema,
  type UplinkResult,
  type WatchCredentials,
} from '@family-safety/contract/watch-protocol';
import type { WebSocket } from '@fastify/websocket';
import { AppError } from '../../app-error';
import { createWatchIdentity } from '../../features/devices/watch-identity';
import type { HttpServer } from '../../http/http-server';
import type { Logger } from '../../logger';
import { decodeFrameText, sendJsonFrame } from '../../realtime/json-socket';
import type { AdmitSocket } from '../../realtime/socket-admission';
import type { PaceFrame } from '../frame-pacer';
import type { WatchConnection } from '../watch-connection';
import type { WatchConnections } from '../watch-connections';
import { decodeUplink, parseFrameText, readUplinkId } from './decode-frame';

/** Ten times `MAX_UNACKNOWLEDGED_REPORTS`, so that a conforming watch is never paused. */
const MAX_PENDING_FRAMES = 1000;

interface JsonGatewayDependencies {
  connections: WatchConnections;
  admitSocket: AdmitSocket;
  logger: Logger;
  paceUplink: PaceFrame;
  paceResult: PaceFrame;
}

/** Returns the answer to the frame, or null for a valid frame without an `id`. */
async function handleFrame(connection: WatchConnection, text: string, logger: Logger): Promise<UplinkResult | null> {
  let uplinkId: string | undefined;
  try {
    const frame = parseFrameText(text);
    uplinkId = readUplinkId(frame);
    await connection.receive(decodeUplink(frame, connection.identity.imei));
    return uplinkId === undefined ? null : { ack: uplinkId, ok: true };
  } catch (error) {
    if (error instanceof AppError) return { ack: uplinkId, ok: false, error: error.code, message: error.message };
    logger.error({ err: error }, 'Uplink failed');
    return { ack: uplinkId, ok: false, error: 'internal_error', message: 'Internal error: send the frame again' };
  }
}

function serveSocket(
  socket: WebSocket,
  credentials: WatchCredentials,
  { connections, logger, paceUplink, paceResult }: JsonGatewayDependencies,
): void {
  const connection = connections.add(createWatchIdentity(credentials), {
    send: (downlink) => sendJsonFrame(socket, downlink),
    ping: () => socket.ping(),
    close: (closeCode) => socket.close(closeCode),
  });
  let pendingFrameCount = 0;

  async function answerFrame(text: string): Promise<void> {
    connection.recordActivity();
    pendingFrameCount += 1;
    if (pendingFrameCount > MAX_PENDING_FRAMES) socket.pause();
    const isUrgent = text.includes('"sos"');
    if (!isUrgent) await paceUplink();
    const result = await handleFrame(connection, text, logger);
    if (!isUrgent) await paceResult();
    if (result) sendJsonFrame(socket, result);
    pendingFrameCount -= 1;
    if (socket.isPaused && pendingFrameCount <= MAX_PENDING_FRAMES) socket.resume();
  }

  socket.on('message', (data) => void answerFrame(decodeFrameText(data)));
  socket.on('pong', () => connection.recordActivity());
  socket.on('close', () => connections.remove(connection));
}

export function registerJsonGateway(server: HttpServer, dependencies: JsonGatewayDependencies): void {
  server.get(WATCH_SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    dependencies.admitSocket(socket, WatchAuthenticateSchema, (credentials) =>
      serveSocket(socket, credentials, dependencies),
    );
  });
}
