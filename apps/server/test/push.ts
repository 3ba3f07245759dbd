import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { NotificationSettingsSchema, type PushData } from '@family-safety/contract/notifications';
import { SECOND_MS } from '@family-safety/contract/time';
import { ALERT_PUSH_JOB, PUSH_JOB, URGENT_PUSH_JOB } from '../src/features/notifications/enqueue-push';
import type { PushMessage } from '../src/features/notifications/push-sender';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

const TIMEOUT_MS = 20 * SECOND_MS;
const POLL_INTERVAL_MS = 20;
const RETRY_CLOCK_STEP_MS = 5 * SECOND_MS;

type PushType = PushData['type'];

async function waitUntil(description: string, isSatisfied: () => Promise<boolean> | boolean): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isSatisfied())) {
    if (signal.aborted) throw new Error(`Timeout after ${TIMEOUT_MS} ms: expected ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Registers a new token for the user's session, and returns it. */
export async function registerPushToken(user: ApiClient): Promise<string> {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await user.put('/v1/me/push-token', { token });
  return token;
}

export async function disableNotifications(user: ApiClient): Promise<void> {
  const settingNames = Object.keys(NotificationSettingsSchema.entries);
  await user.patch('/v1/me/notification-settings', Object.fromEntries(settingNames.map((name) => [name, false])));
}

/** The accepted messages to `token`, oldest first. */
export function listPushes(server: TestServer, token: string, type?: PushType): PushMessage[] {
  return server.pushSender.sentMessages.filter(({ to, data }) => to === token && (!type || data.type === type));
}

/** Waits for at least `minCount` messages, and returns all of them. */
export async function waitForPushes(
  server: TestServer,
  token: string,
  type: PushType,
  minCount: number,
): Promise<PushMessage[]> {
  await waitUntil(`${minCount} pushes with type=${type}`, () => listPushes(server, token, type).length >= minCount);
  return listPushes(server, token, type);
}

/** Returns the first message of `type` to `token`. */
export async function waitForPush(server: TestServer, token: string, type: PushType): Promise<PushMessage> {
  const [message] = await waitForPushes(server, token, type, 1);
  assert(message);
  return message;
}

/** Waits until every committed push has had its first attempt. */
export function waitForPushJobs(server: TestServer): Promise<void> {
  return waitUntil('no pending push job', async () => {
    const { rowCount } = await server.database.$client.query(
      "SELECT 1 FROM pgboss.job WHERE name = ANY($1) AND state < 'completed'",
      [[URGENT_PUSH_JOB.name, PUSH_JOB.name, ALERT_PUSH_JOB.name]],
    );
    return rowCount === 0;
  });
}

/** Waits until the family's push and mail jobs have finished, and each of its pushes has been accepted. */
export async function waitForNotifications(server: TestServer, familyId: string): Promise<void> {
  await waitForPushJobs(server);
  await waitUntil(`no pending job or delivery with familyId=${familyId}`, async () => {
    const { rowCount } = await server.database.$client.query(
      `SELECT FROM pgboss.job WHERE state < 'completed' AND data ->> 'familyId' = $1
       UNION ALL SELECT FROM push_deliveries WHERE next_attempt_at IS NOT NULL AND family_id::text = $1`,
      [familyId],
    );
    return rowCount === 0;
  });
}

/** Like `waitForPush`, but advances the clock so that failed attempts are retried. */
export async function waitForRetriedPush(server: TestServer, token: string, type: PushType): Promise<PushMessage> {
  await waitUntil(`a retried push with type=${type}`, async () => {
    await server.clock.advance(RETRY_CLOCK_STEP_MS);
    return listPushes(server, token, type).length > 0;
  });
  return waitForPush(server, token, type);
}
