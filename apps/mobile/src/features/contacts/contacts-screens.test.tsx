import type { Contact } from '@family-safety/contract/contacts';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildId, DEVICE_ID } from '../../../test/factories';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { buildContact, buildWatchSettings, SETTINGS_ROUTE } from '../../../test/watch-settings-factory';

const CREATE_ROUTE = 'POST /v1/devices/*/contacts';
const UPDATE_ROUTE = `PATCH /v1/devices/*/contacts/${buildContact().id}`;
const DELETE_ROUTE = `DELETE /v1/devices/*/contacts/${buildContact().id}`;

function buildContacts(contactCount: number, fields: Partial<Contact> = {}) {
  return Array.from({ length: contactCount }, (_, index) =>
    buildContact({ id: buildId(100 + index), name: `Contact ${index}`, ...fields }),
  );
}

function openContacts(contacts: Contact[], responses?: RenderAppOptions['responses']) {
  return renderApp({
    url: `/devices/${DEVICE_ID}/contacts`,
    responses: { [SETTINGS_ROUTE]: buildWatchSettings({ contacts }), ...responses },
  });
}

test('a new contact is sent with its national number in E.164 format', async () => {
  const { server } = await openContacts(buildContacts(1), { [CREATE_ROUTE]: buildContact() });
  await pressButton('Add a contact');

  await fillField('Name', 'Hoa');
  await fillField('Phone number', '090 123-4567');
  await pressButton('Suggestion, Aunt');
  await pressButton('Save contact');

  expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([
    { id: expect.any(String), name: 'Hoa', phone: '+84901234567', relation: 'Aunt', isSos: false },
  ]);
});

test("a watch's first contact starts as an SOS contact", async () => {
  await openContacts([]);

  await pressButton('Add a contact');

  expect(screen.getByRole('switch', { name: 'SOS contact' })).toBeChecked();
});

test('a new contact keeps its id when it is corrected after a failed save', async () => {
  const { server } = await openContacts([], { [CREATE_ROUTE]: respondWithError('internal_error') });
  await pressButton('Add a contact');
  await fillField('Name', 'Hoa');
  await fillField('Phone number', '090 123 4567');
  await pressButton('Save contact');
  const { id } = server.getRequests(CREATE_ROUTE)[0]?.body as Contact;

  await fillField('Name', 'Hoa Tran');
  await pressButton('Save contact');

  expect(server.getRequests(CREATE_ROUTE)[1]?.body).toMatchObject({ id, name: 'Hoa Tran' });
});

test('an incomplete number is refused under its field', async () => {
  await openContacts([buildContact()]);
  await pressButton(/^Hoa/);

  await fillField('Phone number', '090');
  await pressButton('Save contact');

  expect(screen.getByText(/^Enter a full phone number/)).toBeOnTheScreen();
});

test('a saved edit is listed before the refetch has answered', async () => {
  const { server } = await openContacts([buildContact()], { [UPDATE_ROUTE]: buildContact({ relation: 'Carer' }) });
  await pressButton(/^Hoa/);
  server.setResponse(SETTINGS_ROUTE, withholdResponse);

  await fillField('Relation (optional)', 'Carer');
  await pressButton('Save contact');

  expect(screen.getByText(/^Carer · \+84 90/)).toBeOnTheScreen();
});

test('marking a fourth SOS contact is refused', async () => {
  const { user } = await openContacts([...buildContacts(3, { isSos: true }), buildContact()]);
  await pressButton(/^Hoa/);

  await user.press(screen.getByRole('switch', { name: 'SOS contact' }));
  await advanceTime();

  expect(screen.getByText('Up to 3 SOS contacts')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'SOS contact' })).not.toBeChecked();
});

test("the server's refusal of an SOS contact is shown in the editor", async () => {
  const { user } = await openContacts([buildContact()], {
    [UPDATE_ROUTE]: respondWithError('sos_contact_limit_reached'),
  });
  await pressButton(/^Hoa/);

  await user.press(screen.getByRole('switch', { name: 'SOS contact' }));
  await pressButton('Save contact');

  expect(screen.getByText('Up to 3 SOS contacts')).toBeOnTheScreen();
});

test('deleting an edited contact returns to the list without asking about the edit', async () => {
  const { server } = await openContacts([buildContact()], { [DELETE_ROUTE]: null });
  await pressButton(/^Hoa/);
  await fillField('Name', 'Hoa Tran');
  server.setResponse(SETTINGS_ROUTE, withholdResponse);

  await pressButton('Delete contact');
  await pressButton('Delete');

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('deleting a contact that is already deleted returns to the list', async () => {
  const { server } = await openContacts([buildContact()], { [DELETE_ROUTE]: respondWithError('not_found') });
  await pressButton(/^Hoa/);
  server.setResponse(SETTINGS_ROUTE, buildWatchSettings());

  await pressButton('Delete contact');
  await pressButton('Delete');

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('at 20 contacts, the reason replaces the Add button', async () => {
  await openContacts(buildContacts(20));

  expect(screen.getByText(/up to 20 contacts/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a contact' })).not.toBeOnTheScreen();
});

test('a watch with a caller allow list warns that other callers are rejected', async () => {
  const device = buildDevice({ protocol: 'setracker' });

  await openContacts([buildContact()], { 'GET /v1/devices': { items: [device] } });

  expect(screen.getByText(/may reject calls from anyone not listed here/)).toBeOnTheScreen();
});

test('a member sees the contacts without any control', async () => {
  const contacts = [buildContact(), ...buildContacts(2, { isSos: true })];
  await openContacts(contacts, { 'GET /v1/family': buildFamily({ role: 'member' }) });

  expect(screen.getByText('Hoa')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Hoa|Add|Change/ })).not.toBeOnTheScreen();
});

describe('the order of the SOS contacts', () => {
  const MOVE_ROUTE = `POST /v1/devices/*/contacts/${buildId(102)}/move-to-front`;

  async function selectLastContactAsFirst() {
    await pressButton('Change who is first');
    fireEvent.press(screen.getByRole('radio', { name: /^Contact 2/ }));
    await pressButton('Save');
  }

  test('starts with the selected contact before the refetch has answered', async () => {
    const { server } = await openContacts(buildContacts(3, { isSos: true }), { [MOVE_ROUTE]: null });
    server.setResponse(SETTINGS_ROUTE, withholdResponse);

    await selectLastContactAsFirst();

    expect(screen.getAllByText(/^Contact \d/)[0]).toHaveTextContent('Contact 2');
  });

  test('is not sent if it is unchanged', async () => {
    const { server } = await openContacts(buildContacts(3, { isSos: true }));
    await pressButton('Change who is first');

    await pressButton('Save');

    expect(server.getRequests('POST /v1/devices/*/contacts/*/move-to-front')).toEqual([]);
  });

  test.each([
    { selectedIndex: 9, expectedWarningCount: 0 },
    { selectedIndex: 10, expectedWarningCount: 1 },
  ])(
    'warns of a contact that no longer fits: selectedIndex=$selectedIndex, maxContacts=10',
    async ({ selectedIndex, expectedWarningCount }) => {
      const contacts = buildContacts(11).map((contact, index) => ({
        ...contact,
        isSos: [0, selectedIndex].includes(index),
      }));
      await openContacts(contacts, { 'GET /v1/devices': { items: [buildDevice({ protocol: 'setracker' })] } });
      await pressButton('Change who is first');

      fireEvent.press(screen.getByRole('radio', { checked: false }));

      expect(screen.queryAllByText(/Contact 9 will no longer fit/)).toHaveLength(expectedWarningCount);
    },
  );

  test('keeps the selection after a failed save', async () => {
    await openContacts(buildContacts(3, { isSos: true }), { [MOVE_ROUTE]: respondWithError('internal_error') });

    await selectLastContactAsFirst();

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Contact 2/ })).toBeChecked();
  });
});
