import type { Downlink } from '@family-safety/contract/watch-protocol';

/** The wire side of one watch connection. Each protocol implements it. */
export interface WatchTransport {
  send(downlink: Downlink): void;
  /**
   * Requests a heartbeat. The protocol reports the answer with `WatchConnection.recordActivity`.
   * A transport without `ping` has to close a silent connection by itself.
   */
  ping?: () => void;
  /** `closeCode` is one of `CLOSE_CODES`. */
  close(closeCode: number): void;
}
