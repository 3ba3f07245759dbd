import type { TimelineSegment } from '@family-safety/contract/timeline';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Route from 'lucide-react-native/icons/route';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../design/theme';
import { ZONE_ICONS } from '../zones/zone-icons';
import { isAtWalkingSpeed } from './describe-segment';
import { isCoarse } from './segment-geometry';

export function getSegmentAppearance(segment: TimelineSegment): { icon: LucideIcon; tone: Tone } {
  if (segment.kind === 'gap') return { icon: WifiOff, tone: 'neutral' };
  if (segment.kind === 'trip') return { icon: isAtWalkingSpeed(segment) ? Footprints : Route, tone: 'primary' };
  if (segment.zone) return { icon: ZONE_ICONS[segment.zone.icon], tone: 'success' };
  return isCoarse(segment) ? { icon: RadioTower, tone: 'neutral' } : { icon: MapPin, tone: 'success' };
}
