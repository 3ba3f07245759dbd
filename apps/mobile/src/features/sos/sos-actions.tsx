import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { spacing } from '../../design/tokens';
import { useShowErrorToast } from '../../errors/use-show-error-toast';
import { useNow } from '../../formatting/use-now';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { DirectionsButton } from '../locations/directions-button';
import { describeSosLocation, type Sos } from './describe-sos';
import { SOS_BUTTON_COLORS } from './sos-colors';
import { useRespondToSosMutation } from './sos.api';

interface SosActionsProps {
  sos: Sos;
  onOpen: () => void;
  onResolve: () => void;
}

/** Every action but the call. */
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
      {respondedBy.length > 0 && <Button label="Resolve" icon={ShieldCheck} onPress={onResolve} {...secondaryProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  secondaryButton: { flexGrow: 1, minWidth: '45%' },
});
