import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

interface BindingState {
  /** The bind request that awaits the wearer's answer. */
  request: { id: string; familyName: string } | null;
}

export interface Binding {
  store: StoreApi<BindingState>;
  answerRequest(isAccepted: boolean): void;
}

export function attachBinding(core: WatchCore): Binding {
  const store = core.featureStores.createFamilyStore<BindingState>('binding', { request: null });
  core.onCommand('bind', ({ id, familyName }) => store.setState({ request: { id, familyName } }));
  core.onEvent('bind_result', () => store.setState({ request: null }));
  // After `authenticated`, the server repeats a request that is still open.
  core.onEvent('authenticated', () => store.setState({ request: null }));

  return {
    store,
    answerRequest(isAccepted) {
      const { request } = store.getState();
      if (request) core.client.answerCommand(request.id, isAccepted);
    },
  };
}
