import type { Family } from '@family-safety/contract/family';
import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import PgBoss from 'pg-boss';
import { describe, expect } from 'vitest';
import { startActiveCall } from '../../../test/call-scenarios';
import { listMessages, sendText } from '../../../test/chat';
import { createMarkedFamily } from '../../../test/marked-family';
import { registerPushToken, waitForRetriedPush } from '../../../test/push';
import { postReward } from '../../../test/rewards';
import {
  findStoredMediaIds,
  findTablesContaining,
  listFamilyTables,
  runNextRetention,
} from '../../../test/scan-storage';
import { addFamilyMember, createFamilyAdmin, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import type { TestServer } from '../../../test/test-server';
import { signIn } from '../../../test/test-user';
import { createFamily } from '../family/family.service';
import { buildMediaUrl } from '../media/media-url';
import { PUSH_JOB } from '../notifications/enqueue-push';

/** Stores a job in `pgboss.job` and one in `pgboss.archive`. Only a job that has not succeeded is stored. */
async function storeUnsuccessfulJobs({ database }: TestServer, data: object) {
  const boss = new PgBoss({ db: { executeSql: (text, values) => database.$client.query(text, values) } });
  const archivedJobId = await boss.sendAfter(PUSH_JOB.name, data, {}, '1 day');
  // pg-boss archives by PostgreSQL's clock, so the job is backdated.
  await database.$client.query(
    "UPDATE pgboss.job SET state = 'failed', completed_on = now() - interval '1 day' WHERE id = $1",
    [archivedJobId],
  );
  await boss.archive();
  await boss.sendAfter(PUSH_JOB.name, data, {}, '1 day');
}

describe('family deletion', () => {
  test('a marked family has rows in every table that stores family data', async ({ server }) => {
    const { familyMarkers } = await createMarkedFamily(server);

    const tableNames = await findTablesContaining(server, familyMarkers);

    expect(tableNames).toEqual(expect.arrayContaining(await listFamilyTables(server)));
  });

  test('only the history contains a marker of the deleted family, or the IMEI of its offline watch', async ({
    server,
  }) => {
    const { admin, watch, familyMarkers } = await createMarkedFamily(server);
    watch.client.disconnect();

    await admin.delete('/v1/family');

    expect(await findTablesContaining(server, [...familyMarkers, watch.imei])).toEqual(
      [
        'calls',
        'device_histories',
        'health_days',
        'location_points',
        'media_files',
        'messages',
        'photos',
        'reward_entries',
      ].map((tableName) => `public.${tableName}`),
    );
  });

  test('no table contains a marker of the deleted family after the next retention run', async ({ server }) => {
    const { admin, familyMarkers } = await createMarkedFamily(server);

    await admin.delete('/v1/family');
    await runNextRetention(server);

    expect(await findTablesContaining(server, familyMarkers)).toEqual([]);
  });

  test("the family's queued and archived jobs are deleted", async ({ server, family }) => {
    await storeUnsuccessfulJobs(server, { deviceId: family.deviceId });
    expect(await findTablesContaining(server, [family.deviceId])).toEqual(
      expect.arrayContaining(['pgboss.job', 'pgboss.archive']),
    );

    await family.admin.delete('/v1/family');

    expect(await findTablesContaining(server, [family.deviceId])).toEqual(['public.device_histories']);
  });

  test("the next retention run deletes the family's files", async ({ server }) => {
    const { admin, mediaIds } = await createMarkedFamily(server);

    await admin.delete('/v1/family');
    await runNextRetention(server);

    expect(await findStoredMediaIds(server, mediaIds)).toEqual([]);
    expect(await findTablesContaining(server, mediaIds)).toEqual([]);
  });

  test('another family keeps its rows', async ({ server, family }) => {
    const { familyMarkers } = await createMarkedFamily(server);
    const expectedTableNames = await findTablesContaining(server, familyMarkers);

    await family.admin.delete('/v1/family');
    await server.retention.runTasks();

    expect(await findTablesContaining(server, familyMarkers)).toEqual(expectedTableNames);
  });

  test('another family keeps its files', async ({ server, family }) => {
    const { mediaIds } = await createMarkedFamily(server);

    await family.admin.delete('/v1/family');
    await runNextRetention(server);

    expect(mediaIds).not.toEqual([]);
    expect(await findStoredMediaIds(server, mediaIds)).toEqual(mediaIds);
  });

  test('the other members are told by e-mail', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);

    await family.admin.delete('/v1/family');

    await expect
      .poll(() => server.mailer.sentMails)
      .toContainEqual(
        expect.objectContaining({ to: member.user.authId, subject: expect.stringMatching(/^Your family was deleted/) }),
      );
  });
});

describe("a deleted family's connected watch", () => {
  async function deleteFamily({ admin, watch }: FamilyWithWatch) {
    await admin.delete('/v1/family');
    return watch.takeEvent('authenticated');
  }

  test('reconnects as unbound', async ({ family }) => {
    expect(await deleteFamily(family)).toMatchObject({ isBound: false });
  });

  test('restores no marker of the family', async ({ server }) => {
    const family = await createMarkedFamily(server);
    await deleteFamily(family);
    await server.retention.runTasks();

    await family.watch.reportLocation();

    expect(await findTablesContaining(server, family.familyMarkers)).toEqual([]);
  });

  test('has its IMEI in its claim only', async ({ server, family }) => {
    await deleteFamily(family);

    await family.watch.reportLocation();

    expect(await findTablesContaining(server, [family.watch.imei])).toEqual(['public.imei_claims']);
  });

  test('loses its claim when it disconnects', async ({ server, family }) => {
    await deleteFamily(family);

    family.watch.client.disconnect();

    await expect.poll(() => findTablesContaining(server, [family.watch.imei])).toEqual([]);
  });
});

describe("before retention has deleted a removed watch's history", () => {
  test('its files cannot be downloaded', async ({ server }) => {
    const { admin, devicePath, mediaIds } = await createMarkedFamily(server);

    await admin.delete(devicePath);

    const responses = await Promise.all(mediaIds.map((mediaId) => admin.fetch('GET', buildMediaUrl(mediaId))));
    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([404]));
  });

  test('a member who was in a call with it can delete the account', async ({ family }) => {
    await startActiveCall(family);
    await family.admin.delete(family.devicePath);

    expect((await family.admin.request('DELETE', '/v1/me')).status).toBe(204);
  });
});

describe('account deletion', () => {
  test("the user's token is refused at once", async ({ server }) => {
    const user = await signIn(server);

    await user.delete('/v1/me');

    expect((await user.request('GET', '/v1/me')).status).toBe(401);
  });

  test('the phone number is free at once', async ({ server }) => {
    const [user, otherUser] = [await signIn(server), await signIn(server)];
    const phone = '+84912345670';
    await user.patch('/v1/me', { phone });

    await user.delete('/v1/me');

    expect(await otherUser.patch('/v1/me', { phone })).toMatchObject({ phone });
  });

  test('a request that was authenticated before the deletion creates no family', async ({ server }) => {
    const user = await signIn(server);
    await user.delete('/v1/me');

    const result = createFamily(server.database, { userId: user.user.id, name: 'Tran home', now: server.clock.now() });

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test("the family's apps are told when the user's messages have been erased", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    await sendText(family, 'From Grandma', member);
    const socket = await family.admin.openSocket();
    await member.delete('/v1/me');
    await socket.takeEvent('family_updated');

    await server.clock.advance(SECOND_MS);

    expect(await socket.takeEvent('family_updated')).toMatchObject({ hasErasedContent: true });
  });

  test('no table contains a marker of the deleted account after a second', async ({ server }) => {
    const { member, memberMarkers } = await createMarkedFamily(server);

    await member.delete('/v1/me');
    await server.clock.advance(SECOND_MS);

    expect(await findTablesContaining(server, memberMarkers)).toEqual([]);
  });

  test("the next retention run deletes the user's voice clips and no other file", async ({ server }) => {
    const { member, mediaIds, memberMediaIds } = await createMarkedFamily(server);

    await member.delete('/v1/me');
    await runNextRetention(server);

    const expectedMediaIds = mediaIds.filter((mediaId) => !memberMediaIds.includes(mediaId));
    expect(memberMediaIds).toHaveLength(1);
    expect(await findStoredMediaIds(server, mediaIds)).toEqual(expectedMediaIds);
  });

  test("a former member's messages are deleted, and the others' are kept", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    await sendText(family, 'From Grandma', member);
    await sendText(family, 'From Linh');
    await member.delete(`/v1/family/members/${member.user.id}`);

    await member.delete('/v1/me');
    await server.clock.advance(SECOND_MS);

    expect(await listMessages(family)).toMatchObject([{ body: 'From Linh' }]);
  });

  test("the child keeps the user's points, without sender or note", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    await postReward(family, { points: 5, note: 'Well done' }, member);

    await member.delete('/v1/me');
    await server.clock.advance(SECOND_MS);

    expect(await family.admin.list(`${family.devicePath}/rewards`)).toMatchObject([
      { points: 5, fromUserId: null, note: null },
    ]);
  });

  test("the family's queued jobs are kept", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    const { id: familyId } = await member.get<Family>('/v1/family');
    await storeUnsuccessfulJobs(server, { familyId, deviceId: family.deviceId });

    await member.delete('/v1/me');

    expect(await findTablesContaining(server, [family.deviceId])).toContain('pgboss.job');
  });

  test("another member's failed SOS push is still retried", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    const adminToken = await registerPushToken(family.admin);
    server.pushSender.setFault(adminToken, 'unavailable');
    const alert = await pressSos(family);

    await member.delete('/v1/me');
    server.pushSender.clearFault(adminToken);

    expect(await waitForRetriedPush(server, adminToken, 'sos')).toMatchObject({ data: { alertId: alert.id } });
  });

  test("the socket of the user's other phone is closed", async ({ server }) => {
    const firstPhone = await signIn(server);
    const secondPhone = await signIn(server, firstPhone.user.authId);
    const socket = await secondPhone.openSocket();

    await firstPhone.delete('/v1/me');

    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  test('the same e-mail address then signs in to an account without a family', async ({ server }) => {
    const admin = await createFamilyAdmin(server);

    await admin.delete('/v1/me');
    const newUser = await signIn(server, admin.user.authId);

    expect((await newUser.request('GET', '/v1/family')).status).toBe(404);
  });

  test("a sole member's family is deleted with the account", async ({ server, family }) => {
    const { id: familyId } = await family.admin.get<Family>('/v1/family');

    await family.admin.delete('/v1/me');
    await runNextRetention(server);

    expect(await findTablesContaining(server, [familyId, family.deviceId])).toEqual([]);
  });

  test('a sole member who names a departed successor keeps the family', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);
    await member.delete('/v1/me');

    const response = await family.admin.request('DELETE', '/v1/me', { successorUserId: member.user.id });

    expect(response.errorCode).toBe('successor_required');
  });
});
