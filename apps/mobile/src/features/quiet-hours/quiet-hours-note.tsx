import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';
import { Banner } from '../../design/banner';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { SectionNote } from '../watch-settings/list-notes';

export function QuietHoursNote({ device }: DeviceSummaryProps): ReactNode {
  return getCapabilities(device).hasCallsInQuietHours ? (
    <SectionNote>Games are off and unknown callers are muted. Contacts, family calls and SOS still work.</SectionNote>
  ) : (
    <Banner tone="warning" icon={PhoneOff} message="In quiet hours this watch blocks all calls, your family's too." />
  );
}
