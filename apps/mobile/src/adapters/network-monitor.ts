import type * as Network from 'expo-network';
import type { ForegroundMonitor, NetworkMonitor } from '../platform/monitors';

type NetworkModule = Pick<typeof Network, 'addNetworkStateListener' | 'getNetworkStateAsync' | 'NetworkStateType'>;

export function createNetworkMonitor(network: NetworkModule, foregroundMonitor: ForegroundMonitor): NetworkMonitor {
  return {
    subscribe(listener) {
      // `isConnected` is also false for a working network of unknown type, and `isInternetReachable` is false on a
      // local network that reaches the family's own server. Only the type NONE means that there is no network.
      const reportState = ({ type }: Network.NetworkState): void => listener(type !== network.NetworkStateType.NONE);
      const subscription = network.addNetworkStateListener(reportState);
      // A suspended app can miss a change. This also reports the initial state.
      const unsubscribeFromForeground = foregroundMonitor.subscribe(
        () => void network.getNetworkStateAsync().then(reportState),
      );
      return () => {
        subscription.remove();
        unsubscribeFromForeground();
      };
    },
  };
}
