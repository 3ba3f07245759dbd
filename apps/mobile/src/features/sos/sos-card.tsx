import { StatusBar } from 'expo-status-bar';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { ModalPortal } from '../../design/modal-host';
import { lightColors, MIN_TOUCH_TARGET, radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useBackButton } from '../../design/use-back-button';
import { useTextSpace } from '../../design/use-text-space';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsCallInProgress, selectIsCallScreenOpen } from '../calls/call.slice';
import type { Sos } from './describe-sos';
import { SosActions } from './sos-actions';
import { SosCallButton } from './sos-call-button';
import { SOS_BUTTON_COLORS } from './sos-colors';
import { SosDetails } from './sos-details';
import { SosDialWarning } from './sos-dial-warning';
import { SosHeading } from './sos-heading';
import { SosOutcomeChoice } from './sos-outcome-choice';
import { useShouldDialSim } from './use-should-dial-sim';

/** A window below this height gets a smaller heading, which leaves room for the map. */
const COMPACT_WINDOW_HEIGHT = 740;

interface SosCardProps {
  sos: Sos;
  /** Every unresolved SOS of the family. The card offers to switch to the others. */
  unresolvedSos: Sos[];
  /** Called for every touch on the card, and for a button that a screen reader activates. */
  onOpen: () => void;
  onSelect: (sos: Sos) => void;
  onClose: () => void;
}

function CloseButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable label="Close" onPress={onPress} style={styles.closeButton}>
      <X size={22} color={SOS_BUTTON_COLORS.secondary.color} />
    </Touchable>
  );
}

function SosCardContent({ sos, unresolvedSos, onOpen, onSelect, onClose }: SosCardProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // With `isShort`, only the call button stays in view, so that the others do not displace the location.
  const { isShort } = useTextSpace();
  const isCallInProgress = useAppSelector(selectIsCallInProgress);
  const isPhoneOffline = useAppSelector(selectIsOffline);
  const shouldDialSim = useShouldDialSim(sos.device);
  const [isChoosingOutcome, setIsChoosingOutcome] = useState(false);
  const otherSos = unresolvedSos.filter(({ alert }) => alert.id !== sos.alert.id);
  const label = `SOS from ${sos.childName}`;
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  /** Returns false, which leaves the touch to the control under it. */
  function observeTouch(): boolean {
    onOpen();
    return false;
  }

  const actions = <SosActions sos={sos} onOpen={onOpen} onResolve={() => setIsChoosingOutcome(true)} />;
  return (
    <View
      role="alertdialog"
      // A modal card would hide the button of a minimized call from VoiceOver.
      aria-modal={!isCallInProgress}
      aria-label={label}
      onStartShouldSetResponderCapture={observeTouch}
      style={[StyleSheet.absoluteFill, styles.card, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <SosHeading sos={sos} isCompact={windowHeight < COMPACT_WINDOW_HEIGHT || otherSos.length > 0} />
        <CloseButton onPress={onClose} />
        {otherSos.map((other) => (
          <Button
            key={other.alert.id}
            label={`${other.childName} needs help too`}
            icon={Siren}
            variant={SOS_BUTTON_COLORS.secondary}
            onPress={() => onSelect(other)}
          />
        ))}
        {isChoosingOutcome ? (
          <SosOutcomeChoice sos={sos} onCancel={() => setIsChoosingOutcome(false)} />
        ) : (
          <>
            {isPhoneOffline && <Banner tone="warning" icon={WifiOff} message="You're offline, so this can't update" />}
            {shouldDialSim && sos.device && (
              <SosDialWarning device={sos.device} pressedAt={sos.alert.payload.pressedAt} onCloseCard={onClose} />
            )}
            <SosDetails sos={sos} />
            {isShort && actions}
          </>
        )}
      </ScrollView>
      {!isChoosingOutcome && (
        <View style={styles.footer}>
          <SosCallButton device={sos.device} colors={SOS_BUTTON_COLORS.primary} onPress={onOpen} />
          {!isShort && actions}
        </View>
      )}
    </View>
  );
}

/** The full-screen card of an unresolved SOS. It covers every screen and sheet, and yields to the call screen. */
export function SosCard(props: SosCardProps): ReactNode {
  const isCallScreenOpen = useAppSelector(selectIsCallScreenOpen);
  const { id, payload } = props.sos.alert;
  // Beneath the call screen, the card would still take Android's back button and the screen reader's focus.
  if (isCallScreenOpen) return null;
  return (
    <ModalPortal hostName="sos">
      <SosCardContent key={`${id}/${payload.pressCount}`} {...props} />
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: lightColors.sos },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  footer: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  closeButton: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.large,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: SOS_BUTTON_COLORS.secondary.backgroundColor,
  },
});
