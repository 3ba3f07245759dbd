import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AppError } from '../../app-error';
import { decodeUplink, parseFrameText } from './decode-frame';

const IMEI = '861247000000175';
const REPORT = { imei: IMEI, t: '2027-01-12T00:32:00Z', lat: 10.77, lng: 106.7, acc: 25, src: 'gps', bat: 62 };

function findUnexpectedError(text: string) {
  try {
    decodeUplink(parseFrameText(text), IMEI);
    return null;
  } catch (error) {
    return error instanceof AppError ? null : error;
  }
}

test('any text decodes or fails with an AppError', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(findUnexpectedError(text)).toBeNull();
    }),
  );
});

test('a report with any value in any field decodes or fails with an AppError', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(REPORT), 'id', 'type', 'ack'), fc.jsonValue(), (fieldName, value) => {
      expect(findUnexpectedError(JSON.stringify({ ...REPORT, [fieldName]: value }))).toBeNull();
    }),
  );
});

test('deeply nested JSON fails with an AppError', () => {
  expect(findUnexpectedError('['.repeat(30_000) + ']'.repeat(30_000))).toBeNull();
});

test('a fractional accuracy and battery level are rounded', () => {
  expect(decodeUplink({ ...REPORT, acc: 12.6, bat: 61.5 }, IMEI)).toMatchObject({ acc: 13, bat: 62 });
});

test('an unknown field is ignored', () => {
  expect(decodeUplink({ ...REPORT, altitude: 12 }, IMEI)).toEqual({ type: 'location', ...REPORT });
});
