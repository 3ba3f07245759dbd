import type { ErrorReporter } from './error-reporter';
import type { Logger } from './logger';

/** Replaces Node's own report of an uncaught error or unhandled rejection, which bypasses the logger's filter. */
export function exitOnUncaughtError(logger: Logger, errorReporter: ErrorReporter): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught error');
    void errorReporter.close().finally(() => process.exit(1));
  });
}
