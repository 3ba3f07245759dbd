import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  instantArbitrary,
  listHoursOfWeekAfter,
  timeZoneArbitrary,
  weekdaysArbitrary,
  wholeHourArbitrary,
} from '../test/schedule-arbitraries';
import { findQuietEnd, isQuietInstant, type QuietBlockInput } from './quiet-hours';
import { ALL_WEEKDAYS } from './time';

function buildSchedule(blockFields: Partial<QuietBlockInput>[], timeZone = 'Europe/London') {
  const defaults = { start: '07:45', end: '11:30', days: [...ALL_WEEKDAYS], enabled: true };
  return { quietBlocks: blockFields.map((fields) => ({ ...defaults, ...fields })), timeZone };
}

test('a disabled block is not quiet', () => {
  expect(isQuietInstant(buildSchedule([{ enabled: false }]), new Date('2027-01-12T10:00Z'))).toBe(false);
});

test.for([
  ['Asia/Ho_Chi_Minh', true],
  ['Europe/London', false],
] as const)("a block applies in the watch's time zone: %s is %s", ([timeZone, isExpectedQuiet]) => {
  const schedule = buildSchedule([{ start: '07:45', end: '11:30' }], timeZone);

  expect(isQuietInstant(schedule, new Date('2027-01-12T10:24+07:00'))).toBe(isExpectedQuiet);
});

test('adjoining blocks form one quiet period', () => {
  const schedule = buildSchedule([{ end: '11:30' }, { start: '11:30', end: '16:00' }]);

  expect(findQuietEnd(schedule, new Date('2027-01-12T10:00Z'))).toEqual(new Date('2027-01-12T16:00Z'));
});

test('blocks that cover the whole week have no end', () => {
  const schedule = buildSchedule([
    { start: '08:00', end: '20:00' },
    { start: '20:00', end: '08:00' },
  ]);

  expect(findQuietEnd(schedule, new Date('2027-01-12T10:00Z'))).toBeNull();
});

test.for([
  ['2027-03-27T22:00Z', '2027-03-28T06:00+01:00'],
  ['2027-10-30T22:00+01:00', '2027-10-31T06:00Z'],
] as const)(
  'a night block keeps its wall-clock end across the daylight-saving change after %s',
  ([now, expectedEnd]) => {
    const schedule = buildSchedule([{ start: '21:00', end: '06:00' }]);

    expect(findQuietEnd(schedule, new Date(now))).toEqual(new Date(expectedEnd));
  },
);

test('a quiet period ends at the first later hour that is not quiet', () => {
  const blockArbitrary = fc
    .record({ start: wholeHourArbitrary, end: wholeHourArbitrary, days: weekdaysArbitrary, enabled: fc.boolean() })
    .filter(({ start, end }) => start !== end);
  fc.assert(
    fc.property(
      fc.array(blockArbitrary, { maxLength: 4 }),
      instantArbitrary,
      timeZoneArbitrary,
      (blocks, now, timeZone) => {
        const schedule = buildSchedule(blocks, timeZone);
        fc.pre(isQuietInstant(schedule, now));
        const expectedEnd = listHoursOfWeekAfter(now).find((instant) => !isQuietInstant(schedule, instant));

        expect(findQuietEnd(schedule, now)).toEqual(expectedEnd ?? null);
      },
    ),
  );
});
