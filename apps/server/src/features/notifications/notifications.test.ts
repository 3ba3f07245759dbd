import type { Alert } from '@family-safety/contract/alerts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import { describe, expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { listPushes, registerPushToken, waitForPush, waitForPushJobs } from '../../../test/push';
import { addFamilyMember, createFamilyAdmin, createZone, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { signIn } from '../../../test/test-user';

const SETTINGS_PATH = '/v1/me/notification-settings';
const INSIDE = buildPosition(0);
const OUTSIDE = buildPosition(1000);

async function enterZone(server: TestServer, family: FamilyWithWatch) {
  await createZone(family, { name: 'School' });
  await family.watch.reportLocation(OUTSIDE);
  await family.watch.reportLocation(INSIDE);
  await waitForPushJobs(server);
}

describe('push tokens', () => {
  test("both of a user's phones receive a push", async ({ server, family }) => {
    const secondSession = await signIn(server, family.admin.user.authId);
    const tokens = [await registerPushToken(family.admin), await registerPushToken(secondSession)];

    await enterZone(server, family);

    expect(tokens.map((token) => listPushes(server, token).length)).toEqual([1, 1]);
  });

  test("a new token replaces the session's previous one", async ({ server, family }) => {
    const tokens = [await registerPushToken(family.admin), await registerPushToken(family.admin)];

    await enterZone(server, family);

    expect(tokens.map((token) => listPushes(server, token).length)).toEqual([0, 1]);
  });

  test('registering a token removes it from the previous user of the phone', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    const nextUser = await createFamilyAdmin(server);

    await nextUser.put('/v1/me/push-token', { token });
    await enterZone(server, family);

    expect(listPushes(server, token)).toEqual([]);
  });

  test.for(['/v1/me/push-token', '/v1/auth/sessions/current'])(
    'DELETE %s ends the pushes',
    async (path, { server, family }) => {
      const token = await registerPushToken(family.admin);

      await family.admin.delete(path);
      await enterZone(server, { ...family, admin: await signIn(server, family.admin.user.authId) });

      expect(listPushes(server, token)).toEqual([]);
    },
  );

  test.for(['', 'fcm-token', 'ExponentPushToken[]', 'ExponentPushToken[a\u0000b]'])(
    'the token %j is refused',
    async (token, { family }) => {
      const response = await family.admin.request('PUT', '/v1/me/push-token', { token });

      expect(response.errorCode).toBe('invalid_input');
    },
  );
});

describe('notification settings', () => {
  test('every setting is enabled for a new user', async ({ family }) => {
    const settings = await family.admin.get<object>(SETTINGS_PATH);

    expect(new Set(Object.values(settings))).toEqual(new Set([true]));
  });

  test('an update keeps the settings that it omits', async ({ family }) => {
    await family.admin.patch(SETTINGS_PATH, { chat: false });

    await family.admin.patch(SETTINGS_PATH, { zones: false });

    expect(await family.admin.get(SETTINGS_PATH)).toMatchObject({ chat: false, zones: false, calls: true });
  });

  test('SOS has no setting', async ({ family }) => {
    const response = await family.admin.request('PATCH', SETTINGS_PATH, { sos: false });

    expect(response.errorCode).toBe('invalid_input');
  });

  test('a disabled setting stops the push for that member only', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    const tokens = [await registerPushToken(family.admin), await registerPushToken(member)];
    await member.patch(SETTINGS_PATH, { zones: false });

    await enterZone(server, family);

    expect(tokens.map((token) => listPushes(server, token, 'zone_enter').length)).toEqual([1, 0]);
  });
});

describe('alert pushes', () => {
  test("a push has its alert's title and ids", async ({ server, family }) => {
    const token = await registerPushToken(family.admin);

    await enterZone(server, family);

    const [alert] = await family.admin.list<Alert>('/v1/alerts');
    expect(listPushes(server, token)).toMatchObject([
      { title: 'Mai entered School', data: { type: 'zone_enter', deviceId: family.deviceId, alertId: alert.id } },
    ]);
  });

  test('a push has no coordinates and no address', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);

    await family.watch.reportLocation({ ...OUTSIDE, bat: 5 });
    await family.watch.client.send({ type: 'sos' });
    await enterZone(server, family);

    const pushes = listPushes(server, token);
    expect(pushes.map(({ data }) => data.type).sort()).toEqual(['low_battery', 'sos', 'zone_enter']);
    expect(JSON.stringify(pushes)).not.toMatch(/10\.7|106\.7|Lotus Town/);
  });

  test('a backlog of old alerts makes no sound', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    await createZone(family);
    const backlogStart = server.clock.now();
    family.watch.client.disconnect();
    await server.clock.advance(DAY_MS);
    await family.watch.connect();

    for (const [index, position] of [OUTSIDE, INSIDE, OUTSIDE, INSIDE].entries()) {
      const t = addMilliseconds(backlogStart, (index + 1) * MINUTE_MS).toISOString();
      await family.watch.reportLocation({ ...position, t });
    }
    await waitForPushJobs(server);

    const sounds = listPushes(server, token, 'zone_enter').map((push) => push.sound);
    expect(new Set(sounds)).toEqual(new Set([undefined]));
  });
});

test('the existing members get a push when someone joins', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);

  await addFamilyMember(server, family.admin, 'Grandma');

  expect(await waitForPush(server, token, 'member_joined')).toMatchObject({ title: 'Grandma joined Tran home' });
});

describe('the test push', () => {
  test('is sent to the requesting session only', async ({ server, family }) => {
    const secondSession = await signIn(server, family.admin.user.authId);
    const tokens = [await registerPushToken(family.admin), await registerPushToken(secondSession)];

    await family.admin.post('/v1/me/test-push');

    expect(tokens.map((token) => listPushes(server, token, 'test').length)).toEqual([1, 0]);
  });

  test('is refused for a session without a token', async ({ family }) => {
    const response = await family.admin.request('POST', '/v1/me/test-push');

    expect(response.errorCode).toBe('push_token_missing');
  });
});
