import { MESSAGE_STATUSES, type Message } from '@family-safety/contract/chat';
import type { Page } from '@family-safety/contract/primitives';

function hasLaterStatus(first: Message, second: Message): boolean {
  return MESSAGE_STATUSES.indexOf(first.status) > MESSAGE_STATUSES.indexOf(second.status);
}

/** Returns the union, newest first. Responses and events arrive in any order, so a status never moves backwards. */
export function mergeMessages(cachedMessages: Message[], newMessages: Message[]): Message[] {
  const messagesById = new Map(cachedMessages.map((message) => [message.id, message]));
  for (const message of newMessages) {
    const cachedMessage = messagesById.get(message.id);
    if (!cachedMessage || !hasLaterStatus(cachedMessage, message)) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((first, second) => second.sequence - first.sequence);
}

/**
 * The server's page decides which messages exist. Older cached messages are kept only if the cache overlaps the page,
 * so that the thread has no gap, and holds no message that the server has deleted since.
 */
export function mergeNewestPage(cachedPage: Page<Message>, newestPage: Page<Message>): Page<Message> {
  const oldestSequence = newestPage.items.at(-1)?.sequence ?? 0;
  const newestIds = new Set(newestPage.items.map(({ id }) => id));
  const hasOverlap = cachedPage.items.some(({ sequence }) => sequence === oldestSequence);
  const hasDeletion = cachedPage.items.some(({ id, sequence }) => sequence > oldestSequence && !newestIds.has(id));
  if (newestPage.nextCursor !== null && hasOverlap && !hasDeletion) {
    return { ...cachedPage, items: mergeMessages(cachedPage.items, newestPage.items) };
  }
  const confirmedMessages = cachedPage.items.filter(({ id }) => newestIds.has(id));
  return { ...newestPage, items: mergeMessages(confirmedMessages, newestPage.items) };
}

/** Keeps the newest `messageCount` messages. */
export function truncatePage(page: Page<Message>, messageCount: number): Page<Message> {
  if (page.items.length <= messageCount) return page;
  const items = page.items.slice(0, messageCount);
  return { items, nextCursor: String(items.at(-1)?.sequence) };
}
