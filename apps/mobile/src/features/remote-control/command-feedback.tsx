import { COMMAND_TIMEOUT_MS } from '@family-safety/contract/commands';
import { MINUTE_MS } from '@family-safety/contract/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { ErrorBanner } from '../../errors/error-banner';
import type { RemoteCommand, RemoteCommandType } from './use-remote-command';

const TIMEOUT_TEXT = `${COMMAND_TIMEOUT_MS / MINUTE_MS} minutes`;

const MESSAGES: Record<RemoteCommandType, { sent: string; done: string | null; failed: string }> = {
  ring: {
    sent: 'Sent. Waiting for the watch to ring…',
    done: 'Done. The watch started ringing.',
    failed: "The watch couldn't ring. Try again.",
  },
  photo: {
    sent: 'Sent. The watch is taking a photo…',
    done: 'Done. The photo has arrived.',
    failed: "The watch couldn't send a photo. Try again.",
  },
  power_off: {
    sent: 'Sent. Waiting for the watch to power off…',
    // The watch's own state shows that it is powered off.
    done: null,
    failed: "The watch didn't power off. It is still on.",
  },
};

/** The live state of `command`, or why the server refused it. */
export function CommandFeedback({ command: { type, status, error } }: { command: RemoteCommand }): ReactNode {
  if (error !== undefined) return <ErrorBanner error={error} />;
  const messages = MESSAGES[type];
  switch (status) {
    case 'idle':
      return null;
    case 'sending':
      return <Banner tone="neutral" icon={Hourglass} message="Sending…" />;
    case 'queued':
      return (
        <Banner
          tone="neutral"
          icon={Hourglass}
          message={`Queued. Waiting up to ${TIMEOUT_TEXT} for the watch to connect.`}
        />
      );
    case 'sent':
      return <Banner tone="primary" icon={Send} message={messages.sent} />;
    case 'done':
      return messages.done !== null && <Banner tone="success" icon={CircleCheck} message={messages.done} />;
    case 'failed':
      return <Banner tone="warning" icon={CircleAlert} message={messages.failed} />;
    case 'expired':
      return (
        <Banner
          tone="warning"
          icon={TimerOff}
          message={`Expired. The watch didn't answer within ${TIMEOUT_TEXT}. It may have no signal or a flat battery.`}
        />
      );
  }
}
