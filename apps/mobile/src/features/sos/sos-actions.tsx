import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { spacing } from '../../design/tokens';
import { useShowErrorToast } from '../../errors/use-show-error-toast';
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
  const [respondToSos, { isLoading }] = useRespondToSosMutation();
  const showErrorToast = useShowErrorToast();
  const location = describeSosLocation(sos, useNow())?.location;
  const { respondedBy } = sos.alert.payload;
  const hasResponded = respondedBy.some((responderId) => responderId === userId);
  const secondaryProps = { variant: SOS_BUTTON_COLORS.secondary, style: styles.secondaryButton };

  async function sendResponse(): Promise<void> {
    onOpen();
    const { error } = await respondToSos(sos.alert.id);
    if (!error) return;
    showErrorToast("We couldn't tell your family", error);
  }

  return (
    <ScrollView bounces={false} style={styles.footer} contentContainerStyle={styles.actions}>
      <SosCallButton device={sos.device} colors={SOS_BUTTON_COLORS.primary} onPress={onOpen} />
      <View style={styles.secondaryButtons}>
        {!hasResponded && (
          <Button
            label="I'm on it"
            icon={Hand}
            isBusy={isLoading}
            onPress={() => void sendResponse()}
            {...secondaryProps}
          />
        )}
        {location && <DirectionsButton destination={location} {...secondaryProps} />}
        {respondedBy.length > 0 && (
          <Button label="Resolve" icon={ShieldCheck} onPress={onResolve} {...secondaryProps} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text, the buttons scroll instead of displacing the location.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  actions: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  secondaryButton: { flexGrow: 1, minWidth: '45%' },
});
