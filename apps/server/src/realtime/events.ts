import type { AppEvent } from '@family-safety/contract/app-socket';
import type { WatchProtocol } from '@family-safety/contract/devices';
import type { Role } from '@family-safety/contract/permissions';
import type { WatchEvent } from '@family-safety/contract/watch-protocol';
import { sendStatement, type Transaction } from '../database/database';

export const EVENT_CHANNEL = 'server_events';

/** PostgreSQL aborts the transaction when a `NOTIFY` payload has 8,000 bytes or more. */
export const MAX_PAYLOAD_BYTES = 7999;

export type DownlinkSourceName = 'calls' | 'chat' | 'commands' | 'rewards' | 'watch-settings';

/** A notification from one server process to all of them, itself included. Events are not durable. */
export type ServerEvent =
  /** Forwarded to the app sockets of the family's members. */
  | { type: 'family_event'; familyId: string; event: AppEvent }
  /** Forwarded to the app sockets of one user. */
  | { type: 'user_event'; userId: string; event: AppEvent }
  /** Forwarded to the app sockets of one session. */
  | { type: 'session_event'; userId: string; sessionId: string; event: AppEvent }
  /** A process that holds a socket of the session loads the watch's signal and sends it. */
  | { type: 'call_signal_stored'; userId: string; sessionId: string; callId: string; sequence: number }
  /** Forwarded to the connection that is bound to `deviceId`, or to the unbound connections if that is null. */
  | { type: 'watch_event'; imei: string; deviceId: string | null; event: WatchEvent }
  /** A process that holds a socket of a device's family loads that device and sends `device_updated`. */
  | { type: 'devices_changed'; devices: [familyId: string, deviceId: string][] }
  | { type: 'membership_changed'; userId: string; familyId: string | null }
  | { type: 'role_changed'; userId: string; role: Role }
  | { type: 'session_revoked'; userId: string; sessionId: string }
  /** The process that holds the watch's connection queries the named downlink source, or else all of them. */
  | { type: 'downlink_pending'; imei: string; sourceName?: DownlinkSourceName }
  | { type: 'urgent_job_enqueued'; jobName: string }
  | { type: 'bind_requested'; imei: string }
  /** The connections of `imei` that speak `protocol` become bound without reconnecting. The others are closed. */
  | { type: 'bind_code_accepted'; imei: string; protocol: WatchProtocol }
  | { type: 'watch_superseded'; imei: string; connectionId: string }
  /** Every connection of `imei`, except `exceptConnectionId`, has to authenticate again. */
  | { type: 'binding_changed'; imei: string; exceptConnectionId?: string };

export type ServerEventOfType<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

/** Serializes `events`, in order, into JSON arrays of at most `MAX_PAYLOAD_BYTES` each. */
export function serializeEvents(events: ServerEvent[]): string[] {
  const groups: string[][] = [];
  let groupByteCount = Infinity;
  for (const event of events) {
    const json = JSON.stringify(event);
    // Each event is followed by "," or "]"; the opening "[" takes one more byte per payload.
    const byteCount = Buffer.byteLength(json) + 1;
    if (byteCount + 1 > MAX_PAYLOAD_BYTES)
      throw new Error(`Event too large: type=${event.type}, byteCount=${byteCount}`);
    if (groupByteCount + byteCount > MAX_PAYLOAD_BYTES) {
      groups.push([]);
      groupByteCount = 1;
    }
    groups.at(-1)?.push(json);
    groupByteCount += byteCount;
  }
  return groups.map((group) => `[${group.join(',')}]`);
}

/** Delivers `events` to every process when `transaction` commits. */
export function publishEvents(transaction: Transaction, events: ServerEvent[]): void {
  if (events.length === 0) return;
  sendStatement(transaction, {
    name: 'publish_events',
    // JSON has no raw line break. An array parameter would make the driver escape every quote.
    text: 'SELECT pg_notify($1, payload) FROM string_to_table($2, chr(10)) AS payload',
    values: [EVENT_CHANNEL, serializeEvents(events).join('\n')],
  });
}

export function publishFamilyEvent(transaction: Transaction, familyId: string, event: AppEvent): void {
  publishEvents(transaction, [{ type: 'family_event', familyId, event }]);
}
