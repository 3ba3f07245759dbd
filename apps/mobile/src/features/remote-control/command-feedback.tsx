import { COMMAND_TIMEOUT_MS } from '@family-safety/contract/commands';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../design/banner';
import { Text } from '../../design/text';
import type { Tone } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import type { CommandStatus } from './command-status';
import type { RemoteCommand, RemoteCommandType } from './use-remote-command';

const TIMEOUT_TEXT = `${COMMAND_TIMEOUT_MS / MINUTE_MS} minutes`;

type VisibleStatus = Exclude<CommandStatus, 'idle'>;

const STATUS_STYLES: Record<VisibleStatus, { tone: Tone; icon: LucideIcon }> = {
  sending: { tone: 'neutral', icon: Hourglass },
  queued: { tone: 'neutral', icon: Hourglass },
  sent: { tone: 'primary', icon: Send },
  done: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'warning', icon: CircleAlert },
  expired: { tone: 'warning', icon: TimerOff },
};

const COMMON_MESSAGES = {
  sending: 'Sending…',
  queued: `Queued. Waiting up to ${TIMEOUT_TEXT} for the watch to connect.`,
  expired: `Expired. The watch didn't answer within ${TIMEOUT_TEXT}. It may have no signal or a flat battery.`,
};

const MESSAGES: Record<RemoteCommandType, Record<VisibleStatus, string | null>> = {
  ring: {
    ...COMMON_MESSAGES,
    sent: 'Sent. Waiting for the watch to ring…',
    done: 'Done. The watch started ringing.',
    failed: "The watch couldn't ring. Try again.",
  },
  photo: {
    ...COMMON_MESSAGES,
    sent: 'Sent. Waiting for the photo…',
    done: 'Done. The photo has arrived.',
    failed: "The watch couldn't send a photo. Try again.",
  },
  power_off: {
    ...COMMON_MESSAGES,
    sent: 'Sent. Waiting for the watch to power off…',
    // The watch's own state shows that it is powered off.
    done: null,
    failed: "The watch didn't power off. It is still on.",
  },
};

/** The live state of `command` with its requester and age, or why the server refused it. */
export function CommandFeedback({ command }: { command: RemoteCommand }): ReactNode {
  const { type, status, attribution, error } = command;
  if (error !== undefined) return <ErrorBanner error={error} />;
  if (status === 'idle') return null;
  const message = MESSAGES[type][status];
  if (message === null) return null;
  return (
    <View style={styles.feedback}>
      <Banner {...STATUS_STYLES[status]} message={message} />
      {attribution !== undefined && (
        <Text variant="caption" color="textMuted" isCentered>
          {attribution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ feedback: { gap: spacing.small } });
