import { AppState, type AppStateStatus } from 'react-native';
import type { ForegroundMonitor } from '../platform/monitors';

// iOS reports `inactive` during a permission prompt or in the app switcher, while the app is still running.
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    listener(isForegroundStatus(AppState.currentState));
    const subscription = AppState.addEventListener('change', (status) => listener(isForegroundStatus(status)));
    return () => subscription.remove();
  },
};
