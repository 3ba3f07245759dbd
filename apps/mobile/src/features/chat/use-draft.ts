import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import type { VoiceClip } from './chat.tables';
import { addEntry, saveClipDraft, saveDraft } from './outbox';
import { selectDraft } from './outbox.slice';

export interface Draft {
  text: string;
  clip: VoiceClip | null;
  setText: (text: string) => void;
  /** Moves `body` to the outbox, and clears the text. */
  sendText: (body: string) => void;
  sendClip: (clip: VoiceClip) => void;
  keepClip: (clip: VoiceClip) => void;
  deleteClip: (clip: VoiceClip) => void;
}

/** A thread's unsent text and clip. Every change is written to the local database. */
export function useDraft(deviceId: string): Draft {
  const { voiceAudio } = usePlatformServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { text = '', clip = null } = useAppSelector((state) => selectDraft(state, deviceId)) ?? {};

  /** Stops at the first write that fails, so a draft is cleared only after its message has been stored. */
  function runWrites(...writes: AppThunk[]): void {
    try {
      for (const write of writes) dispatch(write);
    } catch {
      showToast({
        icon: CircleAlert,
        tone: 'danger',
        title: "We couldn't save your message",
        message: 'Free up some storage on this phone and try again.',
      });
    }
  }

  return {
    text,
    clip,
    setText: (newText) => runWrites(saveDraft(deviceId, { text: newText })),
    sendText: (body) => runWrites(addEntry(deviceId, { kind: 'text', body }), saveDraft(deviceId, { text: '' })),
    sendClip: (newClip) =>
      runWrites(addEntry(deviceId, { kind: 'voice', clip: newClip }), saveDraft(deviceId, { clip: null })),
    keepClip: (newClip) => runWrites(saveClipDraft(deviceId, newClip)),
    deleteClip({ id }) {
      voiceAudio.deleteClip(id);
      runWrites(saveDraft(deviceId, { clip: null }));
    },
  };
}
