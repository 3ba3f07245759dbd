import { formatWeekdays, listWeekdays } from './weekdays';

test.each([
  { days: [0, 1, 2, 3, 4, 5, 6], expected: 'Every day' },
  { days: [1, 2, 3, 4, 5], expected: 'Weekdays' },
  { days: [0, 6], expected: 'Weekends' },
  { days: [2, 4], expected: 'Tue, Thu' },
  { days: [1, 2, 3, 4, 6], expected: 'Mon, Tue, Wed, Thu, Sat' },
])('the days $days are formatted as "$expected"', ({ days, expected }) => {
  expect(formatWeekdays(days, { languageTag: 'en-GB', firstWeekday: 1 })).toBe(expected);
});

test.each([
  { firstWeekday: 0, expected: 'Sun, Wed' },
  { firstWeekday: 1, expected: 'Wed, Sun' },
])('days are listed in the order of a week with firstWeekday=$firstWeekday', ({ firstWeekday, expected }) => {
  expect(formatWeekdays([0, 3], { languageTag: 'en-GB', firstWeekday })).toBe(expected);
});

test('a week that starts on Saturday continues with Sunday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
