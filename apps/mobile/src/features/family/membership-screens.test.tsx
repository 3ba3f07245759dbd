import { screen } from '@testing-library/react-native';
import {
  buildDevice,
  buildFamily,
  buildId,
  buildInstant,
  DEVICE_ID,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/factories';
import { createFakePushNotifications } from '../../../test/fake-push-notifications';
import { respondWithError, withholdResponse, type FakeResponse, type FakeServer } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { buildContact } from '../../../test/watch-settings-factory';

const MEMBER_URL = `/settings/members/${OTHER_USER_ID}`;
const MEMBER_PATH = `/v1/family/members/${OTHER_USER_ID}`;
const CONTACT = buildContact({ name: 'Hoa' });
const DELETE_CONTACT_ROUTE = `DELETE /v1/devices/${DEVICE_ID}/contacts/${CONTACT.id}`;

/** Grandma cannot receive alerts, and has the phone number of `CONTACT`. */
function renderScreen(url: string, responses: Record<string, FakeResponse> = {}) {
  const details = {
    ...buildFamily().members[1],
    canReceiveAlerts: false,
    lastActiveAt: buildInstant(),
    phone: CONTACT.phone,
  };
  return renderApp({
    url,
    responses: {
      'GET /v1/family/members': { items: [details] },
      'GET /v1/devices/*/contacts': { items: [CONTACT] },
      'DELETE /v1/family/members/*': null,
      [DELETE_CONTACT_ROUTE]: null,
      ...responses,
    },
  });
}

async function removeCurrentUser(server: FakeServer) {
  server.setResponse('GET /v1/family', respondWithError('not_found'));
  await server.emitEvent({ type: 'family_updated' });
}

async function removeOtherMember(server: FakeServer) {
  server.setResponse('GET /v1/family', buildFamily({ members: buildFamily().members.slice(0, 1) }));
  await server.emitEvent({ type: 'family_updated' });
}

describe('members', () => {
  test('Settings marks a member who cannot receive alerts', async () => {
    await renderScreen('/settings');

    expect(screen.getByRole('button', { name: 'Grandma, Member, alerts off' })).toBeOnTheScreen();
  });

  test('a phone whose notifications are blocked reports it', async () => {
    const pushNotifications = createFakePushNotifications({ permission: 'blocked' });

    const { server } = await renderApp({ services: { pushNotifications } });

    expect(server.getRequests('PATCH /v1/auth/sessions/current')).toMatchObject([
      { body: { hasNotificationPermission: false } },
    ]);
  });

  test('the owner promotes a member after confirmation', async () => {
    const { server } = await renderScreen(MEMBER_URL, { [`PATCH ${MEMBER_PATH}`]: buildFamily() });

    await pressButton('Make admin');
    await pressButton('Change role');

    expect(server.getRequests(`PATCH ${MEMBER_PATH}`)).toMatchObject([{ body: { role: 'admin' } }]);
  });

  test('an admin sees no control to change or remove the owner', async () => {
    const members = buildFamily().members.map((member) => ({ ...member, role: 'admin' as const }));

    await renderScreen(MEMBER_URL, { 'GET /v1/family': buildFamily({ adminUserId: OTHER_USER_ID, members }) });

    expect(screen.getByText('Owner and admin')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Change|Remove/ })).toEqual([]);
  });

  test('a new family name appears in Settings', async () => {
    await renderScreen('/settings', { 'PATCH /v1/family': buildFamily({ name: 'Le home' }) });
    await pressButton('Rename family');

    await fillField('Family name', 'Le home');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Le home' })).toBeOnTheScreen();
  });
});

describe('removing a member', () => {
  test("also deletes the watch contact with the member's number", async () => {
    const { server } = await renderScreen(`${MEMBER_URL}/remove`);

    await pressButton('Remove now');

    const deletions = server.requests.map(({ route }) => route).filter((route) => route.startsWith('DELETE'));
    expect(deletions).toEqual([`DELETE ${MEMBER_PATH}`, DELETE_CONTACT_ROUTE]);
  });

  test('keeps a contact that was deselected', async () => {
    const { server, user } = await renderScreen(`${MEMBER_URL}/remove`);

    await user.press(screen.getByRole('switch', { name: "Remove Hoa from Mai's watch" }));
    await pressButton('Remove now');

    expect(screen.getByText('Grandma was removed')).toBeOnTheScreen();
    expect(server.getRequests(DELETE_CONTACT_ROUTE)).toEqual([]);
  });

  test('reports a contact that could not be deleted', async () => {
    await renderScreen(`${MEMBER_URL}/remove`, { [DELETE_CONTACT_ROUTE]: respondWithError('internal_error') });

    await pressButton('Remove now');

    expect(screen.getByText("Hoa is still a contact on Mai's watch")).toBeOnTheScreen();
  });
});

describe('the end of a membership', () => {
  test("a removed member leaves the family's screens, and is told", async () => {
    const { server } = await renderApp();

    await removeCurrentUser(server);

    expect(screen).toHavePathname('/family-setup');
    expect(screen.getByText("You're no longer in Tran home")).toBeOnTheScreen();
  });

  test("a removed member's next family shows nothing of the previous one", async () => {
    const { server } = await renderScreen('/', { 'POST /v1/family': buildFamily({ name: 'Le home' }) });
    await removeCurrentUser(server);
    server.setResponse('GET /v1/devices', withholdResponse);

    await fillField('Family name', 'Le home');
    await pressButton('Create family');

    expect(screen.getByRole('heading', { name: 'Le home' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/Mai/)).toEqual([]);
  });

  test("after a change of family on another phone, Home shows only the new family's watches", async () => {
    const { server } = await renderApp();
    server.setResponse('GET /v1/family', buildFamily({ id: buildId(9), name: 'Le home' }));
    server.setResponse('GET /v1/devices', { items: [buildDevice({ id: buildId(8), childName: 'Bao' })] });

    await server.emitEvent({ type: 'family_updated' });

    expect(screen.queryAllByText(/Bao/)).not.toHaveLength(0);
    expect(screen.queryAllByText(/Mai/)).toHaveLength(0);
  });

  test('the owner cannot leave before choosing a successor', async () => {
    await renderScreen('/settings/leave-family');

    expect(screen.getByRole('button', { name: 'Leave this family' })).toBeDisabled();
  });

  test('the owner leaves with the chosen successor', async () => {
    const { server, user } = await renderScreen('/settings/leave-family');

    await user.press(screen.getByRole('radio', { name: /^Grandma/ }));
    await pressButton('Leave this family');
    await pressButton('Leave now');

    expect(server.getRequests(`DELETE /v1/family/members/${USER_ID}`)).toMatchObject([
      { body: { successorUserId: OTHER_USER_ID } },
    ]);
    expect(screen).toHavePathname('/family-setup');
  });

  test("the successor's departure during the confirmation does not delete the family", async () => {
    const { server, user } = await renderScreen('/settings/leave-family');
    await user.press(screen.getByRole('radio', { name: /^Grandma/ }));
    await pressButton('Leave this family');

    await removeOtherMember(server);
    await pressButton('Leave now');

    expect(server.getRequests(`DELETE /v1/family/members/${USER_ID}`)[0]?.body).toEqual({
      successorUserId: OTHER_USER_ID,
    });
  });

  test('deleting the family warns of an offline watch that would keep its contacts', async () => {
    const device = buildDevice({ protocol: 'setracker', online: false });

    await renderScreen('/settings/delete-family', { 'GET /v1/devices': { items: [device] } });

    expect(screen.getByText(/^It will keep your contacts/)).toBeOnTheScreen();
  });

  test('deleting the family opens Create or Join', async () => {
    await renderScreen('/settings/delete-family', { 'DELETE /v1/family': null });

    await pressButton('Delete this family');
    await pressButton('Delete for good');

    expect(screen).toHavePathname('/family-setup');
  });
});

describe('deleting the account', () => {
  test('a failure is explained and keeps the session', async () => {
    await renderScreen('/settings/delete-account', {
      'GET /v1/family': buildFamily({ role: 'member' }),
      'DELETE /v1/me': respondWithError('internal_error'),
    });

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);
    expect(screen).toHavePathname('/settings/delete-account');
  });

  test('offers the export if the family is deleted too', async () => {
    const family = buildFamily({ members: buildFamily().members.slice(0, 1) });

    await renderScreen('/settings/delete-account', { 'GET /v1/family': family });

    expect(screen.getByRole('button', { name: /^Export family data/ })).toBeOnTheScreen();
  });

  test('works without a family', async () => {
    await renderScreen('/', { 'GET /v1/family': respondWithError('not_found'), 'DELETE /v1/me': null });

    await pressButton('Your account');
    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen).toHavePathname('/sign-in');
  });
});
