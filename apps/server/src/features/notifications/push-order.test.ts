import type { PushData } from '@family-safety/contract/notifications';
import { describe, expect, vi } from 'vitest';
import { listPushes, registerPushToken, waitForPushJobs, waitForRetriedPush } from '../../../test/push';
import { buildPushes, sendPushes, settleDeliveries } from '../../../test/push-scenarios';
import type { FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { runTransaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { enqueuePush, URGENT_PUSH_JOB } from './enqueue-push';

const OLDER_BODY = 'Older body';

/** Enqueues a push, but withholds its job until the returned function is called. */
async function enqueueDelayedPush(server: TestServer, family: FamilyWithWatch, type: PushData['type']) {
  const push = { ...getSingleRow(await buildPushes(family, [type])), body: OLDER_BODY };
  const enqueue = vi.fn<TestServer['jobs']['enqueue']>();
  await runTransaction(server.database, (transaction) => enqueuePush(transaction, { ...server.jobs, enqueue }, push));
  return async () => {
    await runTransaction(server.database, async (transaction) => {
      for (const [, jobType, dataItems] of enqueue.mock.calls)
        await server.jobs.enqueue(transaction, jobType, dataItems);
    });
    await waitForPushJobs(server);
  };
}

function listPushTypes(server: TestServer, token: string) {
  return listPushes(server, token).map(({ data }) => data.type);
}

describe.for([
  ['missed_call', 'call'],
  ['call', 'missed_call'],
  ['sos', 'sos_resolved'],
  ['chat', 'chat'],
] as const)('a %s push and a newer %s push', ([olderType, newerType]) => {
  test('a delayed job does not send the older push after the newer', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    const runOlderJob = await enqueueDelayedPush(server, family, olderType);
    await sendPushes(server, family, [newerType]);

    await runOlderJob();

    expect(listPushes(server, token)).toMatchObject([{ body: expect.not.stringContaining(OLDER_BODY) }]);
  });

  test('a delayed job does not end the retries of the newer push', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);
    server.pushSender.setFault(token, 'unavailable');
    const runOlderJob = await enqueueDelayedPush(server, family, olderType);
    await sendPushes(server, family, [newerType]);
    await runOlderJob();

    server.pushSender.clearFault(token);
    await waitForRetriedPush(server, token, newerType);

    expect(listPushes(server, token)).toMatchObject([{ body: expect.not.stringContaining(OLDER_BODY) }]);
  });
});

test('a missed call is not retried after a newer call', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);
  server.pushSender.setFault(token, 'unavailable');
  await sendPushes(server, family, ['missed_call']);
  server.pushSender.clearFault(token);

  await sendPushes(server, family, ['call']);
  await settleDeliveries(server, family);

  expect(listPushTypes(server, token)).toEqual(['call']);
});

test('a push is sent after a newer push with another tag', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);
  const runOlderJob = await enqueueDelayedPush(server, family, 'sos');
  await sendPushes(server, family, ['call']);

  await runOlderJob();

  expect(listPushTypes(server, token)).toEqual(['call', 'sos']);
});

test('a job without a sequence, from an earlier version, counts as the newest push', async ({ server, family }) => {
  const token = await registerPushToken(family.admin);
  await sendPushes(server, family, ['sos']);
  const pushes = await buildPushes(family, ['sos_resolved']);

  await runTransaction(server.database, (transaction) => server.jobs.enqueue(transaction, URGENT_PUSH_JOB, pushes));
  await waitForPushJobs(server);

  expect(listPushTypes(server, token)).toEqual(['sos', 'sos_resolved']);
});
