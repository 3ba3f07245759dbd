import type { ServerContext } from '../../server-context';
import { registerExportRoutes } from './export.routes';
import { RunningExports } from './running-exports';

export function registerExport({ httpServer, database, fileStorage, logger, events }: ServerContext): void {
  const runningExports = new RunningExports(events);
  registerExportRoutes(httpServer, { database, fileStorage, logger }, runningExports);
  // A shutdown waits for open responses, and a download can take hours.
  httpServer.addHook('preClose', (done) => {
    runningExports.abortAll();
    done();
  });
}
