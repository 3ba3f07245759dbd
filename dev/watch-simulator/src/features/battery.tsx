import { BatteryCharging, BatteryMedium } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';

function BatteryStatus({ watch }: WatchProps): ReactNode {
  const { batteryPct, isCharging } = useStore(watch.battery.store);
  const Icon = isCharging ? BatteryCharging : BatteryMedium;
  return (
    <span className="row">
      {Math.round(batteryPct)}% <Icon size={18} />
    </span>
  );
}

export const batteryFeature: FaceFeature = { name: 'battery', StatusItem: BatteryStatus };
