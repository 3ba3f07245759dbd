import type { Downlink } from '@family-safety/contract/watch-protocol';
import type { BoundWatch } from '../features/devices/watch-identity';

/** Returns the stored downlinks that have not been sent on `watch.connectionId`, and records that they now have. */
type DownlinkSource = (watch: BoundWatch, now: Date) => Promise<Downlink[]>;

/** The features that store messages for a watch. They are queried at each connection and `downlink_pending` event. */
export class DownlinkSources {
  private readonly sources: DownlinkSource[] = [];

  addSource(source: DownlinkSource): void {
    this.sources.push(source);
  }

  async takeDownlinks(watch: BoundWatch, now: Date): Promise<Downlink[]> {
    const downlinksBySource = await Promise.all(this.sources.map((source) => source(watch, now)));
    return downlinksBySource.flat();
  }
}
