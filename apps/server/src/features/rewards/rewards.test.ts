import { randomUUID } from 'node:crypto';
import type { Device } from '@family-safety/contract/devices';
import type { Page } from '@family-safety/contract/primitives';
import { REWARD_PAGE_SIZE, type RewardEntry, type RewardSummary } from '@family-safety/contract/rewards';
import { describe, expect } from 'vitest';
import { buildDeviceInput } from '../../../test/factories';
import { postRedemption, postReward } from '../../../test/rewards';
import { disconnectWatch, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

const ZOO_GOAL = { name: 'A day at the zoo', points: 100 };

async function getBalance(family: FamilyWithWatch) {
  return (await getDevice(family)).pointsBalance;
}

async function getGoal({ admin, devicePath }: FamilyWithWatch) {
  return (await admin.get<RewardSummary>(`${devicePath}/rewards/summary`)).goal;
}

function setZooGoal({ admin, devicePath }: FamilyWithWatch) {
  return admin.put(`${devicePath}/rewards/goal`, ZOO_GOAL);
}

describe('a reward', () => {
  test('is listed with its sender and its trimmed note', async ({ family }) => {
    await postReward(family, { points: 5, note: '  Spelling test ' });

    expect(await family.admin.list(`${family.devicePath}/rewards`)).toMatchObject([
      { points: 5, note: 'Spelling test', fromUserId: family.admin.user.id },
    ]);
  });

  test("sends the new balance to the family's apps", async ({ family }) => {
    const socket = await family.admin.openSocket();

    await postReward(family, { points: 5 });

    const { device } = await socket.takeEvent('device_updated', (event) => event.device.pointsBalance > 0);
    expect(device.pointsBalance).toBe(5);
  });

  test('adds a line to the chat', async ({ family }) => {
    await postReward(family, { points: 5, note: 'Spelling test' });

    expect(await family.admin.list(`${family.devicePath}/messages`)).toMatchObject([
      { kind: 'points', points: 5, body: 'Spelling test' },
    ]);
  });

  test.for([0, 11, -5, 2.5])('of %s points is refused', async (points, { family }) => {
    const response = await postReward(family, { points });

    expect(response.errorCode).toBe('invalid_input');
  });

  test('counts once when its request is repeated concurrently', async ({ family }) => {
    const input = { id: randomUUID(), points: 5 };

    const responses = await Promise.all([postReward(family, input), postReward(family, input)]);

    expect(responses.map((response) => response.body.id)).toEqual([input.id, input.id]);
    expect(await getBalance(family)).toBe(5);
  });

  test('cannot reuse an id with other points', async ({ family }) => {
    const { body: entry } = await postReward(family, { points: 5 });

    const response = await postReward(family, { id: entry.id, points: 6 });

    expect(response.errorCode).toBe('id_conflict');
  });

  test('is refused while the binding is pending', async ({ family: { admin } }) => {
    const device = await admin.post<Device>('/v1/devices', buildDeviceInput());

    const response = await postReward({ admin, devicePath: `/v1/devices/${device.id}` });

    expect(response.errorCode).toBe('device_not_bound');
  });
});

describe('a redemption', () => {
  test('lowers the balance once when its request is repeated', async ({ family }) => {
    await postReward(family, { points: 10 });
    const input = { id: randomUUID(), points: 4 };

    await postRedemption(family, input);
    await postRedemption(family, input);

    expect(await getBalance(family)).toBe(6);
  });

  test('never makes the balance negative, also under concurrent requests', async ({ family }) => {
    await postReward(family, { points: 10 });

    const responses = await Promise.all([5, 5, 5].map((points) => postRedemption(family, { points })));

    expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual(['points_insufficient']);
    expect(await getBalance(family)).toBe(0);
  });

  test.for([
    { completesGoal: true, expectedGoal: null },
    { completesGoal: false, expectedGoal: ZOO_GOAL },
  ])(
    'with completesGoal=$completesGoal leaves the goal $expectedGoal',
    async ({ completesGoal, expectedGoal }, { family }) => {
      await postReward(family, { points: 10 });
      await setZooGoal(family);

      await postRedemption(family, { points: 10, completesGoal });

      expect(await getGoal(family)).toEqual(expectedGoal);
    },
  );
});

test('a deleted goal is no longer in the summary', async ({ family }) => {
  await setZooGoal(family);

  await family.admin.delete(`${family.devicePath}/rewards/goal`);

  expect(await getGoal(family)).toBeNull();
});

test('the pages of the history contain every entry once, newest first', async ({ family }) => {
  const entryIds = Array.from({ length: REWARD_PAGE_SIZE + 1 }, () => randomUUID());
  for (const id of entryIds) await postReward(family, { id, points: 1 });
  const path = `${family.devicePath}/rewards`;

  const firstPage = await family.admin.get<Page<RewardEntry>>(path);
  const lastPage = await family.admin.get<Page<RewardEntry>>(`${path}?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map((entry) => entry.id)).toEqual(entryIds.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});

describe('the watch', () => {
  test('receives a reward with its note and sender', async ({ family }) => {
    await postReward(family, { points: 5, note: 'Spelling test' });

    expect(await family.watch.takeEvent('points')).toMatchObject({
      balance: 5,
      latestReward: { points: 5, note: 'Spelling test', senderName: 'Linh' },
    });
  });

  test('receives a goal that is set before the first reward', async ({ family }) => {
    await setZooGoal(family);

    expect(await family.watch.takeEvent('points')).toMatchObject({ goal: ZOO_GOAL, latestReward: null });
  });

  test('receives the changes that it missed as one event when it reconnects', async ({ family }) => {
    await disconnectWatch(family);
    await postReward(family, { points: 5 });
    await postReward(family, { points: 3 });
    await postRedemption(family, { points: 2 });

    await family.watch.connect();

    expect(await family.watch.takeEvent('points')).toMatchObject({ balance: 6, earnedTotal: 8 });
  });

  test('receives the same state again on a new connection', async ({ family }) => {
    await postReward(family);
    const firstEvent = await family.watch.takeEvent('points');
    await disconnectWatch(family);

    await family.watch.connect();

    expect(await family.watch.takeEvent('points')).toEqual(firstEvent);
  });
});
