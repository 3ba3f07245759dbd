import {
  WATCH_SOCKET_PATH,
  WatchAuthenticateSchema,
  type UplinkResult,
  type WatchCredentials,
} from '@family-safety/contract/watch-protocol';
import type { WebSocket } from '@fastify/websocket';
import { AppError } from '../../app-error';
import { createWatchIdentity } from '../../features/devices/watch-identity';
import type { Logger } from '../../logger';
import { decodeFrameText, sendJsonFrame } from '../../realtime/json-socket';
import type { AddSocketRoute } from '../../realtime/socket-routes';
import type { FramePacer } from '../frame-pacer';
import type { WatchConnection } from '../watch-connection';
import type { WatchConnections } from '../watch-connections';
import { decodeUplink, parseFrameText, readUplinkId } from './decode-frame';

/** Ten times `MAX_UNACKNOWLEDGED_REPORTS`, so that a conforming watch is never paused. */
const MAX_PENDING_FRAMES = 1000;

interface JsonGatewayDependencies {
  connections: WatchConnections;
  logger: Logger;
  pacer: FramePacer;
}

function buildFailureResult(uplinkId: string | undefined, error: unknown, logger: Logger): UplinkResult {
  if (error instanceof AppError) return { ack: uplinkId, ok: false, error: error.code, message: error.message };
  logger.error({ err: error }, 'Uplink failed');
  return { ack: uplinkId, ok: false, error: 'internal_error', message: 'Internal error: send the frame again' };
}

/**
 * Calls `onResult` with the answer to the frame, or with null for a valid frame without an `id`.
 * An async function would retain the frame in all its forms until its batch has been committed.
 */
function handleFrame(
  connection: WatchConnection,
  text: string,
  logger: Logger,
  onResult: (result: UplinkResult | null) => void,
): void {
  let uplinkId: string | undefined;
  const handleSuccess = (): void => onResult(uplinkId === undefined ? null : { ack: uplinkId, ok: true });
  const handleFailure = (error: unknown): void => onResult(buildFailureResult(uplinkId, error, logger));
  connection.recordActivity();
  try {
    const frame = parseFrameText(text);
    uplinkId = readUplinkId(frame);
    connection.receive(decodeUplink(frame, connection.identity.imei)).then(handleSuccess, handleFailure);
  } catch (error) {
    handleFailure(error);
  }
}

function serveSocket(
  socket: WebSocket,
  credentials: WatchCredentials,
  { connections, logger, pacer }: JsonGatewayDependencies,
): void {
  const connection = connections.add(createWatchIdentity(credentials), {
    send: (downlink) => sendJsonFrame(socket, downlink),
    ping: () => socket.ping(),
    close: (closeCode) => socket.close(closeCode),
  });
  let pendingFrameCount = 0;

  function sendResult(result: UplinkResult | null): void {
    if (result) sendJsonFrame(socket, result);
    pendingFrameCount -= 1;
    if (socket.isPaused && pendingFrameCount <= MAX_PENDING_FRAMES) socket.resume();
  }

  function sendPacedResult(result: UplinkResult | null): void {
    pacer.scheduleResult(() => sendResult(result));
  }

  function handleSosFrame(text: string): void {
    pacer.pendingSosCount += 1;
    handleFrame(connection, text, logger, (result) => {
      pacer.pendingSosCount -= 1;
      sendResult(result);
    });
  }

  socket.on('message', (data) => {
    const text = decodeFrameText(data);
    pendingFrameCount += 1;
    if (pendingFrameCount > MAX_PENDING_FRAMES) socket.pause();
    // The text is searched, because parsing every frame here would lengthen the iteration. A false match only skips the queue.
    if (text.includes('"sos"')) handleSosFrame(text);
    else pacer.scheduleUplink(() => handleFrame(connection, text, logger, sendPacedResult));
  });
  socket.on('pong', () => connection.recordActivity());
  socket.on('close', () => connections.remove(connection));
}

export function registerJsonGateway(addSocketRoute: AddSocketRoute, dependencies: JsonGatewayDependencies): void {
  addSocketRoute(WATCH_SOCKET_PATH, WatchAuthenticateSchema, (socket, credentials) =>
    serveSocket(socket, credentials, dependencies),
  );
}
