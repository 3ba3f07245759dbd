import type { ReactNode } from 'react';
import { ContactEditorScreen } from '../../../../../features/contacts/contact-editor-screen';
import { DeviceSummaryRoute } from '../../../../../features/devices/device-route';

export default function EditContactRoute(): ReactNode {
  return <DeviceSummaryRoute screen={ContactEditorScreen} />;
}
