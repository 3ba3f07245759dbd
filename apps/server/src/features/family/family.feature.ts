import type { ServerContext } from '../../server-context';
import { registerFamilyRoutes } from './family.routes';
import { deleteOldInviteFailures } from './invites.service';
import { createMemberJoinedHandler, MEMBER_JOINED_MAIL_JOB } from './member-joined-mail';
import { registerMemberRoutes } from './members.routes';
import { MEMBERSHIP_MAIL_JOB, sendMembershipMail } from './membership-mail';

export async function registerFamily({ httpServer, database, jobs, mailer, retention }: ServerContext): Promise<void> {
  registerFamilyRoutes(httpServer, database, jobs);
  registerMemberRoutes(httpServer, database, jobs);
  retention.addTask('deleteOldInviteFailures', (now) => deleteOldInviteFailures(database, now));
  await jobs.addWorker(MEMBER_JOINED_MAIL_JOB, createMemberJoinedHandler(database, mailer));
  await jobs.addWorker(MEMBERSHIP_MAIL_JOB, (data) => sendMembershipMail(database, mailer, data));
}
