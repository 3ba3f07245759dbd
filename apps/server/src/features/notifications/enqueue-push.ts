import { PushDataSchema } from '@family-safety/contract/notifications';
import { IdSchema } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import type { Transaction } from '../../database/database';
import type { JobQueue, JobType } from '../../scheduler/job-queue';
import type { AlertFields } from '../alerts/alerts.tables';
import { generatePushSequence } from './push-deliveries.queries';
import { isUrgentPush } from './push-policy';

const FamilyPushSchema = v.object({
  familyId: IdSchema,
  /** A member who does not receive the push, such as the one who caused it. */
  exceptUserId: v.optional(IdSchema),
  /** Neither `title` nor `body` contains coordinates, an address or chat text. */
  title: v.string(),
  body: v.string(),
  data: PushDataSchema,
  /** A value of `pushSequence`, which `enqueuePush` generates if it is missing. The jobs of version 0.1.0 have none. */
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
 * Sends `push` after `transaction` commits. Recipients, tokens and settings are read at the time of sending.
 * `transaction` has to hold the lock that orders the changes of its watch or SOS, so that the sequences have that order.
 */
export async function enqueuePush(transaction: Transaction, jobs: JobQueue, push: FamilyPush): Promise<void> {
  const sequence = push.sequence ?? (await generatePushSequence(transaction));
  await jobs.enqueue(transaction, isUrgentPush(push.data.type) ? URGENT_PUSH_JOB : PUSH_JOB, [{ ...push, sequence }]);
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
