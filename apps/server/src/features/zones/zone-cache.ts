import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../database/database';
import type { DeviceRow } from '../devices/devices.tables';
import { listZoneRows } from './zones.queries';
import type { SafeZoneRow } from './zones.tables';

const MAX_CACHED_DEVICES = 50_000;

type VersionedDevice = Pick<DeviceRow, 'id' | 'zoneVersion'>;

/** The zones of recently reporting devices. An entry is valid while it has the `zoneVersion` of its device row. */
export class ZoneCache {
  private readonly entries = new LRUCache<string, { zoneVersion: number; zones: SafeZoneRow[] }>({
    max: MAX_CACHED_DEVICES,
  });

  /** Returns the zones by device id. `transaction` has locked `lockedDevices` and has not changed their zones. */
  async getZones(
    transaction: Transaction,
    lockedDevices: VersionedDevice[],
  ): Promise<Map<string, readonly SafeZoneRow[]>> {
    const zonesByDeviceId = new Map<string, SafeZoneRow[]>();
    const staleDevices: VersionedDevice[] = [];
    for (const device of lockedDevices) {
      const entry = this.entries.get(device.id);
      const isValid = entry?.zoneVersion === device.zoneVersion;
      zonesByDeviceId.set(device.id, isValid ? entry.zones : []);
      if (!isValid) staleDevices.push(device);
    }
    if (staleDevices.length === 0) return zonesByDeviceId;

    const staleDeviceIds = staleDevices.map((device) => device.id);
    for (const zone of await listZoneRows(transaction, staleDeviceIds)) zonesByDeviceId.get(zone.deviceId)?.push(zone);
    for (const { id, zoneVersion } of staleDevices)
      this.entries.set(id, { zoneVersion, zones: zonesByDeviceId.get(id) ?? [] });
    return zonesByDeviceId;
  }
}
