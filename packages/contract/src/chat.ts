import * as v from 'valibot';
import { createIntegerSchema, IdSchema, InstantSchema } from './primitives';
import { countCodePoints } from './text';
import { BaseUplinkSchema, UplinkIdSchema } from './watch-frame';

/** In Unicode code points. */
export const MAX_MESSAGE_LENGTH = 300;
export const MESSAGE_PAGE_SIZE = 50;

export const MIN_VOICE_DURATION_S = 1;
export const MAX_VOICE_DURATION_S = 60;
export const MAX_VOICE_BYTES = 2 * 1024 ** 2;

export const MAX_WAVEFORM_LEVEL = 100;
const MAX_WAVEFORM_LENGTH = 64;

/** Trims `text` and converts it to NFC. It keeps line breaks, and removes the characters that PostgreSQL rejects. */
export function normalizeMessageText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, '')
    .normalize('NFC')
    .trim();
}

export const MessageTextSchema = v.pipe(
  v.string(),
  v.transform(normalizeMessageText),
  v.check((text) => /[^\s\p{Cf}]/u.test(text), 'Write a message first'),
  v.check((text) => countCodePoints(text) <= MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters`),
);

/** `points`, `voice_call` and `video_call` are lines that the server appends to a thread. */
const MessageKindSchema = v.picklist(['text', 'voice', 'photo', 'points', 'voice_call', 'video_call']);
export type MessageKind = v.InferOutput<typeof MessageKindSchema>;

/** In order of progress. `sending` and `failed` exist only in the app's outbox. */
export const MESSAGE_STATUSES = ['sent', 'delivered', 'read'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const MessageSchema = v.object({
  /** Unique within the thread. */
  id: IdSchema,
  deviceId: IdSchema,
  /** Increases with each message of the thread. */
  sequence: v.number(),
  senderType: v.picklist(['user', 'device']),
  /** A user's id, or `deviceId`. Null once the sender's account has been deleted. */
  senderId: v.nullable(IdSchema),
  /** The display name of a user. Null for the watch, and once the sender's account has been deleted. */
  senderName: v.nullable(v.string()),
  kind: MessageKindSchema,
  /** The text, or the note of `points`. */
  body: v.nullable(v.string()),
  /** A path on the server, which requires the `Authorization` header. */
  mediaUrl: v.nullable(v.string()),
  /** The duration of a voice clip or a call. Null for a call that was not answered. */
  durationS: v.nullable(v.number()),
  /** Null if the sender of a voice clip supplied none. */
  waveform: v.nullable(v.array(v.number())),
  points: v.nullable(v.number()),
  /** The watch's receipts advance the status of a user's text or voice message. Every other message stays `sent`. */
  status: v.picklist(MESSAGE_STATUSES),
  createdAt: InstantSchema,
});
export type Message = v.InferOutput<typeof MessageSchema>;

export const TextMessageInputSchema = v.strictObject({
  id: IdSchema,
  kind: v.literal('text'),
  body: MessageTextSchema,
});
export type TextMessageInput = v.InferOutput<typeof TextMessageInputSchema>;

export const MessageParamsSchema = v.object({ deviceId: IdSchema, messageId: IdSchema });
export const WatchMessageParamsSchema = v.object({ uplinkId: UplinkIdSchema });

/** `waveform` is the clip's loudness over time, as comma-separated levels. */
export const VoiceQuerySchema = v.object({
  waveform: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(',').map(Number)),
      v.array(createIntegerSchema(0, MAX_WAVEFORM_LEVEL)),
      v.maxLength(MAX_WAVEFORM_LENGTH),
    ),
  ),
});

export const ReadMarkerInputSchema = v.strictObject({ sequence: createIntegerSchema(0, Number.MAX_SAFE_INTEGER) });

export const ThreadSchema = v.object({
  deviceId: IdSchema,
  lastMessage: v.nullable(MessageSchema),
  /** For the requesting user. At most 100. */
  unreadCount: v.number(),
});
export type Thread = v.InferOutput<typeof ThreadSchema>;

export const CHAT_APP_EVENTS = [
  v.object({ type: v.literal('message_created'), message: MessageSchema }),
  v.object({ type: v.literal('message_updated'), message: MessageSchema }),
  v.object({ type: v.literal('thread_read'), deviceId: IdSchema }),
] as const;

export const CHAT_UPLINKS = [
  v.object({ ...BaseUplinkSchema.entries, type: v.literal('chat'), body: MessageTextSchema }),
  v.object({
    ...BaseUplinkSchema.entries,
    type: v.literal('chat_receipt'),
    messageId: IdSchema,
    status: v.picklist(['delivered', 'read']),
  }),
] as const;

/** Server to watch: a member's message. The server sends it on each connection until it has a receipt. */
const ChatEventSchema = v.object({
  type: v.literal('chat'),
  messageId: IdSchema,
  ...v.pick(MessageSchema, ['kind', 'senderName', 'body', 'mediaUrl', 'durationS', 'createdAt']).entries,
});
export type ChatEvent = v.InferOutput<typeof ChatEventSchema>;

export const CHAT_WATCH_EVENTS = [ChatEventSchema] as const;
