import { AppError } from '../../app-error';
import type { Logger } from '../../logger';
import type { Fault } from './fault';

/** Logs each cause once per connection, and nothing that the peer has sent. */
export class ConnectionLog {
  private readonly loggedCauses = new Set<string>();

  constructor(private readonly logger: Logger) {}

  recordFault(cause: Fault | AppError['code']): void {
    if (!this.loggedCauses.has(cause)) this.logger.warn({ errorCode: cause }, 'SeTracker connection fault');
    this.loggedCauses.add(cause);
  }

  recordError(error: unknown): void {
    if (error instanceof AppError) this.recordFault(error.code);
    else this.logger.error({ err: error }, 'SeTracker uplink failed');
  }
}
