import { MessageTextSchema } from '@family-safety/contract/chat';
import { ArrowUp, Camera } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import drawingUrl from '../../../demo-media/drawing.jpg';
import type { WatchProps } from '../face/face-feature';
import { RecordButton } from './chat-voice';

export function ChatComposer({ watch }: WatchProps): ReactNode {
  const [text, setText] = useState('');

  function sendText(): void {
    watch.chat.sendText(text);
    setText('');
  }

  async function sendPhoto(): Promise<void> {
    const response = await fetch(drawingUrl);
    watch.chat.sendPhoto(await response.blob());
  }

  return (
    <div className="chat-composer">
      <form action={sendText}>
        <input aria-label="Reply" placeholder="Reply" value={text} onChange={(event) => setText(event.target.value)} />
        {text !== '' && (
          <button aria-label="Send" disabled={!v.is(MessageTextSchema, text)}>
            <ArrowUp size={18} />
          </button>
        )}
      </form>
      {text === '' && (
        <button aria-label="Send a photo" onClick={() => void sendPhoto()}>
          <Camera size={18} />
        </button>
      )}
      <RecordButton watch={watch} />
    </div>
  );
}
