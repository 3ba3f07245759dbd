import type { ServerContext } from '../../server-context';
import { createAvailabilityCheck } from '../device-status/server-availability';
import { checkDeadlines } from './arrivals.service';

export function registerArrivals({ database, jobs, townIndex, clock, scheduler }: ServerContext): void {
  const checkAvailability = createAvailabilityCheck(database, clock.now());
  scheduler.addTask('checkDeadlines', async (now) => {
    await checkDeadlines({ database, jobs, townIndex }, await checkAvailability(now), now);
  });
}
