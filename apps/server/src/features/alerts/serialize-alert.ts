import { AlertSchema, type Alert } from '@family-safety/contract/alerts';
import * as v from 'valibot';
import type { AlertFields } from './alerts.tables';

/** Parsing checks that `payload` matches `type`, and removes the internal columns. */
export function serializeAlert(alert: AlertFields): Alert {
  return v.parse(AlertSchema, {
    ...alert,
    occurredAt: alert.occurredAt.toISOString(),
    createdAt: alert.createdAt.toISOString(),
  });
}
