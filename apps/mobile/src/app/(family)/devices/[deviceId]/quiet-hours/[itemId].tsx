import type { ReactNode } from 'react';
import { DeviceSummaryRoute } from '../../../../../features/devices/device-route';
import { QuietBlockEditorScreen } from '../../../../../features/quiet-hours/quiet-block-editor-screen';

export default function EditQuietBlockRoute(): ReactNode {
  return <DeviceSummaryRoute screen={QuietBlockEditorScreen} />;
}
