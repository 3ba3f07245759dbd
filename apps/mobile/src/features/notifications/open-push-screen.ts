import type { PushData } from '@family-safety/contract/notifications';
import { router } from 'expo-router';
import { openTab } from '../../navigation/open-tab';

const SETTINGS_TAB_PATH = '/settings';

export function getPushPath(data: PushData): string {
  switch (data.type) {
    case 'sos':
    case 'sos_resolved':
      return `/sos/${data.alertId}`;
    case 'call':
      return `/calls/${data.callId}`;
    case 'chat':
    case 'missed_call':
      return `/chat/${data.deviceId}`;
    case 'member_joined':
      return SETTINGS_TAB_PATH;
    case 'test':
      return '/settings/notifications';
    default:
      return `/alerts/${data.alertId}`;
  }
}

/** A new `tappedAt` makes the SOS screen record an opening, also when that screen is already open. */
function buildSosQuery({ deviceId, pressCount = 1 }: Extract<PushData, { type: 'sos' }>): string {
  return `deviceId=${deviceId}&pressCount=${pressCount}&tappedAt=${Date.now()}`;
}

export function openPushScreen(data: PushData): void {
  const path = getPushPath(data);
  if (path === SETTINGS_TAB_PATH) openTab(path);
  else if (data.type === 'sos') router.navigate(`${path}?${buildSosQuery(data)}`);
  else router.navigate(path);
}
