import { createFakeRtc } from '@family-safety/call-client/test/fake-rtc';
import { createFakePermission } from './fake-permission';

function createFakeCallAudio() {
  const state = { tone: null as 'ringtone' | 'ringback' | null, hasSession: false, isSpeakerOn: false };
  const update = (change: Partial<typeof state>) => void Object.assign(state, change);
  return {
    state,
    startRingtone: () => update({ tone: 'ringtone' }),
    startSession: (kind: string) => update({ tone: null, hasSession: true, isSpeakerOn: kind === 'video' }),
    startRingback: () => update({ tone: 'ringback' }),
    stopRingback: () => update({ tone: null }),
    setSpeakerOn: (isSpeakerOn: boolean) => update({ isSpeakerOn }),
    stop: () => update({ tone: null, hasSession: false }),
  };
}

export function createFakeCallTransport() {
  return {
    rtc: createFakeRtc(),
    audio: createFakeCallAudio(),
    microphonePermission: createFakePermission(),
    cameraPermission: createFakePermission(),
    VideoView: () => null,
  };
}
