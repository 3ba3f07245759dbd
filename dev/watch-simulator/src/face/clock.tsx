import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect, useState, type ReactNode } from 'react';

export function Clock(): ReactNode {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div>
      <time className="clock">{now.toLocaleTimeString('en-GB', { timeStyle: 'short' })}</time>
      <p className="muted">{now.toLocaleDateString('en-GB', { weekday: 'long', day: 'numeric', month: 'long' })}</p>
    </div>
  );
}
