import { MAX_MESSAGE_LENGTH, MAX_VOICE_DURATION_S } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../design/banner';
import { StatusLine } from '../../design/status-line';
import { Text } from '../../design/text';
import { MIN_TOUCH_TARGET, spacing } from '../../design/tokens';
import { usePlatformServices } from '../../platform/platform-services';
import type { ActiveRecording, RecorderProblem } from './use-voice-recorder';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 50;
const COUNTDOWN_THRESHOLD_S = 10;

/** As tall as the quick replies that it replaces, so the thread does not move. */
function Hint(statusLineProps: ComponentProps<typeof StatusLine>): ReactNode {
  return (
    <View style={[styles.notice, styles.hint]}>
      <StatusLine isCentered {...statusLineProps} />
    </View>
  );
}

export function RecordingHint({
  recording,
  isCanceling,
}: {
  recording: ActiveRecording;
  isCanceling: boolean;
}): ReactNode {
  const remainingS = Math.ceil(MAX_VOICE_DURATION_S - recording.durationMs / SECOND_MS);
  if (isCanceling) return <Hint icon={Trash} tone="danger" text="Let go to cancel" />;
  if (remainingS <= COUNTDOWN_THRESHOLD_S) return <Hint icon={Timer} tone="warning" text={`${remainingS} s left`} />;
  if (recording.mode === 'tap') return <Hint icon={Mic} tone="neutral" text="Tap the arrow to send" />;
  return <Hint icon={ChevronsLeft} tone="neutral" text="Slide left to cancel" />;
}

export function ClipDraftHint(): ReactNode {
  return <Hint icon={Mic} tone="neutral" text="Recording stopped" />;
}

export function RecorderProblemBanner({ problem }: { problem: RecorderProblem }): ReactNode {
  const { externalApps } = usePlatformServices();
  const messages: Record<RecorderProblem, string> = {
    microphone_refused: 'Allow the microphone to send voice messages.',
    too_short: 'That was too short. Speak for at least a second.',
    failed: "We couldn't record. Another app may be using the microphone.",
  };
  const settingsAction = { label: 'Open Settings', onPress: () => void externalApps.openSettings() };
  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        icon={MicOff}
        message={messages[problem]}
        action={problem === 'microphone_refused' ? settingsAction : undefined}
      />
    </View>
  );
}

/** Appears near the limit. */
export function LengthCounter({ length }: { length: number }): ReactNode {
  if (length < COUNTER_THRESHOLD) return null;
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const counterText = `${length}/${MAX_MESSAGE_LENGTH}`;
  return (
    <View style={[styles.notice, styles.counter]}>
      <Text
        variant="captionStrong"
        color={excessLength > 0 ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
        aria-live="polite"
      >
        {excessLength > 0 ? `Too long by ${excessLength} · ${counterText}` : counterText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  notice: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
  counter: { alignItems: 'flex-end' },
});
