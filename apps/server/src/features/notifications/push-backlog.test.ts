import type { Family } from '@family-safety/contract/family';
import { SECOND_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { listPushes, registerPushToken, waitForPush, waitForPushJobs } from '../../../test/push';
import { addFamilyMember, createZone, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { lockKey, runTransaction } from '../../database/database';
import { sessions } from '../auth/auth.tables';
import { pushDeliveries, pushTickets } from './notifications.tables';
import { createDeliveries, MAX_ROUTINE_PUSHES_PER_SECOND, type AddressedPush } from './push-deliveries.service';

const BACKLOG_SIZE = MAX_ROUTINE_PUSHES_PER_SECOND + 10;

test.beforeEach(async ({ server }) => {
  await server.database.delete(pushDeliveries);
});

/** The deliveries are sent when the clock next advances. They have the same sequence, so none replaces another. */
async function createChatDeliveries(server: TestServer, { admin, deviceId }: FamilyWithWatch, pushCount: number) {
  const { id: familyId } = await admin.get<Family>('/v1/family');
  const push: AddressedPush = {
    familyId,
    sequence: 1,
    content: { kind: 'chat', title: 'Title', body: 'Body', data: { type: 'chat', deviceId } },
  };
  await createDeliveries(server.database, Array(pushCount).fill(push), server.clock.now());
}

test('a batch of 9,000 deliveries is stored', async ({ server, family }) => {
  await registerPushToken(family.admin);

  await createChatDeliveries(server, family, 9000);

  expect(await server.database.$count(pushDeliveries)).toBe(9000);
});

test('two servers share the rate limit of routine pushes', async ({ server, family }) => {
  const otherServer = await startTestServer({
    startTime: server.clock.now(),
    environment: { DATABASE_URL: server.databaseUrl },
  });
  onTestFinished(() => otherServer.stop());
  const token = await registerPushToken(family.admin);
  await createChatDeliveries(server, family, BACKLOG_SIZE);

  await Promise.all([server.clock.advance(0), otherServer.clock.advance(0)]);

  expect([...listPushes(server, token), ...listPushes(otherServer, token)]).toHaveLength(MAX_ROUTINE_PUSHES_PER_SECOND);
});

test.for([
  [SECOND_MS - 1, MAX_ROUTINE_PUSHES_PER_SECOND],
  [SECOND_MS, BACKLOG_SIZE],
])('%i ms after reaching the rate limit, pushCount=%i', async ([delayMs, pushCount], { server, family }) => {
  const token = await registerPushToken(family.admin);
  await createChatDeliveries(server, family, BACKLOG_SIZE);
  await server.clock.advance(0);

  await server.clock.advance(delayMs);

  expect(listPushes(server, token)).toHaveLength(pushCount);
});

test('a zone alert is sent before a backlog of other routine pushes', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);
  await createZone(family);
  await family.watch.reportLocation(buildPosition(0));
  await createChatDeliveries(server, family, 3 * MAX_ROUTINE_PUSHES_PER_SECOND);
  await server.clock.advance(1);
  await family.watch.reportLocation(buildPosition(1000));
  await waitForPushJobs(server);

  await server.clock.advance(SECOND_MS);

  expect(listPushes(server, token, 'zone_exit')).toHaveLength(1);
});

test('the rate limit holds while the planner estimates an empty table', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);
  await createChatDeliveries(server, family, 1);
  await server.database.delete(pushDeliveries);
  await server.database.execute('ANALYZE push_deliveries');
  await createChatDeliveries(server, family, 2 * MAX_ROUTINE_PUSHES_PER_SECOND);

  await server.clock.advance(0);

  expect(listPushes(server, token)).toHaveLength(MAX_ROUTINE_PUSHES_PER_SECOND);
});

test('a delivery that is deleted during its request does not discard the other tickets', async ({ server, family }) => {
  const member = await addFamilyMember(server, family.admin);
  await waitForPushJobs(server);
  await registerPushToken(member);
  const token = await registerPushToken(family.admin);
  await createChatDeliveries(server, family, 1);
  vi.spyOn(server.pushSender, 'send').mockImplementationOnce(async (messages) => {
    await server.database.delete(sessions).where(eq(sessions.userId, member.user.id));
    return server.pushSender.send(messages);
  });

  await server.clock.advance(0);

  await expect.poll(() => server.database.select().from(pushTickets)).toMatchObject([{ token }]);
});

test('an SOS push is sent while routine pushes are at their rate limit', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);
  await createChatDeliveries(server, family, BACKLOG_SIZE);
  await server.clock.advance(0);

  await pressSos(family);

  await waitForPush(server, token, 'sos');
  expect(listPushes(server, token, 'chat')).toHaveLength(MAX_ROUTINE_PUSHES_PER_SECOND);
});

test('an SOS push does not wait for a blocked claim of routine pushes', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);

  const sentTypes = await runTransaction(server.database, async (transaction) => {
    lockKey(transaction, 'routine-push-claim');
    await Promise.all(transaction.pipelinedResults);
    await addFamilyMember(server, family.admin);
    await expect.poll(() => server.database.$count(pushDeliveries)).toBe(1);

    await pressSos(family);

    await waitForPush(server, token, 'sos');
    return listPushes(server, token).map(({ data }) => data.type);
  });

  expect(sentTypes).toEqual(['sos']);
});
