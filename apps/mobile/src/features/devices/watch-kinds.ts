import type { WatchProtocol } from '@family-safety/contract/devices';
import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';

export const WATCH_KINDS: Record<WatchProtocol, { name: string; description: string; icon: LucideIcon }> = {
  json: { name: 'Family Safety watch', description: 'Made to work with this app', icon: ShieldCheck },
  setracker: { name: 'SeTracker watch', description: 'Wonlex, Q50, Q90 and similar', icon: Watch },
};
