import type { RunningServer } from '@family-safety/server/start-server';
import { CHILD_PROFILES } from './demo-profiles';
import type { DemoDependencies, SeedContext, SeededChild } from './seed-context';
import { seedDevice } from './seeders/seed-device';
import { seedFamily } from './seeders/seed-family';
import { seedLocations } from './seeders/seed-locations';
import { seedReadAlerts } from './seeders/seed-read-alerts';
import { seedZones } from './seeders/seed-zones';

/** One function per feature. Each runs at every start, so it adds only what is missing. */
async function seedFeatures(context: SeedContext): Promise<void> {
  await seedZones(context);
  await seedLocations(context);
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
