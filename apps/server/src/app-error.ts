import type { ErrorCode } from '@family-safety/contract/errors';

/** An error that is reported to the caller. `message` names the parameters and values, and is never logged. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
