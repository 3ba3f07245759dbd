import type { Alert } from '@family-safety/contract/alerts';
import type { FamilyWithWatch } from './scenarios';

/** Newest first. */
export function listAlerts({ admin }: FamilyWithWatch): Promise<Alert[]> {
  return admin.list<Alert>('/v1/alerts');
}

export async function listAlertTypes(family: FamilyWithWatch): Promise<Alert['type'][]> {
  const alerts = await listAlerts(family);
  return alerts.map((alert) => alert.type);
}
