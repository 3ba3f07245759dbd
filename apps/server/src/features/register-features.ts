import type { ServerContext } from '../server-context';
import { registerAccount } from './account/account.feature';
import { registerAlerts } from './alerts/alerts.feature';
import { registerAuth } from './auth/auth.feature';
import { registerCommands } from './commands/commands.feature';
import { registerDevices } from './devices/devices.feature';
import { registerFamily } from './family/family.feature';
import { registerLocations } from './locations/locations.feature';
import { registerMedia } from './media/media.feature';
import { registerZones } from './zones/zones.feature';

/** Connects a feature's routes, uplink handlers, downlink sources, tasks and jobs to the server. */
type RegisterFeature = (context: ServerContext) => Promise<void> | void;

const FEATURES: RegisterFeature[] = [
  registerAuth,
  registerAccount,
  registerFamily,
  registerMedia,
  registerDevices,
  registerCommands,
  registerLocations,
  registerZones,
  registerAlerts,
];

export async function registerFeatures(context: ServerContext): Promise<void> {
  for (const registerFeature of FEATURES) await registerFeature(context);
}
