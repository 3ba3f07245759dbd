import type { Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { DeviceRow } from '../devices/devices.tables';
import { incrementZoneVersions } from './zones.queries';

/** Invalidates the copies of the devices' zones: the zone cache of every process, and the cache of every app. */
export function invalidateZones(transaction: Transaction, lockedDevices: Pick<DeviceRow, 'id' | 'familyId'>[]): void {
  incrementZoneVersions(
    transaction,
    lockedDevices.map((device) => device.id),
  );
  publishEvents(
    transaction,
    lockedDevices.map(({ id, familyId }) => ({
      type: 'family_event',
      familyId,
      event: { type: 'zones_updated', deviceId: id },
    })),
  );
}
