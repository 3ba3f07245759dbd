import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useStepsToday } from './use-steps-today';

export function StepsChip({ device }: DeviceSummaryProps): ReactNode {
  const steps = useStepsToday(device);
  const formatNumber = useNumberFormatter();
  if (steps === undefined) return null;
  if (steps === null) return <Chip icon={Footprints} text="–" label="No steps reported today" />;
  return <Chip icon={Footprints} text={formatNumber(steps)} label={`${formatNumber(steps)} steps today`} />;
}
