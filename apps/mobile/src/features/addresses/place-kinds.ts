import type { PlaceKind } from '@family-safety/contract/places';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hospital from 'lucide-react-native/icons/hospital';
import School from 'lucide-react-native/icons/school';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Volleyball from 'lucide-react-native/icons/volleyball';

export const PLACE_KINDS: Record<PlaceKind, { label: string; icon: LucideIcon }> = {
  street: { label: 'Street', icon: Signpost },
  school: { label: 'School', icon: School },
  park: { label: 'Park', icon: Trees },
  sport: { label: 'Sport', icon: Volleyball },
  hospital: { label: 'Hospital', icon: Hospital },
  market: { label: 'Shopping', icon: Store },
  library: { label: 'Library', icon: BookOpen },
  station: { label: 'Station', icon: TrainFront },
};
