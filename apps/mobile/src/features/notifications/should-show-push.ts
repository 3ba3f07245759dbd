import type { PushData } from '@family-safety/contract/notifications';
import { SECOND_MS } from '@family-safety/contract/time';
import type { AppSocket } from '../../realtime/app-socket';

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

/**
 * The open app shows each event that its socket delivers, so the push would duplicate it. An SOS is the exception:
 * during a call, and for a reminder, the push is the only signal.
 */
export async function shouldShowPush({ type }: PushData, appSocket: AppSocket): Promise<boolean> {
  return type === 'sos' || type === 'test' || !(await pingSocket(appSocket));
}
