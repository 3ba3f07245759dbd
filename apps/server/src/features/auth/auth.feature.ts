import type { ServerContext } from '../../server-context';
import { registerSessionRoutes } from './sessions.routes';
import { deleteExpiredSessions } from './sessions.service';
import { deleteOldChallenges } from './sign-in-limits';
import { registerSignInRoutes } from './sign-in.routes';

export function registerAuth({ httpServer, database, mailer, logger, config, retention }: ServerContext): void {
  registerSignInRoutes(
    httpServer,
    { database, mailer, logger, secretKey: config.SECRET_KEY },
    config.SIGN_IN_REQUESTS_PER_MINUTE,
  );
  registerSessionRoutes(httpServer, database);
  retention.addTask('deleteOldChallenges', (now) => deleteOldChallenges(database, now));
  retention.addTask('deleteExpiredSessions', (now) => deleteExpiredSessions(database, now));
}
