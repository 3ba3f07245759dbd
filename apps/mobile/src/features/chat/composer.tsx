import { MessageTextSchema, normalizeMessageText } from '@family-safety/contract/chat';
import { countCodePoints } from '@family-safety/contract/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import type { VoiceClip } from './chat.tables';
import { ClipPlayer } from './clip-player';
import { ClipDraftHint, LengthCounter, RecorderProblemBanner, RecordingHint } from './composer-notice';
import { MessageInput } from './message-input';
import { QuickReplies } from './quick-replies';
import { RecordingBar } from './recording-bar';
import { RoundButton } from './round-button';
import { useDraft, type Draft } from './use-draft';
import { useHoldGesture } from './use-hold-gesture';
import { useVoiceRecorder } from './use-voice-recorder';
import { useVoicePlayer } from './voice-player';

export function Composer({ deviceId }: { deviceId: string }): ReactNode {
  const draft = useDraft(deviceId);
  return draft.clip ? <ClipComposer draft={draft} clip={draft.clip} /> : <MessageComposer draft={draft} />;
}

function MessageComposer({ draft }: { draft: Draft }): ReactNode {
  const recorder = useVoiceRecorder(draft);
  const { isCanceling, pressProps } = useHoldGesture(recorder);
  const { recording, problem } = recorder;
  const textLength = countCodePoints(normalizeMessageText(draft.text));
  const isTapRecording = recording?.mode === 'tap';

  function changeText(text: string): void {
    recorder.clearProblem();
    draft.setText(text);
  }

  function renderNotice(): ReactNode {
    if (recording) return <RecordingHint recording={recording} isCanceling={isCanceling} />;
    if (problem) return <RecorderProblemBanner problem={problem} />;
    return textLength > 0 ? <LengthCounter length={textLength} /> : <QuickReplies onSelect={draft.sendText} />;
  }

  const button =
    textLength > 0 && !recording ? (
      <RoundButton
        label="Send"
        icon={ArrowUp}
        isDisabled={!v.is(MessageTextSchema, draft.text)}
        onPress={() => draft.sendText(normalizeMessageText(draft.text))}
      />
    ) : (
      <RoundButton
        label={isTapRecording ? 'Send voice message' : 'Record a voice message'}
        icon={isTapRecording ? ArrowUp : Mic}
        {...pressProps}
      />
    );

  return (
    <ComposerLayout
      notice={renderNotice()}
      button={button}
      onDelete={isTapRecording ? () => recorder.stopRecording('discard') : undefined}
    >
      <MessageInput text={draft.text} onChange={changeText} />
      {recording && <RecordingBar progress={recording} isCanceling={isCanceling} />}
    </ComposerLayout>
  );
}

/** Offers a recording that the time limit or an interruption has stopped. */
function ClipComposer({ draft, clip }: { draft: Draft; clip: VoiceClip }): ReactNode {
  const { stopPlayback } = useVoicePlayer();

  function closeDraft(handleClip: (clip: VoiceClip) => void): void {
    stopPlayback();
    handleClip(clip);
  }

  return (
    <ComposerLayout
      notice={<ClipDraftHint />}
      button={<RoundButton label="Send voice message" icon={ArrowUp} onPress={() => closeDraft(draft.sendClip)} />}
      onDelete={() => closeDraft(draft.deleteClip)}
    >
      <ClipPlayer clip={clip} source={{ clipId: clip.id }} />
    </ComposerLayout>
  );
}

interface ComposerLayoutProps {
  notice: ReactNode;
  button: ReactNode;
  /** Adds the button that deletes a recording. */
  onDelete?: () => void;
  /** The content of the field. */
  children: ReactNode;
}

function ComposerLayout({ notice, button, onDelete, children }: ComposerLayoutProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.composer}>
      <View style={styles.notice}>{notice}</View>
      <View style={styles.row}>
        {onDelete && <RoundButton label="Delete recording" icon={Trash} variant="plain" onPress={onDelete} />}
        <View style={[styles.field, { backgroundColor: colors.background, borderColor: colors.border }]}>
          {children}
        </View>
        {button}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: 2, paddingBottom: 10 },
  notice: { minHeight: spacing.small },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small, paddingHorizontal: spacing.large },
  field: { flex: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
