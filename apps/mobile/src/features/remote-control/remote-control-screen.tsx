import type { Device } from '@family-safety/contract/devices';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StackHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useListCommandsQuery } from '../commands/commands.api';
import type { DeviceProps } from '../devices/device-route';
import { useHasPermission } from '../family/use-has-permission';
import { RecentPhotos } from '../photos/recent-photos';
import { AudibleCommandCard } from './audible-command-card';
import { PowerOffCard } from './power-off-card';
import { useRemoteCommand } from './use-remote-command';
import { WatchHero } from './watch-hero';

function describePhotoNotice(device: Device): string {
  return getCapabilities(device).hasPhotoNotice
    ? `${device.childName} will see and hear it`
    : `This watch may not show it, so tell ${device.childName} first`;
}

export function RemoteControlScreen({ device }: DeviceProps): ReactNode {
  const commandsQuery = useListCommandsQuery(device.id);
  const ringCommand = useRemoteCommand(device, 'ring');
  const photoCommand = useRemoteCommand(device, 'photo');
  const canPowerOff = useHasPermission('power_off');

  return (
    <ScrollScreen header={<StackHeader title="Remote control" />} onRefresh={commandsQuery.refetch}>
      <StaleDataBanner query={commandsQuery} />
      <WatchHero device={device} ringCommand={ringCommand} />
      <AudibleCommandCard
        device={device}
        command={ringCommand}
        title="Ring watch"
        subtitle={`Find ${device.childName}'s watch by its sound`}
        icon={BellRing}
      />
      <AudibleCommandCard
        device={device}
        command={photoCommand}
        title="Take photo"
        subtitle={describePhotoNotice(device)}
        icon={Camera}
      >
        <RecentPhotos device={device} />
      </AudibleCommandCard>
      {canPowerOff && <PowerOffCard device={device} />}
      <TimeZoneNote device={device} />
    </ScrollScreen>
  );
}
