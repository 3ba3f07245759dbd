import type { LocationPoint, LocationSource } from '@family-safety/contract/locations';
import type { LucideIcon } from 'lucide-react-native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { describeAccuracy } from './describe-accuracy';

const SOURCE_ICONS: Record<LocationSource, LucideIcon> = { gps: Satellite, wifi: Wifi, cell: RadioTower };

export function AccuracyChip({ location }: { location: Pick<LocationPoint, 'source' | 'accuracyM'> }): ReactNode {
  return <Chip icon={SOURCE_ICONS[location.source]} text={describeAccuracy(location)} />;
}
