import type { Downlink, UplinkResult } from '@family-safety/contract/watch-protocol';
import type { WebSocket } from '@fastify/websocket';
import { AppError } from '../../app-error';
import type { WatchIdentity } from '../../features/devices/watch-identity';
import type { Logger } from '../../logger';
import { decodeFrameText, sendJsonFrame } from '../../realtime/json-socket';
import type { FrameDecoder } from '../frame-batch';
import type { FramePacer } from '../frame-pacer';
import type { WatchConnection } from '../watch-connection';
import type { WatchConnections } from '../watch-connections';
import type { WatchTransport } from '../watch-transport';
import { decodeUplink, parseFrameText, readUplinkId } from './decode-frame';

/** Ten times `MAX_UNACKNOWLEDGED_REPORTS`, so that a conforming watch is never paused. */
const MAX_PENDING_FRAMES = 1000;

export interface JsonGatewayDependencies {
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

/** One watch's WebSocket. As closures, its methods would be further objects that the garbage collector marks per watch. */
export class JsonWatchSocket implements WatchTransport, FrameDecoder {
  private readonly connection: WatchConnection;
  private pendingFrameCount = 0;

  constructor(
    private readonly dependencies: JsonGatewayDependencies,
    private readonly socket: WebSocket,
    identity: WatchIdentity,
  ) {
    this.connection = dependencies.connections.add(identity, this);
  }

  startListening(): void {
    this.socket.on('message', (data) => this.receiveFrame(decodeFrameText(data)));
    this.socket.on('pong', () => this.connection.recordActivity());
    this.socket.on('close', () => this.dependencies.connections.remove(this.connection));
  }

  send(downlink: Downlink): void {
    sendJsonFrame(this.socket, downlink);
  }

  ping(): void {
    this.socket.ping();
  }

  close(closeCode: number): void {
    this.socket.close(closeCode);
  }

  decodeFrame(text: string): void {
    const { logger, pacer } = this.dependencies;
    handleFrame(this.connection, text, logger, (result) => pacer.scheduleResult(() => this.sendResult(result)));
  }

  private receiveFrame(text: string): void {
    this.pendingFrameCount += 1;
    if (this.pendingFrameCount > MAX_PENDING_FRAMES) this.socket.pause();
    // The text is searched, because parsing every frame here would lengthen the iteration. A false match only skips the queue.
    if (text.includes('"sos"')) this.decodeSosFrame(text);
    else this.dependencies.pacer.scheduleUplink(this, text);
  }

  private decodeSosFrame(text: string): void {
    const { logger, pacer } = this.dependencies;
    pacer.pendingSosCount += 1;
    handleFrame(this.connection, text, logger, (result) => {
      pacer.pendingSosCount -= 1;
      this.sendResult(result);
    });
  }

  private sendResult(result: UplinkResult | null): void {
    if (result) sendJsonFrame(this.socket, result);
    this.pendingFrameCount -= 1;
    if (this.socket.isPaused && this.pendingFrameCount <= MAX_PENDING_FRAMES) this.socket.resume();
  }
}
