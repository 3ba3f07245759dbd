import type { RunningServer } from '@family-safety/server/start-server';
import { CHILD_PROFILES } from './demo-profiles';
import type { DemoDependencies, SeedContext, SeededChild } from './seed-context';
import { seedChat } from './seeders/seed-chat';
import { seedDevice } from './seeders/seed-device';
import { seedFamily } from './seeders/seed-family';
import { seedHealth } from './seeders/seed-health';
import { seedLocations } from './seeders/seed-locations';
import { seedMapData } from './seeders/seed-map-data';
import { seedPhotos } from './seeders/seed-photos';
import { seedReadAlerts } from './seeders/seed-read-alerts';
import { seedRewards } from './seeders/seed-rewards';
import { seedSettings } from './seeders/seed-settings';
import { seedSos } from './seeders/seed-sos';
import { seedWatchAlerts } from './seeders/seed-watch-alerts';
import { seedZones } from './seeders/seed-zones';

/** One function per feature. Each runs at every start, so it adds only what is missing. */
async function seedFeatures(context: SeedContext): Promise<void> {
  await seedMapData(context);
  await seedZones(context);
  await seedLocations(context);
  await seedWatchAlerts(context);
  await seedSettings(context);
  await seedHealth(context);
  await seedSos(context);
  await seedPhotos(context);
  await seedRewards(context);
  await seedChat(context);
  await seedReadAlerts(context);
}

export async function seedDemo(server: RunningServer, { clock, config }: DemoDependencies): Promise<SeedContext> {
  const now = clock.now();
  const children: SeededChild[] = [];
  const context = { ...(await seedFamily(server.database, now)), server, children, now };
  try {
    for (const profile of CHILD_PROFILES) children.push(await seedDevice(context, profile, config.SECRET_KEY));
    await seedFeatures(context);
    return context;
  } finally {
    for (const { client } of children) client.disconnect();
  }
}
