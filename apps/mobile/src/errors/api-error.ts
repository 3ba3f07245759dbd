import { isErrorCode, type ErrorCode } from '@family-safety/contract/errors';

/** `unreachable`: no answer came from the API. `unexpected_response`: the answer does not follow the API's contract. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'unexpected_response';

/** The error of every RTK Query endpoint. */
export interface ApiError {
  code: ApiErrorCode;
}

/** Accepts any thrown or returned value. One that is not an `ApiError` counts as `internal_error`. */
export function getErrorCode(error: unknown): ApiErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
  return isErrorCode(code) || code === 'unreachable' || code === 'unexpected_response' ? code : 'internal_error';
}
