import { ALL_WEEKDAYS } from '@family-safety/contract/time';
import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import { expect, test } from 'vitest';
import { encodePoints, encodeSettingsParts, encodeOptionalCommands } from './encode-settings';

const NOW = new Date('2027-01-12T03:24:00Z');
const CONTACT = { id: 'contact', name: 'Hi', phone: '+84901234567', relation: 'Mum', isSos: false };
const ALARM = { id: 'alarm', time: '06:30', days: [1, 2, 3, 4, 5], label: 'Wake up]', enabled: true };
const QUIET_BLOCK = { id: 'block', start: '07:45', end: '11:30', days: [1, 2, 3, 4, 5], enabled: true };
const EVERY_DAY = { days: [...ALL_WEEKDAYS] };

function listCommands(overrides: Partial<SettingsDocument>) {
  const lists = { contacts: [], alarms: [], quietBlocks: [] };
  const settings = { ...lists, version: 1, stepGoal: 6000, timeZone: 'UTC', reportIntervalMin: 1, ...overrides };
  return [
    ...encodeSettingsParts(settings, NOW).flatMap((part) => [...part.commands, ...(part.fallbackCommands ?? [])]),
    ...encodeOptionalCommands(settings),
  ];
}

test.each<[string, Partial<SettingsDocument>, string]>([
  ['a contact', { contacts: [CONTACT] }, 'PHB,+84901234567,00480069,,,,,,,,'],
  ['the sixth contact', { contacts: Array(6).fill(CONTACT) }, 'PHB2,+84901234567,00480069,,,,,,,,'],
  ['a contact for newer firmware', { contacts: [CONTACT] }, 'PHBX,1,00480069,+84901234567,'],
  ['an empty slot for newer firmware', { contacts: [CONTACT] }, 'PHBX,2,,,'],
  ['an allowed caller', { contacts: [CONTACT] }, 'WHITELIST1,+84901234567,,,,'],
  ['an empty allow list', {}, 'DEVREFUSEPHONESWITCH,0'],
  ['an SOS contact', { contacts: [CONTACT, { ...CONTACT, phone: '+8490', isSos: true }] }, 'SOS,+8490,,'],
  ['a weekday alarm', { alarms: [ALARM] }, 'REMIND,06:30-1-3-0111110,00:00-0-1,00:00-0-1'],
  ['a daily alarm', { alarms: [{ ...ALARM, ...EVERY_DAY }] }, 'REMIND,06:30-1-2,00:00-0-1,00:00-0-1'],
  ['a disabled alarm', { alarms: [{ ...ALARM, enabled: false }] }, 'REMIND,06:30-0-3-0111110,00:00-0-1,00:00-0-1'],
  ['a list of 5 alarms', { alarms: Array(5).fill({ ...ALARM, ...EVERY_DAY }) }, 'REMIND,06:30-1-2,06:30-1-2,06:30-1-2'],
  ['a report interval', { reportIntervalMin: 5 }, 'UPLOAD,300'],
  ['a fractional UTC offset', { timeZone: 'America/St_Johns' }, 'LZ,0,-3.5'],
  [
    'a quiet block',
    { quietBlocks: [QUIET_BLOCK] },
    `SILENCETIME2,07:45-11:30-0111110${',00:00-00:00-0000000'.repeat(3)}`,
  ],
  [
    'a disabled quiet block',
    { quietBlocks: [{ ...QUIET_BLOCK, enabled: false }] },
    `SILENCETIME2${',00:00-00:00-0000000'.repeat(4)}`,
  ],
  [
    'a daily quiet block for older firmware',
    { quietBlocks: [{ ...QUIET_BLOCK, ...EVERY_DAY }] },
    `SILENCETIME,07:45-11:30${',00:00-00:00'.repeat(3)}`,
  ],
])('%s has its command', (_description, settings, expectedCommand) => {
  expect(listCommands(settings)).toContain(expectedCommand);
});

test('a weekday quiet block has no fallback that would apply on every day', () => {
  expect(listCommands({ quietBlocks: [QUIET_BLOCK] })).not.toContainEqual(expect.stringMatching(/^SILENCETIME,/));
});

test('a balance beyond 99 is shown as 99', () => {
  expect(encodePoints(120)).toBe('FLOWER,99');
});
