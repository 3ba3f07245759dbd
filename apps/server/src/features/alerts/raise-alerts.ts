import type { Alert } from '@family-safety/contract/alerts';
import type { Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { enqueueAlertPushes } from '../notifications/enqueue-push';
import { insertAlerts } from './alerts.queries';
import type { AlertRow } from './alerts.tables';
import { serializeAlert } from './serialize-alert';

/** Distributes over the `Alert` union, so that `payload` has to match `type`. */
type AlertContent<Variant = Alert> = Variant extends Alert ? Pick<Variant, 'type' | 'payload'> : never;

export type NewAlert = AlertContent & Pick<AlertRow, 'familyId' | 'deviceId' | 'occurredAt'>;

/** The one way to create alerts: stores them and delivers them to their families. */
export async function raiseAlerts(
  transaction: Transaction,
  jobs: JobQueue,
  newAlerts: NewAlert[],
  now: Date,
): Promise<AlertRow[]> {
  if (newAlerts.length === 0) return [];
  const alerts = await insertAlerts(
    transaction,
    newAlerts.map((alert) => ({ ...alert, createdAt: now })),
  );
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
