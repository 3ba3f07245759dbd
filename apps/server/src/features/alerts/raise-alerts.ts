import { randomUUID } from 'node:crypto';
import type { Alert } from '@family-safety/contract/alerts';
import type { Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { enqueueAlertPushes } from '../notifications/enqueue-push';
import { insertAlerts } from './alerts.queries';
import type { AlertFields } from './alerts.tables';
import { serializeAlert } from './serialize-alert';

/** Distributes over the `Alert` union, so that `payload` has to match `type`. */
type AlertContent<Variant = Alert> = Variant extends Alert ? Pick<Variant, 'type' | 'payload'> : never;

export type NewAlert = AlertContent & Pick<AlertFields, 'familyId' | 'deviceId' | 'occurredAt'>;

/** The one way to create alerts: stores them and delivers them to their families. */
export async function raiseAlerts(
  transaction: Transaction,
  jobs: JobQueue,
  newAlerts: NewAlert[],
  now: Date,
): Promise<AlertFields[]> {
  if (newAlerts.length === 0) return [];
  const alerts = newAlerts.map((alert) => ({ ...alert, id: randomUUID(), readBy: [], createdAt: now }));
  insertAlerts(transaction, alerts);
  publishEvents(
    transaction,
    alerts.map((alert) => ({
      type: 'family_event',
      familyId: alert.familyId,
      event: { type: 'alert_created', alert: serializeAlert(alert) },
    })),
  );
  await enqueueAlertPushes(transaction, jobs, alerts);
  return alerts;
}
