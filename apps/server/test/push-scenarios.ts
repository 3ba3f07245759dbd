import { randomUUID } from 'node:crypto';
import type { Family } from '@family-safety/contract/family';
import type { PushData } from '@family-safety/contract/notifications';
import { MINUTE_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { runTransaction } from '../src/database/database';
import { enqueuePush, type FamilyPush } from '../src/features/notifications/enqueue-push';
import { pushDeliveries } from '../src/features/notifications/notifications.tables';
import { waitForPushJobs } from './push';
import type { FamilyWithWatch } from './scenarios';
import type { TestServer } from './test-server';

/** The pushes of one family concern the same alert and watch. */
export async function buildPushes(
  { admin, deviceId }: FamilyWithWatch,
  types: PushData['type'][],
  exceptUserId?: string,
): Promise<FamilyPush[]> {
  const { id: familyId } = await admin.get<Family>('/v1/family');
  const ids = { deviceId, alertId: familyId, callId: randomUUID() };
  return types.map((type) => ({ familyId, exceptUserId, title: 'Title', body: 'Body', data: { type, ...ids } }));
}

/** Resolves after the first attempts of the pushes. */
export async function sendPushes(
  server: TestServer,
  family: FamilyWithWatch,
  types: PushData['type'][],
  exceptUserId?: string,
): Promise<void> {
  const pushes = await buildPushes(family, types, exceptUserId);
  await runTransaction(server.database, async (transaction) => {
    for (const push of pushes) await enqueuePush(transaction, server.jobs, push);
  });
  await waitForPushJobs(server);
}

/** Advances the clock until the family has no delivery that awaits a retry or a receipt. */
export async function settleDeliveries(server: TestServer, { deviceId }: FamilyWithWatch): Promise<void> {
  async function advanceAndCountDeliveries() {
    await server.clock.advance(MINUTE_MS);
    return server.database.$count(pushDeliveries, eq(pushDeliveries.deviceId, deviceId));
  }
  await expect.poll(advanceAndCountDeliveries).toBe(0);
}
