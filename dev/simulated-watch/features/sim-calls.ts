import type { Contact } from '@family-safety/contract/contacts';
import { SOS_UNMUTE_DURATION_MS } from '@family-safety/contract/sos';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

interface SimCallsState {
  /** `contactName` is null for a caller who is not a contact. */
  ringingCall: { phone: string; contactName: string | null } | null;
  mutedCallCount: number;
  /** Quiet hours mute no call before this time, in Unix milliseconds. */
  unmutedUntilMs: number;
}

/** Ordinary phone calls to the watch's SIM card. They do not pass through the server. */
export interface SimCalls {
  store: StoreApi<SimCallsState>;
  receiveCall(phone: string): void;
  endCall(): void;
  unmuteAfterSos(): void;
}

export function attachSimCalls(
  core: WatchCore,
  getSettings: () => { contacts: Contact[]; isQuiet: boolean },
): SimCalls {
  const store = core.featureStores.createFamilyStore<SimCallsState>('simCalls', {
    ringingCall: null,
    mutedCallCount: 0,
    unmutedUntilMs: 0,
  });

  function endCall(): void {
    store.setState({ ringingCall: null });
  }

  core.store.subscribe(({ isRunning, hasSignal }) => {
    if (!isRunning || !hasSignal) endCall();
  });

  return {
    store,
    receiveCall(phone) {
      const { isRunning, hasSignal } = core.store.getState();
      if (!isRunning || !hasSignal) return;
      const { contacts, isQuiet } = getSettings();
      const caller = contacts.find((contact) => contact.phone === phone);
      const isMuted = isQuiet && !caller && Date.now() >= store.getState().unmutedUntilMs;
      if (isMuted) store.setState(({ mutedCallCount }) => ({ mutedCallCount: mutedCallCount + 1 }));
      else store.setState({ ringingCall: { phone, contactName: caller?.name ?? null } });
    },
    endCall,
    unmuteAfterSos: () => store.setState({ unmutedUntilMs: Date.now() + SOS_UNMUTE_DURATION_MS }),
  };
}
