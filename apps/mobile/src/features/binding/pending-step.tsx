import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { Text } from '../../design/text';
import { darkColors, radius, spacing } from '../../design/tokens';
import type { DeviceProps } from '../devices/device-route';
import { useGetFamilyQuery } from '../family/family.api';
import { BindStep } from './bind-step';
import { describeWatch } from './describe-bind-request';
import { CancelRequestFooter, PendingStatus } from './pending-parts';

const CONFIRM_BUTTON_COLOR = '#17A672';

export function PendingStep({ device }: DeviceProps): ReactNode {
  return (
    <BindStep
      stepNumber={3}
      device={device}
      illustration={<WatchPromptIllustration />}
      title={`Confirm on ${describeWatch(device)}`}
      message="Tap the green tick on the watch to finish."
      footer={<CancelRequestFooter device={device} />}
    >
      <PendingStatus device={device} />
    </BindStep>
  );
}

function WatchPromptIllustration(): ReactNode {
  const { data: family } = useGetFamilyQuery();
  return (
    <WatchIllustration isPulsing>
      <Text variant="captionStrong" color="onAccent" isCentered allowFontScaling={false} numberOfLines={3}>
        {`Join\n${family?.name ?? 'the family'}?`}
      </Text>
      <View style={styles.promptButtons}>
        <View style={[styles.promptButton, { backgroundColor: darkColors.controlMuted }]}>
          <X size={16} color={darkColors.onAccent} />
        </View>
        <View style={[styles.promptButton, { backgroundColor: CONFIRM_BUTTON_COLOR }]}>
          <Check size={16} color={darkColors.onAccent} />
        </View>
      </View>
    </WatchIllustration>
  );
}

const styles = StyleSheet.create({
  promptButtons: { flexDirection: 'row', gap: spacing.small },
  promptButton: { padding: spacing.small, borderRadius: radius.pill },
});
