import type { PushData } from '@family-safety/contract/notifications';
import { SECOND_MS } from '@family-safety/contract/time';
import type { AppSocket } from '../../realtime/app-socket';
import { getPushPath } from './open-push-screen';

const CHAT_TAB_PATH = '/chat';
const PING_TIMEOUT_MS = SECOND_MS;

export interface AppView {
  pathname: string;
  /** The watch of the call on this phone, if there is one. */
  callDeviceId: string | undefined;
  /** Whether the call screen or an SOS card can be above the screen of `pathname`. */
  canBeCovered: boolean;
}

/** A socket can be dead without a close event, so only an answer shows that it delivers events. */
function pingSocket(appSocket: AppSocket): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => settlePing(false), PING_TIMEOUT_MS);
    const unsubscribe = appSocket.subscribe(() => settlePing(true));
    function settlePing(hasAnswered: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(hasAnswered);
    }
    if (!appSocket.send({ type: 'ping' })) settlePing(false);
  });
}

/** Whether the app shows the push's event when the socket delivers it. */
export function isShownByApp(data: PushData, { pathname, callDeviceId, canBeCovered }: AppView): boolean {
  switch (data.type) {
    // During a call, and for a reminder, the push is the only signal of an SOS.
    case 'sos':
    case 'test':
      return false;
    case 'chat':
    case 'missed_call':
      return !canBeCovered && (pathname === CHAT_TAB_PATH || pathname === getPushPath(data));
    // A second watch's call does not ring until the current call has ended.
    case 'call':
      return callDeviceId === undefined || callDeviceId === data.deviceId;
    default:
      return true;
  }
}

export async function shouldShowPush(data: PushData, view: AppView, appSocket: AppSocket): Promise<boolean> {
  return !isShownByApp(data, view) || !(await pingSocket(appSocket));
}
