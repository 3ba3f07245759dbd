import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { WatchProps } from './face-feature';

export function Clock({ watch }: WatchProps): ReactNode {
  const { timeZone } = useStore(watch.settings.store);
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div>
      <time className="clock">{now.toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone })}</time>
      <p className="muted">
        {now.toLocaleDateString('en-GB', { weekday: 'long', day: 'numeric', month: 'long', timeZone })}
      </p>
    </div>
  );
}
