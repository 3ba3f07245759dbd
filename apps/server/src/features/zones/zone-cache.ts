import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../database/database';
import type { DeviceRow } from '../devices/devices.tables';
import type { ZoneSummary } from './zone-summary';
import { listZoneSummaries } from './zones.queries';

const MAX_CACHED_DEVICES = 50_000;

type VersionedDevice = Pick<DeviceRow, 'id' | 'zoneVersion'>;

/** The zone summaries of recently reporting devices. An entry is valid while it has the `zoneVersion` of its device row. */
export class ZoneCache {
  private readonly entries = new LRUCache<string, { zoneVersion: number; zones: ZoneSummary[] }>({
    max: MAX_CACHED_DEVICES,
  });

  /** Returns the zones by device id. `transaction` has locked `lockedDevices` and has not changed their zones. */
  async getZones(
    transaction: Transaction,
    lockedDevices: VersionedDevice[],
  ): Promise<Map<string, readonly ZoneSummary[]>> {
    const zonesByDeviceId = new Map<string, ZoneSummary[]>();
    const staleDevices: VersionedDevice[] = [];
    for (const device of lockedDevices) {
      const entry = this.entries.get(device.id);
      const isValid = entry?.zoneVersion === device.zoneVersion;
      zonesByDeviceId.set(device.id, isValid ? entry.zones : []);
      if (!isValid) staleDevices.push(device);
    }
    if (staleDevices.length === 0) return zonesByDeviceId;

    const staleDeviceIds = staleDevices.map((device) => device.id);
    for (const { deviceId, zones } of await listZoneSummaries(transaction, staleDeviceIds)) {
      zonesByDeviceId.set(deviceId, zones);
    }
    for (const { id, zoneVersion } of staleDevices)
      this.entries.set(id, { zoneVersion, zones: zonesByDeviceId.get(id) ?? [] });
    return zonesByDeviceId;
  }
}
