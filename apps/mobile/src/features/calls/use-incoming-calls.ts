import { useEffect } from 'react';
import { useAutomaticRetry } from '../../errors/use-automatic-retry';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openIncomingCall, selectIsCallInProgress, selectShownCallIds } from './call.slice';
import { useListIncomingCallsQuery } from './calls.api';

/** Opens the incoming screen for each ringing call. A second child's call waits until the current call has ended. */
export function useIncomingCalls(): void {
  const dispatch = useAppDispatch();
  const isCallInProgress = useAppSelector(selectIsCallInProgress);
  const shownCallIds = useAppSelector(selectShownCallIds);
  const callsQuery = useListIncomingCallsQuery();
  useAutomaticRetry(callsQuery);
  const nextCall = callsQuery.data?.find(({ id }) => !shownCallIds.includes(id));

  useEffect(() => {
    if (nextCall && !isCallInProgress) dispatch(openIncomingCall(nextCall));
  }, [nextCall, isCallInProgress, dispatch]);
}
