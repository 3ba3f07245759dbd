import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { ActionTile, ActionTileRow } from '../../design/action-tile';
import { ChipRow } from '../../design/chip';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { CallTile } from '../calls/call-tile';
import { ChatTile } from '../chat/chat-tile';
import { BatteryChip, PresenceChips } from '../devices/device-chips';
import { openDeviceMap } from '../devices/open-device-map';
import { useDevice } from '../devices/use-device';
import { WatchCondition } from '../devices/watch-condition';
import { StepsChip } from '../health/steps-chip';
import { FindTile } from '../remote-control/find-tile';
import { LocationCard } from './location-card';

/** Memoized, so that a change to the list, such as another watch going offline, does not render this card's map. */
export const DeviceCard = memo(function DeviceCard({ deviceId }: { deviceId: string }): ReactNode {
  const device = useDevice(deviceId);
  if (!device) return null;

  return (
    <LocationCard device={device} onPress={() => router.push(`/devices/${device.id}`)}>
      <ChipRow>
        <PresenceChips device={device} />
        <BatteryChip device={device} />
        <StepsChip device={device} />
      </ChipRow>
      <WatchCondition device={device} />
      <TimeZoneNote device={device} />
      <ActionTileRow>
        <ActionTile icon={MapPin} label="Map" onPress={() => openDeviceMap(device.id)} />
        <ChatTile device={device} />
        <CallTile device={device} />
        <FindTile device={device} />
      </ActionTileRow>
    </LocationCard>
  );
});
