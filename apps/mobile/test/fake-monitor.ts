import { act } from '@testing-library/react-native';
import { advanceTime } from './advance-time';

/** Stands in for the network monitor or the foreground monitor. */
export function createFakeMonitor(initialValue = true) {
  const listeners = new Set<(value: boolean) => void>();
  let value = initialValue;

  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
    async setValue(newValue: boolean) {
      value = newValue;
      act(() => listeners.forEach((listener) => listener(value)));
      await advanceTime();
    },
  };
}
