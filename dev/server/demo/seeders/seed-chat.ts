import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { runTransaction, type Transaction } from '@family-safety/server/database/database';
import { messages, type MessageRow, type NewMessageRow } from '@family-safety/server/features/chat/chat.tables';
import { advanceReadMarker } from '@family-safety/server/features/chat/read-markers.queries';
import { and, eq } from 'drizzle-orm';
import { DateTime, Duration } from 'luxon';
import { DEMO_CONVERSATIONS, type DemoTime } from '../demo-conversations';
import { uploadDemoMedia } from '../demo-media';
import type { SeedContext, SeededChild } from '../seed-context';

/** Newer messages stay unread. */
const MIN_READ_AGE_MS = 15 * MINUTE_MS;

function resolveTime(time: DemoTime, now: Date, timeZone: string): Date {
  if (typeof time === 'number') return addMilliseconds(now, -time * MINUTE_MS);
  const [daysAgo, timeOfDay] = time;
  const startOfDay = DateTime.fromJSDate(now, { zone: timeZone }).minus({ days: daysAgo }).startOf('day');
  return startOfDay.plus(Duration.fromISOTime(timeOfDay)).toJSDate();
}

/** Inserts the conversation's texts, and backdates its uploads. */
async function writeConversation(
  transaction: Transaction,
  { adminUserId, memberUserId, now }: SeedContext,
  { deviceId, timeZone, profile }: SeededChild,
): Promise<void> {
  const senders = {
    admin: { senderType: 'user', senderUserId: adminUserId, status: 'read' },
    member: { senderType: 'user', senderUserId: memberUserId, status: 'read' },
    child: { senderType: 'device' },
  } satisfies Record<string, Partial<NewMessageRow>>;

  for (const message of DEMO_CONVERSATIONS[profile.childName] ?? []) {
    const createdAt = resolveTime(message.time, now, timeZone);
    if ('upload' in message) {
      const isUpload = and(eq(messages.deviceId, deviceId), eq(messages.kind, message.upload));
      await transaction.update(messages).set({ createdAt }).where(isUpload);
    } else {
      const { sender, body } = message;
      await transaction
        .insert(messages)
        .values({ ...senders[sender], id: randomUUID(), deviceId, kind: 'text', body, createdAt });
    }
  }
}

/** Inserts the thread again, so that `sequence` follows `createdAt`, also for the lines that other seeders added. */
async function sortThread(transaction: Transaction, deviceId: string): Promise<MessageRow[]> {
  const rows = await transaction.delete(messages).where(eq(messages.deviceId, deviceId)).returning();
  rows.sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  return transaction
    .insert(messages)
    .values(rows.map((row) => ({ ...row, sequence: undefined })))
    .returning();
}

async function seedThread(context: SeedContext, child: SeededChild): Promise<void> {
  const { server, adminUserId, memberUserId, now } = context;
  const { deviceId, profile, client } = child;
  const textCount = await server.database.$count(
    messages,
    and(eq(messages.deviceId, deviceId), eq(messages.kind, 'text')),
  );
  if (textCount > 0) return;

  for (const message of DEMO_CONVERSATIONS[profile.childName] ?? []) {
    if ('upload' in message) await uploadDemoMedia(client, message.upload);
  }
  await runTransaction(server.database, async (transaction) => {
    await writeConversation(transaction, context, child);
    const rows = await sortThread(transaction, deviceId);
    const sequence =
      rows.findLast(({ createdAt }) => createdAt <= addMilliseconds(now, -MIN_READ_AGE_MS))?.sequence ?? 0;
    for (const userId of [adminUserId, memberUserId])
      await advanceReadMarker(transaction, { userId, deviceId, sequence });
  });
}

export async function seedChat(context: SeedContext): Promise<void> {
  for (const child of context.children) await seedThread(context, child);
}
