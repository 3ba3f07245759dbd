import { createHash, randomUUID } from 'node:crypto';
import { DEFAULT_WATCH_PROTOCOL, type WatchProtocol } from '@family-safety/contract/devices';
import type { WatchCredentials } from '@family-safety/contract/watch-protocol';

/** What a connection claims to be. */
export interface WatchIdentity {
  connectionId: string;
  imei: string;
  protocol: WatchProtocol;
  /** Null for a protocol without secrets. */
  secretHash: string | null;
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
  return { connectionId: randomUUID(), imei, protocol: DEFAULT_WATCH_PROTOCOL, secretHash: hashWatchSecret(secret) };
}

export function createSecretlessIdentity(imei: string, protocol: WatchProtocol): WatchIdentity {
  return { connectionId: randomUUID(), imei, protocol, secretHash: null };
}

/** Digits 5 to 14 of `imei`, with which a watch that `hasShortId` identifies itself. */
export function deriveShortId(imei: string): string {
  return imei.slice(4, 14);
}
