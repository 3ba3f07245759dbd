import { describeChildAge } from './describe-child-age';

test.each([
  { birthDate: '2018-04-09', today: '2027-04-08', expectedText: '8 years old' },
  { birthDate: '2018-04-09', today: '2027-04-09', expectedText: '9 years old' },
  { birthDate: '2020-02-29', today: '2027-02-28', expectedText: '6 years old' },
  { birthDate: '2020-02-29', today: '2027-03-01', expectedText: '7 years old' },
  { birthDate: '2026-01-12', today: '2027-01-12', expectedText: '1 year old' },
  { birthDate: '2026-12-31', today: '2027-01-12', expectedText: 'Under 1 year old' },
])('a child born on $birthDate is "$expectedText" on $today', ({ birthDate, today, expectedText }) => {
  expect(describeChildAge(birthDate, today)).toBe(expectedText);
});
