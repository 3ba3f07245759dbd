import { IdSchema } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { Mailer } from '../../mail/mailer';
import type { JobType } from '../../scheduler/job-queue';
import { getUser } from '../account/account.queries';
import { getFamilyRow, listMembers } from './family.queries';

const MemberJoinedSchema = v.object({ familyId: IdSchema, joinedUserId: IdSchema, recipientUserId: IdSchema });
type MemberJoined = v.InferOutput<typeof MemberJoinedSchema>;

export const MEMBER_JOINED_MAIL_JOB: JobType<MemberJoined> = {
  name: 'member-joined-mail',
  dataSchema: MemberJoinedSchema,
};

/** Sends nothing if either user has left the family since the job was enqueued. */
export async function sendMemberJoinedMail(
  database: Database,
  mailer: Mailer,
  { familyId, joinedUserId, recipientUserId }: MemberJoined,
): Promise<void> {
  const members = await listMembers(database, familyId);
  const joinedMember = members.find((member) => member.userId === joinedUserId);
  if (!joinedMember || !members.some((member) => member.userId === recipientUserId)) return;

  const family = await getFamilyRow(database, familyId);
  const recipient = await getUser(database, recipientUserId);
  await mailer.send({
    to: recipient.authId,
    subject: `${joinedMember.displayName} joined ${family.name}`,
    text:
      `${joinedMember.displayName} joined ${family.name} in Family Safety Tracker with your family's invite code, ` +
      'and can now see where the children are.',
  });
}
