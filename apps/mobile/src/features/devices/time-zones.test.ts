import { describeTimeZone, searchTimeZones } from './time-zones';

test.each([
  { searchText: 'vietnam', expectedTimeZone: 'Asia/Ho_Chi_Minh' },
  { searchText: 'Việt Nam', expectedTimeZone: 'Asia/Ho_Chi_Minh' },
  { searchText: ' HỒ CHÍ minh ', expectedTimeZone: 'Asia/Ho_Chi_Minh' },
  { searchText: 'sao paulo', expectedTimeZone: 'America/Sao_Paulo' },
  { searchText: 'Europe/Lond', expectedTimeZone: 'Europe/London' },
])('searching for "$searchText" finds $expectedTimeZone', ({ searchText, expectedTimeZone }) => {
  const options = searchTimeZones(searchText);

  expect(options.map(({ timeZone }) => timeZone)).toEqual([expectedTimeZone]);
});

test('an empty search lists every time zone', () => {
  expect(searchTimeZones('').length).toBeGreaterThan(300);
});

test('a legacy name is described like its current name', () => {
  expect(describeTimeZone('Asia/Saigon')).toBe('Ho Chi Minh City, Vietnam');
});

test('a time zone that is not in the list is described by its name', () => {
  expect(describeTimeZone('Etc/GMT-7')).toBe('Etc/GMT-7');
});
