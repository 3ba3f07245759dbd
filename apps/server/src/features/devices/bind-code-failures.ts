import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import { AppError } from '../../app-error';
import type { Queryable, Transaction } from '../../database/database';
import { bindCodeFailures } from './devices.tables';
import { deriveShortId } from './watch-identity';

export const MAX_DAILY_BIND_CODE_FAILURES = 20;

/** Counts by watch, because new requests and new accounts are free. The caller holds the lock of `imei`. */
export async function requireBindAttemptsLeft(transaction: Transaction, imei: string, now: Date): Promise<void> {
  const failureCount = await transaction.$count(
    bindCodeFailures,
    and(
      eq(bindCodeFailures.shortId, deriveShortId(imei)),
      gt(bindCodeFailures.createdAt, addMilliseconds(now, -DAY_MS)),
    ),
  );
  if (failureCount >= MAX_DAILY_BIND_CODE_FAILURES) {
    throw new AppError('bind_locked', `Too many incorrect codes in 24 hours: failureCount=${failureCount}`);
  }
}

export async function insertBindCodeFailure(transaction: Transaction, imei: string, now: Date): Promise<void> {
  await transaction.insert(bindCodeFailures).values({ shortId: deriveShortId(imei), createdAt: now });
}

export async function deleteOldBindCodeFailures(database: Queryable, now: Date): Promise<void> {
  await database.delete(bindCodeFailures).where(lte(bindCodeFailures.createdAt, addMilliseconds(now, -DAY_MS)));
}
