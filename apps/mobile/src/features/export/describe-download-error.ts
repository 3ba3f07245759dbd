import type { ApiErrorCode } from '../../errors/api-error';
import { describeError } from '../../errors/describe-error';
import { DownloadError } from '../../platform/archive-sharing';

const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  429: 'rate_limited',
};

export function describeDownloadError(error: unknown): string {
  if (error instanceof DownloadError && error.httpStatus !== null)
    return describeError({ code: ERROR_CODES_BY_STATUS[error.httpStatus] ?? 'internal_error' });
  return "The download didn't finish. Check your connection and your phone's free space, then try again.";
}
