import { MAX_MEMBERS_PER_FAMILY } from '@family-safety/contract/family';
import { MINUTE_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildFamily, buildId, buildInstant, buildUser } from '../../../test/factories';
import { respondWithError, withholdResponse, type FakeResponse } from '../../../test/fake-server';
import { renderApp, SESSION_TOKEN } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { readStoredSession } from '../../store/session-storage';
import { REVOCATION_RETRY_INTERVAL_MS } from '../auth/use-pending-revocations';

const RENEW_ROUTE = 'POST /v1/family/invite-code';
const REVOKE_ROUTE = 'DELETE /v1/auth/sessions/current';

function renderSettings(responses: Record<string, FakeResponse> = {}) {
  return renderApp({ url: '/settings', responses });
}

function renderInvite(responses: Record<string, FakeResponse> = {}) {
  return renderApp({ url: '/settings/invite', responses });
}

async function signOutWhileUnreachable() {
  const app = await renderApp({ url: '/settings', isServerReachable: false, responses: { [REVOKE_ROUTE]: null } });
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  return app;
}

describe('states', () => {
  test('a skeleton is shown while the profile loads', async () => {
    await renderSettings({ 'GET /v1/me': withholdResponse });

    expect(screen.getByRole('progressbar', { name: 'Loading your profile' })).toBeOnTheScreen();
  });

  test('Retry loads the settings after an error', async () => {
    const { server } = await renderSettings({ 'GET /v1/me': respondWithError('internal_error') });
    server.setResponse('GET /v1/me', buildUser());

    await pressButton('Retry');

    expect(screen.getByText('linh@example.org')).toBeOnTheScreen();
  });

  test('cached settings stay visible offline', async () => {
    const { services } = await renderSettings();

    await services.networkMonitor.setValue(false);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Grandma')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  test('a saved name appears in Settings', async () => {
    const { server } = await renderSettings({ 'PATCH /v1/me': buildUser({ displayName: 'Mum' }) });
    await pressButton('Linh, linh@example.org');

    await fillField('Your name', ' Mum ');
    await pressButton('Save');

    expect(server.getRequests('PATCH /v1/me')).toMatchObject([{ body: { displayName: 'Mum' } }]);
    expect(screen.getByRole('button', { name: 'Mum, linh@example.org' })).toBeOnTheScreen();
  });

  test('leaving with an unsaved name asks for confirmation', async () => {
    await renderSettings();
    await pressButton('Linh, linh@example.org');
    await fillField('Your name', 'Mum');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('phone alias', () => {
  test("a national number is saved with the country code of the phone's region", async () => {
    const { server } = await renderSettings({ 'PATCH /v1/me': buildUser({ phone: '+84901234567' }) });
    await pressButton(/^Phone number/);

    await fillField('Your number', '090 123 4567');
    await pressButton('Save');

    expect(server.getRequests('PATCH /v1/me')).toMatchObject([{ body: { phone: '+84901234567' } }]);
    expect(screen.getByRole('button', { name: /^Phone number, \+84 90/ })).toBeOnTheScreen();
  });

  test("a change to another account's number is explained", async () => {
    await renderSettings({
      'GET /v1/me': buildUser({ phone: '+84901234567' }),
      'PATCH /v1/me': respondWithError('phone_in_use'),
    });
    await pressButton(/^Phone number/);

    await fillField('Your number', '0907654321');
    await pressButton('Save');

    expect(screen.getByText('Another account already signs in with this number.')).toBeOnTheScreen();
  });

  test('a number is removed after one confirmation, even with an unsaved edit', async () => {
    const { server } = await renderSettings({
      'GET /v1/me': buildUser({ phone: '+84901234567' }),
      'PATCH /v1/me': buildUser({ phone: null }),
    });
    await pressButton(/^Phone number/);
    await fillField('Your number', '');

    await pressButton('Remove number');
    await pressButton('Remove');

    expect(server.getRequests('PATCH /v1/me')).toMatchObject([{ body: { phone: null } }]);
    expect(screen.getByText('Add one to sign in with it')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('each member is listed with a role', async () => {
    await renderSettings();

    for (const expectedText of ['Linh (you)', 'Owner and admin', 'Grandma', 'Member']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  test('a toast announces a new member and opens Settings', async () => {
    const { server } = await renderApp();

    await server.emitEvent({ type: 'member_joined', userId: buildId(1), displayName: 'Minh' });
    await pressButton('Minh joined your family');

    expect(screen).toHavePathname('/settings');
  });
});

describe('invite code', () => {
  test('a member sees no control to invite or rename', async () => {
    await renderSettings({ 'GET /v1/family': buildFamily({ role: 'member' }) });

    expect(screen.getByText('Grandma')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Invite|Rename/ })).toEqual([]);
  });

  test('Share sends the server, the code and its expiry', async () => {
    const { services } = await renderInvite();

    await pressButton('Share');

    expect(services.externalApps.shareText).toHaveBeenCalledWith(
      'Join Tran home in the Family Safety Tracker app.\nServer: family.example.org\nInvite code: K7M4QX\nThe code expires on 13 Jan at 10:24.',
    );
  });

  test('a share sheet that fails to open is reported', async () => {
    const { services } = await renderInvite();
    services.externalApps.shareText.mockRejectedValue(new Error('No share target'));

    await pressButton('Share');

    expect(screen.getByText("We couldn't open sharing")).toBeOnTheScreen();
  });

  test('the code is replaced by a notice when it expires', async () => {
    await renderInvite({ 'GET /v1/family': buildFamily({ inviteExpiresAt: buildInstant(MINUTE_MS) }) });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Your invite code has expired')).toBeOnTheScreen();
    expect(screen.queryByText('K7M4QX')).toBeNull();
  });

  test('an expired code is renewed without confirmation', async () => {
    await renderInvite({
      'GET /v1/family': buildFamily({ inviteExpiresAt: buildInstant(-MINUTE_MS) }),
      [RENEW_ROUTE]: buildFamily({ inviteCode: 'W3HT9A' }),
    });

    await pressButton('Renew');

    expect(screen.getByText('W3HT9A')).toBeOnTheScreen();
  });

  test('a valid code is renewed after confirmation', async () => {
    await renderInvite({ [RENEW_ROUTE]: buildFamily({ inviteCode: 'W3HT9A' }) });

    await pressButton('Renew');
    await pressButton('Renew code');

    expect(screen.getByText('W3HT9A')).toBeOnTheScreen();
  });

  test('a failed renewal is explained', async () => {
    await renderInvite({ [RENEW_ROUTE]: respondWithError('internal_error') });

    await pressButton('Renew');
    await pressButton('Renew code');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);
  });

  test('a full family shows the limit instead of the code', async () => {
    const members = Array.from({ length: MAX_MEMBERS_PER_FAMILY }, (_, memberIndex) => ({
      userId: buildId(memberIndex),
      displayName: `Cousin ${memberIndex}`,
      role: 'member' as const,
      joinedAt: buildInstant(),
    }));

    await renderInvite({ 'GET /v1/family': buildFamily({ members }) });

    expect(screen.getByText(/^20 of 20 people/)).toBeOnTheScreen();
    expect(screen.queryByText('K7M4QX')).toBeNull();
  });
});

describe('session', () => {
  test('the server address is shown', async () => {
    await renderSettings();

    expect(screen.getByText('family.example.org')).toBeOnTheScreen();
  });

  test('sign-out revokes the session on the server', async () => {
    const { server } = await renderSettings({ [REVOKE_ROUTE]: null });

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    expect(server.getRequests(REVOKE_ROUTE)[0]?.headers.get('Authorization')).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('sign-out deletes the stored token while the server is unreachable', async () => {
    const { services } = await signOutWhileUnreachable();

    expect(await readStoredSession(services.secureStorage)).toMatchObject({ credentials: null });
    expect(screen).toHavePathname('/sign-in');
  });

  test('an offline sign-out is revoked once, when the server is reachable', async () => {
    const { server } = await signOutWhileUnreachable();

    server.isReachable = true;
    await advanceTime(REVOCATION_RETRY_INTERVAL_MS);
    await advanceTime(REVOCATION_RETRY_INTERVAL_MS);

    expect(server.getRequests(REVOKE_ROUTE)).toHaveLength(1);
  });

  test('an offline sign-out is revoked after a restart', async () => {
    const { server, restartApp } = await signOutWhileUnreachable();

    server.isReachable = true;
    await restartApp();

    expect(server.getRequests(REVOKE_ROUTE)[0]?.headers.get('Authorization')).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('a failed write to secure storage is shown', async () => {
    const { services } = await renderSettings();
    services.secureStorage.setItem = () => Promise.reject(new Error('Keystore unavailable'));

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    expect(screen.getByText("We couldn't save that on this phone")).toBeOnTheScreen();
  });

  test('another phone is signed out after confirmation', async () => {
    const times = { createdAt: buildInstant(), lastUsedAt: buildInstant() };
    const currentSession = { id: buildId(1), phoneName: 'Pixel 8', isCurrent: true, ...times };
    const otherSession = { id: buildId(2), phoneName: 'iPhone', isCurrent: false, ...times };
    const { server } = await renderApp({
      url: '/settings/sessions',
      responses: {
        'GET /v1/auth/sessions': { items: [currentSession, otherSession] },
        [`DELETE /v1/auth/sessions/${otherSession.id}`]: null,
      },
    });

    await pressButton(/^Sign out iPhone/);
    await pressButton('Sign out that phone');

    expect(server.getRequests(`DELETE /v1/auth/sessions/${otherSession.id}`)).toHaveLength(1);
  });

  test('"Stay signed in" keeps the session', async () => {
    const { server } = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(server.getRequests(REVOKE_ROUTE)).toEqual([]);
    expect(screen).toHavePathname('/settings');
  });
});

test("the privacy notice opens on the family's server", async () => {
  const { services } = await renderApp({ url: '/settings/privacy' });

  await pressButton(/^Full privacy notice/);

  expect(services.externalApps.openWebPage).toHaveBeenCalledWith('https://family.example.org/privacy');
});
