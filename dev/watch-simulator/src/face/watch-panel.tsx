import './watch.css';
import type { ReactNode } from 'react';
import type { WatchProps } from './face-feature';
import { FACE_FEATURES } from './face-features';
import { WatchScreens } from './watch-screens';

/** The watch, with its controls beside it. */
export function WatchPanel({ watch }: WatchProps): ReactNode {
  return (
    <div className="watch-panel">
      <div className="watch">
        <section className="display" aria-label="Watch face">
          <header className="status-bar">
            {FACE_FEATURES.map(({ name, StatusItem }) => StatusItem && <StatusItem key={name} watch={watch} />)}
          </header>
          <WatchScreens watch={watch} />
          {FACE_FEATURES.map(({ name, Overlay }) => Overlay && <Overlay key={name} watch={watch} />)}
        </section>
      </div>
      <div className="watch-controls">
        {FACE_FEATURES.map(({ name, Controls }) => Controls && <Controls key={name} watch={watch} />)}
      </div>
    </div>
  );
}
