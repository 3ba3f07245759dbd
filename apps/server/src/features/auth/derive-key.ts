import { hkdfSync } from 'node:crypto';

/** Derives an independent 256-bit key from `secretKey` for each `purpose`. */
export function deriveKey(secretKey: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secretKey, '', purpose, 32));
}
