import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { DAY_MS } from '@family-safety/contract/time';
import FileText from 'lucide-react-native/icons/file-text';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { FactList, type Fact } from '../../design/fact-list';
import { FormIntro } from '../../design/form-intro';
import { StackHeader } from '../../design/headers';
import { ListCard } from '../../design/list-card';
import { ScrollScreen } from '../../design/screen';
import { SectionHeader } from '../../design/section-header';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl } from '../../store/session.slice';
import { formatServerUrl } from '../auth/server-address';
import { WebLinkRow } from './web-link-row';

const RETENTION_FACTS: Fact[] = [
  {
    icon: MapPinned,
    tone: 'primary',
    title: 'Locations and alerts',
    subtitle: `Deleted after ${HISTORY_RETENTION_MS / DAY_MS} days.`,
  },
  {
    icon: MessageCircle,
    tone: 'sleep',
    title: "Your child's other records",
    subtitle:
      'Chat, photos, health, points, safe zones and contacts stay until you unbind the watch or delete the family.',
  },
  {
    icon: UserRound,
    tone: 'warning',
    title: 'Your name, e-mail and number',
    subtitle: 'Until you delete your account.',
  },
  {
    icon: Smartphone,
    tone: 'neutral',
    title: 'A copy on this phone',
    subtitle: 'Encrypted, and erased when you sign out or leave the family.',
  },
];

export function PrivacyScreen(): ReactNode {
  const serverUrl = useAppSelector(selectServerUrl);
  return (
    <ScrollScreen header={<StackHeader title="Privacy" />}>
      <FormIntro icon={LockKeyhole} title="For your family only">
        No adverts and no secret listening. Your data is kept on your family&apos;s server.
      </FormIntro>
      <SectionHeader title="What we keep, and for how long" />
      <FactList facts={RETENTION_FACTS} />
      {serverUrl !== null && (
        <ListCard>
          <WebLinkRow
            icon={FileText}
            tone="success"
            title="Full privacy notice"
            subtitle={formatServerUrl(serverUrl)}
            url={`${serverUrl}/privacy`}
          />
        </ListCard>
      )}
    </ScrollScreen>
  );
}
