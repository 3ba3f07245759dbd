import type { MapComponents } from '../../platform/map-view';
import { usePlatformServices } from '../../platform/platform-services';

/** For a component that is rendered only where a map is available. */
export function useMap(): MapComponents {
  const { map } = usePlatformServices();
  if (!map) throw new Error('useMap requires a non-null PlatformServices.map');
  return map;
}
