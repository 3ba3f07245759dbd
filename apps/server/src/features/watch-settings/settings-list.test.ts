import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { bindWatch, createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { addSettingsItem, getSettings, SETTINGS_ITEM_INPUTS, takeCurrentSettings } from '../../../test/watch-settings';

function runConcurrently<Result>(callCount: number, operation: () => Promise<Result>) {
  return Promise.all(Array.from({ length: callCount }, operation));
}

describe.for([
  { listPath: 'contacts', update: { relation: 'Aunt' }, maxCount: 20, errorCode: 'contact_limit_reached' },
  { listPath: 'alarms', update: { enabled: false }, maxCount: 5, errorCode: 'alarm_limit_reached' },
  { listPath: 'quiet-blocks', update: { end: '06:00' }, maxCount: 4, errorCode: 'quiet_block_limit_reached' },
] as const)('$listPath', ({ listPath, update, maxCount, errorCode }) => {
  const input = SETTINGS_ITEM_INPUTS[listPath];
  const getListUrl = ({ devicePath }: FamilyWithWatch) => `${devicePath}/${listPath}`;

  test('POST answers 201 with the new item', async ({ family }) => {
    const { status, body } = await family.admin.request('POST', getListUrl(family), input);

    expect(status).toBe(201);
    expect(body).toEqual({ id: expect.any(String), deviceId: family.deviceId, ...input });
  });

  test('a second POST with the same id replaces the item', async ({ family }) => {
    const item = await addSettingsItem(family, listPath, { id: randomUUID() });

    await addSettingsItem(family, listPath, { id: item.id, ...update });

    expect(await family.admin.list(getListUrl(family))).toEqual([{ ...item, ...update }]);
  });

  test("a POST with the id of another family's item leaves that item unchanged", async ({ server, family }) => {
    const item = await addSettingsItem(family, listPath);

    await addSettingsItem(await createFamilyWithWatch(server), listPath, { id: item.id, ...update });

    expect(await family.admin.list(getListUrl(family))).toEqual([item]);
  });

  test('PATCH changes only the given fields of the given item', async ({ family }) => {
    const firstItem = await addSettingsItem(family, listPath);
    const secondItem = await addSettingsItem(family, listPath);

    await family.admin.patch(`${getListUrl(family)}/${firstItem.id}`, update);

    expect(await family.admin.list(getListUrl(family))).toEqual([{ ...firstItem, ...update }, secondItem]);
  });

  test('DELETE removes only the given item', async ({ family }) => {
    const firstItem = await addSettingsItem(family, listPath);
    const secondItem = await addSettingsItem(family, listPath);

    await family.admin.delete(`${getListUrl(family)}/${firstItem.id}`);

    expect(await family.admin.list(getListUrl(family))).toEqual([secondItem]);
  });

  test('POST, PATCH and DELETE each increment the version', async ({ family }) => {
    const { id } = await addSettingsItem(family, listPath);
    await family.admin.patch(`${getListUrl(family)}/${id}`, update);
    await family.admin.delete(`${getListUrl(family)}/${id}`);

    expect((await getSettings(family)).version).toBe(4);
  });

  test('the count limit holds under concurrent requests', async ({ family }) => {
    const responses = await runConcurrently(maxCount + 2, () =>
      family.admin.request('POST', getListUrl(family), input),
    );

    expect(responses.flatMap((response) => response.errorCode ?? [])).toEqual([errorCode, errorCode]);
    expect(await family.admin.list(getListUrl(family))).toHaveLength(maxCount);
  });
});

test('a repeat of the POST that filled a list succeeds', async ({ family }) => {
  await runConcurrently(4, () => addSettingsItem(family, 'alarms'));
  const lastAlarm = await addSettingsItem(family, 'alarms');

  expect(await addSettingsItem(family, 'alarms', { id: lastAlarm.id })).toEqual(lastAlarm);
});

test('deleting an unknown item is not found', async ({ family }) => {
  const { status } = await family.admin.request('DELETE', `${family.devicePath}/alarms/${randomUUID()}`);

  expect(status).toBe(404);
});

test("an item is not found under a sibling's watch", async ({ server, family }) => {
  const { id } = await addSettingsItem(family, 'alarms');
  const sibling = await bindWatch(server, family.admin);

  const { status } = await family.admin.request('PATCH', `${sibling.devicePath}/alarms/${id}`, { enabled: false });

  expect(status).toBe(404);
});

test.for([
  ['contacts', { name: ' ' }, 'Enter a name'],
  ['contacts', { phone: '090 123 4567' }, 'country code'],
  ['contacts', { relation: 'a'.repeat(31) }, 'at most 30 characters'],
  ['alarms', { time: '24:00' }, 'Enter a time'],
  ['alarms', { days: [] }, 'Choose at least one day'],
  ['quiet-blocks', { days: [7] }, 'days'],
  ['quiet-blocks', { start: '08:00', end: '08:00' }, 'differs from the start'],
] as const)('%s refuses %o and names the cause', async ([listPath, fields, expectedText], { family }) => {
  const input = { ...SETTINGS_ITEM_INPUTS[listPath], ...fields };

  const { body } = await family.admin.request('POST', `${family.devicePath}/${listPath}`, input);

  expect(body).toEqual({ error: { code: 'invalid_input', message: expect.stringContaining(expectedText) } });
});

test("an update cannot make a quiet block's end equal its stored start", async ({ family }) => {
  const { id } = await addSettingsItem(family, 'quiet-blocks', { start: '07:45' });

  const { status } = await family.admin.request('PATCH', `${family.devicePath}/quiet-blocks/${id}`, { end: '07:45' });

  expect(status).toBe(400);
});

test('a phone number with separators is stored in E.164 format', async ({ family }) => {
  await addSettingsItem(family, 'contacts', { phone: '(+84) 90-123 4567' });

  expect((await getSettings(family)).contacts).toMatchObject([{ phone: '+84901234567' }]);
});

test('a label keeps its quotes and emoji, and loses its control characters', async ({ family }) => {
  await addSettingsItem(family, 'alarms', { label: '"Dậy"\u0000<b>đi</b> ⏰' });

  expect((await getSettings(family)).alarms).toMatchObject([{ label: '"Dậy" <b>đi</b> ⏰' }]);
});

describe('SOS contacts', () => {
  function addContacts(family: FamilyWithWatch, contactCount: number, { isSos }: { isSos: boolean }) {
    return runConcurrently(contactCount, () => addSettingsItem(family, 'contacts', { isSos }));
  }

  test('a fourth cannot be created', async ({ family }) => {
    await addContacts(family, 3, { isSos: true });

    await expect(addSettingsItem(family, 'contacts', { isSos: true })).rejects.toThrow('sos_contact_limit_reached');
  });

  test('concurrent updates mark at most 3', async ({ family }) => {
    const contacts = await addContacts(family, 6, { isSos: false });

    const responses = await Promise.all(
      contacts.map(({ id }) => family.admin.request('PATCH', `${family.devicePath}/contacts/${id}`, { isSos: true })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 200, 200, 409, 409, 409]);
  });

  test('one of 3 can still be edited', async ({ family }) => {
    await addContacts(family, 2, { isSos: true });
    const { id } = await addSettingsItem(family, 'contacts', { isSos: true });

    const contact = await family.admin.patch(`${family.devicePath}/contacts/${id}`, { name: 'Mẹ' });

    expect(contact).toMatchObject({ name: 'Mẹ', isSos: true });
  });
});

test('the watch receives a contact that was moved to the front first, and the others in order', async ({ family }) => {
  for (const name of ['Linh', 'Minh']) await addSettingsItem(family, 'contacts', { name });
  const { id } = await addSettingsItem(family, 'contacts', { name: 'Hoa' });

  await family.admin.post(`${family.devicePath}/contacts/${id}/move-to-front`);

  const { settings } = await takeCurrentSettings(family);
  expect(settings.contacts.map(({ name }) => name)).toEqual(['Hoa', 'Linh', 'Minh']);
});

test('an unknown contact cannot be moved to the front', async ({ family }) => {
  const response = await family.admin.request('POST', `${family.devicePath}/contacts/${randomUUID()}/move-to-front`);

  expect(response.errorCode).toBe('not_found');
});
