import fc from 'fast-check';
import { formatPickerValue, parsePickerValue } from './picker-value';

const timestamps = fc
  .date({ min: new Date('2012-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

test("a calendar date is parsed as noon in the phone's time zone", () => {
  expect(parsePickerValue('date', '2018-04-09')).toEqual(new Date(2018, 3, 9, 12));
});

test.each([
  ['date', '2018-04-09'],
  ['time', '07:05'],
] as const)('a %s is formatted with leading zeros', (mode, expectedValue) => {
  expect(formatPickerValue(mode, new Date(2018, 3, 9, 7, 5))).toBe(expectedValue);
});

test.each([
  ['date', timestamps.map((timestamp) => timestamp.slice(0, 10))],
  ['time', timestamps.map((timestamp) => timestamp.slice(11, 16))],
] as const)('formatting any parsed %s returns the original value', (mode, values) => {
  const property = fc.property(values, (value) => {
    expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
  });

  fc.assert(property, { seed: 1 });
});
