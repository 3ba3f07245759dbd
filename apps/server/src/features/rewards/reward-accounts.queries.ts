import type { PointsEvent, RewardGoal } from '@family-safety/contract/rewards';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { users } from '../account/account.tables';
import { devices } from '../devices/devices.tables';
import type { BoundWatch } from '../devices/watch-identity';
import { rewardAccounts, rewardEntries, type NewRewardEntry } from './rewards.tables';

/** Creates the account if it is missing. */
export async function markAccountUnsent(database: Queryable, deviceId: string): Promise<void> {
  await database
    .insert(rewardAccounts)
    .values({ deviceId })
    .onConflictDoUpdate({ target: rewardAccounts.deviceId, set: { sentConnectionId: null } });
}

/** Returns false if there is no account, or if its current state has already been sent on `connectionId`. */
export async function markAccountSent(database: Queryable, { deviceId, connectionId }: BoundWatch): Promise<boolean> {
  const isUnsent = sql`${rewardAccounts.sentConnectionId} IS DISTINCT FROM ${connectionId}`;
  const { rowCount } = await database
    .update(rewardAccounts)
    .set({ sentConnectionId: connectionId })
    .where(and(eq(rewardAccounts.deviceId, deviceId), isUnsent));
  return rowCount === 1;
}

export async function addEarnedPoints(database: Queryable, { id, deviceId, points }: NewRewardEntry): Promise<void> {
  await database
    .update(rewardAccounts)
    .set({ earnedTotal: sql`${rewardAccounts.earnedTotal} + ${points}`, latestRewardId: id })
    .where(eq(rewardAccounts.deviceId, deviceId));
}

export async function updateGoal(database: Queryable, deviceId: string, goal: RewardGoal | null): Promise<void> {
  await database.update(rewardAccounts).set({ goal }).where(eq(rewardAccounts.deviceId, deviceId));
}

export async function findGoal(database: Queryable, deviceId: string): Promise<RewardGoal | null> {
  const [account] = await database.select().from(rewardAccounts).where(eq(rewardAccounts.deviceId, deviceId));
  return account?.goal ?? null;
}

/** One statement reads every field, so that `balance`, `earnedTotal` and `latestReward` agree. */
export async function findPointsEvent(database: Queryable, deviceId: string): Promise<PointsEvent | undefined> {
  const [row] = await database
    .select({
      balance: devices.pointsBalance,
      earnedTotal: rewardAccounts.earnedTotal,
      goal: rewardAccounts.goal,
      reward: { points: rewardEntries.points, note: rewardEntries.note },
      senderName: users.displayName,
    })
    .from(rewardAccounts)
    .innerJoin(devices, eq(devices.id, rewardAccounts.deviceId))
    .leftJoin(
      rewardEntries,
      and(eq(rewardEntries.deviceId, deviceId), eq(rewardEntries.id, rewardAccounts.latestRewardId)),
    )
    .leftJoin(users, eq(users.id, rewardEntries.fromUserId))
    .where(eq(rewardAccounts.deviceId, deviceId));
  if (!row) return undefined;
  const { reward, senderName, ...state } = row;
  return { type: 'points', ...state, latestReward: reward && { ...reward, senderName } };
}

export function listDevicesWithAccount(database: Queryable, deviceIds: string[]): Promise<{ deviceId: string }[]> {
  return database
    .selectDistinct({ deviceId: rewardAccounts.deviceId })
    .from(rewardAccounts)
    .where(inArray(rewardAccounts.deviceId, deviceIds));
}
