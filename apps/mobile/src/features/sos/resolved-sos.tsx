import { formatSosOutcome, type SosAlert } from '@family-safety/contract/sos';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { AlertLocationCard } from '../alerts/alert-location-card';
import { useMarkReadWhenShown } from '../alerts/use-mark-read-when-shown';
import { useFormatMember } from '../family/use-format-member';
import { getPressLocation, type Sos } from './describe-sos';

interface ResolvedSosProps {
  sos: Sos;
  resolution: NonNullable<SosAlert['payload']['resolution']>;
}

/** The record of an SOS that has ended. */
export function ResolvedSos({ sos: { alert, device, childName }, resolution }: ResolvedSosProps): ReactNode {
  const { getCalendarDate, formatRelativeDay, formatTime } = useDateFormatter(device?.timeZone);
  const formatMember = useFormatMember();
  const now = useNow();
  const { pressCount } = alert.payload;
  const location = getPressLocation(alert.payload);
  useMarkReadWhenShown(alert);

  function formatDayAndTime(instant: string): string {
    return `${formatRelativeDay(getCalendarDate(instant), now)} at ${formatTime(instant)}`;
  }

  return (
    <ScrollScreen header={<StackHeader title="SOS" />}>
      <StaleDataBanner />
      <Text role="heading" variant="display">
        {formatSosOutcome(resolution.outcome, childName)}
      </Text>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Siren} tone="danger" />}
          title={`${childName} pressed SOS${pressCount > 1 ? ` ${pressCount} times` : ''}`}
          subtitle={formatDayAndTime(alert.occurredAt)}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} tone="success" />}
          title={`Resolved by ${formatMember(resolution.userId)}`}
          subtitle={formatDayAndTime(resolution.resolvedAt)}
        />
      </ListCard>
      {device && <TimeZoneNote device={device} />}
      {device && location && <AlertLocationCard device={device} location={location} />}
    </ScrollScreen>
  );
}
