import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectClient } from '../database/connect-client';
import type { Logger } from '../logger';
import type { ServerEvent, ServerEventOfType } from './events';
import { runListenQuery } from './listen-query';

export interface EventListener {
  /** An error in `handleEvent` is an interruption, which closes every socket. A handler that queries must catch its own. */
  subscribe<Type extends ServerEvent['type']>(
    type: Type,
    handleEvent: (event: ServerEventOfType<Type>) => unknown,
  ): void;
  /** `handleInterruption` is called when this process may have missed events or failed to forward one. */
  onInterruption(handleInterruption: () => void): void;
  /** `handleFailure` is called when the connection is lost without an error message from PostgreSQL. */
  onNetworkFailure(handleFailure: () => void): void;
  isListening(): boolean;
  /** Opens the `LISTEN` connection unless it is open. */
  connect(): Promise<void>;
  /** Closes the connection if PostgreSQL does not answer a query on it. */
  probeConnection(): Promise<void>;
  stop(): Promise<void>;
}

export function createEventListener(databaseUrl: string, logger: Logger): EventListener {
  const emitter = new EventEmitter({ captureRejections: true });
  let listeningClient: pg.Client | null = null;

  function reportInterruption(error: unknown): void {
    logger.error({ err: error }, 'Event delivery interrupted');
    emitter.emit('interruption');
  }

  function dispatchEvents({ payload = '[]' }: pg.Notification): void {
    try {
      for (const event of JSON.parse(payload) as ServerEvent[]) emitter.emit(event.type, event);
    } catch (error) {
      reportInterruption(error);
    }
  }

  function handleConnectionError(client: pg.Client, error: unknown): void {
    if (listeningClient !== client) return;
    listeningClient = null;
    if (!(error instanceof pg.DatabaseError)) emitter.emit('networkFailure');
    reportInterruption(error);
  }

  async function probeConnection(): Promise<void> {
    const client = listeningClient;
    if (!client) return;
    try {
      await runListenQuery(client);
    } catch (error) {
      handleConnectionError(client, error);
      await client.end();
    }
  }

  async function openConnection(): Promise<void> {
    if (listeningClient) return;
    const client = await connectClient(databaseUrl);
    client.on('notification', dispatchEvents);
    client.on('error', (error) => handleConnectionError(client, error));
    try {
      await runListenQuery(client);
    } catch (error) {
      await client.end();
      throw error;
    }
    listeningClient = client;
  }

  emitter.on('error', reportInterruption);
  return {
    subscribe: (type, handleEvent) => void emitter.on(type, handleEvent),
    onInterruption: (handleInterruption) => void emitter.on('interruption', handleInterruption),
    onNetworkFailure: (handleFailure) => void emitter.on('networkFailure', handleFailure),
    isListening: () => listeningClient !== null,
    connect: openConnection,
    probeConnection,
    stop: async () => listeningClient?.end(),
  };
}
