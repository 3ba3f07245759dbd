import type { Coordinates } from '@family-safety/contract/geometry';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radar from 'lucide-react-native/icons/radar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { StatusLine } from '../../design/status-line';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { ErrorBanner } from '../../errors/error-banner';
import { DirectionsButton } from './directions-button';
import type { RefreshState } from './refresh-state';
import type { LocationRefresh } from './use-location-refresh';

const STATUS_LINES: Record<Exclude<RefreshState, 'idle'>, ComponentProps<typeof StatusLine>> = {
  queued: { icon: Hourglass, tone: 'neutral', text: 'Waiting to reach the watch…' },
  locating: { icon: Radar, tone: 'primary', text: 'Sent. The watch is finding its location…' },
  updated: { icon: CircleCheck, tone: 'success', text: 'Location updated' },
  failed: { icon: CircleAlert, tone: 'warning', text: "The watch couldn't find its location" },
  unanswered: { icon: CircleAlert, tone: 'warning', text: 'Watch did not answer' },
};

interface LocationActionsProps {
  refresh: LocationRefresh;
  location: Coordinates | null;
}

/** "Refresh location" with its progress, and Directions. */
export function LocationActions({ refresh, location }: LocationActionsProps): ReactNode {
  const { isNarrow } = useTextSpace();
  return (
    <>
      {refresh.state !== 'idle' && <StatusLine {...STATUS_LINES[refresh.state]} />}
      <ErrorBanner error={refresh.error} />
      <View style={styles.buttons}>
        <Button
          label={isNarrow ? 'Refresh' : 'Refresh location'}
          icon={RefreshCw}
          isBusy={refresh.state === 'queued' || refresh.state === 'locating'}
          isDisabled={!refresh.canRequest}
          onPress={refresh.requestLocation}
          style={styles.button}
        />
        {location && <DirectionsButton destination={location} style={styles.button} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, maxWidth: '100%' },
});
