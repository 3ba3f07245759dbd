import { MINUTE_MS } from '@family-safety/contract/time';
import { addAlertReader, listAlertRows } from '@family-safety/server/features/alerts/alerts.queries';
import { calculateRetentionCutoff } from '@family-safety/server/features/locations/retention-cutoff';
import type { SeedContext } from '../seed-context';

const UNREAD_ALERT_COUNT = 2;
const MAX_ALERT_COUNT = 1000;

/** Marks the alerts of uploaded history as read by both members, except the newest `UNREAD_ALERT_COUNT`. */
export async function seedReadAlerts({
  server: { database },
  familyId,
  adminUserId,
  memberUserId,
  now,
}: SeedContext): Promise<void> {
  const scope = { familyId, since: calculateRetentionCutoff(now) };
  const alerts = await listAlertRows(database, scope, undefined, MAX_ALERT_COUNT);
  const historyAlerts = alerts
    .slice(UNREAD_ALERT_COUNT)
    .filter(({ createdAt, occurredAt }) => createdAt.getTime() - occurredAt.getTime() >= MINUTE_MS);
  for (const { id: alertId } of historyAlerts) {
    await addAlertReader(database, { ...scope, alertId }, adminUserId);
    await addAlertReader(database, { ...scope, alertId }, memberUserId);
  }
}
