import type { Message } from '@family-safety/contract/chat';
import type { OutboxEntry } from './chat.tables';

type ItemSource = { id: string; createdAt: string } & ({ message: Message } | { entry: OutboxEntry });

/** `separatorDate` is set on the first item of each day. */
export type ThreadItem = ItemSource & { separatorDate: string | null };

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

  const items: ThreadItem[] = [];
  let latestDate = '';
  for (const source of sources) {
    const calendarDate = getCalendarDate(source.createdAt);
    const isFirstOfDay = calendarDate > latestDate;
    items.push({ ...source, separatorDate: isFirstOfDay ? calendarDate : null });
    if (isFirstOfDay) latestDate = calendarDate;
  }
  return items.reverse();
}
