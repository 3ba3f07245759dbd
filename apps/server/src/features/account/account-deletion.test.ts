import type { Family } from '@family-safety/contract/family';
import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { describe, expect } from 'vitest';
import { listMessages, sendText } from '../../../test/chat';
import { createMarkedFamily } from '../../../test/marked-family';
import { registerPushToken, waitForRetriedPush } from '../../../test/push';
import { postReward } from '../../../test/rewards';
import { findStoredMediaIds, findTablesContaining, runNextRetention } from '../../../test/scan-storage';
import { addFamilyMember, createFamilyAdmin } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import { signIn } from '../../../test/test-user';
import { storeUnsuccessfulJobs } from '../../../test/unsuccessful-jobs';
import { createFamily } from '../family/family.service';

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
