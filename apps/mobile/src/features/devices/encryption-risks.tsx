import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import { FactList, type Fact } from '../../design/fact-list';

const RISKS: Fact[] = [
  {
    icon: Eye,
    tone: 'warning',
    title: 'Others could look in',
    subtitle: 'Anyone with access to the network could see its locations, messages and photos.',
  },
  {
    icon: VenetianMask,
    tone: 'warning',
    title: 'Keep its IMEI private',
    subtitle: 'Someone who knows it could send false locations and get your messages.',
  },
  {
    icon: Lock,
    tone: 'success',
    title: "Your phone isn't affected",
    subtitle: 'Its own connection stays encrypted.',
  },
];

/** The consequences of a watch connection without encryption or authentication. */
export function EncryptionRisks(): ReactNode {
  return <FactList facts={RISKS} />;
}
