import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ApiErrorCode } from '../../errors/api-error';

/** A recording whose file `VoiceAudio` keeps under `id`. */
export interface VoiceClip {
  id: string;
  durationS: number;
  waveform: number[];
}

export type OutboxContent = { kind: 'text'; body: string } | { kind: 'voice'; clip: VoiceClip };

/** The messages that the server has not confirmed. */
export const outboxEntries = sqliteTable('outbox_entries', {
  /** The order of sending. */
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  /** The message's id. Every attempt repeats it, so the server stores the message once. */
  id: text('id').notNull().unique(),
  deviceId: text('device_id').notNull(),
  content: text('content', { mode: 'json' }).$type<OutboxContent>().notNull(),
  /** The attempts that the server answered with an error, and the uploads that timed out. */
  failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
  /** Set once the entry is no longer retried automatically. */
  errorCode: text('error_code').$type<ApiErrorCode>(),
  createdAt: text('created_at').notNull(),
});
export type OutboxEntry = typeof outboxEntries.$inferSelect;

/** What the user has typed or recorded in a thread, and not sent. */
export const chatDrafts = sqliteTable('chat_drafts', {
  deviceId: text('device_id').primaryKey(),
  text: text('text').notNull(),
  clip: text('clip', { mode: 'json' }).$type<VoiceClip>(),
});
export type ChatDraft = typeof chatDrafts.$inferSelect;
