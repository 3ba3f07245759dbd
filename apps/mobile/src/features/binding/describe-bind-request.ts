import type { BindFailureReason, Device } from '@family-safety/contract/devices';
import { removeSeparators } from '@family-safety/contract/text';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  advice: string;
}

const FAILURE_DESCRIPTIONS: Record<BindFailureReason, FailureDescription> = {
  declined: {
    icon: X,
    title: 'Declined on the watch',
    advice: 'Someone tapped the cross. Try again, and tap the green tick this time.',
  },
  timeout: {
    icon: TimerOff,
    title: "The watch didn't answer",
    advice: "Check that it's switched on and has a signal, and that the IMEI below is right.",
  },
  attempts_exhausted: {
    icon: KeyRound,
    title: 'Too many wrong codes',
    advice: 'Try again, and the watch will show a new code.',
  },
  conflict: {
    icon: ShieldAlert,
    title: 'Two watches have this IMEI',
    advice:
      "We stopped to keep your child safe. Restart the watch and try again. If it happens again, ask the watch's seller.",
  },
};

export function describeBindFailure({ bindFailureReason }: Device): FailureDescription {
  return FAILURE_DESCRIPTIONS[bindFailureReason ?? 'timeout'];
}

/** `imei` can contain the separators that the user typed. */
export function describeImei(imei: string): string {
  return `IMEI ending ${removeSeparators(imei).slice(-4)}`;
}
