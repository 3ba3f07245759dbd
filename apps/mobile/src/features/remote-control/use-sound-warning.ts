import type { Device } from '@family-safety/contract/devices';
import { useIsQuietNow } from '../quiet-hours/use-is-quiet-now';
import { useUnresolvedSos } from '../sos/use-unresolved-sos';

/** Returns why a sound from the watch could be unwelcome now, or null. */
export function useSoundWarning(device: Device): string | null {
  const hasUnresolvedSos = useUnresolvedSos(device.id) !== undefined;
  const isQuietNow = useIsQuietNow(device);
  if (hasUnresolvedSos) {
    return `${device.childName} has sent an SOS. If ${device.childName} is hiding, a sound from the watch could draw attention.`;
  }
  return isQuietNow
    ? `Quiet hours are on. A sound from the watch could disturb ${device.childName} in class or asleep.`
    : null;
}
