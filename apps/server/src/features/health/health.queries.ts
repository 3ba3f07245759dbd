import type { HealthRange } from '@family-safety/contract/health';
import { and, between, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { healthDays, type HealthDayRow } from './health.tables';

/** A column that is undefined in `day` keeps its stored value. */
export async function upsertHealthDay(database: Queryable, day: typeof healthDays.$inferInsert): Promise<HealthDayRow> {
  const rows = await database
    .insert(healthDays)
    .values(day)
    .onConflictDoUpdate({ target: [healthDays.deviceId, healthDays.date], set: day })
    .returning();
  return getSingleRow(rows);
}

export function listHealthDayRows(
  database: Queryable,
  deviceId: string,
  { from, to }: HealthRange,
): Promise<HealthDayRow[]> {
  return database
    .select()
    .from(healthDays)
    .where(and(eq(healthDays.deviceId, deviceId), between(healthDays.date, from, to)))
    .orderBy(healthDays.date);
}
