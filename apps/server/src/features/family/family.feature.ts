import type { ServerContext } from '../../server-context';
import { registerFamilyRoutes } from './family.routes';
import { deleteOldInviteFailures } from './invites.service';
import { MEMBER_JOINED_MAIL_JOB, sendMemberJoinedMail } from './member-joined-mail';

export async function registerFamily({ httpServer, database, jobs, mailer, retention }: ServerContext): Promise<void> {
  registerFamilyRoutes(httpServer, database, jobs);
  retention.addTask('deleteOldInviteFailures', (now) => deleteOldInviteFailures(database, now));
  await jobs.addWorker(MEMBER_JOINED_MAIL_JOB, (data) => sendMemberJoinedMail(database, mailer, data));
}
