import type { RunningServer } from '@family-safety/server/start-server';
import type { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import { findContainingPlace } from '@family-safety/simulated-watch/town';
import { createDemoWatch } from './demo-watch';
import type { DemoDependencies } from './seed-context';
import { seedDemo } from './seed-demo';
import { waitUntilBound } from './wait-until-bound';

function isIdle(watch: SimulatedWatch): boolean {
  return watch.core.store.getState().isRunning && watch.movement.store.getState().destinationId === null;
}

/** The demo family's data and its headless watches. */
export class Demo {
  /** Empty until `start` has seeded the family. */
  watches: SimulatedWatch[] = [];

  /** Resolves when the data is complete and every watch is online. */
  async start(server: RunningServer, dependencies: DemoDependencies): Promise<void> {
    const { children } = await seedDemo(server, dependencies);
    this.watches = await Promise.all(children.map((child) => createDemoWatch(server, child)));
    for (const watch of this.watches) {
      watch.core.start();
      await waitUntilBound(watch.core.client);
    }
    this.startUnscheduledTrip();
  }

  /** Makes the first stationary child walk out of its zone, which gives movement and an alert at any hour. */
  startUnscheduledTrip(): void {
    const watch = this.watches.find(isIdle);
    if (!watch) return;
    const isAtHome = findContainingPlace(watch.town, watch.movement.getPosition()) === 'home';
    watch.movement.travelTo(isAtHome ? 'park' : 'home');
  }

  stop(): void {
    for (const watch of this.watches) watch.core.stop();
  }
}
