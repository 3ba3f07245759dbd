import { DEVICE_ID } from '../../../test/factories';
import { buildContact } from '../../../test/watch-settings-factory';
import { findMemberContacts } from './member-contacts';

const CONTACT = {
  ...buildContact({ name: 'Hoa', relation: 'Aunt', phone: '+84901234567' }),
  deviceId: DEVICE_ID,
  childName: 'Mai',
};

test("a contact with the member's phone alias is a phone match", () => {
  expect(findMemberContacts([CONTACT], { displayName: 'Minh', phone: '+84901234567' })).toMatchObject([
    { isPhoneMatch: true },
  ]);
});

test.each(['hoa', 'AUNT'])('the displayName %s matches by name or relation, in any letter case', (displayName) => {
  expect(findMemberContacts([CONTACT], { displayName, phone: null })).toMatchObject([{ isPhoneMatch: false }]);
});

test('a part of a name does not match', () => {
  expect(findMemberContacts([CONTACT], { displayName: 'Ho', phone: null })).toEqual([]);
});
