import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../database/database';
import type { DeviceRow } from '../devices/devices.tables';
import type { LocationPointRow } from '../locations/locations.tables';
import { isZoneCrossing, summarizeZones, type SummarizedZone, type ZoneSummary } from './zone-summary';
import { listSummarizedZones } from './zones.queries';
import type { SafeZoneRow } from './zones.tables';

const MAX_CACHED_DEVICES = 50_000;

type VersionedDevice = Pick<DeviceRow, 'id' | 'zoneVersion'>;

interface CacheEntry extends ZoneSummary {
  zoneVersion: number | null;
}

/** The zone summaries of recently reporting devices. An entry is valid while it has the `zoneVersion` of its device row. */
export class ZoneCache {
  private readonly entries = new LRUCache<string, CacheEntry>({ max: MAX_CACHED_DEVICES });

  /** The result can be wrong, because an entry can be validated only under its device's lock. */
  predictZoneCrossing(point: LocationPointRow): boolean {
    const entry = this.entries.peek(point.deviceId);
    return entry !== undefined && isZoneCrossing(entry, point);
  }

  deleteEntries(deviceIds: string[]): void {
    for (const deviceId of deviceIds) this.entries.delete(deviceId);
  }

  /** The transaction that changed `zones` can still fail, so their entry has no version and serves only predictions. */
  setUncommittedZones(deviceId: string, zones: SafeZoneRow[]): void {
    const summarizedZones = zones.map((zone) => ({ ...zone, hasMissedDeadline: zone.missedDeadlineAt !== null }));
    this.setEntry(deviceId, null, summarizedZones);
  }

  /** Returns the summaries by device id. `transaction` has locked `lockedDevices` and has not changed their zones. */
  async getSummaries(transaction: Transaction, lockedDevices: VersionedDevice[]): Promise<Map<string, ZoneSummary>> {
    const summariesByDeviceId = new Map<string, ZoneSummary>();
    const staleDevices: VersionedDevice[] = [];
    for (const device of lockedDevices) {
      const entry = this.entries.get(device.id);
      if (entry?.zoneVersion === device.zoneVersion) summariesByDeviceId.set(device.id, entry);
      else staleDevices.push(device);
    }
    if (staleDevices.length === 0) return summariesByDeviceId;

    const staleDeviceIds = staleDevices.map((device) => device.id);
    const zonesByDeviceId = await listSummarizedZones(transaction, staleDeviceIds);
    for (const { id, zoneVersion } of staleDevices) {
      summariesByDeviceId.set(id, this.setEntry(id, zoneVersion, zonesByDeviceId.get(id) ?? []));
    }
    return summariesByDeviceId;
  }

  private setEntry(deviceId: string, zoneVersion: number | null, zones: SummarizedZone[]): CacheEntry {
    const { isAwaitingPoint, packedZones } = summarizeZones(zones);
    const entry = { zoneVersion, isAwaitingPoint, packedZones };
    this.entries.set(deviceId, entry);
    return entry;
  }
}
