import type { PushData } from '@family-safety/contract/notifications';
import { SECOND_MS } from '@family-safety/contract/time';
import type { AppSocket } from '../../realtime/app-socket';
import { getPushPath } from './open-push-screen';

const CHAT_TAB_PATH = '/chat';
const PING_TIMEOUT_MS = SECOND_MS;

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

/** Whether the app, with `pathname` open, shows the push's event when the socket delivers it. */
function isShownByApp(data: PushData, pathname: string): boolean {
  switch (data.type) {
    // During a call, and for a reminder, the push is the only signal of an SOS.
    case 'sos':
    case 'test':
      return false;
    case 'chat':
    case 'missed_call':
      return pathname === CHAT_TAB_PATH || pathname === getPushPath(data);
    default:
      return true;
  }
}

export async function shouldShowPush(data: PushData, pathname: string, appSocket: AppSocket): Promise<boolean> {
  return !isShownByApp(data, pathname) || !(await pingSocket(appSocket));
}
