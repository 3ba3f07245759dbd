import type { Message, MessageKind } from '@family-safety/contract/chat';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { OutboxEntry } from './chat.tables';

const BUBBLE_KINDS: MessageKind[] = ['text', 'voice', 'photo'];

type ItemSource = { id: string; createdAt: string } & ({ message: Message } | { entry: OutboxEntry });

/** A group is a run of bubbles that share one avatar and one caption. */
export interface GroupPosition {
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

/** `separatorDate` is set on the first item of each day. */
export type ThreadItem = ItemSource & GroupPosition & { separatorDate: string | null };

/** Consists of everything that a caption states, so that it is true of each message of the group. */
function buildGroupKey(source: ItemSource): string {
  if ('entry' in source || !BUBBLE_KINDS.includes(source.message.kind)) return source.id;
  const { id, senderId, status, createdAt } = source.message;
  return [senderId ?? id, status, Math.floor(Date.parse(createdAt) / MINUTE_MS)].join();
}

/** Returns the items newest first, with the unconfirmed `entries` after every stored message. */
export function buildThreadItems(
  messages: Message[],
  entries: OutboxEntry[],
  getCalendarDate: (instant: string) => string,
): ThreadItem[] {
  const messageIds = new Set(messages.map(({ id }) => id));
  const unconfirmedEntries = entries.filter(({ id }) => !messageIds.has(id));
  const sources: ItemSource[] = [
    ...messages.map((message) => ({ id: message.id, createdAt: message.createdAt, message })).reverse(),
    ...unconfirmedEntries.map((entry) => ({ id: entry.id, createdAt: entry.createdAt, entry })),
  ];
  const groupKeys = sources.map(buildGroupKey);

  const items: ThreadItem[] = [];
  let latestDate = '';
  for (const [index, source] of sources.entries()) {
    const calendarDate = getCalendarDate(source.createdAt);
    const isFirstOfDay = calendarDate > latestDate;
    items.push({
      ...source,
      separatorDate: isFirstOfDay ? calendarDate : null,
      isFirstOfGroup: groupKeys[index] !== groupKeys[index - 1],
      isLastOfGroup: groupKeys[index] !== groupKeys[index + 1],
    });
    if (isFirstOfDay) latestDate = calendarDate;
  }
  return items.reverse();
}
