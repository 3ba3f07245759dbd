import type { SafeZone } from '@family-safety/contract/zones';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { useNow } from '../../formatting/use-now';
import { hasCurrentLocation } from '../devices/describe-location';
import type { DeviceProps } from '../devices/device-route';
import { describeDeadline, describeZone } from './zone-descriptions';
import { ZONE_ICONS } from './zone-icons';

interface ZoneListRowProps extends DeviceProps {
  zone: SafeZone;
  onPress?: () => void;
}

export function ZoneListRow({ device, zone, onPress }: ZoneListRowProps): ReactNode {
  const localeSettings = useLocaleSettings();
  const formatter = useDateFormatter(device.timeZone);
  const now = useNow();
  const descriptions = [describeZone(zone, localeSettings, formatter), describeDeadline(zone, now, formatter)].filter(
    Boolean,
  );
  const hasAlerts = zone.alertEnter || zone.alertExit || zone.arrivalDeadline !== null;
  const isLocationCurrent = hasCurrentLocation(device, now);
  const presenceText = `${device.childName} ${isLocationCurrent ? 'is' : 'was'} here`;
  // An imprecise location far from the zone leaves `lastInside` unchanged, but clears `currentZone`.
  const isChildInside = zone.lastInside === true && device.currentZone !== null;

  return (
    <ListRow
      label={[zone.name, isChildInside && presenceText, ...descriptions].filter(Boolean).join(', ')}
      leading={<IconTile icon={ZONE_ICONS[zone.icon]} tone={hasAlerts ? 'success' : 'neutral'} />}
      title={zone.name}
      subtitle={descriptions.join('\n')}
      annotation={isChildInside && <Chip tone={isLocationCurrent ? 'success' : 'neutral'} hasDot text={presenceText} />}
      onPress={onPress}
    />
  );
}
