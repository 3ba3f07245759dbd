import { SIGN_IN_CODE_LIFETIME_MS } from '@family-safety/contract/auth';
import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildId, buildUser, USER_ID } from '../../../test/factories';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { SERVER_URL } from '../../../test/fake-services';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { readStoredSession } from '../../store/session-storage';

const CHALLENGE_ID = buildId(1);
const CODES_ROUTE = 'POST /v1/auth/codes';
const SESSIONS_ROUTE = 'POST /v1/auth/sessions';

function renderSignIn({ responses, ...options }: RenderAppOptions = {}) {
  return renderApp({
    isSignedIn: false,
    responses: {
      [CODES_ROUTE]: { challengeId: CHALLENGE_ID },
      [SESSIONS_ROUTE]: { token: 'new-token', user: buildUser() },
      'GET /readiness': { isReady: true },
      ...responses,
    },
    ...options,
  });
}

async function requestCode(identifier = 'linh@example.org') {
  await fillField('E-mail or phone number', identifier);
  await pressButton('Send code');
}

async function renderCodeScreen(options?: RenderAppOptions) {
  const app = await renderSignIn(options);
  await requestCode();
  return app;
}

async function changeServer(address: string) {
  await pressButton(/^Server: .*Change$/);
  await fillField('Server address', address);
  await pressButton('Connect');
}

describe('identifier', () => {
  test.each([
    [' Linh@Example.org ', 'linh@example.org'],
    ['090 123 4567', '+84901234567'],
  ])('"%s" is sent as %s', async (text, expectedIdentifier) => {
    const { server } = await renderSignIn();

    await requestCode(text);

    expect(server.getRequests(CODES_ROUTE)).toMatchObject([{ body: { identifier: expectedIdentifier } }]);
  });

  test('an incomplete address is rejected without a request', async () => {
    const { server } = await renderSignIn();

    await requestCode('linh@example');

    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['mail_unavailable', /^We couldn't send the e-mail/],
    ['sign_in_code_limit_reached', /^You've asked for 5 codes/],
  ] as const)('%s is explained beside the typed address', async (errorCode, expectedText) => {
    await renderSignIn({ responses: { [CODES_ROUTE]: respondWithError(errorCode) } });

    await requestCode('linh@example.org');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('linh@example.org')).toBeOnTheScreen();
  });

  test('"Send code" is busy during the request', async () => {
    await renderSignIn({ responses: { [CODES_ROUTE]: withholdResponse } });

    await requestCode();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  });

  test('a phone without a network shows "Offline"', async () => {
    const { services } = await renderSignIn();

    await services.networkMonitor.setValue(false);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
  });

  test.each([
    ['reuses an unexpired code', 0, 1],
    ['replaces an expired code', SIGN_IN_CODE_LIFETIME_MS, 2],
  ])('submitting the same identifier again %s', async (_rule, elapsedMs, expectedRequestCount) => {
    const { server } = await renderCodeScreen();
    await pressButton('Back');
    await advanceTime(elapsedMs);

    await pressButton('Send code');

    expect(screen).toHavePathname('/sign-in/code');
    expect(server.getRequests(CODES_ROUTE)).toHaveLength(expectedRequestCount);
  });
});

describe('code', () => {
  test('the URL contains neither the identifier nor the challenge', async () => {
    await renderCodeScreen();

    expect(screen).toHavePathnameWithParams('/sign-in/code');
  });

  test('a link to the code screen leads to the first screen', async () => {
    await renderSignIn({ url: '/sign-in/code' });

    expect(screen).toHavePathname('/sign-in');
  });

  test("for a phone number, the screen says that the code goes to the account's e-mail", async () => {
    await renderSignIn();

    await requestCode('0901234567');

    expect(screen.getByText(/we sent a code to that account's e-mail address/)).toBeOnTheScreen();
  });

  test('a new user who typed a phone number is led back to the first screen', async () => {
    await renderSignIn();
    await requestCode('0901234567');

    await pressButton(/Use your e-mail address$/);

    expect(screen).toHavePathname('/sign-in');
  });

  test('the sixth digit submits the code', async () => {
    const { server, user } = await renderCodeScreen({ responses: { [SESSIONS_ROUTE]: withholdResponse } });

    await user.type(screen.getByLabelText('6-digit code'), '123456');
    await advanceTime();

    expect(server.getRequests(SESSIONS_ROUTE)).toMatchObject([{ body: { challengeId: CHALLENGE_ID, code: '123456' } }]);
  });

  test('a pasted "123 456" signs in', async () => {
    await renderCodeScreen();

    await fillField('6-digit code', '123 456');

    expect(screen).toHavePathname('/');
  });

  test('the new session is stored', async () => {
    const { services } = await renderCodeScreen();

    await fillField('6-digit code', '123456');

    expect(await readStoredSession(services.secureStorage)).toMatchObject({
      serverUrl: SERVER_URL,
      credentials: { token: 'new-token', userId: USER_ID },
    });
  });

  test.each([
    ['sign_in_code_incorrect', /^That code isn't right/],
    ['sign_in_code_expired', /^That code has expired/],
    ['sign_in_attempts_exhausted', /^That was too many wrong tries/],
    ['sign_in_locked', /^Sign-in is paused/],
  ] as const)('%s is explained', async (errorCode, expectedText) => {
    await renderCodeScreen({ responses: { [SESSIONS_ROUTE]: respondWithError(errorCode) } });

    await fillField('6-digit code', '123456');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an incorrect code is cleared', async () => {
    await renderCodeScreen({ responses: { [SESSIONS_ROUTE]: respondWithError('sign_in_code_incorrect') } });

    await fillField('6-digit code', '123456');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('a code that did not reach the server can be submitted again without retyping', async () => {
    const { server } = await renderCodeScreen();
    server.isReachable = false;
    await fillField('6-digit code', '123456');
    server.isReachable = true;

    await pressButton('Sign in');

    expect(screen).toHavePathname('/');
  });

  test('a new code cannot be requested during the 30-second cooldown', async () => {
    await renderCodeScreen();

    await advanceTime(29 * SECOND_MS);

    expect(screen.getByText('You can ask for a new code in 0:01')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('after a resend, the code is checked against the new challenge', async () => {
    const { server } = await renderCodeScreen();
    server.setResponse(CODES_ROUTE, { challengeId: buildId(2) });
    await advanceTime(30 * SECOND_MS);

    await pressButton('Send a new code');
    await fillField('6-digit code', '123456');

    expect(server.getRequests(SESSIONS_ROUTE)).toMatchObject([{ body: { challengeId: buildId(2) } }]);
  });

  test('a rejected resend is explained', async () => {
    const { server } = await renderCodeScreen();
    server.setResponse(CODES_ROUTE, respondWithError('sign_in_code_limit_reached'));
    await advanceTime(30 * SECOND_MS);

    await pressButton('Send a new code');

    expect(screen.getByRole('alert')).toHaveTextContent(/^You've asked for 5 codes/);
  });
});

describe('server address', () => {
  test('without a default server, the address is required first', async () => {
    await renderSignIn({ services: { defaultServerUrl: null } });

    expect(screen.getByRole('button', { name: 'Enter server address' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
  });

  test('sign-in uses the new server', async () => {
    const { server } = await renderSignIn();

    await changeServer(' tran.example.org/ ');
    await requestCode();

    expect(server.requests.map(({ url }) => url.href)).toEqual([
      'https://tran.example.org/readiness',
      'https://tran.example.org/v1/auth/codes',
    ]);
  });

  test("the previous server's challenge is not reused", async () => {
    const { server } = await renderCodeScreen();
    await pressButton('Back');

    await changeServer('tran.example.org');
    await requestCode();

    expect(server.getRequests(CODES_ROUTE)).toHaveLength(2);
  });

  test("the previous server's late session is dropped", async () => {
    const session = { token: 'late-token', user: buildUser() };
    const respondSlowly = () => new Promise((resolve) => setTimeout(() => resolve(session), 10 * SECOND_MS));
    const { services } = await renderCodeScreen({ responses: { [SESSIONS_ROUTE]: respondSlowly } });
    await fillField('6-digit code', '123456');
    await pressButton('Back');

    await changeServer('tran.example.org');
    await advanceTime(10 * SECOND_MS);

    expect(await readStoredSession(services.secureStorage)).toMatchObject({ credentials: null });
  });

  test('a release build rejects http:// without a request', async () => {
    const { server } = await renderSignIn({ services: { isCleartextAllowed: false } });

    await changeServer('http://tran.example.org');

    expect(screen.getByText(/^Use an https:\/\/ address/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['a web page', () => new Response('<html></html>'), /^This isn't a Family Safety Tracker server/],
    ['other JSON', { status: 'ok' }, /^This isn't a Family Safety Tracker server/],
    ['status 503', () => Response.json({ isReady: false }, { status: 503 }), /^We can't reach this server/],
  ])('an address that answers with %s is not saved', async (_description, response, expectedText) => {
    const { services } = await renderSignIn({ responses: { 'GET /readiness': response } });

    await changeServer('tran.example.org');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(await readStoredSession(services.secureStorage)).toBeNull();
  });
});
