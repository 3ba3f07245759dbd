import { SOS_REMINDER_DELAY_MS, SOS_REPEAT_INTERVAL_MS } from '@family-safety/contract/sos';
import { MINUTE_MS } from '@family-safety/contract/time';
import { createFakeMailer } from '@family-safety/dev-server/fake-mailer';
import { describe, expect } from 'vitest';
import {
  disableNotifications,
  listPushes,
  registerPushToken,
  waitForPush,
  waitForPushJobs,
  waitForRetriedPush,
} from '../../../test/push';
import { addFamilyMember, getDevice } from '../../../test/scenarios';
import { test as serverTest } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import type { TestServer } from '../../../test/test-server';
import type { TestUser } from '../../../test/test-user';
import { sendSosMail, SOS_MAIL_JOB } from './sos-mail';

const test = serverTest.extend<{ member: TestUser; adminToken: string; memberToken: string }>({
  member: async ({ server, family }, provide) => provide(await addFamilyMember(server, family.admin)),
  adminToken: async ({ family }, provide) => provide(await registerPushToken(family.admin)),
  memberToken: async ({ member }, provide) => provide(await registerPushToken(member)),
});

/** Returns the bodies of the SOS pushes that `token` receives when the clock advances by `durationMs`. */
async function collectPushesAfter(server: TestServer, token: string, durationMs: number) {
  await waitForPushJobs(server);
  const earlierCount = listPushes(server, token, 'sos').length;
  await server.clock.advance(durationMs);
  await waitForPushJobs(server);
  return listPushes(server, token, 'sos')
    .slice(earlierCount)
    .map(({ body }) => body);
}

/** The jobs exist as soon as the clock has advanced, and each is deleted once its mail is sent. */
async function countSosMails({ database, mailer }: TestServer, { user }: TestUser) {
  const listJobs = () => database.$client.query('SELECT FROM pgboss.job WHERE name = $1', [SOS_MAIL_JOB.name]);
  await expect.poll(listJobs).toMatchObject({ rowCount: 0 });
  return mailer.sentMails.filter(({ to, subject }) => to === user.authId && subject === 'SOS from Mai').length;
}

describe('the first SOS push', () => {
  test('reaches every member although their toggles are off', async ({
    server,
    family,
    member,
    adminToken,
    memberToken,
  }) => {
    await Promise.all([family.admin, member].map(disableNotifications));

    const alert = await pressSos(family);

    for (const token of [adminToken, memberToken]) {
      expect(await waitForPush(server, token, 'sos')).toMatchObject({
        title: 'SOS from Mai',
        priority: 'high',
        data: { type: 'sos', deviceId: family.deviceId, alertId: alert.id, pressCount: 1 },
      });
    }
  });

  test("states the time of the press in the child's time zone", async ({ server, family, adminToken }) => {
    await pressSos(family, { t: '2027-01-12T02:42:00Z' });

    expect((await waitForPush(server, adminToken, 'sos')).body).toBe(
      'Mai pressed the SOS button at 09:42. Tap to help.',
    );
  });

  test('states the day of a press from an earlier day', async ({ server, family, adminToken }) => {
    await pressSos(family, { t: '2027-01-11T02:42:00Z' });

    expect((await waitForPush(server, adminToken, 'sos')).body).toContain('on Mon 11 Jan at 09:42.');
  });

  test.for(['unavailable', 'hanging'] as const)(
    'arrives once a push service that was %s recovers',
    async (fault, { server, family, adminToken }) => {
      server.pushSender.setFault(adminToken, fault);
      await pressSos(family);
      await expect.poll(() => server.pushSender.attemptedMessages.map(({ to }) => to)).toContain(adminToken);

      server.pushSender.clearFault(adminToken);

      expect((await waitForRetriedPush(server, adminToken, 'sos')).body).toContain('Tap to help');
    },
  );

  test.for(['unregistered', 'hanging'] as const)(
    "arrives although another member's token is %s",
    async (fault, { server, family, adminToken, memberToken, onTestFinished }) => {
      server.pushSender.setFault(adminToken, fault);
      onTestFinished(() => server.pushSender.clearFault(adminToken));

      await pressSos(family);

      expect(await waitForPush(server, memberToken, 'sos')).toMatchObject({ title: 'SOS from Mai' });
    },
  );
});

describe('the SOS repeats', () => {
  test('come every 2 minutes', async ({ server, family, adminToken }) => {
    await pressSos(family);

    const pushCounts = [];
    for (const durationMs of [2 * MINUTE_MS - 1, 1, 2 * MINUTE_MS - 1, 1]) {
      pushCounts.push((await collectPushesAfter(server, adminToken, durationMs)).length);
    }

    expect(pushCounts).toEqual([0, 1, 0, 1]);
  });

  test('carry the pressCount of the newest press', async ({ server, family, adminToken }) => {
    await pressSos(family);
    await server.clock.advance(MINUTE_MS);
    await pressSos(family);

    await collectPushesAfter(server, adminToken, SOS_REPEAT_INTERVAL_MS);

    expect(listPushes(server, adminToken, 'sos').at(-1)).toMatchObject({
      body: expect.stringContaining('Nobody has opened this yet'),
      data: { pressCount: 2 },
    });
  });

  test('stop for everyone when one member opens the SOS', async ({ server, family, member, adminToken }) => {
    const alert = await pressSos(family);

    await member.post(`/v1/alerts/${alert.id}/openings`, {});

    expect(await collectPushesAfter(server, adminToken, SOS_REPEAT_INTERVAL_MS)).toEqual([]);
  });

  test('continue after a list request and "Mark all read"', async ({ server, family, adminToken }) => {
    await pressSos(family);

    await family.admin.list('/v1/alerts');
    await family.admin.post('/v1/alerts/read');

    expect(await collectPushesAfter(server, adminToken, SOS_REPEAT_INTERVAL_MS)).toHaveLength(1);
  });

  test('start again at a new press', async ({ server, family, adminToken }) => {
    const alert = await pressSos(family);
    await family.admin.post(`/v1/alerts/${alert.id}/openings`, {});

    await pressSos(family);

    expect(await collectPushesAfter(server, adminToken, SOS_REPEAT_INTERVAL_MS)).toHaveLength(1);
  });

  test('continue after a delayed opening of an earlier press', async ({ server, family, adminToken }) => {
    const alert = await pressSos(family);
    await pressSos(family);

    await family.admin.post(`/v1/alerts/${alert.id}/openings`, { pressCount: 1 });

    expect(await collectPushesAfter(server, adminToken, SOS_REPEAT_INTERVAL_MS)).toHaveLength(1);
  });

  test('continue after a server restart', async ({ server, family, memberToken }) => {
    await pressSos(family);
    await collectPushesAfter(server, memberToken, SOS_REPEAT_INTERVAL_MS);

    await server.restart();

    expect(await collectPushesAfter(server, memberToken, SOS_REPEAT_INTERVAL_MS)).toHaveLength(1);
  });
});

describe('the SOS e-mail', () => {
  test('goes to every member at the first repeat', async ({ server, family, member }) => {
    await pressSos(family);

    await server.clock.advance(SOS_REPEAT_INTERVAL_MS);

    for (const { user } of [family.admin, member]) {
      await expect
        .poll(() => server.mailer.sentMails)
        .toContainEqual(expect.objectContaining({ to: user.authId, subject: 'SOS from Mai' }));
    }
  });

  test('is not sent again at the second repeat', async ({ server, family }) => {
    await pressSos(family);

    await server.clock.advance(SOS_REPEAT_INTERVAL_MS);
    await server.clock.advance(SOS_REPEAT_INTERVAL_MS);

    expect(await countSosMails(server, family.admin)).toBe(1);
  });

  test('is not sent for an opened SOS', async ({ server, family }) => {
    const alert = await pressSos(family);
    await family.admin.post(`/v1/alerts/${alert.id}/openings`, {});

    await server.clock.advance(SOS_REMINDER_DELAY_MS);

    expect(await countSosMails(server, family.admin)).toBe(0);
  });

  test('is dropped if the SOS is opened while its job waits', async ({ server, family }) => {
    const { admin, deviceId } = family;
    const alert = await pressSos(family);
    const { familyId } = await getDevice(family);
    await admin.post(`/v1/alerts/${alert.id}/openings`, {});
    const mailer = createFakeMailer();

    await sendSosMail(server.database, mailer, { familyId, deviceId, userId: admin.user.id, subject: 'SOS', text: '' });

    expect(mailer.sentMails).toEqual([]);
  });
});

describe('the SOS reminder', () => {
  test('comes 5 minutes after the first opening', async ({ server, family, member, memberToken }) => {
    const alert = await pressSos(family);
    await family.admin.post(`/v1/alerts/${alert.id}/openings`, {});
    await server.clock.advance(5 * MINUTE_MS - 1);
    await member.post(`/v1/alerts/${alert.id}/openings`, {});

    expect(await collectPushesAfter(server, memberToken, 1)).toEqual(['This SOS is still open. Is Mai safe?']);
  });

  test('comes only once', async ({ server, family, adminToken }) => {
    const alert = await pressSos(family);
    await family.admin.post(`/v1/alerts/${alert.id}/openings`, {});
    await server.clock.advance(SOS_REMINDER_DELAY_MS);

    expect(await collectPushesAfter(server, adminToken, SOS_REMINDER_DELAY_MS)).toEqual([]);
  });
});

test('the other members see at once who is on it', async ({ family, member }) => {
  const { id } = await pressSos(family);
  const appSocket = await family.admin.openSocket();

  await member.post(`/v1/alerts/${id}/responses`);

  const { alert } = await appSocket.takeEvent('alert_updated');
  expect(alert).toMatchObject({ id, payload: { openedBy: [member.user.id], respondedBy: [member.user.id] } });
});

describe('a resolution', () => {
  test.for([
    { outcome: 'safe', expectedTitle: 'Mai is safe' },
    { outcome: 'false_alarm', expectedTitle: "Mai's SOS was a false alarm" },
  ])(
    'as $outcome notifies everyone',
    async ({ outcome, expectedTitle }, { server, family, member, adminToken, memberToken }) => {
      const alert = await pressSos(family);

      await member.post(`/v1/alerts/${alert.id}/resolution`, { outcome });

      for (const token of [adminToken, memberToken]) {
        expect(await waitForPush(server, token, 'sos_resolved')).toMatchObject({
          title: expectedTitle,
          body: 'Grandma resolved the SOS.',
        });
      }
    },
  );

  test('ends the repeats and the reminder', async ({ server, family, adminToken }) => {
    const alert = await pressSos(family);

    await family.admin.post(`/v1/alerts/${alert.id}/resolution`, { outcome: 'safe' });

    expect(await collectPushesAfter(server, adminToken, SOS_REMINDER_DELAY_MS)).toEqual([]);
  });

  test('is accepted from only one of two simultaneous members', async ({ family, member }) => {
    const alert = await pressSos(family);

    const responses = await Promise.all(
      [family.admin, member].map((user) =>
        user.request('POST', `/v1/alerts/${alert.id}/resolution`, { outcome: 'safe' }),
      ),
    );

    expect(responses.map(({ errorCode }) => errorCode).sort()).toEqual(['sos_already_resolved', undefined]);
  });

  test('of an old SOS leaves a newer one unresolved', async ({ family }) => {
    const resolutionPath = `/v1/alerts/${(await pressSos(family)).id}/resolution`;
    await family.admin.post(resolutionPath, { outcome: 'safe' });
    const newAlert = await pressSos(family);

    await family.admin.request('POST', resolutionPath, { outcome: 'safe' });

    expect(await pressSos(family)).toMatchObject({ id: newAlert.id, payload: { pressCount: 2 } });
  });
});
