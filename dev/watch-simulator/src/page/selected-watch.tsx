import { CHILD_PROFILES } from '@family-safety/dev-server/demo/demo-profiles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { WatchPanel } from '../face/watch-panel';
import { LOCAL_WATCH_ID, restoreSelection, selectionStore, selectWatch } from './watch-selection';

const WATCH_OPTIONS = [
  ...CHILD_PROFILES.map(({ imei, childName }) => ({ id: imei, label: `${childName}'s watch` })),
  { id: LOCAL_WATCH_ID, label: 'New watch' },
];

export function SelectedWatch(): ReactNode {
  const { watchId, watch, hasTakeoverEnded } = useStore(selectionStore);
  return (
    <>
      <div className="watch-options" role="group" aria-label="Watch to control">
        {WATCH_OPTIONS.map(({ id, label }) => (
          <button key={id} aria-pressed={id === watchId} onClick={() => selectWatch(id)}>
            {label}
          </button>
        ))}
      </div>
      {watch && <WatchPanel key={watchId} watch={watch} />}
      {hasTakeoverEnded && (
        <section className="card" role="alert">
          <h2>This watch is no longer on this page</h2>
          <p className="muted">It is open in another tab, or the server has stopped.</p>
          <button onClick={restoreSelection}>Use it here</button>
        </section>
      )}
    </>
  );
}
