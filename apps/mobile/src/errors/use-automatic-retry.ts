import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect } from 'react';
import { selectIsOffline, selectSocketConnection } from '../store/connectivity.slice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { getErrorCode } from './api-error';
import type { QueryStatus } from './query-status';

/** Short, because a call rings for only 45 seconds. */
export const AUTOMATIC_RETRY_DELAY_MS = 2 * SECOND_MS;

/** One failed request marks the phone as offline, but its socket can stay connected, and then no refetch follows. */
function selectIsAwaitingReconnection(state: RootState): boolean {
  return selectIsOffline(state) && selectSocketConnection(state) === null;
}

/** Repeats the failed request of a query for which no screen offers Retry. */
export function useAutomaticRetry({ error, isFetching, refetch }: QueryStatus): void {
  const isAwaitingReconnection = useAppSelector(selectIsAwaitingReconnection);
  // `not_found` means that the user has no family.
  const shouldRetry =
    error !== undefined && getErrorCode(error) !== 'not_found' && !isFetching && !isAwaitingReconnection;

  useEffect(() => {
    if (!shouldRetry) return;
    const timer = setInterval(() => void refetch(), AUTOMATIC_RETRY_DELAY_MS);
    return () => clearInterval(timer);
  }, [shouldRetry, refetch]);
}
