import type { ServerContext } from '../server-context';
import { registerAccount } from './account/account.feature';
import { registerAddresses } from './addresses/addresses.feature';
import { registerAlarms } from './alarms/alarms.feature';
import { registerAlerts } from './alerts/alerts.feature';
import { registerArrivals } from './arrivals/arrivals.feature';
import { registerAuth } from './auth/auth.feature';
import { registerCalls } from './calls/calls.feature';
import { registerChat } from './chat/chat.feature';
import { registerCommands } from './commands/commands.feature';
import { registerContacts } from './contacts/contacts.feature';
import { registerDeviceStatus } from './device-status/device-status.feature';
import { registerDevices } from './devices/devices.feature';
import { registerExport } from './export/export.feature';
import { registerFamily } from './family/family.feature';
import { registerHealth } from './health/health.feature';
import { registerLocations } from './locations/locations.feature';
import { registerMedia } from './media/media.feature';
import { registerNotifications } from './notifications/notifications.feature';
import { registerPages } from './pages/pages.feature';
import { registerPhotos } from './photos/photos.feature';
import { registerQuietHours } from './quiet-hours/quiet-hours.feature';
import { registerRewards } from './rewards/rewards.feature';
import { registerSos } from './sos/sos.feature';
import { registerTimeline } from './timeline/timeline.feature';
import { registerWatchSettings } from './watch-settings/watch-settings.feature';
import { registerZones } from './zones/zones.feature';

/** Connects a feature's routes, uplink handlers, downlink sources, tasks and jobs to the server. */
type RegisterFeature = (context: ServerContext) => Promise<void> | void;

const FEATURES: RegisterFeature[] = [
  registerAuth,
  registerAccount,
  registerFamily,
  registerDevices,
  // Retention tasks run in this order, so one run deletes a device's history and then its files.
  registerMedia,
  registerCommands,
  registerLocations,
  registerZones,
  registerAlerts,
  registerNotifications,
  registerSos,
  registerDeviceStatus,
  registerArrivals,
  registerChat,
  registerCalls,
  registerWatchSettings,
  registerContacts,
  registerAlarms,
  registerQuietHours,
  registerPhotos,
  registerHealth,
  registerRewards,
  registerTimeline,
  registerAddresses,
  registerExport,
  registerPages,
];

export async function registerFeatures(context: ServerContext): Promise<void> {
  for (const registerFeature of FEATURES) await registerFeature(context);
}
