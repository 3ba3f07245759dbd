import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@family-safety/contract/time';
import type pg from 'pg';
import { connectClient } from '../database/connect-client';
import type { Logger } from '../logger';
import { EVENT_CHANNEL, type ServerEvent, type ServerEventOfType } from './events';

const LISTEN_TIMEOUT_MS = 10 * SECOND_MS;

export interface EventListener {
  /** An error in `handleEvent` is an interruption, which closes every socket. A handler that queries must catch its own. */
  subscribe<Type extends ServerEvent['type']>(
    type: Type,
    handleEvent: (event: ServerEventOfType<Type>) => unknown,
  ): void;
  /** `handleInterruption` is called when this process may have missed events or failed to forward one. */
  onInterruption(handleInterruption: () => void): void;
  isListening(): boolean;
  /** Opens the `LISTEN` connection unless it is open. */
  connect(): Promise<void>;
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

  async function openConnection(): Promise<void> {
    if (listeningClient) return;
    const client = await connectClient(databaseUrl, { query_timeout: LISTEN_TIMEOUT_MS });
    client.on('notification', dispatchEvents);
    client.on('error', (error) => {
      if (listeningClient !== client) return;
      listeningClient = null;
      reportInterruption(error);
    });
    try {
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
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
    isListening: () => listeningClient !== null,
    connect: openConnection,
    stop: async () => listeningClient?.end(),
  };
}
