import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as v from 'valibot';
import { normalizeDigits } from './text';

/** Returns `text` in E.164 format, or null. A national number needs `regionCode` (ISO 3166-1 alpha-2). */
export function parsePhoneNumber(text: string, regionCode: string | null): string | null {
  const defaultCountry = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  // A number copied from a contacts app carries bidirectional formatting characters (category Cf).
  const visibleText = normalizeDigits(text)
    .replace(/[\p{Cf}\s]/gu, '')
    .replace(/^\(\+/, '+(');
  const phoneNumber = parsePhoneNumberFromString(visibleText, { defaultCountry, extract: false });
  return phoneNumber?.isPossible() && phoneNumber.ext === undefined ? phoneNumber.number : null;
}

/** Accepts a phone number as typed and outputs E.164. The app passes the phone's `regionCode`; the server passes null. */
export function createPhoneNumberSchema(regionCode: string | null): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => parsePhoneNumber(text, regionCode)),
    v.string('Enter a full phone number with its country code, such as +84 90 123 4567'),
  );
}

/** Formats an E.164 `phoneNumber` for display, such as "+84 90 123 4567". */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}
