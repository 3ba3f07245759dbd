import { useEffect, useState } from 'react';
import { usePlatformServices } from '../platform/platform-services';

/** Renders again at `deadlineMs`, a Unix time in milliseconds. False while it is null. */
export function useIsPastDeadline(deadlineMs: number | null): boolean {
  const { foregroundMonitor } = usePlatformServices();
  const [reachedTimeMs, setReachedTimeMs] = useState(() => Date.now());

  useEffect(() => {
    if (deadlineMs === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A timer does not count the time for which the phone sleeps, so it is set again at each foreground change.
    const unsubscribe = foregroundMonitor.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => setReachedTimeMs(deadlineMs), Math.max(0, deadlineMs - Date.now()));
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [deadlineMs, foregroundMonitor]);

  return deadlineMs !== null && reachedTimeMs >= deadlineMs;
}
