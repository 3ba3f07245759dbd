import type { Permission } from '@family-safety/contract/permissions';
import type { RedemptionInput, RewardEntry, RewardGoal, RewardInput } from '@family-safety/contract/rewards';
import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { appendThreadLine } from '../chat/thread-lines';
import { publishDeviceChanges } from '../devices/device-events';
import { lockDeviceRow, updateDeviceRow } from '../devices/devices.queries';
import type { DeviceRow } from '../devices/devices.tables';
import { requireBoundDevice } from '../devices/require-bound-device';
import { getDailyAllowance } from './daily-allowance';
import { addEarnedPoints, markAccountUnsent, updateGoal } from './reward-accounts.queries';
import { findRewardEntry, insertRewardEntry } from './reward-entries.queries';
import type { NewRewardEntry } from './rewards.tables';
import { serializeRewardEntry } from './serialize-reward-entry';

/** Authorizes a change to a device's rewards, runs it under the device's row lock, and announces it. */
function changeRewards<Result>(
  database: Database,
  request: DeviceRequest,
  permission: Permission,
  applyChange: (transaction: Transaction, device: DeviceRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await requireDevicePermission(transaction, request, permission);
    // Without the row lock, two requests could both read the same remainingPoints or pointsBalance.
    const device = await lockDeviceRow(transaction, request.deviceId);
    requireBoundDevice(device);
    await markAccountUnsent(transaction, device.id);
    const result = await applyChange(transaction, device);
    publishEvents(transaction, [
      { type: 'family_event', familyId: device.familyId, event: { type: 'rewards_updated', deviceId: device.id } },
      { type: 'downlink_pending', imei: device.imei, sourceName: 'rewards' },
    ]);
    return result;
  });
}

function buildEntry({ userId, deviceId }: DeviceRequest, { id, points, note }: RewardInput, now: Date): NewRewardEntry {
  return { id, deviceId, fromUserId: userId, points, note: note ?? null, createdAt: now };
}

/** Returns the entry that an earlier attempt of the same request has stored. Throws if `entry.id` names another entry. */
async function findEarlierAttempt(transaction: Transaction, entry: NewRewardEntry): Promise<RewardEntry | undefined> {
  const storedEntry = await findRewardEntry(transaction, entry);
  if (!storedEntry) return undefined;
  const { fromUserId, points, note } = storedEntry;
  if (fromUserId !== entry.fromUserId || points !== entry.points || note !== entry.note) {
    throw new AppError('id_conflict', `Reward entry id already used with other content: id=${entry.id}`);
  }
  return serializeRewardEntry(storedEntry);
}

async function applyEntry(transaction: Transaction, device: DeviceRow, entry: NewRewardEntry): Promise<RewardEntry> {
  await insertRewardEntry(transaction, entry);
  await updateDeviceRow(transaction, device.id, { pointsBalance: device.pointsBalance + entry.points });
  publishDeviceChanges(transaction, [device]);
  return serializeRewardEntry(entry);
}

export function sendPoints(
  database: Database,
  request: DeviceRequest,
  input: RewardInput,
  now: Date,
): Promise<RewardEntry> {
  return changeRewards(database, request, 'send_points', async (transaction, device) => {
    const entry = buildEntry(request, input, now);
    const earlierAttempt = await findEarlierAttempt(transaction, entry);
    if (earlierAttempt) return earlierAttempt;

    const { date, remainingPoints } = await getDailyAllowance(transaction, request.userId, device, now);
    if (input.points > remainingPoints) {
      throw new AppError(
        'daily_points_limit_reached',
        `Daily points limit reached: points=${input.points}, remainingPoints=${remainingPoints}, date=${date}`,
      );
    }
    await addEarnedPoints(transaction, entry);
    await appendThreadLine(
      transaction,
      { ...request, now },
      { type: 'points', points: entry.points, note: entry.note },
    );
    return applyEntry(transaction, device, entry);
  });
}

export function redeemPoints(
  database: Database,
  request: DeviceRequest,
  input: RedemptionInput,
  now: Date,
): Promise<RewardEntry> {
  return changeRewards(database, request, 'manage_rewards', async (transaction, device) => {
    const entry = buildEntry(request, { ...input, points: -input.points }, now);
    const earlierAttempt = await findEarlierAttempt(transaction, entry);
    if (earlierAttempt) return earlierAttempt;

    if (input.points > device.pointsBalance) {
      throw new AppError(
        'points_insufficient',
        `Insufficient points: points=${input.points}, pointsBalance=${device.pointsBalance}`,
      );
    }
    if (input.completesGoal) await updateGoal(transaction, device.id, null);
    return applyEntry(transaction, device, entry);
  });
}

/** A `goal` of null removes the goal. */
export function setRewardGoal(database: Database, request: DeviceRequest, goal: RewardGoal | null): Promise<void> {
  return changeRewards(database, request, 'manage_rewards', (transaction, { id }) => updateGoal(transaction, id, goal));
}
