import { NetworkStateType, type NetworkState } from 'expo-network';
import { advanceTime } from '../../test/advance-time';
import { createFakeMonitor } from '../../test/fake-monitor';
import { createNetworkMonitor, RECHECK_INTERVAL_MS } from './network-monitor';

async function subscribeToNetwork(initialState: NetworkState) {
  jest.useFakeTimers();
  const stateListeners = new Set<(state: NetworkState) => void>();
  const network = {
    NetworkStateType,
    getNetworkStateAsync: jest.fn().mockResolvedValue(initialState),
    addNetworkStateListener(stateListener: (state: NetworkState) => void) {
      stateListeners.add(stateListener);
      return { remove: () => void stateListeners.delete(stateListener) };
    },
    emitState: (state: NetworkState) => stateListeners.forEach((stateListener) => stateListener(state)),
  };
  const foregroundMonitor = createFakeMonitor();
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor(network, foregroundMonitor).subscribe(listener);
  await advanceTime();
  return { network, foregroundMonitor, listener, unsubscribe };
}

test.each([
  [{ type: NetworkStateType.NONE }, false],
  [{ type: NetworkStateType.UNKNOWN, isConnected: false }, true],
  [{ type: NetworkStateType.WIFI, isInternetReachable: false }, true],
])('the initial state %j is reported as hasNetwork=%s', async (state, expectedValue) => {
  const { listener } = await subscribeToNetwork(state);

  expect(listener.mock.calls).toEqual([[expectedValue]]);
});

test('a change is reported', async () => {
  const { network, listener } = await subscribeToNetwork({ type: NetworkStateType.WIFI });

  network.emitState({ type: NetworkStateType.NONE });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('a change that was missed in the background is reported on return to the foreground', async () => {
  const { network, foregroundMonitor, listener } = await subscribeToNetwork({ type: NetworkStateType.NONE });
  network.getNetworkStateAsync.mockResolvedValue({ type: NetworkStateType.CELLULAR });

  await foregroundMonitor.setValue(true);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a network that returns without an event is reported at the next check', async () => {
  const { network, listener } = await subscribeToNetwork({ type: NetworkStateType.NONE });
  network.getNetworkStateAsync.mockResolvedValue({ type: NetworkStateType.WIFI });

  await advanceTime(RECHECK_INTERVAL_MS);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('a working network is not polled', async () => {
  const { network } = await subscribeToNetwork({ type: NetworkStateType.WIFI });

  await advanceTime(RECHECK_INTERVAL_MS);

  expect(network.getNetworkStateAsync).toHaveBeenCalledTimes(1);
});

test('nothing is reported after unsubscribing', async () => {
  const { network, foregroundMonitor, listener, unsubscribe } = await subscribeToNetwork({
    type: NetworkStateType.WIFI,
  });
  listener.mockClear();

  unsubscribe();
  network.emitState({ type: NetworkStateType.NONE });
  await foregroundMonitor.setValue(true);

  expect(listener).not.toHaveBeenCalled();
});
