import type { ReactNode } from 'react';
import { ContactsScreen } from '../../../../../features/contacts/contacts-screen';
import { DeviceSummaryRoute } from '../../../../../features/devices/device-route';

export default function ContactsRoute(): ReactNode {
  return <DeviceSummaryRoute screen={ContactsScreen} />;
}
