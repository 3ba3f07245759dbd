import { buildFamily } from '../../../test/factories';
import { parseInvitation, resolveInvitation } from './resolve-invitation';

const SERVER_URL = 'https://family.example.org';
const OTHER_SERVER_URL = 'https://other.example.org';
const INVITATION = { serverUrl: SERVER_URL, inviteCode: 'K7M4QX' };
const SIGNED_OUT = { serverUrl: SERVER_URL, isSignedIn: false, family: undefined };
const WITHOUT_FAMILY = { serverUrl: SERVER_URL, isSignedIn: true, family: null };
const WITH_FAMILY = { ...WITHOUT_FAMILY, family: buildFamily() };

test("a link's server and code are normalized", () => {
  expect(parseInvitation({ server: `${SERVER_URL}/`, code: 'k7m4qx' }, false)).toEqual(INVITATION);
});

test.each([
  { code: 'K7M4QX' },
  { server: 'http://family.example.org' },
  { server: [SERVER_URL, OTHER_SERVER_URL] },
  { server: SERVER_URL, code: 'K7M' },
])('the link parameters %j are invalid', (linkParams) => {
  expect(parseInvitation(linkParams, false)).toBeNull();
});

test('a host with a look-alike letter is invalid', () => {
  expect(parseInvitation({ server: 'https://f\u0430mily.example.org' }, false)).toBeNull();
});

test.each([
  ['a signed-out user', '/sign-in', SIGNED_OUT],
  ['a user without a server', '/sign-in/confirm-server', { ...SIGNED_OUT, serverUrl: null }],
  ['a user without a family', '/family-setup', WITHOUT_FAMILY],
])('%s takes the invitation to %s', (_description, expectedPath, account) => {
  expect(resolveInvitation(INVITATION, account)).toEqual({ path: expectedPath, invitation: INVITATION });
});

test.each([
  ["That link doesn't work", null, WITH_FAMILY],
  ['That link is for another server', INVITATION, { ...WITH_FAMILY, serverUrl: OTHER_SERVER_URL }],
  ["You're already in Tran home", INVITATION, WITH_FAMILY],
])('a link is refused with "%s"', (expectedTitle, invitation, account) => {
  expect(resolveInvitation(invitation, account)).toEqual({
    path: '/',
    refusal: expect.objectContaining({ title: expectedTitle }),
  });
});

test('a link without a code opens Home for a member', () => {
  expect(resolveInvitation({ serverUrl: SERVER_URL }, WITH_FAMILY)).toEqual({ path: '/' });
});
