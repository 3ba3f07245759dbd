import { Gauge, type Registry } from 'prom-client';
import type { WatchConnections } from '../gateway/watch-connections';
import type { ServerContext } from '../server-context';

export function registerConnectionMetrics(
  registry: Registry,
  { appConnections, events }: Pick<ServerContext, 'appConnections' | 'events'>,
  watchConnections: WatchConnections,
): void {
  new Gauge({
    name: 'family_safety_connections',
    help: 'The open sockets of this process.',
    labelNames: ['client'],
    registers: [registry],
    collect() {
      this.set({ client: 'watch' }, watchConnections.list().length);
      this.set({ client: 'app' }, appConnections.countConnections());
    },
  });
  new Gauge({
    name: 'family_safety_ready',
    help: '1 while this process receives events from PostgreSQL, otherwise 0.',
    registers: [registry],
    collect() {
      this.set(Number(events.isListening()));
    },
  });
}
