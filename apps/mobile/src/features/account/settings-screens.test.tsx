import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildFamily, buildId, buildUser } from '../../../test/factories';
import { deferResponse, respondWithError, withholdResponse, type FakeResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

function renderSettings(responses: Record<string, FakeResponse> = {}) {
  return renderApp({ url: '/settings', responses });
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

  async function saveNameDuringRefetch() {
    const { server } = await renderSettings({ 'PATCH /v1/me': buildUser({ displayName: 'Mum' }) });
    const sendResponse = deferResponse(server, 'GET /v1/me');
    await server.emitEvent({ type: 'authenticated' });
    await pressButton('Linh, linh@example.org');
    await fillField('Your name', 'Mum');
    await pressButton('Save');
    return sendResponse;
  }

  test('a response that predates a saved name does not revert it', async () => {
    const sendResponse = await saveNameDuringRefetch();

    await sendResponse(buildUser());

    expect(screen.getByRole('button', { name: 'Mum, linh@example.org' })).toBeOnTheScreen();
  });

  test('the profile is fetched again after an ignored response', async () => {
    const sendResponse = await saveNameDuringRefetch();
    await sendResponse(buildUser());

    await sendResponse(buildUser({ displayName: 'Mẹ' }));

    expect(screen.getByRole('button', { name: 'Mẹ, linh@example.org' })).toBeOnTheScreen();
  });

  test('a save that completes after the user has left does not navigate', async () => {
    const respondSlowly = () => new Promise((resolve) => setTimeout(() => resolve(buildUser()), 5 * SECOND_MS));
    await renderSettings({ 'PATCH /v1/me': respondSlowly });
    await pressButton('Linh, linh@example.org');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Credits');

    await advanceTime(5 * SECOND_MS);

    expect(screen).toHavePathname('/settings/credits');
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

  test('a member sees no control to invite or rename', async () => {
    await renderSettings({ 'GET /v1/family': buildFamily({ role: 'member' }) });

    expect(screen.getByText('Grandma')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Invite|Rename/ })).toEqual([]);
  });

  test('a toast announces a new member and opens Settings', async () => {
    const { server } = await renderApp();

    await server.emitEvent({ type: 'member_joined', userId: buildId(1), displayName: 'Minh' });
    await pressButton('Minh joined your family');

    expect(screen).toHavePathname('/settings');
  });
});

test('the server address is shown', async () => {
  await renderSettings();

  expect(screen.getByText('family.example.org')).toBeOnTheScreen();
});

test("the privacy notice opens on the family's server", async () => {
  const { services } = await renderApp({ url: '/settings/privacy' });

  await pressButton(/^Full privacy notice/);

  expect(services.externalApps.openWebPage).toHaveBeenCalledWith('https://family.example.org/privacy');
});
