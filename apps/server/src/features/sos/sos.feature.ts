import type { ServerContext } from '../../server-context';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { runDueEscalations } from './sos-escalation.service';
import { sendSosMail, SOS_MAIL_JOB } from './sos-mail';
import { startSosReceiver } from './sos-receiver';
import { deleteSosUplinksBefore } from './sos.queries';
import { registerSosRoutes } from './sos.routes';

export async function registerSos(context: ServerContext): Promise<void> {
  const { openPool, httpServer, database, jobs, mailer, uplinks, scheduler, retention, logger } = context;
  const receiver = await startSosReceiver({ openPool, jobs, logger });
  context.addShutdownStep(receiver.stop);

  registerSosRoutes(httpServer, database, jobs);
  uplinks.addHandler('sos', receiver.receive, { isSequential: false });
  scheduler.addTask('runDueSosEscalations', (now) => runDueEscalations(database, jobs, now));
  retention.addTask('deleteOldSosUplinks', (now) => deleteSosUplinksBefore(database, calculateRetentionCutoff(now)));
  await jobs.addWorker(SOS_MAIL_JOB, (mail) => sendSosMail(database, mailer, mail));
}
