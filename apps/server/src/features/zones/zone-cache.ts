import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../database/database';
import type { DeviceRow } from '../devices/devices.tables';
import { summarizeZones, type ZoneSummary } from './zone-summary';
import { listSummarizedZones } from './zones.queries';

const MAX_CACHED_DEVICES = 50_000;

type VersionedDevice = Pick<DeviceRow, 'id' | 'zoneVersion'>;

/** The zone summaries of recently reporting devices. An entry is valid while it has the `zoneVersion` of its device row. */
export class ZoneCache {
  private readonly entries = new LRUCache<string, { zoneVersion: number; summary: ZoneSummary }>({
    max: MAX_CACHED_DEVICES,
  });

  /** Returns the summaries by device id. `transaction` has locked `lockedDevices` and has not changed their zones. */
  async getSummaries(transaction: Transaction, lockedDevices: VersionedDevice[]): Promise<Map<string, ZoneSummary>> {
    const summariesByDeviceId = new Map<string, ZoneSummary>();
    const staleDevices: VersionedDevice[] = [];
    for (const device of lockedDevices) {
      const entry = this.entries.get(device.id);
      if (entry?.zoneVersion === device.zoneVersion) summariesByDeviceId.set(device.id, entry.summary);
      else staleDevices.push(device);
    }
    if (staleDevices.length === 0) return summariesByDeviceId;

    const staleDeviceIds = staleDevices.map((device) => device.id);
    const zonesByDeviceId = await listSummarizedZones(transaction, staleDeviceIds);
    for (const { id, zoneVersion } of staleDevices) {
      const summary = summarizeZones(zonesByDeviceId.get(id) ?? []);
      summariesByDeviceId.set(id, summary);
      this.entries.set(id, { zoneVersion, summary });
    }
    return summariesByDeviceId;
  }
}
