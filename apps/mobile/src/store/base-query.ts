import { ErrorResponseSchema, isErrorCode } from '@family-safety/contract/errors';
import { SECOND_MS } from '@family-safety/contract/time';
import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import * as v from 'valibot';
import type { ApiError, ApiErrorCode } from '../errors/api-error';
import type { PlatformServices } from '../platform/platform-services';
import { connectionFailed, serverResponded } from './connectivity.slice';
import { selectServerUrl, selectToken, signedOut, type SessionState } from './session.slice';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_ERROR_STATUSES: unknown[] = [502, 503, 504];

/** RTK Query reports `PARSING_ERROR` both for invalid JSON and for a connection that fails during the body. */
function isConnectionError(error: FetchBaseQueryError): boolean {
  if (error.status === 'PARSING_ERROR') return !error.error.startsWith('SyntaxError');
  return error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR';
}

function classifyError(error: FetchBaseQueryError): ApiErrorCode {
  if (isConnectionError(error)) return 'unreachable';
  if (v.is(ErrorResponseSchema, error.data) && isErrorCode(error.data.error.code)) return error.data.error.code;
  const httpStatus = error.status === 'PARSING_ERROR' ? error.originalStatus : error.status;
  return GATEWAY_ERROR_STATUSES.includes(httpStatus) ? 'unreachable' : 'unexpected_response';
}

/** Sends a request to the selected server with the session token, and records what its outcome says about both. */
export const sendApiRequest: BaseQueryFn<string | FetchArgs, unknown, ApiError> = async (
  request,
  api,
  extraOptions,
) => {
  const getState = api.getState as () => { session: SessionState };
  const token = selectToken(getState());
  const sendRequest = fetchBaseQuery({
    baseUrl: selectServerUrl(getState()) ?? undefined,
    fetchFn: (api.extra as PlatformServices).fetch,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders(headers) {
      if (token !== null) headers.set('Authorization', `Bearer ${token}`);
    },
  });

  const result = await sendRequest(request, api, extraOptions);
  const code = result.error && classifyError(result.error);
  // A request that the app itself has aborted says nothing about the server.
  if (!api.signal.aborted) api.dispatch(code === 'unreachable' ? connectionFailed() : serverResponded());
  // A late answer to a previous session's request must not end the current session.
  if (code === 'unauthenticated' && token !== null && token === selectToken(getState())) api.dispatch(signedOut());
  return code ? { error: { code } } : { data: result.data };
};
