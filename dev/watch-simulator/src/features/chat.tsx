import './chat.css';
import type { WatchMessage } from '@family-safety/simulated-watch/features/chat';
import { MessageCircle } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FaceFeature, WatchProps } from '../face/face-feature';
import { ChatComposer } from './chat-composer';
import { ClipButton } from './chat-voice';

const CAPTIONS: Partial<Record<WatchMessage['state'], string>> = {
  sending: 'Sending…',
  sent: 'Sent',
  failed: 'Not sent',
};

function describeContent({ kind, body, durationS }: WatchMessage): string | null {
  if (kind === 'voice') return `Voice message, ${durationS ?? 0} s`;
  return kind === 'photo' ? 'Photo' : body;
}

/** A text counts as read once it is shown, and a voice message once it is played. */
function MessageBubble({ watch, message }: WatchProps & { message: WatchMessage }): ReactNode {
  const { messageId, kind, state, senderName, mediaUrl } = message;
  useEffect(() => {
    if (kind === 'text' && state === 'unread') watch.chat.markRead(messageId);
  }, [watch, messageId, kind, state]);

  return (
    <li className={state in CAPTIONS ? 'chat-bubble own' : 'chat-bubble'}>
      <small>{CAPTIONS[state] ?? senderName}</small>
      {mediaUrl === null ? (
        <p dir="auto">{describeContent(message)}</p>
      ) : (
        <ClipButton watch={watch} message={{ ...message, mediaUrl }} />
      )}
    </li>
  );
}

function ChatScreen({ watch }: WatchProps): ReactNode {
  const { messages } = useStore(watch.chat.store);
  return (
    <div className="chat">
      <div className="chat-messages">
        {messages.length === 0 && <p className="muted">No messages yet. Say hello!</p>}
        <ol>
          {messages.map((message) => (
            <MessageBubble key={message.messageId} watch={watch} message={message} />
          ))}
        </ol>
      </div>
      <ChatComposer watch={watch} />
    </div>
  );
}

function UnreadStatus({ watch }: WatchProps): ReactNode {
  const { messages } = useStore(watch.chat.store);
  const unreadCount = messages.filter(({ state }) => state === 'unread').length;
  if (unreadCount === 0) return null;
  return (
    <span className="row chat-unread" role="status" aria-label={`${unreadCount} unread`}>
      <MessageCircle size={13} /> {unreadCount}
    </span>
  );
}

export const chatFeature: FaceFeature = {
  name: 'chat',
  menuItem: { label: 'Chat', Icon: MessageCircle, Screen: ChatScreen },
  StatusItem: UnreadStatus,
};
