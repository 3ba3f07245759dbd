import { calculatePathLengthM } from '@family-safety/contract/geometry';
import { findContainingPlace, PLACE_IDS, PLACE_NAMES, type PlaceId } from '@family-safety/simulated-watch/town';
import { Car, GraduationCap, Heart, House, Trees, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

const PLACE_ICONS: Record<PlaceId, LucideIcon> = {
  home: House,
  school: GraduationCap,
  park: Trees,
  grandparent: Heart,
};

function MovementControls({ watch: { movement, town } }: WatchProps): ReactNode {
  const { path, destinationId, travelMode } = useStore(movement.store);
  const selectedPlaceId = destinationId ?? findContainingPlace(town, path[0]);
  const isDriving = travelMode === 'driving';

  return (
    <section className="card">
      <div>
        <h2>{isDriving ? 'Drive to' : 'Walk to'}</h2>
        <p className="muted">
          {destinationId
            ? `${Math.round(calculatePathLengthM(path))} m to ${PLACE_NAMES[destinationId]}`
            : 'Choose a place, then follow along in the app.'}
        </p>
      </div>
      <div className="button-grid">
        {PLACE_IDS.map((placeId) => {
          const Icon = PLACE_ICONS[placeId];
          return (
            <button key={placeId} aria-pressed={placeId === selectedPlaceId} onClick={() => movement.travelTo(placeId)}>
              <Icon size={18} /> {PLACE_NAMES[placeId]}
            </button>
          );
        })}
      </div>
      <button
        aria-pressed={isDriving}
        onClick={() => movement.store.setState({ travelMode: isDriving ? 'walking' : 'driving' })}
      >
        <Car size={18} /> Go by car
      </button>
    </section>
  );
}

export const movementFeature: FaceFeature = { name: 'movement', Controls: MovementControls };
