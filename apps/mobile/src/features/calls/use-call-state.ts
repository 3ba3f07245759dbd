import type { CallSessionState } from '@family-safety/call-client/call-session';
import type { LocalMediaState } from '@family-safety/call-client/local-media';
import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCallScreen, type CallScreenState } from './call.slice';
import type { PhoneCall } from './phone-call';

export interface PhoneCallProps {
  phoneCall: PhoneCall;
}

/** Joins the Redux state of the screen with the session's own stores, which hold the media objects. */
export function useCallState({ session }: PhoneCall): CallScreenState & CallSessionState & LocalMediaState {
  return {
    ...useAppSelector(selectCallScreen),
    ...useSyncExternalStore(session.store.subscribe, session.store.getState),
    ...useSyncExternalStore(session.media.store.subscribe, session.media.store.getState),
  };
}
