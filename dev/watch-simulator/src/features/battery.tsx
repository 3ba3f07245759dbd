import { isBatteryFlat } from '@family-safety/simulated-watch/features/battery';
import { BatteryCharging, BatteryFull, BatteryLow, BatteryMedium, BatteryWarning } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

function BatteryLevelIcon({ batteryPct }: { batteryPct: number }): ReactNode {
  if (batteryPct > 70) return <BatteryFull size={18} />;
  return batteryPct > 30 ? <BatteryMedium size={18} /> : <BatteryLow size={18} />;
}

function BatteryStatus({ watch }: WatchProps): ReactNode {
  const { batteryPct, isCharging } = useStore(watch.battery.store);
  return (
    <span className="row">
      {Math.round(batteryPct)}%{' '}
      {isCharging ? <BatteryCharging size={18} /> : <BatteryLevelIcon batteryPct={batteryPct} />}
    </span>
  );
}

function FlatBatteryOverlay({ watch }: WatchProps): ReactNode {
  const isFlat = useStore(watch.battery.store, isBatteryFlat);
  if (!isFlat) return null;
  return (
    <div className="overlay centered">
      <BatteryWarning size={48} className="warning" />
      <h2>Battery empty</h2>
      <p className="muted">Charge the watch to turn it on.</p>
    </div>
  );
}

export const batteryFeature: FaceFeature = { name: 'battery', StatusItem: BatteryStatus, Overlay: FlatBatteryOverlay };
