import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode } from 'react';
import { Chip, ChipRow } from '../../design/chip';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { BatteryChip, LocationAgeChip } from '../devices/device-chips';
import type { DeviceProps } from '../devices/device-route';
import { WatchCondition } from '../devices/watch-condition';
import { AccuracyChip } from './accuracy-chip';
import { ArrivalLine } from './arrival-line';

export const LocationDetails = memo(function LocationDetails({ device }: DeviceProps): ReactNode {
  const isPhoneOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <ChipRow>
        {!isPhoneOffline && !device.online && <Chip tone="warning" icon={WifiOff} text="Watch offline" />}
        <LocationAgeChip device={device} />
        {device.lastLocation && <AccuracyChip location={device.lastLocation} />}
        <BatteryChip device={device} />
      </ChipRow>
      <ArrivalLine device={device} />
      <WatchCondition device={device} />
      <TimeZoneNote device={device} />
    </>
  );
});
