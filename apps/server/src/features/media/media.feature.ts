import type { ServerContext } from '../../server-context';
import { registerMediaRoutes } from './media.routes';
import { deleteDetachedMedia } from './media.service';

export function registerMedia({ httpServer, database, fileStorage, logger, retention }: ServerContext): void {
  registerMediaRoutes(httpServer, { database, fileStorage });
  retention.addTask('deleteDetachedMedia', (now) => deleteDetachedMedia({ database, fileStorage }, logger, now));
}
