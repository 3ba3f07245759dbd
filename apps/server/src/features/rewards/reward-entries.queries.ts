import { and, desc, eq, gt, gte, lt, sum } from 'drizzle-orm';
import type { DeviceRequest } from '../../authorization/require-permission';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import type { TimeRange } from '../../local-time';
import { rewardEntries, type NewRewardEntry, type RewardEntryRow } from './rewards.tables';

export async function insertRewardEntry(database: Queryable, entry: NewRewardEntry): Promise<void> {
  await database.insert(rewardEntries).values(entry);
}

export async function findRewardEntry(
  database: Queryable,
  { deviceId, id }: Pick<RewardEntryRow, 'deviceId' | 'id'>,
): Promise<RewardEntryRow | undefined> {
  const [entry] = await database
    .select()
    .from(rewardEntries)
    .where(and(eq(rewardEntries.deviceId, deviceId), eq(rewardEntries.id, id)));
  return entry;
}

export function listNewestRewardEntries(
  database: Queryable,
  { deviceId, beforeSequence }: { deviceId: string; beforeSequence: number | undefined },
  maxCount: number,
): Promise<RewardEntryRow[]> {
  const isBeforeCursor = beforeSequence === undefined ? undefined : lt(rewardEntries.sequence, beforeSequence);
  return database
    .select()
    .from(rewardEntries)
    .where(and(eq(rewardEntries.deviceId, deviceId), isBeforeCursor))
    .orderBy(desc(rewardEntries.sequence))
    .limit(maxCount);
}

/** Excludes redemptions. */
export async function sumSentPoints(
  database: Queryable,
  { userId, deviceId }: DeviceRequest,
  { start, end }: TimeRange,
): Promise<number> {
  const rows = await database
    .select({ sentPoints: sum(rewardEntries.points) })
    .from(rewardEntries)
    .where(
      and(
        eq(rewardEntries.fromUserId, userId),
        eq(rewardEntries.deviceId, deviceId),
        gte(rewardEntries.createdAt, start),
        lt(rewardEntries.createdAt, end),
        gt(rewardEntries.points, 0),
      ),
    );
  return Number(getSingleRow(rows).sentPoints ?? 0);
}
