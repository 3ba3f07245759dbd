import { LOW_BATTERY_PCT } from '@family-safety/contract/device-status';
import { BatteryCharging, BatteryLow, BatteryWarning, Watch } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

function StatusControls({ watch: { battery, status } }: WatchProps): ReactNode {
  const { isCharging } = useStore(battery.store);
  const { isWorn } = useStore(status.store);

  function drainBattery(batteryPct: number): void {
    battery.store.setState({ batteryPct, isCharging: false });
  }

  return (
    <section className="card">
      <h2>Battery and wrist</h2>
      <div className="button-grid">
        <button onClick={() => drainBattery(LOW_BATTERY_PCT - 1)}>
          <BatteryLow size={18} /> Run low
        </button>
        <button onClick={() => drainBattery(0)}>
          <BatteryWarning size={18} /> Run flat
        </button>
        <button aria-pressed={isCharging} onClick={() => battery.setCharging(!isCharging)}>
          <BatteryCharging size={18} /> Charge
        </button>
        <button onClick={() => status.store.setState({ isWorn: !isWorn })}>
          <Watch size={18} /> {isWorn ? 'Take off' : 'Put on'}
        </button>
      </div>
    </section>
  );
}

export const statusFeature: FaceFeature = { name: 'status', Controls: StatusControls };
