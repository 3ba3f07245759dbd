import { MINUTE_MS } from '@family-safety/contract/time';
import { expect, test } from 'vitest';
import { countNewSteps } from './step-counter-rule';

function buildReading(value: number, timeMin: number, imei = '861247000000175') {
  return { imei, value, receivedAt: new Date(timeMin * MINUTE_MS) };
}

test('the first reading adds no steps', () => {
  expect(countNewSteps(undefined, buildReading(900, 0))).toBe(0);
});

test('an increase adds the difference', () => {
  expect(countNewSteps(buildReading(731_000, 0), buildReading(731_400, 5))).toBe(400);
});

test('a restarted counter adds its whole value', () => {
  expect(countNewSteps(buildReading(731_000, 0), buildReading(120, 5))).toBe(120);
});

test('a counter restored to a slightly older value adds no steps', () => {
  expect(countNewSteps(buildReading(731_000, 0), buildReading(730_990, 5))).toBe(0);
});

test('the steps of a school day without signal are added', () => {
  expect(countNewSteps(buildReading(1000, 0), buildReading(9000, 8 * 60))).toBe(8000);
});

test('the steps of an outage longer than a day are not added', () => {
  expect(countNewSteps(buildReading(1000, 0), buildReading(9000, 25 * 60))).toBe(0);
});

test('the first reading of a replacement watch adds no steps', () => {
  expect(countNewSteps(buildReading(1000, 0), buildReading(1200, 5, '861247000000999'))).toBe(0);
});
