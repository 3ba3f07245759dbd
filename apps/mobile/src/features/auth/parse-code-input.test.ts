import fc from 'fast-check';
import { parseCodeInput } from './parse-code-input';

test.each([
  '123456',
  '123 456',
  ' 123-456\n',
  '１２３４５６',
  '١٢٣٤٥٦',
  '۱۲۳۴۵۶',
  '१२३४५६',
  'Your sign-in code is 123456. It works for 10 minutes.',
])('pasting %j gives 123456', (text) => {
  expect(parseCodeInput(text, '')).toBe('123456');
});

test('a complete code pasted after other digits replaces them', () => {
  expect(parseCodeInput('98123 456', '98')).toBe('123456');
});

test('an autofilled code that starts with the typed digits is kept whole', () => {
  expect(parseCodeInput('123456', '12')).toBe('123456');
});

test('a seventh digit is ignored', () => {
  expect(parseCodeInput('1234567', '123456')).toBe('123456');
});

test('a deleted digit is removed', () => {
  expect(parseCodeInput('12', '123')).toBe('12');
});

test('any text gives at most 6 digits', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), fc.bigInt(), (text, number) => {
    expect(parseCodeInput(`${text}${number}`, '')).toMatch(/^\d{0,6}$/);
  });

  fc.assert(property, { seed: 1 });
});
