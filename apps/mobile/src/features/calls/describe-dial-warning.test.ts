import { buildDevice } from '../../../test/factories';
import { buildContact } from '../../../test/watch-settings-factory';
import { describeDialWarning } from './describe-dial-warning';

const SIM_NUMBER = '+84912345678';
const SETRACKER_WATCH = buildDevice({ protocol: 'setracker', simNumber: SIM_NUMBER });
const JSON_WATCH = buildDevice({ protocol: 'json', simNumber: SIM_NUMBER });
const OTHER_CONTACT = buildContact({ name: 'Hoa', phone: '+84900000001' });
const USER_CONTACT = buildContact({ name: 'Mum', phone: '+84900000002' });
const CONDITIONS = { contacts: [OTHER_CONTACT], isQuietNow: false, hasRecentSos: false, userPhone: USER_CONTACT.phone };

describe('a watch with an allow list', () => {
  test('causes a warning that names its contacts if the user is not one of them', () => {
    const contacts = ['Dad', 'Grandma', 'Hoa'].map((name) => ({ ...OTHER_CONTACT, name }));

    const warning = describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts });

    expect(warning).toBe('The watch may only take calls from Dad, Grandma or Hoa.');
  });

  test("causes a warning if the user's number is unknown", () => {
    const warning = describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts: [USER_CONTACT], userPhone: null });

    expect(warning).toBe('The watch may only take calls from Mum.');
  });

  test('causes a warning if the user is a contact beyond maxContacts=10', () => {
    const contacts = [...Array(10).fill(OTHER_CONTACT), USER_CONTACT];

    expect(describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts })).toMatch(/only take calls from/);
  });

  test('causes a warning if its contacts are unknown', () => {
    const warning = describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts: undefined });

    expect(warning).toBe('The watch may only take calls from its contacts.');
  });

  test('causes a warning after a recent SOS too', () => {
    expect(describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, hasRecentSos: true })).toMatch(/only take calls from/);
  });

  test('causes no warning if the user is a contact', () => {
    expect(describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts: [OTHER_CONTACT, USER_CONTACT] })).toBeNull();
  });

  test('causes no warning while it has no contact', () => {
    expect(describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts: [] })).toBeNull();
  });
});

test('quiet hours that block every call cause a warning for a contact too', () => {
  const warning = describeDialWarning(SETRACKER_WATCH, { ...CONDITIONS, contacts: [USER_CONTACT], isQuietNow: true });

  expect(warning).toBe('Quiet hours are on, so the watch may block every call.');
});

test.each([
  [false, null],
  [true, 'The watch may only take calls from Hoa.'],
])(
  'without an allow list, isQuietNow=%s gives a user who is not a contact the warning %j',
  (isQuietNow, expectedWarning) => {
    expect(describeDialWarning(JSON_WATCH, { ...CONDITIONS, isQuietNow })).toBe(expectedWarning);
  },
);

test('without an allow list, quiet hours cause no warning after a recent SOS', () => {
  expect(describeDialWarning(JSON_WATCH, { ...CONDITIONS, isQuietNow: true, hasRecentSos: true })).toBeNull();
});

test('a missing SIM number causes a warning', () => {
  expect(describeDialWarning({ ...SETRACKER_WATCH, simNumber: null }, CONDITIONS)).toMatch(/SIM number/);
});
