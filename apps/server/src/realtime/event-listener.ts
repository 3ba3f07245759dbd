import { EventEmitter } from 'node:events';
import type pg from 'pg';
import { connectClient } from '../database/connect-client';
import type { Logger } from '../logger';
import { EVENT_CHANNEL, type ServerEvent, type ServerEventOfType } from './events';

export interface EventListener {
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
    const client = await connectClient(databaseUrl);
    client.on('notification', dispatchEvents);
    client.on('error', (error) => {
      if (listeningClient !== client) return;
      listeningClient = null;
      reportInterruption(error);
    });
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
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
