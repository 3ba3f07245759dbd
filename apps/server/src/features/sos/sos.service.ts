import {
  SOS_REMINDER_DELAY_MS,
  type SosAlert,
  type SosOpeningInput,
  type SosOutcome,
} from '@family-safety/contract/sos';
import { addMilliseconds } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { requireFamilyPermission } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { getUser } from '../account/account.queries';
import { addAlertReader } from '../alerts/alerts.queries';
import { getAlert } from '../alerts/alerts.service';
import { enqueuePush } from '../notifications/enqueue-push';
import { buildResolutionPush } from './sos-pushes';
import {
  deleteEscalation,
  listFamilyUnresolvedSos,
  lockEscalation,
  updateEscalation,
  updateSosAlert,
  type Escalation,
} from './sos.queries';

interface SosRequest {
  userId: string;
  alertId: string;
  now: Date;
}

interface UnresolvedSos {
  alert: SosAlert;
  escalation: Escalation;
}

function addUserId(userIds: string[], userId: string): string[] {
  return userIds.includes(userId) ? userIds : [...userIds, userId];
}

async function getSosAlert(transaction: Transaction, { userId, alertId, now }: SosRequest): Promise<SosAlert> {
  const alert = await getAlert(transaction, { userId, alertId }, now);
  if (alert.type !== 'sos') throw new AppError('not_found', `SOS not found: alertId=${alertId}, type=${alert.type}`);
  return alert;
}

/** Authorizes the request. `escalation` is undefined if the SOS is resolved. */
async function lockSos(
  transaction: Transaction,
  request: SosRequest,
): Promise<{ alert: SosAlert; escalation: Escalation | undefined }> {
  await requireFamilyPermission(transaction, request.userId, 'handle_sos');
  const { deviceId } = await getSosAlert(transaction, request);
  const escalation = await lockEscalation(transaction, deviceId);
  // The previous holder of the lock may have changed the alert.
  const alert = await getSosAlert(transaction, request);
  return { alert, escalation: alert.payload.resolution ? undefined : escalation };
}

async function lockUnresolvedSos(transaction: Transaction, request: SosRequest): Promise<UnresolvedSos> {
  const { alert, escalation } = await lockSos(transaction, request);
  if (!escalation) throw new AppError('sos_already_resolved', `SOS already resolved: alertId=${alert.id}`);
  return { alert, escalation };
}

/** Applies `change` and tells the family. Every action of a member also opens and reads the SOS. */
async function applyMemberAction(
  transaction: Transaction,
  { alert, escalation: { deviceId, familyId, nextStep } }: UnresolvedSos,
  { userId, alertId, now }: SosRequest,
  change: Partial<SosAlert['payload']> = {},
): Promise<SosAlert> {
  if (nextStep !== 'reminder') {
    const dueAt = addMilliseconds(now, SOS_REMINDER_DELAY_MS);
    await updateEscalation(transaction, deviceId, { nextStep: 'reminder', dueAt });
  }
  await addAlertReader(transaction, { familyId, alertId, since: new Date(alert.occurredAt) }, userId);
  const payload = { ...alert.payload, openedBy: addUserId(alert.payload.openedBy, userId), ...change };
  const updatedAlert = await updateSosAlert(transaction, alertId, { payload });
  publishEvents(transaction, [
    { type: 'family_event', familyId, event: { type: 'alert_updated', alert: updatedAlert } },
    { type: 'user_event', userId, event: { type: 'alerts_read' } },
  ]);
  return updatedAlert;
}

export async function listUnresolvedSos(database: Database, userId: string): Promise<SosAlert[]> {
  const { familyId } = await requireFamilyPermission(database, userId, 'view');
  return listFamilyUnresolvedSos(database, familyId);
}

/** Changes nothing if the SOS is resolved, or has been pressed again since the member saw `pressCount`. */
export function openSos(database: Database, request: SosRequest, { pressCount }: SosOpeningInput): Promise<SosAlert> {
  return runTransaction(database, async (transaction) => {
    const { alert, escalation } = await lockSos(transaction, request);
    const isOutdated = pressCount !== undefined && pressCount < alert.payload.pressCount;
    if (!escalation || isOutdated) return alert;
    return applyMemberAction(transaction, { alert, escalation }, request);
  });
}

export function respondToSos(database: Database, request: SosRequest): Promise<SosAlert> {
  return runTransaction(database, async (transaction) => {
    const sos = await lockUnresolvedSos(transaction, request);
    const respondedBy = addUserId(sos.alert.payload.respondedBy, request.userId);
    return applyMemberAction(transaction, sos, request, { respondedBy });
  });
}

export function resolveSos(
  database: Database,
  jobs: JobQueue,
  request: SosRequest,
  outcome: SosOutcome,
): Promise<SosAlert> {
  return runTransaction(database, async (transaction) => {
    const sos = await lockUnresolvedSos(transaction, request);
    const resolution = { outcome, userId: request.userId, resolvedAt: request.now.toISOString() };
    const alert = await applyMemberAction(transaction, sos, request, { resolution });
    await deleteEscalation(transaction, alert.deviceId);
    const { displayName } = await getUser(transaction, request.userId);
    await enqueuePush(transaction, jobs, buildResolutionPush(alert, sos.escalation, { outcome, displayName }));
    return alert;
  });
}
