import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { MessageTextSchema, normalizeMessageText } from './chat';

function getErrorMessage(text: string) {
  return v.safeParse(MessageTextSchema, text).issues?.[0].message;
}

test.for([
  ['is trimmed', ' \n Hello \n', 'Hello'],
  ['keeps its line breaks', 'One\r\n\nTwo', 'One\n\nTwo'],
  ['loses NUL and unpaired surrogates', 'He\0llo\ud83d', 'Hello'],
  ['keeps a joined emoji', '👩‍👧', '👩‍👧'],
  ['is converted to NFC', 'Ba\u0309o', 'Bảo'],
])('a message %s', ([, text, expectedText]) => {
  expect(v.parse(MessageTextSchema, text)).toBe(expectedText);
});

test.for(['', ' \n ', '\0', '\u200b'])('the message %j is refused as empty', (text) => {
  expect(getErrorMessage(text)).toBe('Write a message first');
});

test('300 emoji are within the limit', () => {
  expect(getErrorMessage('🎉'.repeat(300))).toBeUndefined();
});

test('301 characters are refused', () => {
  expect(getErrorMessage('a'.repeat(301))).toBe('Use at most 300 characters');
});

test('normalizing is idempotent, so the app and the server count the same text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const normalizedText = normalizeMessageText(text);

      expect(normalizeMessageText(normalizedText)).toBe(normalizedText);
    }),
  );
});
