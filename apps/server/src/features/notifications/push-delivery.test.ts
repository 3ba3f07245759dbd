import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { disableNotifications, listPushes, registerPushToken, waitForRetriedPush } from '../../../test/push';
import { sendPushes, settleDeliveries } from '../../../test/push-scenarios';
import { addFamilyMember, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { memberships } from '../family/family.tables';
import { pushTickets, pushTokens } from './notifications.tables';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const UNREGISTERED = { status: 'unregistered', errorCode: 'DeviceNotRegistered' } as const;

async function addMemberWithToken(server: TestServer, { admin }: FamilyWithWatch) {
  const member = await addFamilyMember(server, admin);
  return { member, memberToken: await registerPushToken(member) };
}

function countTokens(server: TestServer, token: string) {
  return server.database.$count(pushTokens, eq(pushTokens.token, token));
}

describe('an SOS push', () => {
  test('wakes its worker instead of waiting for a poll', async ({ server, family }) => {
    const wakeWorker = vi.spyOn(server.jobs, 'wakeWorker');

    await sendPushes(server, family, ['sos']);

    await expect.poll(() => wakeWorker).toHaveBeenCalledWith('urgent-push');
  });

  test('reaches a member who has disabled every notification', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    await disableNotifications(family.admin);

    await sendPushes(server, family, ['chat', 'call', 'sos']);

    expect(listPushes(server, token).map(({ data }) => data.type)).toEqual(['sos']);
  });

  test.for(['unregistered', 'unavailable', 'hanging'] as const)(
    "reaches a member while another member's token is %s",
    async (fault, { server, family }) => {
      const { memberToken } = await addMemberWithToken(server, family);
      const adminToken = await registerPushToken(family.admin);
      server.pushSender.setFault(adminToken, fault);

      await sendPushes(server, family, ['sos']);

      expect(listPushes(server, memberToken, 'sos')).toHaveLength(1);
      server.pushSender.clearFault(adminToken);
    },
  );

  test('does not wait behind an unanswered request', async ({ server, family }) => {
    const hangingToken = await registerPushToken(family.admin);
    server.pushSender.setFault(hangingToken, 'hanging');
    await sendPushes(server, family, ['call', 'chat']);
    const token = await registerPushToken(family.admin);

    await sendPushes(server, family, ['sos']);

    expect(listPushes(server, token, 'sos')).toHaveLength(1);
    server.pushSender.clearFault(hangingToken);
  });

  test('does not wait behind a backlog of other pushes', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);

    await sendPushes(server, family, [...Array<'member_joined'>(200).fill('member_joined'), 'sos']);

    expect(
      listPushes(server, token)
        .slice(0, 150)
        .map(({ data }) => data.type),
    ).toContain('sos');
  });

  test('is retried for the failed recipient only', async ({ server, family }) => {
    const { memberToken } = await addMemberWithToken(server, family);
    const adminToken = await registerPushToken(family.admin);
    server.pushSender.setFault(memberToken, 'unavailable');
    await sendPushes(server, family, ['sos']);

    server.pushSender.clearFault(memberToken);
    await settleDeliveries(server, family);

    expect([adminToken, memberToken].map((token) => listPushes(server, token, 'sos').length)).toEqual([1, 1]);
  });

  test('survives an outage of 3 hours and a server restart', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    server.pushSender.setFault(token, 'unavailable');
    await sendPushes(server, family, ['sos']);
    await server.clock.advance(3 * HOUR_MS);

    await server.restart();
    server.pushSender.clearFault(token);

    expect(await waitForRetriedPush(server, token, 'sos')).toMatchObject({ title: 'Title' });
  });

  test('is not retried after its resolution', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    server.pushSender.setFault(token, 'unavailable');
    await sendPushes(server, family, ['sos']);
    server.pushSender.clearFault(token);

    await sendPushes(server, family, ['sos_resolved']);
    await settleDeliveries(server, family);

    expect(listPushes(server, token).map(({ data }) => data.type)).toEqual(['sos_resolved']);
  });
});

test('the member in exceptUserId gets no push', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);

  await sendPushes(server, family, ['sos_resolved'], family.admin.user.id);

  expect(listPushes(server, token)).toEqual([]);
});

describe('a retry', () => {
  test("is not sent after the push's lifetime", async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    server.pushSender.setFault(token, 'unavailable');
    await sendPushes(server, family, ['call']);

    server.pushSender.clearFault(token);
    await server.clock.advance(45 * SECOND_MS);
    await settleDeliveries(server, family);

    expect(listPushes(server, token)).toEqual([]);
  });

  test('is not sent to a user who has left the family', async ({ server, family }) => {
    const { member, memberToken } = await addMemberWithToken(server, family);
    server.pushSender.setFault(memberToken, 'unavailable');
    await sendPushes(server, family, ['sos']);

    await server.database.delete(memberships).where(eq(memberships.userId, member.user.id));
    server.pushSender.clearFault(memberToken);
    await settleDeliveries(server, family);

    expect(listPushes(server, memberToken)).toEqual([]);
  });

  test("is sent to the session's newest token", async ({ server, family }) => {
    server.pushSender.setFault(await registerPushToken(family.admin), 'unregistered');
    await sendPushes(server, family, ['sos']);

    const newToken = await registerPushToken(family.admin);
    await settleDeliveries(server, family);

    expect(listPushes(server, newToken, 'sos')).toHaveLength(1);
  });
});

test('a DeviceNotRegistered ticket removes that token only', async ({ server, family }) => {
  const { memberToken } = await addMemberWithToken(server, family);
  const adminToken = await registerPushToken(family.admin);
  server.pushSender.setFault(memberToken, 'unregistered');

  await sendPushes(server, family, ['chat']);
  await settleDeliveries(server, family);

  expect([await countTokens(server, adminToken), await countTokens(server, memberToken)]).toEqual([1, 0]);
});

describe('a receipt', () => {
  async function sendAcceptedPush(server: TestServer, family: FamilyWithWatch) {
    const token = await registerPushToken(family.admin);
    await sendPushes(server, family, ['chat']);
    await expect.poll(() => server.database.$count(pushTickets, eq(pushTickets.token, token))).toBe(1);
    return token;
  }

  test.for([
    [RECEIPT_DELAY_MS - 1, 1],
    [RECEIPT_DELAY_MS, 0],
  ])(
    'with DeviceNotRegistered leaves, after %i ms, tokenCount=%i',
    async ([delayMs, tokenCount], { server, family }) => {
      const token = await sendAcceptedPush(server, family);
      server.pushSender.setReceipt(token, UNREGISTERED);

      await server.clock.advance(delayMs);

      expect(await countTokens(server, token)).toBe(tokenCount);
    },
  );

  test('with DeviceNotRegistered keeps a token that was registered again after the push', async ({
    server,
    family,
  }) => {
    const token = await sendAcceptedPush(server, family);
    server.pushSender.setReceipt(token, UNREGISTERED);
    await server.clock.advance(MINUTE_MS);

    await family.admin.put('/v1/me/push-token', { token });
    await server.clock.advance(RECEIPT_DELAY_MS);

    expect(await countTokens(server, token)).toBe(1);
  });

  test('that is unavailable is requested again', async ({ server, family }) => {
    const token = await sendAcceptedPush(server, family);
    server.pushSender.setReceipt(token, null);
    await server.clock.advance(RECEIPT_DELAY_MS);

    server.pushSender.setReceipt(token, UNREGISTERED);
    await server.clock.advance(RECEIPT_DELAY_MS);

    expect(await countTokens(server, token)).toBe(0);
  });

  test("that never arrives is abandoned a day after the push's lifetime", async ({ server, family }) => {
    const token = await sendAcceptedPush(server, family);
    server.pushSender.setReceipt(token, null);
    await server.clock.advance(2 * DAY_MS);

    await server.retention.runTasks();

    expect(await server.database.$count(pushTickets, eq(pushTickets.token, token))).toBe(0);
  });

  test('with MessageRateExceeded causes a retry', async ({ server, family }) => {
    const token = await sendAcceptedPush(server, family);
    server.pushSender.setReceipt(token, { status: 'retryable', errorCode: 'MessageRateExceeded' });

    await server.clock.advance(RECEIPT_DELAY_MS);
    await server.clock.advance(MINUTE_MS);

    expect(listPushes(server, token, 'chat')).toHaveLength(2);
  });

  test('with InvalidCredentials is logged for the operator, and keeps the token', async ({ server, family }) => {
    const token = await sendAcceptedPush(server, family);
    server.pushSender.setReceipt(token, { status: 'rejected', errorCode: 'InvalidCredentials' });

    await server.clock.advance(RECEIPT_DELAY_MS);

    expect(server.logLines).toContainEqual(expect.stringContaining('InvalidCredentials'));
    expect(await countTokens(server, token)).toBe(1);
  });
});
