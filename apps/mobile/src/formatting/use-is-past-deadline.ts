import { useEffect, useState } from 'react';

/** Renders again at `deadlineMs`, a Unix time in milliseconds. False while it is null. */
export function useIsPastDeadline(deadlineMs: number | null): boolean {
  const [reachedTimeMs, setReachedTimeMs] = useState(() => Date.now());

  useEffect(() => {
    if (deadlineMs === null) return;
    const timer = setTimeout(() => setReachedTimeMs(deadlineMs), Math.max(0, deadlineMs - Date.now()));
    return () => clearTimeout(timer);
  }, [deadlineMs]);

  return deadlineMs !== null && reachedTimeMs >= deadlineMs;
}
