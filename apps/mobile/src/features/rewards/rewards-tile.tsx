import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StatTile } from '../../design/stat-tile';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { getPointsUnit } from './format-points';

export function RewardsTile({ device }: DeviceSummaryProps): ReactNode {
  const formatNumber = useNumberFormatter();
  return (
    <StatTile
      icon={Star}
      tone="warning"
      title="Rewards"
      value={formatNumber(device.pointsBalance)}
      unit={getPointsUnit(device.pointsBalance)}
      onPress={() => router.push(`/devices/${device.id}/rewards`)}
    />
  );
}
