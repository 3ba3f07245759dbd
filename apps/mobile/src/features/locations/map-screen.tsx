import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { playSelectionHaptic } from '../../design/haptics';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { useTextSpace } from '../../design/use-text-space';
import { ErrorState } from '../../errors/error-state';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { usePlatformServices } from '../../platform/platform-services';
import { NoWatchState } from '../devices/no-watch-state';
import { useBoundDevices } from '../devices/use-bound-devices';
import { HistoryScreen } from '../history/history-screen';
import type { ChildSelection } from './child-selector';
import { LiveMap } from './live-map';
import { LocationActions } from './location-actions';
import { LocationDetails } from './location-details';
import { LocationWithoutMap } from './location-without-map';
import { MapSkeleton } from './map-skeleton';
import { MapTabHeader, type MapMode } from './map-tab-header';
import { useLocationRefresh } from './use-location-refresh';

function selectDevice(deviceId: string): void {
  playSelectionHaptic();
  router.setParams({ deviceId });
}

function selectMode(mode: MapMode): void {
  router.setParams({ mode });
}

/** Shows the child that the `deviceId` search parameter names, or else the first child. */
export function MapScreen(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId?: string }>();
  const { devices, query } = useBoundDevices();
  const selectedDevice = devices?.find(({ id }) => id === deviceId) ?? devices?.[0];
  const banner = <StaleDataBanner query={query} />;

  if (!devices && query.error) {
    return (
      <ScrollScreen header={<LargeHeader title="Map" />}>
        <ErrorState title="We couldn't load the map" query={query} />
      </ScrollScreen>
    );
  }
  if (!devices) return <MapSkeleton />;
  if (!selectedDevice) {
    return (
      <ScrollScreen header={<LargeHeader title="Map" />}>
        {banner}
        <NoWatchState message="Bind your child's watch to see them live on the map." />
      </ScrollScreen>
    );
  }
  return <ChildLocation devices={devices} selectedDevice={selectedDevice} onSelect={selectDevice} banner={banner} />;
}

/** Shows History if the `mode` search parameter is `history`, and else the live location. */
function ChildLocation(props: ChildSelection & { banner: ReactNode }): ReactNode {
  const { map } = usePlatformServices();
  const { isShort } = useTextSpace();
  const device = props.selectedDevice;
  const refresh = useLocationRefresh(device);
  const mode = useLocalSearchParams<{ mode?: string }>().mode === 'history' ? 'history' : 'live';
  const header = <MapTabHeader {...props} mode={mode} onModeChange={selectMode} />;
  if (mode === 'history') return <HistoryScreen key={device.id} device={device} header={header} />;

  // With large text, the details would push "Refresh location" below the edge of the screen.
  const content = (
    <>
      {!isShort && <LocationDetails device={device} />}
      <LocationActions refresh={refresh} location={device.lastLocation} />
      {isShort && <LocationDetails device={device} />}
    </>
  );

  if (!map || !device.lastLocation) {
    return (
      <LocationWithoutMap device={device} header={header} banner={props.banner}>
        {content}
      </LocationWithoutMap>
    );
  }
  return (
    <LiveMap {...props} header={header} location={device.lastLocation}>
      {content}
    </LiveMap>
  );
}
