import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { IconTile } from '../../design/icon-tile';
import { WatchIllustration } from '../../design/illustrations/watch-illustration';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { Text } from '../../design/text';
import { darkColors, radius, spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import type { DeviceProps } from '../devices/device-route';
import { useGetFamilyQuery } from '../family/family.api';
import { BindCountdown } from './bind-countdown';
import { useBindFlow } from './bind-flow';
import { BindStep } from './bind-step';
import { describeImei } from './describe-bind-request';
import { PhotoUploadStatus } from './photo-upload-status';

const CONFIRM_BUTTON_COLOR = '#17A672';

export function PendingStep({ device }: DeviceProps): ReactNode {
  const { deleteRequest, requestDeletion } = useBindFlow();
  return (
    <BindStep
      stepNumber={3}
      illustration={<WatchPromptIllustration />}
      title={`Confirm on ${device.childName}'s watch`}
      message="Tap the green tick on the watch to finish."
      footer={
        <>
          <ErrorBanner error={requestDeletion.error} />
          <Button variant="secondary" label="Cancel" onPress={() => void deleteRequest(device)} />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon={Hourglass} tone="primary" />}
          title="Waiting for the watch"
          subtitle={describeImei(device.imei)}
          trailing={<BindCountdown device={device} />}
        />
      </ListCard>
      <PhotoUploadStatus device={device} />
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
