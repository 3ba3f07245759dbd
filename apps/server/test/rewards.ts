import { randomUUID } from 'node:crypto';
import type { RedemptionInput, RewardEntry, RewardInput } from '@family-safety/contract/rewards';
import type { ApiResponse } from './api-client';
import type { FamilyWithWatch } from './scenarios';

type RewardFamily = Pick<FamilyWithWatch, 'admin' | 'devicePath'>;

/** By default, the admin sends 5 points. */
export function postReward(
  family: RewardFamily,
  input: Partial<RewardInput> = {},
  sender = family.admin,
): Promise<ApiResponse<RewardEntry>> {
  return sender.request('POST', `${family.devicePath}/rewards`, { id: randomUUID(), points: 5, ...input });
}

export function postRedemption(
  { admin, devicePath }: RewardFamily,
  input: Partial<RedemptionInput>,
): Promise<ApiResponse<RewardEntry>> {
  return admin.request('POST', `${devicePath}/rewards/redemptions`, { id: randomUUID(), ...input });
}

/** Sends the admin's 50 points of the current day. */
export async function exhaustDailyPoints(family: RewardFamily): Promise<void> {
  await Promise.all(Array.from({ length: 5 }, () => postReward(family, { points: 10 })));
}
