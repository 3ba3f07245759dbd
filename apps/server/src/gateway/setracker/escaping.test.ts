import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeBytes, unescapeBytes } from './escaping';

const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('}[],*\x01\x02\x03\x04\x05')));
const bytesArbitrary = fc.array(byteArbitrary, { size: 'medium' }).map((bytes) => Buffer.from(bytes));

test('each reserved byte has its escape sequence', () => {
  expect(escapeBytes(Buffer.from('}[],*'))).toBe('}\x01}\x02}\x03}\x04}\x05');
});

test('unescaping reverses escaping', () => {
  fc.assert(fc.property(bytesArbitrary, (bytes) => void expect(unescapeBytes(escapeBytes(bytes))).toEqual(bytes)));
});

test('an escaped payload contains no delimiter', () => {
  fc.assert(fc.property(bytesArbitrary, (bytes) => void expect(escapeBytes(bytes)).not.toMatch(/[[\],*]/)));
});

test('an unknown or incomplete escape sequence stays unchanged', () => {
  expect(unescapeBytes('}x}').toString()).toBe('}x}');
});
