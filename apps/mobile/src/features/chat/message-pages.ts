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

/** Keeps the older cached messages only if they overlap `newestPage`. Otherwise the thread could show a gap. */
export function mergeNewestPage(cachedPage: Page<Message>, newestPage: Page<Message>): Page<Message> {
  const oldestSequence = newestPage.items.at(-1)?.sequence ?? 0;
  if (cachedPage.items.some(({ sequence }) => sequence === oldestSequence)) {
    return { ...cachedPage, items: mergeMessages(cachedPage.items, newestPage.items) };
  }
  const newerMessages = cachedPage.items.filter(({ sequence }) => sequence > oldestSequence);
  return { ...newestPage, items: mergeMessages(newerMessages, newestPage.items) };
}

/** Keeps the newest `messageCount` messages. */
export function truncatePage(page: Page<Message>, messageCount: number): Page<Message> {
  if (page.items.length <= messageCount) return page;
  const items = page.items.slice(0, messageCount);
  return { items, nextCursor: String(items.at(-1)?.sequence) };
}
