import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { Tone } from '../../design/theme';
import type { NotificationProblem, NotificationReadiness } from './notifications.slice';

interface ReadinessDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

interface ProblemDescription extends ReadinessDescription {
  /** The problem and its consequence, for the banner on Home. */
  summary: string;
  actionLabel: string;
}

export const PROBLEM_DESCRIPTIONS: Record<NotificationProblem, ProblemDescription> = {
  permission_requestable: {
    icon: BellOff,
    tone: 'warning',
    title: 'Off on this phone',
    message: "You won't hear an SOS while the app is closed.",
    summary: 'Notifications are off. You could miss an SOS.',
    actionLabel: 'Turn on',
  },
  permission_blocked: {
    icon: BellOff,
    tone: 'warning',
    title: 'Off on this phone',
    message: "You could miss an SOS. Allow notifications in your phone's settings.",
    summary: 'Notifications are off. You could miss an SOS.',
    actionLabel: 'Open Settings',
  },
  sound_disabled: {
    icon: VolumeOff,
    tone: 'warning',
    title: 'Sounds are off',
    message: "An SOS would arrive silently. Turn on Sounds under Notifications in your phone's settings.",
    summary: 'Alert sounds are off. You could miss an SOS.',
    actionLabel: 'Open Settings',
  },
  sos_channel_silenced: {
    icon: VolumeOff,
    tone: 'warning',
    title: 'SOS is silenced',
    message: "You wouldn't hear an SOS. Turn it on, with sound, in your phone's settings.",
    summary: 'SOS alerts are silenced on this phone.',
    actionLabel: 'Open Settings',
  },
  registration_failed: {
    icon: BellOff,
    tone: 'warning',
    title: 'Not set up yet',
    message: "We couldn't set up notifications, so an SOS may not reach this phone. We'll keep trying.",
    summary: "Notifications aren't working. You could miss an SOS.",
    actionLabel: 'Try again',
  },
};

export const READINESS_DESCRIPTIONS: Record<NotificationReadiness, ReadinessDescription> = {
  ...PROBLEM_DESCRIPTIONS,
  checking: {
    icon: Bell,
    tone: 'neutral',
    title: 'Checking this phone',
    message: 'This takes a moment, and needs an internet connection.',
  },
  ready: {
    icon: BellRing,
    tone: 'success',
    title: 'On for this phone',
    message: 'Alerts arrive even with the app closed.',
  },
};

export function isProblem(readiness: NotificationReadiness): readiness is NotificationProblem {
  return readiness in PROBLEM_DESCRIPTIONS;
}
