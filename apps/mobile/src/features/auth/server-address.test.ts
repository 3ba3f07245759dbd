import fc from 'fast-check';
import * as v from 'valibot';
import { createServerUrlSchema, formatServerUrl } from './server-address';

const HttpsUrlSchema = createServerUrlSchema(false);
const AnyUrlSchema = createServerUrlSchema(true);

test.each([
  ['family.example.org', 'https://family.example.org'],
  ['  family.example.org// ', 'https://family.example.org'],
  ['Family. Example. org', 'https://family.example.org'],
  ['HTTPS://family.example.org:443/', 'https://family.example.org'],
  ['family.example.org:8443', 'https://family.example.org:8443'],
  ['family.example.org:٨٤٤٣', 'https://family.example.org:8443'],
  ['example.org/family/?source=mail#top', 'https://example.org/family'],
])('"%s" is parsed as %s', (text, expectedUrl) => {
  expect(v.parse(HttpsUrlSchema, text)).toBe(expectedUrl);
});

test.each(['', 'https://', 'linh@example.org', 'ftp://example.org', 'example.org:port'])(
  '"%s" is rejected with an example',
  (text) => {
    expect(() => v.parse(AnyUrlSchema, text)).toThrow('Enter an address such as family.example.org');
  },
);

test('http:// is rejected while isCleartextAllowed is false', () => {
  expect(() => v.parse(HttpsUrlSchema, 'http://family.example.org')).toThrow('Use an https:// address');
});

test('http:// is accepted while isCleartextAllowed is true', () => {
  expect(v.parse(AnyUrlSchema, 'http://192.0.2.1:3000/')).toBe('http://192.0.2.1:3000');
});

test('parsing a formatted URL returns that URL', () => {
  const property = fc.property(fc.webUrl({ authoritySettings: { withPort: true } }), (text) => {
    const serverUrl = v.parse(AnyUrlSchema, text);

    expect(v.parse(AnyUrlSchema, formatServerUrl(serverUrl))).toBe(serverUrl);
  });

  fc.assert(property, { seed: 1, examples: [['https://example.org/a:/b']] });
});
