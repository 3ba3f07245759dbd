import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import {
  DownlinkSchema,
  WATCH_SOCKET_PATH,
  type Downlink,
  type Uplink,
  type UplinkResult,
  type WatchCommand,
  type WatchCredentials,
  type WatchEvent,
} from '@family-safety/contract/watch-protocol';
import { ReconnectingSocket, type OpenSocket } from '@family-safety/socket-client/reconnecting-socket';
import { EventEmitter } from 'eventemitter3';
import { UplinkQueue } from './uplink-queue';

const HEARTBEAT_INTERVAL_MS = 60 * SECOND_MS;
export const SERVER_ERROR_RETRY_DELAY_MS = 2 * SECOND_MS;
export const SOS_RESEND_INTERVAL_MS = 5 * SECOND_MS;

/** The superseding connection can be one that this watch abandoned. If it is open, reconnecting supersedes it in turn. */
export const SUPERSEDED_RECONNECT_DELAY_MS = 60 * SECOND_MS;

export interface WatchClientOptions {
  serverUrl: string;
  credentials: WatchCredentials;
  openSocket: OpenSocket;
}

interface WatchClientEvents {
  /** Answer it with `answerCommand`. */
  command: [command: WatchCommand];
  event: [event: WatchEvent];
  close: [closeCode: number];
}

/** The reference client of the watch protocol. It reconnects, and resends each uplink until the server answers it. */
export class WatchClient extends EventEmitter<WatchClientEvents> {
  readonly serverUrl: string;
  readonly credentials: WatchCredentials;
  isConnected = false;
  isBound = false;
  private readonly socket: ReconnectingSocket<Downlink>;
  private readonly uplinkQueue = new UplinkQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private sosResendTimer: ReturnType<typeof setTimeout> | undefined;

  constructor({ serverUrl, credentials, openSocket }: WatchClientOptions) {
    super();
    this.serverUrl = serverUrl;
    this.credentials = credentials;
    this.socket = new ReconnectingSocket({
      serverUrl,
      path: WATCH_SOCKET_PATH,
      openSocket,
      authenticateFrame: { type: 'authenticate', ...credentials },
      heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
      frameSchema: DownlinkSchema,
      onFrame: (downlink) => this.handleDownlink(downlink),
      onClose: (closeCode) => this.handleClose(closeCode),
    });
  }

  connect(): void {
    this.socket.start();
  }

  /** Unanswered uplinks stay queued for the next `connect`. */
  disconnect(): void {
    this.isConnected = false;
    this.cancelRetry();
    this.cancelSosResend();
    this.socket.stop();
  }

  /** Queues `uplink`, also while disconnected, and resolves with the server's final answer. */
  send(uplink: Uplink): Promise<UplinkResult> {
    const result = this.uplinkQueue.add(uplink);
    if (uplink.type === 'sos') this.socket.rescheduleReconnection(0);
    this.flushUplinks();
    return result;
  }

  /** An answer lost with its connection needs no queue: the server sends the open command again. */
  answerCommand(commandId: string, ok: boolean): void {
    this.socket.send({ ack: commandId, ok });
  }

  /** Downloads the file at `path`, or uploads `file` to it. `path` starts with `WATCH_ROUTE_PREFIX`. */
  transferFile(path: string, file?: Blob): Promise<Response> {
    const headers = { Authorization: `Basic ${btoa(`${this.credentials.imei}:${this.credentials.secret}`)}` };
    return fetch(this.serverUrl + path, { method: file ? 'PUT' : 'GET', headers, body: file });
  }

  private handleDownlink(downlink: Downlink): void {
    if ('cmd' in downlink) this.emit('command', downlink);
    else if ('type' in downlink) this.handleEvent(downlink);
    else this.handleResult(downlink);
  }

  private handleEvent(event: WatchEvent): void {
    if ('isBound' in event) this.isBound = event.isBound;
    if (event.type === 'authenticated') {
      this.isConnected = true;
      this.resendUplinks();
    }
    this.emit('event', event);
  }

  private handleResult(result: UplinkResult): void {
    if (result.ack === undefined) return;
    if (result.error === 'internal_error') {
      this.retryTimer ??= setTimeout(() => this.resendUplinks(), SERVER_ERROR_RETRY_DELAY_MS);
      return;
    }
    this.uplinkQueue.settle(result.ack, result);
    this.flushUplinks();
  }

  private handleClose(closeCode: number): void {
    this.isConnected = false;
    if (closeCode === CLOSE_CODES.superseded && !this.uplinkQueue.hasSos()) {
      this.socket.rescheduleReconnection(SUPERSEDED_RECONNECT_DELAY_MS);
    }
    this.emit('close', closeCode);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private resendUplinks(): void {
    this.cancelRetry();
    this.uplinkQueue.markAllUnsent();
    this.flushUplinks();
  }

  private cancelSosResend(): void {
    clearTimeout(this.sosResendTimer);
    this.sosResendTimer = undefined;
  }

  private resendSos(): void {
    this.cancelSosResend();
    this.uplinkQueue.markSosUnsent();
    this.flushUplinks();
  }

  private flushUplinks(): void {
    if (!this.isConnected) return;
    for (const uplink of this.uplinkQueue.takeSendable()) this.socket.send({ imei: this.credentials.imei, ...uplink });
    if (this.uplinkQueue.hasSos()) this.sosResendTimer ??= setTimeout(() => this.resendSos(), SOS_RESEND_INTERVAL_MS);
    else this.cancelSosResend();
  }
}
