import type { Downlink } from '@family-safety/contract/watch-protocol';
import type { BoundWatch } from '../features/devices/watch-identity';
import type { DownlinkSourceName } from '../realtime/events';
import { SetMultimap } from '../set-multimap';

/** A feature that stores messages for watches. */
export interface DownlinkSource {
  name: DownlinkSourceName;
  /** Returns the stored downlinks that have not been sent on `watch.connectionId`, and records that they now have. */
  takeDownlinks: (watch: BoundWatch, now: Date) => Promise<Downlink[]>;
  /** Selects, in one query, those of `deviceIds` that may have a downlink for a new connection. */
  listPendingDevices: (deviceIds: string[]) => Promise<{ deviceId: string }[]>;
}

export class DownlinkSources {
  readonly sources: DownlinkSource[] = [];

  addSource(source: DownlinkSource): void {
    this.sources.push(source);
  }

  /** Returns, by device id, the sources that a new connection has to query. */
  async findPendingSources(deviceIds: string[]): Promise<SetMultimap<string, DownlinkSource>> {
    const sourcesByDeviceId = new SetMultimap<string, DownlinkSource>();
    for (const source of this.sources) {
      for (const { deviceId } of await source.listPendingDevices(deviceIds)) sourcesByDeviceId.add(deviceId, source);
    }
    return sourcesByDeviceId;
  }
}
