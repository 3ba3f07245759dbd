import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect, useState } from 'react';
import { usePlatformServices } from '../platform/platform-services';

/** The current time. It is renewed every `intervalMs`, and at once when the app returns to the foreground. */
export function useNow(intervalMs = 10 * SECOND_MS): Date {
  const { foregroundMonitor } = usePlatformServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = foregroundMonitor.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, foregroundMonitor]);

  return now;
}
