import { IdSchema } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import { createBatchQueue } from '../../batch-queue';
import type { Database } from '../../database/database';
import type { Mail, Mailer } from '../../mail/mailer';
import type { JobType } from '../../scheduler/job-queue';
import { listMailRecipients, type MailRecipient } from './family.queries';

const MemberJoinedSchema = v.object({ familyId: IdSchema, joinedUserId: IdSchema, recipientUserId: IdSchema });
type MemberJoined = v.InferOutput<typeof MemberJoinedSchema>;

export const MEMBER_JOINED_MAIL_JOB: JobType<MemberJoined> = {
  name: 'member-joined-mail',
  dataSchema: MemberJoinedSchema,
};

function buildMail({ displayName, familyName }: MailRecipient, recipient: MailRecipient): Mail {
  return {
    to: recipient.emailAddress,
    subject: `${displayName} joined ${familyName}`,
    text:
      `${displayName} joined ${familyName} in Family Safety Tracker with your family's invite code, ` +
      'and can now see where the children are.',
  };
}

/** The handler sends nothing if either user has left the family since the job was enqueued. */
export function createMemberJoinedHandler(database: Database, mailer: Mailer): (data: MemberJoined) => Promise<void> {
  // The jobs of one poll share a query. Run separately, they would occupy the whole pool.
  const familyQueue = createBatchQueue(Infinity, (familyIds: string[]) => listMailRecipients(database, familyIds));

  return async ({ familyId, joinedUserId, recipientUserId }) => {
    const members = (await familyQueue.enqueue(familyId)).filter((member) => member.familyId === familyId);
    const joinedMember = members.find((member) => member.userId === joinedUserId);
    const recipient = members.find((member) => member.userId === recipientUserId);
    if (joinedMember && recipient) await mailer.send(buildMail(joinedMember, recipient));
  };
}
