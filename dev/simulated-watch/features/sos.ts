import { SECOND_MS } from '@family-safety/contract/time';
import type { WatchPosition } from '@family-safety/contract/watch-frame';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';
import type { Locations } from './locations';
import type { Settings } from './settings';

export const SOS_DIAL_DELAY_MS = 30 * SECOND_MS;
export const SOS_DIAL_DURATION_MS = 15 * SECOND_MS;

interface SosState {
  /** The uplink that the server has not acknowledged yet. */
  pendingPress: (WatchPosition & { id: string }) | null;
  /** The time of the first unacknowledged press, in Unix milliseconds. */
  pendingSinceMs: number | null;
  dialedContact: { name: string; phone: string } | null;
  /** True from the acknowledgement until the wearer dismisses the confirmation. */
  isDelivered: boolean;
}

const IDLE_STATE: SosState = { pendingPress: null, pendingSinceMs: null, dialedContact: null, isDelivered: false };

export interface Sos {
  store: StoreApi<SosState>;
  pressButton(): void;
  dismissConfirmation(): void;
}

export function attachSos(core: WatchCore, { locations, settings }: { locations: Locations; settings: Settings }): Sos {
  const store = core.featureStores.createFamilyStore('sos', IDLE_STATE);
  let queuedPressId: string | null = null;

  async function sendPendingPress(): Promise<void> {
    const { pendingPress } = store.getState();
    if (!pendingPress || pendingPress.id === queuedPressId) return;
    queuedPressId = pendingPress.id;
    const { ok } = await core.client.send({ type: 'sos', ...pendingPress });
    if (store.getState().pendingPress?.id === pendingPress.id) store.setState({ ...IDLE_STATE, isDelivered: ok });
  }

  /** Dials the SOS contacts in turn, from `SOS_DIAL_DELAY_MS` after the press until the acknowledgement. */
  function dialDueContact(): void {
    const { pendingSinceMs } = store.getState();
    if (pendingSinceMs === null) return;
    const dialingDurationMs = Date.now() - pendingSinceMs - SOS_DIAL_DELAY_MS;
    if (dialingDurationMs < 0) return;
    const sosContacts = settings.store.getState().contacts.filter(({ isSos }) => isSos);
    const contactIndex = Math.floor(dialingDurationMs / SOS_DIAL_DURATION_MS) % sosContacts.length;
    store.setState({ dialedContact: sosContacts[contactIndex] ?? null });
  }

  core.onTick(dialDueContact);
  // A press restored from a snapshot is not in the queue of this process's client.
  core.onTick(() => void sendPendingPress());

  return {
    store,
    pressButton() {
      store.setState(({ pendingSinceMs }) => ({
        pendingPress: { id: crypto.randomUUID(), ...locations.measureCurrentPosition() },
        pendingSinceMs: pendingSinceMs ?? Date.now(),
        isDelivered: false,
      }));
      settings.simCalls.unmuteAfterSos();
      void sendPendingPress();
    },
    dismissConfirmation: () => store.setState({ isDelivered: false }),
  };
}
