import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { ListSkeleton } from '../../design/skeleton';
import { StatusLine } from '../../design/status-line';
import { Toggle } from '../../design/toggle';
import type { MemberContacts } from './use-member-contacts';

export function MemberContactsSection({ contacts, query, setIsSelected }: MemberContacts): ReactNode {
  if (!contacts && query.error !== undefined) {
    const action = { label: 'Retry', onPress: () => void query.refetch() };
    return <Banner tone="warning" icon={CloudAlert} message="We couldn't check the watch contacts" action={action} />;
  }
  if (!contacts) return <ListSkeleton label="Checking the watch contacts" rowCount={1} />;
  if (contacts.length === 0)
    return <StatusLine icon={Info} tone="neutral" text="We found no matching contact on any watch" isCentered />;

  return (
    <>
      <SectionHeader title="Also remove as a contact" />
      <ListCard>
        {contacts.map(({ id, childName, name, phone, isSos, isSelected }) => (
          <ListRow
            key={id}
            title={`${childName}'s watch`}
            subtitle={`${name} · ${formatPhoneNumber(phone)}${isSos ? ' · SOS' : ''}`}
            control={
              <Toggle
                label={`Remove ${name} from ${childName}'s watch`}
                isOn={isSelected}
                onChange={(isOn) => setIsSelected(id, isOn)}
              />
            }
          />
        ))}
      </ListCard>
      <StatusLine icon={Info} tone="neutral" text="The watch can still call a contact that stays" isCentered />
    </>
  );
}
