import type { Uplink, UplinkOfType } from '@family-safety/contract/watch-protocol';
import type { BoundWatch } from '../features/devices/watch-identity';

/** Resolves after the commit, and the gateway then acknowledges the uplink. An `AppError` is sent to the watch. */
type UplinkHandler<Message> = (watch: BoundWatch, uplink: Message, now: Date) => Promise<void>;

interface UplinkRoute {
  handleUplink: UplinkHandler<Uplink>;
  isSequential: boolean;
}

/** Maps each uplink type to the feature that handles it. */
export class UplinkRouter {
  private readonly routes = new Map<Uplink['type'], UplinkRoute>();

  /** A connection's sequential uplinks are handled one at a time, in order. Other uplinks wait for nothing. */
  addHandler<Type extends Uplink['type']>(
    type: Type,
    handleUplink: UplinkHandler<UplinkOfType<Type>>,
    { isSequential = true } = {},
  ): void {
    this.routes.set(type, { handleUplink: handleUplink as UplinkHandler<Uplink>, isSequential });
  }

  getRoute(type: Uplink['type']): UplinkRoute {
    const route = this.routes.get(type);
    if (!route) throw new Error(`No uplink handler registered: type=${type}`);
    return route;
  }
}
