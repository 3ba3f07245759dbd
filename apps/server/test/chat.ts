import { randomUUID } from 'node:crypto';
import type { Message } from '@family-safety/contract/chat';
import type { FamilyWithWatch } from './scenarios';

export function buildTextInput(body = 'Home by six, please') {
  return { id: randomUUID(), kind: 'text', body };
}

export function sendText({ admin, devicePath }: FamilyWithWatch, body?: string, sender = admin): Promise<Message> {
  return sender.post<Message>(`${devicePath}/messages`, buildTextInput(body));
}

/** Returns the newest page, newest first. */
export function listMessages({ admin, devicePath }: FamilyWithWatch): Promise<Message[]> {
  return admin.list<Message>(`${devicePath}/messages`);
}
