import type { Family } from '@family-safety/contract/family';
import { HOUR_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { addFamilyMember, createFamilyAdmin } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { signIn, type TestUser } from '../../../test/test-user';
import { generateInviteCode } from './invites.service';

async function createInvite(server: TestServer) {
  const admin = await createFamilyAdmin(server);
  const family = await admin.get<Family>('/v1/family');
  return { admin, inviteCode: family.inviteCode! };
}

function joinFamily(user: TestUser, inviteCode: string) {
  return user.request<Family>('POST', '/v1/family/members', { inviteCode });
}

test('a new user has no family', async ({ server }) => {
  const parent = await signIn(server);

  expect((await parent.request('GET', '/v1/family')).status).toBe(404);
});

test("the creator is the family's owner and admin", async ({ server }) => {
  const parent = await signIn(server);

  const family = await parent.post('/v1/family', { name: ' Tran home ' });

  expect(family).toMatchObject({ name: 'Tran home', adminUserId: parent.user.id, role: 'admin' });
});

test('of two concurrent requests by one user to create a family, one succeeds', async ({ server }) => {
  const parent = await signIn(server);

  const responses = await Promise.all(
    ['First', 'Second'].map((name) => parent.request('POST', '/v1/family', { name })),
  );

  expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual(['already_in_family']);
});

test('an invite code works in lower case and with spaces', async ({ server }) => {
  const { inviteCode } = await createInvite(server);

  const response = await joinFamily(
    await signIn(server),
    ` ${inviteCode.slice(0, 3)} ${inviteCode.slice(3)}`.toLowerCase(),
  );

  expect(response.body).toMatchObject({ name: 'Tran home', role: 'member' });
});

test('invite codes contain no look-alike characters', () => {
  const inviteCodes = Array.from({ length: 1000 }, generateInviteCode);

  expect(inviteCodes.join('')).not.toMatch(/[0O1ILBSZ]/);
});

test('a member of one family cannot join another', async ({ server }) => {
  const { inviteCode } = await createInvite(server);

  const response = await joinFamily(await createFamilyAdmin(server), inviteCode);

  expect(response.errorCode).toBe('already_in_family');
});

test('a member does not receive the invite code', async ({ server }) => {
  const member = await addFamilyMember(server, await createFamilyAdmin(server));

  expect(await member.get('/v1/family')).not.toHaveProperty('inviteCode');
});

test('an invite code is valid until its 48 hours have passed', async ({ server }) => {
  const { inviteCode } = await createInvite(server);

  await server.clock.advance(48 * HOUR_MS - 1);

  expect((await joinFamily(await signIn(server), inviteCode)).errorCode).toBeUndefined();
});

test('an invite code expires after 48 hours', async ({ server }) => {
  const { inviteCode } = await createInvite(server);

  await server.clock.advance(48 * HOUR_MS);

  expect((await joinFamily(await signIn(server), inviteCode)).errorCode).toBe('invite_code_invalid');
});

test('renewing the invite code invalidates the previous one', async ({ server }) => {
  const { admin, inviteCode } = await createInvite(server);

  await admin.post('/v1/family/invite-code');

  expect((await joinFamily(await signIn(server), inviteCode)).errorCode).toBe('invite_code_invalid');
});

test('after 10 incorrect invite codes the correct one is refused', async ({ server }) => {
  const { inviteCode } = await createInvite(server);
  const parent = await signIn(server);

  await Promise.all(Array.from({ length: 10 }, () => joinFamily(parent, '000000')));

  expect((await joinFamily(parent, inviteCode)).errorCode).toBe('invite_attempts_exhausted');
});

test('concurrent joins stop at 20 members', async ({ server }) => {
  const { inviteCode } = await createInvite(server);
  const users = await Promise.all(Array.from({ length: 20 }, () => signIn(server)));

  const responses = await Promise.all(users.map((user) => joinFamily(user, inviteCode)));

  expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual(['member_limit_reached']);
});

test("a join is announced on the members' sockets", async ({ server }) => {
  const admin = await createFamilyAdmin(server);
  const socket = await admin.openSocket();

  await addFamilyMember(server, admin, 'Grandma');

  expect(await socket.takeEvent('member_joined')).toMatchObject({ displayName: 'Grandma' });
});

test('a join is announced to the members by e-mail', async ({ server }) => {
  const admin = await createFamilyAdmin(server);

  await addFamilyMember(server, admin, 'Grandma');

  await expect
    .poll(() => server.mailer.sentMails)
    .toContainEqual(expect.objectContaining({ to: admin.user.authId, subject: 'Grandma joined Tran home' }));
});

test("a socket opened before joining receives the family's events", async ({ server, family }) => {
  const parent = await signIn(server);
  const socket = await parent.openSocket();
  await joinFamily(parent, (await family.admin.get<Family>('/v1/family')).inviteCode!);

  await family.watch.reportLocation();

  expect(await socket.takeEvent('device_updated')).toMatchObject({ device: { id: family.deviceId } });
});
