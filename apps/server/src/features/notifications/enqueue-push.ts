import { PushDataSchema } from '@family-safety/contract/notifications';
import { IdSchema } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import type { Transaction } from '../../database/database';
import type { JobQueue, JobType } from '../../scheduler/job-queue';
import type { AlertFields } from '../alerts/alerts.tables';
import { generatePushSequences } from './push-deliveries.queries';
import { isUrgentPush } from './push-policy';

const FamilyPushSchema = v.object({
  familyId: IdSchema,
  /** A member who does not receive the push, such as the one who caused it. */
  exceptUserId: v.optional(IdSchema),
  /** Neither `title` nor `body` contains coordinates, an address or chat text. */
  title: v.string(),
  body: v.string(),
  data: PushDataSchema,
  /** Set by `enqueuePushes`. The jobs of earlier versions have none. */
  sequence: v.optional(v.number()),
});
export type FamilyPush = v.InferOutput<typeof FamilyPushSchema>;

export const URGENT_PUSH_JOB: JobType<FamilyPush> = {
  name: 'urgent-push',
  dataSchema: FamilyPushSchema,
  isUrgent: true,
};
export const PUSH_JOB: JobType<FamilyPush> = { name: 'push', dataSchema: FamilyPushSchema };
export const ALERT_PUSH_JOB: JobType<{ alertIds: string[] }> = {
  name: 'alert-push',
  dataSchema: v.object({ alertIds: v.array(IdSchema) }),
};

/**
 * Sends `pushes` after `transaction` commits. Recipients, tokens and settings are read at the time of sending.
 * `transaction` has to hold the lock that orders the changes of their watch or SOS, so that their sequences have that order.
 */
export async function enqueuePushes(transaction: Transaction, jobs: JobQueue, pushes: FamilyPush[]): Promise<void> {
  const sequences = await generatePushSequences(transaction, pushes.length);
  const numberedPushes = pushes.map((push, index) => ({ ...push, sequence: sequences[index] }));
  const urgentPushes = numberedPushes.filter(({ data }) => isUrgentPush(data.type));
  const otherPushes = numberedPushes.filter(({ data }) => !isUrgentPush(data.type));
  await jobs.enqueue(transaction, URGENT_PUSH_JOB, urgentPushes);
  await jobs.enqueue(transaction, PUSH_JOB, otherPushes);
}

/** Costs a location batch one insert. An `sos` alert is excluded, because the SOS feature pushes and repeats it. */
export async function enqueueAlertPushes(
  transaction: Transaction,
  jobs: JobQueue,
  alerts: AlertFields[],
): Promise<void> {
  const alertIds = alerts.filter((alert) => alert.type !== 'sos').map((alert) => alert.id);
  if (alertIds.length > 0) await jobs.enqueue(transaction, ALERT_PUSH_JOB, [{ alertIds }]);
}
