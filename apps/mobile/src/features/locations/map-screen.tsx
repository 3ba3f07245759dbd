import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { playSelectionHaptic } from '../../design/haptics';
import { LargeHeader } from '../../design/headers';
import { ScrollScreen } from '../../design/screen';
import { useTextSpace } from '../../design/use-text-space';
import { ErrorState } from '../../errors/error-state';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceProps } from '../devices/device-route';
import { NoWatchState } from '../devices/no-watch-state';
import { useBoundDevices } from '../devices/use-bound-devices';
import { useDevice } from '../devices/use-device';
import { HistoryScreen } from '../history/history-screen';
import type { ChildSelection } from './child-selector';
import { LiveMap } from './live-map';
import { LocationActions } from './location-actions';
import { LocationDetails } from './location-details';
import { LocationWithoutMap } from './location-without-map';
import { MapSkeleton } from './map-skeleton';
import { MapTabHeader, type MapMode } from './map-tab-header';
import { useLocationRefresh } from './use-location-refresh';

function showDevice(deviceId: string): void {
  playSelectionHaptic();
  router.setParams({ deviceId });
}

function selectMode(mode: MapMode): void {
  router.setParams({ mode });
}

/** Shows the child and the mode that the search parameters name, by default the first child's live location. */
export function MapScreen(): ReactNode {
  const params = useLocalSearchParams<{ deviceId?: string; mode?: string }>();
  const { devices, query } = useBoundDevices();
  const selectedDevice = devices?.find(({ id }) => id === params.deviceId) ?? devices?.[0];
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

  const mode = params.mode === 'history' ? 'history' : 'live';
  const selection = { devices, selectedDevice, onSelect: showDevice };
  const header = <MapTabHeader {...selection} mode={mode} onModeChange={selectMode} />;
  return <SelectedChild selection={selection} mode={mode} header={header} banner={banner} />;
}

interface SelectedChildProps {
  selection: ChildSelection;
  mode: MapMode;
  header: ReactNode;
  banner: ReactNode;
}

/** Subscribes to the selected watch below `MapScreen`, so that its reports render neither `header` nor `banner`. */
function SelectedChild(props: SelectedChildProps): ReactNode {
  const device = useDevice(props.selection.selectedDevice.id);
  return device && <ChildLocation {...props} device={device} />;
}

function ChildLocation({ device, selection, mode, header, banner }: SelectedChildProps & DeviceProps): ReactNode {
  const { map } = usePlatformServices();
  const { isShort } = useTextSpace();
  const refresh = useLocationRefresh(device);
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
      <LocationWithoutMap device={device} header={header} banner={banner}>
        {content}
      </LocationWithoutMap>
    );
  }
  return (
    <LiveMap {...selection} selectedDevice={device} location={device.lastLocation} header={header} banner={banner}>
      {content}
    </LiveMap>
  );
}
