import { SECOND_MS } from '@family-safety/contract/time';
import pTimeout from 'p-timeout';
import type pg from 'pg';
import { EVENT_CHANNEL } from './events';

export const MAX_SILENT_SECONDS = 10;

/**
 * Runs `LISTEN`, and throws if `client` receives nothing for `MAX_SILENT_SECONDS`. A repeated `LISTEN` changes nothing,
 * and waits for no disk or table lock, so it also serves as a probe that a busy database answers.
 */
export async function runListenQuery(client: pg.Client): Promise<void> {
  let silentSeconds = 0;
  // The response can be behind a backlog of notifications.
  const resetSilence = (): void => void (silentSeconds = 0);
  const response = client.query(`LISTEN ${EVENT_CHANNEL}`);
  client.on('notification', resetSilence);
  try {
    // A single timer would expire during a blocked event loop, before the response is read. Here a block counts as 1 s.
    while (silentSeconds < MAX_SILENT_SECONDS) {
      if (await pTimeout(response, { milliseconds: SECOND_MS, message: false })) return;
      silentSeconds += 1;
    }
    throw new Error(`No response to LISTEN: silentSeconds=${silentSeconds}`);
  } finally {
    client.off('notification', resetSilence);
  }
}
