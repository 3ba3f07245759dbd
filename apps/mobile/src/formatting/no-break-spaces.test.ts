import { insertNoBreakSpaces } from './no-break-spaces';

test.each([
  ['within 20 m', 'within 20\u00A0m'],
  ['9 h 24 min', '9\u00A0h 24\u00A0min'],
  ['Deleted after 30 days.', 'Deleted after 30\u00A0days.'],
  ['Since 7:32 AM', 'Since 7:32\u00A0AM'],
])('"%s" gets a no-break space before each unit', (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});

test('a word that only starts with a unit keeps its space', () => {
  expect(insertNoBreakSpaces('Home, School and 2 more')).toBe('Home, School and 2 more');
});

test('a separator stays on the line of the word before it', () => {
  expect(insertNoBreakSpaces('Online · just now')).toBe('Online\u00A0· just now');
});
