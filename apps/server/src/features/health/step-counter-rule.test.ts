import { expect, test } from 'vitest';
import { countNewSteps } from './step-counter-rule';

const TIME_ZONE = 'Asia/Ho_Chi_Minh';

function buildReading(value: number, time: string, { date = '2027-01-12', imei = '861247000000175' } = {}) {
  return { imei, value, receivedAt: new Date(`${date}T${time}+07:00`) };
}

test('the first reading gives no count', () => {
  expect(countNewSteps(undefined, buildReading(900, '08:00'), TIME_ZONE)).toBeNull();
});

test('an increase gives the difference', () => {
  expect(countNewSteps(buildReading(731_000, '08:00'), buildReading(731_400, '08:05'), TIME_ZONE)).toBe(400);
});

test('a restarted counter gives its whole value', () => {
  expect(countNewSteps(buildReading(731_000, '08:00'), buildReading(120, '08:05'), TIME_ZONE)).toBe(120);
});

test('a counter restored to a slightly older value gives no count', () => {
  expect(countNewSteps(buildReading(731_000, '08:00'), buildReading(730_990, '08:05'), TIME_ZONE)).toBeNull();
});

test('the steps of a school day without signal are counted', () => {
  expect(countNewSteps(buildReading(1000, '06:30'), buildReading(9000, '16:00'), TIME_ZONE)).toBe(8000);
});

test('an outage that lasts into the next date gives no count', () => {
  const reading = buildReading(9000, '08:00', { date: '2027-01-13' });

  expect(countNewSteps(buildReading(1000, '10:00'), reading, TIME_ZONE)).toBeNull();
});

test('the first reading of a replacement watch gives no count', () => {
  const reading = buildReading(1200, '08:05', { imei: '861247000000999' });

  expect(countNewSteps(buildReading(1000, '08:00'), reading, TIME_ZONE)).toBeNull();
});
