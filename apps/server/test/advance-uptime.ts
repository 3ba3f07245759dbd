import { MAX_CHECK_INTERVAL_MS } from '../src/features/device-status/server-availability';
import type { TestServer } from './test-server';

/** Advances the clock in steps of one minute. The server treats a single longer step as downtime. */
export async function advanceUptime({ clock }: TestServer, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_CHECK_INTERVAL_MS) {
    await clock.advance(Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
  }
}
