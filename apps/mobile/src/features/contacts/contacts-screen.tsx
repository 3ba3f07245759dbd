import { countSosContacts, MAX_SOS_CONTACTS_PER_DEVICE, type Contact } from '@family-safety/contract/contacts';
import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { router } from 'expo-router';
import ContactIcon from 'lucide-react-native/icons/contact';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Avatar } from '../../design/avatar';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconTile } from '../../design/icon-tile';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { LimitNote, SectionNote } from '../watch-settings/list-notes';
import { SettingsListLayout } from '../watch-settings/settings-list-layout';
import { SettingsLoader } from '../watch-settings/settings-loader';
import { SosOrderRow } from './sos-order-row';

export function ContactsScreen({ device }: DeviceSummaryProps): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  const { maxContacts, hasCallsInQuietHours } = getCapabilities(device);
  const title = `${device.childName}'s contacts`;
  return (
    <SettingsLoader device={device} title={title}>
      {({ contacts }) => (
        <SettingsListLayout
          device={device}
          header={<StackHeader title={title} />}
          footer={
            canEdit &&
            contacts.length < maxContacts && (
              <Button
                label="Add a contact"
                icon={Plus}
                onPress={() => router.push(`/devices/${device.id}/contacts/new`)}
              />
            )
          }
          isEmpty={contacts.length === 0}
        >
          {contacts.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon={ContactIcon} tone="primary" />}
              title="No contacts yet"
              message={`Contacts appear on ${device.childName}'s watch${hasCallsInQuietHours ? ', and their calls ring even in quiet hours' : ''}.`}
            />
          ) : (
            <ContactList device={device} contacts={contacts} canEdit={canEdit} />
          )}
        </SettingsListLayout>
      )}
    </SettingsLoader>
  );
}

function ContactList({
  device,
  contacts,
  canEdit,
}: DeviceSummaryProps & { contacts: Contact[]; canEdit: boolean }): ReactNode {
  const { maxContacts, hasCallerAllowList, hasCallsInQuietHours, hasCallOnEverySos } = getCapabilities(device);
  const sosCount = countSosContacts(contacts);
  const otherContacts = contacts.filter((contact) => !contact.isSos);

  function renderContact(contact: Contact): ReactNode {
    const isOverLimit = contacts.indexOf(contact) >= maxContacts;
    return (
      <ListRow
        key={contact.id}
        leading={<Avatar name={contact.name} colorIndex={contacts.indexOf(contact)} size={40} />}
        title={contact.name}
        subtitle={[isOverLimit && 'Not in the phone book', contact.relation, formatPhoneNumber(contact.phone)]
          .filter(Boolean)
          .join(' · ')}
        onPress={canEdit ? () => router.push(`/devices/${device.id}/contacts/${contact.id}`) : undefined}
      />
    );
  }

  return (
    <>
      <LimitNote pluralNoun="contacts" itemCount={contacts.length} maxCount={maxContacts} />
      {hasCallerAllowList && (
        <Banner
          tone="warning"
          icon={PhoneOff}
          message="This watch may reject calls from anyone not listed here, even family."
        />
      )}
      <SectionHeader title="SOS contacts" detail={`${sosCount} of ${MAX_SOS_CONTACTS_PER_DEVICE}`} />
      <ListCard>
        {contacts.filter((contact) => contact.isSos).map(renderContact)}
        {canEdit && sosCount > 1 && <SosOrderRow device={device} contacts={contacts} />}
        {sosCount === 0 && (
          <ListRow
            leading={<IconTile icon={Siren} tone="warning" />}
            title="No SOS contact yet"
            subtitle={canEdit ? 'Open a contact to make them one' : undefined}
          />
        )}
      </ListCard>
      <SectionNote>
        {sosCount === 0
          ? 'Without an SOS contact, the watch has no one to phone for help.'
          : `${hasCallOnEverySos ? 'At every SOS' : "If an SOS can't reach this app"}, the watch phones its SOS contacts in this order.`}
      </SectionNote>
      {otherContacts.length > 0 && (
        <>
          <SectionHeader title="Other contacts" />
          <ListCard>{otherContacts.map(renderContact)}</ListCard>
        </>
      )}
      <SectionNote>
        {contacts.length} of {maxContacts} contacts.{' '}
        {hasCallsInQuietHours ? 'Their calls ring in quiet hours too.' : 'Quiet hours block their calls.'}
      </SectionNote>
    </>
  );
}
