import { isNotNull, sql } from 'drizzle-orm';
import { Gauge, type Registry } from 'prom-client';
import type { Database } from '../database/database';
import { pushDeliveries } from '../features/notifications/notifications.tables';

type CountItems = () => Promise<number> | number;

export interface QueueMetrics {
  /** `countItems` is called at every scrape. */
  addQueue(queueName: string, countItems: CountItems): void;
}

export function registerQueueMetrics(registry: Registry, database: Database): QueueMetrics {
  const queues = new Map<string, CountItems>([
    ['database_pool', () => database.$client.waitingCount],
    ['jobs', () => database.$count(sql`pgboss.job`, sql`state < 'completed'`)],
    ['pushes', () => database.$count(pushDeliveries, isNotNull(pushDeliveries.nextAttemptAt))],
  ]);

  new Gauge({
    name: 'family_safety_queue_depth',
    help: 'The items that wait or are in progress. The queues jobs and pushes are shared by all processes.',
    labelNames: ['queue'],
    registers: [registry],
    async collect() {
      this.reset();
      // A queue whose query fails is omitted, so that the other metrics stay available during a database outage.
      await Promise.allSettled([...queues].map(async ([queue, countItems]) => this.set({ queue }, await countItems())));
    },
  });
  return { addQueue: (queueName, countItems) => void queues.set(queueName, countItems) };
}
