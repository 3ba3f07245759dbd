import { EXPORT_FILE_NAME, EXPORT_PATH } from '@family-safety/contract/export';
import type { HttpServer } from '../../http/http-server';
import { exportFamily, type ExportDependencies } from './export.service';
import type { RunningExports } from './running-exports';

const MAX_EXPORTS_PER_MINUTE = 3;

export function registerExportRoutes(
  server: HttpServer,
  dependencies: ExportDependencies,
  runningExports: RunningExports,
): void {
  server.get(
    EXPORT_PATH,
    {
      config: { rateLimit: { max: MAX_EXPORTS_PER_MINUTE } },
      schema: { summary: "Download all of the family's data as a zip archive" },
    },
    async ({ userId, sessionId, now, log }, reply) => {
      const archive = await exportFamily(dependencies, userId, now);
      runningExports.add(archive, { userId, sessionId });
      archive.once('error', (error) => log.error({ err: error, userId }, 'Export failed'));
      return reply
        .type('application/zip')
        .header('Content-Disposition', `attachment; filename="${EXPORT_FILE_NAME}"`)
        .send(archive);
    },
  );
}
