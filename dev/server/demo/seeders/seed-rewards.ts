import { randomUUID } from 'node:crypto';
import type { RewardGoal } from '@family-safety/contract/rewards';
import { redeemPoints, sendPoints, setRewardGoal } from '@family-safety/server/features/rewards/reward-changes.service';
import { listRewardEntries } from '@family-safety/server/features/rewards/rewards.service';
import { DateTime } from 'luxon';
import { MAI } from '../demo-profiles';
import type { SeedContext, SeededChild } from '../seed-context';

interface DemoRewards {
  goal: RewardGoal;
  /** Oldest first. Negative `points` are a redemption. */
  entries: { dayAge: number; points: number; note: string; isFromMember?: boolean }[];
}

const MAI_REWARDS: DemoRewards = {
  goal: { name: 'A day at the zoo', points: 50 },
  entries: [
    { dayAge: 19, points: 10, note: 'First swim without armbands' },
    { dayAge: 16, points: 8, note: 'Helped me in the garden', isFromMember: true },
    { dayAge: 13, points: 10, note: 'So brave at the dentist' },
    { dayAge: 11, points: 7, note: 'Piano practice all week' },
    { dayAge: 8, points: 10, note: 'Read me a whole story', isFromMember: true },
    { dayAge: 5, points: -15, note: 'Ice cream' },
    { dayAge: 3, points: 5, note: 'Spelling test' },
  ],
};

const BAO_REWARDS: DemoRewards = {
  goal: { name: 'A new football', points: 60 },
  entries: [
    { dayAge: 17, points: 10, note: 'Science project' },
    { dayAge: 14, points: 6, note: 'Carried my shopping', isFromMember: true },
    { dayAge: 10, points: 8, note: 'Walked Mai to school' },
    { dayAge: 7, points: -10, note: 'Film night' },
    { dayAge: 4, points: 8, note: 'Washed up without being asked' },
  ],
};

async function seedChildRewards(
  { server: { database }, adminUserId, memberUserId, now }: SeedContext,
  { deviceId, profile, timeZone }: SeededChild,
): Promise<void> {
  const adminRequest = { userId: adminUserId, deviceId };
  const { items: storedEntries } = await listRewardEntries(database, adminRequest);
  if (storedEntries.length > 0) return;

  const { goal, entries } = profile === MAI ? MAI_REWARDS : BAO_REWARDS;
  const thisEvening = DateTime.fromJSDate(now, { zone: timeZone }).set({ hour: 19, minute: 10 });
  await setRewardGoal(database, adminRequest, goal);
  for (const { dayAge, points, note, isFromMember } of entries) {
    const request = isFromMember ? { userId: memberUserId, deviceId } : adminRequest;
    const createdAt = thisEvening.minus({ days: dayAge, minutes: 3 * dayAge }).toJSDate();
    const createEntry = points > 0 ? sendPoints : redeemPoints;
    await createEntry(database, request, { id: randomUUID(), points: Math.abs(points), note }, createdAt);
  }
}

/** Skips a watch that already has a history of rewards. */
export async function seedRewards(context: SeedContext): Promise<void> {
  await Promise.all(context.children.map((child) => seedChildRewards(context, child)));
}
