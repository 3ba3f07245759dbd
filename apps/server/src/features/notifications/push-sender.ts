import type { ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';

export interface PushSender {
  send(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]>;
}
