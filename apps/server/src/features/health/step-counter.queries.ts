import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { stepCounters, type StepCounterRow } from './health.tables';

export async function findStepCounter(database: Queryable, deviceId: string): Promise<StepCounterRow | undefined> {
  const [counter] = await database.select().from(stepCounters).where(eq(stepCounters.deviceId, deviceId));
  return counter;
}

export async function upsertStepCounter(database: Queryable, counter: StepCounterRow): Promise<void> {
  await database
    .insert(stepCounters)
    .values(counter)
    .onConflictDoUpdate({ target: stepCounters.deviceId, set: counter });
}
