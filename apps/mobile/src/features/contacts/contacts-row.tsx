import { countSosContacts, type Contact } from '@family-safety/contract/contacts';
import { router } from 'expo-router';
import ContactIcon from 'lucide-react-native/icons/contact';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';

function summarizeContacts(contacts: Contact[]): string {
  if (contacts.length === 0) return 'None yet';
  const total = contacts.length === 1 ? '1 contact' : `${contacts.length} contacts`;
  const sosCount = countSosContacts(contacts);
  return `${total} · ${sosCount === 0 ? 'none' : sosCount} for SOS`;
}

/** The row of a child's page that leads to the watch's contacts. */
export function ContactsRow({ device }: DeviceSummaryProps): ReactNode {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  return (
    <ListRow
      leading={<IconTile icon={ContactIcon} tone="primary" />}
      title="Contacts"
      subtitle={settings ? summarizeContacts(settings.contacts) : "The watch's phone book"}
      onPress={() => router.push(`/devices/${device.id}/contacts`)}
    />
  );
}
