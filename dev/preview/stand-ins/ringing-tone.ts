import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';

const PERIOD_S = 3;
const VOLUME = 0.05;

let audioContext: AudioContext | null = null;

export function stopRingingTone(): void {
  void audioContext?.close();
  audioContext = null;
}

/** Plays a tone for the first second of every `PERIOD_S`. */
export function startRingingTone(): void {
  stopRingingTone();
  audioContext = new AudioContext();
  const oscillator = new OscillatorNode(audioContext);
  const amplifier = new GainNode(audioContext, { gain: 0 });
  for (let timeS = 0; timeS < CALL_TIMEOUT_MS / SECOND_MS; timeS += PERIOD_S) {
    amplifier.gain.setValueAtTime(VOLUME, timeS).setValueAtTime(0, timeS + 1);
  }
  oscillator.connect(amplifier).connect(audioContext.destination);
  oscillator.start();
}
