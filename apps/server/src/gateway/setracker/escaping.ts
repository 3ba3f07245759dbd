import { WIRE_ENCODING } from './frame';

/** In audio and images, each of these bytes is written as `}` and its position in this list, counted from 1. */
const RESERVED_BYTES = ['}', '[', ']', ',', '*'];

export function escapeBytes(bytes: Uint8Array): string {
  return Buffer.from(bytes)
    .toString(WIRE_ENCODING)
    .replace(/[}[\],*]/g, (byte) => `}${String.fromCharCode(RESERVED_BYTES.indexOf(byte) + 1)}`);
}

/** An unknown escape sequence stays unchanged. */
export function unescapeBytes(payload: string): Buffer<ArrayBuffer> {
  const text = payload.replace(/\}[^}]/g, (sequence) => RESERVED_BYTES[sequence.charCodeAt(1) - 1] ?? sequence);
  return Buffer.from(text, WIRE_ENCODING);
}
