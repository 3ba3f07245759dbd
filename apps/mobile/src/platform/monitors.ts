export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again at each change. */
  subscribe: (listener: (hasNetwork: boolean) => void) => Unsubscribe;
}

export interface ForegroundMonitor {
  /** Calls `listener` with the current state, and again at each change. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
