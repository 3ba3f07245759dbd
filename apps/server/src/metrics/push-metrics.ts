import { Counter, type Registry } from 'prom-client';
import type { PushSender } from '../features/notifications/push-sender';

/** Returns a `PushSender` that counts the tickets and receipts of `pushSender` by status. */
export function countPushResults(pushSender: PushSender, registry: Registry): PushSender {
  const resultCounter = new Counter({
    name: 'family_safety_push_results_total',
    help: 'Push tickets and receipts. The statuses retryable, rejected and unregistered are failures.',
    labelNames: ['status'],
    registers: [registry],
  });
  // Prometheus detects no increase in the first sample of a series, so each failure status starts at 0.
  for (const status of ['retryable', 'rejected', 'unregistered']) resultCounter.inc({ status }, 0);

  return {
    async send(messages) {
      const tickets = await pushSender.send(messages);
      for (const { status } of tickets) resultCounter.inc({ status });
      return tickets;
    },
    async fetchReceipts(ticketIds) {
      const receipts = await pushSender.fetchReceipts(ticketIds);
      for (const { status } of receipts.values()) resultCounter.inc({ status });
      return receipts;
    },
  };
}
