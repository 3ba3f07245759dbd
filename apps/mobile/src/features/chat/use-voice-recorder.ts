import { useEffect, useRef, useState } from 'react';
import { playSelectionHaptic } from '../../design/haptics';
import { usePlatformServices } from '../../platform/platform-services';
import { useSystemPermission } from '../../platform/use-system-permission';
import { recordClip, type RecordingProgress, type StopAction } from './record-clip';
import type { Draft } from './use-draft';
import { useIsThreadVisible } from './use-is-thread-visible';
import { useRunOutsideCall } from './use-run-outside-call';
import { useVoicePlayer } from './voice-player';

/** `hold` records until the finger lifts. `tap` records until the next tap. */
type RecordingMode = 'hold' | 'tap';

export type RecorderProblem = 'microphone_refused' | 'too_short' | 'failed';
export type ActiveRecording = RecordingProgress & { mode: RecordingMode };

export interface VoiceRecorder {
  recording: ActiveRecording | null;
  /** Why the last attempt produced no clip. */
  problem: RecorderProblem | null;
  startRecording: (mode: RecordingMode) => void;
  stopRecording: (action: StopAction) => void;
  clearProblem: () => void;
}

export function useVoiceRecorder({ sendClip, keepClip }: Draft): VoiceRecorder {
  const { voiceAudio, generateId } = usePlatformServices();
  const { stopPlayback } = useVoicePlayer();
  const runOutsideCall = useRunOutsideCall();
  const permission = useSystemPermission(voiceAudio.microphonePermission);
  const requestStopRef = useRef<(action: StopAction) => void>(null);
  const [recording, setRecording] = useState<ActiveRecording | null>(null);
  const [problem, setProblem] = useState<RecorderProblem | null>(null);

  async function runRecording(mode: RecordingMode): Promise<void> {
    const stopRequest = new Promise<StopAction>((resolve) => (requestStopRef.current = resolve));
    setRecording({ mode, durationMs: 0, levels: [] });
    try {
      const outcome = await recordClip(await voiceAudio.startRecording(), {
        clipId: generateId(),
        stopRequest,
        onProgress: (progress) => setRecording({ mode, ...progress }),
      });
      if (outcome.type === 'send') sendClip(outcome.clip);
      if (outcome.type === 'keep') keepClip(outcome.clip);
      if (outcome.type === 'too_short') setProblem('too_short');
    } catch {
      setProblem('failed');
    }
    requestStopRef.current = null;
    setRecording(null);
  }

  async function startRecording(mode: RecordingMode): Promise<void> {
    setProblem(null);
    if (permission.state !== 'granted') {
      const isGranted = (await permission.request()) === 'granted';
      if (!isGranted) setProblem('microphone_refused');
      // The system's prompt has ended the press that `hold` depends on.
      if (!isGranted || mode === 'hold') return;
    }
    if (requestStopRef.current) return;
    stopPlayback();
    playSelectionHaptic();
    await runRecording(mode);
  }

  const isVisible = useIsThreadVisible();
  useEffect(() => (isVisible ? () => requestStopRef.current?.('keep') : undefined), [isVisible]);

  return {
    recording,
    problem: problem === 'microphone_refused' && permission.state === 'granted' ? null : problem,
    startRecording: (mode) => runOutsideCall(() => void startRecording(mode)),
    stopRecording: (action) => requestStopRef.current?.(action),
    clearProblem: () => setProblem(null),
  };
}
