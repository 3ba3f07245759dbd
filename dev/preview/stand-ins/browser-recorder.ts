import { MAX_VOICE_DURATION_S } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';

export interface BrowserRecording {
  /** `level` is the peak amplitude of the latest samples, from 0 to 1. */
  getStatus: () => { isRecording: boolean; durationMs: number; level: number };
  /** Resolves with Opus in WebM. */
  stop: () => Promise<Blob>;
}

/** Records the microphone for at most `MAX_VOICE_DURATION_S`. The preview and the watch simulator both use it. */
export async function startBrowserRecording(): Promise<BrowserRecording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm;codecs=opus' });
  const limitTimer = setTimeout(() => recorder.stop(), MAX_VOICE_DURATION_S * SECOND_MS);
  const clip = new Promise<Blob>((resolve) => recorder.addEventListener('dataavailable', ({ data }) => resolve(data)));
  recorder.addEventListener('stop', () => {
    clearTimeout(limitTimer);
    for (const track of stream.getTracks()) track.stop();
    void audioContext.close();
  });
  recorder.start();
  const startTimeMs = Date.now();

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      return {
        isRecording: recorder.state === 'recording',
        durationMs: Date.now() - startTimeMs,
        level: Math.min(1, Math.max(0, ...samples)),
      };
    },
    stop() {
      recorder.stop();
      return clip;
    },
  };
}
