import type { SavedWatch } from '@family-safety/simulated-watch/saved-watch';
import { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import { parseTown } from '@family-safety/simulated-watch/town';
import routesGeoJson from '../../demo-town/routes.geojson?raw';

export function startWatch(serverUrl: string, { credentials, snapshot }: SavedWatch): SimulatedWatch {
  const watch = new SimulatedWatch(parseTown(routesGeoJson), {
    serverUrl,
    credentials,
    openSocket: (url) => new WebSocket(url),
  });
  watch.core.featureStores.restoreSnapshot(snapshot);
  watch.core.start();
  return watch;
}
