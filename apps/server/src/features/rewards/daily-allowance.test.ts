import type { RewardEntry, RewardSummary } from '@family-safety/contract/rewards';
import { HOUR_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { exhaustDailyPoints, postRedemption, postReward } from '../../../test/rewards';
import {
  addFamilyMember,
  bindWatch,
  createFamilyWithWatch,
  getDevice,
  type FamilyWithWatch,
} from '../../../test/scenarios';
import { test } from '../../../test/server-test';

async function getRemainingPoints({ admin, devicePath }: FamilyWithWatch) {
  return (await admin.get<RewardSummary>(`${devicePath}/rewards/summary`)).remainingPoints;
}

test("the 51st point of a sender's day is refused", async ({ family }) => {
  await exhaustDailyPoints(family);

  const response = await postReward(family, { points: 1 });

  expect(response.errorCode).toBe('daily_points_limit_reached');
});

test('the limit holds under concurrent requests', async ({ family }) => {
  await Promise.all(Array.from({ length: 12 }, () => postReward(family, { points: 10 })));

  expect((await getDevice(family)).pointsBalance).toBe(50);
});

test('a repeat of the request that reached the limit succeeds', async ({ family }) => {
  await exhaustDailyPoints(family);
  const [{ id, points }] = await family.admin.list<RewardEntry>(`${family.devicePath}/rewards`);

  const response = await postReward(family, { id, points });

  expect(response.status).toBe(201);
});

test('each sender has a separate limit', async ({ server, family }) => {
  const member = await addFamilyMember(server, family.admin);
  await exhaustDailyPoints(family);

  const response = await postReward(family, { points: 10 }, member);

  expect(response.status).toBe(201);
});

test('each watch has a separate limit', async ({ server, family }) => {
  const sibling = await bindWatch(server, family.admin);

  await exhaustDailyPoints(family);

  expect(await getRemainingPoints(sibling)).toBe(50);
});

test('a redemption does not change remainingPoints', async ({ family }) => {
  await postReward(family, { points: 10 });

  await postRedemption(family, { points: 10 });

  expect(await getRemainingPoints(family)).toBe(40);
});

// The cases are in chronological order, because the server's clock only moves forward.
test.for([
  { timeZone: 'Asia/Ho_Chi_Minh', dayStart: '2027-01-13T00:00:00+07:00', hourCount: 24 },
  { timeZone: 'America/New_York', dayStart: '2027-03-14T00:00:00-05:00', hourCount: 23 },
  { timeZone: 'America/New_York', dayStart: '2027-11-07T00:00:00-04:00', hourCount: 25 },
])('the limit resets at the end of a $hourCount-hour day', async ({ timeZone, dayStart, hourCount }, { server }) => {
  await server.clock.advance(Date.parse(dayStart) - server.clock.now().getTime());
  const family = await createFamilyWithWatch(server, { timeZone });
  await exhaustDailyPoints(family);

  await server.clock.advance(hourCount * HOUR_MS - 1);
  const pointsBeforeMidnight = await getRemainingPoints(family);
  await server.clock.advance(1);
  const pointsAtMidnight = await getRemainingPoints(family);

  expect([pointsBeforeMidnight, pointsAtMidnight]).toEqual([0, 50]);
});
