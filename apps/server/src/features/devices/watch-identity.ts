import { createHash, randomUUID } from 'node:crypto';
import type { WatchCredentials } from '@family-safety/contract/watch-protocol';

/** What a connection claims to be. */
export interface WatchIdentity {
  connectionId: string;
  imei: string;
  secretHash: string;
}

/** The binding that a watch's credentials match. */
export interface WatchBinding {
  imei: string;
  deviceId: string;
  familyId: string;
}

/** A connection whose secret matches a binding. */
export interface BoundWatch extends WatchBinding {
  connectionId: string;
}

/** A secret has 256 random bits, so its hash needs neither a key nor a work factor. */
export function hashWatchSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function createWatchIdentity({ imei, secret }: WatchCredentials): WatchIdentity {
  return { connectionId: randomUUID(), imei, secretHash: hashWatchSecret(secret) };
}
