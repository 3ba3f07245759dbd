import type { CallSignalFrame } from '@family-safety/contract/calls';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { callSignals, type CallPeer, type CallSignalRow } from './calls.tables';

function buildSignalFrame({ callId, sequence, signal }: CallSignalRow): CallSignalFrame {
  return { type: 'call_signal', callId, sequence, signal };
}

/** A peer repeats a signal that the other has not received, so a repeated signal is marked as unsent. */
export async function upsertSignal(
  database: Queryable,
  sender: CallPeer,
  { callId, sequence, signal }: CallSignalFrame,
): Promise<void> {
  await database
    .insert(callSignals)
    .values({ callId, sender, sequence, signal })
    .onConflictDoUpdate({
      target: [callSignals.callId, callSignals.sender, callSignals.sequence],
      set: { isSentToWatch: false },
    });
}

export async function findWatchSignal(
  database: Queryable,
  callId: string,
  sequence: number,
): Promise<CallSignalFrame | undefined> {
  const [row] = await database
    .select()
    .from(callSignals)
    .where(and(eq(callSignals.callId, callId), eq(callSignals.sender, 'watch'), eq(callSignals.sequence, sequence)));
  return row && buildSignalFrame(row);
}

/** Marks the phone's unsent signals as sent, and returns them in order of `sequence`. */
export async function markPhoneSignalsSent(database: Queryable, callId: string): Promise<CallSignalFrame[]> {
  const rows = await database
    .update(callSignals)
    .set({ isSentToWatch: true })
    .where(and(eq(callSignals.callId, callId), eq(callSignals.sender, 'phone'), eq(callSignals.isSentToWatch, false)))
    .returning();
  return rows.map(buildSignalFrame).toSorted((first, second) => first.sequence - second.sequence);
}

export async function deleteSignals(database: Queryable, callId: string): Promise<void> {
  await database.delete(callSignals).where(eq(callSignals.callId, callId));
}
