import { ALERT_PAGE_SIZE, type Alert, type UnreadAlertCount } from '@family-safety/contract/alerts';
import type { Page } from '@family-safety/contract/primitives';
import { AppError } from '../../app-error';
import { requireDevicePermission, requireFamilyPermission } from '../../authorization/require-permission';
import { buildPage } from '../../database/build-page';
import { runTransaction, type Database, type Queryable } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { formatAlertCursor, parseAlertCursor } from './alert-cursor';
import { addAlertReader, countUnreadAlertRows, findAlertRow, listAlertRows, type AlertScope } from './alerts.queries';
import type { AlertRow } from './alerts.tables';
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

async function requireAlertRow(database: Queryable, scope: AlertScope & { alertId: string }): Promise<AlertRow> {
  const alert = await findAlertRow(database, scope);
  if (!alert) throw new AppError('not_found', `Alert not found: alertId=${scope.alertId}`);
  return alert;
}

function markScopeRead(database: Database, scope: AlertScope, userId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await addAlertReader(transaction, scope, userId);
    publishEvents(transaction, [{ type: 'user_event', userId, event: { type: 'alerts_read' } }]);
  });
}

export async function listAlerts(
  database: Database,
  request: AlertsRequest & { cursor?: string },
  now: Date,
): Promise<Page<Alert>> {
  const scope = await authorizeScope(database, request, now);
  const cursor = request.cursor === undefined ? undefined : parseAlertCursor(request.cursor);
  const rows = await listAlertRows(database, scope, cursor, ALERT_PAGE_SIZE + 1);
  return buildPage(rows, ALERT_PAGE_SIZE, serializeAlert, formatAlertCursor);
}

export async function getAlert(database: Queryable, { userId, alertId }: AlertRequest, now: Date): Promise<Alert> {
  const scope = await authorizeScope(database, { userId }, now);
  return serializeAlert(await requireAlertRow(database, { ...scope, alertId }));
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
  const scope = { ...(await authorizeScope(database, { userId }, now)), alertId };
  await requireAlertRow(database, scope);
  await markScopeRead(database, scope, userId);
}
