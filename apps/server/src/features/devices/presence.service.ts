import { addMilliseconds, SECOND_MS } from '@family-safety/contract/time';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { publishEvents } from '../../realtime/events';
import { closeOfflineAlerts } from '../device-status/offline-alerts.service';
import { lockAuthenticatedDevice } from './authenticate-watch';
import { publishDeviceChanges } from './device-events';
import type { DeviceRow } from './devices.tables';
import {
  clearOverduePresence,
  deleteClaims,
  insertClaim,
  lockBoundDevicesByImei,
  renewClaims,
  replaceConnections,
  updatePresence,
  type PresenceUpdate,
} from './presence.queries';
import type { BoundWatch, WatchIdentity } from './watch-identity';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/** The time for which a watch stays online after the process that holds its connection has crashed. */
export const PRESENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

interface ConnectionState {
  identity: WatchIdentity;
  watch: BoundWatch | null;
  lastSeenAtMs: number;
}

function listPresenceUpdates(connections: ConnectionState[]): PresenceUpdate[] {
  return connections.flatMap(({ watch, lastSeenAtMs }) =>
    watch ? [{ deviceId: watch.deviceId, connectionId: watch.connectionId, lastSeenAt: new Date(lastSeenAtMs) }] : [],
  );
}

function listUnboundConnectionIds(connections: ConnectionState[]): string[] {
  return connections.filter(({ watch }) => !watch).map(({ identity }) => identity.connectionId);
}

export interface AuthenticatingConnection {
  identity: WatchIdentity;
  /**
   * Can become true during the authentication. A closed connection still gets its binding, for the uplinks that it has
   * received. It does not become current, because the watch may already have connected to another process.
   */
  isClosed: boolean;
}

interface NewConnection {
  device: DeviceRow;
  connectionId: string;
}

function buildBoundWatch({ device: { id, familyId, imei }, connectionId }: NewConnection): BoundWatch {
  return { connectionId, imei, deviceId: id, familyId };
}

/** Makes each connection the current one of its device, whose row the caller has locked. */
async function setWatchesOnline(
  transaction: Transaction,
  connections: NewConnection[],
  now: Date,
): Promise<BoundWatch[]> {
  if (connections.length === 0) return [];
  const watches = connections.map(buildBoundWatch);
  await replaceConnections(transaction, watches, { now, onlineUntil: addMilliseconds(now, PRESENCE_TIMEOUT_MS) });

  const previousRows = connections.map(({ device }) => device);
  const offlineAlertIds = previousRows.flatMap(({ offlineAlertId }) => offlineAlertId ?? []);
  await closeOfflineAlerts(transaction, offlineAlertIds, now);
  publishEvents(
    transaction,
    previousRows.flatMap(({ imei, connectionId }) =>
      connectionId ? [{ type: 'watch_superseded', imei, connectionId }] : [],
    ),
  );
  publishDeviceChanges(transaction, previousRows);
  return watches;
}

export async function setWatchOnline(
  transaction: Transaction,
  device: DeviceRow,
  connectionId: string,
  now: Date,
): Promise<BoundWatch> {
  return getSingleRow(await setWatchesOnline(transaction, [{ device, connectionId }], now));
}

/**
 * Connects, in one transaction, the first open one of `connections` that has each bound watch's secret, and authenticates
 * the closed ones. The others, which are unbound, repeated or have a wrong secret, are absent from the result and need
 * `connectWatch`.
 */
export function connectKnownWatches(
  database: Database,
  connections: AuthenticatingConnection[],
  now: Date,
): Promise<BoundWatch[]> {
  return runTransaction(database, async (transaction) => {
    const imeis = connections.map(({ identity }) => identity.imei);
    const openConnections: NewConnection[] = [];
    const closedConnections: NewConnection[] = [];
    for (const device of await lockBoundDevicesByImei(transaction, imeis)) {
      const matches = connections
        .filter(({ identity }) => identity.imei === device.imei && identity.secretHash === device.secretHash)
        .map(({ identity, isClosed }) => ({ device, connectionId: identity.connectionId, isClosed }));
      const firstOpenMatch = matches.find(({ isClosed }) => !isClosed);
      if (firstOpenMatch) openConnections.push(firstOpenMatch);
      closedConnections.push(...matches.filter(({ isClosed }) => isClosed));
    }
    const onlineWatches = await setWatchesOnline(transaction, openConnections, now);
    return [...onlineWatches, ...closedConnections.map(buildBoundWatch)];
  });
}

/** Authenticates a new connection. Returns null if the connection is unbound. */
export function connectWatch(
  database: Database,
  connection: AuthenticatingConnection,
  now: Date,
): Promise<BoundWatch | null> {
  const { identity } = connection;
  return runTransaction(database, async (transaction) => {
    const device = await lockAuthenticatedDevice(transaction, identity, now);
    if (connection.isClosed) return device && buildBoundWatch({ device, connectionId: identity.connectionId });
    if (!device) {
      await insertClaim(transaction, identity, addMilliseconds(now, PRESENCE_TIMEOUT_MS));
      return null;
    }
    return setWatchOnline(transaction, device, identity.connectionId, now);
  });
}

/** Extends the deadline of each connection that is still current, and returns the ids of those connections. */
export function renewPresence(database: Database, connections: ConnectionState[], now: Date): Promise<Set<string>> {
  const deadline = addMilliseconds(now, PRESENCE_TIMEOUT_MS);
  return runTransaction(database, async (transaction) => {
    const renewedDevices = await updatePresence(transaction, listPresenceUpdates(connections), deadline);
    const renewedClaims = await renewClaims(transaction, listUnboundConnectionIds(connections), deadline);
    return new Set([...renewedDevices, ...renewedClaims].map(({ connectionId }) => connectionId));
  });
}

export function disconnectWatches(database: Database, connections: ConnectionState[]): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const disconnectedDevices = await updatePresence(transaction, listPresenceUpdates(connections), null);
    await deleteClaims(transaction, listUnboundConnectionIds(connections));
    publishDeviceChanges(transaction, disconnectedDevices);
  });
}

export function expirePresence(database: Database, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    publishDeviceChanges(transaction, await clearOverduePresence(transaction, now));
  });
}
