import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { ActionTile, ActionTileRow } from '../../design/action-tile';
import { ChipRow } from '../../design/chip';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { CallTile } from '../calls/call-tile';
import { ChatTile } from '../chat/chat-tile';
import { BatteryChip, PresenceChips } from '../devices/device-chips';
import type { DeviceProps } from '../devices/device-route';
import { openDeviceMap } from '../devices/open-device-map';
import { WatchCondition } from '../devices/watch-condition';
import { StepsChip } from '../health/steps-chip';
import { FindTile } from '../remote-control/find-tile';
import { LocationCard } from './location-card';

/** Memoized: an event replaces one `device` in the cached list, so the other cards and their maps do not render again. */
export const DeviceCard = memo(function DeviceCard({ device }: DeviceProps): ReactNode {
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
