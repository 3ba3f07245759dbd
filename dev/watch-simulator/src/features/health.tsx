import { MINUTE_MS } from '@family-safety/contract/time';
import { Footprints, Moon, Volleyball } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { ProgressRing } from './progress-ring';

const STEPS_COLOR = '#5fd6a4';

function StepsScreen({ watch }: WatchProps): ReactNode {
  const { steps, exerciseMs } = useStore(watch.health.store);
  const { stepGoal } = useStore(watch.settings.store);
  return (
    <div className="centered">
      <ProgressRing fraction={steps / stepGoal} color={STEPS_COLOR}>
        <Footprints color={STEPS_COLOR} /> {Math.round(steps).toLocaleString()}
      </ProgressRing>
      <div>
        <h2>{steps >= stepGoal ? 'You reached your goal!' : `Goal: ${stepGoal.toLocaleString()} steps`}</h2>
        <p className="muted">Active for {Math.floor(exerciseMs / MINUTE_MS)} min</p>
      </div>
    </div>
  );
}

function ActivityControls({ watch: { core, health } }: WatchProps): ReactNode {
  const { steps, sleep } = useStore(health.store);
  const { isBound, isRunning } = useStore(core.store);
  if (!isBound || !isRunning) return null;
  return (
    <section className="card">
      <div>
        <h2>Activity</h2>
        <p className="muted">{Math.round(steps).toLocaleString()} steps today. Walking adds more.</p>
      </div>
      <div className="button-grid">
        <button onClick={() => health.recordExercise(10 * MINUTE_MS)}>
          <Volleyball size={18} /> Run for 10 min
        </button>
        <button disabled={sleep !== null} onClick={() => health.recordSleep()}>
          <Moon size={18} /> Sleep a night
        </button>
      </div>
    </section>
  );
}

export const healthFeature: FaceFeature = {
  name: 'health',
  menuItem: { label: 'Steps', Icon: Footprints, Screen: StepsScreen },
  Controls: ActivityControls,
};
