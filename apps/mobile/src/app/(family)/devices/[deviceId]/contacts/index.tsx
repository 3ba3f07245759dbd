import type { ReactNode } from 'react';
import { ContactsScreen } from '../../../../../features/contacts/contacts-screen';
import { DeviceRoute } from '../../../../../features/devices/device-route';

export default function ContactsRoute(): ReactNode {
  return <DeviceRoute screen={ContactsScreen} />;
}
