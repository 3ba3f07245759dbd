import { SECOND_MS } from '@family-safety/contract/time';
import type * as Network from 'expo-network';
import type { ForegroundMonitor, NetworkMonitor } from '../platform/monitors';

/**
 * NONE can be wrong, with no event to correct it: iOS reports it when its query times out, and Android while it blocks
 * the app's traffic. It closes the socket, so it is checked again at this interval.
 */
export const RECHECK_INTERVAL_MS = 5 * SECOND_MS;

type NetworkModule = Pick<typeof Network, 'addNetworkStateListener' | 'getNetworkStateAsync' | 'NetworkStateType'>;

export function createNetworkMonitor(network: NetworkModule, foregroundMonitor: ForegroundMonitor): NetworkMonitor {
  return {
    subscribe(listener) {
      let hasNetwork = true;

      // `isConnected` is also false for a working network of unknown type, and `isInternetReachable` is false on a
      // local network that reaches the family's own server. Only the type NONE means that there is no network.
      function reportState({ type }: Network.NetworkState): void {
        hasNetwork = type !== network.NetworkStateType.NONE;
        listener(hasNetwork);
      }

      function checkState(): void {
        void network.getNetworkStateAsync().then(reportState);
      }

      const subscription = network.addNetworkStateListener(reportState);
      // A suspended app can miss a change. This also reports the initial state.
      const unsubscribeFromForeground = foregroundMonitor.subscribe(checkState);
      const recheckTimer = setInterval(() => {
        if (!hasNetwork) checkState();
      }, RECHECK_INTERVAL_MS);

      return () => {
        subscription.remove();
        unsubscribeFromForeground();
        clearInterval(recheckTimer);
      };
    },
  };
}
