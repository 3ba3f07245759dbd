import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { ListSkeleton } from '../../design/skeleton';
import { ErrorState } from '../../errors/error-state';
import { useAppDispatch } from '../../store/hooks';
import { openIncomingCall } from './call.slice';
import { useGetCallQuery } from './calls.api';

/** The target of a call's notification. It loads the call, hands it to `CallLayer`, and leaves the stack. */
export function CallLinkScreen(): ReactNode {
  const { callId } = useLocalSearchParams<{ callId: string }>();
  const dispatch = useAppDispatch();
  const query = useGetCallQuery(callId);
  const call = query.currentData;
  const isLoaded = call !== undefined;

  const openCall = useEffectEvent(() => {
    if (call?.direction === 'from_watch') dispatch(openIncomingCall(call));
    if (router.canGoBack()) router.back();
    else router.replace('/');
  });
  useEffect(() => {
    if (isLoaded) openCall();
  }, [isLoaded]);

  return (
    <ScrollScreen header={<StackHeader title="Call" />}>
      {query.error ? (
        <ErrorState title="We couldn't load this call" query={query} />
      ) : (
        <ListSkeleton label="Loading the call" />
      )}
    </ScrollScreen>
  );
}
