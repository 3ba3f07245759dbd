import type { RewardEntry } from '@family-safety/contract/rewards';
import type { NewRewardEntry } from './rewards.tables';

export function serializeRewardEntry({
  id,
  deviceId,
  fromUserId,
  points,
  note,
  createdAt,
}: NewRewardEntry): RewardEntry {
  return { id, deviceId, fromUserId, points, note, createdAt: createdAt.toISOString() };
}
