import { SECOND_MS } from '@family-safety/contract/time';
import pTimeout from 'p-timeout';
import { createBatchQueue } from '../../batch-queue';
import type { ServerContext } from '../../server-context';
import { buildPushMessage } from './build-push-message';
import { claimAttempts, type PushAttempt } from './push-deliveries.service';
import { recordTickets } from './push-results.service';

const SHUTDOWN_TIMEOUT_MS = 3 * SECOND_MS;

type Dependencies = Pick<ServerContext, 'clock' | 'config' | 'database' | 'logger' | 'pushSender'>;

export interface PushDispatcher {
  /** Starts the requests of the due deliveries. It does not await the responses, so a slow request delays no other. */
  dispatch(): Promise<void>;
  /** Waits for the open requests. After the timeout, their deliveries are retried when their leases end. */
  stop(): Promise<void>;
}

async function sendAttempts(dependencies: Dependencies, attempts: PushAttempt[]): Promise<void> {
  const { clock, config, pushSender } = dependencies;
  const messages = attempts.map(({ delivery, token, sentAt }) =>
    buildPushMessage(delivery.content, {
      token,
      remainingLifetimeMs: delivery.expiresAt.getTime() - sentAt.getTime(),
      hasCriticalAlerts: config.IOS_CRITICAL_ALERTS,
    }),
  );
  const tickets = await pushSender.send(messages);
  await recordTickets(dependencies, attempts, tickets, clock.now());
}

/** A dispatcher sends either the urgent deliveries or the routine ones, so that neither waits for the other's claim. */
export function createPushDispatcher(dependencies: Dependencies, { isUrgent }: { isUrgent: boolean }): PushDispatcher {
  const { clock, database, logger } = dependencies;
  const openRequests = new Map<PushAttempt[], Promise<void>>();
  let isStopped = false;

  function startRequest(attempts: PushAttempt[]): void {
    const request = sendAttempts(dependencies, attempts)
      .catch((error: unknown) => logger.error({ err: error }, 'Push attempt failed'))
      .finally(() => openRequests.delete(attempts));
    openRequests.set(attempts, request);
  }

  // Claims run one at a time, and the `dispatch` calls that arrive during one claim share the next.
  const claimQueue = createBatchQueue<null>(Infinity, async () => {
    if (isStopped) return;
    const exceptIds = [...openRequests.keys()].flat().map(({ delivery }) => delivery.id);
    const attempts = await claimAttempts(database, { isUrgent, exceptIds }, clock.now());
    if (attempts.length === 0) return;
    // One token can fail a whole request, so each urgent attempt has its own.
    const attemptGroups = isUrgent ? attempts.map((attempt) => [attempt]) : [attempts];
    attemptGroups.forEach(startRequest);
  });

  return {
    dispatch: () => claimQueue.enqueue(null),
    async stop() {
      isStopped = true;
      await claimQueue.drain();
      await pTimeout(Promise.all(openRequests.values()), { milliseconds: SHUTDOWN_TIMEOUT_MS, message: false });
    },
  };
}
