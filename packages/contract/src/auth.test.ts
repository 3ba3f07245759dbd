import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createIdentifierSchema } from './auth';

test.for(['Linh@Example.ORG', ' linh@example.org\n', 'ｌｉｎｈ＠example.org'])(
  'the address %j is normalized',
  (text) => {
    expect(v.parse(createIdentifierSchema(null), text)).toBe('linh@example.org');
  },
);

test.for([
  '090 123 4567',
  '(090) 123-4567',
  '090.123.4567',
  '+84 90 123 4567',
  '(+84) 901234567',
  '0084901234567',
  '\u202a+84901234567\u202c',
])('the number %j, typed in Vietnam, becomes E.164', (text) => {
  expect(v.parse(createIdentifierSchema('VN'), text)).toBe('+84901234567');
});

test('a national number without a region is rejected with a message that asks for the country code', () => {
  expect(() => v.parse(createIdentifierSchema(null), '090 123 4567')).toThrow(/country code/);
});

test.for(['linh@example', 'linh@', 'a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org', '12345', ''])(
  '%j is not an identifier',
  (text) => {
    expect(v.is(createIdentifierSchema('VN'), text)).toBe(false);
  },
);
