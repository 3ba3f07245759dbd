import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { eq, lte } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/database';
import type { DeviceRow } from '../devices/devices.tables';
import { deriveShortId } from '../devices/watch-identity';
import { pendingErasures } from './watch-settings.tables';

/** Nothing from a deleted family is kept for longer, not even the id of its watch. */
export const PENDING_ERASURE_RETENTION_MS = 30 * DAY_MS;

/** Called when the binding of a watch ends. It ignores the online state, which can be 17 minutes out of date. */
export async function scheduleErasure(
  transaction: Transaction,
  watch: Pick<DeviceRow, 'imei' | 'protocol'>,
  now: Date,
): Promise<void> {
  if (getCapabilities(watch).hasErasureOnReconnect) return;
  await transaction
    .insert(pendingErasures)
    .values({ shortId: deriveShortId(watch.imei), createdAt: now })
    .onConflictDoUpdate({ target: pendingErasures.shortId, set: { createdAt: now } });
}

export async function hasPendingErasure(database: Queryable, shortId: string): Promise<boolean> {
  return (await database.$count(pendingErasures, eq(pendingErasures.shortId, shortId))) > 0;
}

export async function completeErasure(database: Queryable, shortId: string): Promise<void> {
  await database.delete(pendingErasures).where(eq(pendingErasures.shortId, shortId));
}

export async function deleteOldPendingErasures(database: Queryable, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -PENDING_ERASURE_RETENTION_MS);
  await database.delete(pendingErasures).where(lte(pendingErasures.createdAt, cutoff));
}
