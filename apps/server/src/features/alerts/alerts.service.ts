import { ALERT_PAGE_SIZE, type Alert, type UnreadAlertCount } from '@family-safety/contract/alerts';
import type { Page } from '@family-safety/contract/primitives';
import { AppError } from '../../app-error';
import { requireDevicePermission, requireFamilyPermission } from '../../authorization/require-permission';
import { runTransaction, type Database, type Queryable } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { formatAlertCursor, parseAlertCursor } from './alert-cursor';
import { addAlertReader, countUnreadAlertRows, findAlertRow, listAlertRows, type AlertScope } from './alerts.queries';
import { serializeAlert } from './serialize-alert';

interface AlertsRequest {
  userId: string;
  /** Without it, the request applies to every device of the user's family. */
  deviceId?: string;
}

interface AlertRequest {
  userId: string;
  alertId: string;
}

async function authorizeScope(
  database: Queryable,
  { userId, deviceId }: AlertsRequest,
  now: Date,
): Promise<AlertScope> {
  const { familyId } =
    deviceId === undefined
      ? await requireFamilyPermission(database, userId, 'view')
      : await requireDevicePermission(database, { userId, deviceId }, 'view');
  return { familyId, deviceId, since: calculateRetentionCutoff(now) };
}

function markScopeRead(database: Database, scope: AlertScope, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await addAlertReader(transaction, scope, userId);
    await publishEvents(transaction, [{ type: 'user_event', userId, event: { type: 'alerts_read' } }]);
  });
}

export async function listAlerts(
  database: Database,
  request: AlertsRequest & { cursor?: string },
  now: Date,
): Promise<Page<Alert>> {
  const scope = await authorizeScope(database, request, now);
  const cursor = request.cursor === undefined ? undefined : parseAlertCursor(request.cursor);
  // The extra row shows whether another page exists.
  const rows = await listAlertRows(database, scope, cursor, ALERT_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, ALERT_PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(serializeAlert),
    nextCursor: lastRow && rows.length > ALERT_PAGE_SIZE ? formatAlertCursor(lastRow) : null,
  };
}

export async function getAlert(database: Queryable, { userId, alertId }: AlertRequest, now: Date): Promise<Alert> {
  const scope = await authorizeScope(database, { userId }, now);
  const alert = await findAlertRow(database, { ...scope, alertId });
  if (!alert) throw new AppError('not_found', `Alert not found: alertId=${alertId}`);
  return serializeAlert(alert);
}

export async function countUnreadAlerts(
  database: Database,
  request: AlertsRequest,
  now: Date,
): Promise<UnreadAlertCount> {
  const scope = await authorizeScope(database, request, now);
  return { unreadCount: await countUnreadAlertRows(database, scope, request.userId) };
}

export async function markAllAlertsRead(database: Database, request: AlertsRequest, now: Date): Promise<void> {
  await markScopeRead(database, await authorizeScope(database, request, now), request.userId);
}

export async function markAlertRead(database: Database, { userId, alertId }: AlertRequest, now: Date): Promise<void> {
  await getAlert(database, { userId, alertId }, now);
  const scope = await authorizeScope(database, { userId }, now);
  await markScopeRead(database, { ...scope, alertId }, userId);
}
