import type { SyncState } from '@family-safety/contract/watch-settings';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Tone } from '../../design/theme';
import type { DeviceSummary } from '../devices/device-summary';

interface SyncDescription {
  icon: LucideIcon;
  tone: Tone;
  text: string;
}

export function describeSyncState(
  syncState: SyncState,
  { childName, online, poweredOff }: DeviceSummary,
): SyncDescription {
  if (syncState === 'synced') return { icon: CircleCheck, tone: 'success', text: 'All settings are on the watch' };
  if (syncState === 'refused') {
    return { icon: CircleAlert, tone: 'danger', text: `${childName}'s watch didn't accept the latest changes.` };
  }
  if (online && !poweredOff) return { icon: RefreshCw, tone: 'primary', text: 'Saved. Waiting for the watch…' };
  const awaitedState = poweredOff ? 'switched on' : 'back online';
  return {
    icon: RefreshCw,
    tone: 'warning',
    text: `Saved. ${childName}'s watch will update when it is ${awaitedState}.`,
  };
}
