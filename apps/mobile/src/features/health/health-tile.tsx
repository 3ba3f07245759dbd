import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StatTile } from '../../design/stat-tile';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useStepsToday } from './use-steps-today';

export function HealthTile({ device }: DeviceSummaryProps): ReactNode {
  const steps = useStepsToday(device) ?? null;
  const formatNumber = useNumberFormatter();
  return (
    <StatTile
      icon={Footprints}
      tone="success"
      title="Health"
      value={steps === null ? '–' : formatNumber(steps)}
      unit="steps today"
      onPress={() => router.push(`/devices/${device.id}/health`)}
    />
  );
}
