import './progress-ring.css';
import type { ReactNode } from 'react';

interface ProgressRingProps {
  /** A value above 1 fills the ring. */
  fraction: number;
  color: string;
  children: ReactNode;
}

export function ProgressRing({ fraction, color, children }: ProgressRingProps): ReactNode {
  return (
    <div className="progress-ring">
      <svg viewBox="-50 -50 100 100" aria-hidden>
        <circle r={45} stroke="var(--surface-muted)" />
        {fraction > 0 && <circle r={45} stroke={color} pathLength={1} strokeDasharray={`${fraction} 1`} />}
      </svg>
      <div>{children}</div>
    </div>
  );
}
