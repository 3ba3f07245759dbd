import type { ReactNode } from 'react';
import { ContactEditorScreen } from '../../../../../features/contacts/contact-editor-screen';
import { DeviceRoute } from '../../../../../features/devices/device-route';

export default function NewContactRoute(): ReactNode {
  return <DeviceRoute screen={ContactEditorScreen} />;
}
