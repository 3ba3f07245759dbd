import { APP_URL_SCHEME, buildAppLink } from '@family-safety/contract/invitation-link';
import { SECOND_MS } from '@family-safety/contract/time';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import appConfig from '../../../app.config';
import { advanceTime } from '../../../test/advance-time';
import { respondWithError } from '../../../test/fake-server';
import { SERVER_URL } from '../../../test/fake-services';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const OTHER_SERVER_URL = 'https://tran.example.org';
const CHECK_DURATION_MS = 5 * SECOND_MS;
const NO_FAMILY_RESPONSES = { 'GET /v1/family': respondWithError('not_found') };

function buildLinkPath(serverUrl = SERVER_URL) {
  return buildAppLink(serverUrl, 'W3HT9A').replace(`${APP_URL_SCHEME}://`, '');
}

test("the server's links use the app's URL scheme", () => {
  expect(appConfig.scheme).toBe(APP_URL_SCHEME);
});

describe('a link to another server', () => {
  function respondSlowly() {
    return new Promise((resolve) => setTimeout(() => resolve({ isReady: true }), CHECK_DURATION_MS));
  }

  function renderLink() {
    const responses = { 'GET /readiness': respondSlowly };
    return renderApp({ isSignedIn: false, url: buildLinkPath(OTHER_SERVER_URL), responses });
  }

  test('names that server and the one that it replaces', async () => {
    await renderApp({ isSignedIn: false });

    act(() => router.navigate(buildLinkPath(OTHER_SERVER_URL)));
    await advanceTime();

    expect(screen.getByText('tran.example.org')).toBeOnTheScreen();
    expect(screen.getByText('Replaces family.example.org')).toBeOnTheScreen();
  });

  test('sends no request before Connect', async () => {
    const { server } = await renderLink();

    expect(server.requests).toEqual([]);
  });

  test('selects that server after Connect', async () => {
    await renderLink();

    await pressButton('Connect');
    await advanceTime(CHECK_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Server: tran.example.org, Change' })).toBeOnTheScreen();
  });

  test('keeps the current server after Cancel during the check', async () => {
    await renderLink();
    await pressButton('Connect');

    await pressButton('Cancel');
    await advanceTime(CHECK_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Server: family.example.org, Change' })).toBeOnTheScreen();
  });

  test('does not prefill the address form', async () => {
    await renderLink();
    await pressButton('Back');

    await pressButton('Server: family.example.org, Change');

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue('family.example.org');
  });
});

test('a link that arrives on the Create form switches it to Join, with the code', async () => {
  await renderApp({ responses: NO_FAMILY_RESPONSES });

  act(() => router.navigate(buildLinkPath()));
  await advanceTime();

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('W3HT9A');
});

test('a member of a family is returned to Home, with the reason', async () => {
  await renderApp({ url: buildLinkPath() });

  expect(screen).toHavePathname('/');
  expect(screen.getByText("You're already in Tran home")).toBeOnTheScreen();
});
