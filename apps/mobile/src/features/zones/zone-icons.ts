import type { ZoneIcon } from '@family-safety/contract/zones';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import School from 'lucide-react-native/icons/school';
import Trees from 'lucide-react-native/icons/trees';
import Volleyball from 'lucide-react-native/icons/volleyball';

export const ZONE_ICONS: Record<ZoneIcon, LucideIcon> = {
  home: House,
  school: School,
  park: Trees,
  family: Heart,
  sport: Volleyball,
  place: MapPin,
};
