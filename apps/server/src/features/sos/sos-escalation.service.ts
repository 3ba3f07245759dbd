import { SOS_REPEAT_INTERVAL_MS } from '@family-safety/contract/sos';
import { addMilliseconds } from '@family-safety/contract/time';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import type { JobQueue } from '../../scheduler/job-queue';
import { enqueuePush } from '../notifications/enqueue-push';
import { enqueueSosMails } from './sos-mail';
import { buildReminderPush, buildRepeatPush } from './sos-pushes';
import {
  deleteEscalation,
  findUnresolvedSos,
  lockDueEscalations,
  updateEscalation,
  type Escalation,
} from './sos.queries';

/** Limits how long a run holds its row locks, for which a new press of the same device waits. */
const MAX_ESCALATIONS_PER_RUN = 50;

async function runNextStep(transaction: Transaction, jobs: JobQueue, escalation: Escalation, now: Date): Promise<void> {
  const { deviceId, nextStep } = escalation;
  const alert = await findUnresolvedSos(transaction, deviceId);
  // Retention deletes an alert after 30 days, resolved or not.
  if (!alert) return deleteEscalation(transaction, deviceId);

  if (nextStep === 'reminder') {
    await enqueuePush(transaction, jobs, buildReminderPush(alert, escalation));
    return updateEscalation(transaction, deviceId, { nextStep, dueAt: null });
  }
  if (nextStep === 'first_repeat') await enqueueSosMails(transaction, jobs, alert, escalation, now);
  await enqueuePush(transaction, jobs, buildRepeatPush(alert, escalation, now));
  const dueAt = addMilliseconds(now, SOS_REPEAT_INTERVAL_MS);
  return updateEscalation(transaction, deviceId, { nextStep: 'repeat', dueAt });
}

/** Sends the repeats, mails and reminders whose deadline has passed. */
export function runDueEscalations(database: Database, jobs: JobQueue, now: Date): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const escalation of await lockDueEscalations(transaction, now, MAX_ESCALATIONS_PER_RUN)) {
      await runNextStep(transaction, jobs, escalation, now);
    }
  });
}
