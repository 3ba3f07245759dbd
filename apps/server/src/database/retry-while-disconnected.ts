import { setTimeout } from 'node:timers/promises';
import { DatabaseConnectionError } from './database';

const RETRY_DELAY_MS = 250;

/** Repeats the idempotent `operation` while it fails with a `DatabaseConnectionError`, unless `signal` has aborted. */
export async function retryWhileDisconnected<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof DatabaseConnectionError) || signal.aborted) throw error;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}
