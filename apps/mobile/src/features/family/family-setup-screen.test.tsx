import { screen } from '@testing-library/react-native';
import { buildFamily, buildUser } from '../../../test/factories';
import { deferResponse, respondWithError, withholdResponse, type FakeResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

function renderFamilySetup(responses: Record<string, FakeResponse> = {}) {
  return renderApp({
    responses: {
      'GET /v1/family': respondWithError('not_found'),
      'POST /v1/family': buildFamily(),
      'POST /v1/family/members': buildFamily({ role: 'member' }),
      'PATCH /v1/me': buildUser({ displayName: 'Mum' }),
      ...responses,
    },
  });
}

async function renderJoinForm(responses?: Record<string, FakeResponse>) {
  const app = await renderFamilySetup(responses);
  await app.user.press(screen.getByRole('tab', { name: 'Join' }));
  return app;
}

test("the name is prefilled from the user's profile", async () => {
  await renderFamilySetup({ 'GET /v1/me': buildUser({ displayName: 'Minh' }) });

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Minh');
});

test('creating a family leads to Home', async () => {
  const { server } = await renderFamilySetup();

  await fillField('Family name', ' Tran  home ');
  await pressButton('Create family');

  expect(server.getRequests('POST /v1/family')).toMatchObject([{ body: { name: 'Tran home' } }]);
  expect(screen).toHavePathname('/');
});

test('a 404 that predates the new family does not end the membership', async () => {
  const { server } = await renderFamilySetup();
  const sendResponse = deferResponse(server, 'GET /v1/family');
  await server.emitEvent({ type: 'authenticated' });
  await fillField('Family name', 'Tran home');
  await pressButton('Create family');

  await sendResponse(respondWithError('not_found')());

  expect(screen.queryByText(/^You're no longer in/)).toBeNull();
  expect(screen).toHavePathname('/');
});

test.each([
  [0, 'Enter a name'],
  [41, 'Use at most 40 characters'],
])('a family name of %i characters is rejected', async (nameLength, expectedText) => {
  await renderFamilySetup();

  await fillField('Family name', 'a'.repeat(nameLength));
  await pressButton('Create family');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed request is explained beside the typed name', async () => {
  const { server } = await renderFamilySetup();
  server.isReachable = false;

  await fillField('Family name', 'Tran home');
  await pressButton('Create family');

  expect(screen.getByText(/^We can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('Tran home');
});

test('an invite code in lower case with a space joins the family', async () => {
  const { server } = await renderJoinForm();

  await fillField('Invite code', 'k7m 4qx');
  await pressButton('Join family');

  expect(server.getRequests('POST /v1/family/members')).toMatchObject([{ body: { inviteCode: 'K7M4QX' } }]);
  expect(screen).toHavePathname('/');
});

test('a changed name is saved before joining', async () => {
  const { server } = await renderJoinForm();

  await fillField('Your name', 'Mum');
  await fillField('Invite code', 'K7M4QX');
  await pressButton('Join family');

  const formRoutes = ['PATCH /v1/me', 'POST /v1/family/members'];
  expect(server.requests.filter(({ route }) => formRoutes.includes(route))).toMatchObject([
    { route: 'PATCH /v1/me', body: { displayName: 'Mum' } },
    { route: 'POST /v1/family/members' },
  ]);
});

test('an unknown invite code is explained', async () => {
  await renderJoinForm({ 'POST /v1/family/members': respondWithError('invite_code_invalid') });

  await fillField('Invite code', 'K7M4QX');
  await pressButton('Join family');

  expect(screen.getByText(/^That code isn't right, or it has expired/)).toBeOnTheScreen();
});

test('switching between Create and Join keeps the typed text', async () => {
  const { user } = await renderFamilySetup();
  await fillField('Family name', 'Tran home');

  await user.press(screen.getByRole('tab', { name: 'Join' }));
  await user.press(screen.getByRole('tab', { name: 'Create' }));

  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('Tran home');
});

test('a skeleton is shown while the profile loads', async () => {
  await renderFamilySetup({ 'GET /v1/me': withholdResponse });

  expect(screen.getByRole('progressbar', { name: 'Loading your account' })).toBeOnTheScreen();
});

test('Retry shows the form after the profile failed to load', async () => {
  const { server } = await renderFamilySetup({ 'GET /v1/me': respondWithError('internal_error') });
  server.setResponse('GET /v1/me', buildUser());

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Create family' })).toBeOnTheScreen();
});

test('a user without a family can sign out', async () => {
  await renderFamilySetup();

  await pressButton('Your account');
  await pressButton('Sign out, linh@example.org');
  await pressButton('Sign out of this phone');

  expect(screen).toHavePathname('/sign-in');
});
