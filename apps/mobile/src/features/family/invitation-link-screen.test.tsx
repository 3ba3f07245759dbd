import { APP_URL_SCHEME, buildAppLink } from '@family-safety/contract/invitation-link';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import appConfig from '../../../app.config';
import { advanceTime } from '../../../test/advance-time';
import { respondWithError } from '../../../test/fake-server';
import { SERVER_URL } from '../../../test/fake-services';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const NO_FAMILY_RESPONSES = { 'GET /v1/family': respondWithError('not_found') };

function buildLinkPath(serverUrl = SERVER_URL) {
  return buildAppLink(serverUrl, 'W3HT9A').replace(`${APP_URL_SCHEME}://`, '');
}

test("the server's links use the app's URL scheme", () => {
  expect(appConfig.scheme).toBe(APP_URL_SCHEME);
});

test("a link's server is prefilled, and gets no request before Connect", async () => {
  const { server } = await renderApp({ isSignedIn: false, url: buildLinkPath('https://tran.example.org') });

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('tran.example.org');
  expect(server.requests).toEqual([]);
});

test("going back from a link's server keeps the current one", async () => {
  await renderApp({ isSignedIn: false, url: buildLinkPath('https://tran.example.org') });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Server: family.example.org, Change' })).toBeOnTheScreen();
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
