import type { WatchCredentials } from '@family-safety/contract/watch-protocol';

function generateDigits(digitCount: number, radix: number): string {
  const randomValues = crypto.getRandomValues(new Uint32Array(digitCount));
  return Array.from(randomValues, (value) => (value % radix).toString(radix)).join('');
}

/** Generates the secret that a watch creates at first start, and an IMEI for a watch that has no modem. */
export function generateWatchCredentials(): WatchCredentials {
  return { imei: `86${generateDigits(13, 10)}`, secret: generateDigits(64, 16) };
}
