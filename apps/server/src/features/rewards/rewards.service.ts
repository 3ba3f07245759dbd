import type { Page } from '@family-safety/contract/primitives';
import { REWARD_PAGE_SIZE, type RewardEntry, type RewardSummary } from '@family-safety/contract/rewards';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { buildPage, formatSequenceCursor } from '../../database/build-page';
import type { Database } from '../../database/database';
import { getDailyAllowance } from './daily-allowance';
import { findGoal } from './reward-accounts.queries';
import { listNewestRewardEntries } from './reward-entries.queries';
import { serializeRewardEntry } from './serialize-reward-entry';

export async function listRewardEntries(
  database: Database,
  request: DeviceRequest,
  beforeSequence?: number,
): Promise<Page<RewardEntry>> {
  const { id: deviceId } = await requireDevicePermission(database, request, 'view');
  const rows = await listNewestRewardEntries(database, { deviceId, beforeSequence }, REWARD_PAGE_SIZE + 1);
  return buildPage(rows, REWARD_PAGE_SIZE, serializeRewardEntry, formatSequenceCursor);
}

export async function getRewardSummary(database: Database, request: DeviceRequest, now: Date): Promise<RewardSummary> {
  const device = await requireDevicePermission(database, request, 'view');
  const allowance = await getDailyAllowance(database, request.userId, device, now);
  return { ...allowance, goal: await findGoal(database, device.id) };
}
