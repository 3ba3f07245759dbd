import type { BindFailureReason } from '@family-safety/contract/devices';
import { removeSeparators } from '@family-safety/contract/text';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { DeviceSummary } from '../devices/device-summary';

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

const CODE_TIMEOUT_DESCRIPTION: FailureDescription = {
  icon: TimerOff,
  title: 'The time ran out',
  advice:
    "If no code appeared, check the IMEI and that the SIM card has data. Some newer watches only work with their maker's app.",
};

export function describeBindFailure(device: DeviceSummary): FailureDescription {
  const reason = device.bindFailureReason ?? 'timeout';
  const isCodeTimeout = reason === 'timeout' && getCapabilities(device).bindMethod === 'code';
  return isCodeTimeout ? CODE_TIMEOUT_DESCRIPTION : FAILURE_DESCRIPTIONS[reason];
}

export function describePendingAction(device: DeviceSummary): string {
  if (getCapabilities(device).bindMethod === 'prompt') return 'Confirm on the watch';
  return device.isBindCodeSent ? 'Type the code from the watch' : 'Waiting for it to connect';
}

/** Whether `device` is a replacement request, or the result of one. */
export function isReplacementDevice({ replacesDeviceId, replacementRequestId }: DeviceSummary): boolean {
  return replacesDeviceId !== null || replacementRequestId !== null;
}

export function describeWatch(device: DeviceSummary): string {
  return `${device.childName}'s ${isReplacementDevice(device) ? 'new watch' : 'watch'}`;
}

export function getFlowTitle(isReplacement: boolean): string {
  return isReplacement ? 'Replace watch' : 'Bind watch';
}

/** `imei` can contain the separators that the user typed. */
export function describeImei(imei: string): string {
  return `IMEI ending ${removeSeparators(imei).slice(-4)}`;
}
