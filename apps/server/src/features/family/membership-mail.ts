import { IdSchema } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { Mail, Mailer } from '../../mail/mailer';
import type { JobType } from '../../scheduler/job-queue';
import { findUserById } from '../account/account.queries';

/** It holds nothing about the family, because the job can outlive it. */
const MembershipChangeSchema = v.object({
  userId: IdSchema,
  change: v.picklist(['removed', 'family_deleted', 'became_owner']),
});
type MembershipChange = v.InferOutput<typeof MembershipChangeSchema>;

export const MEMBERSHIP_MAIL_JOB: JobType<MembershipChange> = {
  name: 'membership-mail',
  dataSchema: MembershipChangeSchema,
};

const ACCESS_ENDED_TEXT =
  "You no longer see where the children are, and you won't get their SOS alerts, calls or messages. " +
  'You still have your account, and can create or join a family in the app.';

const MAIL_CONTENTS: Record<MembershipChange['change'], Omit<Mail, 'to'>> = {
  removed: {
    subject: 'You were removed from your family in Family Safety Tracker',
    text: `An admin removed you from your family in Family Safety Tracker.\n\n${ACCESS_ENDED_TEXT}`,
  },
  family_deleted: {
    subject: 'Your family was deleted from Family Safety Tracker',
    text: `The owner deleted your family and all its records from Family Safety Tracker.\n\n${ACCESS_ENDED_TEXT}`,
  },
  became_owner: {
    subject: "You are now your family's owner in Family Safety Tracker",
    text: 'The previous owner has left and chose you to take over. You can manage the members and watches in Settings.',
  },
};

export async function sendMembershipMail(
  database: Database,
  mailer: Mailer,
  { userId, change }: MembershipChange,
): Promise<void> {
  const recipient = await findUserById(database, userId);
  if (recipient) await mailer.send({ to: recipient.authId, ...MAIL_CONTENTS[change] });
}
