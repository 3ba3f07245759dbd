import type { Device } from '@family-safety/contract/devices';
import type { Family, MemberDetails } from '@family-safety/contract/family';
import { describe, expect } from 'vitest';
import { getCall, startConnectedCall } from '../../../test/call-scenarios';
import { sendText } from '../../../test/chat';
import { listPushes, registerPushToken, waitForPushJobs, waitForRetriedPush } from '../../../test/push';
import { addFamilyMember, createFamilyAdmin } from '../../../test/scenarios';
import { test as serverTest } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import { createTestPhoto } from '../../../test/test-photo';
import type { TestServer } from '../../../test/test-server';
import type { TestUser } from '../../../test/test-user';
import { sendSosMail } from '../sos/sos-mail';

const test = serverTest.extend<{ owner: TestUser; member: TestUser; otherAdmin: TestUser }>({
  owner: ({ family }, provide) => provide(family.admin),
  member: async ({ server, owner }, provide) => provide(await addFamilyMember(server, owner)),
  otherAdmin: async ({ server, owner }, provide) => provide(await addAdmin(server, owner)),
});

function buildMemberPath({ user }: TestUser) {
  return `/v1/family/members/${user.id}`;
}

async function addAdmin(server: TestServer, owner: TestUser) {
  const admin = await addFamilyMember(server, owner, 'Minh');
  await owner.patch(buildMemberPath(admin), { role: 'admin' });
  return admin;
}

async function findDetails(caller: TestUser, { user }: TestUser) {
  const members = await caller.list<MemberDetails>('/v1/family/members');
  return members.find(({ userId }) => userId === user.id);
}

test('an admin renames the family', async ({ owner, otherAdmin }) => {
  await otherAdmin.patch('/v1/family', { name: ' Le home ' });

  expect(await owner.get('/v1/family')).toMatchObject({ name: 'Le home' });
});

describe("the owner's rules", () => {
  test('the owner promotes a member', async ({ owner, member }) => {
    await owner.patch(buildMemberPath(member), { role: 'admin' });

    expect(await member.get('/v1/family')).toMatchObject({ role: 'admin' });
  });

  test('the owner demotes an admin', async ({ owner, otherAdmin }) => {
    await owner.patch(buildMemberPath(otherAdmin), { role: 'member' });

    expect(await otherAdmin.get('/v1/family')).toMatchObject({ role: 'member' });
  });

  test('the owner removes an admin', async ({ owner, otherAdmin }) => {
    expect((await owner.request('DELETE', buildMemberPath(otherAdmin))).status).toBe(204);
  });

  test('the owner cannot become a member', async ({ owner }) => {
    const response = await owner.request('PATCH', buildMemberPath(owner), { role: 'member' });

    expect(response.errorCode).toBe('owner_role_fixed');
  });

  test('another admin removes a member', async ({ otherAdmin, member }) => {
    expect((await otherAdmin.request('DELETE', buildMemberPath(member))).status).toBe(204);
  });

  test('another admin cannot change a role', async ({ otherAdmin, member }) => {
    expect((await otherAdmin.request('PATCH', buildMemberPath(member), { role: 'admin' })).status).toBe(403);
  });

  test('another admin cannot remove an admin', async ({ server, owner, otherAdmin }) => {
    const thirdAdmin = await addAdmin(server, owner);

    expect((await otherAdmin.request('DELETE', buildMemberPath(thirdAdmin))).status).toBe(403);
  });

  test('another admin cannot remove the owner', async ({ owner, otherAdmin }) => {
    expect((await otherAdmin.request('DELETE', buildMemberPath(owner))).status).toBe(403);
  });

  test('another admin cannot delete the family', async ({ otherAdmin }) => {
    expect((await otherAdmin.request('DELETE', '/v1/family')).status).toBe(403);
  });

  test('another admin cannot name a successor', async ({ otherAdmin, member }) => {
    expect((await otherAdmin.request('DELETE', '/v1/me', { successorUserId: member.user.id })).status).toBe(403);
  });
});

describe.for([
  { action: 'leaves', buildPath: buildMemberPath },
  { action: 'deletes the account', buildPath: () => '/v1/me' },
])('an owner who $action', ({ buildPath }) => {
  test('needs a successor', async ({ server, owner }) => {
    await addFamilyMember(server, owner);

    expect((await owner.request('DELETE', buildPath(owner))).errorCode).toBe('successor_required');
  });

  test('makes the successor the owner and an admin', async ({ owner, member }) => {
    await owner.delete(buildPath(owner), { successorUserId: member.user.id });

    expect(await member.get('/v1/family')).toMatchObject({ adminUserId: member.user.id, members: [{ role: 'admin' }] });
  });

  test("cannot name another family's member as the successor", async ({ server, owner }) => {
    const otherOwner = await createFamilyAdmin(server);

    const response = await owner.request('DELETE', buildPath(owner), { successorUserId: otherOwner.user.id });

    expect(response.errorCode).toBe('successor_required');
  });

  test('can delete the family in the same request', async ({ owner, member }) => {
    await owner.delete(buildPath(owner), { deleteFamily: true });

    expect((await member.request('GET', '/v1/family')).status).toBe(404);
  });
});

describe('a removed member', () => {
  test("cannot download the family's media", async ({ family, owner, member }) => {
    const { photoUrl } = await owner.put<Device>(`${family.devicePath}/photo`, await createTestPhoto());
    await member.get(photoUrl!);

    await owner.delete(buildMemberPath(member));

    expect((await member.request('GET', photoUrl!)).status).toBe(404);
  });

  test('has the active call ended', async ({ family, owner, member }) => {
    const callId = await startConnectedCall({ ...family, admin: member });

    await owner.delete(buildMemberPath(member));

    expect(await getCall(family, callId)).toMatchObject({ state: 'ended' });
  });

  test('receives no event after family_updated on a socket that was in a call', async ({ family, owner, member }) => {
    const [ownerSocket, memberSocket] = await Promise.all([owner.openSocket(), member.openSocket()]);
    await startConnectedCall({ ...family, admin: member });

    await owner.delete(buildMemberPath(member));
    await family.watch.reportLocation();
    await sendText(family);
    await pressSos(family);
    await ownerSocket.takeEvent('alert_created');
    memberSocket.sendFrame({ type: 'ping' });
    await memberSocket.takeEvent('pong');

    expect(memberSocket.received.frames.slice(-2)).toEqual([{ type: 'family_updated' }, { type: 'pong' }]);
  });

  test('does not receive a queued push', async ({ server, family, owner, member }) => {
    const [ownerToken, memberToken] = await Promise.all([registerPushToken(owner), registerPushToken(member)]);
    for (const token of [ownerToken, memberToken]) server.pushSender.setFault(token, 'unavailable');
    await pressSos(family);
    await waitForPushJobs(server);

    await owner.delete(buildMemberPath(member));
    for (const token of [ownerToken, memberToken]) server.pushSender.clearFault(token);
    await waitForRetriedPush(server, ownerToken, 'sos');

    expect(listPushes(server, memberToken)).toEqual([]);
  });

  test('does not receive a queued SOS mail', async ({ server, family, owner, member }) => {
    const { id: familyId } = await owner.get<Family>('/v1/family');
    const mail = { familyId, deviceId: family.deviceId, subject: 'Queued SOS', text: '' };
    await pressSos(family);

    await owner.delete(buildMemberPath(member));
    for (const { user } of [owner, member])
      await sendSosMail(server.database, server.mailer, { ...mail, userId: user.id });

    const sosMails = server.mailer.sentMails.filter(({ subject }) => subject === mail.subject);
    expect(sosMails).toMatchObject([{ to: owner.user.authId }]);
  });

  test('cannot join again with the previous invite code', async ({ owner, member }) => {
    const { inviteCode } = await owner.get<Family>('/v1/family');

    await owner.delete(buildMemberPath(member));

    expect((await member.request('POST', '/v1/family/members', { inviteCode })).errorCode).toBe('invite_code_invalid');
  });

  test('is told by e-mail', async ({ server, owner, member }) => {
    await owner.delete(buildMemberPath(member));

    await expect
      .poll(() => server.mailer.sentMails)
      .toContainEqual(
        expect.objectContaining({ to: member.user.authId, subject: expect.stringMatching(/^You were removed/) }),
      );
  });
});

describe('concurrent requests', { repeats: 2 }, () => {
  test('a succession and the removal of the successor leave an owner who is an admin', async ({
    owner,
    otherAdmin,
    member,
  }) => {
    const responses = await Promise.all([
      owner.request('DELETE', '/v1/me', { successorUserId: member.user.id }),
      otherAdmin.request('DELETE', buildMemberPath(member)),
    ]);

    const { adminUserId, members } = await otherAdmin.get<Family>('/v1/family');
    expect(responses.map(({ status }) => status)).toBeOneOf([
      [204, 403],
      [409, 204],
    ]);
    expect(members).toContainEqual(expect.objectContaining({ userId: adminUserId, role: 'admin' }));
  });

  test('of two removals of one member, one succeeds', async ({ owner, otherAdmin, member }) => {
    const responses = await Promise.all(
      [owner, otherAdmin].map((admin) => admin.request('DELETE', buildMemberPath(member))),
    );

    expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual(['not_found']);
  });
});

describe('member details', () => {
  test('a member without a push token cannot receive alerts', async ({ owner, member }) => {
    expect(await findDetails(owner, member)).toMatchObject({ canReceiveAlerts: false });
  });

  test.for([true, false])(
    'with a push token, canReceiveAlerts equals hasNotificationPermission=%s',
    async (hasNotificationPermission, { owner, member }) => {
      await registerPushToken(member);

      await member.patch('/v1/auth/sessions/current', { hasNotificationPermission });

      expect(await findDetails(owner, member)).toMatchObject({ canReceiveAlerts: hasNotificationPermission });
    },
  );

  test("lastActiveAt is the last use of the member's session", async ({ server, owner, member }) => {
    expect(await findDetails(owner, member)).toMatchObject({ lastActiveAt: server.clock.now().toISOString() });
  });

  test('an admin receives the phone aliases', async ({ owner, member }) => {
    await member.patch('/v1/me', { phone: '+84901234567' });

    expect(await findDetails(owner, member)).toHaveProperty('phone', '+84901234567');
  });

  test('a member receives no phone alias', async ({ owner, member }) => {
    await owner.patch('/v1/me', { phone: '+84907654321' });

    expect(await findDetails(member, owner)).not.toHaveProperty('phone');
  });
});
