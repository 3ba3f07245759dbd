import { SECOND_MS } from '@family-safety/contract/time';
import { Histogram, type Registry } from 'prom-client';
import type { ServerContext } from '../server-context';

export function registerAlertMetrics(
  registry: Registry,
  { clock, events }: Pick<ServerContext, 'clock' | 'events'>,
): void {
  const latencyHistogram = new Histogram({
    name: 'family_safety_alert_latency_seconds',
    help: "The time from the start of an alert's transaction until this process sends the alert to its app sockets.",
    labelNames: ['type'],
    registers: [registry],
  });

  events.subscribe('family_event', ({ event }) => {
    if (event.type !== 'alert_created') return;
    const { type, createdAt } = event.alert;
    latencyHistogram.observe({ type }, (clock.now().getTime() - Date.parse(createdAt)) / SECOND_MS);
  });
}
