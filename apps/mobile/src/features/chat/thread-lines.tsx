import type { Message } from '@family-safety/contract/chat';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Star from 'lucide-react-native/icons/star';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../design/chip';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useIsCallDisabled } from '../calls/use-is-call-disabled';
import { useStartCall } from '../calls/use-start-call';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { PillButton } from './pill-button';

export function PointsLine({ text, note }: { text: string; note: string | null }): ReactNode {
  return (
    <View style={styles.line}>
      <Chip tone="warning" icon={Star} text={text} />
      {note !== null && (
        <Text variant="caption" color="textMuted" isCentered>
          “{note}”
        </Text>
      )}
    </View>
  );
}

interface CallLineProps extends DeviceSummaryProps {
  text: string;
  timeText: string;
  message: Message;
}

export function CallLine({ device, text, timeText, message }: CallLineProps): ReactNode {
  const startCall = useStartCall();
  const isCallDisabled = useIsCallDisabled(device);
  const callKind = message.kind === 'video_call' ? 'video' : 'voice';
  const isMissed = message.senderType === 'device' && message.durationS === null;
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textMuted">
        {timeText}
      </Text>
      <View style={styles.callLine}>
        {isMissed ? (
          <>
            <Chip tone="danger" icon={PhoneMissed} text={text} />
            <PillButton
              label="Call back"
              tone="primary"
              isDisabled={isCallDisabled}
              onPress={() => startCall(device, callKind)}
            />
          </>
        ) : (
          <Chip icon={callKind === 'video' ? Video : Phone} text={text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', gap: spacing.tiny },
  callLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.small,
  },
});
