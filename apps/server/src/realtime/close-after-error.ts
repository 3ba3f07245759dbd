import { CLOSE_CODES } from '@family-safety/contract/transport';
import { AppError } from '../app-error';
import type { Logger } from '../logger';

/** The app signs out on the close code `unauthenticated`, so every other failure closes with `reconnect`. */
export function closeAfterError(socket: { close(closeCode: number): void }, error: unknown, logger: Logger): void {
  if (error instanceof AppError && error.code === 'unauthenticated') {
    socket.close(CLOSE_CODES.unauthenticated);
  } else {
    logger.error({ err: error }, 'Socket closed after an error');
    socket.close(CLOSE_CODES.reconnect);
  }
}
