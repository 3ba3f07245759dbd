import { screen } from '@testing-library/react-native';
import { buildId, buildUser, OTHER_USER_ID } from '../../test/factories';
import { respondWithError, withholdResponse, type FakeServer } from '../../test/fake-server';
import { SERVER_URL } from '../../test/fake-services';
import { renderApp, SESSION_TOKEN } from '../../test/render-app';
import { fillField, pressButton } from '../../test/user-actions';
import { readStoredSession } from './session-storage';

const STORED_SESSION = JSON.stringify({
  serverUrl: 'https://tran.example.org',
  credentials: { token: 'stored-token', userId: buildId(1) },
});

function createStorage(storedValue: string) {
  return {
    getItem: jest.fn().mockResolvedValue(storedValue),
    setItem: jest.fn().mockResolvedValue(undefined),
    deleteItem: jest.fn(),
  };
}

function renderWithStorage(secureStorage: ReturnType<typeof createStorage>) {
  return renderApp({ isSignedIn: false, services: { secureStorage } });
}

function renderWithFailedFirstRead() {
  const secureStorage = createStorage(STORED_SESSION);
  secureStorage.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  return renderWithStorage(secureStorage);
}

async function answerRefetchWith401(server: FakeServer) {
  server.setResponse('GET /v1/family', respondWithError('unauthenticated'));
  await server.emitEvent({ type: 'family_updated' });
}

test('the stored token is sent to the stored server', async () => {
  const { server } = await renderWithStorage(createStorage(STORED_SESSION));

  const [request] = server.getRequests('GET /v1/family');
  expect(request?.url.origin).toBe('https://tran.example.org');
  expect(request?.headers.get('Authorization')).toBe('Bearer stored-token');
});

test.each([
  ['a malformed stored session', '{"serverUrl":'],
  ['a stored session without a server', '{"serverUrl":null,"credentials":null}'],
])('%s leads to sign-in on the default server', async (_description, storedValue) => {
  await renderWithStorage(createStorage(storedValue));

  expect(screen.getByRole('button', { name: 'Server: family.example.org, Change' })).toBeOnTheScreen();
});

test('unreadable storage shows an error and is not overwritten', async () => {
  const { services } = await renderWithFailedFirstRead();

  expect(screen.getByText("We couldn't open your account")).toBeOnTheScreen();
  expect(services.secureStorage.setItem).not.toHaveBeenCalled();
});

test('unreadable storage is reported', async () => {
  const { services } = await renderWithFailedFirstRead();

  expect(services.errorReporter.reportError).toHaveBeenCalledWith(new Error('User interaction is not allowed'));
});

test('Retry restores the session once the storage is readable', async () => {
  await renderWithFailedFirstRead();

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('a return to the foreground restores the session once the storage is readable', async () => {
  const { services } = await renderWithFailedFirstRead();

  await services.foregroundMonitor.setValue(false);
  await services.foregroundMonitor.setValue(true);

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('a 401 signs the user out and keeps the server address', async () => {
  const { server, services } = await renderApp();

  await answerRefetchWith401(server);

  expect(screen).toHavePathname('/sign-in');
  expect(await readStoredSession(services.secureStorage)).toEqual({
    serverUrl: SERVER_URL,
    credentials: null,
    pendingRevocations: [],
  });
});

test("after a 401, the next user does not see the previous user's cached data", async () => {
  const { server, user } = await renderApp({
    url: '/settings',
    responses: {
      'POST /v1/auth/codes': { challengeId: buildId(1) },
      'POST /v1/auth/sessions': { token: 'other-token', user: buildUser({ id: OTHER_USER_ID }) },
    },
  });
  await answerRefetchWith401(server);
  server.setResponse('GET /v1/family', withholdResponse);
  server.setResponse('GET /v1/me', withholdResponse);

  await fillField('E-mail or phone number', 'minh@example.org');
  await pressButton('Send code');
  await fillField('6-digit code', '123456');
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByRole('progressbar', { name: 'Loading your profile' })).toBeOnTheScreen();
  expect(screen.queryByText('linh@example.org')).toBeNull();
});

test('an unreachable server does not sign the user out', async () => {
  const { services } = await renderApp({ isServerReachable: false });

  expect(screen).toHavePathname('/');
  expect(await readStoredSession(services.secureStorage)).toMatchObject({ credentials: { token: SESSION_TOKEN } });
});
