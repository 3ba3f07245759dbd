import { setTimeout } from 'node:timers/promises';
import { DatabaseConnectionError } from './database';
import { isLockTimeout } from './results';

const RETRY_DELAY_MS = 250;

/** Repeats the idempotent `operation` after a lost connection or a lock timeout, unless `signal` has aborted. */
export async function retryWhileUnavailable<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      const isTemporary = error instanceof DatabaseConnectionError || isLockTimeout(error);
      if (!isTemporary || signal.aborted) throw error;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}
