import { hash } from 'node:crypto';

/** Returns a replacement for `Math.random` whose sequence depends only on `seedParts`. */
export function createSeededRandom(...seedParts: (string | number)[]): () => number {
  let callCount = 0;
  return () => {
    callCount += 1;
    return hash('sha256', [...seedParts, callCount].join(), 'buffer').readUInt32BE() / 2 ** 32;
  };
}
