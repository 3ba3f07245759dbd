import type { ForegroundMonitor, NetworkMonitor } from '@family-safety/mobile/src/platform/monitors';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

/** A hidden browser tab keeps running, so the preview is always in the foreground. */
export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    listener(true);
    return () => undefined;
  },
};
