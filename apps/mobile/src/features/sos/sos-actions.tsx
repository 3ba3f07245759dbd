import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import { useNow } from '../../formatting/use-now';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { DirectionsButton } from '../locations/directions-button';
import { describeSosLocation, type Sos } from './describe-sos';
import { SosCallButton } from './sos-call-button';
import { SOS_BUTTON_COLORS } from './sos-colors';
import { useRespondToSosMutation } from './sos.api';

interface SosActionsProps {
  sos: Sos;
  onOpen: () => void;
  onResolve: () => void;
}

export function SosActions({ sos, onOpen, onResolve }: SosActionsProps): ReactNode {
  const userId = useAppSelector(selectUserId);
  const [respondToSos, { isLoading, error }] = useRespondToSosMutation();
  const location = describeSosLocation(sos, useNow())?.location;
  const { respondedBy } = sos.alert.payload;
  const hasResponded = respondedBy.some((responderId) => responderId === userId);
  const secondaryProps = { variant: SOS_BUTTON_COLORS.secondary, style: styles.secondaryButton };

  function sendResponse(): void {
    onOpen();
    void respondToSos(sos.alert.id);
  }

  return (
    <View style={styles.actions}>
      <ErrorBanner error={error} />
      <SosCallButton sos={sos} onPress={onOpen} />
      <View style={styles.secondaryButtons}>
        {!hasResponded && (
          <Button label="I'm on it" icon={Hand} isBusy={isLoading} onPress={sendResponse} {...secondaryProps} />
        )}
        {location && <DirectionsButton destination={location} {...secondaryProps} />}
        {respondedBy.length > 0 && (
          <Button label="Resolve" icon={ShieldCheck} onPress={onResolve} {...secondaryProps} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  secondaryButton: { flexGrow: 1, minWidth: '45%' },
});
