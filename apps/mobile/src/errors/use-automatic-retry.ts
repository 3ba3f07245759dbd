import { SECOND_MS } from '@family-safety/contract/time';
import { calculateBackoffDelayMs } from '@family-safety/socket-client/backoff';
import { useEffect } from 'react';
import { selectIsOffline, selectSocketConnection } from '../store/connectivity.slice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { getErrorCode } from './api-error';
import type { QueryStatus } from './query-status';

/** The first delay. Short, because a call rings for only 45 seconds. */
export const AUTOMATIC_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Limits the delay to between 4 and 8 seconds. */
const MAX_BACKOFF_EXPONENT = 3;

/** One failed request marks the phone as offline, but its socket can stay connected, and then no refetch follows. */
function selectIsAwaitingReconnection(state: RootState): boolean {
  return selectIsOffline(state) && selectSocketConnection(state) === null;
}

function calculateRetryDelayMs(retryCount: number): number {
  if (retryCount === 0) return AUTOMATIC_RETRY_DELAY_MS;
  return calculateBackoffDelayMs(Math.min(retryCount + 1, MAX_BACKOFF_EXPONENT), Math.random());
}

/** Repeats the failed request of a query for which no screen offers Retry. */
export function useAutomaticRetry({ error, refetch }: QueryStatus): void {
  const isAwaitingReconnection = useAppSelector(selectIsAwaitingReconnection);
  // `not_found` means that the user has no family.
  const shouldRetry = error !== undefined && getErrorCode(error) !== 'not_found' && !isAwaitingReconnection;

  // A query keeps its error until a request succeeds, and `refetch` does nothing while one is in flight.
  useEffect(() => {
    if (!shouldRetry) return;
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRetry(retryCount: number): void {
      timer = setTimeout(() => {
        scheduleRetry(retryCount + 1);
        refetch();
      }, calculateRetryDelayMs(retryCount));
    }
    scheduleRetry(0);
    return () => clearTimeout(timer);
  }, [shouldRetry, refetch]);
}
