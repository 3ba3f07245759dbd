import type { LocationSource } from '@family-safety/contract/locations';
import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { describeAccuracy, type LocationAccuracy } from './describe-accuracy';

const SOURCE_ICONS: Record<LocationSource, LucideIcon> = { gps: Satellite, wifi: Wifi, cell: RadioTower };

export function AccuracyChip({ location }: { location: LocationAccuracy }): ReactNode {
  const icon = location.isAccuracyAssumed ? CircleDashed : SOURCE_ICONS[location.source];
  return <Chip icon={icon} text={describeAccuracy(location)} />;
}
