import type { Device } from '@family-safety/contract/devices';
import type { LocationPoint } from '@family-safety/contract/locations';
import { router, useFocusEffect } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../design/icon-button';
import { Screen } from '../../design/screen';
import { useTextSpace } from '../../design/use-text-space';
import type { DeviceProps } from '../devices/device-route';
import { useListZonesQuery } from '../zones/zones.api';
import type { ChildSelection } from './child-selector';
import { DeviceMarker } from './device-marker';
import { calculateLocationBounds } from './location-bounds';
import { LocationSummary } from './location-summary';
import { AccuracyCircle, ZoneCircle } from './map-circles';
import { MapOverlay } from './map-overlay';
import { MapSheet } from './map-sheet';
import { useMap } from './use-map';
import { ZoneLabel } from './zone-label';

const MIN_VISIBLE_RADIUS_M = 300;
/** In a short window, the usual radius would zoom out until the pins and zone labels overlap. */
const SHORT_WINDOW_MIN_VISIBLE_RADIUS_M = 120;
const MAX_SHEET_HEIGHT_FRACTION = 0.48;

/** Keeps the selected pin, which extends upwards from its location, below the header. */
const PIN_CLEARANCE = 48;

interface LiveMapProps extends ChildSelection {
  selectedDevice: Device;
  /** The last location of `selectedDevice`. */
  location: LocationPoint;
  header: ReactNode;
  banner: ReactNode;
  /** The sheet's content below the summary. */
  children: ReactNode;
}

export function LiveMap({
  devices,
  selectedDevice,
  onSelect,
  location,
  header,
  banner,
  children,
}: LiveMapProps): ReactNode {
  const map = useMap();
  const { height: windowHeight } = useWindowDimensions();
  const minVisibleRadiusM = useTextSpace().isShort ? SHORT_WINDOW_MIN_VISIBLE_RADIUS_M : MIN_VISIBLE_RADIUS_M;
  const { currentData: zones } = useListZonesQuery(selectedDevice.id);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);

  const [pannedDeviceId, setPannedDeviceId] = useState<string | null>(null);
  if (pannedDeviceId !== null && pannedDeviceId !== selectedDevice.id) setPannedDeviceId(null);
  const isFollowing = pannedDeviceId === null;
  const resumeFollowing = useCallback(() => setPannedDeviceId(null), []);
  useFocusEffect(resumeFollowing);

  const followDevice = useCallback(
    (deviceId: string) => {
      resumeFollowing();
      onSelect(deviceId);
    },
    [resumeFollowing, onSelect],
  );

  return (
    <Screen>
      <map.View
        label="Live map"
        bounds={calculateLocationBounds(location, selectedDevice.currentZone, minVisibleRadiusM)}
        padding={{ top: headerHeight + PIN_CLEARANCE, bottom: sheetHeight }}
        isFramed={isFollowing}
        onPan={() => setPannedDeviceId(selectedDevice.id)}
      >
        {zones?.map((zone) => (
          <ZoneCircle key={zone.id} zone={zone} />
        ))}
        <AccuracyCircle location={location} />
        {/* The child's pin would overlap the label of `currentZone`, which the headline names. */}
        {zones?.map((zone) => zone.id !== selectedDevice.currentZone?.id && <ZoneLabel key={zone.id} zone={zone} />)}
        {devices.map(({ id }) => (
          <DeviceMarker key={id} deviceId={id} isSelected={id === selectedDevice.id} onSelect={followDevice} />
        ))}
      </map.View>
      <MapOverlay onHeightChange={setHeaderHeight}>{header}</MapOverlay>
      <MapSheet
        headerHeight={headerHeight}
        maxDefaultHeight={windowHeight * MAX_SHEET_HEIGHT_FRACTION}
        onHeightChange={setSheetHeight}
        floatingButtons={<MapButtons device={selectedDevice} isFollowing={isFollowing} onRecenter={resumeFollowing} />}
        summary={
          <>
            {banner}
            <LocationSummary device={selectedDevice} />
          </>
        }
      >
        {children}
      </MapSheet>
    </Screen>
  );
}

interface MapButtonsProps extends DeviceProps {
  isFollowing: boolean;
  onRecenter: () => void;
}

function MapButtons({ device, isFollowing, onRecenter }: MapButtonsProps): ReactNode {
  return (
    <>
      <IconButton label="Safe zones" icon={ShieldCheck} onPress={() => router.push(`/devices/${device.id}/zones`)} />
      <IconButton
        label={`Centre on ${device.childName}`}
        icon={isFollowing ? LocateFixed : Locate}
        onPress={onRecenter}
      />
    </>
  );
}
