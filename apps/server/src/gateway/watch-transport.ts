import type { Downlink } from '@family-safety/contract/watch-protocol';

/** The wire side of one watch connection. Each protocol implements it. */
export interface WatchTransport {
  send(downlink: Downlink): void;
  /** Requests a heartbeat. The protocol reports the answer with `WatchConnection.recordActivity`. */
  ping(): void;
  /** `closeCode` is one of `CLOSE_CODES`. */
  close(closeCode: number): void;
}
