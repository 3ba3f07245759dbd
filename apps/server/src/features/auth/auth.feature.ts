import type { ServerContext } from '../../server-context';
import { registerAuthRoutes } from './auth.routes';
import { deleteExpiredSessions } from './sessions.service';
import { deleteOldChallenges } from './sign-in-limits';

export function registerAuth({ httpServer, database, mailer, logger, config, retention }: ServerContext): void {
  registerAuthRoutes(
    httpServer,
    { database, mailer, logger, secretKey: config.SECRET_KEY },
    config.SIGN_IN_REQUESTS_PER_MINUTE,
  );
  retention.addTask('deleteOldChallenges', (now) => deleteOldChallenges(database, now));
  retention.addTask('deleteExpiredSessions', (now) => deleteExpiredSessions(database, now));
}
