import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../design/button';
import { EmptyState } from '../design/empty-state';
import { IconIllustration } from '../design/illustrations/icon-illustration';
import { ScrollScreen } from '../design/screen';
import { usePlatformServices } from '../platform/platform-services';
import { useAppDispatch } from '../store/hooks';
import { discardCachedResponses } from './discard-cached-responses';

/** Replaces the whole app after an error during rendering. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { errorReporter } = usePlatformServices();
  const dispatch = useAppDispatch();
  useEffect(() => errorReporter.reportError(error), [errorReporter, error]);

  function reloadApp(): void {
    // A cached response may have caused `error`, and would cause it again.
    dispatch(discardCachedResponses());
    void retry();
  }

  return (
    <ScrollScreen header={null}>
      <StatusBar style="auto" />
      <EmptyState
        illustration={<IconIllustration icon={LifeBuoy} tone="warning" />}
        title="Something went wrong"
        message="Sorry, the app ran into a problem. Your child's watch isn't affected, and everything you've saved is still there."
      >
        <Button label="Reload the app" icon={RefreshCw} onPress={reloadApp} />
      </EmptyState>
    </ScrollScreen>
  );
}
