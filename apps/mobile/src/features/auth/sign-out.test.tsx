import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildId, buildInstant, buildUser, USER_ID } from '../../../test/factories';
import { PUSH_TOKEN } from '../../../test/fake-push-notifications';
import type { FakeResponse } from '../../../test/fake-server';
import { renderApp, SESSION_TOKEN } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { readStoredSession, writeStoredSession } from '../../store/session-storage';
import { PENDING_SIGN_OUT_DELAY_MS } from './pending-sign-out-banner';
import { REVOCATION_RETRY_INTERVAL_MS } from './use-pending-revocations';

const REVOKE_ROUTE = 'DELETE /v1/auth/sessions/current';
const PENDING_NOTICE = /^Your sign-out hasn't reached the server/;

function renderSettings(responses: Record<string, FakeResponse> = {}) {
  return renderApp({ url: '/settings', responses });
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
}

async function signOutWhileUnreachable() {
  const app = await renderApp({ url: '/settings', isServerReachable: false, responses: { [REVOKE_ROUTE]: null } });
  await signOut();
  return app;
}

test('sign-out revokes the session on the server', async () => {
  const { server } = await renderSettings({ [REVOKE_ROUTE]: null });

  await signOut();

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

test("an offline sign-out invalidates the phone's push token", async () => {
  const { services } = await signOutWhileUnreachable();

  expect(services.pushNotifications.unregister).toHaveBeenCalled();
});

async function signOutInAirplaneMode() {
  const app = await renderApp({ url: '/settings', isServerReachable: false });
  await app.services.networkMonitor.setValue(false);
  app.services.pushNotifications.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await signOut();
  return app;
}

test('a failed invalidation of the push token is repeated when the network returns', async () => {
  const { services } = await signOutInAirplaneMode();

  await services.networkMonitor.setValue(true);

  expect(services.pushNotifications.unregister).toHaveBeenCalledTimes(2);
});

test('the invalidation of the push token is repeated only until it succeeds', async () => {
  const { services } = await signOutInAirplaneMode();

  await advanceTime(3 * REVOCATION_RETRY_INTERVAL_MS);

  expect(services.pushNotifications.unregister).toHaveBeenCalledTimes(2);
});

test('an offline sign-out schedules the background task', async () => {
  const { services } = await signOutWhileUnreachable();

  expect(services.revocationTask.isScheduled()).toBe(true);
});

test('a restart does not cancel the background task of a pending revocation', async () => {
  const { services, restartApp } = await signOutWhileUnreachable();
  const cancel = jest.spyOn(services.revocationTask, 'cancel');

  await restartApp();

  expect(cancel).not.toHaveBeenCalled();
});

test('a confirmed revocation cancels the background task', async () => {
  const { server, services } = await signOutWhileUnreachable();

  server.isReachable = true;
  await advanceTime(REVOCATION_RETRY_INTERVAL_MS);

  expect(services.revocationTask.isScheduled()).toBe(false);
});

test("a pending revocation does not invalidate the next session's push token", async () => {
  const { services, restartApp } = await signOutWhileUnreachable();
  const storedSession = await readStoredSession(services.secureStorage);
  await writeStoredSession(services.secureStorage, {
    ...storedSession,
    credentials: { token: 'next', userId: USER_ID },
  });
  services.pushNotifications.unregister.mockClear();

  await restartApp();

  expect(services.pushNotifications.unregister).not.toHaveBeenCalled();
});

test('a sign-in after an offline sign-out registers the push token for the new session', async () => {
  const { server } = await signOutWhileUnreachable();
  server.isReachable = true;
  server.setResponse('POST /v1/auth/codes', { challengeId: buildId(1) });
  server.setResponse('POST /v1/auth/sessions', { token: 'next', user: buildUser() });

  await fillField('E-mail or phone number', 'linh@example.org');
  await pressButton('Send code');
  await fillField('6-digit code', '123456');

  const registration = server.getRequests('PUT /v1/me/push-token').at(-1);
  expect(registration?.body).toEqual({ token: PUSH_TOKEN });
  expect(registration?.headers.get('Authorization')).toBe('Bearer next');
});

test('an offline phone warns that notifications may continue', async () => {
  const { services } = await renderSettings();
  await services.networkMonitor.setValue(false);

  await pressButton('Sign out');

  expect(screen.getByText(/notifications may still arrive/)).toBeOnTheScreen();
});

test('the confirmation says that an unsent message is deleted', async () => {
  const { services, user } = await renderApp({ url: '/chat' });
  await services.networkMonitor.setValue(false);
  await fillField('Message', 'Hello');
  await pressButton('Send');
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await pressButton('Sign out');

  expect(screen.getByText(/haven't been sent yet are deleted/)).toBeOnTheScreen();
});

test('the sign-in screen shows a notice until the server confirms the sign-out', async () => {
  const { server } = await signOutWhileUnreachable();
  await advanceTime(PENDING_SIGN_OUT_DELAY_MS);
  expect(screen.getByText(PENDING_NOTICE)).toBeOnTheScreen();

  server.isReachable = true;
  await advanceTime(REVOCATION_RETRY_INTERVAL_MS);

  expect(screen.queryByText(PENDING_NOTICE)).toBeNull();
});

test('a failed write to secure storage is shown', async () => {
  const { services } = await renderSettings();
  services.secureStorage.setItem = () => Promise.reject(new Error('Keystore unavailable'));

  await signOut();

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
