import { formatAlertTitle } from '@family-safety/contract/alert-titles';
import { IdSchema } from '@family-safety/contract/primitives';
import type { SosAlert } from '@family-safety/contract/sos';
import * as v from 'valibot';
import { findMembership } from '../../authorization/authorization.queries';
import type { Database, Transaction } from '../../database/database';
import type { Mailer } from '../../mail/mailer';
import type { JobQueue, JobType } from '../../scheduler/job-queue';
import { getUser } from '../account/account.queries';
import { listMembers } from '../family/family.queries';
import { describePress } from './sos-pushes';
import { findUnresolvedSos, type SosDevice } from './sos.queries';

const SosMailSchema = v.object({
  familyId: IdSchema,
  /** Unbinding finds and deletes the job by this id. */
  deviceId: IdSchema,
  userId: IdSchema,
  subject: v.string(),
  text: v.string(),
});
type SosMail = v.InferOutput<typeof SosMailSchema>;

export const SOS_MAIL_JOB: JobType<SosMail> = { name: 'sos-mail', dataSchema: SosMailSchema };

/** One job per member, so that a refused address delays no other member's mail. */
export async function enqueueSosMails(
  transaction: Transaction,
  jobs: JobQueue,
  alert: SosAlert,
  device: SosDevice,
  now: Date,
): Promise<void> {
  const { familyId, childName } = device;
  const subject = formatAlertTitle(alert, childName);
  const text =
    `${describePress(alert, device, now)} Nobody in your family has opened the alert yet.\n\n` +
    `Open Family Safety Tracker now to find and call ${childName}.`;
  const members = await listMembers(transaction, familyId);
  await jobs.enqueue(
    transaction,
    SOS_MAIL_JOB,
    members.map(({ userId }) => ({ familyId, deviceId: alert.deviceId, userId, subject, text })),
  );
}

/** Sends nothing if, since the job was enqueued, the user has left the family or a member has opened the SOS. */
export async function sendSosMail(
  database: Database,
  mailer: Mailer,
  { familyId, deviceId, userId, subject, text }: SosMail,
): Promise<void> {
  const membership = await findMembership(database, userId);
  const alert = await findUnresolvedSos(database, deviceId);
  if (membership?.familyId !== familyId || !alert || alert.payload.openedBy.length > 0) return;
  const recipient = await getUser(database, userId);
  await mailer.send({ to: recipient.authId, subject, text });
}
