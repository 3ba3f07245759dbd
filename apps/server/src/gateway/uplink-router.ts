import type { Uplink, UplinkOfType } from '@family-safety/contract/watch-protocol';
import pLimit from 'p-limit';
import type { BoundWatch } from '../features/devices/watch-identity';

const MAX_CONCURRENT_UPLINKS_PER_HANDLER = 3;

/** Resolves after the commit, and the gateway then acknowledges the uplink. An `AppError` is sent to the watch. */
type UplinkHandler<Message> = (watch: BoundWatch, uplink: Message, now: Date) => Promise<void>;

interface UplinkRoute {
  handleUplink: UplinkHandler<Uplink>;
  isSequential: boolean;
}

/** Each call is a transaction, so a burst from many watches would otherwise fill the shared connection pool's queue. */
function limitConcurrency<Message>(handleUplink: UplinkHandler<Message>): UplinkHandler<Message> {
  const runLimited = pLimit(MAX_CONCURRENT_UPLINKS_PER_HANDLER);
  return (watch, uplink, now) => runLimited(handleUplink, watch, uplink, now);
}

function chainRoutes(first: UplinkRoute, second: UplinkRoute): UplinkRoute {
  return {
    async handleUplink(watch, uplink, now) {
      await first.handleUplink(watch, uplink, now);
      await second.handleUplink(watch, uplink, now);
    },
    isSequential: first.isSequential || second.isSequential,
  };
}

/** Maps each uplink type to the features that handle it. */
export class UplinkRouter {
  private readonly routes = new Map<Uplink['type'], UplinkRoute>();

  /**
   * The handlers of one `type` run in order of registration.
   * A connection's sequential uplinks are handled one at a time, in order. Other uplinks wait for nothing.
   */
  addHandler<Type extends Uplink['type']>(
    type: Type,
    handleUplink: UplinkHandler<UplinkOfType<Type>>,
    { isSequential = true } = {},
  ): void {
    const handler = isSequential ? limitConcurrency(handleUplink) : handleUplink;
    const route = { handleUplink: handler as UplinkHandler<Uplink>, isSequential };
    const existingRoute = this.routes.get(type);
    this.routes.set(type, existingRoute ? chainRoutes(existingRoute, route) : route);
  }

  getRoute(type: Uplink['type']): UplinkRoute {
    const route = this.routes.get(type);
    if (!route) throw new Error(`No uplink handler registered: type=${type}`);
    return route;
  }
}
