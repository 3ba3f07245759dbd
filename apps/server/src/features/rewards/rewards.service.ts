import type { Page } from '@family-safety/contract/primitives';
import { REWARD_PAGE_SIZE, type RewardEntry, type RewardSummary } from '@family-safety/contract/rewards';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { getDailyAllowance } from './daily-allowance';
import { findGoal } from './reward-accounts.queries';
import { listRewardEntryRows } from './reward-entries.queries';
import { serializeRewardEntry } from './serialize-reward-entry';

/** Newest first. A cursor is the `sequence` of the last entry of a page. */
export async function listRewardEntries(
  database: Database,
  request: DeviceRequest,
  cursor?: number,
): Promise<Page<RewardEntry>> {
  await requireDevicePermission(database, request, 'view');
  const beforeSequence = cursor ?? Number.MAX_SAFE_INTEGER;
  // The extra row shows whether another page exists.
  const rows = await listRewardEntryRows(database, request.deviceId, { beforeSequence, limit: REWARD_PAGE_SIZE + 1 });
  const cursorRow = rows.length > REWARD_PAGE_SIZE ? rows[REWARD_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, REWARD_PAGE_SIZE).map(serializeRewardEntry),
    nextCursor: cursorRow ? String(cursorRow.sequence) : null,
  };
}

export async function getRewardSummary(database: Database, request: DeviceRequest, now: Date): Promise<RewardSummary> {
  const device = await requireDevicePermission(database, request, 'view');
  const allowance = await getDailyAllowance(database, request.userId, device, now);
  return { ...allowance, goal: await findGoal(database, device.id) };
}
