import type { CallKind } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { Text } from '../../design/text';
import { radius, spacing } from '../../design/tokens';
import { useNow } from '../../formatting/use-now';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppDispatch } from '../../store/hooks';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useFormatMember } from '../family/use-format-member';
import { callColors } from './call-colors';
import { CallFrame } from './call-frame';
import { describeOutcome, type CallOutcome } from './call-outcome';
import { CallPortrait } from './call-portrait';
import { callClosed } from './call.slice';
import { useDialWatch } from './use-dial-watch';
import { useStartCall } from './use-start-call';

const OUTCOME_TIMEOUT_MS = 30 * SECOND_MS;

const CALL_LABELS = { retry: 'Try again', call_again: 'Call again', call_back: 'Call back' };

interface CallOutcomeScreenProps extends DeviceSummaryProps {
  kind: CallKind;
  outcome: CallOutcome;
}

/** The screen covers the SOS card, so it closes by itself after `OUTCOME_TIMEOUT_MS`. */
function useAutomaticClose({ endedAtMs }: CallOutcome): void {
  const dispatch = useAppDispatch();
  const isExpired = useNow(SECOND_MS).getTime() - endedAtMs >= OUTCOME_TIMEOUT_MS;
  useEffect(() => {
    if (isExpired) dispatch(callClosed());
  }, [isExpired, dispatch]);
}

export function CallOutcomeScreen({ device, kind, outcome }: CallOutcomeScreenProps): ReactNode {
  const { externalApps } = usePlatformServices();
  const dispatch = useAppDispatch();
  const startCall = useStartCall();
  const dialWatch = useDialWatch(device);
  const formatMember = useFormatMember();
  useAutomaticClose(outcome);

  const { title, subtitle, message, action } = describeOutcome(outcome, { childName: device.childName, formatMember });
  const canDial = dialWatch !== null && (action === 'retry' || action === 'open_settings');
  const actionProps = { variant: canDial ? callColors.control : callColors.selected, style: styles.action };
  const close = (): void => void dispatch(callClosed());

  const footer = (
    <>
      {canDial && <Button label="Dial SIM number" icon={Phone} variant={callColors.selected} onPress={dialWatch} />}
      <View style={styles.actions}>
        <Button label="Close" variant={callColors.control} onPress={close} style={styles.action} />
        {action === 'open_settings' && (
          <Button label="Open Settings" onPress={() => void externalApps.openSettings()} {...actionProps} />
        )}
        {action && action !== 'open_settings' && (
          <Button label={CALL_LABELS[action]} onPress={() => startCall(device, kind)} {...actionProps} />
        )}
      </View>
    </>
  );

  return (
    <CallFrame childName={device.childName} footer={footer} onBack={close}>
      <CallPortrait device={device}>
        <View accessible role="alert" aria-live="polite" style={styles.description}>
          <Text variant="title" color="onAccent" isCentered>
            {title}
          </Text>
          {subtitle && (
            <Text variant="labelStrong" isCentered maxFontSizeMultiplier={1.5} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
          {message && (
            <Text isCentered maxFontSizeMultiplier={1.5} style={styles.mutedText}>
              {message}
            </Text>
          )}
        </View>
      </CallPortrait>
    </CallFrame>
  );
}

const styles = StyleSheet.create({
  description: { maxWidth: 320, alignItems: 'center', gap: spacing.small, paddingTop: spacing.small },
  subtitle: {
    ...callColors.control,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
  },
  mutedText: { color: callColors.textMuted },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.medium },
  action: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
