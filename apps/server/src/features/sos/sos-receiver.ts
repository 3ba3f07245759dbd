import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { runTransaction, type Transaction } from '../../database/database';
import { retryWhileUnavailable } from '../../database/retry-while-unavailable';
import type { ServerContext } from '../../server-context';
import type { BoundWatch } from '../devices/watch-identity';
import { parseSosPress } from './parse-sos-press';
import { followUpNewPress, followUpResentPress } from './sos-follow-up.service';
import { storePress } from './sos-press.service';

const SOS_CONNECTION_COUNT = 6;

/** A follow-up has more round trips than its SOS, so without a limit they would occupy most connections. */
const MAX_CONCURRENT_FOLLOW_UPS = 2;

/** Waiting limits a flood's follow-ups. The timeout keeps a blocked one from delaying the watch's next press. */
const MAX_FOLLOW_UP_WAIT_MS = 500;

type SosReceiverDependencies = Pick<ServerContext, 'openPool' | 'jobs' | 'logger'>;

export interface SosReceiver {
  /** Resolves when the SOS has been committed, and its follow-up has ended or taken `MAX_FOLLOW_UP_WAIT_MS`. */
  receive: (watch: BoundWatch, uplink: UplinkOfType<'sos'>, now: Date) => Promise<void>;
  stop: () => Promise<void>;
}

/** Stores SOS uplinks through a connection pool of its own, so that they wait for no other work. */
export async function startSosReceiver({ openPool, jobs, logger }: SosReceiverDependencies): Promise<SosReceiver> {
  const database = openPool(SOS_CONNECTION_COUNT, SOS_CONNECTION_COUNT);
  // Opens every connection now, so that no SOS waits for a handshake.
  await Promise.all(Array.from({ length: SOS_CONNECTION_COUNT }, () => database.$client.query('SELECT 1')));
  const lastResultsByDeviceId = new Map<string, Promise<void>>();
  const limitFollowUp = pLimit(MAX_CONCURRENT_FOLLOW_UPS);
  const runningFollowUps = new Set<Promise<void>>();
  const shutdown = new AbortController();

  /** It never rejects. A retry after a lost `COMMIT` repeats only the location request. */
  function startFollowUp(followUpPress: (transaction: Transaction) => Promise<void>): Promise<void> {
    const followUp = limitFollowUp(
      retryWhileUnavailable,
      () => runTransaction(database, followUpPress),
      shutdown.signal,
    )
      .catch((error: unknown) => logger.error({ err: error }, 'Location update after an SOS failed'))
      .then(() => void runningFollowUps.delete(followUp));
    runningFollowUps.add(followUp);
    return followUp;
  }

  async function handleUplink(watch: BoundWatch, uplink: UplinkOfType<'sos'>, now: Date): Promise<void> {
    const press = { ...parseSosPress(uplink, now), watch, receivedAt: now };
    const isNewPress = await runTransaction(database, (transaction) => storePress(transaction, jobs, press));
    const followUpPress = isNewPress ? followUpNewPress : followUpResentPress;
    const followUp = startFollowUp((transaction) => followUpPress(transaction, watch, uplink, now));
    await pTimeout(followUp, { milliseconds: MAX_FOLLOW_UP_WAIT_MS, message: false });
  }

  return {
    // A device's uplinks are handled one at a time, so that one that floods occupies only one connection.
    async receive(watch, uplink, now) {
      const previousResult = lastResultsByDeviceId.get(watch.deviceId);
      const result = Promise.allSettled([previousResult]).then(() => handleUplink(watch, uplink, now));
      lastResultsByDeviceId.set(watch.deviceId, result);
      try {
        await result;
      } finally {
        if (lastResultsByDeviceId.get(watch.deviceId) === result) lastResultsByDeviceId.delete(watch.deviceId);
      }
    },
    async stop() {
      shutdown.abort();
      await Promise.allSettled(lastResultsByDeviceId.values());
      await Promise.all(runningFollowUps);
      await database.$client.end();
    },
  };
}
