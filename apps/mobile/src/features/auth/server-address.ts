import { normalizeDigits } from '@family-safety/contract/text';
import * as v from 'valibot';

const INVALID_ADDRESS_MESSAGE = 'Enter an address such as family.example.org';

function normalizeAddress(text: string): string {
  const address = normalizeDigits(text).replace(/[\s\p{Cf}]/gu, '');
  return /^[a-z]+:\//i.test(address) ? address : `https://${address}`;
}

/** An e-mail address also parses as a URL, with its local part as `username`. */
function isServerUrl({ protocol, username, password }: URL): boolean {
  return ['https:', 'http:'].includes(protocol) && username === '' && password === '';
}

/** Accepts a server address as typed, and outputs its base URL without a trailing slash. */
export function createServerUrlSchema(isCleartextAllowed: boolean): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeAddress),
    v.url(INVALID_ADDRESS_MESSAGE),
    v.transform((address) => new URL(address)),
    v.check(isServerUrl, INVALID_ADDRESS_MESSAGE),
    v.check(
      ({ protocol }) => protocol === 'https:' || isCleartextAllowed,
      "Use an https:// address, so your family's locations stay private",
    ),
    v.transform(({ origin, pathname }) => origin + pathname.replace(/\/+$/, '')),
  );
}

/** Omits the default scheme, https://. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
