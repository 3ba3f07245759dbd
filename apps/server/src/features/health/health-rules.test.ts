import { DAY_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { requirePossibleDate, resolveHealthRange } from './health-rules';

const LONDON_DEVICE = { birthDate: '2018-04-09', timeZone: 'Europe/London' };

const dateArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

test('the default range starts 6 days before any date', () => {
  fc.assert(
    fc.property(dateArbitrary, (today) => {
      const { from } = resolveHealthRange({}, today);

      expect(Date.parse(today) - Date.parse(from)).toBe(6 * DAY_MS);
    }),
  );
});

test('a range of 366 days is accepted', () => {
  const range = { from: '2024-01-01', to: '2024-12-31' };

  expect(resolveHealthRange(range, '2027-01-12')).toEqual(range);
});

test('a range of 367 days is refused', () => {
  expect(() => resolveHealthRange({ from: '2024-01-01', to: '2025-01-01' }, '2027-01-12')).toThrow('1 to 366 days');
});

test('the next date is refused in the last hour of a 25-hour day', () => {
  const now = new Date('2027-10-31T23:30:00Z');

  expect(() => requirePossibleDate('2027-11-01', LONDON_DEVICE, now)).toThrow('expected at most 2027-10-31');
});

test('the next date is accepted right after a 23-hour day', () => {
  const now = new Date('2027-03-28T23:00:00Z');

  expect(() => requirePossibleDate('2027-03-29', LONDON_DEVICE, now)).not.toThrow();
});

test('the next date is accepted from a watch whose clock is a minute ahead', () => {
  const now = new Date('2027-01-12T23:59:00Z');

  expect(() => requirePossibleDate('2027-01-13', LONDON_DEVICE, now)).not.toThrow();
});
